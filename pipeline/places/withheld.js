import { foldText } from '../../src/utils/fold.js';
import { amendedName, isAmendment } from './amendments.js';
import { showName } from './names.js';
import { toStateCode } from './stateCodes.js';

// Wider than the agency's "Address Restricted": a place hidden by mistake is the lesser harm.
const SAYS_RESTRICTED = /restrict|withheld/i;
const GENERIC_WORDS =
  /\b(?:the|sites?|district|historic(?:al)?|archa?eological|national|landmark)\b/g;

/** The reference numbers that any row or feature flags, whatever its status. */
export function findWithheldIds(records) {
  const isWithheld = ({ isRestricted, address, city = '' }) =>
    isRestricted || SAYS_RESTRICTED.test(address) || SAYS_RESTRICTED.test(city);
  return new Set(records.filter(isWithheld).map(({ id }) => id));
}

/** An amendment has its own number, so only its name and state tie it to what it amends. */
function subjectOf({ name, state }) {
  const folded = foldText(showName(amendedName(name) || name).replace(/\(.*/, ''));
  const words = folded.replace(GENERIC_WORDS, '').split(' ').filter(Boolean);
  return `${toStateCode(state)} ${words.sort().join(' ')}`;
}

/** The amendments that stay listed, but whose position or address would give a withheld site away. */
export function findRevealingIds(rows, withheldIds) {
  const named = rows.filter(({ name }) => name);
  const hidden = named.filter(({ id }) => withheldIds.has(id));
  const hiddenSubjects = new Set(hidden.map(subjectOf));
  const suspects = named.filter(
    (row) =>
      !withheldIds.has(row.id) && isAmendment(row.name) && hiddenSubjects.has(subjectOf(row)),
  );
  const hiddenOriginals = new Set(hidden.filter(({ name }) => !isAmendment(name)).map(subjectOf));

  // Where only another amendment is withheld and the original is public, there is nothing to hide.
  const suspectStates = new Set(suspects.map(({ state }) => state));
  const publicOriginals = new Set(
    named
      .filter(
        ({ id, name, state }) =>
          suspectStates.has(state) && !withheldIds.has(id) && !isAmendment(name),
      )
      .map(subjectOf),
  );
  return new Set(
    suspects
      .filter((row) => hiddenOriginals.has(subjectOf(row)) || !publicOriginals.has(subjectOf(row)))
      .map(({ id }) => id),
  );
}
