import { END, SOURCE } from './keys.js';
import { finished, wholeKeys } from './query.js';
import { FIELD, lengthTerm, matchExpression } from './terms.js';

// Each function here describes a set of places as `{ sql, params }`, selecting `placeRank`.

const MOST_LOCALITY_WORDS = 7;
const LINKING_WORDS = ['in', 'near', 'at', 'of'];

/** Conditions on which keys to look among. */
export const KEYS = {
  names: `source <= ${SOURCE.otherName}`,
  ownNames: `source = ${SOURCE.name}`,
  addresses: `source = ${SOURCE.address}`,
};

/** Places with a name or address that is one of the keys, and whether it is spaced as typed. */
export const equalTo = (keys, sources) => ({
  sql: `SELECT placeRank, max(breaks = typed.value ->> 'breaks') AS isSpacedAsTyped
    FROM json_each(?) AS typed CROSS JOIN SearchKey ON SearchKey.key = typed.value ->> 'key'
    WHERE ${sources} GROUP BY placeRank`,
  params: [JSON.stringify(keys)],
});

/** Places with a name or address that begins with the words, spaced as typed or in any way. */
export const beginningWith = (starts, sources, { anySpacing = false } = {}) => ({
  sql: `WITH typed AS MATERIALIZED (SELECT value ->> 0 AS start, value ->> 1 AS mask,
      value ->> 2 AS wanted, value ->> 3 AS isOpen FROM json_each(?))
    SELECT DISTINCT placeRank FROM typed
    CROSS JOIN SearchKey ON key >= start AND key < start || '${END}' WHERE ${sources}
    AND ${anySpacing ? '(isOpen OR breaks & ((mask + 1) / 2))' : 'breaks & mask = wanted'}`,
  params: [JSON.stringify(starts)],
});

const matching = (expression) => ({
  sql: 'SELECT rowid AS placeRank FROM SearchIndex WHERE SearchIndex MATCH ?',
  params: [expression],
});

/** Places that have every word, in any order, in one of the fields. */
export const containing = (words, fields) => matching(matchExpression(words, fields));

/** Places in the county whose name ends just before `words[index]`, with the other words anywhere. */
export function inCountyBefore(words, index) {
  const isSpare = ({ text }, at) =>
    at === index || (at < index - 1 && LINKING_WORDS.includes(text));
  const others = words.filter((word, at) => !isSpare(word, at));
  const county = matchExpression([words[index - 1]], [FIELD.county]);
  return matching(`${county} AND ${matchExpression(others, Object.values(FIELD))}`);
}

/** Places whose name is these words in any order, and no others. */
export const namedWithOnly = (words) =>
  matching(
    `${matchExpression(words, [FIELD.name])} AND ${lengthTerm(words.map(({ text }) => text))}`,
  );

export const numbered = (figures) => ({
  sql: 'SELECT rank AS placeRank FROM Place WHERE id = ?',
  params: [figures.padStart(8, '0')],
});

export const numberedFrom = (figures) => ({
  sql: `SELECT rank AS placeRank FROM Place WHERE id >= ? AND id < ?`,
  params: [figures, figures + END],
});

export const eitherOf = (first, second) => ({
  sql: `SELECT placeRank FROM (${first.sql}) UNION SELECT placeRank FROM (${second.sql})`,
  params: [...first.params, ...second.params],
});

const WHOLE_TEXTS = `
  SELECT typed.key AS position, source = ${SOURCE.address} AS isAddress,
    json_group_array(placeRank) AS ranks, min(placeRank) AS lowest, max(placeRank) AS highest
  FROM json_each(?) AS typed CROSS JOIN SearchKey ON SearchKey.key = typed.value
  GROUP BY 1, 2`;

/**
 * The ways to read the words as a whole name or address with a town or state after or before it,
 * longest name first. Each is `{ isAddress, locality, within }`; give it to `locatedIn`.
 */
export function splitOffLocality(register, words) {
  const whole = finished(words);
  const keys = [];
  const localities = [];
  const add = (text, locality) => {
    for (const { key } of wholeKeys(text)) {
      keys.push(key);
      localities.push(locality);
    }
  };
  for (let count = 1; count < words.length && count <= MOST_LOCALITY_WORDS; count += 1) {
    const after = words.slice(-count);
    const isLinked = count > 1 && LINKING_WORDS.includes(after[0].text);
    add(whole.slice(0, -count), isLinked ? after.slice(1) : after);
    add(whole.slice(count), words.slice(0, count));
  }
  if (keys.length === 0) return [];
  return register
    .all(WHOLE_TEXTS, [JSON.stringify(keys)])
    .map(({ position, isAddress, lowest, highest, ranks }) => ({
      isAddress: isAddress === 1,
      locality: localities[position],
      within: [lowest, highest, ranks],
    }));
}

/** Those of a split's places whose town or state has the words. */
export const locatedIn = (locality, within) => ({
  sql: `SELECT rowid AS placeRank FROM SearchIndex WHERE SearchIndex MATCH ?
    AND rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
    AND +rowid IN (SELECT value FROM json_each(?))`,
  params: [matchExpression(locality, [FIELD.locality]), ...within],
});
