import { useCallback, useEffect, useMemo } from 'react';
import { FIRST_STREET_ZOOM } from '../../domain/ground/sheets.js';
import { hasStreetsAt, highwayAt } from '../../services/ground/groundAt.js';
import { ensureGroundOpened, openGround, useGroundStore } from '../../store/groundStore.js';
import { useRegister } from '../common/useRegister.js';

/** The ground's database, to hand to a service, or null until it has opened. */
export function useGround() {
  const register = useRegister();
  useEffect(() => ensureGroundOpened(register), [register]);
  return useGroundStore((state) => (state.register === register ? state.ground : null));
}

/** Whether the ground could not be opened, as on a full disk. The pins do not need it. */
export function useGroundStatus() {
  const register = useRegister();
  const hasFailed = useGroundStore(({ error }) => Boolean(error));
  return { hasFailed, retry: () => openGround(register) };
}

/** Gives `(position, zoom)` => each `{ road, stateCode }` under a finger. */
export function useHighwayFinder() {
  const ground = useGround();
  return useCallback(
    (position, zoom) => (ground ? highwayAt(ground, position, zoom) : []),
    [ground],
  );
}

/** Whether a camera is close enough for streets, and this build has none there. */
export function useLacksStreets(camera) {
  const ground = useGround();
  return useMemo(
    () =>
      Boolean(ground) &&
      camera?.zoom >= FIRST_STREET_ZOOM &&
      !hasStreetsAt(ground, camera, camera.zoom),
    [ground, camera],
  );
}
