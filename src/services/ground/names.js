import { FIRST_TRACED_SHIELD_ZOOM, signOf } from '../../domain/ground/routes.js';
import { FIRST_STREET_ZOOM, HIGHWAY_LAYERS, underStreets } from '../../domain/ground/sheets.js';
import { linesNear } from './tiles.js';

const LAST_STATE_NAME_ZOOM = 7;
const LAST_TOWN_NAME_ZOOM = 15;
const SIDE_STREET_ZOOMS = { street: 14.5, lane: 16, path: 16 };
const MOST_OF_A_KIND = 56;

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

/** The `{ text, line }` of the `mainRoads` and `sideStreets` in a box that this zoom may name. */
export function readNamedLines({ country, streets }, { box, zoom }) {
  if (zoom < FIRST_TRACED_SHIELD_ZOOM) return {};
  const named = (tiles, layers, textOf = (name) => name) =>
    layers
      .flatMap((layer) => linesNear(tiles, layer, box))
      .filter(({ name }) => name)
      .map((line) => ({ text: textOf(line.name), line }))
      .filter(({ text }) => text);
  const highways = HIGHWAY_LAYERS.filter((layer) => layer !== 'local').flatMap((layer) =>
    zoom < FIRST_STREET_ZOOM ? [layer, underStreets(layer)] : layer,
  );
  const sideLayers = Object.keys(SIDE_STREET_ZOOMS).filter(
    (layer) => zoom >= SIDE_STREET_ZOOMS[layer],
  );
  return {
    mainRoads: [...named(streets, ['main', 'freeway']), ...named(country, highways, signOf)],
    sideStreets: named(streets, sideLayers),
  };
}
