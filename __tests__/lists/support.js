import { distanceMeters } from '../../src/utils/geo.js';

/** The length of the shortest of all orders, found by trying every one. */
export function shortestFrom(origin, places) {
  const through = (place, index) =>
    distanceMeters(origin, place) + shortestFrom(place, places.toSpliced(index, 1));
  return places.length === 0 ? 0 : Math.min(...places.map(through));
}

/** A list as an export holds it, of rows that have `refNumber`, `name` and `city`. */
export const exportedList = (id, name, places) => ({
  id,
  name,
  stops: places.map((place) => ({
    placeId: place.refNumber,
    placeName: place.name,
    locality: place.city,
  })),
});
