import { STREET_WORDS } from './wordKinds.js';
import { formsOf } from './words.js';
import { COMPASS_POINTS } from '../words/abbreviations.js';

const HOUSE_NUMBER = /^\d+$/;
const COMPASS_WORDS = new Set([...COMPASS_POINTS].flat(2));
const LONGEST_STREET = 6;

export const isStreetWord = (word) => formsOf(word).some((form) => STREET_WORDS.has(form));

/**
 * The part that each typed word plays in a street address, or undefined: its house `number`, the
 * `street` or a `formality` such as "Ave" or "NW". In an address that follows a name, and so only
 * repeats which place is meant, every word is an `afterthought`.
 */
export function addressRoles(typed) {
  const endOf = (start) =>
    typed.findIndex(
      (word, at) => at > start + 1 && at <= start + LONGEST_STREET && isStreetWord(word),
    );
  const start = typed.findIndex((word, at) => HOUSE_NUMBER.test(word) && endOf(at) > 0);
  // "233 Broadway"
  if (start < 0)
    return typed.length === 2 && HOUSE_NUMBER.test(typed[0]) ? ['number', 'street'] : [];

  const end = endOf(start) + COMPASS_WORDS.has(typed[endOf(start) + 1]);
  const street = typed.findIndex((word, at) => at > start && !COMPASS_WORDS.has(word));
  return typed.map((word, at) => {
    if (at < start || at > end) return undefined;
    if (start > 0) return 'afterthought';
    if (at === start) return 'number';
    if (at === street) return 'street';
    return COMPASS_WORDS.has(word) || isStreetWord(word) ? 'formality' : undefined;
  });
}
