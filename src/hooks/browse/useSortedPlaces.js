import { useMemo, useState } from 'react';
import { sorted, sortsFor } from '../../domain/browse/sorting.js';
import { useFilterStore } from '../../store/filterStore.js';
import { usePositionStore } from '../../store/positionStore.js';

/**
 * Places in the order that the user chose, which is also where the next list starts unless it has
 * a `firstSort`. "Nearest" asks for the position, and `positionStatus` says why it has to wait.
 */
export function useSortedPlaces(places, firstSort) {
  const [wanted, setWanted] = useState(() => firstSort ?? useFilterStore.getState().sort);
  const isByDistance = wanted === 'nearest';
  const position = usePositionStore((store) => (isByDistance ? store.position : null));
  const positionStatus = usePositionStore((store) =>
    isByDistance && !store.position ? store.status : null,
  );
  const sorts = useMemo(() => sortsFor(places), [places]);
  const sort = sorts.includes(wanted) && (position || !isByDistance) ? wanted : 'known';

  function chooseSort(chosen) {
    setWanted(chosen);
    useFilterStore.getState().setSort(chosen);
    if (chosen === 'nearest') usePositionStore.getState().locate({ ask: true });
  }

  const sortedPlaces = useMemo(() => sorted(places, sort, position), [places, sort, position]);
  return { sortedPlaces, sort, sorts, chooseSort, position, positionStatus };
}
