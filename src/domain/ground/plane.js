import simplify from 'simplify-js';

// Geometry on the flat map. A line is a list of [x, y], and a box is [left, top, right, bottom].

export const boxesTouch = (a, b) => a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

export const growBox = ([left, top, right, bottom], by) => [
  left - by,
  top - by,
  right + by,
  bottom + by,
];

export function simplifyLine(line, tolerance) {
  if (line.length <= 2) return line;
  const points = line.map((point) => ({ x: point[0], y: point[1], point }));
  return simplify(points, tolerance, true).map(({ point }) => point);
}

export function lengthOf(line) {
  const stepTo = (to, index) => Math.hypot(to[0] - line[index][0], to[1] - line[index][1]);
  return line.slice(1).reduce((sum, to, index) => sum + stepTo(to, index), 0);
}

/** Positive for a ring that runs clockwise on the screen. It need not repeat its first point. */
export function signedArea(ring) {
  const [originX, originY] = ring[0];
  let twice = 0;
  for (let index = 1; index < ring.length; index += 1) {
    const from = ring[index - 1];
    const to = ring[index];
    twice += (from[0] - originX) * (to[1] - originY) - (to[0] - originX) * (from[1] - originY);
  }
  return twice / 2;
}

/** Whether SVG's nonzero rule would fill the point. */
export function ringsFill(rings, [x, y]) {
  let winding = 0;
  for (const ring of rings) {
    let from = ring.at(-1);
    for (const to of ring) {
      const crosses = from[1] > y !== to[1] > y;
      if (crosses && x < from[0] + ((y - from[1]) / (to[1] - from[1])) * (to[0] - from[0])) {
        winding += to[1] > from[1] ? 1 : -1;
      }
      from = to;
    }
  }
  return winding !== 0;
}

export function distanceToLine(line, [x, y]) {
  let nearest = Infinity;
  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1];
    const [right, down] = [line[index][0] - from[0], line[index][1] - from[1]];
    const along = ((x - from[0]) * right + (y - from[1]) * down) / (right ** 2 + down ** 2);
    const share = Math.max(0, Math.min(1, along || 0));
    const distance = Math.hypot(from[0] + share * right - x, from[1] + share * down - y);
    nearest = Math.min(nearest, distance);
  }
  return nearest;
}
