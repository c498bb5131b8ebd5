import {
  FILLED_LAYERS,
  TILE_EXTENT,
  TILE_LAYERS,
  TILE_LEVELS,
} from '../../../domain/map/settings.js';
import { clamp } from '../../../utils/clamp.js';
import { scaleAt, WORLD } from '../../../domain/map/mercator.js';
import { clipLines, decodePath, encodePath, rescaleLines } from '../../../domain/map/paths.js';

const TILES = `
  SELECT * FROM MapTile
  WHERE tileZoom = ? AND tileX >= ? AND tileY >= ? AND tileX <= ? AND tileY <= ?`;

// A phone's SVG renderer chokes on huge coordinates, so a tile wider than this is cut to the box.
const WIDEST_TILE = 3000;

/** The finest tiles for this zoom that cover the box. Far from the country only coarse ones do. */
function readTiles(register, box, zoom) {
  let rows = [];
  for (const { tileZoom } of TILE_LEVELS.filter(({ fromZoom }) => fromZoom <= zoom).reverse()) {
    const across = 2 ** tileZoom;
    const range = box.map((edge) => clamp(Math.floor((edge / WORLD) * across), 0, across - 1));
    rows = register.all(TILES, [tileZoom, ...range]);
    if (rows.length === (range[2] - range[0] + 1) * (range[3] - range[1] + 1)) break;
  }
  return rows;
}

function cutToBox(row, localBox, scale) {
  const cut = (layer) => clipLines(decodePath(row[layer]), localBox, FILLED_LAYERS.includes(layer));
  return Object.fromEntries(
    TILE_LAYERS.map((layer) => [layer, encodePath(rescaleLines(cut(layer), localBox, scale))]),
  );
}

/**
 * Land, water and boundaries for a box. Each tile's `paths`, multiplied by `scale`, are drawn
 * `left` and `top` points from the box's corner.
 */
export function tilesInView(register, { box, zoom }) {
  return readTiles(register, box, zoom).map((row) => {
    const key = `${row.tileZoom}/${row.tileX}/${row.tileY}`;
    const unit = WORLD / 2 ** row.tileZoom / TILE_EXTENT;
    const scale = unit * scaleAt(zoom);
    const corner = [row.tileX, row.tileY];
    const localBox = box.map((edge, index) => edge / unit - corner[index % 2] * TILE_EXTENT);
    return scale * TILE_EXTENT > WIDEST_TILE
      ? { key, left: 0, top: 0, scale: 1, paths: cutToBox(row, localBox, scale) }
      : { key, left: -localBox[0] * scale, top: -localBox[1] * scale, scale, paths: row };
  });
}
