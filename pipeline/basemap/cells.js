import { tileSide } from '../../src/domain/ground/sheets.js';

/** Square cells the size of a tile of `tileZoom`. A cell is one number, so that a Set can hold it. */
export function gridOf(tileZoom) {
  const side = tileSide(tileZoom);
  const across = 2 ** tileZoom;
  const cellOf = (column, row) => column * across + row;
  const cellAt = (point) => cellOf(Math.floor(point[0] / side), Math.floor(point[1] / side));
  const placeOf = (cell) => [Math.floor(cell / across), cell % across];

  function boxOf(cell) {
    const [column, row] = placeOf(cell);
    return [column * side, row * side, (column + 1) * side, (row + 1) * side];
  }

  /** The cell and those up to `reach` away from it, across and down. */
  function around(cell, reach) {
    const cells = [];
    for (let right = -reach; right <= reach; right += 1) {
      for (let down = -reach; down <= reach; down += 1) cells.push(cell + cellOf(right, down));
    }
    return cells;
  }

  /** Calls `visit(point, cell, isVertex)` along a line, at least four times to a cell. */
  function walk(line, visit) {
    line.forEach((to, index) => {
      const from = line[index - 1] ?? to;
      const [right, down] = [to[0] - from[0], to[1] - from[1]];
      const steps = Math.ceil((4 * Math.hypot(right, down)) / side);
      for (let step = 1; step < steps; step += 1) {
        const point = [from[0] + (right * step) / steps, from[1] + (down * step) / steps];
        visit(point, cellAt(point), false);
      }
      visit(to, cellAt(to), true);
    });
  }

  function crossedBy(lines) {
    const cells = new Set();
    for (const line of lines) walk(line, (_point, cell) => cells.add(cell));
    return cells;
  }

  /** A line's stretches `inside` a Set of cells and `outside` it, and the `crossings` between them. */
  function split(line, cells) {
    const stretches = [];
    walk(line, (point, cell, isVertex) => {
      const last = stretches.at(-1);
      const changes = last?.isInside !== cells.has(cell);
      if (changes || isVertex) last?.points.push(point);
      if (changes) stretches.push({ isInside: cells.has(cell), points: [point] });
    });
    const those = (wanted) =>
      stretches.flatMap(({ isInside, points }) =>
        isInside === wanted && points.length > 1 ? [points] : [],
      );
    const crossings = stretches.slice(1).map(({ points }) => points[0]);
    return { inside: those(true), outside: those(false), crossings };
  }

  return { tileZoom, side, cellOf, cellAt, placeOf, boxOf, around, crossedBy, split };
}
