import { memoize } from 'es-toolkit/function/memoize';
import { useMemo, useState } from 'react';
import { findableWords, narrowByText } from '../../domain/search/textMatcher.js';

// Worked out at the first keystroke, so that a list that is only scrolled pays nothing.
const wordsFor = memoize(
  (item) => findableWords(item.name, item.stateCode, item.architect, item.style),
  { cache: new WeakMap() },
);

/** Items narrowed by what the user types: a name, a state's code, or a place's architect or style. */
export function useNarrowedList(items) {
  const [text, setText] = useState('');
  const shownItems = useMemo(() => narrowByText(items, wordsFor, text), [items, text]);
  return { text, setText, shownItems };
}
