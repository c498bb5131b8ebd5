import {
  boxHolds,
  fitBox,
  grownBy,
  MAINLAND_BOX,
  middleOf,
  panBy,
  pointAt,
  positionAt,
  zoomToFit,
} from './camera.js';
import { CHOSEN_PIN_SIZE, CHOSEN_RING } from './markers.js';
import { boxOfPoints, project, scaleAt } from './mercator.js';
import { STREET_ZOOM } from './settings.js';

// A frame is a `box` to show, with an optional `padding`, `minZoom` and `maxZoom`. It is shown in
// the `opening`: the `{ x, y, width, height }` of the screen that the filters and the card leave.

const PADDING = 32;
// The zoom buttons stand in the opening's lower right corner, and take this much of it.
const BUTTONS = { width: 60, height: 96 };
// The scale bar lies in its lower left corner.
const SCALE_BAR = { width: 108, height: 22 };
// Close up, a pin has its name beside it.
const NAME = { fromZoom: 15, width: 130 };

// Left out, Puerto Rico's marker would be cut by the screen's edge or lie under the zoom buttons.
const PAST_PUERTO_RICO = project({ lat: 16, lon: -64.4 });

/** The Map tab opens on the whole mainland, with insets of the far states. */
export function firstFrame() {
  const [left, top] = MAINLAND_BOX;
  return { box: [left, top, PAST_PUERTO_RICO.x, PAST_PUERTO_RICO.y], padding: 8, hasInsets: true };
}

export const boxOfPositions = (positions) => boxOfPoints(positions.map(({ x, y }) => [x, y]));

export const middleOfOpening = ({ x, y, width, height }) => ({
  x: x + width / 2,
  y: y + height / 2,
});

/** The box that shows in the opening. */
export function boxInSight(camera, size, { x, y, width, height }) {
  const corners = [
    { x, y },
    { x: x + width, y: y + height },
  ];
  return boxOfPositions(corners.map((corner) => positionAt(camera, corner, size))).map(Math.round);
}

// The next four give the boxes that something stands over, which no name should be put in.

/** The strips of the screen above and below its opening, for the filters and the toolbar. */
export const underBars = ([left, top, right, bottom], opening) =>
  [
    [left, top, right, opening[1]],
    [left, opening[3], right, bottom],
  ].filter((strip) => strip[3] > strip[1]);

export function underButtons([, , right, bottom], zoom) {
  const scale = scaleAt(zoom);
  return [right - BUTTONS.width / scale, bottom - BUTTONS.height / scale, right, bottom];
}

export function underScaleBar([left, , , bottom], zoom) {
  const scale = scaleAt(zoom);
  return [left, bottom - SCALE_BAR.height / scale, left + SCALE_BAR.width / scale, bottom];
}

export const underChosenPin = ({ x, y }, zoom) =>
  grownBy([x, y, x, y], (CHOSEN_PIN_SIZE / 2 + CHOSEN_RING) / scaleAt(zoom));

/** The camera that puts a position at the middle of a part of the screen. */
function centredIn(part, position, zoom, size) {
  const { x, y } = middleOfOpening(part);
  return panBy({ ...position, zoom }, x - size.width / 2, y - size.height / 2);
}

export function cameraForFrame(frame, size, opening = { x: 0, y: 0, ...size }) {
  const { box, padding = PADDING, minZoom, maxZoom = STREET_ZOOM } = frame;
  function fitInto(part) {
    const { zoom } = fitBox(box, part, { padding, minZoom, maxZoom });
    return centredIn(part, middleOf(box), zoom, size);
  }
  const above = { ...opening, height: Math.max(opening.height - BUTTONS.height, PADDING * 1.5) };
  const beside = { ...opening, width: opening.width - BUTTONS.width };

  const camera = fitInto(opening);
  const corner = pointAt(camera, { x: box[2], y: box[3] }, size);
  const right = corner.x + padding + (camera.zoom >= NAME.fromZoom ? NAME.width : 0);
  if (right <= beside.x + beside.width || corner.y + padding <= above.y + above.height) {
    return camera;
  }
  const zoomIn = (part) => Math.min(maxZoom, zoomToFit(box, part, padding));
  return fitInto(zoomIn(above) >= zoomIn(beside) ? above : beside);
}

/** The camera, moved up if a card would cover this position. */
export function revealing(position, camera, size, opening) {
  const covered = pointAt(camera, position, size).y + PADDING - (opening.y + opening.height);
  return covered > 0 ? panBy(camera, 0, -covered) : camera;
}

// A stray is this many times farther from the median than three quarters of the places are.
const STRAY_FACTOR = 4;
// About 2 km. Nothing this near is a stray, however tight the rest.
const LEAST_STRAY = 70000;

const quantile = (numbers, share) =>
  [...numbers].sort((a, b) => a - b)[Math.floor((numbers.length - 1) * share)];

/** The box of a town's or a county's places, without those that are far out or mistyped. */
export function boxWithoutStrays(positions) {
  if (positions.length < 3) return boxOfPositions(positions);
  const [x, y] = ['x', 'y'].map((axis) =>
    quantile(
      positions.map((each) => each[axis]),
      0.5,
    ),
  );
  const gaps = positions.map((each) => Math.hypot(each.x - x, each.y - y));
  const farthest = Math.max(STRAY_FACTOR * quantile(gaps, 0.75), LEAST_STRAY);
  return boxOfPositions(positions.filter((_, index) => gaps[index] <= farthest));
}

const NEARLY_ALL = 0.8;

/** The box of a set's mainland places, if that is nearly all: one on Guam would shrink the rest. */
export function boxOnMainland(positions) {
  const onMainland = positions.filter((position) => boxHolds(MAINLAND_BOX, position));
  return boxOfPositions(
    onMainland.length >= NEARLY_ALL * positions.length ? onMainland : positions,
  );
}
