import { useMemo } from 'react';
import { namesakesOf } from '../../services/register/namesakes.js';
import { useRegister } from '../common/useRegister.js';

export function useNamesakes({ refNumber }) {
  const register = useRegister();
  return useMemo(() => namesakesOf(register, refNumber), [register, refNumber]);
}
