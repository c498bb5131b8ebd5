import { COMMON_WORDS, IDLE_WORDS, SAME_WORDS, TYPE_WORDS } from '../data/nameWords.js';
import { foldText } from './fold.js';

const COMPOUNDS =
  /\b(court|light|meeting|school|farm|power|ware|state|grist|custom)s? (house|mill)\b/g;

function toWord(spelling) {
  const singular = spelling.replace(/(?<=[a-z]{2}[^s])s$/, '');
  return SAME_WORDS.get(spelling) ?? SAME_WORDS.get(singular) ?? singular;
}

/** A name as what it calls the thing (`types`) and which one it is (`marks`). */
export function readName(text) {
  const words = foldText(text.replace(/\(.*?\)/g, ' '))
    .replace(COMPOUNDS, '$1$2')
    .replace('united states', 'us')
    .split(' ')
    .filter((word) => !/^[a-z]?$/.test(word) && !IDLE_WORDS.has(word))
    .map(toWord);
  const unique = [...new Set(words)];
  return {
    types: unique.filter((word) => TYPE_WORDS.has(word)),
    marks: unique.filter((word) => !TYPE_WORDS.has(word)),
  };
}

const includesAll = (words, others) => others.every((word) => words.includes(word));
const areSame = (words, others) => words.length === others.length && includesAll(words, others);

export const isCommonName = ({ marks }) => marks.every((word) => COMMON_WORDS.has(word));

export function compareNames(a, b) {
  if (a.types.length + a.marks.length === 0) return null;
  return areSame(a.marks, b.marks) && areSame(a.types, b.types) ? 'same' : null;
}

export const areNamesakes = (a, b) => compareNames(readName(a), readName(b)) === 'same';
