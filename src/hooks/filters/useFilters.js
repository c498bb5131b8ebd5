import { useNavigation } from '@react-navigation/native';
import { memoize } from 'es-toolkit/function/memoize';
import { startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { hasFilters } from '../../services/register/filters.js';
import { filterOptions } from '../../services/register/tags.js';
import { useFilterStore } from '../../store/filterStore.js';
import { useRegister } from '../common/useRegister.js';
import { useVisitedIds } from '../passport/useVisitedIds.js';

// Every screen gets the same array until a visit changes, so services can cache by it.
const arrayOf = memoize((ids) => [...ids], { cache: new WeakMap() });

function useChosen() {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(() => useFilterStore.getState().chosen);
  useEffect(
    () =>
      useFilterStore.subscribe((changed) => {
        // Covered screens catch up once the one in view has been drawn.
        if (navigation.isFocused()) setChosen(changed.chosen);
        else startTransition(() => setChosen(changed.chosen));
      }),
    [navigation],
  );
  return chosen;
}

/**
 * The shared `filters` as services take them, whether any is on, and the ways to change them.
 * `filtersKey` changes when the user changes a filter, but not when a visit hides one more place.
 */
export function useFilters() {
  const chosen = useChosen();
  const visitedIds = useDeferredValue(useVisitedIds());
  const hidden = chosen.notVisited ? visitedIds : null;
  const filters = useMemo(() => {
    const { landmarksOnly, kind, style } = chosen;
    return { landmarksOnly, kind, style, hiddenIds: hidden && arrayOf(hidden) };
  }, [chosen, hidden]);
  const { changeFilters, clearFilters } = useFilterStore.getState();
  return {
    filters,
    filtersKey: JSON.stringify(chosen),
    isFiltered: hasFilters(filters),
    visitedIds,
    changeFilters,
    clearFilters,
  };
}

// Nearly every screen shows the chips, so their hundreds of options are read only once.
const optionsByRegister = new WeakMap();

export function useFilterOptions() {
  const register = useRegister();
  if (!optionsByRegister.has(register)) optionsByRegister.set(register, filterOptions(register));
  return optionsByRegister.get(register);
}
