import { pick } from 'es-toolkit/object/pick';
import { useMemo } from 'react';
import { sumCounts } from '../../domain/browse/progress.js';
import { sorted } from '../../domain/browse/sorting.js';
import {
  findCity,
  findCounty,
  listCounties,
  listRegionPlaces,
  listStates,
  listTowns,
  tallyRegion,
} from '../../services/register/regions.js';
import { useRegister } from '../common/useRegister.js';
import { useFilteredPlaces } from '../filters/useFilteredPlaces.js';
import { useFilters } from '../filters/useFilters.js';

const LISTERS = {
  state: (register, _stateCode, ...rest) => listStates(register, ...rest),
  town: listTowns,
  county: listCounties,
};
const KEYS = ['stateCode', 'city', 'county'];
const FINDERS = { city: findCity, county: findCounty };

/**
 * The country's states, or a state's towns or counties, by name: `regions`, their `counts`
 * together, and the `tally` for FilterBar.
 */
export function useRegions(level, stateCode) {
  const register = useRegister();
  const { filters, visitedIds } = useFilters();
  return useMemo(() => {
    const all = LISTERS[level](register, stateCode, filters, [...visitedIds]);
    function tally(others, field, narrow) {
      const every = LISTERS[level](register, stateCode, {});
      const found = narrow(every);
      const whole = stateCode ? { stateCode } : {};
      const parts =
        found === every ? [whole] : found.map((region) => ({ ...whole, ...pick(region, KEYS) }));
      return parts.flatMap((part) => tallyRegion(register, part, others, field));
    }
    return {
      regions: sorted(all, 'name').filter(({ count }) => count > 0),
      counts: sumCounts(all),
      tally,
    };
  }, [register, level, stateCode, filters, visitedIds]);
}

/**
 * A `city` or `county`: its `name` as the register spells it, which is null where the state has
 * none such, and what `useFilteredPlaces` gives.
 */
export function useRegionPlaces(stateCode, level, linkedName) {
  const register = useRegister();
  const { name, all } = useMemo(() => {
    const found = FINDERS[level](register, stateCode, linkedName);
    return { name: found, all: listRegionPlaces(register, { stateCode, [level]: found }, {}) };
  }, [register, stateCode, level, linkedName]);
  return { name, ...useFilteredPlaces(all) };
}
