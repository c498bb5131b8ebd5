import { useMemo } from 'react';
import { WALKING_ZOOM } from '../../domain/ground/sheets.js';
import { boxInView, fitBox } from '../../domain/map/camera.js';
import { underChosenPin, underScaleBar } from '../../domain/map/framing.js';
import { boxOfPoints, project, projectRings } from '../../domain/map/mercator.js';
import { hasStreetsAt } from '../../services/ground/groundAt.js';
import { groundInView } from '../../services/ground/groundInView.js';
import { useGround } from '../ground/useGround.js';

const PADDING = 20;
// With no streets, the highways and the nearest towns are what tell where a place is.
const DRIVING_ZOOM = 10.5;

/** A still map of `size` around a district's outline, or else around a place's pin. */
export function usePlaceLocator({ lat, lon, boundary }, size) {
  const ground = useGround();
  return useMemo(() => {
    if (!size || !ground) return null;
    const pin = project({ lat, lon });
    const hasStreets = hasStreetsAt(ground, pin);
    const rings = boundary && projectRings(boundary);
    const camera = rings
      ? fitBox(boxOfPoints(rings.flat()), size, { padding: PADDING, maxZoom: WALKING_ZOOM })
      : { ...pin, zoom: hasStreets ? WALKING_ZOOM : DRIVING_ZOOM };
    const view = { box: boxInView(camera, size), zoom: camera.zoom };
    const hidden = [underScaleBar(view.box, view.zoom)];
    if (!rings) hidden.push(underChosenPin(pin, view.zoom));
    return { ...view, camera, rings, hasStreets, ...groundInView(ground, { ...view, hidden }) };
  }, [ground, lat, lon, boundary, size]);
}
