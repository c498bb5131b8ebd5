import { finished, replaced } from './query.js';
import { TIERS } from './tiers.js';
import {
  COMMON_WORD_USES,
  usesOf,
  wordsBegunWithSlip,
  wordsOneSlipFrom,
  wordsTwoSlipsFrom,
} from './vocabulary.js';
import { formsOf, hasDigit } from '../../../domain/search/words.js';

// Each generator here yields rounds of repairs, as `repairsOf` does.

const MOST_SLIPS = 2;
const SHORTEST_SLIP = 3;
const LONGEST_SLIP = 24;
const SHORTEST_DOUBLE_SLIP = 6;

// "Fort amber" is too little to go on: it is one slip from the start of Fort Amherst.
const SHORTEST_UNFINISHED_SLIP = 5;
const SHORTEST_TEXT_WITH_UNFINISHED_SLIP = 12;

// Almost any short word is one slip from some name, so a word on its own has to be long.
const SHORTEST_LONE_SLIP = 5;
const SHORTEST_LONE_SLIP_IN_LONGER_NAME = 7;

// In so short a search, a common word is meant: "winter palace" is no slip.
const FEW_WORDS = 2;
const RARE_WORD_USES = 5;

const mayBeSlip = ({ text }) =>
  text.length >= SHORTEST_SLIP && text.length <= LONGEST_SLIP && !hasDigit(text);

/** The word as any of those that it may be a slip for, or null if there are none. */
function corrected(register, { text }, findWords = wordsOneSlipFrom) {
  const corrections = findWords(register, text).filter((word) => !hasDigit(word));
  if (corrections.length === 0) return null;
  return { text, forms: [...new Set(corrections.flatMap(formsOf))], corrections, isOpen: false };
}

function tiersForSlips(words) {
  if (words.length > 1) return TIERS.all;
  const { length } = words[0].text;
  if (length >= SHORTEST_LONE_SLIP_IN_LONGER_NAME) return TIERS.startOfName;
  return length >= SHORTEST_LONE_SLIP ? TIERS.wholeName : [];
}

export function* correctUnknownWords(register, words, unknown) {
  if (unknown.length > MOST_SLIPS || !unknown.every(mayBeSlip)) return;
  const repaired = words.map((word) => (unknown.includes(word) ? corrected(register, word) : word));
  if (!repaired.includes(null)) yield [{ words: repaired, tiers: tiersForSlips(words) }];
}

/** A real word may be a slip too ("form" for "farm"), but it takes a closer match to show it. */
export function* correctKnownWords(register, words) {
  if (words.length === 1 && words[0].text.length < SHORTEST_LONE_SLIP) return;
  const repairs = words.flatMap((word, index) => {
    const uses = usesOf(register, word.text);
    const isMeant = words.length <= FEW_WORDS && uses >= COMMON_WORD_USES;
    const correction = mayBeSlip(word) && !isMeant && corrected(register, word);
    if (!correction) return [];
    const isRare = uses <= RARE_WORD_USES && word.text.length >= SHORTEST_LONE_SLIP;
    return { words: replaced(finished(words), index, correction), tiers: TIERS.whole, isRare };
  });
  yield repairs;
  if (words.length === 1) return;
  yield repairs
    .filter(({ isRare }) => isRare)
    .map((repair) => ({ ...repair, tiers: TIERS.partOfName }));
}

/** The last resort for one word: the words beside it have to bear the guess out. */
export function* guessAtWord(register, words, unknown) {
  // The register has slips of its own, so an unfinished word may be wrong and yet begin one of them.
  const word = unknown[0] ?? words[words.length - 1];
  if (words.length === 1 || unknown.length > 1 || !mayBeSlip(word)) return;
  if (usesOf(register, word.text) > 0) return;
  function* guess(findWords, tiers) {
    const correction = corrected(register, word, findWords);
    if (correction) yield [{ words: replaced(words, words.indexOf(word), correction), tiers }];
  }
  const { length } = word.text;
  const typedLength = words.map(({ text }) => text).join('').length;
  const isEnough =
    length >= SHORTEST_UNFINISHED_SLIP && typedLength >= SHORTEST_TEXT_WITH_UNFINISHED_SLIP;
  if (word.isOpen && isEnough) {
    yield* guess(wordsBegunWithSlip, [...TIERS.startOfName, ...TIERS.whole]);
  }
  if (length >= SHORTEST_DOUBLE_SLIP) {
    yield* guess(wordsTwoSlipsFrom, words.length > FEW_WORDS ? TIERS.all : TIERS.whole);
  }
}
