import {
  ABBREVIATIONS,
  COMPASS_POINTS,
  LEADING_MEANINGS,
  spelledOut,
} from '../words/abbreviations.js';
import { ORDINALS, SPACED_NUMBER } from '../words/numbers.js';
import { foldText } from '../../utils/fold.js';

const ORDINAL_IN_FIGURES = /^(\d\d?)(?:st|nd|rd|th)$|^(\d?[23])d$/;
const UNFINISHED_ORDINAL = /^(\d\d?)[snrt]?$/;
const JOINED_NUMBER = /\bno(\d)/g;
const SPACED_COMPASS_POINT = /(^| )([ns]) ([ew])(?= |$)/g;

/** Left out of the word index, so that typing them or not makes no difference. */
export const isFiller = (word) => word === 'the' || word === 'and';

export const hasDigit = (word) => /\d/.test(word);

/** The words of a text as they are spelled, folded. */
export function foldedWords(text) {
  const folded = foldText(text);
  if (!folded) return [];
  const joined = folded.includes('ty ') ? folded.replace(SPACED_NUMBER, '$1$2') : folded;
  return (joined.includes('no') ? joined.replace(JOINED_NUMBER, 'no $1') : joined).split(' ');
}

function spellOrdinal(word) {
  const figures = word < 'a' && ORDINAL_IN_FIGURES.exec(word);
  return (figures && ORDINALS[(figures[1] ?? figures[2]) - 1]) || word;
}

/** The one spelling under which a word is indexed wherever it stands. */
function standardWord(word) {
  const meanings = ABBREVIATIONS.get(word);
  return meanings?.length === 1 ? meanings[0] : spellOrdinal(word);
}

/** The words of a name, town or address as the index holds them. */
export function indexedWords(text, { isAddress = false } = {}) {
  let words = foldedWords(text);
  if (isAddress && words.length > 0) {
    words = words
      .join(' ')
      .replace(SPACED_COMPASS_POINT, '$1$2$3')
      .split(' ')
      .map((word, index, all) => (all[index - 1] !== 'u' && COMPASS_POINTS.get(word)?.[0]) || word);
  }
  return words.map(
    (word, index) => (index === 0 && LEADING_MEANINGS.get(word)?.[0]) || standardWord(word),
  );
}

/** Each run of single letters as one word: "u s s maine" gives "uss maine". */
export function joinInitials(words) {
  const joined = [];
  words.forEach((word, index) => {
    const continuesRun = isInitial(word) && index > 0 && isInitial(words[index - 1]);
    joined.push(continuesRun ? joined.pop() + word : word);
  });
  return joined;
}

export const isInitial = (word) => word.length === 1 && word >= 'a';

// Every spelling with the indexed words that it may stand for: "saint" may be indexed as "st".
const FORMS = new Map();
const addForms = (word, forms) =>
  FORMS.set(word, [...new Set([...(FORMS.get(word) ?? []), ...forms])]);
for (const [short, meanings] of ABBREVIATIONS) {
  const isAmbiguous = meanings.length > 1;
  addForms(short, isAmbiguous ? [short, ...meanings] : meanings);
  if (isAmbiguous) meanings.forEach((meaning) => addForms(meaning, [meaning, short]));
}
for (const [short, meanings] of COMPASS_POINTS) addForms(short, [short, ...meanings]);

/** Every word that is stored under another spelling. */
export const SPELLINGS = [...FORMS.keys()];

/** The indexed words that a typed word may stand for. */
export const formsOf = (word) => FORMS.get(word) ?? [spellOrdinal(word)];

// The same for the start of a spelling: "stre" may be on its way to "st", and "blv" to "boulevard".
const COMPLETIONS = new Map();
for (const [spelling, forms] of FORMS) {
  for (let length = 2; length < spelling.length; length += 1) {
    const start = spelling.slice(0, length);
    COMPLETIONS.set(start, [...(COMPLETIONS.get(start) ?? []), ...forms]);
  }
}

/** The indexed words that a half-typed word may be on its way to, however they begin. */
export function completionsOf(start) {
  const ordinal = start < 'a' && ORDINALS[UNFINISHED_ORDINAL.exec(start)?.[1] - 1];
  return ordinal ? [ordinal] : (COMPLETIONS.get(start) ?? []);
}

/** The words of a text as they are stored and scored: no fillers, and initials run together. */
export const storedWords = (text, options) =>
  joinInitials(indexedWords(text, options)).filter((word) => !isFiller(word));

/** Folded words as the one key under which a town or topic is looked up. */
export const phraseKey = (words) =>
  joinInitials(words.filter((word) => !isFiller(word)))
    .map((word) => spelledOut(spellOrdinal(word)))
    .join(' ');

/** What a word may be the plural or possessive of. */
export function singularsOf(word) {
  if (word.length < 4 || !word.endsWith('s') || word.endsWith('ss')) return [];
  const bare = word.slice(0, -1);
  if (word.endsWith('ies')) return [`${word.slice(0, -3)}y`, bare];
  return /(ch|sh|s|x)es$/.test(word) ? [word.slice(0, -2), bare] : [bare];
}

export function pluralOf(word) {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(ch|sh|s|x)$/.test(word) ? `${word}es` : `${word}s`;
}
