import { useMemo } from 'react';
import { boxInView } from '../../domain/map/camera.js';
import {
  underBars,
  underButtons,
  underChosenPin,
  underScaleBar,
} from '../../domain/map/framing.js';
import { project, scaleAt } from '../../domain/map/mercator.js';
import { CANVAS_OVERSCAN } from '../../domain/map/settings.js';
import { groundInView } from '../../services/ground/groundInView.js';
import { dotsInView } from '../../services/ground/dots.js';
import { useRegister } from '../common/useRegister.js';
import { useGround } from './useGround.js';

/**
 * What MapCanvas draws beneath `places`, with the `box` and `zoom` that it covers. Names keep clear
 * of the controls, a marked spot, and the points at the `top` and `bottom` that are `covered`.
 */
export function useCanvas({ camera, size, places, selection, focus, covered }) {
  const register = useRegister();
  const ground = useGround();
  const { top = 0, bottom = 0 } = covered ?? {};
  const { markedState, markedRoad, spot } = focus;
  const { road, stateCode } = markedRoad ?? {};
  return useMemo(() => {
    const { zoom } = camera;
    const box = boxInView(camera, size, CANVAS_OVERSCAN);
    const screen = boxInView(camera, size);
    screen[1] += top / scaleAt(zoom);
    screen[3] -= bottom / scaleAt(zoom);
    const hidden = [
      ...underBars(boxInView(camera, size), screen),
      underButtons(screen, zoom),
      underScaleBar(screen, zoom),
    ];
    if (spot) hidden.push(underChosenPin(project(spot), zoom));
    const view = {
      box,
      zoom,
      screen,
      hidden,
      markedState,
      markedRoad: road && { road, stateCode },
    };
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
    spot,
    road,
    stateCode,
    top,
    bottom,
  ]);
}
