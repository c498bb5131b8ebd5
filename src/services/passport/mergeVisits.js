import { parseISO } from 'date-fns/parseISO';
import { v4 as randomId, v5 as hashedId } from 'uuid';
import { takeawayFields, takeawaysOf, wordingOf } from '../../utils/takeaways.js';

// A visit carries its history, so that an older copy undoes nothing and a newer one is not ignored.
// `superseded` lists the ids of visits merged into it and fingerprints of rewritten takeaways.
// `editedAt` says when the user last chose its day, its style and its era.

export const CHOICES = ['day', 'style', 'era'];

const fingerprint = (takeaway) => hashedId(takeaway, hashedId.URL);
const union = (...lists) => [...new Set(lists.flat())];
const editTime = ({ editedAt }, choice) => (editedAt[choice] ? Date.parse(editedAt[choice]) : 0);

export function applyEdit(visit, changes, now) {
  const kept = takeawaysOf(changes);
  const rewritten = takeawaysOf(visit).filter((takeaway) => !kept.includes(takeaway));
  const edited = {
    ...visit,
    ...changes,
    superseded: union(visit.superseded, rewritten.map(fingerprint)),
    editedAt: { ...visit.editedAt },
  };
  for (const choice of CHOICES.filter((name) => edited[name] !== visit[name])) {
    // An edit is later than the one it replaces, even if the other phone's clock was fast.
    const time = Math.max(now, editTime(visit, choice) + 1);
    edited.editedAt[choice] = new Date(time).toISOString();
  }
  if (edited.day !== visit.day) edited.visitedAt = parseISO(`${edited.day}T12:00`).toISOString();
  return edited;
}

function withLaterChoices(visit, other) {
  const later = CHOICES.filter((choice) => editTime(other, choice) > editTime(visit, choice));
  return later.reduce(
    (chosen, choice) => ({
      ...chosen,
      [choice]: other[choice],
      editedAt: { ...chosen.editedAt, [choice]: other.editedAt[choice] },
    }),
    later.includes('day') ? { ...visit, visitedAt: other.visitedAt } : visit,
  );
}

/** Two visits to one place on one day as one, which has the first's id and every takeaway. */
export function combine(visit, other) {
  const both = {
    ...visit,
    ...takeawayFields([...takeawaysOf(visit), ...takeawaysOf(other)]),
    style: visit.style ?? other.style,
    era: visit.era ?? other.era,
    superseded: union(visit.superseded, other.superseded, other.id),
  };
  return withLaterChoices(both, other);
}

/** A visit with what is new in another copy of it, or the same object if nothing is. */
export function catchUp(visit, copy) {
  const held = takeawaysOf(visit);
  const isSeen = (takeaway) =>
    held.some((other) => other === takeaway || wordingOf(other) === wordingOf(takeaway)) ||
    visit.superseded.includes(fingerprint(takeaway));
  const unseen = takeawaysOf(copy).filter((takeaway) => !isSeen(takeaway));
  const fuller = unseen.length > 0 ? { ...visit, ...takeawayFields([...held, ...unseen]) } : visit;
  return withLaterChoices(fuller, copy);
}

function oneVisitADay(visits) {
  const byDay = new Map();
  for (const visit of visits) {
    const key = `${visit.placeId} ${visit.day}`;
    byDay.set(key, byDay.has(key) ? combine(byDay.get(key), visit) : visit);
  }
  return [...byDay.values()];
}

/**
 * What importing `incoming` does to `existing`: the visits to write, the ids of those merged away,
 * and how many are new.
 */
export function mergeVisits(existing, incoming) {
  const byId = new Map(existing.map((visit) => [visit.id, visit]));
  const idHere = new Map(
    existing.flatMap(({ id, placeId, superseded }) =>
      [id, ...superseded].map((known) => [`${placeId} ${known}`, id]),
    ),
  );
  for (const visit of incoming) {
    const knownId = idHere.get(`${visit.placeId} ${visit.id}`);
    if (knownId) {
      byId.set(knownId, catchUp(byId.get(knownId), visit));
    } else if (byId.has(visit.id)) {
      const id = randomId();
      byId.set(id, { ...visit, id, superseded: [visit.id] });
    } else {
      byId.set(visit.id, { ...visit, superseded: [] });
    }
  }

  // Days are compared last, since the file may have moved a visit off a day that another now has.
  const visits = oneVisitADay(byId.values());
  const untouched = new Set(existing);
  const keptIds = new Set(visits.map(({ id }) => id));
  const changed = visits.filter((visit) => !untouched.has(visit));
  const removedIds = existing.map(({ id }) => id).filter((id) => !keptIds.has(id));
  const added = visits.length - existing.length + removedIds.length;
  return { changed, removedIds, added };
}
