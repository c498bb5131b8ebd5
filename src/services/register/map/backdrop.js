import { scaleAt } from '../../../utils/map/mercator.js';
import { layOutLabels } from '../../../utils/map/labels.js';
import { pointsInRuns, selectionOf } from './selection.js';
import { tilesInView } from './tiles.js';

const LAST_STATE_NAME_ZOOM = 8;
const FIRST_DOT_ZOOM = 10.5;
const MOST_TOWNS = 48;

const IN_BOX = 'x >= ? AND y >= ? AND x <= ? AND y <= ?';
const STATES = `SELECT stateCode, x, y, room FROM MapState WHERE ${IN_BOX} ORDER BY room DESC`;
const TOWNS = `
  SELECT name, count, x, y FROM MapTown
  WHERE fromZoom IN (SELECT value FROM json_each(?)) AND ${IN_BOX}
  ORDER BY count DESC, x LIMIT ${MOST_TOWNS}`;

/** A dot for each place inside a cluster, as one SVG path. Close up, they trace the streets. */
function findDots(register, view, clusters) {
  if (view.zoom < FIRST_DOT_ZOOM) return '';
  const [left, top] = view.box;
  const scale = scaleAt(view.zoom);
  const { sql, params } = pointsInRuns(
    clusters.flatMap(({ runs }) => runs),
    selectionOf(view),
  );
  const dot = `'M' || CAST((x - ?) * ? AS INTEGER) || ',' || CAST((y - ?) * ? AS INTEGER) || 'h.1'`;
  const select = `SELECT coalesce(group_concat(${dot}, ''), '') AS path ${sql}`;
  return register.get(select, [left, scale, top, scale, ...params]).path;
}

/**
 * What the bundled map draws beneath the markers from `placesInView`: `{ tiles, dots, labels }`,
 * all in points from the corner of the view's box.
 */
export function backdropInView(register, view, markers) {
  const { box, zoom } = view;
  const zooms = Array.from({ length: Math.floor(zoom) + 1 }, (_, each) => each);
  const states = zoom < LAST_STATE_NAME_ZOOM ? register.all(STATES, box) : [];
  const towns = register.all(TOWNS, [JSON.stringify(zooms), ...box]);
  return {
    tiles: tilesInView(register, view),
    dots: findDots(register, view, markers.clusters),
    labels: layOutLabels(view, { ...markers, states, towns }),
  };
}
