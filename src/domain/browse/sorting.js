import { NO_TOWN_LABEL } from '../../data/states.js';
import { foldText } from '../../utils/fold.js';
import { distanceMeters } from '../../utils/geo.js';

const AFTER_EVERY_NAME = '~';
const NUMBER_WIDTH = 6;

/** As a reader sorts: case, accents and a leading "The" are ignored, and 9 comes before 10. */
function nameKey({ name }) {
  if (name === NO_TOWN_LABEL) return AFTER_EVERY_NAME;
  return foldText(name)
    .replace(/^the /, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** The orders of a list of places. What lacks a year or a position comes last; ties go by rank. */
export const SORTS = {
  known: { label: 'Best known', keyOf: ({ fame = 0 }) => -fame },
  oldest: { label: 'Oldest', keyOf: ({ yearBuilt }) => yearBuilt ?? Infinity },
  nearest: {
    label: 'Nearest',
    keyOf: (place, position) => (place.lat === null ? Infinity : distanceMeters(position, place)),
  },
  name: { label: 'Name', keyOf: nameKey },
};

/** The official register gives no year built, so not every list can be put in order of age. */
export const sortsFor = (places) =>
  Object.keys(SORTS).filter(
    (sort) => sort !== 'oldest' || places.some(({ yearBuilt }) => yearBuilt),
  );

/** A sorted copy. `sort` is a key of SORTS; "nearest" needs a position. */
export function sorted(items, sort, position) {
  return items
    .map((item) => ({ item, key: SORTS[sort].keyOf(item, position) }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key) || a.item.rank - b.item.rank)
    .map(({ item }) => item);
}
