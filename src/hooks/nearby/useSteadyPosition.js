import { useEffect, useRef, useState } from 'react';

// How long the list keeps still after a change or a touch, so that a finger on its way finds its row.
const REST_MS = 3000;
const TOP_POINTS = 24;

/**
 * The position by which a list is ordered. It trails the real one, and stays put while the list
 * is touched or scrolled down. `holdProps` go on a view around the list, and `onScroll` on the list.
 */
export function useSteadyPosition(position) {
  const [steady, setSteady] = useState(position);
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const stillUntil = useRef(0);
  // The list comes and goes with the position, and starts at its top.
  if (Boolean(position) !== Boolean(steady)) {
    setSteady(position);
    setIsScrolled(false);
    setIsTouched(false);
  }

  function rest() {
    stillUntil.current = Date.now() + REST_MS;
  }

  useEffect(() => {
    if (position === steady || isTouched || isScrolled) return undefined;
    const timer = setTimeout(
      () => {
        rest();
        setSteady(position);
      },
      Math.max(0, stillUntil.current - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [position, steady, isTouched, isScrolled]);

  function release() {
    rest();
    setIsTouched(false);
  }

  function onScroll({ nativeEvent }) {
    rest();
    setIsScrolled(nativeEvent.contentOffset.y > TOP_POINTS);
  }

  return {
    steady: position && steady,
    isHeld: isScrolled && position !== steady,
    catchUp: setSteady,
    holdProps: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: release,
      onTouchCancel: release,
    },
    onScroll,
  };
}
