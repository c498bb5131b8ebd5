import { KINDS } from '../../data/kinds.js';
import { compassPoint, countOf, formatDistance } from '../../utils/format.js';

/** "Albany, New York", "near Taos, New Mexico", or the state alone. */
export function localityOf({ city, state, isVicinity }) {
  if (!city) return state;
  return `${isVicinity ? 'near ' : ''}${city}, ${state}`;
}

/** The items of a field such as `style` or `architect`, which the register joins with "; ". */
export const itemsOf = (field) => (field ? field.split('; ') : []);

/** "5,155 places", for a list of states or towns. */
export const placeTotalOf = (regions) =>
  countOf(
    regions.reduce((sum, { count }) => sum + count, 0),
    'place',
  );

/** "Building · Listed 1966". */
export function kindAndYearOf({ kind, listedDate }) {
  return listedDate ? `${KINDS[kind].label} · Listed ${listedDate.slice(0, 4)}` : KINDS[kind].label;
}

/** "350 ft NE". */
export const wayTo = ({ meters, bearing }) => `${formatDistance(meters)} ${compassPoint(bearing)}`;
