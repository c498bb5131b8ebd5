import { memoize } from 'es-toolkit/function/memoize';
import { boxHolds } from '../../../domain/map/camera.js';
import { spacingAt } from '../../../domain/map/clustering.js';
import { runWithout } from '../../../domain/map/runs.js';
import { POINT_IN_BOX, pointsInRuns } from './selection.js';

// Sets of places given by reference number: those to hide, and those to show alone. Each is looked
// up once. The runs of the markers made here hold no other place, so later queries need no set.

const pointsSql = (condition) => `
  SELECT json_group_array(json_array(cellKey, x, y, Place.id)) AS found
  FROM json_each(?) AS Wanted
  CROSS JOIN Place ON Place.id = Wanted.value
  CROSS JOIN MapPoint ON MapPoint.rank = Place.rank
  WHERE ${condition}`;

const weakly = (make) => memoize(make, { cache: new WeakMap() });
const lookUpsOf = weakly(() => weakly(() => new Map()));

/** The `{ key, x, y, refNumber }` of those of these places that the filters pass, in order of key. */
export function pointsOf(register, refNumbers, { sql, params }) {
  const lookUps = lookUpsOf(register)(refNumbers);
  const name = JSON.stringify([sql, params]);
  if (!lookUps.has(name)) {
    const wanted = JSON.stringify([...new Set(refNumbers)].sort());
    const points = JSON.parse(register.get(pointsSql(sql), [wanted, ...params]).found)
      .map(([key, x, y, refNumber]) => ({ key, x, y, refNumber }))
      .sort((a, b) => a.key - b.key);
    lookUps.set(name, points);
  }
  return lookUps.get(name);
}

/** The places of `onlyIds` in a box, gathered in squares so small that they would merge anyway. */
export function markersOfSet(register, box, level, selection) {
  const side = spacingAt(level) / Math.SQRT2;
  const squares = new Map();
  for (const point of pointsOf(register, selection.onlyIds, selection)) {
    if (!boxHolds(box, point) || !selection.admits(point.refNumber)) continue;
    const { key, x, y } = point;
    const name = Math.floor(x / side) * 2 ** 26 + Math.floor(y / side);
    if (!squares.has(name)) squares.set(name, { key, count: 0, x: 0, y: 0, runs: [] });
    const square = squares.get(name);
    square.count += 1;
    square.x += (x - square.x) / square.count;
    square.y += (y - square.y) / square.count;
    square.runs.push([key, key]);
  }
  return [...squares.values()];
}

function onlyPointIn(register, runs, box, selection) {
  const { sql, params } = pointsInRuns(runs, selection);
  return register.get(`SELECT cellKey AS key, x, y ${sql} AND ${POINT_IN_BOX}`, [
    ...params,
    ...box,
  ]);
}

/** Markers of one run each, with the places of `hiddenIds` taken out of their counts and runs. */
export function withoutHidden(register, markers, box, selection) {
  if (!selection.hiddenIds) return markers;
  const hidden = pointsOf(register, selection.hiddenIds, selection);
  let next = 0;
  function passUpTo(key) {
    while (next < hidden.length && hidden[next].key < key) next += 1;
    return next;
  }

  markers.sort((a, b) => a.key - b.key);
  return markers.flatMap((marker) => {
    const [run] = marker.runs;
    const inRun = hidden.slice(passUpTo(run[0]), passUpTo(run[1] + 1));
    if (inRun.length === 0) return marker;

    let { count } = marker;
    let [sumX, sumY] = [marker.x * count, marker.y * count];
    for (const point of inRun) {
      if (!boxHolds(box, point)) continue;
      count -= 1;
      sumX -= point.x;
      sumY -= point.y;
    }
    if (count === 0) return [];
    const runs = runWithout(
      run,
      inRun.map(({ key }) => key),
    );
    if (count === 1) return { ...onlyPointIn(register, runs, box, selection), count, runs };
    return { key: marker.key, count, x: sumX / count, y: sumY / count, runs };
  });
}
