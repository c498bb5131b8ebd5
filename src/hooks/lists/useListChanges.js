import { useState } from 'react';
import { moved, partOfStop, reordered, withoutPlaces } from '../../domain/lists/listEdits.js';
import { describeWalk } from '../../domain/lists/listText.js';
import { hasPin, walkingOrder } from '../../domain/lists/walkingOrder.js';
import { useListsStore } from '../../store/listsStore.js';

/**
 * What can be done to a list's stops. `outcome` tells of the last change: it has an `error`, or a
 * `title` and the `earlier` list that `undo` brings back.
 */
export function useListChanges({ list, places }) {
  const { edit, restore } = useListsStore.getState();
  const [outcome, setOutcome] = useState(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const fail = (error) => setOutcome({ error });
  const change = (listEdit, message) =>
    edit(list.id, listEdit).then(() => setOutcome(message && { ...message, earlier: list }), fail);

  function remove(stops, title) {
    const placeIds = stops.map(({ placeId }) => placeId);
    return change((stored, now) => withoutPlaces(stored, placeIds, now), { title });
  }

  function orderFrom(origin, { leading, start }) {
    const walk = walkingOrder(
      origin,
      places.filter((place) => !leading.includes(place)),
    );
    const way = [...leading, ...walk.places];
    const placeIds = way.map(({ refNumber }) => refNumber);
    return change((stored, now) => reordered(stored, placeIds, now), {
      title: 'In walking order',
      detail: describeWalk({ ...walk, places: way }, list.stops.length, start),
    });
  }

  return {
    outcome,
    dismiss: () => setOutcome(null),
    // A failed Undo can be tried again.
    undo: () =>
      restore(outcome.earlier, ['order', ...outcome.earlier.stops.map(partOfStop)]).then(
        () => setOutcome(null),
        (error) => setOutcome({ ...outcome, error }),
      ),
    move: (stop, steps) => change((stored, now) => moved(stored, stop.placeId, steps, now), null),
    remove: (stop) => remove([stop], `Removed ${stop.placeName}`),
    empty: () => remove(list.stops, `Emptied ${list.name}`),
    isDeleting,
    deleteList(onDeleted) {
      setIsDeleting(true);
      return useListsStore.getState().remove(list).then(onDeleted, fail);
    },
    walkFromPosition: (position) => orderFrom(position, { leading: [], start: 'where you are' }),
    walkFromFirst() {
      const first = places.find(hasPin);
      return orderFrom(first, { leading: [first], start: first.name });
    },
  };
}
