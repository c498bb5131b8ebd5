import Database from 'better-sqlite3';
import fc from 'fast-check';
import { gridOf } from '../../pipeline/basemap/cells.js';
import { ringsByCell } from '../../pipeline/basemap/cutTiles.js';
import { lengthOf, ringsFill } from '../../src/domain/ground/plane.js';
import { createRoom } from '../../src/domain/ground/room.js';
import {
  BETWEEN_LAYERS,
  boxOfSteps,
  lineToPath,
  pathsSql,
  pathsToHex,
  pathToSteps,
  pointsOfLine,
} from '../../src/domain/ground/tilePaths.js';
import { boxOfPoints } from '../../src/domain/map/mercator.js';

const SEEDED = { seed: 15, numRuns: 150 };
const GRID = gridOf(14);
const pointIn = (min, max) => fc.tuple(fc.integer({ min, max }), fc.integer({ min, max }));
const lineIn = (min, max, minLength = 2) =>
  fc.array(pointIn(min, max), { minLength, maxLength: 9 });

test('lines come back from the bytes of a tile as they went in', () => {
  const unpack = new Database(':memory:').prepare(`SELECT ${pathsSql('?')}`).pluck();
  const tile = { box: [0, 0], unit: 1 };
  const property = fc.property(
    fc.array(fc.array(lineIn(-50, 4200)), { minLength: 1 }),
    (layers) => {
      const hex = pathsToHex(layers.map((lines) => lines.map(lineToPath).join('')));
      const paths = unpack.get(Buffer.from(hex, 'hex')).split(BETWEEN_LAYERS);
      layers.forEach((lines, index) => {
        const read = pathToSteps(paths[index]);
        expect(read.map((steps) => pointsOfLine({ steps, tile }))).toEqual(lines);
        expect(read.map((steps) => boxOfSteps(steps, tile))).toEqual(lines.map(boxOfPoints));
      });
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 40 });
});

test('a ring cut into tiles fills just what it filled whole', () => {
  const span = 5 * GRID.side;
  const property = fc.property(lineIn(0, span, 3), pointIn(0, span), (ring, [x, y]) => {
    // Off the whole numbers, so that the point is on no edge.
    const point = [x + Math.SQRT1_2, y + Math.LN2];
    const pieces = ringsByCell([ring], GRID, 100).get(GRID.cellAt(point)) ?? [];
    expect(ringsFill(pieces, point)).toBe(ringsFill([ring], point));
  });
  fc.assert(property, SEEDED);
});

test('a line split by cells loses none of its length', () => {
  const cells = fc
    .array(pointIn(0, 4))
    .map((all) => new Set(all.map((each) => GRID.cellOf(...each))));
  const property = fc.property(lineIn(0, 5 * GRID.side), cells, (line, chosen) => {
    const { inside, outside } = GRID.split(line, chosen);
    const total = [...inside, ...outside].reduce((sum, part) => sum + lengthOf(part), 0);
    expect(total).toBeCloseTo(lengthOf(line), 3);
    expect(inside.every(([start]) => chosen.has(GRID.cellAt(start)))).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test('room that is taken is never offered again', () => {
  const box = fc
    .tuple(pointIn(0, 60), pointIn(9, 40))
    .map(([[x, y], [width, height]]) => [x, y, x + width, y + height]);
  const property = fc.property(box, box, (taken, asked) => {
    const room = createRoom(100, 100);
    expect(room.isFree(...asked)).toBe(true);
    room.take(...taken);
    const gap = Math.max(
      asked[0] - taken[2],
      taken[0] - asked[2],
      asked[1] - taken[3],
      taken[1] - asked[3],
    );
    fc.pre(gap < 0 || gap > 6);
    expect(room.isFree(...asked)).toBe(gap > 0);
  });
  fc.assert(property, SEEDED);
});
