import { NO_TOWN_LABEL } from '../../data/states.js';
import { foldText } from '../../utils/fold.js';

const AFTER_EVERY_NAME = '~';
const NUMBER_WIDTH = 6;

function sortKey(name, folded) {
  if (name === NO_TOWN_LABEL) return AFTER_EVERY_NAME;
  return folded
    .replace(/^the /, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/**
 * Sorts items by `name` as a reader would: case, accents and a leading "The" are ignored, and
 * 9 comes before 10. Returns `narrow(text)`, which gives those with a word starting with each word typed.
 */
export function indexByName(items) {
  const entries = items
    .map((item) => {
      const folded = foldText(item.name);
      return { item, words: ` ${folded}`, key: sortKey(item.name, folded) };
    })
    .sort((a, b) => (a.key > b.key) - (a.key < b.key));

  return function narrow(text) {
    const starts = foldText(text)
      .split(' ')
      .map((word) => ` ${word}`);
    return entries
      .filter(({ words }) => starts.every((start) => words.includes(start)))
      .map(({ item }) => item);
  };
}
