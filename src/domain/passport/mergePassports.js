// One rule merges two passports: for every part of a visit or a list, the later change wins. The
// parts are its fields, each of its items (takeaways or stops), and whether it exists at all.
import { partOfStop } from '../lists/listEdits.js';
import { byId, lastChangeOf, later } from './history.js';
import { inAgreement } from './marks.js';
import { fingerprintOf, takeawayFields, takeawaysOf, wordingOf } from './takeaways.js';

const timeOf = ({ editedAt }, part) => editedAt[part] ?? '';

const VISIT = {
  // Each part, with the fields that follow it.
  fields: { day: ['day', 'visitedAt'], style: ['style'], era: ['era'] },
  itemsOf: takeawaysOf,
  keyOf: wordingOf,
  // Release 1.0.0 took the fingerprint of the text as typed, and a fingerprint cannot be converted.
  timeOfItem: (mark, text) =>
    later(timeOf(mark, fingerprintOf(wordingOf(text))), timeOf(mark, fingerprintOf(text))),
  withItems: (mark, texts) => ({ ...mark, ...takeawayFields(texts) }),
};

const LIST = {
  fields: { name: ['name'] },
  itemsOf: ({ stops }) => stops,
  keyOf: partOfStop,
  timeOfItem: (list, stop) => timeOf(list, partOfStop(stop)),
  // Stops added since the list was last put in order follow the others, oldest first.
  withItems(list, stops) {
    function rankOf(stop) {
      const time = timeOf(list, partOfStop(stop));
      return time > timeOf(list, 'order') ? time + stop.placeId : '';
    }
    const compare = (a, b) => Number(rankOf(a) > rankOf(b)) - Number(rankOf(a) < rankOf(b));
    return { ...list, stops: stops.sort(compare) };
  },
};

/** The items that either copy has, but for those that the other has changed or removed since. */
function mergedItems({ itemsOf, keyOf, timeOfItem }, copies) {
  const [first, second] = copies;
  const [inFirst, inSecond] = copies.map(
    (copy) => new Map(itemsOf(copy).map((item) => [keyOf(item), item])),
  );
  return [...new Set([...inFirst.keys(), ...inSecond.keys()])].flatMap((key) => {
    const [one, other] = [inFirst.get(key), inSecond.get(key)];
    if (one === other) return one;
    const [time, otherTime] = [first, second].map((copy) => timeOfItem(copy, one ?? other));
    if (time === otherTime) return one ?? other;
    return (time > otherTime ? one : other) ?? [];
  });
}

/** With no change on either side, what is here stays. Changes in one instant go by their value. */
function isOutdone(here, there, part, valueOf = (copy) => copy[part]) {
  const claimOf = (copy) => `${timeOf(copy, part)} ${valueOf(copy)}`;
  return timeOf(there, part) !== '' && claimOf(there) > claimOf(here);
}

function mergedRecord(kind, here, there) {
  const merged = { ...here, editedAt: { ...here.editedAt } };
  for (const [part, time] of Object.entries(there.editedAt)) {
    merged.editedAt[part] = later(here.editedAt[part], time);
  }
  for (const [part, fields] of Object.entries(kind.fields)) {
    if (isOutdone(here, there, part)) fields.forEach((field) => (merged[field] = there[field]));
  }
  const orderOf = (copy) => kind.itemsOf(copy).map(kind.keyOf);
  const copies = isOutdone(here, there, 'order', orderOf) ? [there, here] : [here, there];
  return kind.withItems(merged, mergedItems(kind, copies));
}

function union(here, there, merge) {
  const records = byId(here);
  for (const record of there) {
    const known = records.get(record.id);
    records.set(record.id, known ? merge(known, record) : record);
  }
  return [...records.values()];
}

/** The file's passport, with a new id for any mark whose id another place's mark has here. */
export function withOwnIds(there, here) {
  const known = byId(here.visits);
  const visits = there.visits.map((mark) => {
    const { placeId } = known.get(mark.id) ?? mark;
    return placeId === mark.placeId ? mark : { ...mark, id: fingerprintOf(mark.id + mark.placeId) };
  });
  return { ...there, visits };
}

/** Two passports, each `{ visits, lists, deletions }`, as one. Its `visits` are marks. */
export function mergePassports(here, there) {
  const deletions = union(here.deletions, there.deletions, (one, other) =>
    other.deletedAt > one.deletedAt ? other : one,
  );
  const deleted = byId(deletions);
  const exists = (record) =>
    !deleted.has(record.id) || lastChangeOf(record) > deleted.get(record.id).deletedAt;
  const merged = (name, kind) =>
    union(here[name], there[name], (one, other) => mergedRecord(kind, one, other)).filter(exists);
  return { visits: inAgreement(merged('visits', VISIT)), lists: merged('lists', LIST), deletions };
}
