import { useMemo } from 'react';
import { describeRegister } from '../../services/register/about.js';
import { useRegister } from '../common/useRegister.js';

export function useAboutRegister() {
  const register = useRegister();
  return useMemo(() => describeRegister(register), [register]);
}
