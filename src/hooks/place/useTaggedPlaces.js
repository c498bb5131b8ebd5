import { useMemo, useState } from 'react';
import { countTagged, placesTagged } from '../../services/register/tags.js';
import { useRegister } from '../common/useRegister.js';

const FIRST_PAGE = 100;

/** The places with an architect or style: their `count`, and as many as have been scrolled to. */
export function useTaggedPlaces(field, value) {
  const register = useRegister();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const count = useMemo(() => countTagged(register, { field, value }), [register, field, value]);
  const places = useMemo(
    () => placesTagged(register, { field, value }, limit),
    [register, field, value, limit],
  );
  return { count, places, showMore: () => limit < count && setLimit(limit * 2) };
}
