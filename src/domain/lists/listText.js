import { countOf, formatCount, formatDistance } from '../../utils/format.js';
import { distanceMeters } from '../../utils/geo.js';
import { hasPin } from './walkingOrder.js';

/** "8 places", then "8 places · 3 visited". */
export function listCountsOf({ stops }, visitedIds) {
  const { length: visited } = stops.filter(({ placeId }) => visitedIds.has(placeId));
  const places = countOf(stops.length, 'place');
  return visited > 0 ? `${places} · ${formatCount(visited)} visited` : places;
}

/** How far a stop is from the one before it, where both have a pin. */
export function legOf({ place }, previous) {
  if (!hasPin(place)) return 'No pin';
  if (!hasPin(previous?.place)) return undefined;
  const distance = formatDistance(distanceMeters(previous.place, place));
  return `${distance} from stop ${previous.number}, in a straight line`;
}

export function describeWalk({ places, meters }, stopCount, start) {
  const unpinned = stopCount - places.length;
  const length = `${formatDistance(meters)} from ${start}, in straight lines and not along streets.`;
  if (unpinned === 0) return length;
  return `${length} ${countOf(unpinned, 'place with no pin comes', 'places with no pin come')} last.`;
}
