import { filterCondition, hasFilters } from '../filters.js';
import { SQUARED_DISTANCE, toPoint } from '../points.js';
import { plainName, RANK_BITS, termExpression } from '../../../domain/search/indexTerms.js';
import { QUALITY } from '../../../domain/search/meanings.js';
import { END } from '../../../domain/search/keys.js';

// A set of places is `{ sql, params }`, selecting `entry`, a row id of the index.

export const RANK_OF_ENTRY = `entry & ${2 ** RANK_BITS - 1}`;
// What one step of fame is worth beside a word's weight, in choosing which places to score.
const FAME_STEP = 0.03;

export const matching = (expression) => ({
  sql: 'SELECT rowid AS entry FROM SearchIndex WHERE SearchIndex MATCH ?',
  params: [expression],
});

/** Places with any name that is one of the keys. */
export const namedExactly = (keys) => ({
  sql: `SELECT DISTINCT entry FROM json_each(?) AS typed
    CROSS JOIN SearchKey ON SearchKey.key = typed.value`,
  params: [JSON.stringify(keys)],
});

/** Places whose own name, as shown or as listed, has one of the starts. Both may, and so come twice. */
export const namedFrom = (starts) => ({
  sql: `SELECT entry FROM json_each(?) AS typed CROSS JOIN SearchKey
    ON SearchKey.key >= typed.value AND SearchKey.key < typed.value || '${END}' WHERE isOwn`,
  params: [JSON.stringify(starts)],
});

/** Places that have any of the typed words, in order of the words' weight. */
export function havingAnyOf(terms, fields) {
  const weighted = terms
    .map((term) => [
      termExpression(term, fields, term.ownUses > 0 ? QUALITY.begun : 0),
      term.weight,
    ])
    .filter(([expression]) => expression);
  return {
    sql: `SELECT SearchIndex.rowid AS entry, sum(term.value ->> 1) AS weight
      FROM json_each(?) AS term CROSS JOIN SearchIndex WHERE SearchIndex MATCH term.value ->> 0
      GROUP BY entry`,
    params: [JSON.stringify(weighted)],
    order: `(entry >> ${RANK_BITS}) * ${FAME_STEP} - weight, entry`,
  };
}

/** The SQL, from FROM on, for the places of a set that pass the filters. */
export function passing(set, filters, { joins = '', readsPlace = false } = {}) {
  const filter = hasFilters(filters) ? filterCondition(filters) : { sql: '1', params: [] };
  const conditions = [filter, set.condition].filter(Boolean);
  const needsPlace = readsPlace || set.condition || hasFilters(filters);
  return {
    sql: `FROM (${set.sql}) ${needsPlace ? `CROSS JOIN Place ON Place.rank = ${RANK_OF_ENTRY}` : ''}
      ${joins} WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}`,
    params: set.params.concat(...conditions.map(({ params }) => params)),
  };
}

/** The first entries of a set that pass the filters: the nearest, or else the best known. */
export function firstOf(register, set, limit, { position, filters }) {
  const joins = position ? `LEFT JOIN PlacePoint ON pointRank = ${RANK_OF_ENTRY}` : '';
  const order = position ? `${SQUARED_DISTANCE} NULLS LAST, entry` : (set.order ?? 'entry');
  const { sql, params } = passing(set, filters, { joins });
  // SQLite plans a statement anew each time that its LIMIT is bound.
  const { entries } = register.get(
    `SELECT json_group_array(entry) AS entries FROM (SELECT entry ${sql} ORDER BY ${order} LIMIT ${limit})`,
    [...params, ...(position ? toPoint(position) : [])],
  );
  return JSON.parse(entries);
}

// Figures are quicker to write and to read than fractions.
const DEGREE = 1e6;

const TEXTS = `
  SELECT json_group_array(json_array(
    entry, name, words, otherWords, addressWords, architectWords, aboutWords, city, county,
    stateCode, CAST(lat * ${DEGREE} AS INTEGER), CAST(lon * ${DEGREE} AS INTEGER), isLandmark)) AS texts
  FROM (SELECT value AS entry FROM json_each(?))
  CROSS JOIN Place ON Place.rank = ${RANK_OF_ENTRY} LEFT JOIN SearchText ON placeRank = Place.rank`;

const toPlace = (row) => ({
  id: row[0],
  name: row[2] ?? plainName(row[1]),
  otherNames: row[3],
  address: row[4],
  architect: row[5],
  about: row[6],
  city: row[7],
  county: row[8],
  stateCode: row[9],
  lat: row[10] && row[10] / DEGREE,
  lon: row[11] && row[11] / DEGREE,
  isLandmark: row[12] === 1,
});

/** What scoring reads of each entry. */
export const textsOf = (register, entries) =>
  entries.length === 0
    ? []
    : JSON.parse(register.get(TEXTS, [JSON.stringify(entries)]).texts).map(toPlace);
