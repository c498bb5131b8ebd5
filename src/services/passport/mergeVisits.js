import { v4 as randomId, v5 as hashedId } from 'uuid';
import { takeawayFields, takeawaysOf } from '../../utils/takeaways.js';

// A visit's `superseded` lists the ids of visits merged into it and fingerprints of the takeaways
// that were rewritten, so that an older export does not bring either back.

const fingerprint = (takeaway) => hashedId(takeaway, hashedId.URL);
const union = (...lists) => [...new Set(lists.flat())];

export function applyEdit(visit, changes) {
  const kept = takeawaysOf(changes);
  const rewritten = takeawaysOf(visit).filter((takeaway) => !kept.includes(takeaway));
  return { ...visit, ...changes, superseded: union(visit.superseded, rewritten.map(fingerprint)) };
}

/** Two visits to one place as one. The first keeps what it has, and gains the other's takeaways. */
export function combine(visit, other) {
  return {
    ...visit,
    ...takeawayFields([...takeawaysOf(visit), ...takeawaysOf(other)]),
    style: visit.style ?? other.style,
    era: visit.era ?? other.era,
    superseded: union(visit.superseded, other.superseded, other.id),
  };
}

/** A visit seen before can only add takeaways: its date, style and era may since have been edited. */
function addUnseenTakeaways(visit, copy) {
  const held = takeawaysOf(visit);
  const unseen = takeawaysOf(copy).filter(
    (takeaway) => !held.includes(takeaway) && !visit.superseded.includes(fingerprint(takeaway)),
  );
  return unseen.length === 0 ? visit : { ...visit, ...takeawayFields([...held, ...unseen]) };
}

/** What importing `incoming` does to `existing`: the visits to write, and how many are new. */
export function mergeVisits(existing, incoming) {
  const latest = new Map();
  const idByKey = new Map();
  const keyOf = ({ placeId }, idOrDay) => `${placeId} ${idOrDay}`;
  const find = (visit, idOrDay) => latest.get(idByKey.get(keyOf(visit, idOrDay)));
  function hold(visit) {
    latest.set(visit.id, visit);
    for (const key of [visit.id, visit.day, ...visit.superseded]) {
      idByKey.set(keyOf(visit, key), visit.id);
    }
  }

  existing.forEach(hold);
  for (const exported of incoming) {
    const visit = { ...exported, superseded: [] };
    const seenBefore = find(visit, visit.id);
    const sameDay = find(visit, visit.day);
    if (seenBefore) hold(addUnseenTakeaways(seenBefore, visit));
    else if (sameDay) hold(combine(sameDay, visit));
    else hold(latest.has(visit.id) ? { ...visit, id: randomId(), superseded: [visit.id] } : visit);
  }

  const untouched = new Set(existing);
  const changed = [...latest.values()].filter((visit) => !untouched.has(visit));
  const added = latest.size - existing.length;
  return { changed, added, merged: changed.length - added };
}
