import { REGION_NICKNAMES } from './nicknames.js';
import {
  completionsOf,
  formsOf,
  indexedWords,
  isFiller,
  foldedWords,
  singularsOf,
} from './words.js';
import { areOneSlipApart } from '../../utils/spelling.js';

const SLIPS = { shortest: 5, swaps: true };

/** The words by which an item is found. Give a state its code too: `findableWords('Ohio', 'OH')`. */
export const findableWords = (...texts) =>
  texts.filter(Boolean).flatMap((text) => indexedWords(text));

function wordTest(typed, allowsSlips) {
  const forms = [
    ...formsOf(typed),
    ...singularsOf(typed),
    ...(typed.length > 2 ? completionsOf(typed) : []),
  ];
  return (word) =>
    word.startsWith(typed) ||
    forms.includes(word) ||
    (allowsSlips && areOneSlipApart(word, typed, SLIPS));
}

/**
 * The items that a find field's text matches, in their order. `wordsFor(item)` gives an item's
 * `findableWords`. Abbreviations, nicknames of towns and spacing are forgiven, and so is a slip
 * where nothing matches without one.
 */
export function narrowByText(items, wordsFor, text) {
  const typed = foldedWords(text).filter((word) => !isFiller(word));
  if (typed.length === 0) return items;
  const run = typed.join('');
  const fullNames = REGION_NICKNAMES.get(typed.join(' ')) ?? [];
  const readings = [typed, ...fullNames.map((name) => name.split(' '))];

  function matching(allowsSlips) {
    const tests = readings.map((words) => words.map((word) => wordTest(word, allowsSlips)));
    return items.filter((item) => {
      const words = wordsFor(item);
      return (
        tests.some((all) => all.every((test) => words.some(test))) || words.join('').startsWith(run)
      );
    });
  }
  const found = matching(false);
  return found.length > 0 ? found : matching(true);
}
