import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { approachTo, clamp, isSameCamera, panBy, zoomAbout } from '../utils/map/camera.js';

const GLIDE = { duration: 280, easing: Easing.out(Easing.cubic) };
// A flick coasts for this long at its last speed, but no farther than has been drawn.
const COAST_SECONDS = 0.1;
const LONGEST_COAST = 170;
const SMALLEST_DRAG = 6;
const WHEEL_POINTS_PER_ZOOM = 160;
const WHEEL_PAUSE_MS = 70;

/**
 * Gestures move `live`, a camera on the UI thread, and React hears of it through `moveTo` only when
 * they end. When `camera` changes for any other reason, `live` glides to it.
 */
export function useMapGestures({ camera, size, moveTo }) {
  const live = useSharedValue(camera);
  const destination = useSharedValue(camera);
  const gesturesUnderWay = useSharedValue(0);
  const hasDragged = useSharedValue(false);
  const wheelTimer = useRef(null);

  useLayoutEffect(() => {
    if (gesturesUnderWay.get() > 0 || isSameCamera(camera, destination.get())) return;
    destination.set(camera);
    live.set(approachTo(camera, live.get(), size));
    live.set(withTiming(camera, GLIDE));
  }, [camera, size, live, destination, gesturesUnderWay]);

  useEffect(() => () => clearTimeout(wheelTimer.current), []);

  const gesture = useMemo(() => {
    function settle(resting) {
      moveTo(resting);
      // A browser sends a click to the marker on which a drag began, straight after the drag.
      setTimeout(() => hasDragged.set(false));
    }
    const start = () => {
      'worklet';
      gesturesUnderWay.set(gesturesUnderWay.get() + 1);
      hasDragged.set(true);
    };
    const end = ({ velocityX = 0, velocityY = 0 }) => {
      'worklet';
      gesturesUnderWay.set(gesturesUnderWay.get() - 1);
      if (gesturesUnderWay.get() > 0) return;
      const coast = (speed) => clamp(speed * COAST_SECONDS, -LONGEST_COAST, LONGEST_COAST);
      const resting = panBy(live.get(), coast(velocityX), coast(velocityY));
      destination.set(resting);
      live.set(withTiming(resting, GLIDE));
      scheduleOnRN(settle, resting);
    };
    const pan = Gesture.Pan()
      .withTestId('map-pan')
      .minDistance(SMALLEST_DRAG)
      .averageTouches(true)
      .onStart(start)
      .onChange(({ changeX, changeY }) => {
        live.set(panBy(live.get(), changeX, changeY));
      })
      .onEnd(end);
    const pinch = Gesture.Pinch()
      .withTestId('map-pinch')
      .onStart(start)
      .onChange(({ scaleChange, focalX, focalY }) => {
        live.set(zoomAbout(live.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, size));
      })
      .onEnd(end);
    return Gesture.Simultaneous(pan, pinch);
  }, [size, moveTo, live, destination, gesturesUnderWay, hasDragged]);

  function onWheel({ deltaY, clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const change = clamp(-deltaY / WHEEL_POINTS_PER_ZOOM, -1, 1);
    const zoomed = zoomAbout(live.get(), change, { x: clientX - left, y: clientY - top }, size);
    live.set(zoomed);
    destination.set(zoomed);
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => moveTo(zoomed), WHEEL_PAUSE_MS);
  }

  return { live, gesture, onWheel, hasDragged };
}
