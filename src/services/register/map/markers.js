import { MAX_MARKERS, TALLIED_FROM } from '../../../domain/map/settings.js';
import { levelAt, levelShownAt, mergeCrowded, spacingAt } from '../../../domain/map/clustering.js';
import { boxHolds } from '../../../domain/map/camera.js';
import { splitAtEdge, WORLD_BOX } from '../../../domain/map/mercator.js';
import { markersOfSet, withoutHidden } from './placeSets.js';
import { POINT_IN_BOX, selectionOf } from './selection.js';

// Walks down the tree, opening each cluster that reaches into the box and is open at this level.
// It ends with closed clusters, and with the loose places of open ones. Those are read by key:
// given a style, SQLite would go through all its places by rank instead.
const reachedSql = (selection) => `
  WITH RECURSIVE Reached (depth, firstKey, count, loose, opensAt, x, y, reach) AS (
    SELECT * FROM MapCluster WHERE depth = 0
    UNION ALL
    SELECT Part.depth, Part.firstKey, Part.count, Part.loose, Part.opensAt,
      x + east, y + south, Part.reach
    FROM Reached CROSS JOIN MapCluster AS Part
    WHERE Reached.opensAt <= ? AND Part.depth = Reached.depth + 1
      AND Part.firstKey >= Reached.firstKey AND Part.firstKey < Reached.firstKey + Reached.count
      AND x + east + Part.reach >= ? AND y + south + Part.reach >= ?
      AND x + east - Part.reach <= ? AND y + south - Part.reach <= ?
  )
  SELECT json_group_array(json_array(firstKey, count, x, y, reach)) AS found FROM (
    SELECT firstKey, count, x, y, reach FROM Reached WHERE opensAt > ?
    UNION ALL
    SELECT cellKey, 1, Place.x, Place.y, 0 FROM Reached CROSS JOIN MapPoint AS Place NOT INDEXED
    WHERE opensAt <= ? AND cellKey >= firstKey AND cellKey < firstKey + loose
      AND ${POINT_IN_BOX} AND ${selection.sql}
  )`;

const forEachRun = (query) =>
  `SELECT json_group_array(json((${query}))) AS found FROM json_each(?) AS Run`;

const recountSql = ({ inRun }) =>
  forEachRun(`
    SELECT json_array(min(cellKey), count(*), round(avg(x)), round(avg(y))) FROM MapPoint AS Place
    WHERE ${inRun.sql} AND ${POINT_IN_BOX}`);

const tallySql = (selection) =>
  forEachRun(`
    SELECT json_array(min(cellKey), sum(count),
      round(total(x * count) / sum(count)), round(total(y * count) / sum(count)))
    FROM MapTally AS Place
    WHERE firstKey = Run.value ->> 0 AND lastKey = Run.value ->> 1 AND ${selection.sql}`);

const PINS = `
  SELECT cellKey AS key, x, y, refNumber, name, Place.kind, Place.isLandmark
  FROM json_each(?) AS Wanted
  CROSS JOIN MapPoint ON cellKey = Wanted.value
  CROSS JOIN Place ON Place.rank = MapPoint.rank`;

// One row of JSON crosses to JavaScript much sooner than many rows do.
const readFound = (register, sql, params) => JSON.parse(register.get(sql, params).found);

/** The markers of the tree that reach into a box, before any is counted again. */
const reachedIn = (register, box, level, selection) =>
  readFound(register, reachedSql(selection), [
    level,
    ...box,
    level,
    level,
    ...box,
    ...selection.params,
  ]).map(([key, count, x, y, reach]) => ({
    key,
    count,
    x,
    y,
    reach,
    runs: [[key, key + count - 1]],
  }));

/** Runs that hold every place in a box, and some round it. */
export const runsAround = (register, box, level) =>
  splitAtEdge(box)
    .flatMap((part) => reachedIn(register, part, level, selectionOf({})))
    .flatMap(({ runs }) => runs);

/** Counts, for each marker, the selected places that lie in `box`. */
function countSelected(register, reached, box, selection) {
  const [left, top, right, bottom] = box;
  const [whole, tallied, partial] = [[], [], []];
  for (const marker of reached) {
    const { count, x, y, reach } = marker;
    const isInside =
      x - reach >= left && x + reach <= right && y - reach >= top && y + reach <= bottom;
    if (count === 1 || (isInside && !selection.isNarrowed)) whole.push(marker);
    else if (isInside && selection.isTallied && count >= TALLIED_FROM) tallied.push(marker);
    else partial.push(marker);
  }

  function countAgain(clusters, sql, params) {
    if (clusters.length === 0) return [];
    const runs = JSON.stringify(clusters.map((cluster) => cluster.runs[0]));
    return readFound(register, sql, [...params, runs])
      .map(([key, count, x, y], index) =>
        // Cut by the edge of the box, a cluster keeps its place; thinned by a filter, it follows
        // the places that are left.
        selection.isNarrowed || count === 1
          ? { key, count, x, y, runs: clusters[index].runs }
          : { ...clusters[index], count },
      )
      .filter(({ count }) => count > 0);
  }

  return whole.concat(
    countAgain(tallied, tallySql(selection), selection.params),
    countAgain(partial, recountSql(selection), [...selection.inRun.params, ...box]),
  );
}

function markersInBox(register, box, level, selection) {
  if (selection.onlyIds) return markersOfSet(register, box, level, selection);
  const reached = reachedIn(register, box, level, selection);
  const [wanted, counted] = selection.keepsClustersWhole
    ? [reached.filter((marker) => boxHolds(box, marker)), WORLD_BOX]
    : [reached, box];
  const markers = countSelected(register, wanted, counted, selection);
  return withoutHidden(register, markers, counted, selection);
}

export function markersAtLevel(register, box, level, selection) {
  const markers = splitAtEdge(box).flatMap((part) =>
    markersInBox(register, part, level, selection),
  );
  if (!selection.isNarrowed) return markers;
  markers.sort((a, b) => b.count - a.count || a.key - b.key);
  return mergeCrowded(markers, spacingAt(level), (a, b) => ({
    key: a.key,
    runs: [...a.runs, ...b.runs],
  }));
}

export function pinsOf(register, cellKeys) {
  const pins = register.all(PINS, [JSON.stringify(cellKeys)]);
  for (const pin of pins) pin.isLandmark = pin.isLandmark === 1;
  return pins;
}

/**
 * The clusters and pins that count each selected place in the box exactly once; or, if the
 * selection `keepsClustersWhole`, those that stand in the box, which is far quicker.
 * A cluster's `runs` are the ranges of cell keys that hold its places.
 */
export function findMarkers(register, box, zoom, selection) {
  // One set of places is too sparse to crowd the map.
  let level = selection.onlyIds ? levelAt(zoom) : levelShownAt(zoom);
  let markers = markersAtLevel(register, box, level, selection);
  while (markers.length > MAX_MARKERS) {
    level -= 1;
    markers = markersAtLevel(register, box, level, selection);
  }

  const pinKeys = markers.filter(({ count }) => count === 1).map(({ key }) => key);
  return { clusters: markers.filter(({ count }) => count > 1), pins: pinsOf(register, pinKeys) };
}
