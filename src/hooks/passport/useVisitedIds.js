import { useEffect } from 'react';
import { useVisitedStore } from '../../store/visitedStore.js';

/** The Set of visited reference numbers: empty until it has been read, new only when it changes. */
export function useVisitedIds() {
  useEffect(() => useVisitedStore.getState().readOnce(), []);
  return useVisitedStore(({ ids }) => ids);
}
