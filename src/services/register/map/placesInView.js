import { MAX_ZOOM } from '../../../domain/map/settings.js';
import { findShapes } from './districts.js';
import { findMarkers } from './markers.js';
import { selectionOf } from './selection.js';

/**
 * What either map draws of the register: `{ clusters, pins, shapes }`.
 * A view is `{ box, zoom }`, and may add `filters` and `layers`.
 */
export function placesInView(register, view) {
  const selection = selectionOf(view);
  const zoom = Math.min(view.zoom, MAX_ZOOM);
  return {
    ...findMarkers(register, view.box, zoom, selection),
    shapes: findShapes(register, view.box, zoom, selection),
  };
}
