import { useEffect } from 'react';
import { ensureGroundOpened } from '../../store/groundStore.js';
import { useRegister } from '../common/useRegister.js';

// Long enough for Browse to be drawn. A map that is opened sooner opens the ground itself.
const AFTER_FIRST_SCREEN_MS = 400;

/** Opens the ground once the first screen is up, so that neither Browse nor a map waits for it. */
export function useGroundOpened() {
  const register = useRegister();
  useEffect(() => {
    const timer = setTimeout(() => ensureGroundOpened(register), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [register]);
}
