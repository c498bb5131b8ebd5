import { Text } from 'react-native';
import { useLinks } from '../../hooks/common/useLinks.js';
import { useStyles } from '../../styles/CitationChip_styles.js';
import AppText from '../common/AppText.js';
import { citationShape } from './guideShapes.js';

// A phone gives a run of text no padding, so spaces that do not break make the chip's width.
const PADDING = '\u00a0'.repeat(4);

/** A source's number inside a paragraph, which opens the source. It is text, so that it flows. */
export default function CitationChip({ citation: { number, title, url } }) {
  const styles = useStyles();
  const { openWebPage } = useLinks();
  function open(event) {
    event?.preventDefault();
    openWebPage(url);
  }
  return (
    <Text
      role="link"
      // On the web this is what lets the Enter key open it.
      href={url}
      aria-label={`Source ${number}: ${title}`}
      onPress={open}
      style={styles.target}
      testID="citation-chip"
    >
      <AppText variant="overline" color="onPrimary" style={styles.chip}>
        {`${PADDING}${number}${PADDING}`}
      </AppText>
    </Text>
  );
}

CitationChip.propTypes = { citation: citationShape.isRequired };
