import { create } from 'zustand';
import { listVisitedIds } from '../services/passport/visits.js';

/** The reference numbers of the places visited, read once and shared by every row. */
export const useVisitedStore = create((set, get) => ({
  ids: new Set(),
  isWanted: false,

  async read() {
    // The Passport screen says what is wrong with a database that does not open.
    const ids = await listVisitedIds().catch(() => null);
    // It may open later, so the next screen asks again.
    if (!ids) return set({ isWanted: false });
    const held = get().ids;
    // A new Set makes every list and the map filter again, which an edited takeaway should not.
    if (ids.length !== held.size || !ids.every((id) => held.has(id))) set({ ids: new Set(ids) });
  },
  readOnce() {
    if (get().isWanted) return;
    set({ isWanted: true });
    get().read();
  },
}));
