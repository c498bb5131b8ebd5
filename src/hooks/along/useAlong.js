import { useMemo } from 'react';
import { courseOf, fromOtherEnd } from '../../domain/along/roads.js';
import { findRoad, placesAlong } from '../../services/register/along.js';
import { useRegister } from '../common/useRegister.js';
import { useFilteredPlaces } from '../filters/useFilteredPlaces.js';

/**
 * A state's share of a `road`, which is null if there is none; its `course` and `nextState` in the
 * direction of travel; and its places, as `useFilteredPlaces` gives them.
 */
export function useAlong(name, stateCode, isReversed) {
  const register = useRegister();
  const [road, onwards] = useMemo(
    () => [findRoad(register, name, stateCode), placesAlong(register, name, stateCode)],
    [register, name, stateCode],
  );
  const stops = useMemo(
    () => (isReversed ? fromOtherEnd(onwards, road?.miles) : onwards),
    [road, onwards, isReversed],
  );
  return {
    road,
    course: useMemo(() => courseOf(stops), [stops]),
    nextState: isReversed ? road?.before : road?.after,
    ...useFilteredPlaces(stops),
  };
}
