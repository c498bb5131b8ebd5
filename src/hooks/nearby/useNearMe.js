import { useState } from 'react';
import { useNearby } from './useNearby.js';
import { usePosition } from './usePosition.js';
import { useSteadyPosition } from './useSteadyPosition.js';

/**
 * The Near me screen, which follows the user. Once they have been seen to travel it `offersAhead`,
 * and keeps their last course while they wait at a light.
 */
export function useNearMe() {
  const { status, position, requestPosition } = usePosition({ follows: true });
  const { steady, catchUp, ...hold } = useSteadyPosition(position);
  const [view, setView] = useState('around');
  const [refreshes, setRefreshes] = useState(0);
  const [moving, setMoving] = useState(null);
  if (steady && moving?.steady !== steady) {
    setMoving({
      steady,
      from: { ...steady, course: steady.course ?? moving?.from.course ?? null },
    });
  }
  const from = steady && moving?.from;
  const nearby = useNearby(from, { ahead: view === 'ahead' });

  async function refresh() {
    catchUp(await requestPosition());
    setRefreshes((count) => count + 1);
  }

  return {
    ...hold,
    status,
    position,
    nearby,
    refresh,
    view,
    setView,
    offersAhead: Number.isFinite(from?.course),
    topKey: `${view} ${refreshes}`,
  };
}
