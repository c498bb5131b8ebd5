import Flatbush from 'flatbush';
import { growBox } from '../../src/domain/ground/plane.js';
import { boxOfPoints, project, projectRings } from '../../src/domain/map/mercator.js';
import { gridOf } from './cells.js';
import { unitsPerMeter } from './projection.js';

/** Streets are kept or left out by these cells, which are about 240 m across. */
export const PATCH_GRID = gridOf(17);

const PIN_METERS = 500;
/** A gap of up to twice this many cells between two patches is filled. */
const GAP_REACH = 2;
const { side, cellOf, around, crossedBy } = PATCH_GRID;

/**
 * Gives `seedsNear(box)`: the `{ pin, rings }` of each place whose patch could reach into a box.
 * Only pins and outlines that the map shows go in, so no patch can point to a withheld site.
 */
export function indexSeeds(places) {
  const seeds = places
    .filter(({ lat }) => Number.isFinite(lat))
    .map((place) => ({
      pin: Object.values(project(place)),
      rings: place.boundary ? projectRings(place.boundary) : [],
    }))
    // A county's cached streets then outlast a change in the order of the places.
    .sort((a, b) => a.pin[0] - b.pin[0] || a.pin[1] - b.pin[1]);
  if (seeds.length === 0) return () => [];

  const index = new Flatbush(seeds.length);
  for (const { pin, rings } of seeds) {
    const reach = PIN_METERS * unitsPerMeter(pin[1]) + (2 * GAP_REACH + 2) * side;
    index.add(...growBox(boxOfPoints([pin, ...rings.flat()]), reach));
  }
  index.finish();
  return (box) =>
    index
      .search(...box)
      .sort((a, b) => a - b)
      .map((found) => seeds[found]);
}

/** Adds the cells of a row whose middles lie between two values of x. */
function addSpan(cells, row, from, to) {
  for (let column = Math.ceil(from / side - 0.5); column <= to / side - 0.5; column += 1) {
    cells.add(cellOf(column, row));
  }
}

function eachRow(top, bottom, visit) {
  for (let row = Math.floor(top / side); row <= bottom / side; row += 1) {
    visit(row, (row + 0.5) * side);
  }
}

function addCircle(cells, [x, y]) {
  const radius = PIN_METERS * unitsPerMeter(y);
  eachRow(y - radius, y + radius, (row, level) => {
    const half = Math.sqrt(radius ** 2 - (level - y) ** 2);
    if (half) addSpan(cells, row, x - half, x + half);
  });
}

function addDistrict(cells, rings, within) {
  const [, top, , bottom] = boxOfPoints(rings.flat());
  const edges = rings.flatMap((ring) => ring.slice(1).map((to, index) => [ring[index], to]));
  eachRow(Math.max(top, within[1]), Math.min(bottom, within[3]), (row, level) => {
    const crossings = edges
      .filter(([from, to]) => from[1] > level !== to[1] > level)
      .map(([from, to]) => from[0] + ((level - from[1]) / (to[1] - from[1])) * (to[0] - from[0]))
      .sort((a, b) => a - b);
    for (let index = 0; index < crossings.length; index += 2) {
      const [from, to] = crossings.slice(index, index + 2);
      addSpan(cells, row, Math.max(from, within[0]), Math.min(to, within[2]));
    }
  });
  for (const edge of crossedBy(rings)) around(edge, 1).forEach((cell) => cells.add(cell));
}

function fillGaps(cells) {
  const grown = new Set();
  for (const cell of cells) around(cell, GAP_REACH).forEach((near) => grown.add(near));
  const isEnclosed = (cell) => around(cell, GAP_REACH).every((near) => grown.has(near));
  return new Set([...grown].filter((cell) => cells.has(cell) || isEnclosed(cell)));
}

/** The cells of a box whose streets are wanted: round each pin, and throughout each district. */
export function patchCells(seeds, box) {
  const cells = new Set();
  for (const { pin, rings } of seeds) {
    addCircle(cells, pin);
    if (rings.length > 0) addDistrict(cells, rings, growBox(box, (2 * GAP_REACH + 1) * side));
  }
  return fillGaps(cells);
}
