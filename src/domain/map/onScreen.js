import { countOf, formatCount } from '../../utils/format.js';
import { outlineContains } from '../../utils/geo.js';
import { boxHolds, middleOf } from './camera.js';
import { unproject } from './mercator.js';
import { clipLines } from './paths.js';
import { runsHold } from './runs.js';

const reachesInto = (box, { rings, boundary }) =>
  clipLines(rings, box, false).length > 0 || outlineContains(boundary, unproject(middleOf(box)));

/**
 * What a user sees of `placesInView` on a screen that shows `box`: the clusters and pins on it, and
 * the shapes on it whose own pin is elsewhere. The `count` is theirs, so the markers add up to it.
 */
export function onScreen(places, box) {
  const [clusters, pins] = [places.clusters, places.pins].map((markers) =>
    markers.filter((marker) => boxHolds(box, marker)),
  );
  const isMarked = ({ key }) =>
    pins.some((pin) => pin.key === key) || clusters.some(({ runs }) => runsHold(runs, key));
  const shapes = places.shapes.filter((shape) => !isMarked(shape) && reachesInto(box, shape));
  const clustered = clusters.reduce((sum, { count }) => sum + count, 0);
  return { clusters, pins, shapes, count: clustered + pins.length + shapes.length };
}

/** The header's words for a count. On a map of one set of places, `total` is the size of the set. */
export function describeCount(count, total) {
  if (count === 0) return 'No places in view. Try zooming out';
  if (count < total) return `${formatCount(count)} of ${countOf(total, 'place')} in view`;
  return `${countOf(count, 'place')} in view`;
}

/** The districts drawn under a position, smallest first. */
export const shapesAt = (shapes, position) =>
  shapes.filter(({ boundary }) => outlineContains(boundary, unproject(position))).reverse();
