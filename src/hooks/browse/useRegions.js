import { useMemo } from 'react';
import {
  findCity,
  listStates,
  listTownPlaces,
  listTowns,
} from '../../services/register/regions.js';
import { useFilters } from '../filters/useFilters.js';
import { useRegister } from '../common/useRegister.js';

export function useStates() {
  const register = useRegister();
  const { filters } = useFilters();
  return useMemo(() => listStates(register, filters), [register, filters]);
}

export function useTowns(stateCode) {
  const register = useRegister();
  const { filters } = useFilters();
  return useMemo(() => listTowns(register, stateCode, filters), [register, stateCode, filters]);
}

/** `{ city, places }`, or null where the state has no such town. */
export function useTown(stateCode, townName) {
  const register = useRegister();
  const { filters } = useFilters();
  return useMemo(() => {
    const city = findCity(register, stateCode, townName);
    return city === null
      ? null
      : { city, places: listTownPlaces(register, stateCode, city, filters) };
  }, [register, stateCode, townName, filters]);
}
