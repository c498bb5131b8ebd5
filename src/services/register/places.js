const SUMMARY_FIELDS = [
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
];

/** The columns that a row in a list or a card on the map needs. */
export const SUMMARY_COLUMNS = SUMMARY_FIELDS.map((field) => `Place.${field}`).join(', ');

const SUMMARY_OBJECT = `json_object(${SUMMARY_FIELDS.map((field) => `'${field}', Place.${field}`)})`;

/** Turns SQLite's 0 and 1 into booleans, in place. */
export function toSummary(row) {
  row.isLandmark = row.isLandmark === 1;
  row.isVicinity = row.isVicinity === 1;
  return row;
}

/**
 * The summaries that a query gives, from its FROM onwards. A long list is quicker to fetch as one
 * JSON text than value by value.
 */
export function readSummaries(register, from, params) {
  const { rows } = register.get(
    `SELECT json_group_array(${SUMMARY_OBJECT}) AS rows ${from}`,
    params,
  );
  return JSON.parse(rows).map(toSummary);
}

/** The whole record of one place, or null. */
export function findPlace(register, refNumber) {
  const row = register.get('SELECT * FROM Place WHERE id = ?', [refNumber]);
  return row && { ...toSummary(row), boundary: JSON.parse(row.boundary) };
}
