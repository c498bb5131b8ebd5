import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { moveFraming, UNMOVED, zoomFraming } from '../../domain/photos/framing.js';

const DOUBLE_TAP_ZOOM = 2.5;

function createGesture(framing, bounds) {
  const zoom = (factor, x, y) => {
    'worklet';
    framing.set(zoomFraming(framing.get(), factor, { x, y }, bounds.get()));
  };
  const pinch = Gesture.Pinch()
    .withTestId('pinch-photo')
    .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, focalX, focalY));
  // A short distance, so that the drag wins over a page that scrolls.
  const drag = Gesture.Pan()
    .withTestId('drag-photo')
    .minDistance(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      framing.set(moveFraming(framing.get(), { x: changeX, y: changeY }, bounds.get())),
    );
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap-photo')
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      if (framing.get().scale === 1) zoom(DOUBLE_TAP_ZOOM, x, y);
      else framing.set(UNMOVED);
    });
  return Gesture.Simultaneous(pinch, drag, doubleTap);
}

/** Pinch, drag and double tap for a MovablePhoto, within `{ minScale, maxScale, overhang }`. */
export function useFraming({ minScale, maxScale, overhang }, start = UNMOVED) {
  const framing = useSharedValue(start);
  const bounds = useSharedValue({ minScale, maxScale, overhang, width: 0, height: 0 });
  const gesture = useMemo(() => createGesture(framing, bounds), [framing, bounds]);
  const style = useAnimatedStyle(() => {
    const { scale, x, y } = framing.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    read: () => framing.get(),
    reset: () => framing.set(UNMOVED),
    zoomBy(factor) {
      const { width, height } = bounds.get();
      framing.set(
        zoomFraming(framing.get(), factor, { x: width / 2, y: height / 2 }, bounds.get()),
      );
    },
    onLayout({ nativeEvent: { layout } }) {
      bounds.set({ minScale, maxScale, overhang, width: layout.width, height: layout.height });
    },
  };
}
