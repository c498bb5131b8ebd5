import {
  FILLED_LAYERS,
  TILE_EXTENT,
  TILE_LAYERS,
  TILE_LEVELS,
} from '../../src/domain/map/settings.js';
import { boxOfPoints, WORLD } from '../../src/domain/map/mercator.js';
import { clipLines, encodePath, rescaleLines } from '../../src/domain/map/paths.js';

const SCHEMA = `
  CREATE TABLE MapTile (
    tileZoom INTEGER NOT NULL,
    tileX INTEGER NOT NULL,
    tileY INTEGER NOT NULL,
    ${TILE_LAYERS.map((layer) => `${layer} TEXT NOT NULL`)},  -- SVG paths
    UNIQUE (tileZoom, tileX, tileY)
  );
`;

// Tiles overlap by this share of their side, so that no seam shows.
const OVERLAP = 1 / 128;
// The shortest step worth keeping, in a tile's own units. Other countries need less care.
const SHORTEST_STEPS = { 2: 6, 4: 9, 7: 5 };
const ABROAD_COARSENESS = 3;
const [{ tileZoom: COARSEST }] = TILE_LEVELS;
const FINEST = TILE_LEVELS.at(-1).tileZoom;

/** The finest tiles that hold some of the country or touch one that does, and their ancestors. */
function tilesNearHome({ land, counties }) {
  const side = WORLD / 2 ** FINEST;
  const tileOf = ([x, y]) => `${Math.floor(x / side)} ${Math.floor(y / side)}`;
  const near = new Set();
  for (const tile of new Set([...land, ...counties].flat().map(tileOf))) {
    const [tileX, tileY] = tile.split(' ').map(Number);
    for (let zoom = COARSEST; zoom <= FINEST; zoom += 1) {
      for (let neighbour = 0; neighbour < 9; neighbour += 1) {
        const x = (tileX >> (FINEST - zoom)) + (neighbour % 3) - 1;
        const y = (tileY >> (FINEST - zoom)) + Math.floor(neighbour / 3) - 1;
        near.add(`${zoom}/${x}/${y}`);
      }
    }
  }
  return near;
}

function encodeLayer(layer, lines, tileZoom) {
  if (layer === 'counties' && tileZoom < FINEST) return '';
  if (layer === 'rivers' && tileZoom === COARSEST) return '';
  const step = SHORTEST_STEPS[tileZoom] * (layer === 'abroad' ? ABROAD_COARSENESS : 1);
  // The country keeps its smallest islands.
  const isWorthDrawing = (line) => {
    if (layer !== 'abroad' && layer !== 'lakes') return true;
    const [left, top, right, bottom] = boxOfPoints(line);
    return right - left + bottom - top > 3 * step;
  };
  return encodePath(lines.filter(isWorthDrawing), step);
}

/** Cuts the layers into tiles: the whole world coarsely, and the country and its borders finely. */
export function writeTiles(database, layers) {
  database.exec(SCHEMA);
  const insert = database.prepare(
    `INSERT INTO MapTile VALUES (?, ?, ?, ${TILE_LAYERS.map(() => '?')})`,
  );
  const nearHome = tilesNearHome(layers);

  function cut(zoom, tileX, tileY, parentLines) {
    if (zoom > COARSEST && !nearHome.has(`${zoom}/${tileX}/${tileY}`)) return;
    const side = WORLD / 2 ** zoom;
    const edges = [tileX - OVERLAP, tileY - OVERLAP, tileX + 1 + OVERLAP, tileY + 1 + OVERLAP];
    const box = edges.map((edge) => edge * side);
    const lines = TILE_LAYERS.map((layer, index) =>
      clipLines(parentLines[index], box, FILLED_LAYERS.includes(layer)),
    );
    if (zoom in SHORTEST_STEPS) {
      const paths = TILE_LAYERS.map((layer, index) => {
        const local = rescaleLines(lines[index], [tileX * side, tileY * side], TILE_EXTENT / side);
        return encodeLayer(layer, local, zoom);
      });
      insert.run(zoom, tileX, tileY, ...paths);
    }
    for (let quarter = 0; quarter < 4; quarter += 1) {
      cut(zoom + 1, tileX * 2 + (quarter & 1), tileY * 2 + (quarter >> 1), lines);
    }
  }

  const wholeLayers = TILE_LAYERS.map((layer) => layers[layer]);
  cut(0, 0, 0, wholeLayers);
}
