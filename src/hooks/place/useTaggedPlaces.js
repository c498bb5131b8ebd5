import { useMemo } from 'react';
import { placesTagged } from '../../services/register/tags.js';
import { useRegister } from '../common/useRegister.js';
import { useFilteredPlaces } from '../filters/useFilteredPlaces.js';

/** The places with an architect or style, as `useFilteredPlaces` gives them, and whether any is. */
export function useTaggedPlaces(field, value) {
  const register = useRegister();
  const all = useMemo(() => placesTagged(register, { field, value }), [register, field, value]);
  return { isKnown: all.length > 0, ...useFilteredPlaces(all) };
}
