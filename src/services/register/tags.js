import { SUMMARY_COLUMNS, toSummary } from './places.js';

const TAGGED = `
  SELECT ${SUMMARY_COLUMNS} FROM PlaceTag CROSS JOIN Place ON Place.rank = placeRank
  WHERE field = ? AND value = ?`;

/** The places with an architect or style. */
export const placesTagged = (register, { field, value }) =>
  register.all(TAGGED, [field, value]).map(toSummary);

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
