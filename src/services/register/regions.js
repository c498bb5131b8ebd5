import { NO_TOWN_LABEL } from '../../data/states.js';
import { filterCondition, hasFilters } from './filters.js';
import { SUMMARY_COLUMNS, toSummary } from './places.js';

/** States and territories as `{ stateCode, name, count }`. */
export function listStates(register, filters) {
  const { sql, params } = filterCondition(filters);
  // The plus stops SQLite from walking the town index, which visits rows in a slow, scattered order.
  const counted = filters.style
    ? 'count(*) AS count FROM'
    : 'sum(count) AS count FROM StateTally AS';
  return register.all(
    `SELECT stateCode, state AS name, ${counted} Place WHERE ${sql} GROUP BY +stateCode`,
    params,
  );
}

/** A state's towns as `{ city, name, count }`. The blank city is named "Multiple/unspecified". */
export function listTowns(register, stateCode, filters) {
  const { sql, params } = filterCondition(filters);
  const query = hasFilters(filters)
    ? `SELECT city, count(*) AS count FROM Place WHERE stateCode = ? AND ${sql} GROUP BY city`
    : 'SELECT city, count FROM RegionCount WHERE stateCode = ? AND city IS NOT NULL';
  return register
    .all(query, [stateCode, ...params])
    .map((town) => ({ ...town, name: town.city || NO_TOWN_LABEL }));
}

/** The `city` that a link's town stands for, whatever its letter case, or null. */
export function findCity(register, stateCode, townName) {
  const row = register.get(
    'SELECT city FROM RegionCount WHERE stateCode = ? AND city = ? COLLATE NOCASE',
    [stateCode, townName === NO_TOWN_LABEL ? '' : townName],
  );
  return row && row.city;
}

export function listTownPlaces(register, stateCode, city, filters) {
  const { sql, params } = filterCondition(filters);
  return register
    .all(`SELECT ${SUMMARY_COLUMNS} FROM Place WHERE stateCode = ? AND city = ? AND ${sql}`, [
      stateCode,
      city,
      ...params,
    ])
    .map(toSummary);
}
