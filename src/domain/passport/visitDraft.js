import { localDay, parseDay } from '../../utils/days.js';
import { formatDate } from '../../utils/format.js';
import { takeawayFields, takeawayProblem, tidyLine } from './takeaways.js';

/** A visit as its form holds it. */
export const draftOf = ({ day, takeaway, otherTakeaways, style, era }) => ({
  date: formatDate(day),
  takeaways: [takeaway, ...otherTakeaways],
  style,
  era,
});

function dateProblem(day, visit, now) {
  if (!day) return 'Enter a real date with its year, such as March 4, 2024 or 3/4/2024.';
  // A day saved east of here can lie ahead of today, and must not stop other edits.
  if (day !== visit.day && day > localDay(now)) return `${formatDate(day)} has not come yet.`;
  return undefined;
}

/** What a form would change in its visit, and the problems that stop it from being saved. */
export function readDraft(draft, visit, now = new Date()) {
  const day = draft.date === formatDate(visit.day) ? visit.day : parseDay(draft.date, now);
  const takeaways = draft.takeaways.map(tidyLine);
  const problems = {
    date: dateProblem(day, visit, now),
    takeaways: takeaways.map(takeawayProblem),
  };
  return {
    changes: { day, ...takeawayFields(takeaways), style: draft.style, era: draft.era },
    problems,
    isValid: ![problems.date, ...problems.takeaways].some(Boolean),
  };
}
