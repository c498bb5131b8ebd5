import { describeAKind, respace } from './rewordings.js';
import { correctKnownWords, correctUnknownWords, guessAtWord } from './slips.js';
import { beginsAWord, knownAmong } from './vocabulary.js';

const MOST_WORDS = 20;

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
  yield* describeAKind(register, words);
  const unknown = unknownAmong(register, words);
  if (unknown.length > 0) yield* correctUnknownWords(register, words, unknown);
  else yield* correctKnownWords(register, words);
  yield* respace(register, words, unknown);
  yield* guessAtWord(register, words, unknown);
}
