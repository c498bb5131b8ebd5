import lineclip from 'lineclip';
import { growBox, signedArea, simplifyLine } from '../../src/domain/ground/plane.js';
import {
  sheetOfLayer,
  SHEETS,
  TILE_EXTENT,
  tileId,
  tileSide,
} from '../../src/domain/ground/sheets.js';
import { joinNames, lineToPath } from '../../src/domain/ground/tilePaths.js';
import { boxOfPoints } from '../../src/domain/map/mercator.js';
import { groupBy } from '../collections.js';

// In a tile's own units, which are at most half a point until the finest level is enlarged.
const TOLERANCE = 2.5;
const SMALLEST_AREA = 12;
// Fills overlap the next tile so that no seam shows, and water overlaps the bank that it lies on.
const overlapOf = (layer) => (layer === 'bank' ? 8 : 24);

/** Calls `keep(tileX, tileY, piece)` for each piece of a line, by halving the tiles that it spans. */
function cutLine(line, { tileZoom, isFilled, overlap }, keep) {
  const side = tileSide(tileZoom);
  const tileOf = (edge) => Math.floor(edge / side);
  const clip = (piece, west, north, east, south) => {
    const box = [west * side, north * side, (east + 1) * side, (south + 1) * side];
    const clipped = lineclip[isFilled ? 'polygon' : 'polyline'](piece, growBox(box, overlap));
    for (const part of isFilled ? [clipped] : clipped) {
      if (part.length > 1) cut(part, west, north, east, south);
    }
  };
  const cut = (piece, ...limits) => {
    const box = boxOfPoints(piece);
    const west = Math.max(limits[0], tileOf(box[0]));
    const north = Math.max(limits[1], tileOf(box[1]));
    const east = Math.min(limits[2], tileOf(box[2]));
    const south = Math.min(limits[3], tileOf(box[3]));
    if (west > east || north > south) return;
    if (west === east && north === south) return keep(west, north, piece);
    const isWide = east - west > south - north;
    const middle = isWide ? (west + east) >> 1 : (north + south) >> 1;
    clip(piece, west, north, isWide ? middle : east, isWide ? south : middle);
    clip(piece, isWide ? middle + 1 : west, isWide ? north : middle + 1, east, south);
  };
  cut(line, 0, 0, 2 ** tileZoom - 1, 2 ** tileZoom - 1);
}

/** A line in whole steps of `unit` from a corner, or null if too little of it is left to see. */
export function toPath(line, [left, top], unit, isFilled) {
  const points = [];
  for (const point of line) {
    const x = Math.round((point[0] - left) / unit);
    const y = Math.round((point[1] - top) / unit);
    const last = points.at(-1);
    if (last?.[0] !== x || last[1] !== y) points.push([x, y]);
  }
  const isVisible = isFilled ? Math.abs(signedArea(points)) >= SMALLEST_AREA : points.length > 1;
  return isVisible ? lineToPath(points) : null;
}

/** Lines of one name go together, so that the name is stored once. */
function toPiece({ lines, ...place }) {
  const sorted = [...groupBy(lines, ({ name }) => name).values()].flat();
  const names = lines[0].name === undefined ? '' : joinNames(sorted.map(({ name }) => name));
  return { ...place, path: sorted.map(({ path }) => path).join(''), names };
}

/** Gathers lines into `pieces()`: `{ id, sheet, layer, path, names }` for each layer of each tile. */
export function createCutter() {
  const pieces = new Map();

  function keepPath(sheet, id, layer, path, name) {
    const key = `${id} ${layer}`;
    if (!pieces.has(key)) pieces.set(key, { id, sheet, layer, lines: [] });
    pieces.get(key).lines.push({ path, name });
  }

  /**
   * Adds `{ line, name }`s to each level that draws their layer.
   * Options: `coarseness` multiplies the tolerance, or `topCoarseness` at the coarsest level.
   * `isWanted(tileZoom, tileX, tileY)` picks tiles, and `levels` is 'finest' or 'coarser'.
   */
  function add(layer, items, options = {}) {
    const {
      coarseness = 1,
      topCoarseness = coarseness,
      isWanted = () => true,
      levels: only,
    } = options;
    const sheet = sheetOfLayer(layer);
    const { levels, layers } = SHEETS[sheet];
    const { isFilled, from } = layers.find(({ name }) => name === layer);
    const drawn = levels.filter((_, index) => !(levels[index + 1]?.fromZoom <= from)).reverse();
    const wanted = { finest: drawn.slice(0, 1), coarser: drawn.slice(1) }[only] ?? drawn;
    for (const item of items) {
      let { line } = item;
      for (const level of wanted) {
        const { tileZoom } = level;
        const side = tileSide(tileZoom);
        const unit = side / TILE_EXTENT;
        const overlap = isFilled ? overlapOf(layer) * unit : 0;
        line = simplifyLine(
          line,
          TOLERANCE * (level === levels[0] ? topCoarseness : coarseness) * unit,
        );
        cutLine(line, { tileZoom, isFilled, overlap }, (tileX, tileY, piece) => {
          if (!isWanted(tileZoom, tileX, tileY)) return;
          const path = toPath(piece, [tileX * side, tileY * side], unit, isFilled);
          if (path) keepPath(sheet, tileId(sheet, tileZoom, tileX, tileY), layer, path, item.name);
        });
      }
    }
  }

  return { add, pieces: () => [...pieces.values()].map(toPiece) };
}

export const unnamed = (lines) => lines.map((line) => ({ line }));

/** Rings cut to the cells of a grid's `tileZoom`, by cell. */
export function ringsByCell(rings, grid, overlap = 0) {
  const byCell = new Map();
  for (const ring of rings) {
    cutLine(ring, { tileZoom: grid.tileZoom, isFilled: true, overlap }, (column, row, piece) => {
      const cell = grid.cellOf(column, row);
      if (!byCell.has(cell)) byCell.set(cell, []);
      byCell.get(cell).push(piece);
    });
  }
  return byCell;
}
