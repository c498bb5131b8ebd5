import { useState } from 'react';
import { SAVED, withoutPlaces, withPlace } from '../../domain/lists/listEdits.js';
import { useListsStore } from '../../store/listsStore.js';

/** Puts a place in lists and takes it out. `error` is why the last change was not stored. */
export function useSaving(place) {
  const [error, setError] = useState(null);
  const forgetError = () => setError(null);
  const change = (id, edit) => useListsStore.getState().edit(id, edit).then(forgetError, setError);
  return {
    addTo: (id = SAVED.id) => change(id, (list, now) => withPlace(list, place, now)),
    removeFrom: (id) => change(id, (list, now) => withoutPlaces(list, [place.refNumber], now)),
    error,
    forgetError,
  };
}
