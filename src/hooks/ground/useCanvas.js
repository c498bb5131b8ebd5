import { useMemo } from 'react';
import { boxInView } from '../../domain/map/camera.js';
import { scaleAt } from '../../domain/map/mercator.js';
import { CANVAS_OVERSCAN } from '../../domain/map/settings.js';
import { groundInView } from '../../services/ground/groundInView.js';
import { dotsInView } from '../../services/ground/dots.js';
import { useRegister } from '../common/useRegister.js';
import { useGround } from './useGround.js';

/**
 * What MapCanvas draws beneath `places`, with the `box` and `zoom` that it covers. Names keep clear
 * of the points at the `top` and `bottom` of the screen that are `covered`.
 */
export function useCanvas({ camera, size, places, selection, markedState, markedRoad, covered }) {
  const register = useRegister();
  const ground = useGround();
  const { top = 0, bottom = 0 } = covered ?? {};
  const { road, stateCode } = markedRoad ?? {};
  return useMemo(() => {
    const { zoom } = camera;
    const box = boxInView(camera, size, CANVAS_OVERSCAN);
    const screen = boxInView(camera, size);
    screen[1] += top / scaleAt(zoom);
    screen[3] -= bottom / scaleAt(zoom);
    const view = { box, zoom, screen, markedState, markedRoad: road && { road, stateCode } };
    const dots = dotsInView(register, { ...selection, box, zoom }, places.clusters);
    return { box, zoom, dots, ...groundInView(ground, view, places) };
  }, [
    register,
    ground,
    camera,
    size,
    places,
    selection,
    markedState,
    road,
    stateCode,
    top,
    bottom,
  ]);
}
