import { useMemo } from 'react';
import { placesByNumber } from '../../services/lists/listedPlaces.js';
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

  // Sorted, so that moving a stop does not ask the register again.
  const numbers = useMemo(
    () => JSON.stringify(list?.stops.map(({ placeId }) => placeId).sort() ?? []),
    [list],
  );
  const known = useMemo(() => placesByNumber(register, JSON.parse(numbers)), [register, numbers]);

  return useMemo(() => {
    const stops = (list?.stops ?? []).map((stop, index) => ({
      ...stop,
      number: index + 1,
      place: known.get(stop.placeId) ?? null,
    }));
    const places = stops.flatMap(({ place, number }) => (place ? { ...place, number } : []));
    return { list, stops, places, error, retry };
  }, [list, known, error, retry]);
}
