// The only file that knows how a visit is laid out in the user database.
// Visits cross the bridge to SQLite as one JSON text, since each statement and row has a cost.

const TEXT_COLUMNS = [
  'id',
  'placeId',
  'placeName',
  'locality',
  'visitedAt',
  'day',
  'takeaway',
  'style',
  'era',
];
const JSON_COLUMNS = ['otherTakeaways', 'editedAt'];
const COLUMNS = [...TEXT_COLUMNS, ...JSON_COLUMNS];

const AS_JSON = `json_object(
  ${TEXT_COLUMNS.map((column) => `'${column}', ${column}`)},
  ${JSON_COLUMNS.map((column) => `'${column}', json(${column})`)}
)`;
const WRITE_VISITS = `INSERT OR REPLACE INTO Visit (${COLUMNS})
  SELECT ${COLUMNS.map((column) => `value ->> '${column}'`)} FROM json_each(?)`;

/** Visits, latest first, that meet an SQL condition. */
export async function selectVisits(database, { where = '1', params = [], limit = -1 } = {}) {
  const { visits } = await database.getFirstAsync(
    `SELECT json_group_array(${AS_JSON}) AS visits FROM (
       SELECT * FROM Visit WHERE ${where} ORDER BY day DESC, visitedAt DESC, placeId DESC LIMIT ?
     )`,
    [...params, limit],
  );
  return JSON.parse(visits).map((visit) => ({ ...visit, superseded: [] }));
}

/** Each visit replaces any other with its id, or with its place and day: merge those first. */
export const writeVisits = (database, visits) =>
  database.runAsync(WRITE_VISITS, [JSON.stringify(visits)]);

export const removeVisits = (database, ids) =>
  database.runAsync('DELETE FROM Visit WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);

export const countVisits = (database) =>
  database.getFirstAsync(
    `SELECT count(*) AS visits, count(DISTINCT placeId) AS places,
       count(DISTINCT style) AS styles, count(DISTINCT era) AS eras FROM Visit`,
  );
