import { memoize } from 'es-toolkit/function/memoize';
import { useMemo, useState } from 'react';
import { findableWords, narrowByText } from '../../domain/search/textMatcher.js';

// Worked out at the first keystroke, so that a list that is only scrolled pays nothing.
const wordsIn = (fields) =>
  memoize((item) => findableWords(...fields.map((field) => item[field])), { cache: new WeakMap() });

const FIELDS = ['name', 'stateCode', 'architect', 'style'];
const [ownWords, wordsWithTown] = [wordsIn(FIELDS), wordsIn([...FIELDS, 'city'])];

/** Items narrowed by what the user types: a name, a state's code, an architect, a style or a town. */
export function useNarrowedList(items, { findsTowns }) {
  const [text, setText] = useState('');
  const shownItems = useMemo(
    () => narrowByText(items, findsTowns ? wordsWithTown : ownWords, text),
    [items, findsTowns, text],
  );
  return { text, setText, shownItems };
}
