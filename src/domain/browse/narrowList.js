import { memoize } from 'es-toolkit/function/memoize';
import { findableWords, narrowByText } from '../search/textMatcher.js';

// Worked out at the first keystroke, so that a list that is only scrolled pays nothing.
const wordsIn = (fields) =>
  memoize((item) => findableWords(...fields.map((field) => item[field])), { cache: new WeakMap() });

const FIELDS = ['name', 'stateCode', 'architect', 'style'];
const [ownWords, wordsWithTown] = [wordsIn(FIELDS), wordsIn([...FIELDS, 'city'])];
const wordsWithWhere = wordsIn([...FIELDS, 'within']);

/** Items narrowed by a name, a state's code, an architect, a style or, if it `findsTowns`, a town. */
export function narrowList(items, text, { findsTowns } = {}) {
  const found = narrowByText(items, findsTowns ? wordsWithTown : ownWords, text);
  // What a region lies within counts only as a last resort: every town of Texas matches "t".
  return found.length > 0 || !items[0]?.within ? found : narrowByText(items, wordsWithWhere, text);
}
