import { useEffect } from 'react';

// Long enough for a frame to be drawn, or a tap to be answered, between two screens.
const PAUSE_MS = 40;

/** Loads the routes' code one by one once the first screen is up, so that no tap has to wait for it. */
export function useLoadedAhead(routes) {
  useEffect(() => {
    let timer;
    function loadFrom(index) {
      if (index === routes.length) return;
      timer = setTimeout(() => {
        routes[index].load();
        loadFrom(index + 1);
      }, PAUSE_MS);
    }
    loadFrom(0);
    return () => clearTimeout(timer);
  }, [routes]);
}
