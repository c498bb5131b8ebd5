import { useMemo, useState } from 'react';
import { indexByName } from '../../domain/browse/nameList.js';

/** Items in name order, narrowed by what the user types. */
export function useNarrowedList(items) {
  const [text, setText] = useState('');
  const narrow = useMemo(() => indexByName(items), [items]);
  const shownItems = useMemo(() => narrow(text), [narrow, text]);
  return { text, setText, shownItems };
}
