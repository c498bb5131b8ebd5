import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MARKER_OVERSCAN } from '../../domain/map/settings.js';
import { clamp } from '../../utils/clamp.js';
import { approachTo, hasOutrun, panBy, zoomAbout } from '../../domain/map/camera.js';

const GLIDE = { duration: 280, easing: Easing.out(Easing.cubic) };
// A flick coasts for this long at its last speed, but no farther than the land is drawn.
const COAST_SECONDS = 0.1;
const LONGEST_COAST = 170;
const SMALLEST_DRAG = 6;
const WHEEL_POINTS_PER_ZOOM = 160;
const WHEEL_PAUSE_MS = 70;

/**
 * Gestures move `live`, a camera on the UI thread. React hears of it through `moveTo` when they end,
 * and before that only if they outrun the drawing. When `camera` changes for any other reason,
 * `live` glides to it.
 */
export function useMapGestures({ camera, size, moveTo }) {
  const live = useSharedValue(camera);
  // Null while a redraw is awaited, so that a slow phone is asked for one at a time.
  const drawn = useSharedValue(camera);
  const gesturesUnderWay = useSharedValue(0);
  const hasDragged = useSharedValue(false);
  // React may draw one of these long after the fingers have moved on, and must not pull them back.
  const [reported] = useState(() => new WeakSet([camera]));
  const wheelTimer = useRef(null);

  const report = useCallback(
    (reached) => {
      reported.add(reached);
      moveTo(reached);
    },
    [reported, moveTo],
  );

  useLayoutEffect(() => {
    drawn.set(camera);
    if (reported.has(camera) || gesturesUnderWay.get() > 0) return;
    live.set(approachTo(camera, live.get(), size));
    live.set(withTiming(camera, GLIDE));
  }, [camera, size, live, drawn, reported, gesturesUnderWay]);

  useAnimatedReaction(
    () => [live.get(), drawn.get()],
    ([reached, last]) => {
      if (gesturesUnderWay.get() === 0 || !last) return;
      if (!hasOutrun(reached, last, size, MARKER_OVERSCAN)) return;
      drawn.set(null);
      scheduleOnRN(report, reached);
    },
  );

  useEffect(() => () => clearTimeout(wheelTimer.current), []);

  const gesture = useMemo(() => {
    function settle(resting) {
      report(resting);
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
  }, [size, report, live, gesturesUnderWay, hasDragged]);

  function onWheel({ deltaY, clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const change = clamp(-deltaY / WHEEL_POINTS_PER_ZOOM, -1, 1);
    const zoomed = zoomAbout(live.get(), change, { x: clientX - left, y: clientY - top }, size);
    live.set(zoomed);
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => report(zoomed), WHEEL_PAUSE_MS);
  }

  return { live, gesture, onWheel, hasDragged };
}
