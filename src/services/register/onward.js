import { distanceMeters, outlineBounds, outlineContains } from '../../utils/geo.js';
import { districtsContaining } from './map/districts.js';
import { nearestPlaces } from './nearby.js';
import { placesWithin } from './within.js';

const NEAREST_SHOWN = 4;

/** The other listings whose pins lie within a district's outline, landmarks first. */
export function placesInside(register, { refNumber, boundary }) {
  if (!boundary) return [];
  const [west, south, east, north] = outlineBounds(boundary);
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const reach = Math.max(
    ...[south, north].map((lat) => distanceMeters(middle, { lat, lon: west })),
  );
  return placesWithin(register, middle, reach)
    .filter((place) => place.refNumber !== refNumber && outlineContains(boundary, place))
    .sort((a, b) => b.isLandmark - a.isLandmark);
}

/**
 * Where to go from a place: the `districts` it stands in, the places `inside` it, and the `nearest`
 * few that are neither those nor its `namesakes`.
 */
export function waysOnward(register, place, namesakes = []) {
  if (place.lat === null) return { districts: [], inside: [], nearest: [] };
  // One district's pin may fall in another that it only overlaps.
  const districts = place.layer === 'district' ? [] : districtsContaining(register, place);
  const inside = placesInside(register, place);
  const shown = new Set([place, ...districts, ...inside, ...namesakes].map((one) => one.refNumber));
  const nearest = nearestPlaces(register, place).filter(({ refNumber }) => !shown.has(refNumber));
  return { districts, inside, nearest: nearest.slice(0, NEAREST_SHOWN) };
}
