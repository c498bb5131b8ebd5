import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/settings.js';
import { styles } from '../../styles/MapControls_styles.js';
import { MAINLAND_BOX } from '../../domain/map/camera.js';
import IconButton from '../common/IconButton.js';
import FilterBar from '../filters/FilterBar.js';
import AreaChips from './AreaChips.js';
import ChosenCard from './ChosenCard.js';
import LayersSheet from './LayersSheet.js';
import MapNotice from './MapNotice.js';
import { mapShape } from './mapShapes.js';
import ScaleBar from './ScaleBar.js';

const Round = (buttonProps) => <IconButton floating {...buttonProps} />;

/** Everything that floats over either map. */
export default function MapControls({ map, streets, location, offersRegions, bottomInset }) {
  const [isChoosingLayers, setIsChoosingLayers] = useState(false);
  const [hasLocateFailed, setHasLocateFailed] = useState(false);
  const { camera, chosen } = map;

  async function locate() {
    setHasLocateFailed(false);
    const position =
      location.status === 'found' ? location.position : await location.requestPosition();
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
          <ScaleBar camera={camera} />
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
      <AreaChips map={map} offersRegions={offersRegions} />
      {chosen && <ChosenCard place={chosen} onClose={() => map.choose(null)} />}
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
  offersRegions: PropTypes.bool,
  bottomInset: PropTypes.number.isRequired,
};
