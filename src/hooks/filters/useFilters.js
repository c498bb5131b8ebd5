import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { hasFilters } from '../../services/register/filters.js';
import { filterOptions } from '../../services/register/tags.js';
import { useFilterStore } from '../../store/filterStore.js';
import { useRegister } from '../common/useRegister.js';

/** The shared filters, the ways to change them, and whether any is on. */
export function useFilters() {
  const navigation = useNavigation();
  const [store, setStore] = useState(useFilterStore.getState);
  useEffect(
    () =>
      useFilterStore.subscribe((changed) => {
        // Covered screens catch up once the one in view has been drawn.
        if (navigation.isFocused()) setStore(changed);
        else startTransition(() => setStore(changed));
      }),
    [navigation],
  );
  return { ...store, isFiltered: hasFilters(store.filters) };
}

// Nearly every screen shows the chips, so their hundreds of options are read only once.
const optionsByRegister = new WeakMap();

export function useFilterOptions() {
  const register = useRegister();
  if (!optionsByRegister.has(register)) optionsByRegister.set(register, filterOptions(register));
  return optionsByRegister.get(register);
}
