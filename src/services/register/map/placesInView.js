import { grownBy } from '../../../domain/map/camera.js';
import { scaleAt } from '../../../domain/map/mercator.js';
import { MARKER_OVERSCAN, MAX_ZOOM } from '../../../domain/map/settings.js';
import { findMapPoint } from './chosen.js';
import { findShapes } from './districts.js';
import { findMarkers, pinsOf } from './markers.js';
import { selectionOf } from './selection.js';

/**
 * What either map draws of the register: `{ clusters, pins, shapes }`. A view is `{ box, zoom }`,
 * and may add `filters`, `layers` and `onlyIds`. The place `alsoId` has a pin whatever those say.
 */
export function placesInView(register, view) {
  const selection = selectionOf(view);
  const zoom = Math.min(view.zoom, MAX_ZOOM);
  const { clusters, pins } = findMarkers(register, view.box, zoom, selection);
  const also = view.alsoId && findMapPoint(register, view.alsoId, view);
  if (also && !also.isSelected) pins.push(...pinsOf(register, [also.key]));
  return { clusters, pins, shapes: findShapes(register, view.box, zoom, selection) };
}

/**
 * The view of a screen, grown by what is drawn beyond its edges to be dragged in. Its clusters are
 * whole, so that a number does not change as it comes into sight.
 */
export const withOverscan = (screen) => ({
  ...screen,
  keepsClustersWhole: true,
  box: grownBy(screen.box, MARKER_OVERSCAN / scaleAt(screen.zoom)),
});
