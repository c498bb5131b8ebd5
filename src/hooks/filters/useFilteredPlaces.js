import { useMemo } from 'react';
import { passesFilters } from '../../domain/filters/passesFilters.js';
import { useFilters } from './useFilters.js';

/** Of a whole set, the `places` that pass the filters, their `counts`, and the `tally` for FilterBar. */
export function useFilteredPlaces(all) {
  const { filters, visitedIds } = useFilters();
  const places = useMemo(() => all.filter(passesFilters(filters)), [all, filters]);
  const counts = useMemo(() => {
    const withVisited = all.filter(passesFilters({ ...filters, hiddenIds: null }));
    const visited = withVisited.filter(({ refNumber }) => visitedIds.has(refNumber)).length;
    return { count: places.length, total: withVisited.length, visited };
  }, [all, places, filters, visitedIds]);
  const tally = (others, _field, narrow) => narrow(all.filter(passesFilters(others)));
  return { places, counts, tally };
}
