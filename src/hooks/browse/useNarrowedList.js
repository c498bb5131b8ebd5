import { useMemo, useState } from 'react';
import { narrowList } from '../../domain/browse/narrowList.js';

/** Items narrowed by what the user types. */
export function useNarrowedList(items, { findsTowns }) {
  const [text, setText] = useState('');
  const shownItems = useMemo(
    () => narrowList(items, text, { findsTowns }),
    [items, findsTowns, text],
  );
  return { text, setText, shownItems };
}
