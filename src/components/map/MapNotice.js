import PropTypes from 'prop-types';
import { Platform, ScrollView, View } from 'react-native';
import { useLinks } from '../../hooks/common/useLinks.js';
import { useGroundStatus } from '../../hooks/ground/useGround.js';
import { useMapStore } from '../../store/mapStore.js';
import { useStyles } from '../../styles/MapNotice_styles.js';
import AppText from '../common/AppText.js';
import Tappable from '../common/Tappable.js';
import { locationShape, streetsShape } from './mapShapes.js';

const GROUND_ADVICE = Platform.select({
  web: 'A browser needs a connection until it has stored them.',
  default: 'The phone may be short of space.',
});

/** A few words over the map. `actions` are `[label, onPress, testID]`. */
function Note({ title, detail, actions = [], testID }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.note} contentContainerStyle={styles.content} testID={testID}>
      <View role="status" style={styles.words}>
        <AppText variant="caption" style={styles.title}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {actions.map(([label, onPress, actionID]) => (
        <Tappable key={label} onPress={onPress} testID={actionID}>
          <AppText variant="label" color="accent">
            {label}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

Note.propTypes = {
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  actions: PropTypes.arrayOf(PropTypes.array),
  testID: PropTypes.string,
};

function LocationNote({ location: { problem, cancel } }) {
  const { openSystemSettings } = useLinks();
  if (!problem) {
    return (
      <Note
        title="Finding your position"
        detail="With no signal, this can take half a minute."
        actions={[['Cancel', cancel, 'map-locate-cancel']]}
      />
    );
  }
  const dismiss = ['Dismiss', cancel];
  const words =
    problem === 'denied'
      ? {
          title: 'Location is off for this app',
          actions: [['Open settings', openSystemSettings], dismiss],
        }
      : {
          title: 'Your position could not be found',
          detail: 'Move into the open, then try again.',
          actions: [dismiss],
        };
  return <Note {...words} testID="map-location-problem" />;
}

LocationNote.propTypes = { location: locationShape.isRequired };

function describeHidden({ places, districts }) {
  if (!places)
    return districts ? 'Individual places are hidden' : 'Places and districts are hidden';
  return districts ? null : 'Districts are hidden';
}

/** The one thing that explains why the map is not as the user expects, or else the `fallback`. */
export default function MapNotice({ location, streets, fallback = null }) {
  const { layers, showAllLayers } = useMapStore();
  const hidden = describeHidden(layers);
  const ground = useGroundStatus();

  if (location.isSeeking || location.problem) return <LocationNote location={location} />;
  if (hidden) return <Note title={hidden} actions={[['Show', showAllLayers, 'map-show-layers']]} />;
  if (streets.isShown) return null;
  if (streets.isWanted) return <Note title="Streets needs a connection" />;
  if (ground.hasFailed) {
    return (
      <Note
        title="Land and roads could not be opened"
        detail={GROUND_ADVICE}
        actions={[['Try again', ground.retry, 'map-ground-retry']]}
      />
    );
  }
  return fallback;
}

MapNotice.propTypes = {
  location: locationShape.isRequired,
  streets: streetsShape.isRequired,
  fallback: PropTypes.node,
};
