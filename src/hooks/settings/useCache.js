import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { clearCache, measureCache } from '../../services/settings/cache.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';

/** What the cache holds, and the mutation that clears it: `clearing.mutate({ includeGuides })`. */
export function useCache() {
  const queryClient = useQueryClient();

  function refreshOpenScreens(includeGuides) {
    // A guide that a full disk could not take exists only in its query, and was paid for.
    const predicate = ({ queryKey }) => includeGuides || queryKey[0] !== QUERY_ROOTS.guide;
    // Not awaited: a screen beneath Settings may start to download again.
    queryClient.resetQueries({ predicate });
  }

  const measuring = useQuery({ queryKey: [QUERY_ROOTS.cache], queryFn: measureCache, gcTime: 0 });
  const clearing = useMutation({
    mutationFn: clearCache,
    gcTime: 0,
    onSettled: (_result, error, { includeGuides }) => refreshOpenScreens(includeGuides && !error),
  });
  return { measuring, clearing };
}
