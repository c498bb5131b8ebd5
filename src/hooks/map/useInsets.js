import { useDeferredValue, useMemo } from 'react';
import { INSET_ROWS, insetSize } from '../../domain/map/insets.js';
import { drawInset } from '../../services/ground/drawing.js';
import { useGround } from '../ground/useGround.js';
import { useOutlyingRegions } from './useMapQueries.js';

/** A row of `{ stateCode, box, size, outline }`, while the map rests on the mainland and has room. */
export function useInsets({ frame, camera, sight }, row) {
  const regions = useOutlyingRegions();
  // The markers are painted first.
  const ground = useDeferredValue(useGround(), null);
  const zoom = frame?.hasInsets ? camera.zoom : null;
  return useMemo(() => {
    const size = ground && zoom && insetSize(row, sight, zoom);
    return regions
      .filter(({ stateCode }) => size && INSET_ROWS[row].includes(stateCode))
      .map((region) => ({ ...region, size, outline: drawInset(ground, region.stateCode, size) }));
  }, [regions, ground, zoom, sight, row]);
}
