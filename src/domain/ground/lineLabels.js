import { toDegrees } from '../../utils/geo.js';
import { clipLines } from '../map/paths.js';
import { measure } from './labelSizes.js';
import { growBox, simplifyLine } from './plane.js';

// All in points.
const STRAIGHT_WITHIN = 3.5;
const BETWEEN_TRIES = 18;
const BETWEEN_REPEATS = 340;
const EDGE = 8;
const MOST_LABELS = 44;
const MOST_LINES = 160;

/**
 * Where to try a label's middle on each straight stretch, as `{ x, y, right, down }`. The spots are
 * fixed to the ground, and so is the order of trying, so that a name stays put while the map moves.
 */
function spotsAlong(line, length, text, scale) {
  const corners = simplifyLine(line, STRAIGHT_WITHIN / scale);
  const [step, period] = [BETWEEN_TRIES / scale, BETWEEN_REPEATS / scale];
  const phase = ((text.charCodeAt(0) + text.charCodeAt(1) + text.length) * 7 * step) % period;
  const spots = [];
  for (let index = 1; index < corners.length; index += 1) {
    const [from, to] = [corners[index - 1], corners[index]];
    const run = Math.hypot(to[0] - from[0], to[1] - from[1]);
    if (run * scale <= length) continue;
    const [right, down] = [(to[0] - from[0]) / run, (to[1] - from[1]) / run];
    const start = from[0] * right + from[1] * down;
    const [first, last] = [length / 2 / scale, run - length / 2 / scale];
    const aligned = Math.ceil((start + first) / step) * step - start;
    for (let along = Math.min(aligned, last); along <= last; along += step) {
      const order = (Math.abs(start + along) + phase) % period;
      spots.push({ x: from[0] + along * right, y: from[1] + along * down, right, down, order });
    }
  }
  return spots.sort((a, b) => a.order - b.order);
}

/** Whether `visit(box)` holds for each of a row of squares that covers a slanted label. */
function everySquare({ width, height }, x, y, { right, down }, visit) {
  const half = height / 2;
  const reach = width / 2 - half;
  const count = Math.ceil(width / height);
  for (let index = 0; index <= count; index += 1) {
    const along = reach * ((2 * index) / count - 1);
    const [middleX, middleY] = [x + along * right, y + along * down];
    if (visit(middleX - half, middleY - half, middleX + half, middleY + half) === false)
      return false;
  }
  return true;
}

const LEVEL = { right: 1, down: 0 };
// Text reads from the left, and upwards on a street that runs north and south.
const angleOf = ({ right, down }) =>
  Math.round(((toDegrees(Math.atan2(down, right)) + 460) % 180) - 100);

/** Names streets along their lines, and sets level shields on routes, wholly on the screen. */
export function layOutLines(lines, { box, screen, scale }, room) {
  const labels = [];
  const inSight = growBox(screen, -EDGE / scale);
  const spotsByText = new Map();
  let tried = 0;

  for (const { kind, text, points } of lines) {
    if (labels.length >= MOST_LABELS || tried >= MOST_LINES) break;
    const label = measure(kind, text);
    const earlier = spotsByText.get(text) ?? [];
    const length = kind === 'route' ? 0 : label.width;
    const edge = kind === 'route' ? growBox(inSight, -label.width / 2 / scale) : inSight;
    const spots = clipLines([points], edge).flatMap((part) =>
      spotsAlong(part, length, text, scale),
    );
    if (spots.length > 0) tried += 1;

    for (const spot of spots) {
      const x = (spot.x - box[0]) * scale;
      const y = (spot.y - box[1]) * scale;
      if (earlier.some((other) => Math.hypot(other.x - x, other.y - y) < BETWEEN_REPEATS)) continue;
      const heading = kind === 'route' ? LEVEL : spot;
      if (!everySquare(label, x, y, heading, room.isFree)) continue;
      everySquare(label, x, y, heading, room.take);
      earlier.push({ x, y });
      spotsByText.set(text, earlier);
      labels.push({
        ...label,
        key: `${text} ${earlier.length}`,
        align: 'center',
        left: x - label.width / 2,
        top: y - label.height / 2,
        angle: angleOf(heading),
      });
    }
  }
  return labels;
}
