import { create } from 'zustand';
import { NO_FILTERS } from '../data/filters.js';

/** The filters that Browse, Search and the map share. */
export const useFilterStore = create((set) => ({
  filters: NO_FILTERS,
  changeFilters: (change) => set(({ filters }) => ({ filters: { ...filters, ...change } })),
  clearFilters: () => set({ filters: NO_FILTERS }),
}));
