import { clamp } from '../../utils/clamp.js';

// A framing is `{ scale, x, y }`: how a picture is scaled about the centre of its view, and then
// moved, in points. These run on the UI thread.

export const UNMOVED = { scale: 1, x: 0, y: 0 };

/** `overhang` is how many half-views the picture's edge may come in from the view's edge. */
export function moveFraming({ scale, x, y }, change, { width, height, overhang }) {
  'worklet';
  const reach = Math.max(0, scale - 1 + overhang) / 2;
  return {
    scale,
    x: clamp(x + change.x, -reach * width, reach * width),
    y: clamp(y + change.y, -reach * height, reach * height),
  };
}

/** Scales by `factor`, keeping what is at `focus` (from the view's top left) where it is. */
export function zoomFraming(framing, factor, focus, bounds) {
  'worklet';
  const scale = clamp(framing.scale * factor, bounds.minScale, bounds.maxScale);
  const growth = scale / framing.scale - 1;
  const change = {
    x: (framing.x + bounds.width / 2 - focus.x) * growth,
    y: (framing.y + bounds.height / 2 - focus.y) * growth,
  };
  return moveFraming({ scale, x: framing.x, y: framing.y }, change, bounds);
}
