/**
 * A term of the index is a word behind a letter that says where it stands. FTS columns would do
 * the same with twice the space, and every query would have to read all of them.
 */
export const FIELD = {
  name: 'n',
  /** Address, town, state, architect and the names in a summary. */
  other: 'o',
  county: 'k',
  architect: 'b',
  topic: 't',
};

export const MOST_FAME = 7;
export const RANK_BITS = 21;

/** A place's row in the index. The best known come first, and SQL reads fame and rank off it. */
export const entryId = (rank, fame) => ((MOST_FAME - fame) << RANK_BITS) + rank;
export const rankOfEntry = (id) => id % 2 ** RANK_BITS;
export const fameOfEntry = (id) => 1 - (id >> RANK_BITS) / MOST_FAME;

/** Most names are stored as this makes them, and need no row of their own. */
export const plainName = (name) => name.toLowerCase().replaceAll('.', '');

// Folded words hold only a-z and 0-9, and FTS operators are upper case, so none is ever syntax.
export const anyOf = (expressions) => `(${expressions.join(' OR ')})`;
export const allOf = (expressions) => `(${expressions.join(' AND ')})`;

function meaningExpression({ words, fieldsOf }, fields) {
  const parts = [];
  for (let index = 0; index < words.length; index += 1) {
    const terms = [];
    for (const field of fieldsOf[index])
      if (fields.includes(field)) terms.push(field + words[index]);
    if (terms.length === 0) return null;
    parts.push(terms.length === 1 ? terms[0] : anyOf(terms));
  }
  return parts.length === 1 ? parts[0] : allOf(parts);
}

/** An FTS query for the places that account for one typed word in the fields; null if none can. */
export function termExpression({ meanings, starts }, fields, leastQuality = 0) {
  const options = new Set();
  for (const meaning of meanings) {
    if (meaning.quality >= leastQuality) options.add(meaningExpression(meaning, fields));
  }
  for (const start of starts) for (const field of fields) options.add(`${field}${start}*`);
  options.delete(null);
  return options.size === 0 ? null : anyOf([...options]);
}

/** An FTS query for the places that account for all of the typed words; null if none can. */
export function everyTermExpression(terms, fields, leastQuality) {
  const parts = terms.map((term) => termExpression(term, fields, leastQuality));
  return parts.length === 0 || parts.includes(null) ? null : allOf([...new Set(parts)]);
}
