import { minBy, range } from 'es-toolkit';
import TinyQueue from 'tinyqueue';
import { metersBetween } from './lines.js';

// Highways are marked on a grid of about a kilometre and a half. The file does not say where roads meet, and
// on a grid those that meet or cross are simply neighbours.
const CELLS_PER_DEGREE = 70;
// A little finer than the grid, so that rounding never skips a cell.
const STEPS_PER_DEGREE = CELLS_PER_DEGREE + 1;
const COLUMNS = 360 * CELLS_PER_DEGREE;
const cellsWithin = (reach) =>
  range(-reach, reach + 1).flatMap((row) =>
    range(-reach, reach + 1).map((column) => row * COLUMNS + column),
  );
const NEIGHBOURS = cellsWithin(1);
const SNAP_RINGS = [NEIGHBOURS, cellsWithin(4)];

// A shared stretch carries the number of its greater road, so lesser roads are seldom the way.
const LESSER_ROAD_COST = 1.6;
const LONGEST_DETOUR = { times: 1.7, plusMeters: 8000 };

const cellAt = (x, y) =>
  Math.floor((y + 90) * CELLS_PER_DEGREE) * COLUMNS + Math.floor((x + 180) * CELLS_PER_DEGREE);

const cellOf = ({ x, y }) => cellAt(x, y);

/** For each cell that a highway crosses, a point on the greatest of them. */
function markCells(stretches) {
  const cells = new Map();
  for (const { points, rank, stateCode } of stretches) {
    for (let index = 1; index < points.length; index += 1) {
      const from = points[index - 1];
      const east = points[index].x - from.x;
      const north = points[index].y - from.y;
      const steps = Math.ceil(Math.max(Math.abs(east), Math.abs(north)) * STEPS_PER_DEGREE) || 1;
      for (let step = index === 1 ? 0 : 1; step <= steps; step += 1) {
        const x = from.x + (east * step) / steps;
        const y = from.y + (north * step) / steps;
        const cell = cellAt(x, y);
        if (!(cells.get(cell)?.rank <= rank)) cells.set(cell, { x, y, rank, stateCode });
      }
    }
  }
  return cells;
}

function retrace(step) {
  const points = [];
  for (; step; step = step.previous) points.push(step.point);
  return points.reverse();
}

/**
 * Returns `findWay(from, to, { rank, lowestRank })`: the points of the shortest way between two
 * points on highways, or null where there is none without a long detour. It prefers roads of
 * `rank` or greater, and takes none below `lowestRank`.
 */
export function connectHighways(stretches) {
  const cells = markCells(stretches);

  /** The nearest marked point, for a point that is on a highway or a few cells from one. */
  function snap(point) {
    for (const offsets of SNAP_RINGS) {
      const near = offsets.map((offset) => cells.get(cellOf(point) + offset)).filter(Boolean);
      if (near.length > 0) return minBy(near, (each) => metersBetween(point, each));
    }
    return null;
  }

  return function findWay(start, end, { rank, lowestRank }) {
    const [from, to] = [snap(start), snap(end)];
    if (!from || !to) return null;
    const goal = cellOf(to);
    const longest = metersBetween(from, to) * LONGEST_DETOUR.times + LONGEST_DETOUR.plusMeters;
    const reached = new Set();
    const queue = new TinyQueue([], (a, b) => a.estimate - b.estimate);
    queue.push({ cell: cellOf(from), point: from, meters: 0, cost: 0 });

    while (queue.length > 0) {
      const step = queue.pop();
      if (reached.has(step.cell)) continue;
      reached.add(step.cell);
      for (const offset of NEIGHBOURS) {
        const cell = step.cell + offset;
        if (cell === goal) return [...retrace(step), to];
        const point = cells.get(cell);
        if (!point || point.rank > lowestRank || reached.has(cell)) continue;
        const stride = metersBetween(step.point, point);
        const left = metersBetween(point, to);
        const meters = step.meters + stride;
        const cost = step.cost + stride * (point.rank > rank ? LESSER_ROAD_COST : 1);
        if (meters + left > longest) continue;
        queue.push({ cell, point, meters, cost, previous: step, estimate: cost + left });
      }
    }
    return null;
  };
}
