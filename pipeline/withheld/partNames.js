import { groupBy } from '../collections.js';
import { countyKeysIn } from '../places/counties.js';
import { toStateCode } from '../places/stateCodes.js';
import { comparableWords, holdsPhrase } from './subjects.js';
import { areApart, toClues } from './ties.js';
import { OTHER_THINGS, QUALIFIERS, SITE_KINDS } from './vocabulary.js';

const CLAUSE_BREAK = /[,;:]|(?<=\w{3})\. /;
const LEADS_TO_NAME = '(?:at|of|called|named|known as)(?: the)?';

const anyOf = (words) => `(?:${[...words].join('|')})`;

/** One of a site's proper words with a word for what it is: "Oak Mounds", "the ruins at Oak". */
function toPattern({ whole, proper }) {
  const kind = anyOf([...SITE_KINDS, ...whole.filter((word) => OTHER_THINGS.has(word))]);
  const between = `(?: ${anyOf([...whole, ...QUALIFIERS])})*?`;
  const name = anyOf(proper);
  return new RegExp(
    `\\b(?:${name}${between} ${kind}|${kind} ${LEADS_TO_NAME}${between} (${name}))\\b`,
    'g',
  );
}

/** A test of `(place, text)`: in its own county, part of a site's name is enough to know it by. */
export function createPartNameFinder(sites) {
  const named = sites
    .map(toClues)
    .filter(({ proper }) => proper.length > 0)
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
      ({ proper, pattern }) =>
        proper.some((word) => said.includes(word)) && [...said.matchAll(pattern)].some(isSecret),
    );
  };
}
