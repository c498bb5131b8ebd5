import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { loadNomination } from '../../services/archives/nominations/loadNomination.js';
import { NominationError } from '../../services/archives/nominations/NominationError.js';
import {
  isNominationSaved,
  saveNominationText,
} from '../../services/archives/nominations/savedNominations.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';

const OPENING = { label: 'Opening the nomination' };
const NO_SECTIONS = { description: null, significance: null };

/** Whether a place's nomination is on the device, checked each time its screen comes into view. */
export function useIsNominationSaved(place) {
  const { data } = useQuery({
    queryKey: [QUERY_ROOTS.nomination, place.refNumber, 'isSaved'],
    queryFn: () => isNominationSaved(place),
    enabled: useIsFocused(),
    staleTime: 0,
  });
  return data === true;
}

/**
 * Loads a place's nomination for as long as the caller is mounted. While `progress` is set,
 * `nomination` holds the pages read so far.
 */
export function useNomination(place) {
  const queryClient = useQueryClient();
  const queryKey = [QUERY_ROOTS.nomination, place.refNumber, 'text'];
  const [progress, setProgress] = useState(OPENING);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => loadNomination(place, { signal, onProgress: setProgress }),
    // The download store is the cache; memory need not hold a second copy.
    gcTime: 0,
  });
  const saving = useMutation({
    mutationFn: () => saveNominationText(place, data),
    onSuccess: () => queryClient.setQueryData(queryKey, { ...data, isSaved: true }),
  });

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
    retry() {
      setProgress(OPENING);
      refetch();
    },
    saveAgain: () => saving.mutate(),
    hasSaveFailedAgain: saving.isError,
  };
}
