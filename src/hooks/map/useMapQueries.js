import { useDeferredValue, useMemo, useState } from 'react';
import { CANVAS_OVERSCAN, MARKER_OVERSCAN, OUTLYING_REGIONS } from '../../domain/map/settings.js';
import { countInArea, placesInArea } from '../../services/register/map/area.js';
import { backdropInView } from '../../services/register/map/backdrop.js';
import { findCellKey } from '../../services/register/map/chosen.js';
import { placesInView } from '../../services/register/map/placesInView.js';
import { findFocus, findRegionBoxes } from '../../services/register/map/regions.js';
import { useMapStore } from '../../store/mapStore.js';
import { boxInView } from '../../domain/map/camera.js';
import { useFilters } from '../filters/useFilters.js';
import { useRegister } from '../common/useRegister.js';

const PAGE_SIZE = 100;

/** The filters and layer switches, which every count on the map obeys. */
export function useMapSelection() {
  const { filters } = useFilters();
  const layers = useMapStore((state) => state.layers);
  return useMemo(() => ({ filters, layers }), [filters, layers]);
}

function useView(camera, size, overscan) {
  const selection = useMapSelection();
  return useMemo(
    () => ({ ...selection, box: boxInView(camera, size, overscan), zoom: camera.zoom }),
    [selection, camera, size, overscan],
  );
}

export function usePlacesInView(camera, size) {
  const register = useRegister();
  const view = useView(camera, size, MARKER_OVERSCAN);
  return useMemo(() => placesInView(register, view), [register, view]);
}

/** The bundled map's canvas: its `box` and `zoom`, and the tiles, dots and labels on it. */
export function useBackdrop(camera, size, places) {
  const register = useRegister();
  const view = useView(camera, size, CANVAS_OVERSCAN);
  return useMemo(
    () => ({ ...view, ...backdropInView(register, view, places) }),
    [register, view, places],
  );
}

export function useCellKey(refNumber) {
  const register = useRegister();
  const selection = useMapSelection();
  return useMemo(
    () => refNumber && findCellKey(register, refNumber, selection),
    [register, refNumber, selection],
  );
}

/** How many places a box holds, or null with no box. It is counted after the map has been drawn. */
export function useCountInBox(box) {
  const register = useRegister();
  const [settledBox, selection] = [useDeferredValue(box), useDeferredValue(useMapSelection())];
  return useMemo(
    () => settledBox && countInArea(register, { ...selection, box: settledBox }),
    [register, selection, settledBox],
  );
}

export function usePlacesInBox(box) {
  const register = useRegister();
  const selection = useMapSelection();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const places = useMemo(
    () => placesInArea(register, { ...selection, box }, limit),
    [register, selection, box, limit],
  );
  return { places, showMore: () => places.length === limit && setLimit(limit + PAGE_SIZE) };
}

export function useMapFocus({ place, state, town }) {
  const register = useRegister();
  return useMemo(() => findFocus(register, { place, state, town }), [register, place, state, town]);
}

export function useOutlyingRegions() {
  const register = useRegister();
  return useMemo(() => findRegionBoxes(register, OUTLYING_REGIONS), [register]);
}
