import { useMemo } from 'react';
import { districtsContaining } from '../../services/register/map/districts.js';
import { nearestPlaces, placesAhead } from '../../services/register/nearby.js';
import { useRegister } from '../common/useRegister.js';
import { useFilters } from '../filters/useFilters.js';

/**
 * The `districts` around a position, and the nearest other `places`: all round, or only those
 * `ahead` on its course. Null with no position.
 */
export function useNearby(position, { ahead = false } = {}) {
  const register = useRegister();
  const { filters } = useFilters();
  return useMemo(() => {
    if (!position) return null;
    const districts = districtsContaining(register, position);
    const hiddenIds = [
      ...(filters.hiddenIds ?? []),
      ...districts.map(({ refNumber }) => refNumber),
    ];
    const others = hiddenIds.length > 0 ? { ...filters, hiddenIds } : filters;
    return { districts, places: (ahead ? placesAhead : nearestPlaces)(register, position, others) };
  }, [register, position, ahead, filters]);
}
