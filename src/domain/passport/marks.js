// What is stored is marks: one for each time that Mark visited was tapped, on any phone. A visit
// is all the marks of one place and day, shown as one. Marks are never folded together, so two
// phones cannot disagree about which of them stands for the visit.
import { parseISO } from 'date-fns/parseISO';
import { isAmong, timeAfter, withChanged } from './history.js';
import { partOfTakeaway, takeawayFields, takeawaysOf, wordingOf } from './takeaways.js';

export const CHOICES = ['day', 'style', 'era'];

const inOrderMade = (a, b) => (a.visitedAt + a.id < b.visitedAt + b.id ? -1 : 1);

function groupedByVisit(marks) {
  const groups = new Map();
  for (const mark of marks) {
    const key = mark.day + mark.placeId;
    if (groups.has(key)) groups.get(key).push(mark);
    else groups.set(key, [mark]);
  }
  return [...groups.values()].map((group) => group.sort(inOrderMade));
}

/** The visits that these marks make, each with the `ids` of its marks and all their takeaways. */
export const visitsOf = (marks) =>
  groupedByVisit(marks).map((group) => ({
    ...group[0],
    ...takeawayFields(group.flatMap(takeawaysOf)),
    ids: group.map(({ id }) => id),
  }));

function agreeOn(group, choice) {
  if (group.every((mark) => mark[choice] === group[0][choice])) return group;
  const claimOf = (mark) => `${mark.editedAt[choice] ?? ''} ${mark[choice] ?? ''}`;
  const winner = group.reduce((best, mark) => (claimOf(mark) > claimOf(best) ? mark : best));
  // No clock is asked, so that both phones come to the very same marks.
  const time = timeAfter(winner.editedAt[choice], 0);
  return group.map((mark) => ({
    ...mark,
    [choice]: winner[choice],
    editedAt: { ...mark.editedAt, [choice]: time },
  }));
}

/** The marks, with those of one visit sharing the style and the era that were chosen last. */
export const inAgreement = (marks) =>
  groupedByVisit(marks).flatMap((group) => ['style', 'era'].reduce(agreeOn, group));

/** `touched` are the takeaways that this change writes or clears. */
function changedMark(mark, { choices, takeaways, touched }, now) {
  const chosen = CHOICES.filter((choice) => choice in choices && choices[choice] !== mark[choice]);
  const parts = [...chosen, ...touched.map(partOfTakeaway)];
  return withChanged({ ...mark, ...choices, ...takeawayFields(takeaways) }, parts, now);
}

function without(takeaways, others) {
  const unwanted = new Set(others.map(wordingOf));
  return takeaways.filter((takeaway) => !unwanted.has(wordingOf(takeaway)));
}

function notAmong(texts, others) {
  const held = new Set(others);
  return texts.filter((text) => !held.has(text));
}

/** Marks that move together stay in their order, a millisecond apart. */
const noonOn = (day, index) => new Date(parseISO(`${day}T12:00`).getTime() + index).toISOString();

/**
 * A visit's marks after its form is saved. Only what differs between `visit` and `changes` is
 * applied, since an import may have changed the marks while the form was open.
 */
export function editedMarks(marks, visit, changes, now) {
  const changed = CHOICES.filter((choice) => changes[choice] !== visit[choice]);
  const chosen = Object.fromEntries(changed.map((choice) => [choice, changes[choice]]));

  const [before, after] = [visit, changes].map(takeawaysOf);
  const written = notAmong(after, before);
  const cleared = notAmong(before, after);
  return [...marks].sort(inOrderMade).map((mark, index) => {
    const choices = chosen.day ? { ...chosen, visitedAt: noonOn(chosen.day, index) } : chosen;
    const kept = without(takeawaysOf(mark), cleared);
    if (index > 0) return changedMark(mark, { choices, takeaways: kept, touched: cleared }, now);
    const own = new Set([...written, ...kept]);
    const takeaways = [...after.filter((takeaway) => own.has(takeaway)), ...kept];
    return changedMark(mark, { choices, takeaways, touched: [...written, ...cleared] }, now);
  });
}

/** What is left of a deleted visit, for `restoredMarks` to fill again. */
export function remainsOfVisit({ id, placeId, placeName, locality }, deletedAt) {
  const editedAt = { day: deletedAt };
  return { id, placeId, placeName, locality, ...takeawayFields([]), editedAt };
}

/** Marks with the `lost` parts of an earlier copy, or all of them. Takeaways written since are kept. */
export function restoredMarks(marks, { copy, lost }, now) {
  const isLost = isAmong(lost);
  const fields = [...CHOICES.filter(isLost), ...(isLost('day') ? ['visitedAt'] : [])];
  const choices = Object.fromEntries(fields.map((field) => [field, copy[field]]));
  const missing = without(takeawaysOf(copy), marks.flatMap(takeawaysOf)).filter((text) =>
    isLost(partOfTakeaway(text)),
  );
  return marks.map((mark, index) => {
    const touched = index === 0 ? missing : [];
    const takeaways = [...takeawaysOf(mark), ...touched];
    return changedMark(mark, { choices, takeaways, touched }, now);
  });
}
