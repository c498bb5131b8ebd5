import { simplifyLine } from '../../domain/ground/plane.js';
import { toRoadTag } from '../../domain/ground/routes.js';
import { HIGHWAY_LAYERS, underStreets } from '../../domain/ground/sheets.js';
import { pointsOfLine } from '../../domain/ground/tilePaths.js';
import { scaleAt, WORLD_BOX } from '../../domain/map/mercator.js';
import { drawLines } from './drawing.js';
import { linesNear, readTilesNaming } from './tiles.js';

const LAYERS = HIGHWAY_LAYERS.flatMap((layer) => [layer, underStreets(layer)]);
// In points.
const TOLERANCE = 0.4;

// A map asks for the same road again at each move.
const lastRoads = new WeakMap();

/** From the finest tiles, since the others lack the lesser highways. */
function readRoad(ground, { road, stateCode }) {
  const tags = [false, true].map((isGuess) => toRoadTag({ stateCode, roads: [{ road, isGuess }] }));
  if (lastRoads.get(ground)?.tag !== tags[0]) {
    const tiles = readTilesNaming(ground, tags[0]);
    const lines = LAYERS.flatMap((layer) => linesNear(tiles, layer, WORLD_BOX));
    const parts = tags.map((tag) =>
      lines.filter(({ name }) => name.split(',').includes(tag)).map(pointsOfLine),
    );
    lastRoads.set(ground, { tag: tags[0], parts, byZoom: {} });
  }
  return lastRoads.get(ground);
}

/** The drawings of one `{ road, stateCode }`: the `road`, and the `guessedRoad`. Either may be null. */
export function drawRoad(ground, marked, view) {
  const { parts, byZoom } = readRoad(ground, marked);
  const zoom = Math.ceil(view.zoom);
  byZoom[zoom] ??= parts.map((lines) =>
    lines.map((line) => simplifyLine(line, TOLERANCE / scaleAt(zoom))),
  );
  const [road, guessedRoad] = byZoom[zoom]
    .map((lines) => drawLines(lines, view))
    .map((drawing) => (drawing.path ? drawing : null));
  return { road, guessedRoad };
}
