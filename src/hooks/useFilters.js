import { hasFilters } from '../services/register/filters.js';
import { filterOptions } from '../services/register/tags.js';
import { useFilterStore } from '../store/filterStore.js';
import { useRegister } from './useRegister.js';

/** The shared filters, the ways to change them, and whether any is on. */
export function useFilters() {
  const store = useFilterStore();
  return { ...store, isFiltered: hasFilters(store.filters) };
}

// Nearly every screen shows the chips, so their hundreds of options are read only once.
const optionsByRegister = new WeakMap();

export function useFilterOptions() {
  const register = useRegister();
  if (!optionsByRegister.has(register)) optionsByRegister.set(register, filterOptions(register));
  return optionsByRegister.get(register);
}
