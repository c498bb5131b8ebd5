import PropTypes from 'prop-types';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { standingOf, STANDINGS } from '../../domain/guide/guideViews.js';
import { useStyles } from '../../styles/Paragraph_styles.js';
import { countOf } from '../../utils/format.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import Tappable from '../common/Tappable.js';
import Claim from './Claim.js';
import { claimShape } from './guideShapes.js';
import SourceQuote from './SourceQuote.js';

const CLAIMS = {
  claims: PropTypes.arrayOf(claimShape).isRequired,
  citations: PropTypes.instanceOf(Map).isRequired,
};

function Questions({ claims, citations }) {
  const styles = useStyles();
  return (
    <View style={styles.questions} testID="open-questions">
      <AppText variant="overline" color="accent">
        {STANDINGS.question + (claims.length > 1 ? 's' : '')}
      </AppText>
      {claims.map((claim, index) => (
        <AppText key={index} variant="prose">
          <Claim claim={claim} citations={citations} />
        </AppText>
      ))}
    </View>
  );
}

Questions.propTypes = CLAIMS;

function QuotesButton({ facts, isOpen, onPress }) {
  const styles = useStyles();
  const noun = facts.every(({ isConfirmed }) => isConfirmed) ? 'fact' : 'statement';
  return (
    <Tappable aria-expanded={isOpen} onPress={onPress} style={styles.toggle} testID="toggle-quote">
      <AppText variant="caption" color="accent" style={styles.toggleText}>
        {isOpen ? 'Hide the quotes' : `Quotes for ${countOf(facts.length, noun)}`}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size="small" />
    </Tappable>
  );
}

QuotesButton.propTypes = {
  facts: CLAIMS.claims,
  isOpen: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

/**
 * Some claims as running prose, or a box of open questions. The quotes unfold beneath: all of them
 * by the button, or one sentence's by a tap on it.
 */
export default function Paragraph({ refNumber, claims, citations }) {
  const [shown, setShown] = useState([]);
  if (claims[0].kind === 'question') return <Questions claims={claims} citations={citations} />;

  const facts = claims.filter(({ quotes }) => quotes.length > 0);
  const isChosen = (claim) => shown.length === 1 && shown[0] === claim;
  const choose = (claim) => setShown(isChosen(claim) ? [] : [claim]);
  return (
    <View>
      <AppText variant="prose">
        {claims.map((claim, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            <Claim
              claim={claim}
              citations={citations}
              opensRun={index === 0 || standingOf(claims[index - 1]) !== standingOf(claim)}
              isChosen={isChosen(claim)}
              onPress={facts.includes(claim) ? () => choose(claim) : undefined}
            />
          </Fragment>
        ))}
      </AppText>
      {facts.length > 0 && (
        <QuotesButton
          facts={facts}
          isOpen={shown.length > 0}
          onPress={() => setShown(shown.length > 0 ? [] : facts)}
        />
      )}
      {shown
        .flatMap(({ quotes }) => quotes)
        .map((quote, index) => (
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

Paragraph.propTypes = { ...CLAIMS, refNumber: PropTypes.string.isRequired };
