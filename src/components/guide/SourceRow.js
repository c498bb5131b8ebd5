import { View } from 'react-native';
import { useLinks } from '../../hooks/common/useLinks.js';
import { useStyles } from '../../styles/SourceRow_styles.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import { citationShape } from './guideShapes.js';

/** A row in the list of sources, which opens the source as its chip does. */
export default function SourceRow({ citation: { number, title, url } }) {
  const styles = useStyles();
  const { openWebPage } = useLinks();
  return (
    <Tappable
      role="link"
      aria-label={`Source ${number}: ${title}`}
      onPress={() => openWebPage(url)}
      style={styles.row}
      testID="guide-source"
    >
      <View style={styles.chip}>
        <AppText variant="overline" color="onPrimary" style={styles.number}>
          {number}
        </AppText>
      </View>
      <AppText style={styles.title}>{title}</AppText>
      <Icon name="open-outline" size="small" color="outline" />
    </Tappable>
  );
}

SourceRow.propTypes = { citation: citationShape.isRequired };
