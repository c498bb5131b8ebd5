import { toDegrees } from '../../utils/geo.js';
import { clipLine } from '../map/paths.js';
import { measure } from './labelSizes.js';
import { growBox, simplifyLine } from './plane.js';
import { isRouteName } from './routes.js';
import { measureSign } from './shields.js';
import { pointsOfLine } from './tilePaths.js';

// All in points.
const STRAIGHT_WITHIN = 4.5;
const BETWEEN_TRIES = 18;
const BETWEEN_REPEATS = 340;
const EDGE = 8;
const MOST_LABELS = 32;
const MOST_LINES = 90;
// "Wisconsin Ave NW" can do without its last word where there is no room for it.
const QUADRANT = / [NS][EW]$/;

/**
 * Where to try a label's middle on each straight stretch, as `{ x, y, right, down, order }`. Spots
 * and their order are fixed to the ground, so that a name stays put while the map moves.
 */
function spotsAlong(line, length, text, scale) {
  const corners = simplifyLine(line, STRAIGHT_WITHIN / scale);
  const step = BETWEEN_TRIES / scale;
  const period = BETWEEN_REPEATS / scale;
  const half = length / 2 / scale;
  // Neighbouring streets start from different spots, or their names would stand in a row.
  const phase = (text.charCodeAt(0) + text.charCodeAt(1) + text.length) * 4 * step;
  const spots = [];
  for (let index = 1; index < corners.length; index += 1) {
    const from = corners[index - 1];
    const to = corners[index];
    const run = Math.hypot(to[0] - from[0], to[1] - from[1]);
    if (run <= 2 * half) continue;
    const right = (to[0] - from[0]) / run;
    const down = (to[1] - from[1]) / run;
    const start = from[0] * right + from[1] * down;
    const aligned = Math.ceil((start + half) / step) * step - start;
    for (let along = Math.min(aligned, run - half); along <= run - half; along += step) {
      const order = (Math.abs(start + along) + phase) % period;
      spots.push({ x: from[0] + along * right, y: from[1] + along * down, right, down, order });
    }
  }
  return spots.sort((a, b) => a.order - b.order);
}

/** Whether `visit(box)` holds for each of a row of squares that covers a slanted label. */
function everySquare({ width, height }, x, y, { right, down }, visit) {
  const half = height / 2;
  const steps = Math.ceil(width / height) - 1;
  for (let index = 0; index <= steps; index += 1) {
    const along = (width - height) * (index / steps - 0.5);
    const left = x + along * right - half;
    const top = y + along * down - half;
    if (visit(left, top, left + height, top + height) === false) return false;
  }
  return true;
}

function isRepeat(earlier, x, y) {
  for (let index = 0; index < earlier.length; index += 1) {
    const right = earlier[index].x - x;
    const down = earlier[index].y - y;
    if (right * right + down * down < BETWEEN_REPEATS * BETWEEN_REPEATS) return true;
  }
  return false;
}

const LEVEL = { right: 1, down: 0 };
// Text reads from the left, and upwards on a street that runs north and south.
const angleOf = ({ right, down }) =>
  Math.round(((toDegrees(Math.atan2(down, right)) + 460) % 180) - 100);

/** Names streets along their lines, and sets level shields on routes, wholly on the screen. */
export function layOutLines(lines, { box, screen, scale }, room) {
  const labels = [];
  const inSight = growBox(screen, -EDGE / scale);
  const spotsByName = new Map();
  let tried = 0;

  /** Sets `text` wherever the line has room for it, far enough from the `earlier` spots. */
  function setAlong(line, text, earlier) {
    const isRoute = isRouteName(text);
    const label = isRoute ? measureSign(text) : measure('street', text);
    const length = isRoute ? 0 : label.width;
    if (Math.hypot(line.box[2] - line.box[0], line.box[3] - line.box[1]) * scale < length) return;
    const within = isRoute ? growBox(inSight, -label.width / 2 / scale) : inSight;
    const spots = clipLine(pointsOfLine(line), line.box, within).flatMap((part) =>
      spotsAlong(part, length, text, scale),
    );
    if (spots.length > 0) tried += 1;

    for (const spot of spots) {
      const x = (spot.x - box[0]) * scale;
      const y = (spot.y - box[1]) * scale;
      if (isRepeat(earlier, x, y)) continue;
      const heading = isRoute ? LEVEL : spot;
      if (!everySquare(label, x, y, heading, room.isFree)) continue;
      everySquare(label, x, y, heading, room.take);
      earlier.push({ x, y });
      labels.push({
        ...label,
        key: `${text} ${Math.round(spot.x)} ${Math.round(spot.y)}`,
        align: 'center',
        left: x - label.width / 2,
        top: y - label.height / 2,
        angle: angleOf(heading),
      });
    }
  }

  for (const { text, line } of lines) {
    if (labels.length >= MOST_LABELS || tried >= MOST_LINES) break;
    if (!spotsByName.has(text)) spotsByName.set(text, []);
    const earlier = spotsByName.get(text);
    setAlong(line, text, earlier);
    if (earlier.length === 0 && QUADRANT.test(text)) {
      setAlong(line, text.replace(QUADRANT, ''), earlier);
    }
  }
  return labels;
}
