import { create } from 'zustand';
import { inShownOrder, toldApart } from '../domain/lists/listNames.js';
import { createList, deleteList, editList, readLists } from '../services/lists/lists.js';
import { restore } from '../services/passport/restore.js';

const holding = (stored) => ({
  stored,
  lists: toldApart(stored),
  savedIds: new Set(stored.flatMap(({ stops }) => stops.map(({ placeId }) => placeId))),
  error: null,
});

/**
 * The user's lists, read once and shared, so that no row has to ask the database. `lists` has them
 * under the names to show, and is null until they have been read. A change that fails rejects.
 */
export const useListsStore = create((set, get) => {
  const othersThan = (id) => get().stored.filter((list) => list.id !== id);

  async function show(storing) {
    const list = await storing;
    if (get().lists) set(holding(inShownOrder([...othersThan(list.id), list])));
    else await get().read();
    return list;
  }

  return {
    stored: null,
    lists: null,
    savedIds: new Set(),
    error: null,
    isWanted: false,
    deleted: [],

    read: () =>
      readLists().then(
        (lists) => set(holding(lists)),
        // The database may open later, so the next screen asks again.
        (error) => set({ error, isWanted: false }),
      ),
    readOnce() {
      if (get().isWanted) return;
      set({ isWanted: true });
      get().read();
    },
    create: (name, place) => show(createList(name, place)),
    edit: (id, edit) => show(editList(id, edit)),
    async remove(list) {
      await deleteList(list.id);
      set({ ...holding(othersThan(list.id)), deleted: [...get().deleted, list] });
    },
    /** Brings back the `lost` parts of an earlier copy of a list, or all of it. */
    async restore(copy, lost) {
      await restore([{ kind: 'lists', copy, lost }]);
      await get().read();
      set({ deleted: get().deleted.filter(({ id }) => id !== copy.id) });
    },
    forgetDeleted: () => set({ deleted: [] }),
  };
});
