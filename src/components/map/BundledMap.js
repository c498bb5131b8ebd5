import PropTypes from 'prop-types';
import { memo, useDeferredValue } from 'react';
import { PixelRatio, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCanvas } from '../../hooks/ground/useCanvas.js';
import { useGroundTap } from '../../hooks/map/useGroundTap.js';
import { useMapGestures } from '../../hooks/map/useMapGestures.js';
import { useStyles } from '../../styles/BundledMap_styles.js';
import { TOUCH_TARGET } from '../../theme/sizes.js';
import { anchorFor, boxHolds, boxInView, positionAt } from '../../domain/map/camera.js';
import { scaleAt } from '../../domain/map/mercator.js';
import MapCanvas from './MapCanvas.js';
import { cameraShape, mapShape, placesShape } from './mapShapes.js';
import MarkerLayer from './MarkerLayer.js';

const DOUBLE_TAP_MS = 220;
const TAP_SLACK = 12;
const MARKER_TARGET = { width: TOUCH_TARGET, height: TOUCH_TARGET };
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

function Ground({ map, places, offsetOf }) {
  const { camera, size, selection, focus, covered, chosen } = map;
  const canvas = useCanvas({ camera, size, places, selection, focus, covered });
  return (
    <MapCanvas
      canvas={canvas}
      shapes={places.shapes}
      chosenBoundary={chosen?.boundary}
      style={offsetOf({ x: canvas.box[0], y: canvas.box[1] })}
    />
  );
}

Ground.propTypes = {
  map: mapShape.isRequired,
  places: placesShape.isRequired,
  offsetOf: PropTypes.func.isRequired,
};

/** The map that the app carries. It needs no key and fetches nothing. */
function BundledMap({ map, places, position }) {
  const styles = useStyles();
  const { camera, size } = map;
  // The markers in sight are painted first, so that opening a map waits for nothing else.
  const isWhole = useDeferredValue(true, false);
  const { live, gesture, onWheel, hasDragged } = useMapGestures(map);
  const tapGround = useGroundTap(map, places);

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

  // On Android a tap beside a marker's icon reaches the ground as well, as gesture-handler looks
  // through views that have no background.
  const unlessOnMarker = (act) => (point) => {
    const position = positionAt(camera, point, size);
    const underFinger = boxInView({ ...position, zoom: camera.zoom }, MARKER_TARGET);
    const isUnder = (marker) => boxHolds(underFinger, marker);
    if (!places.pins.some(isUnder) && !places.clusters.some(isUnder)) act(position, point);
  };

  const tap = (testId) => Gesture.Tap().withTestId(testId).maxDistance(TAP_SLACK).runOnJS(true);
  const taps = Gesture.Exclusive(
    tap('map-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MS)
      .onStart(unlessOnMarker((_position, point) => map.zoomBy(1, point))),
    tap('map-tap').onStart(unlessOnMarker(tapGround)),
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View style={styles.map} collapsable={false} onWheel={onWheel} testID="bundled-map">
          <MovingLayer key={`canvas ${anchorKey}`} anchor={anchor} live={live}>
            {isWhole && <Ground map={map} places={places} offsetOf={offsetOf} />}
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
              hasOverscan={isWhole}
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
  places: placesShape.isRequired,
  position: PropTypes.object,
};

export default memo(BundledMap);
