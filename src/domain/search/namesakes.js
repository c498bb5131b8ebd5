import { LEAST_PLACES_OF_KNOWN_REGION } from './phrases.js';
import { distanceMeters } from '../../utils/geo.js';

const CLOSE_BY_METERS = 100000;
// A town or county with a far smaller share of its namesake's places is seldom the one meant.
const LEAST_SHARE = { anywhere: 1 / 5, closeBy: 1 / 20 };

const metersTo = (region, position) =>
  position && region.lat !== null ? distanceMeters(position, region) : Infinity;

export const isCloseBy = (region, position) => metersTo(region, position) < CLOSE_BY_METERS;

/**
 * Of regions that share a name, likeliest first, those that may be intended. One is `meant` outright
 * if it is a state or area, or the user is there; otherwise only what is asked of them can tell.
 */
export function contendersAmong(named, position) {
  const [first] = named;
  // An area takes in the town of its name.
  const regions = named.filter(
    (region) => region === first || first.kind !== 'area' || region.stateCode !== first.stateCode,
  );
  const isRival = ({ count }, share) =>
    count >= Math.min(first.count * share, LEAST_PLACES_OF_KNOWN_REGION);
  const local = regions.find(
    (region) =>
      metersTo(region, position) < region.reachMeters ||
      (isCloseBy(region, position) && isRival(region, LEAST_SHARE.closeBy)),
  );
  const isWide = first.kind === 'state' || first.kind === 'area';
  // In the capital, "Washington" is the city; in Manhattan, "New York" is still the state.
  const outranksWide =
    local?.count >= LEAST_PLACES_OF_KNOWN_REGION && local.stateCode !== first.stateCode;
  const meant = isWide && !outranksWide ? first : local;
  return {
    meant,
    regions: regions.filter((region) => region === meant || isRival(region, LEAST_SHARE.anywhere)),
  };
}
