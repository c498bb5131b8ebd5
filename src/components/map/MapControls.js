import PropTypes from 'prop-types';
import { View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/settings.js';
import { useLacksStreets } from '../../hooks/ground/useGround.js';
import { useMapTally } from '../../hooks/map/useMapQueries.js';
import { useStyles } from '../../styles/MapControls_styles.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/IconButton.js';
import FilterBar from '../filters/FilterBar.js';
import Insets from './Insets.js';
import MapCard from './MapCard.js';
import MapNotice from './MapNotice.js';
import { cameraShape, locationShape, mapShape, streetsShape } from './mapShapes.js';
import MapToolbar from './MapToolbar.js';
import ScaleBar from './ScaleBar.js';

/** Blank ground at a walk could be taken for open country. */
function NoStreets({ camera }) {
  const styles = useStyles();
  if (!useLacksStreets(camera)) return null;
  return (
    <View role="status" style={styles.noStreets} testID="map-no-streets">
      <AppText variant="tab" color="muted" maxFontSizeMultiplier={1.3}>
        No street map here
      </AppText>
    </View>
  );
}

NoStreets.propTypes = { camera: cameraShape.isRequired };

function ZoomButtons({ map }) {
  const styles = useStyles();
  const { zoom } = map.camera;
  return (
    <View style={styles.zoom}>
      <IconButton
        icon="add"
        label="Zoom in"
        repeats
        disabled={zoom >= MAX_ZOOM}
        onPress={() => map.zoomBy(1)}
        testID="map-zoom-in"
      />
      <View style={styles.divider} />
      <IconButton
        icon="remove"
        label="Zoom out"
        repeats
        disabled={zoom <= MIN_ZOOM}
        onPress={() => map.zoomBy(-1)}
        testID="map-zoom-out"
      />
    </View>
  );
}

ZoomButtons.propTypes = { map: mapShape.isRequired };

/**
 * Everything that floats over either map, in one column, so that nothing can cover anything else.
 * It is laid out before the map is drawn, since the map is framed in the opening that it leaves.
 */
export default function MapControls({ map, streets, location, bottomInset }) {
  const styles = useStyles();
  const tally = useMapTally(map);
  return (
    <View style={[styles.overlay, { paddingBottom: bottomInset }]}>
      <FilterBar tally={tally} />
      <View style={styles.opening} onLayout={map.onOpeningLayout} testID="map-opening">
        {map.camera && (
          <>
            <View style={styles.left}>
              <MapNotice
                location={location}
                streets={streets}
                fallback={<Insets map={map} row="above" />}
              />
              <View style={styles.spacer} />
              {!streets.isShown && <Insets map={map} row="below" />}
              <View style={styles.scale}>
                <ScaleBar camera={map.camera} />
                {!streets.isShown && <NoStreets camera={map.camera} />}
              </View>
            </View>
            <View style={styles.right}>
              {streets.isOffered && (
                <IconButton
                  floating
                  icon={streets.isWanted ? 'car' : 'car-outline'}
                  label="Streets"
                  role="switch"
                  aria-checked={streets.isWanted}
                  onPress={streets.toggle}
                  testID="map-streets"
                />
              )}
              <ZoomButtons map={map} />
            </View>
          </>
        )}
      </View>
      <MapToolbar map={map} location={location} />
      <MapCard map={map} position={location.position} />
    </View>
  );
}

MapControls.propTypes = {
  map: mapShape.isRequired,
  streets: streetsShape.isRequired,
  location: locationShape.isRequired,
  bottomInset: PropTypes.number.isRequired,
};
