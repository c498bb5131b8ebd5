import PropTypes from 'prop-types';
import { Fragment } from 'react';
import { Text } from 'react-native';
import { standingOf, STANDINGS } from '../../domain/guide/guideViews.js';
import { citationsOf } from '../../domain/guide/layout.js';
import { useStyles } from '../../styles/Claim_styles.js';
import AppText from '../common/AppText.js';
import CitationChip from './CitationChip.js';
import { claimShape } from './guideShapes.js';

const LOOKS = {
  fact: { variant: 'prose' },
  unchecked: { variant: 'prose', color: 'muted', labelColor: 'muted' },
  inference: { variant: 'proseItalic', labelColor: 'info' },
  question: { variant: 'prose' },
};
const UNBROKEN_SPACE = '\u00a0';

/**
 * One claim as a run of a paragraph's text, ending in its chips. Where a run of inferences or
 * unchecked facts begins (`opensRun`), it says so in a word.
 */
export default function Claim({ claim, citations, opensRun, isChosen, onPress }) {
  const styles = useStyles();
  const standing = standingOf(claim);
  const { variant, color, labelColor } = LOOKS[standing];
  return (
    <Text style={[styles[standing], isChosen && styles.chosen]} testID={`claim-${standing}`}>
      {opensRun && labelColor && (
        <AppText variant="overline" color={labelColor} style={styles.word}>
          {`${STANDINGS[standing]}${UNBROKEN_SPACE.repeat(2)}`}
        </AppText>
      )}
      <AppText variant={variant} color={color} onPress={onPress} testID="claim-text">
        {claim.text}
      </AppText>
      {citationsOf(claim, citations).map((citation) => (
        <Fragment key={citation.id}>
          {UNBROKEN_SPACE}
          <CitationChip citation={citation} />
        </Fragment>
      ))}
    </Text>
  );
}

Claim.propTypes = {
  claim: claimShape.isRequired,
  citations: PropTypes.instanceOf(Map).isRequired,
  opensRun: PropTypes.bool,
  isChosen: PropTypes.bool,
  onPress: PropTypes.func,
};
