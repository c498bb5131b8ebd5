import { grownBy, middleOf } from '../../../domain/map/camera.js';
import { levelAt } from '../../../domain/map/clustering.js';
import { splitAtEdge, WORLD_BOX, zoomToSpan } from '../../../domain/map/mercator.js';
import { onScreen, shapesAt } from '../../../domain/map/onScreen.js';
import { sharedRuns } from '../../../domain/map/runs.js';
import { summariesOf } from '../summaries.js';
import { markersAtLevel, runsAround } from './markers.js';
import { placesInView, withOverscan } from './placesInView.js';
import { POINT_IN_BOX, pointsInRuns, selectionOf } from './selection.js';

// An area is a view. With a `zoom` it is a screen of map, and holds what `onScreen` counts in
// its `sight`. Without one it holds exactly the places in its `box`.

// Any level would do; this one, as if the box filled a phone, keeps both the walk and the runs short.
const PHONE_HEIGHT = 700;
const SEARCH_GROWTH = 3;
const GAP = '(x - ?) * (x - ?) + (y - ?) * (y - ?)';

const longerSideOf = (box) => Math.max(box[2] - box[0], box[3] - box[1], 1);

const levelFor = (box) => levelAt(zoomToSpan(longerSideOf(box), PHONE_HEIGHT));

// A cluster on both sides of the world's edge is met twice.
const runsOf = (markers) => [...new Map(markers.flatMap(({ runs }) => runs))];

/** An area's `count`. Its places are those of `runs` that lie in `box`, and a few `loose` ones. */
function contentsOf(register, area) {
  if (area.zoom === undefined) {
    const markers = markersAtLevel(register, area.box, levelFor(area.box), selectionOf(area));
    const count = markers.reduce((sum, marker) => sum + marker.count, 0);
    return { count, box: area.box, runs: runsOf(markers), loose: [] };
  }
  const { sight = area.box } = area;
  const { count, clusters, pins, shapes } = onScreen(
    placesInView(register, withOverscan(area)),
    sight,
  );
  return { count, box: WORLD_BOX, runs: runsOf(clusters), loose: [...pins, ...shapes] };
}

export const countInArea = (register, area) => contentsOf(register, area).count;

/** Looks in ever larger squares round `{ x, y }`, so that a page of the country reads few places. */
function nearestInRuns(register, area, { count, box, runs }, { x, y }, limit) {
  const parts = splitAtEdge(box);
  const side = longerSideOf(area.box);
  for (let reach = side * Math.sqrt(limit / count); ; reach *= SEARCH_GROWTH) {
    const isLast = count <= limit || reach >= side;
    const square = grownBy([x, y, x, y], reach);
    const near = isLast ? runs : sharedRuns(runs, runsAround(register, square, levelFor(square)));
    const { sql, params } = pointsInRuns(near, selectionOf(area));
    const rows = register.all(
      `SELECT rank, ${GAP} AS gap ${sql} AND (${parts.map(() => POINT_IN_BOX).join(' OR ')})
       ORDER BY gap, rank LIMIT ?`,
      [x, x, y, y, ...params, ...parts.flat(), limit],
    );
    if (isLast || rows[limit - 1]?.gap <= reach ** 2) return rows;
  }
}

/** A district that holds the middle is at no distance from it, wherever its pin is. */
function measureLoose(register, loose, middle) {
  const { x, y } = middle;
  const around = shapesAt(
    loose.filter(({ boundary }) => boundary),
    middle,
  );
  const keysOf = (items) => JSON.stringify(items.map(({ key }) => key));
  return register.all(
    `SELECT rank, iif(cellKey IN (SELECT value FROM json_each(?)), 0, ${GAP}) AS gap
     FROM json_each(?) AS Wanted CROSS JOIN MapPoint ON cellKey = Wanted.value`,
    [keysOf(around), x, x, y, y, keysOf(loose)],
  );
}

/** An area's `count`, and summaries of the `limit` of its `places` that are nearest its `middle`. */
export function listArea(register, area, limit) {
  const contents = contentsOf(register, area);
  const middle = area.middle ?? middleOf(area.box);
  const ranks = nearestInRuns(register, area, contents, middle, limit)
    .concat(measureLoose(register, contents.loose, middle))
    .sort((a, b) => a.gap - b.gap || a.rank - b.rank)
    .slice(0, limit)
    .map(({ rank }) => rank);
  return { count: contents.count, places: summariesOf(register, ranks) };
}

/** The smallest box that holds a cluster's places. */
export function boxOfCluster(register, cluster, area) {
  const { sql, params } = pointsInRuns(cluster.runs, selectionOf(area));
  const edges = register.get(`SELECT min(x), min(y), max(x), max(y) ${sql}`, params);
  return Object.values(edges);
}
