// Visits and lists are records that say, in `editedAt`, when each of their parts last changed.
// That is all that two phones need in order to agree: for every part, the later change wins.
// Times are ISO texts in UTC, which compare as they sort. A part never changed has the time ''.

const END_OF_TIME = Date.parse('9999-12-31T23:59:59.999Z');

export const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** Gives a test of whether a part is one of `parts`. With none named, every part is. */
export function isAmong(parts) {
  const named = new Set(parts);
  return (part) => !parts || named.has(part);
}

export const later = (time = '', other = '') => (other > time ? other : time);

export const lastChangeOf = ({ editedAt }) => Object.values(editedAt).reduce(later, '');

/** A change is later than what it replaces, even if the other phone's clock was fast. */
export function timeAfter(time, now) {
  const next = Math.max(now, (Date.parse(time) || 0) + 1);
  return new Date(Math.min(next, END_OF_TIME)).toISOString();
}

/** The record, noting that these parts of it changed now. */
export function withChanged(record, parts, now) {
  const time = timeAfter(lastChangeOf(record), now);
  const editedAt = { ...record.editedAt };
  for (const part of parts) editedAt[part] = time;
  return { ...record, editedAt };
}

/** All that is kept of a deleted record. */
export const deletionOf = (record, now) => ({
  id: record.id,
  deletedAt: timeAfter(lastChangeOf(record), now),
});
