import { useMemo } from 'react';
import { findStateShape } from '../../services/register/map/regions.js';
import { tilesInView } from '../../services/register/map/tiles.js';
import { boxInView, fitBox } from '../../domain/map/camera.js';
import { boxOfPoints, projectRings } from '../../domain/map/mercator.js';
import { useRegister } from '../common/useRegister.js';

const PADDING = 26;

/** A still map of `size` around a district's outline, or else around the place's state. */
export function usePlaceLocator({ boundary, stateCode }, size) {
  const register = useRegister();
  return useMemo(() => {
    if (!size) return null;
    const outline = boundary && projectRings(boundary);
    const shape = outline
      ? { rings: outline, box: boxOfPoints(outline.flat()) }
      : findStateShape(register, stateCode);
    const camera = fitBox(shape.box, size, { padding: PADDING });
    const view = { box: boxInView(camera, size), zoom: camera.zoom };
    return { ...view, camera, rings: shape.rings, tiles: tilesInView(register, view) };
  }, [register, boundary, stateCode, size]);
}
