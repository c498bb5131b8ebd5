// The only file that knows how a visit is laid out in the user database. Its takeaways are the
// lines of one column, and its `superseded` list, which few visits have, is a row of Setting.
import { takeawayFields, takeawaysOf } from '../../utils/takeaways.js';

const COLUMNS = [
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
const SUPERSEDED = 'superseded:';

// Visits cross the bridge to SQLite as one JSON text, since each statement and row has a cost.
const AS_JSON = `json_object(
  ${COLUMNS.map((column) => `'${column}', ${column}`)},
  'superseded', json(coalesce((SELECT json FROM Setting WHERE name = '${SUPERSEDED}' || id), '[]'))
)`;
const WRITE_VISITS = `INSERT OR REPLACE INTO Visit (${COLUMNS})
  SELECT ${COLUMNS.map((column) => `value ->> '${column}'`)} FROM json_each(?)`;
const WRITE_SUPERSEDED = `INSERT OR REPLACE INTO Setting
  SELECT '${SUPERSEDED}' || (value ->> 0), value -> 1 FROM json_each(?)`;
const DROP_ORPHANS = `DELETE FROM Setting WHERE name GLOB '${SUPERSEDED}*'
  AND substr(name, ${SUPERSEDED.length + 1}) NOT IN (SELECT id FROM Visit)`;

const toRow = (visit) => ({ ...visit, takeaway: takeawaysOf(visit).join('\n') });
const fromRow = (row) => Object.assign(row, takeawayFields(row.takeaway.split('\n')));

/** Visits, latest first, that meet an SQL condition. */
export async function selectVisits(
  database,
  { where = '1', params = [], limit = -1, offset = 0 } = {},
) {
  const { visits } = await database.getFirstAsync(
    `SELECT json_group_array(${AS_JSON}) AS visits FROM (
       SELECT * FROM Visit WHERE ${where}
       ORDER BY day DESC, visitedAt DESC, placeId DESC LIMIT ? OFFSET ?
     )`,
    [...params, limit, offset],
  );
  return JSON.parse(visits).map(fromRow);
}

/** Each visit replaces any other with its id, or with its place and day: merge those first. */
export async function writeVisits(database, visits) {
  const lists = visits
    .filter(({ superseded }) => superseded.length > 0)
    .map(({ id, superseded }) => [id, superseded]);
  await database.runAsync(WRITE_VISITS, [JSON.stringify(visits.map(toRow))]);
  await database.runAsync(WRITE_SUPERSEDED, [JSON.stringify(lists)]);
}

export async function removeVisit(database, id) {
  await database.runAsync('DELETE FROM Visit WHERE id = ?', [id]);
  await database.runAsync(DROP_ORPHANS);
}

export const countVisits = (database) =>
  database.getFirstAsync(
    `SELECT count(*) AS visits, count(DISTINCT placeId) AS places,
       count(DISTINCT style) AS styles, count(DISTINCT era) AS eras FROM Visit`,
  );
