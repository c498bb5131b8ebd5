import { useMemo } from 'react';
import { summaryOf } from '../../services/register/placeSummary.js';
import { useRegister } from '../common/useRegister.js';

/** The bundled `{ text, url, source, page }`, or null where there is none, or no place. */
export function usePlaceSummary(place) {
  const register = useRegister();
  const refNumber = place?.refNumber;
  return useMemo(() => (refNumber ? summaryOf(register, refNumber) : null), [register, refNumber]);
}
