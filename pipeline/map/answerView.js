import { placesInView } from '../../src/services/register/map/placesInView.js';
import { zoomToFit } from '../../src/domain/map/camera.js';
import { boxOfBounds } from '../../src/domain/map/mercator.js';
import { InputError } from '../InputError.js';

const PHONE_SIZE = [390, 700];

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
  return {
    clusters: clusters.map(({ count }) => count),
    pins: pins.map(({ refNumber }) => refNumber),
    shapes: shapes.map(({ refNumber }) => refNumber),
  };
}
