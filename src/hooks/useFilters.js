import { useMemo } from 'react';
import { hasFilters } from '../services/register/filters.js';
import { filterOptions } from '../services/register/tags.js';
import { useFilterStore } from '../store/filterStore.js';
import { useRegister } from './useRegister.js';

/** The shared filters, the ways to change them, and whether any is on. */
export function useFilters() {
  const store = useFilterStore();
  return { ...store, isFiltered: hasFilters(store.filters) };
}

export function useFilterOptions() {
  const register = useRegister();
  return useMemo(() => filterOptions(register), [register]);
}
