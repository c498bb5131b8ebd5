import PropTypes from 'prop-types';
import { useMyPosition } from '../../hooks/map/useMyPosition.js';
import { useStreets } from '../../hooks/map/useStreets.js';
import ConfirmSheet from '../common/ConfirmSheet.js';
import BundledMap from './BundledMap.js';
import MapControls from './MapControls.js';
import { mapShape } from './mapShapes.js';
import StreetsMap from './StreetsMap';

// Google's logo, which must stay in sight, has this strip beneath the controls.
const GOOGLE_LOGO_HEIGHT = 28;

/** The bundled map or Streets, with the same places, camera and controls on both. */
export default function MapExplorer({ map, places, bottomInset }) {
  const location = useMyPosition(map.showPosition);
  const streets = useStreets();
  const Surface = streets.isShown ? StreetsMap : BundledMap;
  return (
    <>
      {places && <Surface map={map} places={places} position={location.position} />}
      <MapControls
        map={map}
        streets={streets}
        location={location}
        bottomInset={bottomInset + (streets.isShown ? GOOGLE_LOGO_HEIGHT : 0)}
      />
      {streets.isAsking && (
        <ConfirmSheet
          title="Streets come from Google"
          detail="While Streets is on, Google receives the area you are looking at, your IP address, and details of your device, its use of the map and any crashes. Your searches and passport are not sent. The bundled map sends nothing."
          confirmLabel="Show streets"
          onConfirm={streets.accept}
          onCancel={streets.decline}
        />
      )}
    </>
  );
}

MapExplorer.propTypes = {
  map: mapShape.isRequired,
  places: PropTypes.object,
  bottomInset: PropTypes.number.isRequired,
};
