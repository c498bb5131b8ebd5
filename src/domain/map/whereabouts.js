import { bearingDegrees, distanceMeters, outlineContains } from '../../utils/geo.js';
import { localityOf, wayTo } from '../place/placeText.js';

/** "351 Farmington Ave., Hartford, Connecticut", or as much of that as is known. */
export const addressLineOf = (place) =>
  [place.address, localityOf(place)].filter(Boolean).join(', ');

/** "0.5 mi E" from the user's position, if that is known. */
export function wayFrom(position, place) {
  if (!position) return null;
  if (place.boundary && outlineContains(place.boundary, position)) return 'You are in it';
  return wayTo({
    meters: distanceMeters(position, place),
    bearing: bearingDegrees(position, place),
  });
}
