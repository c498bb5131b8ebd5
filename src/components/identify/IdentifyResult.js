import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useStyles } from '../../styles/Identify_styles.js';
import { wayTo } from '../../domain/place/placeText.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Page from '../common/Page.js';
import { placeShape } from '../place/placeShape.js';
import PlaceRow from '../place/PlaceRow.js';

const CONFIDENT = 0.4;

/** Rounds down, so that nothing under 40% reads as 40%. The rounding undoes 0.29 * 100 < 29. */
const percent = (confidence) => `${Math.floor(Math.round(confidence * 1e6) / 1e4)}%`;

const matchesShape = PropTypes.arrayOf(
  PropTypes.shape({ place: placeShape.isRequired, confidence: PropTypes.number }),
);

function Places({ title, detail, matches }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText variant="title" role="heading" aria-level={2}>
        {title}
      </AppText>
      {detail && <AppText color="muted">{detail}</AppText>}
      <View style={styles.rows}>
        {matches.map(({ place, confidence }) => (
          <PlaceRow
            key={place.refNumber}
            place={place}
            detail={wayTo(place)}
            value={confidence === undefined ? undefined : percent(confidence)}
          />
        ))}
      </View>
    </View>
  );
}

Places.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  matches: matchesShape.isRequired,
};

export default function IdentifyResult({ outcome, onDone }) {
  const [best, ...alternates] = outcome.matches;
  return (
    <Page testID="identify-result">
      {best ? (
        <Places
          title={best.confidence >= CONFIDENT ? 'Best match' : 'Not confident — possibly none'}
          detail="The percentage is your AI provider's own estimate."
          matches={[best]}
        />
      ) : (
        <Places
          title="None of these"
          detail="These listed places lie in that direction, but none seems to be in the picture."
          matches={outcome.candidates.map((place) => ({ place }))}
        />
      )}
      {alternates.length > 0 && <Places title="Or perhaps" matches={alternates} />}
      {outcome.saveError && (
        <Notice tone="danger" title="This result was not kept" detail={outcome.saveError.message} />
      )}
      <Button label="Identify another" icon="camera" onPress={onDone} testID="identify-another" />
    </Page>
  );
}

IdentifyResult.propTypes = {
  outcome: PropTypes.shape({
    matches: matchesShape.isRequired,
    candidates: PropTypes.arrayOf(placeShape).isRequired,
    saveError: PropTypes.object,
  }).isRequired,
  onDone: PropTypes.func.isRequired,
};
