import { useMemo } from 'react';
import { findPlace } from '../../services/register/places.js';
import { useRegister } from '../common/useRegister.js';

export function usePlace(refNumber) {
  const register = useRegister();
  return useMemo(() => findPlace(register, refNumber), [register, refNumber]);
}
