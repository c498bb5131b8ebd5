import { useCallback, useMemo, useState } from 'react';
import { narrowList } from '../../domain/browse/narrowList.js';

/** Items narrowed by what the user types, and the way to `narrow` others alike. */
export function useNarrowedList(items, { findsTowns }) {
  const [text, setText] = useState('');
  const narrow = useCallback((some) => narrowList(some, text, { findsTowns }), [findsTowns, text]);
  const shownItems = useMemo(() => narrow(items), [items, narrow]);
  return { text, setText, shownItems, narrow };
}
