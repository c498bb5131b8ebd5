import { useMemo } from 'react';
import { placesInside, waysOnward } from '../../services/register/onward.js';
import { useRegister } from '../common/useRegister.js';
import { useFilteredPlaces } from '../filters/useFilteredPlaces.js';
import { useNamesakes } from './useNamesakes.js';

/** A place's `{ districts, inside, nearest }`. */
export function useWaysOnward(place) {
  const register = useRegister();
  const namesakes = useNamesakes(place);
  return useMemo(() => waysOnward(register, place, namesakes), [register, place, namesakes]);
}

/** The places inside a district, as `useFilteredPlaces` gives them. */
export function usePlacesInside(place) {
  const register = useRegister();
  return useFilteredPlaces(useMemo(() => placesInside(register, place), [register, place]));
}
