import { useMemo } from 'react';
import { boxInView } from '../../domain/map/camera.js';
import { CANVAS_OVERSCAN } from '../../domain/map/settings.js';
import { backdropInView } from '../../services/register/map/backdrop.js';
import { useRegister } from '../common/useRegister.js';

/** What MapCanvas draws beneath `places`, with the `box` and `zoom` that it covers. */
export function useCanvas({ camera, size, places, selection }) {
  const register = useRegister();
  return useMemo(() => {
    const view = { ...selection, box: boxInView(camera, size, CANVAS_OVERSCAN), zoom: camera.zoom };
    return { ...view, ...backdropInView(register, view, places) };
  }, [register, camera, size, places, selection]);
}
