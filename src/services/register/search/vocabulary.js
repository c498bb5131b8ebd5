import { END } from './keys.js';

const LETTERS = JSON.stringify([...'abcdefghijklmnopqrstuvwxyz']);

// Starts up to this long have an FTS prefix index.
export const LONGEST_INDEXED_START = 3;
const MOST_ENDINGS = 50;
const MANY_USES = 2000;

const WORDS_FROM = `
  SELECT json_group_array(word) AS words, total(uses) AS uses
  FROM (SELECT * FROM SearchWord WHERE word >= ? AND word < ? LIMIT ${MOST_ENDINGS + 1})`;

const KNOWN = `
  SELECT json_group_array(word) AS words
  FROM json_each(?) AS typed CROSS JOIN SearchWord ON word = typed.value`;

const USES = 'SELECT uses FROM SearchWord WHERE word = ?';

const FILLING_GAPS = `
  WITH gap AS MATERIALIZED (SELECT value ->> 0 AS head, value ->> 1 AS tail FROM json_each(?))
  SELECT json_group_array(word) AS words FROM json_each('${LETTERS}') AS letter
  CROSS JOIN gap CROSS JOIN SearchWord ON word = head || letter.value || tail`;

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

/** The register's words that are one letter added, dropped, changed or swapped away from `word`. */
export function wordsOneSlipFrom(register, word) {
  const gaps = [[word, '']];
  const rearranged = [];
  for (let index = 0; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    gaps.push([head, word[index] + tail], [head, tail]);
    rearranged.push(head + tail, head + tail.slice(0, 1) + word[index] + tail.slice(1));
  }
  const found = new Set([
    ...knownAmong(register, rearranged),
    ...selectWords(register, FILLING_GAPS, [JSON.stringify(gaps)]),
  ]);
  found.delete(word);
  return [...found];
}
