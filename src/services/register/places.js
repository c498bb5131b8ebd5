/** The columns that a row in a list or a card on the map needs. */
export const SUMMARY_COLUMNS = [
  'rank',
  'refNumber',
  'name',
  'distinction',
  'kind',
  'city',
  'state',
  'isVicinity',
  'isLandmark',
  'fame',
  'listedDate',
  'yearBuilt',
  'style',
  'architect',
  'lat',
  'lon',
]
  .map((column) => `Place.${column}`)
  .join(', ');

/** Turns SQLite's 0 and 1 into booleans, in place. */
export function toSummary(row) {
  row.isLandmark = row.isLandmark === 1;
  row.isVicinity = row.isVicinity === 1;
  return row;
}

/** The whole record of one place, or null. */
export function findPlace(register, refNumber) {
  const row = register.get('SELECT * FROM Place WHERE id = ?', [refNumber]);
  return row && { ...toSummary(row), boundary: JSON.parse(row.boundary) };
}
