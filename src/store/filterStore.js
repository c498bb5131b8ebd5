import { create } from 'zustand';

const NOTHING_CHOSEN = { landmarksOnly: false, kind: null, style: null, notVisited: false };

/** The filters that Browse, Search and the map share, and the order that lists were last put in. */
export const useFilterStore = create((set) => ({
  chosen: NOTHING_CHOSEN,
  sort: 'known',
  changeFilters: (change) => set(({ chosen }) => ({ chosen: { ...chosen, ...change } })),
  clearFilters: () => set({ chosen: NOTHING_CHOSEN }),
  setSort: (sort) => set({ sort }),
}));
