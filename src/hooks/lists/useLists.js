import { useEffect } from 'react';
import { useListsStore } from '../../store/listsStore.js';

function useFromLists(select) {
  useEffect(() => useListsStore.getState().readOnce(), []);
  return useListsStore(select);
}

/** `lists` is null until they have been read, or with an `error`. */
export function useLists() {
  const lists = useFromLists((state) => state.lists);
  const error = useListsStore((state) => state.error);
  return { lists, error, retry: useListsStore.getState().read };
}

/** Whether a place is in any list. Cheap enough for every row. */
export const useIsSaved = ({ refNumber }) =>
  useFromLists(({ savedIds }) => savedIds.has(refNumber));
