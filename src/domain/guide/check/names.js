import { stemmer } from 'stemmer';
import { ABBREVIATIONS } from '../../words/abbreviations.js';
import { isContentWord, isMisprintOf } from './words.js';

const CAPITALISED = /^[A-ZÀ-Þ]./;
const POSSESSIVE = /['’]s$/;
const AFTER_A_NAME = /^(?:[a-z]{2,}ed|built|drew|bought|sold|made|was|had|and)$/;
const COMMON_NOUN = /(?:ship|tion|ment|ing|ity|ance|ence|ers|ors|ants|ents|ly|ed|work)$/;

const bare = (word) => (POSSESSIVE.test(word.raw) ? { ...word, key: word.key.slice(0, -1) } : word);

/** Any word can open a sentence with a capital, so there it must also behave like a name. */
function opensAsName(word, next) {
  if (!next || COMMON_NOUN.test(word.key)) return false;
  return POSSESSIVE.test(word.raw) || /^[A-Z]/.test(next.raw) || AFTER_A_NAME.test(next.raw);
}

/** The proper names in some words, each as a list of words, less any initials. */
export function namesIn(words) {
  const names = [];
  let name = null;
  words.forEach((word, index) => {
    const isFirst = words[index - 1]?.sentence !== word.sentence;
    if (isFirst || /[,;:]/.test(word.gap)) name = null;
    if (/^[A-Z]$/.test(word.raw)) return;
    const isName =
      CAPITALISED.test(word.raw) &&
      isContentWord(word) &&
      (!isFirst || opensAsName(word, words[index + 1]));
    if (!isName) name = null;
    else if (name) name.push(bare(word));
    else names.push((name = [bare(word)]));
  });
  return names;
}

const isShortFor = (short, long) => ABBREVIATIONS.get(short)?.includes(long);

/** Whether an indexed source has a word, even split in two, misprinted, shortened or plural. */
export function hasWord({ words, letters, wordAt }, key) {
  for (let at = letters.indexOf(key); at >= 0; at = letters.indexOf(key, at + 1)) {
    if (wordAt.has(at) && wordAt.has(at + key.length)) return true;
  }
  const stem = stemmer(key);
  const isSpelling = (other) =>
    isShortFor(other, key) ||
    isShortFor(key, other) ||
    isMisprintOf(key, other) ||
    (other[0] === key[0] && stemmer(other) === stem);
  return words.some((word) => isSpelling(word.key));
}
