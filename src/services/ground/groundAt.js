import { minBy } from 'es-toolkit/array/minBy';
import { distanceToLine, growBox, ringsFill } from '../../domain/ground/plane.js';
import { sureRoadsOf } from '../../domain/ground/routes.js';
import {
  FILLS,
  HIGHWAY_LAYERS,
  isDrawnAt,
  sheetOfLayer,
  SHEETS,
  STREET_LAYERS,
  TIDAL_RIVER_WIDTH,
  underStreets,
  WALKING_ZOOM,
} from '../../domain/ground/sheets.js';
import { pointsOfLine } from '../../domain/ground/tilePaths.js';
import { scaleAt } from '../../domain/map/mercator.js';
import { clipLines } from '../../domain/map/paths.js';
import { linesNear, readTiles } from './tiles.js';

// In points.
const FINGER = 12;
const STREETS_IN_SIGHT = 200;

function isOnTidalRiver(ground, point, zoom) {
  const reach = TIDAL_RIVER_WIDTH / 2 / scaleAt(zoom);
  const box = growBox([...point, ...point], reach);
  const rivers = linesNear(readTiles(ground, 'country', { box, zoom }), 'tidalRivers', box);
  return rivers.some((line) => distanceToLine(pointsOfLine(line), point) <= reach);
}

/** Whether the map draws water at an `{ x, y }`. */
export function isWaterAt(ground, { x, y }, zoom = WALKING_ZOOM) {
  const box = [x, y, x, y];
  const top = FILLS.findLast(({ name }) => {
    const tiles = readTiles(ground, sheetOfLayer(name), { box, zoom });
    return ringsFill(linesNear(tiles, name, box).map(pointsOfLine), [x, y]);
  });
  return (top?.isWater ?? true) || isOnTidalRiver(ground, [x, y], zoom);
}

/** The `{ road, stateCode }` of each route on the highway under a finger, the greatest first. */
export function highwayAt(ground, { x, y }, zoom) {
  const reach = FINGER / scaleAt(zoom);
  const box = growBox([x, y, x, y], reach);
  const tiles = readTiles(ground, 'country', { box, zoom });
  const candidates = SHEETS.country.layers
    .filter((layer) => HIGHWAY_LAYERS.includes(layer.name) && isDrawnAt(layer, zoom))
    .flatMap(({ name }) => [name, underStreets(name)])
    .flatMap((layer) => linesNear(tiles, layer, box))
    .map((line) => ({
      roads: sureRoadsOf(line.name),
      distance: distanceToLine(pointsOfLine(line), [x, y]),
    }))
    .filter(({ roads, distance }) => roads.length > 0 && distance <= reach);
  return minBy(candidates, ({ distance }) => distance)?.roads ?? [];
}

/** Whether the build has a street within sight of an `{ x, y }`, at this zoom or at a walk. */
export function hasStreetsAt(ground, { x, y }, zoom = WALKING_ZOOM) {
  const box = growBox([x, y, x, y], STREETS_IN_SIGHT / scaleAt(Math.min(zoom, WALKING_ZOOM)));
  const tiles = readTiles(ground, 'streets', { box, zoom: WALKING_ZOOM });
  return STREET_LAYERS.some((layer) =>
    linesNear(tiles, layer, box).some((line) => clipLines([pointsOfLine(line)], box).length > 0),
  );
}
