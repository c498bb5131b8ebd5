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

/** Each line of a path as its list of numbers, which `pointsOfLine` adds up. */
export const pathToSteps = (path) =>
  path ? JSON.parse(`[[${path.slice(1).replaceAll('m', '],[')}]]`) : [];

// The next two take a tile's `box` and `unit`, and answer in the world's units.

export function boxOfSteps(steps, { box, unit }) {
  let x = steps[0];
  let y = steps[1];
  let left = x;
  let top = y;
  let right = x;
  let bottom = y;
  for (let index = 2; index < steps.length; index += 2) {
    x += steps[index];
    y += steps[index + 1];
    if (x < left) left = x;
    else if (x > right) right = x;
    if (y < top) top = y;
    else if (y > bottom) bottom = y;
  }
  const west = box[0];
  const north = box[1];
  return [west + left * unit, north + top * unit, west + right * unit, north + bottom * unit];
}

export function pointsOfLine({ steps, tile: { box, unit } }) {
  const points = [];
  let x = box[0];
  let y = box[1];
  for (let index = 0; index < steps.length; index += 2) {
    x += steps[index] * unit;
    y += steps[index + 1] * unit;
    points.push([x, y]);
  }
  return points;
}

const DITTO = '"';

/** The names of a layer's lines as one row of text, in which "|" ends each. */
export const joinNames = (names) =>
  names
    .map((name, index) =>
      name && name === names[index - 1] ? DITTO : name.replace(/["|\n]/g, ' '),
    )
    .map((name) => `${name}|`)
    .join('');

export function splitNames(row) {
  const names = row.split('|');
  for (let index = 1; index < names.length; index += 1) {
    if (names[index] === DITTO) names[index] = names[index - 1];
  }
  return names;
}
