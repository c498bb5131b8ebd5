import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useListsStore } from '../../store/listsStore.js';
import { QUERY_ROOTS } from '../../store/queryKeys.js';
import { useVisitedStore } from '../../store/visitedStore.js';

/** A change stays pending until every screen that shows the passport has read it again. */
export function usePassportChange(mutationFn, { touchesLists = false } = {}) {
  const queryClient = useQueryClient();
  async function readAgain() {
    await queryClient.invalidateQueries({ queryKey: [QUERY_ROOTS.passport] });
    if (touchesLists) await useListsStore.getState().read();
    // The ticks on other screens follow, and hold up nothing.
    useVisitedStore.getState().read();
  }
  return useMutation({ mutationFn, onSuccess: readAgain, gcTime: 0 });
}
