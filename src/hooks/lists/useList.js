import { useMemo } from 'react';
import { placeFinder } from '../../services/lists/listedPlaces.js';
import { useRegister } from '../common/useRegister.js';
import { useLists } from './useLists.js';

/**
 * One list. `list` is undefined while it is read, and null if there is none with this id. Each of
 * `stops` has its `number`, and its `place`, which is null once the register no longer has it.
 * `places` are those that the register has, in order, each with its `number` too.
 */
export function useList(id) {
  const register = useRegister();
  const { lists, error, retry } = useLists();
  const list = lists ? (lists.find((each) => each.id === id) ?? null) : undefined;

  const findPlaces = useMemo(() => placeFinder(register), [register]);

  return useMemo(() => {
    const stored = list?.stops ?? [];
    const known = findPlaces(stored.map(({ placeId }) => placeId));
    const stops = stored.map((stop, index) => ({
      ...stop,
      number: index + 1,
      place: known.get(stop.placeId) ?? null,
    }));
    const places = stops.flatMap(({ place, number }) => (place ? { ...place, number } : []));
    return { list, stops, places, error, retry };
  }, [list, findPlaces, error, retry]);
}
