import {
  MAX_DISTRICT_VERTICES,
  MAX_ZOOM,
  SMALLEST_DISTRICT,
} from '../../../domain/map/settings.js';
import { outlineContains } from '../../../utils/geo.js';
import { project, projectRings, scaleAt, splitAtEdge } from '../../../domain/map/mercator.js';
import { clipLines } from '../../../domain/map/paths.js';
import { SUMMARY_COLUMNS, toSummary } from '../places.js';

const WIDEST_AT_ZOOM_0 = Math.ceil(SMALLEST_DISTRICT / scaleAt(0));
const ZOOMS = Array.from({ length: MAX_ZOOM + 1 }, (_, zoom) => zoom);
// An outline has at least four vertices, so no more than this many can be drawn.
const MOST_SHAPES = MAX_DISTRICT_VERTICES / 4;

const CELL_KEY = '(SELECT cellKey FROM MapPoint WHERE rank = Place.rank)';

const touchingSql = (columns, condition) => `
  SELECT ${columns}, boundary FROM json_each(?) AS Zoom
  CROSS JOIN MapDistrict ON fromZoom = Zoom.value
    AND minX BETWEEN ? - (${WIDEST_AT_ZOOM_0} >> Zoom.value) - 1 AND ?
    AND minX + width >= ? AND minY <= ? AND minY + height >= ? AND max(width, height) >= ?
  CROSS JOIN Place ON Place.rank = MapDistrict.rank
  WHERE ${condition}
  ORDER BY width * height DESC, Place.rank LIMIT ${MOST_SHAPES}`;

function touchingParams([left, top, right, bottom], zoom, smallest) {
  const zooms = JSON.stringify(ZOOMS.filter((each) => each <= zoom));
  return [zooms, left, right, left, bottom, top, smallest];
}

/**
 * The districts that reach into a box and are big enough to see, largest first, while their
 * vertices fit the limit. Each has its pin's `key`, its GeoJSON `boundary` and projected `rings`.
 */
export function findShapes(register, box, zoom, selection) {
  const sql = touchingSql(`refNumber, ${CELL_KEY} AS key`, selection.sql);
  const smallest = SMALLEST_DISTRICT / scaleAt(zoom);
  const shapes = [];
  let verticesLeft = MAX_DISTRICT_VERTICES;
  for (const part of splitAtEdge(box)) {
    const params = [...touchingParams(part, zoom, smallest), ...selection.params];
    for (const row of register.all(sql, params)) {
      if (!selection.admits(row.refNumber)) continue;
      const boundary = JSON.parse(row.boundary);
      const rings = projectRings(boundary);
      const vertices = rings.reduce((sum, ring) => sum + ring.length, 0);
      if (vertices <= verticesLeft && clipLines(rings, part, true).length > 0) {
        shapes.push({ ...row, boundary, rings });
        verticesLeft -= vertices;
      }
    }
  }
  return shapes;
}

/** Summaries of the districts whose outline holds a `{ lat, lon }`, smallest first. */
export function districtsContaining(register, position) {
  const { x, y } = project(position);
  return register
    .all(touchingSql(SUMMARY_COLUMNS, '1'), touchingParams([x, y, x, y], MAX_ZOOM, 0))
    .filter(({ boundary }) => outlineContains(JSON.parse(boundary), position))
    .map(({ boundary, ...row }) => toSummary(row))
    .reverse();
}
