import { distance } from 'fastest-levenshtein';
import { END } from './keys.js';

const LETTERS = JSON.stringify([...'abcdefghijklmnopqrstuvwxyz']);

// Starts up to this long have an FTS prefix index.
export const LONGEST_INDEXED_START = 3;
const MOST_ENDINGS = 50;
const MANY_USES = 2000;
export const COMMON_WORD_USES = 20;

const WORDS_FROM = `
  SELECT json_group_array(word) AS words, total(uses) AS uses
  FROM (SELECT * FROM SearchWord WHERE word >= ? AND word < ? LIMIT ${MOST_ENDINGS + 1})`;

const KNOWN = `
  SELECT json_group_array(word) AS words
  FROM json_each(?) AS typed CROSS JOIN SearchWord ON word = typed.value`;

const USES = 'SELECT uses FROM SearchWord WHERE word = ?';

const FILLED_GAPS = `
  WITH gap AS MATERIALIZED (SELECT value ->> 0 AS head, value ->> 1 AS tail FROM json_each(?))
  SELECT head || letter.value || tail AS text FROM json_each('${LETTERS}') AS letter CROSS JOIN gap`;

const FILLING_GAPS = `
  SELECT json_group_array(word) AS words FROM (${FILLED_GAPS}) CROSS JOIN SearchWord ON word = text`;

const BEGINNING_WITH_SLIPS = `
  SELECT json_group_array(word) AS words FROM (
    SELECT DISTINCT word, uses FROM (${FILLED_GAPS} UNION ALL SELECT value FROM json_each(?))
    CROSS JOIN SearchWord ON word >= text AND word < text || '${END}'
    ORDER BY uses DESC, word LIMIT ${MOST_ENDINGS})`;

const ABOUT_AS_LONG = `
  SELECT json_group_array(word) AS words FROM SearchWord
  WHERE word >= ? AND word < ? AND abs(length(word) - ?) <= 2`;

const selectWords = (register, sql, params) => JSON.parse(register.get(sql, params).words);

/** Whether any of the register's words begins with `start`. */
export const beginsAWord = (register, start) =>
  register.get(WORDS_FROM, [start, start + END]).uses > 0;

/** How many places use a word. */
export const usesOf = (register, word) => register.get(USES, [word])?.uses ?? 0;

/** Those of the words that the register uses. */
export const knownAmong = (register, words) =>
  new Set(selectWords(register, KNOWN, [JSON.stringify(words)]));

/**
 * Lists the `endings` of an unfinished last word that many places use. FTS can skip through the
 * places of a listed word, but reads all 25,000 houses to answer "hous*".
 */
export function withEndings(register, words) {
  const last = words[words.length - 1];
  if (!last.isOpen || last.text.length <= LONGEST_INDEXED_START) return words;
  const found = register.get(WORDS_FROM, [last.text, last.text + END]);
  const endings = JSON.parse(found.words);
  if (found.uses < MANY_USES || endings.length > MOST_ENDINGS) return words;
  return [...words.slice(0, -1), { ...last, endings }];
}

/** What a word becomes with one letter dropped or swapped, and the gaps that one may fill. */
function slipsIn(word, positions) {
  const gaps = [];
  const rearranged = [];
  for (let index = 0; index < positions; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    gaps.push([head, word[index] + tail], [head, tail]);
    rearranged.push(head + tail, head + tail.slice(0, 1) + word[index] + tail.slice(1));
  }
  return { gaps, rearranged };
}

/** The register's words that are one letter added, dropped, changed or swapped away from `word`. */
export function wordsOneSlipFrom(register, word) {
  const { gaps, rearranged } = slipsIn(word, word.length);
  const found = new Set([
    ...knownAmong(register, rearranged),
    ...selectWords(register, FILLING_GAPS, [JSON.stringify([[word, ''], ...gaps])]),
  ]);
  found.delete(word);
  return [...found];
}

/** The commonest words that begin one slip away from `start`. Its last letter has to confirm it. */
export function wordsBegunWithSlip(register, start) {
  const { gaps, rearranged } = slipsIn(start, start.length - 1);
  const params = [gaps, rearranged].map((list) => JSON.stringify(list));
  return selectWords(register, BEGINNING_WITH_SLIPS, params);
}

/** The words two letters added, dropped or changed away from `word`, among those that start alike. */
export function wordsTwoSlipsFrom(register, word) {
  const start = word.slice(0, 2);
  const params = [start, start + END, word.length];
  return selectWords(register, ABOUT_AS_LONG, params).filter((each) => distance(each, word) === 2);
}
