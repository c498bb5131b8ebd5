import { finished, openWord, wholeWord } from './query.js';
import { TIERS } from './tiers.js';
import { beginsAWord, knownAmong, usesOf, wordsOneSlipFrom } from './vocabulary.js';
import { formsOf, hasDigit, isInitial } from './words.js';

const MOST_WORDS = 20;
const MOST_SLIPS = 2;
const SHORTEST_SLIP = 3;
const LONGEST_SLIP = 24;
const SHORTEST_HALF = 2;

// Almost any short word is one slip from some name, so a word on its own has to be long.
const SHORTEST_LONE_SLIP = 5;
const SHORTEST_LONE_SLIP_IN_LONGER_NAME = 7;

// In so short a search, a word that this many places use is meant: "winter palace" is no slip.
const FEW_WORDS = 2;
const COMMON_WORD_USES = 20;
const RARE_WORD_USES = 5;

const replaced = (words, index, word, count = 1) => [
  ...words.slice(0, index),
  word,
  ...words.slice(index + count),
];

const mayBeSlip = ({ text }) =>
  text.length >= SHORTEST_SLIP && text.length <= LONGEST_SLIP && !hasDigit(text);

/** The word as any of those that it may be a slip for, or null if there are none. */
function corrected(register, { text }) {
  const corrections = wordsOneSlipFrom(register, text).filter((word) => !hasDigit(word));
  if (corrections.length === 0) return null;
  return { text, forms: [...new Set(corrections.flatMap(formsOf))], corrections, isOpen: false };
}

function tiersForSlips(words) {
  if (words.length > 1) return TIERS.all;
  const { length } = words[0].text;
  if (length >= SHORTEST_LONE_SLIP_IN_LONGER_NAME) return TIERS.startOfName;
  return length >= SHORTEST_LONE_SLIP ? TIERS.wholeName : [];
}

function* correctUnknownWords(register, words, unknown) {
  if (unknown.length > MOST_SLIPS || !unknown.every(mayBeSlip)) return;
  const repaired = words.map((word) => (unknown.includes(word) ? corrected(register, word) : word));
  if (!repaired.includes(null)) yield [{ words: repaired, tiers: tiersForSlips(words) }];
}

/** A real word may be a slip too ("form" for "farm"), but it takes a closer match to show it. */
function* correctKnownWords(register, words) {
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

function halvesOf({ text }) {
  const halves = [];
  for (let cut = 1; cut <= text.length - SHORTEST_HALF; cut += 1) {
    const [head, tail] = [text.slice(0, cut), text.slice(cut)];
    const cutsNumber = hasDigit(text[cut - 1]) && hasDigit(text[cut]);
    if (!cutsNumber && !isInitial(head)) halves.push([head, tail]);
  }
  return halves;
}

/** Two neighbours as one word, or one word as two. An unknown word has to be one of them. */
function* respace(register, words, unknown) {
  const explainsUnknown = (...changed) => unknown.every((word) => changed.includes(word));
  const halves = words.map((word) => (explainsUnknown(word) ? halvesOf(word) : []));
  const pairs = words.slice(1).map((word, index) => words[index].text + word.text);
  const known = knownAmong(register, [...halves.flat(2), ...pairs]);

  const joins = pairs.flatMap((text, index) => {
    const [first, second] = words.slice(index);
    const joinsNumbers = hasDigit(first.text) && hasDigit(second.text);
    if (joinsNumbers || !explainsUnknown(first, second)) return [];
    if (second.isOpen ? !beginsAWord(register, text) : !known.has(text)) return [];
    return [replaced(words, index, second.isOpen ? openWord(text) : wholeWord(text), 2)];
  });
  const splits = words.flatMap(({ text }, index) => {
    const forms = halves[index]
      .filter((pair) => pair.every((half) => known.has(half)))
      .flatMap(([head, tail]) =>
        formsOf(head).flatMap((first) => formsOf(tail).map((second) => `${first} ${second}`)),
      );
    return forms.length > 0 ? [replaced(words, index, { text, forms, isOpen: false })] : [];
  });
  yield [...joins, ...splits].map((respaced) => ({ words: respaced, tiers: TIERS.all }));
}

function unknownAmong(register, words) {
  const known = knownAmong(
    register,
    words.flatMap(({ text, forms }) => [text, ...forms]),
  );
  return words.filter(
    ({ text, forms, isOpen }) =>
      ![text, ...forms].some((form) => known.has(form)) && !(isOpen && beginsAWord(register, text)),
  );
}

/**
 * What else the user may have meant, for when nothing matches as typed. Yields rounds, likeliest
 * first; each is a list of equally likely `{ words, tiers }` to search for.
 */
export function* repairsOf(register, words) {
  if (words.length > MOST_WORDS) return;
  const unknown = unknownAmong(register, words);
  if (unknown.length > 0) yield* correctUnknownWords(register, words, unknown);
  else yield* correctKnownWords(register, words);
  yield* respace(register, words, unknown);
}
