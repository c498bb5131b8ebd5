import { OTHER_NICKNAMES, REGION_NICKNAMES } from './nicknames.js';
import { LOOSE_SYNONYMS, SYNONYMS } from './synonyms.js';
import {
  completionsOf,
  formsOf,
  hasDigit,
  isFiller,
  isInitial,
  pluralOf,
  singularsOf,
  storedWords,
} from './words.js';
import { CARDINALS } from '../words/numbers.js';
import { wordSet } from '../../utils/wordTables.js';

/** How sure it is that an indexed word is what was meant. From `variant` up, it is the same word. */
export const QUALITY = {
  exact: 1,
  variant: 0.95,
  begun: 0.9,
  synonym: 0.85,
  finished: 0.8,
  loose: 0.6,
  unlikely: 0.25,
};

const LONGEST_PHRASE = 3;
const SHORT_WORDS = wordSet('st mt ft dr la le el de du mc of in at on no co us ss po');
const ROMAN = ['i', 'ii', 'iii', 'iv'];

const PHRASES = new Map();
for (const [table, quality] of [
  [REGION_NICKNAMES, QUALITY.variant],
  [OTHER_NICKNAMES, QUALITY.variant],
  [SYNONYMS, QUALITY.synonym],
  [LOOSE_SYNONYMS, QUALITY.loose],
]) {
  for (const [phrase, texts] of table) {
    const added = texts.map((text) => ({ words: storedWords(text), quality }));
    PHRASES.set(phrase, [...(PHRASES.get(phrase) ?? []), ...added]);
  }
}

const NUMBERS = new Map();
CARDINALS.forEach((word, index) => {
  const spellings = [word, String(index + 1), ...ROMAN.slice(index, index + 1)];
  for (const spelling of spellings.filter((each) => !isInitial(each))) {
    NUMBERS.set(spelling, spellings);
  }
});

for (const spellings of [
  ['hundred', '100'],
  ['thousand', '1000'],
]) {
  for (const spelling of spellings) NUMBERS.set(spelling, spellings);
}

/** The bits of `count` typed words from `index`. */
export const spanOf = (index, count = 1) => (2 ** count - 1) << index;

function variantsOf(word) {
  if (NUMBERS.has(word)) return NUMBERS.get(word).filter((each) => each !== word);
  if (word.length < 3 || hasDigit(word)) return [];
  const singulars = singularsOf(word);
  return singulars.length > 0 ? singulars.flatMap(formsOf) : [pluralOf(word)];
}

/**
 * All that the typed words may stand for, as `{ span, words, quality }`: a text that has every one
 * of `words` accounts for the typed words in `span`. The last typed word may be unfinished.
 */
export function meaningsOf(typed) {
  const meanings = [];
  const addEach = (span, words, quality) => {
    for (const word of words) meanings.push({ span, words: [word], quality });
  };
  typed.forEach((word, index) => {
    const span = spanOf(index);
    const forms = formsOf(word);
    // "mt" and "ct" are states as well as abbreviations.
    addEach(span, forms.includes(word) ? forms : [...forms, word], QUALITY.exact);
    // On its own, "Starbucks" is not Starbuck.
    const isLoneName = typed.length === 1 && !NUMBERS.has(word);
    addEach(span, variantsOf(word), isLoneName ? QUALITY.loose : QUALITY.variant);
    if (index === typed.length - 1 && (index > 0 || word.length > 2)) {
      addEach(span, completionsOf(word), QUALITY.begun);
    }

    let [phrase, joined] = ['', ''];
    for (let count = 1; index + count <= typed.length; count += 1) {
      const next = typed[index + count - 1];
      if (count > LONGEST_PHRASE && !isInitial(next)) break;
      const joinsNumbers = hasDigit(next) && hasDigit(joined);
      phrase += count > 1 ? ` ${next}` : next;
      joined += next;
      for (const meaning of PHRASES.get(phrase) ?? PHRASES.get(singularsOf(phrase)[0]) ?? []) {
        // On its own, "Manhattan" asks for no house that is called New York.
        const isLoneRegion = count === typed.length && REGION_NICKNAMES.has(phrase);
        const quality = isLoneRegion ? QUALITY.synonym : meaning.quality;
        meanings.push({ span: spanOf(index, count), words: meaning.words, quality });
      }
      if (count === 2) {
        // "Portland Head lighthouse" is the Portland Headlight.
        const others = (SYNONYMS.get(next) ?? []).map((other) => word + other);
        addEach(spanOf(index, count), others, QUALITY.synonym);
      }
      if (count > 1 && !joinsNumbers) {
        const quality = joined.length === count ? QUALITY.exact : QUALITY.variant;
        addEach(spanOf(index, count), formsOf(joined), quality);
      }
    }
  });
  return meanings;
}

const mayStandAlone = (half) => half.length > 2 || SHORT_WORDS.has(half);

/** The meanings of a typed word as two words run together. */
export function splitsOf(word, index) {
  const meanings = [];
  for (let cut = 1; cut < word.length; cut += 1) {
    const halves = [word.slice(0, cut), word.slice(cut)];
    const digitsAtCut = hasDigit(word[cut - 1]) + hasDigit(word[cut]);
    if (digitsAtCut === 2 || (digitsAtCut === 0 && !halves.every(mayStandAlone))) continue;
    for (const head of formsOf(halves[0])) {
      for (const tail of formsOf(halves[1])) {
        const words = [head, tail].filter((half) => !isFiller(half));
        meanings.push({ span: spanOf(index), words, quality: QUALITY.variant, isRun: true });
      }
    }
  }
  return meanings.filter(({ words }) => words.length > 0);
}
