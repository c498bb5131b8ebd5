import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { clearCache, measureCache } from '../services/settings/cache.js';

const UNAFFECTED_QUERIES = ['register', 'models'];
const isAffected = ({ queryKey }) => !UNAFFECTED_QUERIES.includes(queryKey[0]);

/** What the cache holds, and the mutation that clears it: `clearing.mutate({ includeGuides })`. */
export function useCache() {
  const queryClient = useQueryClient();
  const measuring = useQuery({ queryKey: ['cache'], queryFn: measureCache, gcTime: 0 });
  const clearing = useMutation({
    mutationFn: clearCache,
    // Not awaited: a screen beneath Settings may start to download again.
    onSettled: () => void queryClient.resetQueries({ predicate: isAffected }),
  });
  return { measuring, clearing };
}
