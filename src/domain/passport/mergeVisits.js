import { parseISO } from 'date-fns/parseISO';
import { v4 as randomId, v5 as hashedId } from 'uuid';
import { takeawayFields, takeawaysOf, wordingOf } from './takeaways.js';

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
    superseded: union(visit.superseded, rewritten.map(wordingOf).map(fingerprint)),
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
  const keptOrFilled = (choice) => visit[choice] ?? (visit.editedAt[choice] ? null : other[choice]);
  const both = {
    ...visit,
    ...takeawayFields([...takeawaysOf(visit), ...takeawaysOf(other)]),
    style: keptOrFilled('style'),
    era: keptOrFilled('era'),
    superseded: union(visit.superseded, other.superseded, other.id),
  };
  return withLaterChoices(both, other);
}

/** A visit with what is new in another copy of it, or the same object if nothing is. */
export function catchUp(visit, copy) {
  const held = takeawaysOf(visit);
  const isSeen = (takeaway) =>
    held.some((other) => other === takeaway || wordingOf(other) === wordingOf(takeaway)) ||
    // Format 1 took fingerprints of the text as typed.
    [wordingOf(takeaway), takeaway].some((text) => visit.superseded.includes(fingerprint(text)));
  const unseen = takeawaysOf(copy).filter((takeaway) => !isSeen(takeaway));
  const fuller = unseen.length > 0 ? { ...visit, ...takeawayFields([...held, ...unseen]) } : visit;
  return withLaterChoices(fuller, copy);
}

/** Whether a visit that was once merged into `known` has since been given a day of its own. */
const hasMovedOut = (visit, known) =>
  visit.day !== known.day && editTime(visit, 'day') > editTime(known, 'day');

const withoutMerged = (visit, id) => ({
  ...visit,
  superseded: visit.superseded.filter((each) => each !== id),
});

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
  const mergedInto = new Map(
    existing.flatMap(({ id, placeId, superseded }) =>
      superseded.map((merged) => [`${placeId} ${merged}`, id]),
    ),
  );
  for (const visit of incoming) {
    const namesake = byId.get(visit.id);
    const known =
      namesake?.placeId === visit.placeId
        ? namesake
        : byId.get(mergedInto.get(`${visit.placeId} ${visit.id}`));
    if (known && (namesake || !hasMovedOut(visit, known))) {
      byId.set(known.id, catchUp(known, visit));
    } else if (namesake) {
      const id = randomId();
      byId.set(id, { ...visit, id, superseded: [visit.id] });
    } else {
      if (known) byId.set(known.id, withoutMerged(known, visit.id));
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
