import { v5 as hashedId } from 'uuid';
import { countOf } from '../../utils/format.js';

export const TAKEAWAY_LIMIT = 280;

// With the u flag, the last range matches only half of an emoji, which SQLite cannot store.
const NOT_ON_ONE_LINE = /[\0-\x1f\ud800-\udfff]+/gu;

export const tidyLine = (text) => text.replace(NOT_ON_ONE_LINE, ' ').trim();

/** Counts code points: `length` would count an emoji as two. */
export const takeawayLength = (text) => [...text].length;

/** Why a tidied takeaway cannot be saved, if it cannot. */
export function takeawayProblem(text) {
  const excess = text.length > TAKEAWAY_LIMIT ? takeawayLength(text) - TAKEAWAY_LIMIT : 0;
  if (excess <= 0) return undefined;
  return `This is ${countOf(excess, 'character')} over the limit of ${TAKEAWAY_LIMIT}.`;
}

/** A visit has one takeaway, and any others that were written for it on another phone or day. */
export const takeawaysOf = (visit) => [visit.takeaway, ...visit.otherTakeaways].filter(Boolean);

/** What is left the same by an editor that changes quote marks, spaces and the form of accents. */
export const wordingOf = (text) =>
  text.normalize().replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s+/g, ' ');

export const fingerprintOf = (text) => hashedId(text, hashedId.URL);

/** Names a takeaway in a visit's history, where the words of a cleared one must not linger. */
export const partOfTakeaway = (text) => fingerprintOf(wordingOf(text));

function withoutRepeats(texts) {
  if (texts.length < 2) return texts;
  const seen = new Set();
  return texts.filter((text) => !seen.has(wordingOf(text)) && seen.add(wordingOf(text)));
}

/** The reverse of `takeawaysOf`, leaving out blanks and repeats. */
export function takeawayFields(texts) {
  const [takeaway = '', ...otherTakeaways] = withoutRepeats(texts.filter(Boolean));
  return { takeaway, otherTakeaways };
}
