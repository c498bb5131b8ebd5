import { itemsOf } from '../place/placeText.js';

/** `filterCondition` for places that have been read already: a test of one place. */
export function passesFilters({ landmarksOnly, kind, style, hiddenIds }) {
  const hidden = new Set(hiddenIds);
  return (place) =>
    (!landmarksOnly || place.isLandmark) &&
    (!kind || place.kind === kind) &&
    (!style || itemsOf(place.style).includes(style)) &&
    !hidden.has(place.refNumber);
}
