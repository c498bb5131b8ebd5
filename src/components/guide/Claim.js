import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { CLAIM_KINDS } from '../../domain/guide/guideViews.js';
import { useStyles } from '../../styles/Claim_styles.js';
import { citationsOf } from '../../domain/guide/guideText.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import CitationLink from './CitationLink.js';
import { claimShape } from './guideShapes.js';
import SourceQuote from './SourceQuote.js';

const LOOKS = {
  fact: { variant: 'prose', labelColor: 'muted' },
  inference: { variant: 'proseItalic', labelColor: 'info' },
  question: { variant: 'prose', labelColor: 'accent' },
};

/** One claim, with its chips in the margin. Tapping one that has quotes unfolds them beneath it. */
export default function Claim({ refNumber, claim, citations }) {
  const { kind, text, quotes } = claim;
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const { variant, labelColor } = LOOKS[kind];
  const hasQuotes = quotes.length > 0;

  const words = (
    <>
      <AppText variant={variant} testID="claim-text">
        {text}
      </AppText>
      <View style={styles.label}>
        <AppText variant="overline" color={labelColor}>
          {CLAIM_KINDS[kind]}
        </AppText>
        {hasQuotes && (
          <>
            <AppText variant="caption" color="accent">
              {isOpen ? 'Hide' : 'Show'} quote
            </AppText>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="small" />
          </>
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.claim, styles[kind]]} testID={`claim-${kind}`}>
      <View style={styles.line}>
        {hasQuotes ? (
          <Tappable
            aria-expanded={isOpen}
            onPress={() => setOpen(!isOpen)}
            style={styles.words}
            testID="toggle-quote"
          >
            {words}
          </Tappable>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        <View>
          {citationsOf(claim, citations).map((citation) => (
            <CitationLink key={citation.id} citation={citation} />
          ))}
        </View>
      </View>
      {isOpen &&
        quotes.map((quote, index) => (
          <SourceQuote
            key={index}
            refNumber={refNumber}
            quote={quote}
            citation={citations.get(quote.sourceId)}
          />
        ))}
    </View>
  );
}

Claim.propTypes = {
  refNumber: PropTypes.string.isRequired,
  claim: claimShape.isRequired,
  citations: PropTypes.instanceOf(Map).isRequired,
};
