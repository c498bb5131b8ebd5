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

/** The parts of a line, whose own box is `own`, that lie in a box. With `isFilled` it stays a ring. */
export function clipLine(line, own, box, isFilled) {
  if (own[0] > box[2] || own[2] < box[0] || own[1] > box[3] || own[3] < box[1]) return [];
  if (own[0] >= box[0] && own[2] <= box[2] && own[1] >= box[1] && own[3] <= box[3]) return [line];
  if (!isFilled) return lineclip.polyline(line, box);
  const ring = lineclip.polygon(line, box);
  return ring.length > 0 ? [[...ring, ring[0]]] : [];
}

export const clipLines = (lines, box, isFilled) =>
  lines.flatMap((line) => clipLine(line, boxOfPoints(line), box, isFilled));

/** Lines measured from `[left, top]` and multiplied by `scale`. */
export const rescaleLines = (lines, [left, top], scale) =>
  lines.map((line) => line.map((point) => [(point[0] - left) * scale, (point[1] - top) * scale]));

/** Rings of the world as a path on the canvas that shows `box` at `zoom`. */
export const ringsOnCanvas = (rings, { box, zoom }) =>
  encodePath(rescaleLines(clipLines(rings, box, true), box, scaleAt(zoom)));
