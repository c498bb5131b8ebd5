import { MAX_ZOOM, STREET_ZOOM } from './settings.js';
import { scaleAt } from './mercator.js';

// Clusters are prepared for every half zoom; such a step is called a level.
const LEVELS_PER_ZOOM = 2;
export const LAST_LEVEL = MAX_ZOOM * LEVELS_PER_ZOOM;

// Points between markers: a thumb's width, and more than the largest cluster's.
const SPACING = 44;

export const levelAt = (zoom) =>
  Math.max(0, Math.min(LAST_LEVEL, Math.floor(zoom * LEVELS_PER_ZOOM)));

// Between these zooms clusters would carpet the screen, and leave no room for the names of towns.
const [FIRST_AIRY_ZOOM, LAST_AIRY_ZOOM] = [3.5, 12];

/** The level whose clusters a map shows at a zoom. */
export const levelShownAt = (zoom) =>
  levelAt(zoom) - (zoom >= FIRST_AIRY_ZOOM && zoom < LAST_AIRY_ZOOM ? 1 : 0);

/** The widest street zoom that shows a level. Places that share a spot are beyond every level. */
export const streetZoomFor = (level) =>
  level > LAST_LEVEL ? STREET_ZOOM : Math.max(STREET_ZOOM, Math.ceil(level / LEVELS_PER_ZOOM));

/** The least distance between two markers, in units. */
export const spacingAt = (level) => SPACING / scaleAt(level / LEVELS_PER_ZOOM);

/** A grid that finds, and gives up, a marker closer than `spacing` to another. */
function createGrid(spacing) {
  // A circle of that radius touches at most two of these cells each way.
  const cellOf = (units) => Math.floor(units / (2 * spacing));
  // Kept a small integer for speed; cells that share a key are told apart by distance.
  const keyOf = (column, row) => (Math.imul(column, 0x9e3779b1) + row) & 0x3fffffff;
  const cells = new Map();

  function add(marker) {
    const key = keyOf(cellOf(marker.x), cellOf(marker.y));
    if (cells.has(key)) cells.get(key).push(marker);
    else cells.set(key, [marker]);
  }

  function takeNeighbour({ x, y }) {
    const [firstColumn, firstRow] = [cellOf(x - spacing), cellOf(y - spacing)];
    for (let corner = 0; corner < 4; corner += 1) {
      const cell = cells.get(keyOf(firstColumn + (corner & 1), firstRow + (corner >> 1)));
      for (let index = 0; index < cell?.length; index += 1) {
        const isClose = (cell[index].x - x) ** 2 + (cell[index].y - y) ** 2 < spacing ** 2;
        if (isClose) return cell.splice(index, 1)[0];
      }
    }
    return null;
  }

  return { add, takeNeighbour, all: () => [...cells.values()].flat() };
}

/**
 * Merges markers `{ x, y, count }` until none is within `spacing` of another. A merged marker sits
 * at its parts' centre of mass and is completed by `describe(a, b)`; the rest are returned as is.
 */
export function mergeCrowded(markers, spacing, describe) {
  const grid = createGrid(spacing);
  for (let marker of markers) {
    // Merging moves a marker, which may bring it too close to the next.
    for (let other = grid.takeNeighbour(marker); other; other = grid.takeNeighbour(marker)) {
      const count = marker.count + other.count;
      marker = {
        x: Math.round((marker.x * marker.count + other.x * other.count) / count),
        y: Math.round((marker.y * marker.count + other.y * other.count) / count),
        count,
        ...describe(other, marker),
      };
    }
    grid.add(marker);
  }
  return grid.all();
}
