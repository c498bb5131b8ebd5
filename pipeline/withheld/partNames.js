import { groupBy } from '../collections.js';
import { countyKeysIn } from '../places/counties.js';
import { toStateCode } from '../places/stateCodes.js';
import { comparableWords, holdsPhrase } from './subjects.js';
import { areApart, toClues } from './ties.js';
import { anyOf, OTHER_THINGS, QUALIFIERS, SITE_KINDS } from './vocabulary.js';

const CLAUSE_BREAK = /[,;:]|(?<=\w{3})\. /;
// The register writes a wreck as "OSPREY (schooner)".
const VESSEL = /\([a-z -]+\)/;
const LEADS_TO_NAME = '(?:at|of|called|named|known as)(?: the)?';

/** A word or two of a site's name with a word for what it is: "Oak Mounds", "the ruins at Oak". */
function toPattern({ row, whole, telling, stem, proper, parts }) {
  // A name with no known word for its kind may end in an unknown one: "Oak Bison Kill".
  const last = stem.length === telling.length && proper.length > 1 ? proper.slice(-1) : [];
  const ownKinds = [...whole.filter((word) => OTHER_THINGS.has(word)), ...last];
  const kind = anyOf([...SITE_KINDS, 'rock art', ...ownKinds]);
  const between = `(?: ${anyOf([...whole, ...QUALIFIERS])})*?`;
  const vessel = comparableWords(row.name.match(VESSEL)?.[0] ?? '');
  const lead = anyOf([`${kind} ${LEADS_TO_NAME}`, ...vessel]);
  const name = anyOf(parts);
  return new RegExp(`\\b(?:${name}${between} ${kind}|${lead}${between} (${name}))\\b`, 'g');
}

const partsOf = ({ proper, stem }) => (stem.length > 1 ? [...proper, stem.join(' ')] : proper);

/** A test of `(place, text)`: in its own county, part of a site's name is enough to know it by. */
export function createPartNameFinder(sites) {
  const named = sites
    .map(toClues)
    .map((site) => ({ ...site, parts: partsOf(site) }))
    .filter(({ parts }) => parts.length > 0)
    .map((site) => ({ ...site, pattern: toPattern(site) }));
  const byState = groupBy(named, ({ row }) => toStateCode(row.state));
  return ({ stateCode, name, city, county }, text) => {
    const place = { counties: countyKeysIn(county ?? '') };
    const near = (byState.get(stateCode) ?? []).filter((site) => !areApart(place, site));
    if (near.length === 0) return false;
    const clauses = text.split(CLAUSE_BREAK).map((clause) => comparableWords(clause).join(' '));
    const said = clauses.join(', ');
    // What the register itself prints about the place is no secret.
    const isSecret = ([phrase, nameAlone = phrase]) =>
      !holdsPhrase(comparableWords([name, city, county].join(' ')), [nameAlone]);
    return near.some(
      ({ parts, pattern }) =>
        parts.some((part) => said.includes(part)) && [...said.matchAll(pattern)].some(isSecret),
    );
  };
}
