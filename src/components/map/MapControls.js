import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../../data/map.js';
import { styles } from '../../styles/MapControls_styles.js';
import { boxHolds, MAINLAND_BOX } from '../../utils/map/camera.js';
import Chip from '../common/Chip.js';
import IconButton from '../common/IconButton.js';
import FilterBar from '../filters/FilterBar.js';
import ChosenCard from './ChosenCard.js';
import LayersSheet from './LayersSheet.js';
import MapNotice from './MapNotice.js';
import { mapShape } from './mapShapes.js';
import RegionChips from './RegionChips.js';
import ScaleBar from './ScaleBar.js';

// Closer than this on the mainland, the user is busy there, and the far regions make way.
const LAST_REGIONS_ZOOM = 5;

const Round = (buttonProps) => <IconButton floating {...buttonProps} />;

/** Everything that floats over either map. */
export default function MapControls({ map, streets, location, bottomInset }) {
  const [isChoosingLayers, setIsChoosingLayers] = useState(false);
  const [hasLocateFailed, setHasLocateFailed] = useState(false);
  const { camera, chosen } = map;
  const offersRegions = camera.zoom < LAST_REGIONS_ZOOM || !boxHolds(MAINLAND_BOX, camera);

  async function locate() {
    setHasLocateFailed(false);
    const position = await location.requestPosition();
    if (position) map.showPosition(position);
    else setHasLocateFailed(true);
  }

  return (
    <View style={[styles.overlay, { paddingBottom: bottomInset }]}>
      <FilterBar />
      <View style={styles.middle}>
        <View style={styles.left}>
          <View style={styles.notice}>
            <MapNotice
              locationProblem={hasLocateFailed && !location.position ? location.status : null}
              onDismiss={() => setHasLocateFailed(false)}
              isStreetsLost={streets.isWanted && !streets.isShown}
            />
          </View>
          <View style={styles.corner}>
            <ScaleBar camera={camera} />
            <Chip
              icon="list"
              label="List this area"
              selected
              onPress={map.listArea}
              testID="map-list"
            />
          </View>
        </View>
        <View style={styles.right}>
          <View style={styles.buttons}>
            <Round
              icon="layers-outline"
              label="Layers"
              onPress={() => setIsChoosingLayers(true)}
              testID="map-layers"
            />
            <Round
              icon="earth-outline"
              label="Whole country"
              onPress={() => map.showRegion(MAINLAND_BOX)}
              testID="map-country"
            />
            {streets.isOffered && (
              <Round
                icon={streets.isWanted ? 'car' : 'car-outline'}
                label="Streets"
                role="switch"
                aria-checked={streets.isWanted}
                onPress={streets.toggle}
                testID="map-streets"
              />
            )}
          </View>
          <View style={styles.buttons}>
            <Round
              icon={location.position ? 'navigate' : 'navigate-outline'}
              label="My position"
              aria-busy={location.status === 'locating'}
              disabled={location.status === 'locating' && !location.position}
              onPress={locate}
              testID="map-locate"
            />
            <Round
              icon="add"
              label="Zoom in"
              disabled={camera.zoom >= MAX_ZOOM}
              onPress={() => map.zoomBy(1)}
              testID="map-zoom-in"
            />
            <Round
              icon="remove"
              label="Zoom out"
              disabled={camera.zoom <= MIN_ZOOM}
              onPress={() => map.zoomBy(-1)}
              testID="map-zoom-out"
            />
          </View>
        </View>
      </View>
      {chosen && <ChosenCard place={chosen} onClose={() => map.choose(null)} />}
      {!chosen && offersRegions && <RegionChips onChoose={map.showRegion} />}
      {isChoosingLayers && <LayersSheet onClose={() => setIsChoosingLayers(false)} />}
    </View>
  );
}

MapControls.propTypes = {
  map: mapShape.isRequired,
  streets: PropTypes.shape({
    isOffered: PropTypes.bool,
    isWanted: PropTypes.bool,
    isShown: PropTypes.bool,
    toggle: PropTypes.func,
  }).isRequired,
  location: PropTypes.shape({
    status: PropTypes.string,
    position: PropTypes.object,
    requestPosition: PropTypes.func,
  }).isRequired,
  bottomInset: PropTypes.number.isRequired,
};
