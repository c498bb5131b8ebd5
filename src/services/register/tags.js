import { SUMMARY_COLUMNS, toSummary } from './places.js';

const TAGGED = `
  SELECT ${SUMMARY_COLUMNS} FROM PlaceTag CROSS JOIN Place ON Place.rank = placeRank
  WHERE field = ? AND value = ? ORDER BY NOT isLandmark, Place.state, Place.city, Place.name
  LIMIT ?`;

/** The first `limit` places with an architect or style, landmarks first and then by state and town. */
export const placesTagged = (register, { field, value }, limit) =>
  register.all(TAGGED, [field, value, limit]).map(toSummary);

export const countTagged = (register, { field, value }) =>
  register.get('SELECT count(*) AS count FROM PlaceTag WHERE field = ? AND value = ?', [
    field,
    value,
  ]).count;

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
