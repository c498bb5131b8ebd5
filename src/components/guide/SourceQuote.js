import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/SourceQuote_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import { citationShape, quoteShape } from './guideShapes.js';

/** The source's own words. Those of a nomination lead into the reader, which marks them. */
export default function SourceQuote({ refNumber, quote: { text, page }, citation }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.quote} testID="source-quote">
      <AppText variant="proseItalic">“{text}”</AppText>
      {page ? (
        <Tappable
          role="link"
          onPress={() => navigation.push('Nomination', { refNumber, page, find: text })}
          style={styles.origin}
          testID="read-in-nomination"
        >
          <AppText variant="label" color="accent" style={styles.originText}>
            {citation.title}
          </AppText>
          <Icon name="chevron-forward" size="small" />
        </Tappable>
      ) : (
        <AppText variant="caption" color="muted" style={styles.record}>
          {citation.title}
        </AppText>
      )}
    </View>
  );
}

SourceQuote.propTypes = {
  refNumber: PropTypes.string.isRequired,
  quote: quoteShape.isRequired,
  citation: citationShape.isRequired,
};
