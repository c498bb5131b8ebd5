import { useMemo } from 'react';
import { onScreen } from '../../domain/map/onScreen.js';
import { OUTLYING_REGIONS } from '../../domain/map/settings.js';
import { placesInView, withOverscan } from '../../services/register/map/placesInView.js';
import { findRegionBoxes } from '../../services/register/map/regions.js';
import { tallyScreen } from '../../services/register/map/tally.js';
import { useMapStore } from '../../store/mapStore.js';
import { useRegister } from '../common/useRegister.js';
import { useFilters } from '../filters/useFilters.js';

/** The filters, the layer switches and a map's own set of places, which every count obeys. */
export function useMapSelection(onlyIds) {
  const { filters } = useFilters();
  const layers = useMapStore((state) => state.layers);
  return useMemo(() => ({ filters, layers, onlyIds }), [filters, layers, onlyIds]);
}

/** What to draw for a map, and the `count` of what is in sight; both null until it has a screen. */
export function usePlacesInView({ screen, sight }) {
  const register = useRegister();
  const places = useMemo(
    () => screen && placesInView(register, withOverscan(screen)),
    [register, screen],
  );
  const count = useMemo(() => places && onScreen(places, sight).count, [places, sight]);
  return { places, count };
}

/** FilterBar's `tally` for a map. */
export function useMapTally({ screen, sight }) {
  const register = useRegister();
  if (!screen) return undefined;
  return (filters, field) =>
    tallyScreen(register, { ...screen, sight, filters, alsoId: null }, field);
}

export function useOutlyingRegions() {
  const register = useRegister();
  return useMemo(() => findRegionBoxes(register, OUTLYING_REGIONS), [register]);
}
