import { useLayoutEffect, useRef } from 'react';

/** A ref for a list, which is scrolled to its top whenever `topKey` changes. */
export function useReturnToTop(topKey) {
  const list = useRef(null);
  const shownKey = useRef(topKey);
  useLayoutEffect(() => {
    if (shownKey.current === topKey) return;
    shownKey.current = topKey;
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [topKey]);
  return list;
}
