import { foldText } from '../../src/utils/fold.js';
import { groupBy } from '../collections.js';
import { changesBoundary, isAmendment } from '../places/amendments.js';
import { showName } from '../places/names.js';
import { toStateCode } from '../places/stateCodes.js';
import { createMentionFinder } from './mentions.js';
import { namesOf, subjectOf } from './subjects.js';

// Wider than the agency's "Address Restricted": a place hidden by mistake is the lesser harm.
const SAYS_RESTRICTED = /restrict|withheld|redacted|not for publication/i;

/** The reference numbers that any row or feature flags, whatever its status. */
function findWithheldIds(records) {
  const isWithheld = ({ isRestricted, address, city = '' }) =>
    isRestricted || SAYS_RESTRICTED.test(address) || SAYS_RESTRICTED.test(city);
  return new Set(records.filter(isWithheld).map(({ id }) => id));
}

const toClues = (row) => ({
  row,
  subject: subjectOf(row),
  names: namesOf(row),
  counties: row.county.split(/[,;]/).map(foldText).filter(Boolean),
});

const holds = (words, part) => part.every((word) => words.includes(word));
const refersTo = (a, b) => a.row.otherNames.includes(b.row.id);
const areApart = ({ counties: a }, { counties: b }) =>
  a.length > 0 && b.length > 0 && !a.some((county) => b.includes(county));

/** A listing may be renamed as it grows: "Oak Mound" becomes "Oak Mound-Elm Creek District". */
function mayBeOneListing(a, b) {
  if (a.subject === b.subject || refersTo(a, b) || refersTo(b, a)) return true;
  const isNested = (words) => b.names.some((other) => holds(words, other) || holds(other, words));
  return !areApart(a, b) && a.names.some(isNested);
}

function revealingInState(rows, withheldIds) {
  const hidden = rows.filter(({ id }) => withheldIds.has(id)).map(toClues);
  const shown = rows.filter(({ id }) => !withheldIds.has(id));
  const suspects = shown
    .filter(({ name }) => isAmendment(name))
    .map(toClues)
    .filter((amendment) => hidden.some((site) => mayBeOneListing(amendment, site)));
  if (suspects.length === 0) return [];

  // An amendment whose own original is public shows nothing that the original does not.
  const originalsOf = (all) =>
    new Set(all.filter(({ name }) => !changesBoundary(name)).map(subjectOf));
  const hiddenOriginals = originalsOf(hidden.map(({ row }) => row));
  // More paperwork under a new name may be for the withheld site, so it vouches for nothing.
  const isOriginal = (row) =>
    !isAmendment(row.name) || hidden.some(({ subject }) => subject === subjectOf(row));
  const publicOriginals = originalsOf(shown.filter(isOriginal));
  return suspects
    .filter(({ subject }) => hiddenOriginals.has(subject) || !publicOriginals.has(subject))
    .map(({ row }) => row.id);
}

/**
 * The amendments that stay listed, but whose position or address would give a withheld site away.
 * An amendment has its own number, so its names, county and references must tie it to the site.
 */
function findRevealingIds(rows, withheldIds) {
  const named = rows.filter(({ name }) => name);
  const byState = groupBy(named, ({ state }) => toStateCode(state));
  return new Set(
    [...byState.values()].flatMap((inState) => revealingInState(inState, withheldIds)),
  );
}

/**
 * What must stay out of the register: the withheld `ids` and their `rows`, the `revealingIds` of
 * their amendments, and `isWithheldName(stateCode, name)`.
 */
export function findWithheld({ rows, features, details }) {
  const ids = findWithheldIds([...rows, ...features, ...details]);
  const named = rows.filter(({ id, name }) => name && ids.has(id));
  const keyOf = (stateCode, name) => `${stateCode} ${foldText(showName(name))}`;
  const names = new Set(named.map(({ state, name }) => keyOf(toStateCode(state), name)));
  return {
    ids,
    rows: named,
    revealingIds: findRevealingIds(rows, ids),
    mentionsWithheld: createMentionFinder(named.filter(({ name }) => !changesBoundary(name))),
    isWithheldName: (stateCode, name) => names.has(keyOf(stateCode, name)),
  };
}
