import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { candidatesAhead, placesInReach } from '../services/identify/candidates.js';
import { identifyPlace } from '../services/identify/identify.js';
import { useAiAvailability } from './useAiAvailability.js';
import { useRegister } from './useRegister.js';

/** One identification at a time, of what `camera` sees at `heading` from the user's `location`. */
export function useIdentify({ camera, heading, location: { position, requestPosition } }) {
  const register = useRegister();
  const availability = useAiAvailability();
  const inReach = useMemo(
    () => (position ? placesInReach(register, position) : []),
    [register, position],
  );
  const attempt = useMutation({
    mutationFn: ({ signal }) =>
      identifyPlace(register, {
        heading,
        captureFrame: camera.captureFrame,
        findPosition: requestPosition,
        signal,
      }),
  });

  // To say that nothing lies ahead takes neither a key nor a connection.
  const canAnswer = () =>
    availability === 'ready' || candidatesAhead(inReach, heading).length === 0;
  return {
    availability,
    canStart: camera.isReady && heading !== null && canAnswer(),
    start: () => attempt.mutate(new AbortController()),
    isWorking: attempt.isPending,
    outcome: attempt.data,
    error: attempt.error,
    dismiss() {
      attempt.variables.abort();
      attempt.reset();
    },
  };
}
