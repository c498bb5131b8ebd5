import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import {
  discardDraft,
  dismissFailure,
  finishCheck,
  saveAgain,
  startWriting,
} from '../../jobs/guideJob.js';
import { useAiAvailability } from '../ai/useAiAvailability.js';
import { useGuideViews } from './useGuideViews.js';
import { useRegister } from '../common/useRegister.js';

/**
 * One open view, and what can be done with it. A view that was never asked for starts by itself.
 * Key the calling component by `view`.
 */
export function useGuideView(place, view) {
  const state = useGuideViews(place)[view];
  const availability = useAiAvailability();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const register = useRegister();
  const target = useMemo(
    () => ({ queryClient, register, place, view }),
    [queryClient, register, place, view],
  );

  // Clearing the cache makes an open view untried again, which must not be taken for a new opening.
  const wasTried = useRef(false);
  const { isUntried, isLoading } = state;
  useEffect(() => {
    if (isLoading || wasTried.current) return;
    if (!isUntried) wasTried.current = true;
    else if (isFocused && availability === 'ready') startWriting(target);
  }, [target, isLoading, isUntried, isFocused, availability]);

  return {
    ...state,
    availability,
    write: () => startWriting(target),
    finishCheck: () => finishCheck(target),
    dismissFailure: () => dismissFailure(target),
    discardDraft: () => discardDraft(target),
    saveAgain: () => saveAgain(target),
  };
}
