import { useEffect, useState } from 'react';
import { useListsStore } from '../../store/listsStore.js';

/** The lists just deleted. Each can be brought back until the screen that shows them is closed. */
export function useDeletedLists() {
  const deleted = useListsStore((state) => state.deleted);
  const [error, setError] = useState(null);
  const { restore, forgetDeleted } = useListsStore.getState();
  useEffect(() => forgetDeleted, [forgetDeleted]);
  return { deleted, error, undo: (list) => restore(list).then(() => setError(null), setError) };
}
