import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useLinks } from '../../hooks/common/useLinks.js';
import { useStyles } from '../../styles/CitationLink_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import { citationShape } from './guideShapes.js';

/** A source's numbered chip, which opens it. `withTitle` makes it a row in the list of sources. */
export default function CitationLink({ citation: { number, title, url }, withTitle = false }) {
  const styles = useStyles();
  const { openWebPage } = useLinks();
  return (
    <Tappable
      role="link"
      aria-label={`Source ${number}: ${title}`}
      onPress={() => openWebPage(url)}
      style={withTitle ? styles.row : styles.alone}
      testID={withTitle ? 'guide-source' : 'citation-chip'}
    >
      <View style={styles.chip}>
        <AppText variant="overline" color="accent" style={styles.number}>
          {number}
        </AppText>
      </View>
      {withTitle && (
        <>
          <AppText style={styles.title}>{title}</AppText>
          <Icon name="open-outline" size="small" color="outline" />
        </>
      )}
    </Tappable>
  );
}

CitationLink.propTypes = { citation: citationShape.isRequired, withTitle: PropTypes.bool };
