import { KINDS } from '../../data/kinds.js';
import { compassPoint, formatDistance } from '../../utils/format.js';

/** "Albany", "near Taos", or blank. */
export const townOf = ({ city, isVicinity }) => city && `${isVicinity ? 'near ' : ''}${city}`;

const joined = (parts, between) => parts.filter(Boolean).join(between);

/** "Albany, New York", "near Taos, New Mexico", or the state alone. */
export const localityOf = (place) => joined([townOf(place), place.state], ', ');

/** The items of a field such as `style` or `architect`, which the register joins with "; ". */
export const itemsOf = (field) => (field ? field.split('; ') : []);

/** "Building · Listed 1966". */
export function kindAndYearOf({ kind, listedDate }) {
  return listedDate ? `${KINDS[kind].label} · Listed ${listedDate.slice(0, 4)}` : KINDS[kind].label;
}

/** "District · near Ely", for a list whose places are all in one state. */
export const kindAndTownOf = (place) => joined([KINDS[place.kind].label, townOf(place)], ' · ');

/** "Built 1909 · Prairie School · Frank Lloyd Wright", with as much of that as is known. */
export const originOf = ({ yearBuilt, style, architect }) =>
  joined([yearBuilt && `Built ${yearBuilt}`, itemsOf(style)[0], itemsOf(architect)[0]], ' · ');

/** "350 ft NE". */
export const wayTo = ({ meters, bearing }) => `${formatDistance(meters)} ${compassPoint(bearing)}`;
