import { readSummaries } from './places.js';

const TAGGED =
  'FROM PlaceTag CROSS JOIN Place ON Place.rank = placeRank WHERE field = ? AND value = ?';

/** The places with an architect or style. */
export const placesTagged = (register, { field, value }) =>
  readSummaries(register, TAGGED, [field, value]);

/** What can be filtered by, commonest first: `{ landmarks, kinds, styles }`, each `{ value, count }[]`. */
export function filterOptions(register) {
  const options = register.all('SELECT * FROM FilterOption ORDER BY count DESC, value');
  const named = (name) => options.filter(({ filter }) => filter === name);
  return {
    landmarks: named('landmark'),
    kinds: named('kind'),
    styles: named('style'),
  };
}
