import { useRef, useState } from 'react';

/** Whether a scroll view (`onScroll`) has passed the foot of a view at its top (`onLayout`). */
export function useScrolledPast() {
  const foot = useRef(Infinity);
  const [isPast, setIsPast] = useState(false);
  return {
    isPast,
    onLayout({ nativeEvent: { layout } }) {
      // A covered screen measures as empty.
      if (layout.height > 0) foot.current = layout.y + layout.height;
    },
    onScroll: ({ nativeEvent }) => setIsPast(nativeEvent.contentOffset.y >= foot.current),
  };
}
