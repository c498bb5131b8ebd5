import { useMemo } from 'react';
import { districtsContaining } from '../../services/register/map/districts.js';
import { nearestPlaces } from '../../services/register/nearby.js';
import { useFilters } from '../filters/useFilters.js';
import { usePosition } from './usePosition.js';
import { useRegister } from '../common/useRegister.js';

/** The position's `status`, and once there is one, the nearest `places` and the `districts` around it. */
export function useNearby() {
  const register = useRegister();
  const { filters } = useFilters();
  const { status, position, requestPosition } = usePosition();
  const nearby = useMemo(
    () =>
      position && {
        places: nearestPlaces(register, position, filters),
        districts: districtsContaining(register, position),
      },
    [register, position, filters],
  );
  return { status, nearby, requestPosition };
}
