import PropTypes from 'prop-types';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMapGestures } from '../../hooks/map/useMapGestures.js';
import { useBackdrop } from '../../hooks/map/useMapQueries.js';
import { useStyles } from '../../styles/BundledMap_styles.js';
import { outlineContains } from '../../utils/geo.js';
import { anchorFor, positionAt } from '../../domain/map/camera.js';
import { scaleAt, unproject } from '../../domain/map/mercator.js';
import MapCanvas from './MapCanvas.js';
import { cameraShape, mapShape } from './mapShapes.js';
import MarkerLayer from './MarkerLayer.js';

const DOUBLE_TAP_MS = 220;
const TAP_SLACK = 12;
const PIXELS_PER_POINT = PixelRatio.get();

/** Holds what was laid out for the camera `anchor`, and moves it with `live` on the UI thread. */
function MovingLayer({ anchor: { x, y, zoom }, live, children }) {
  const styles = useStyles();
  const motion = useAnimatedStyle(() => {
    const camera = live.get();
    const scale = scaleAt(camera.zoom);
    // Between two pixels, names and lines would blur.
    const onPixel = (points) => Math.round(points * PIXELS_PER_POINT) / PIXELS_PER_POINT;
    return {
      transform: [
        { translateX: onPixel((x - camera.x) * scale) },
        { translateY: onPixel((y - camera.y) * scale) },
        { scale: 2 ** (camera.zoom - zoom) },
      ],
    };
  });
  return <Animated.View style={[styles.layer, motion]}>{children}</Animated.View>;
}

MovingLayer.propTypes = {
  anchor: cameraShape.isRequired,
  live: PropTypes.object.isRequired,
  children: PropTypes.node,
};

/** The map that the app carries. It needs no key and fetches nothing. */
export default function BundledMap({ map, places, position }) {
  const styles = useStyles();
  const { camera, size } = map;
  const canvas = useBackdrop(camera, size, places);
  const { live, gesture, onWheel, hasDragged } = useMapGestures(map);

  // A new anchor mounts new layers, so that a drawing and its motion change in the same frame.
  const anchor = anchorFor(camera);
  const anchorKey = Object.values(anchor).join();
  const offsetOf = ({ x, y }) => ({
    left: size.width / 2 + (x - anchor.x) * scaleAt(anchor.zoom),
    top: size.height / 2 + (y - anchor.y) * scaleAt(anchor.zoom),
  });

  function pressMarker(marker) {
    if (hasDragged.get()) return;
    if (marker.count) map.openCluster(marker);
    else map.choosePin(marker);
  }

  function tapGround(point) {
    const tapped = unproject(positionAt(camera, point, size));
    // The last is the smallest, and is drawn on top.
    const shape = places.shapes.findLast(({ boundary }) => outlineContains(boundary, tapped));
    map.choose(shape?.refNumber ?? null);
  }

  const tap = (testId) => Gesture.Tap().withTestId(testId).maxDistance(TAP_SLACK).runOnJS(true);
  const taps = Gesture.Exclusive(
    tap('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .onStart((point) => map.zoomBy(1, point)),
    tap('map-tap').onStart(tapGround),
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View style={styles.map} collapsable={false} onWheel={onWheel} testID="bundled-map">
          <MovingLayer key={`canvas ${anchorKey}`} anchor={anchor} live={live}>
            <MapCanvas
              canvas={canvas}
              shapes={places.shapes}
              chosenBoundary={map.chosen?.boundary}
              style={offsetOf({ x: canvas.box[0], y: canvas.box[1] })}
            />
          </MovingLayer>
          <GestureDetector gesture={taps}>
            <View style={styles.ground} collapsable={false} />
          </GestureDetector>
          <MovingLayer key={`markers ${anchorKey}`} anchor={anchor} live={live}>
            <MarkerLayer
              map={map}
              places={places}
              position={position}
              offsetOf={offsetOf}
              onPress={pressMarker}
            />
          </MovingLayer>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

BundledMap.propTypes = {
  map: mapShape.isRequired,
  places: PropTypes.shape({ shapes: PropTypes.array.isRequired }).isRequired,
  position: PropTypes.object,
};
