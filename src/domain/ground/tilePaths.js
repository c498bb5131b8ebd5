// A tile holds one SVG path for each layer, in which a line is "m10,20,3,-4": a move from the tile's
// corner, and then steps. That takes fifteen symbols, so each is stored as one hexadecimal digit.
// SQLite turns the bytes back into a path by itself, and no loop of ours runs over the points.

const DIGITS = [
  ['D', 'm-'],
  ['C', 'm'],
  ['B', ',-'],
  ['A', ','],
];
export const BETWEEN_LAYERS = 'E';

/** A line of whole numbers as a path. */
export function lineToPath(points) {
  const numbers = [...points[0]];
  for (let index = 1; index < points.length; index += 1) {
    numbers.push(points[index][0] - points[index - 1][0], points[index][1] - points[index - 1][1]);
  }
  return `m${numbers.join()}`;
}

/** One path for each layer, as the hexadecimal digits of a tile's bytes. */
export function pathsToHex(paths) {
  const joined = paths.join(BETWEEN_LAYERS);
  const hex = DIGITS.reduce((text, [digit, symbol]) => text.replaceAll(symbol, digit), joined);
  return hex.length % 2 === 0 ? hex : hex + BETWEEN_LAYERS;
}

/** SQL for the paths in a column of such bytes, with `BETWEEN_LAYERS` between them. */
export const pathsSql = (column) =>
  DIGITS.reduce(
    (sql, [digit, symbol]) => `replace(${sql}, '${digit}', '${symbol}')`,
    `hex(${column})`,
  );

/** A path whose lines start from `[left, top]`, so that many tiles can share one SVG node. */
export const movePath = (path, left, top) => path.replaceAll('m', `M${left},${top}m`);

/** Each line of a path as its list of numbers, which `stepsToPoints` adds up. */
export const pathToSteps = (path) =>
  path ? JSON.parse(`[[${path.slice(1).replaceAll('m', '],[')}]]`) : [];

/** `{ name, points, box }` in the world's units, for a tile at `[left, top]` whose own unit is `unit`. */
export function stepsToPoints(steps, [left, top], unit, name) {
  const points = [];
  let [x, y, minX, minY, maxX, maxY] = [left, top, Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < steps.length; index += 2) {
    x += steps[index] * unit;
    y += steps[index + 1] * unit;
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
    points.push([x, y]);
  }
  return { name, points, box: [minX, minY, maxX, maxY] };
}
