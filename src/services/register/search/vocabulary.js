import { distance } from 'fastest-levenshtein';
import QuickLRU from 'quick-lru';
import { END } from '../../../domain/search/keys.js';
import { slipsIn } from '../../../domain/search/slips.js';

const LETTERS = JSON.stringify([...'abcdefghijklmnopqrstuvwxyz']);

export const MOST_ENDINGS = 40;
const WORDS_REMEMBERED = 8;

// Rows come back as one JSON text, since each row and column crosses the phone's bridge singly.
const selecting = (from) =>
  `SELECT json_group_array(json_array(word, uses, fields)) AS entries FROM ${from}`;

const KNOWN = selecting('json_each(?) AS typed CROSS JOIN SearchWord ON word = typed.value');

// With a bare parameter as a bound, SQLite would plan the statement anew for each value.
const BEGINNING_WITH = selecting(
  `(SELECT * FROM SearchWord WHERE word > ? || '' AND word < ? || '' LIMIT ${MOST_ENDINGS + 1})`,
);

const SLIPS = `
  WITH gap AS MATERIALIZED (SELECT value ->> 0 AS head, value ->> 1 AS tail FROM json_each(?))
  SELECT head || letter.value || tail AS text FROM json_each('${LETTERS}') AS letter CROSS JOIN gap
  UNION ALL SELECT value FROM json_each(?)`;

const ONE_SLIP_AWAY = selecting(`(${SLIPS}) CROSS JOIN SearchWord ON word = text`);

const BEGINNING_WITH_SLIP = selecting(`(
  SELECT DISTINCT word, uses, fields FROM (${SLIPS})
  CROSS JOIN SearchWord ON word >= text AND word < text || '${END}'
  ORDER BY uses DESC, word LIMIT ${MOST_ENDINGS})`);

const ABOUT_AS_LONG = `
  SELECT json_group_array(word) AS entries FROM SearchWord
  WHERE word >= ? || '' AND word < ? || '' AND abs(length(word) - ?) <= 2`;

const select = (register, sql, params) => JSON.parse(register.get(sql, params).entries);
const wordsOnly = (entries) => [...new Set(entries.map(([word]) => word))];

/** Those of the words that the register has, each as `[word, uses, fields]`, by word. */
export const knownAmong = (register, words) =>
  new Map(select(register, KNOWN, [JSON.stringify(words)]).map((entry) => [entry[0], entry]));

/** The first of the longer words that begin with `start`, each as `[word, uses, fields]`. */
export const wordsBeginning = (register, start) =>
  select(register, BEGINNING_WITH, [start, start + END]);

/** A slip is typed once and then searched for again with every later keystroke. */
function remembered(findWords) {
  const byRegister = new WeakMap();
  return (register, word) => {
    if (!byRegister.has(register))
      byRegister.set(register, new QuickLRU({ maxSize: WORDS_REMEMBERED }));
    const found = byRegister.get(register);
    if (!found.has(word)) found.set(word, findWords(register, word));
    return found.get(word);
  };
}

/** The register's words that are one letter added, dropped, changed or swapped away from `word`. */
export const wordsOneSlipFrom = remembered((register, word) => {
  const { gaps, rearranged } = slipsIn(word);
  const params = [[[word, ''], ...gaps], rearranged].map((list) => JSON.stringify(list));
  return wordsOnly(select(register, ONE_SLIP_AWAY, params)).filter((each) => each !== word);
});

/** The commonest words that begin one slip away from `start`. Its last letter has to confirm it. */
export function wordsBegunWithSlip(register, start) {
  const { gaps, rearranged } = slipsIn(start, start.length - 1);
  const params = [gaps, rearranged].map((list) => JSON.stringify(list));
  return wordsOnly(select(register, BEGINNING_WITH_SLIP, params));
}

/** The words two letters added, dropped or changed away from `word`, among those that start alike. */
export const wordsTwoSlipsFrom = remembered((register, word) => {
  const start = word.slice(0, 2);
  const params = [start, start + END, word.length];
  return select(register, ABOUT_AS_LONG, params).filter((each) => distance(each, word) === 2);
});
