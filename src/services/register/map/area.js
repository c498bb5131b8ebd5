import { summariesOf } from '../summaries.js';
import { markersAtLevel } from './markers.js';
import { POINT_IN_BOX, pointsInRuns, selectionOf } from './selection.js';
import { levelAt } from '../../../domain/map/clustering.js';
import { splitAtEdge, zoomToSpan } from '../../../domain/map/mercator.js';

// An area is a view's `box`, with its `filters` and `layers`.

// Any level would do; this one, as if the box filled a phone, keeps both the walk and the runs short.
const PHONE_HEIGHT = 700;

function markersOver(register, { box }, selection) {
  const longerSide = Math.max(box[2] - box[0], box[3] - box[1]);
  return markersAtLevel(register, box, levelAt(zoomToSpan(longerSide, PHONE_HEIGHT)), selection);
}

export const countInArea = (register, area) =>
  markersOver(register, area, selectionOf(area)).reduce((sum, { count }) => sum + count, 0);

/** Summaries of the first `limit` places in an area, landmarks first. */
export function placesInArea(register, area, limit) {
  const selection = selectionOf(area);
  const parts = splitAtEdge(area.box);
  // A cluster that reaches into both parts is met twice.
  const runs = new Map(markersOver(register, area, selection).flatMap((marker) => marker.runs));
  const { sql, params } = pointsInRuns([...runs], selection);
  const rows = register.all(
    `SELECT rank ${sql} AND (${parts.map(() => POINT_IN_BOX).join(' OR ')})
     ORDER BY rank LIMIT ?`,
    [...params, ...parts.flat(), limit],
  );
  return summariesOf(
    register,
    rows.map(({ rank }) => rank),
  );
}

/** The smallest box that holds a cluster's places. */
export function boxOfCluster(register, cluster, area) {
  const { sql, params } = pointsInRuns(cluster.runs, selectionOf(area));
  const edges = register.get(`SELECT min(x), min(y), max(x), max(y) ${sql}`, params);
  return Object.values(edges);
}
