import { breaksBefore, keyOf } from './keys.js';
import { completionsOf, formsOf, joinInitials, wordsOf } from '../../../domain/search/words.js';

const SHORTEST_TEXT = 2;
// Longer than any name or address together with its town.
const LONGEST_TEXT = 400;
const MOST_WORDS = 60;
// Shared among the readings of a text, which multiply with each ambiguous word.
const WORD_BUDGET = 240;

// The register is written in the Latin alphabet; folding would drop these words and keep the rest.
const OTHER_ALPHABETS = /[\u0370-\u1cff\u3040-\ud7ff]/;

/** Whether enough has been typed to search for. */
export const isLongEnough = (text) => text.trim().length >= SHORTEST_TEXT;

/** A typed word, with the indexed words that it may stand for. */
export const wholeWord = (text) => ({ text, forms: formsOf(text), isOpen: false });

/** The last typed word, which may be unfinished: it also matches whatever begins with it. */
export function openWord(text, { isFirst = false } = {}) {
  const completions = isFirst && text.length < 3 ? [] : completionsOf(text);
  const forms = new Set([...formsOf(text), ...completions]);
  return { text, forms: [...forms].filter((form) => !form.startsWith(text)), isOpen: true };
}

/** The words to search for; none if the text cannot match anything. */
export function parseQuery(text) {
  const trimmed = text.trim();
  if (!isLongEnough(trimmed) || trimmed.length > LONGEST_TEXT) return [];
  if (OTHER_ALPHABETS.test(trimmed)) return [];
  const words = wordsOf(trimmed);
  if (words.length > MOST_WORDS || words.join('').length < SHORTEST_TEXT) return [];
  return words.map((word, index) =>
    index < words.length - 1 ? wholeWord(word) : openWord(word, { isFirst: index === 0 }),
  );
}

/** The same words, taken as finished. */
export const finished = (words) => words.map((word) => (word.isOpen ? wholeWord(word.text) : word));

/** The words with `count` of them, from `index`, exchanged for one. */
export const replaced = (words, index, word, count = 1) => [
  ...words.slice(0, index),
  word,
  ...words.slice(index + count),
];

/** Every way to read the words, as lists of indexed words. */
function spellingsOf(words) {
  let spellings = [[]];
  for (const { forms } of words) {
    if (forms.length === 1) {
      for (const spelling of spellings) spelling.push(forms[0]);
    } else {
      spellings = spellings
        .flatMap((spelling) => forms.map((form) => [...spelling, ...form.split(' ')]))
        .slice(0, WORD_BUDGET / words.length);
    }
  }
  return spellings;
}

/** The keys of the names and addresses that the words spell out in full. */
export function wholeKeys(words) {
  const keys = spellingsOf(words).map(keyOf);
  const hasArticle = words[0].text === 'the' && words.length > 1;
  return hasArticle ? keys.concat(wholeKeys(words.slice(1))) : keys;
}

function toStart(spelling, isOpen) {
  const { key, breaks } = keyOf(spelling);
  const mask = breaksBefore(isOpen ? key.length : key.length + 1);
  return [key, mask, breaks % (mask + 1), Number(isOpen)];
}

/** `[key, mask, breaks, isOpen]` for each way in which a name may begin with the words. */
export function keyStarts(words) {
  const last = words[words.length - 1];
  const starts = [];
  const add = (spelling, isOpen) => {
    starts.push(toStart(spelling, isOpen));
    const joined = joinInitials(spelling);
    if (joined.length === spelling.length) return;
    starts.push(toStart(joined, isOpen && joined[joined.length - 1] === last.text));
  };
  if (last.isOpen) {
    for (const spelling of spellingsOf(words.slice(0, -1))) add([...spelling, last.text], true);
  }
  for (const spelling of spellingsOf(words)) add(spelling, false);
  return starts;
}
