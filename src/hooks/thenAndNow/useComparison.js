import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { compareWithNow } from '../../services/thenAndNow/compareWithNow.js';
import { lastComparison } from '../../services/thenAndNow/comparisons.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';

/** A place's last comparison, and the way to make another. Leaving the screen does not cancel one. */
export function useComparison({ refNumber: placeId }) {
  const queryClient = useQueryClient();
  const key = [QUERY_ROOTS.comparisons, placeId];
  const { data: comparison } = useQuery({
    queryKey: key,
    queryFn: () => lastComparison(placeId),
    gcTime: Infinity,
  });
  const { mutate, error, isSuccess } = useMutation({
    mutationKey: key,
    mutationFn: ({ controller, ...view }) =>
      compareWithNow({ placeId, signal: controller.signal, ...view }),
    onSuccess: (made) => queryClient.setQueryData(key, made),
    gcTime: 0,
  });
  const pending = { mutationKey: key, status: 'pending' };
  const [running] = useMutationState({
    filters: pending,
    select: ({ state }) => state.variables.controller,
  });

  return {
    comparison,
    isNew: isSuccess,
    isComparing: Boolean(running),
    error: error?.kind === 'cancelled' ? null : error,
    cancel: () => running?.abort(),
    compare(view) {
      // A second tap can arrive before the button has gone, and must not be paid for.
      if (!queryClient.isMutating(pending)) mutate({ ...view, controller: new AbortController() });
    },
  };
}
