import { distance } from 'fastest-levenshtein';
import { wordSet } from '../../src/utils/wordTables.js';
import { countyKeysIn } from '../places/counties.js';
import { referencesIn } from '../places/crossReferences.js';
import { siteCodesOf } from './siteCodes.js';
import {
  aliasesOf,
  comparableWords,
  holdsPhrase,
  namesOf,
  nameWords,
  tellingWords,
} from './subjects.js';

// What is often named after a site's hill, creek or family, and is no part of the site.
const OTHER_THINGS = wordSet(`
  academy bank barn bridge building cabin cemetery chapel church club college commercial company
  courthouse dam depot downtown factory farm farmstead hall home homestead hospital hotel house inn
  jail library light lighthouse lodge mansion mill office park plantation ranch residential school
  schoolhouse station store street tavern theater tower`);
const BUILT_CATEGORIES = ['building', 'structure', 'object'];
// One letter may be all that tells shorter names, or numbers, apart.
const MAY_BE_MISSPELT = /^[a-z]{8,}$/;

/** What a row says about which listing it is. Its `subject` is shared with its amendments. */
export const toClues = (row) => ({
  row,
  whole: nameWords(row.name),
  telling: tellingWords(row.name),
  subject: tellingWords(row.name).sort().join(' '),
  letters: tellingWords(row.name).join(''),
  names: namesOf(row),
  aliases: aliasesOf(row),
  codes: siteCodesOf(row),
  references: referencesIn(`${row.otherNames} ${row.address}`),
  counties: countyKeysIn(row.county),
});

const holds = (words, part) => part.every((word) => words.includes(word));
const refersTo = ({ references }, { row }) => references.includes(row.id);
const shareCode = (a, b) => a.codes.some((code) => b.codes.includes(code));
const isSpeltLike = ({ letters }, site) =>
  distance(letters, site.letters) <= (MAY_BE_MISSPELT.test(site.letters) ? 1 : 0);
const areApart = ({ counties: a }, { counties: b }) =>
  a.length > 0 && b.length > 0 && !a.some((county) => b.includes(county));
const isCalledSite = ({ whole }) => whole.includes('site') || whole.includes('archeological');
const isOtherCategory = ({ row }, site) =>
  BUILT_CATEGORIES.includes(row.category) && row.category !== site.row.category;

/** The ties that hold at any distance, since a site may cross a county or state line. */
export const isPlainlyTied = (a, b) => a.subject === b.subject || refersTo(a, b) || refersTo(b, a);

/** Whether a row gives a site's name or site number as a second one of its own. */
export const isAlsoKnownAs = (listing, site) =>
  (shareCode(listing, site) ||
    (listing.aliases.includes(site.letters) && !areApart(listing, site))) &&
  !isOtherCategory(listing, site);

/** An amendment may be renamed as it grows: "Oak Mound" becomes "Oak Mound-Elm Creek District". */
export function mayAmend(a, b) {
  if (isPlainlyTied(a, b) || isAlsoKnownAs(a, b)) return true;
  const isNested = (words) => b.names.some((other) => holds(words, other) || holds(other, words));
  return !areApart(a, b) && (isSpeltLike(a, b) || a.names.some(isNested));
}

/** More paperwork may be filed under any of a site's names, or refer to it by number. */
export const mayDocument = (listing, site) =>
  !isOtherCategory(listing, site) &&
  !areApart(listing, site) &&
  (refersTo(listing, site) ||
    listing.names.some((words) => site.names.some((other) => String(words) === String(other))));

function isAnotherPlace(listing, site) {
  const added = listing.telling.filter((word) => !site.telling.includes(word));
  const isOtherThing = added.some((word) => OTHER_THINGS.has(word));
  const opensWithWholeName = site.whole.every((word, index) => listing.whole[index] === word);
  if (opensWithWholeName) return isOtherThing && !isCalledSite(site);
  if (isOtherThing || isOtherCategory(listing, site)) return true;
  if (added.length === 0 || isCalledSite(listing) || listing.row.category === 'site') return false;
  // A single word, a town's name or a family's is shared by chance.
  return (
    site.telling.length === 1 ||
    holdsPhrase(comparableWords(listing.row.city), site.telling) ||
    OTHER_THINGS.has(site.telling.at(-1))
  );
}

/** Whether a row's name is, or extends, a site's, with nothing to show that it is another place. */
export const takesNameOf = (listing, site) =>
  listing.telling.includes(site.telling[0]) &&
  (listing.subject === site.subject || holdsPhrase(listing.telling, site.telling)) &&
  !areApart(listing, site) &&
  !isAnotherPlace(listing, site);
