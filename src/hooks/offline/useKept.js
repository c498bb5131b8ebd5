import { useEffect } from 'react';
import { useOfflineStore } from '../../store/offlineStore.js';

/** Part of what is kept for use offline, chosen by `select(contents)`. */
export function useKept(select = (contents) => contents) {
  useEffect(() => void useOfflineStore.getState().readOnce(), []);
  return useOfflineStore(({ contents }) => select(contents));
}
