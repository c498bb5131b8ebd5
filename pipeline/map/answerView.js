import { isWaterAt } from '../../src/services/ground/groundAt.js';
import { groundInView } from '../../src/services/ground/groundInView.js';
import { placesInView } from '../../src/services/register/map/placesInView.js';
import { zoomToFit } from '../../src/domain/map/camera.js';
import { boxOfBounds, project } from '../../src/domain/map/mercator.js';
import { MAX_ZOOM } from '../../src/domain/map/settings.js';
import { InputError } from '../InputError.js';

const PHONE_SIZE = [390, 700];
// The work of laying out names grows with the screen.
const LARGEST_SCREEN = 4096;
const NAMED_KINDS = ['city', 'town', 'route', 'street'];

const isNumbers = (value, length) =>
  Array.isArray(value) && value.length === length && value.every(Number.isFinite);

function checkArguments(view, size) {
  if (!isNumbers(view, 4)) {
    throw new InputError('"view" must be four numbers: [west, south, east, north].');
  }
  const [, south, , north] = view;
  if (south < -90 || north > 90 || south > north) {
    throw new InputError('In "view", south and north must be from -90 to 90, with south first.');
  }
  if (!isNumbers(size, 2) || size.some((points) => points <= 0)) {
    throw new InputError('"size" must be two positive numbers: [width, height].');
  }
}

export function answerView(register, { view, size = PHONE_SIZE }) {
  checkArguments(view, size);
  const box = boxOfBounds(view);
  const zoom = zoomToFit(box, { width: size[0], height: size[1] });
  const { clusters, pins, shapes } = placesInView(register, { box, zoom });
  const [width, height] = size.map((points) => Math.min(points, LARGEST_SCREEN));
  const drawn = { box, zoom: Math.min(zoomToFit(box, { width, height }), MAX_ZOOM) };
  const { labels } = groundInView(register.ground, drawn, { clusters, pins });
  return {
    clusters: clusters.map(({ count }) => count),
    pins: pins.map(({ refNumber }) => refNumber),
    shapes: shapes.map(({ refNumber }) => refNumber),
    labels: labels.filter(({ kind }) => NAMED_KINDS.includes(kind)).map(({ text }) => text),
  };
}

export function answerGround(register, { ground }) {
  if (!isNumbers(ground, 2) || Math.abs(ground[0]) > 90 || Math.abs(ground[1]) > 180) {
    throw new InputError('"ground" must be [lat, lon], within 90 and 180 degrees.');
  }
  return { water: isWaterAt(register.ground, project({ lat: ground[0], lon: ground[1] })) };
}
