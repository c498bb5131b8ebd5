import PropTypes from 'prop-types';
import { usePlacesInView } from '../../hooks/map/useMapQueries.js';
import { usePosition } from '../../hooks/nearby/usePosition.js';
import { useStreets } from '../../hooks/map/useStreets.js';
import ConfirmSheet from '../common/ConfirmSheet.js';
import BundledMap from './BundledMap.js';
import MapControls from './MapControls.js';
import { mapShape } from './mapShapes.js';
import StreetsMap from './StreetsMap';

// Google's logo, which must stay in sight, has this strip beneath the controls.
const GOOGLE_LOGO_HEIGHT = 28;

/** The bundled map or Streets, with the same places, camera and controls on both. */
export default function MapExplorer({ map, offersRegions, bottomInset }) {
  const places = usePlacesInView(map.camera, map.size);
  const location = usePosition({ follows: true });
  const streets = useStreets();
  const Surface = streets.isShown ? StreetsMap : BundledMap;
  return (
    <>
      <Surface map={map} places={places} position={location.position} />
      <MapControls
        map={map}
        streets={streets}
        location={location}
        offersRegions={offersRegions}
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
  offersRegions: PropTypes.bool,
  bottomInset: PropTypes.number.isRequired,
};
