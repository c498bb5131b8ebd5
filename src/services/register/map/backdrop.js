import { scaleAt } from '../../../domain/map/mercator.js';
import { layOutLabels } from '../../../domain/map/labels.js';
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

const pointsSql = (from) => `
  SELECT coalesce(group_concat(dot, ''), '') AS places,
    coalesce(group_concat(dot, '') FILTER (WHERE kind = 'building'), '') AS buildings
  FROM (
    SELECT Place.kind,
      'M' || CAST((x - ?) * ? AS INTEGER) || ',' || CAST((y - ?) * ? AS INTEGER) || 'h.1' AS dot
    ${from})`;

/**
 * Two SVG paths of points. `dots` has each place inside a cluster: close up, they trace the streets.
 * `footings` has each building, since there is land there, whatever the coarse shores say.
 */
function findPoints(register, view, { clusters, pins }) {
  if (view.zoom < FIRST_DOT_ZOOM) return { dots: '', footings: '' };
  const [left, top] = view.box;
  const scale = scaleAt(view.zoom);
  const pathsOf = (runs) => {
    const { sql, params } = pointsInRuns(runs, selectionOf(view));
    return register.get(pointsSql(sql), [left, scale, top, scale, ...params]);
  };
  const clustered = pathsOf(clusters.flatMap(({ runs }) => runs));
  const alone = pathsOf(pins.map(({ key }) => [key, key]));
  return { dots: clustered.places, footings: clustered.buildings + alone.buildings };
}

/**
 * What the bundled map draws beneath the markers from `placesInView`: `{ tiles, dots, footings, labels }`,
 * all in points from the corner of the view's box.
 */
export function backdropInView(register, view, markers) {
  const { box, zoom } = view;
  const zooms = Array.from({ length: Math.floor(zoom) + 1 }, (_, each) => each);
  const states = zoom < LAST_STATE_NAME_ZOOM ? register.all(STATES, box) : [];
  const towns = register.all(TOWNS, [JSON.stringify(zooms), ...box]);
  return {
    tiles: tilesInView(register, view),
    ...findPoints(register, view, markers),
    labels: layOutLabels(view, { ...markers, states, towns }),
  };
}
