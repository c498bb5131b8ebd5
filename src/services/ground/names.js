import { FIRST_TRACED_SHIELD_ZOOM, fromRoadTag, isRouteName } from '../../domain/ground/routes.js';
import {
  FIRST_STREET_ZOOM,
  HIGHWAY_LAYERS,
  STREET_LAYERS,
  underStreets,
} from '../../domain/ground/sheets.js';
import { linesNear } from './tiles.js';

const LAST_STATE_NAME_ZOOM = 7;
const LAST_TOWN_NAME_ZOOM = 15;
/** The zoom from which each of `STREET_LAYERS` is named. */
const STREET_NAME_ZOOMS = [FIRST_STREET_ZOOM, FIRST_STREET_ZOOM, 14.5, 16, 16];
const MOST_OF_A_KIND = 70;

const IN_BOX = 'x >= ? AND y >= ? AND x <= ? AND y <= ?';
const STATES = `SELECT stateCode, x, y, room FROM GroundState WHERE ${IN_BOX} ORDER BY room DESC`;
// As one JSON text: a phone's SQLite hands over rows slowly.
const NAMES = `
  SELECT json_group_array(json_object('kind', kind, 'text', text, 'x', x, 'y', y)) AS json FROM (
    SELECT *, row_number() OVER (PARTITION BY kind ORDER BY fromZoom, rank) AS position
    FROM GroundName
    WHERE fromZoom IN (SELECT value FROM json_each(?)) AND ${IN_BOX}
      AND kind IN (SELECT value FROM json_each(?)))
  WHERE position <= ${MOST_OF_A_KIND}`;

/** The `states`, and the other `names` that stand at a point, in a box and most important first. */
export function readNames(ground, { box, zoom }) {
  const zooms = Array.from({ length: Math.max(0, Math.floor(zoom)) + 1 }, (_, each) => each);
  const kinds = [
    'water',
    ...(zoom < LAST_TOWN_NAME_ZOOM ? ['city', 'town'] : []),
    ...(zoom < FIRST_TRACED_SHIELD_ZOOM ? ['route'] : []),
  ];
  const { json } = ground.get(NAMES, [JSON.stringify(zooms), ...box, JSON.stringify(kinds)]);
  return {
    states: zoom < LAST_STATE_NAME_ZOOM ? ground.all(STATES, box) : [],
    names: JSON.parse(json),
  };
}

/** The `{ kind, text, points }` of the routes and streets in a box that may be named at this zoom. */
export function readNamedLines({ country, streets }, { box, zoom }) {
  if (zoom < FIRST_TRACED_SHIELD_ZOOM) return [];
  const named = (tiles, layers) =>
    layers.flatMap((layer) => linesNear(tiles, layer, box)).filter(({ name }) => name);
  const highways = HIGHWAY_LAYERS.filter((layer) => layer !== 'local').flatMap((layer) =>
    zoom < FIRST_STREET_ZOOM ? [layer, underStreets(layer)] : layer,
  );
  const streetLayers = STREET_LAYERS.filter((_, index) => zoom >= STREET_NAME_ZOOMS[index]);
  return [
    ...named(country, highways).map(({ name, points }) => ({
      kind: 'route',
      text: fromRoadTag(name).road,
      points,
    })),
    ...named(streets, streetLayers).map(({ name, points }) => ({
      kind: isRouteName(name) ? 'route' : 'street',
      text: name,
      points,
    })),
  ];
}
