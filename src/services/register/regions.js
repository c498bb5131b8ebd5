import { NO_TOWN_LABEL, STATE_NAMES } from '../../data/states.js';
import { countyName } from '../../domain/browse/counties.js';
import { areasOf } from '../../domain/search/topics/areas.js';
import { filterCondition, hasFilters } from './filters.js';
import { readSummaries } from './places.js';

// A region is `{}` for the whole country, or `{ stateCode }` with or without a `city` or `county`.
// A blank city or county stands for the places that have none, or several.
const COLUMNS = {
  stateCode: 'Place.stateCode',
  kind: 'Place.kind',
  city: 'Place.city',
  county: "ifnull(Place.county, '') COLLATE NOCASE",
};

/** A region's places that pass the filters, as a condition on Place: `{ sql, params }`. */
function regionCondition(region, filters) {
  const { sql, params } = filterCondition(filters);
  return {
    sql: [...Object.keys(region).map((level) => `${COLUMNS[level]} = ?`), sql].join(' AND '),
    params: [...Object.values(region), ...params],
  };
}

/** Places with these reference numbers, as the FROM of a query. Its parameter is their JSON. */
const AMONG_IDS = 'json_each(?) AS wanted CROSS JOIN Place ON Place.id = wanted.value';

const COUNTED = {
  city: 'SELECT city AS key, count FROM RegionCount WHERE stateCode = ? AND city IS NOT NULL',
  county: 'SELECT county AS key, count FROM CountyCount WHERE stateCode = ?',
};

function countPlaces(register, level, region, filters) {
  const { sql, params } = regionCondition(region, filters);
  if (!region.stateCode && !filters.style) {
    return register.all(
      `SELECT ${level} AS key, sum(count) AS count FROM StateTally AS Place WHERE ${sql} GROUP BY 1`,
      params,
    );
  }
  if (level in COUNTED && !hasFilters(filters)) return register.all(COUNTED[level], params);
  // The plus stops SQLite from walking the town index, which visits rows in a slow, scattered order.
  return register.all(
    `SELECT +${COLUMNS[level]} AS key, count(*) AS count FROM Place WHERE ${sql} GROUP BY 1`,
    params,
  );
}

function countVisited(register, level, region, filters, visitedIds) {
  if (visitedIds.length === 0) return new Map();
  const { sql, params } = regionCondition(region, filters);
  const rows = register.all(
    `SELECT ${COLUMNS[level]} AS key, count(*) AS count FROM ${AMONG_IDS} WHERE ${sql} GROUP BY 1`,
    [JSON.stringify(visitedIds), ...params],
  );
  return new Map(rows.map(({ key, count }) => [key.toLowerCase(), count]));
}

/**
 * The parts of a region as `{ key, total, visited, count }`, where `count` is what the list shows.
 * Hidden places are subtracted, which is far quicker than counting all the others.
 */
function listParts(register, level, region, { hiddenIds, ...filters }, visitedIds) {
  const visitedIn = countVisited(register, level, region, filters, hiddenIds ?? visitedIds);
  return countPlaces(register, level, region, filters).map(({ key, count: total }) => {
    const visited = visitedIn.get(key.toLowerCase()) ?? 0;
    return { key, total, visited, count: hiddenIds ? total - visited : total };
  });
}

export const listStates = (register, filters, visitedIds = []) =>
  listParts(register, 'stateCode', {}, filters, visitedIds).map(({ key, ...counts }) => ({
    stateCode: key,
    name: STATE_NAMES[key],
    ...counts,
  }));

const stateWords = (stateCode) => `${STATE_NAMES[stateCode]} ${stateCode}`;

export const listTowns = (register, stateCode, filters, visitedIds = []) =>
  listParts(register, 'city', { stateCode }, filters, visitedIds).map(({ key, ...counts }) => ({
    city: key,
    name: key || NO_TOWN_LABEL,
    within: stateWords(stateCode),
    ...counts,
  }));

export const listCounties = (register, stateCode, filters, visitedIds = []) =>
  listParts(register, 'county', { stateCode }, filters, visitedIds).map(({ key, ...counts }) => ({
    county: key,
    name: countyName(key, stateCode),
    within: [stateWords(stateCode), ...areasOf(key, stateCode)].join(' '),
    ...counts,
  }));

const linked = (name) => (name === NO_TOWN_LABEL ? '' : name);

/** The `city` that a link's town stands for, whatever its letter case, or null. */
export const findCity = (register, stateCode, name) =>
  register.get('SELECT city FROM RegionCount WHERE stateCode = ? AND city = ? COLLATE NOCASE', [
    stateCode,
    linked(name),
  ])?.city ?? null;

export const findCounty = (register, stateCode, name) =>
  register.get('SELECT county FROM CountyCount WHERE stateCode = ? AND county = ?', [
    stateCode,
    linked(name),
  ])?.county ?? null;

export function listRegionPlaces(register, region, filters) {
  const { sql, params } = regionCondition(region, filters);
  return readSummaries(register, `FROM Place WHERE ${sql}`, params);
}

/** How many of a region's places have each `kind` or each `style`, as `{ [field], count }`. */
export function tallyRegion(register, region, filters, field) {
  if (field === 'kind') {
    const kinds = listParts(register, 'kind', region, filters, []);
    return kinds.map(({ key, count }) => ({ kind: key, count }));
  }
  const { sql, params } = regionCondition(region, filters);
  return register.all(
    region.stateCode
      ? `SELECT style, count(*) AS count FROM Place WHERE ${sql} GROUP BY 1`
      : `SELECT value AS style, count(*) AS count FROM PlaceTag CROSS JOIN Place ON rank = placeRank
        WHERE field = 'style' AND ${sql} GROUP BY value`,
    params,
  );
}
