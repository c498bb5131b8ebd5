import PropTypes from 'prop-types';
import { useLinks } from '../../hooks/common/useLinks.js';
import { useMapStore } from '../../store/mapStore.js';
import Button from '../common/Button.js';
import Notice from '../common/Notice.js';
import Wrap from '../common/Wrap.js';

/** The one thing, if any, that explains why the map is not showing what the user asked for. */
export default function MapNotice({ locationProblem, onDismiss, isStreetsLost }) {
  const { openSystemSettings } = useLinks();
  const { places, districts } = useMapStore((state) => state.layers);

  if (locationProblem) {
    const isDenied = locationProblem === 'denied';
    return (
      <Notice
        icon="locate-outline"
        title={isDenied ? 'Location is off for this app' : 'Your position could not be found'}
        detail={isDenied ? null : 'Move into the open, then try again.'}
        testID="map-location-problem"
      >
        <Wrap>
          {isDenied && (
            <Button label="Open settings" variant="plain" onPress={openSystemSettings} />
          )}
          <Button label="Dismiss" variant="plain" onPress={onDismiss} />
        </Wrap>
      </Notice>
    );
  }
  if (!places && !districts) {
    return <Notice icon="layers-outline" title="Places and districts are both switched off" />;
  }
  if (isStreetsLost) {
    return <Notice icon="cloud-offline-outline" title="Streets needs a connection" />;
  }
  return null;
}

MapNotice.propTypes = {
  locationProblem: PropTypes.string,
  onDismiss: PropTypes.func.isRequired,
  isStreetsLost: PropTypes.bool.isRequired,
};
