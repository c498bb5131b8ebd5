import { nearestPlaces } from '../../src/services/register/nearby.js';
import { searchPlaces } from '../../src/services/register/search/searchPlaces.js';
import { InputError } from '../InputError.js';

function toPosition(pair, name) {
  const isPair = Array.isArray(pair) && pair.length === 2 && pair.every(Number.isFinite);
  if (!isPair || Math.abs(pair[0]) > 90 || Math.abs(pair[1]) > 180) {
    throw new InputError(
      `"${name}" must be [latitude, longitude], with latitude from -90 to 90 and longitude from -180 to 180.`,
    );
  }
  return { lat: pair[0], lon: pair[1] };
}

const toAnswer = (places) => ({ refNumbers: places.map(({ refNumber }) => refNumber) });

export function answerSearch(register, { search, near = null }) {
  if (typeof search !== 'string') throw new InputError('"search" must be text in quotes.');
  const position = near === null ? null : toPosition(near, 'near');
  return toAnswer(searchPlaces(register, search, { position }).places);
}

export function answerNearest(register, { nearest }) {
  return toAnswer(nearestPlaces(register, toPosition(nearest, 'nearest')));
}
