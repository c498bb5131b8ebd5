import lineclip from 'lineclip';
import { boxOfPoints, scaleAt } from './mercator.js';

// A line is a list of [x, y]. A path is lines in SVG's notation, each "M10,20l1,2,-3,4".

/** Rounds to whole numbers, and leaves out steps that go nowhere. */
function encodeLine(line) {
  let [x, y] = line[0].map(Math.round);
  const start = `M${x},${y}l`;
  const steps = [];
  for (let index = 1; index < line.length; index += 1) {
    const right = Math.round(line[index][0]) - x;
    const down = Math.round(line[index][1]) - y;
    if (right !== 0 || down !== 0) {
      steps.push(right, down);
      x += right;
      y += down;
    }
  }
  return steps.length > 0 ? start + steps.join() : '';
}

export const encodePath = (lines) => lines.map(encodeLine).join('');

/** The parts of some lines that lie in a box. With `isFilled` they are rings, and stay closed. */
export function clipLines(lines, box, isFilled) {
  return lines.flatMap((line) => {
    const [left, top, right, bottom] = boxOfPoints(line);
    if (left > box[2] || right < box[0] || top > box[3] || bottom < box[1]) return [];
    if (left >= box[0] && right <= box[2] && top >= box[1] && bottom <= box[3]) return [line];
    if (!isFilled) return lineclip.polyline(line, box);
    const ring = lineclip.polygon(line, box);
    return ring.length > 0 ? [[...ring, ring[0]]] : [];
  });
}

/** Lines measured from `[left, top]` and multiplied by `scale`. */
export const rescaleLines = (lines, [left, top], scale) =>
  lines.map((line) => line.map((point) => [(point[0] - left) * scale, (point[1] - top) * scale]));

/** Rings of the world as a path on the canvas that shows `box` at `zoom`. */
export const ringsOnCanvas = (rings, { box, zoom }) =>
  encodePath(rescaleLines(clipLines(rings, box, true), box, scaleAt(zoom)));
