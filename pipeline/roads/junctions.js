import Flatbush from 'flatbush';
import { boxAround, metersFromShare, shareNearest } from './lines.js';

// The file does not say where roads meet. They do where they cross, or where one ends this near another.
export const TOUCHING_METERS = 200;
const SEGMENTS_PER_RUN = 16;

function runsOf(highway) {
  const runs = [];
  for (let first = 0; first < highway.points.length - 1; first += SEGMENTS_PER_RUN) {
    const points = highway.points.slice(first, first + SEGMENTS_PER_RUN + 1);
    runs.push({ highway, first, points, box: boxAround(points, 0) });
  }
  return runs;
}

const isOutside = (a, b, box) =>
  (a.x < box[0] && b.x < box[0]) ||
  (a.y < box[1] && b.y < box[1]) ||
  (a.x > box[2] && b.x > box[2]) ||
  (a.y > box[3] && b.y > box[3]);

const spotOn = ({ highway, first }, index, share) => ({ highway, at: first + index + share });

function meetAtCrossings(run, other, meet) {
  for (let index = 0; index < run.points.length - 1; index += 1) {
    const a = run.points[index];
    const b = run.points[index + 1];
    if (isOutside(a, b, other.box)) continue;
    for (let otherIndex = 0; otherIndex < other.points.length - 1; otherIndex += 1) {
      const c = other.points[otherIndex];
      const d = other.points[otherIndex + 1];
      const slant = (b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x);
      const share = ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / slant;
      const otherShare = ((c.x - a.x) * (b.y - a.y) - (c.y - a.y) * (b.x - a.x)) / slant;
      if (share >= 0 && share <= 1 && otherShare >= 0 && otherShare <= 1) {
        meet(spotOn(run, index, share), spotOn(other, otherIndex, otherShare));
      }
    }
  }
}

/** Each highway's nearest spot to a point, among some runs, if it is within `reach` metres. */
function nearestSpots(runs, point, reach) {
  const spots = new Map();
  for (const run of runs) {
    let nearest = spots.get(run.highway)?.meters ?? reach;
    for (let index = 0; index < run.points.length - 1; index += 1) {
      const share = shareNearest(run.points[index], run.points[index + 1], point);
      const meters = metersFromShare(run.points[index], run.points[index + 1], share, point);
      if (meters >= nearest) continue;
      nearest = meters;
      spots.set(run.highway, { ...spotOn(run, index, share), meters });
    }
  }
  return [...spots.values()];
}

/**
 * Calls `meet(spot, otherSpot)` wherever two highways meet, and returns `spotsNear(point, reach)`.
 * A spot is `{ highway, at }`, with `at` as `pointAt` takes it.
 */
export function findJunctions(highways, meet) {
  const runs = highways.flatMap(runsOf);
  if (runs.length === 0) return () => [];
  const tree = new Flatbush(runs.length);
  runs.forEach(({ box }) => tree.add(...box));
  tree.finish();
  const runsIn = (box) => tree.search(...box).map((found) => runs[found]);
  const spotsNear = (point, reach) => nearestSpots(runsIn(boxAround([point], reach)), point, reach);

  runs.forEach((run, index) => {
    for (const found of tree.search(...run.box)) {
      if (found > index && runs[found].highway !== run.highway) {
        meetAtCrossings(run, runs[found], meet);
      }
    }
  });
  for (const highway of highways) {
    for (const at of [0, highway.points.length - 1]) {
      for (const spot of spotsNear(highway.points[at], TOUCHING_METERS)) {
        if (spot.highway !== highway) meet({ highway, at }, spot);
      }
    }
  }
  return spotsNear;
}
