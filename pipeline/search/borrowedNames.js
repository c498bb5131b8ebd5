import { TYPES } from '../../src/domain/search/topics/types.js';
import { storedWords } from '../../src/domain/search/words.js';
import { wordSet } from '../../src/utils/wordTables.js';

// Types that lend their names to towns, and to all that is built near them.
const LENDERS = wordSet('fort mission castle capitol mound');
// What such a place's own name may go on to say.
const OF_ITS_OWN = wordSet(`historic historical district site national state monument park military
  reservation ruins complex archeological church chapel house cemetery battlefield earthworks mounds
  boundary increase ${[...LENDERS].join(' ')}`);
const TYPE_ENDINGS = new Set(
  TYPES.flatMap(({ named, asked }) => named ?? asked).map((phrase) => storedWords(phrase).at(-1)),
);

const holdsAt = (words, at, phrase) => phrase.every((word, index) => words[at + index] === word);

/**
 * A name's words without a type that it only borrows: Fort Worth High School is no fort, nor Mission
 * Brewery a mission. `localities` are the words of the place's town and of its county.
 */
export function withoutBorrowedTypes(words, localities) {
  if (!words.some((word) => LENDERS.has(word))) return words;
  const last = words.at(-1);
  const isAnotherThing = TYPE_ENDINGS.has(last) && !OF_ITS_OWN.has(last);
  const isTownThenMore = (at) =>
    localities.some(
      (locality) =>
        locality.length > 1 &&
        holdsAt(words, at, locality) &&
        !words.slice(at + locality.length).every((word) => OF_ITS_OWN.has(word)),
    );
  const isBorrowed = (word, at) =>
    LENDERS.has(word) && at < words.length - 1 && (isAnotherThing || isTownThenMore(at));
  return words.filter((word, at) => !isBorrowed(word, at));
}
