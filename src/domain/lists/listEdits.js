import { isAmong, withChanged } from '../passport/history.js';
import { localityOf } from '../place/placeText.js';

/** The list that Save fills. It has the same id on every phone, and is emptied, never deleted. */
export const SAVED = { id: 'saved', name: 'Saved', stops: [], editedAt: {} };

/** The part of a list's history that says when a stop was added or removed. */
export const partOfStop = ({ placeId }) => `stop:${placeId}`;

export const holds = (list, placeId) => list.stops.some((stop) => stop.placeId === placeId);

export const newList = (id, name, now) => renamed({ ...SAVED, id }, name, now);

export const renamed = (list, name, now) => withChanged({ ...list, name }, ['name'], now);

/** A stop keeps the place's name, but no position: a later register may withhold that. */
export function withPlace(list, place, now) {
  if (holds(list, place.refNumber)) return list;
  const stop = { placeId: place.refNumber, placeName: place.name, locality: localityOf(place) };
  return withChanged({ ...list, stops: [...list.stops, stop] }, [partOfStop(stop)], now);
}

export function withoutPlaces(list, placeIds, now) {
  const leaving = new Set(placeIds);
  const stops = list.stops.filter(({ placeId }) => !leaving.has(placeId));
  const parts = placeIds.map((placeId) => partOfStop({ placeId }));
  return withChanged({ ...list, stops }, parts, now);
}

/** The stops in the order of `placeIds`, followed by any that those leave out. */
export function reordered(list, placeIds, now) {
  const ranks = new Map(placeIds.map((placeId, index) => [placeId, index]));
  const rankOf = ({ placeId }) => ranks.get(placeId) ?? ranks.size;
  const stops = [...list.stops].sort((a, b) => rankOf(a) - rankOf(b));
  return withChanged({ ...list, stops }, ['order'], now);
}

/** Moves one stop by `steps`, which are negative for earlier, and no further than either end. */
export function moved(list, placeId, steps, now) {
  const placeIds = list.stops.map((stop) => stop.placeId);
  const from = placeIds.indexOf(placeId);
  if (from < 0) return list;
  placeIds.splice(from, 1);
  placeIds.splice(Math.max(0, from + steps), 0, placeId);
  return reordered(list, placeIds, now);
}

/** What is left of a deleted list, for `restoredList` to fill again. */
export const remainsOfList = (id, deletedAt) => ({ id, stops: [], editedAt: { name: deletedAt } });

/** Brings back the `lost` parts of an earlier copy, or all of them. Stops added since are kept. */
export function restoredList(list, { copy, lost }, now) {
  const isLost = isAmong(lost);
  const held = new Set(list.stops.map(partOfStop));
  const isMissing = (stop) => isLost(partOfStop(stop)) && !held.has(partOfStop(stop));
  const stops = [...list.stops];
  for (const [index, stop] of copy.stops.entries()) {
    if (isMissing(stop)) stops.splice(index, 0, stop);
  }
  const named = isLost('name') ? renamed(list, copy.name, now) : list;
  const fuller = withChanged(
    { ...named, stops },
    copy.stops.filter(isMissing).map(partOfStop),
    now,
  );
  const order = (isLost('order') ? copy.stops : stops).map(({ placeId }) => placeId);
  return reordered(fuller, order, now);
}
