import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { isWorthTelling } from '../../domain/ai/failures.js';
import { candidatesAhead, placesInReach } from '../../services/identify/candidates.js';
import { identifyPlace } from '../../services/identify/identify.js';
import { districtsContaining } from '../../services/register/map/districts.js';
import { usePositionStore } from '../../store/positionStore.js';
import { useAiAvailability } from '../ai/useAiAvailability.js';
import { useRegister } from '../common/useRegister.js';

const UNDER_WAY = {
  mutationKey: ['identify'],
  predicate: ({ state }) => !state.variables.signal.aborted,
};

/** One identification at a time, of what `camera` sees at `heading` from the user's `location`. */
export function useIdentify({ camera, heading, location: { position } }) {
  const register = useRegister();
  const queryClient = useQueryClient();
  const locate = usePositionStore((store) => store.locate);
  const availability = useAiAvailability();
  const inReach = useMemo(
    () => (position ? placesInReach(register, position) : []),
    [register, position],
  );
  const districts = useMemo(
    () => (position ? districtsContaining(register, position) : []),
    [register, position],
  );
  const attempt = useMutation({
    mutationKey: UNDER_WAY.mutationKey,
    mutationFn: ({ signal }) =>
      identifyPlace(register, {
        heading,
        captureFrame: camera.captureFrame,
        findPosition: locate,
        signal,
      }),
  });

  const [cancelled, setCancelled] = useState(null);

  const ahead = heading === null ? [] : candidatesAhead(inReach, heading);
  const nearestAhead = availability === 'ready' ? undefined : ahead[0];
  return {
    availability,
    // What the register alone can say, with no key or no connection.
    nearestAhead,
    // To say that nothing lies ahead takes neither.
    canStart: camera.isReady && heading !== null && !nearestAhead,
    start() {
      // A second tap can land before the button is disabled, and each request is paid for.
      if (!queryClient.isMutating(UNDER_WAY)) attempt.mutate(new AbortController());
    },
    // True only for as long as the camera still points at nothing listed.
    isNothingAhead: attempt.data?.candidates.length === 0 && heading !== null && ahead.length === 0,
    districts,
    isWorking: attempt.isPending && attempt.variables !== cancelled,
    outcome: attempt.data,
    error: attempt.error && isWorthTelling(attempt.error) ? attempt.error : null,
    cancel() {
      attempt.variables.abort();
      setCancelled(attempt.variables);
    },
    dismiss: attempt.reset,
  };
}
