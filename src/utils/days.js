import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { foldText } from './fold.js';

const EARLIEST_YEAR = 1900;

// The first that fits wins, so 3/4/2024 is in March and 25/12/2024 in December.
const SPELLINGS = ['yyyy M d', 'yyyy MMMM d'].concat(
  ['M d', 'd M', 'MMMM d', 'd MMMM'].flatMap((start) => [`${start} yyyy`, `${start} yy`]),
);

/** The day on the phone's calendar, as "2024-03-04". */
export const localDay = (date) => lightFormat(date, 'yyyy-MM-dd');

/** The day that a person typed, as "2024-03-04", or null if the calendar has no such day. */
export function parseDay(typed, now) {
  const words = foldText(typed)
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/\bsept\b/, 'sep');
  const date = SPELLINGS.map((spelling) => parse(words, spelling, now)).find(
    (reading) => reading.getFullYear() >= EARLIEST_YEAR,
  );
  return date ? localDay(date) : null;
}
