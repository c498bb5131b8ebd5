import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import { loadNomination } from '../../services/archives/nominations/loadNomination.js';
import { NominationError } from '../../services/archives/nominations/NominationError.js';
import {
  digestOf,
  saveNominationText,
} from '../../services/archives/nominations/savedNominations.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';
import { useIsOnline } from '../common/useIsOnline.js';
import { digestKey } from './useNominationDigest.js';

const OPENING = { label: 'Opening the nomination' };
const NO_SECTIONS = { description: null, significance: null };

/** Tries a failed load once more for each time that the signal has gone and come back. */
function useResuming(error, retry) {
  const isOnline = useIsOnline();
  const wasOffline = useRef(false);
  useEffect(() => {
    if (!isOnline) wasOffline.current = true;
    else if (wasOffline.current && error?.canResume) {
      wasOffline.current = false;
      retry();
    }
  });
}

/**
 * Loads a place's nomination for as long as the caller is mounted. While `progress` is set,
 * `nomination` holds the pages read so far.
 */
export function useNomination(place) {
  const queryClient = useQueryClient();
  // Each caller hears the progress for itself; `loadNomination` shares the download.
  const queryKey = [QUERY_ROOTS.nomination, place.refNumber, 'text', useId()];
  const [progress, setProgress] = useState(OPENING);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    async queryFn({ signal }) {
      const nomination = await loadNomination(place, { signal, onProgress: setProgress });
      queryClient.setQueryData(digestKey(place), digestOf(nomination));
      return nomination;
    },
    // The download store is the cache; memory need not hold a second copy.
    gcTime: 0,
    // A covered screen fetches nothing, or it would undo Clear cache at once.
    enabled: useIsFocused(),
  });
  const saving = useMutation({
    mutationFn: () => saveNominationText(place, data),
    onSuccess: () => queryClient.setQueryData(queryKey, { ...data, isSaved: true }),
  });

  function retry() {
    setProgress(OPENING);
    refetch();
  }
  useResuming(isFetching ? null : error, retry);

  const partial = progress.partial && {
    status: 'text',
    sections: NO_SECTIONS,
    hasPageNumbers: true,
    ...progress.partial,
  };
  return {
    nomination: isFetching ? partial : data,
    progress: isFetching ? progress : null,
    failure: isFetching || data ? null : (error ?? new NominationError('cancelled')),
    cancel: () => queryClient.cancelQueries({ queryKey }),
    retry,
    saveAgain: () => saving.mutate(),
    hasSaveFailedAgain: saving.isError,
  };
}
