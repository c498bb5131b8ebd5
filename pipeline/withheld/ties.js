import { distance } from 'fastest-levenshtein';
import { countyKeysIn } from '../places/counties.js';
import { referencesIn } from '../places/crossReferences.js';
import { siteCodesOf, withoutSiteCodes } from './siteCodes.js';
import {
  aliasesOf,
  comparableWords,
  holdsPhrase,
  namesOf,
  nameWords,
  tellingWords,
} from './subjects.js';
import { isProperWord, OTHER_THINGS, stemOf } from './vocabulary.js';

const BUILT_CATEGORIES = ['building', 'structure', 'object'];
// One letter may be all that tells shorter names, or numbers, apart.
const MAY_BE_MISSPELT = /^[a-z]{8,}$/;

/** What a row says about which listing it is. Its `subject` is shared with its amendments. */
export function toClues(row) {
  const telling = tellingWords(row.name);
  const codes = siteCodesOf(row);
  const uncoded = codes.length > 0 ? comparableWords(withoutSiteCodes(row.name)) : telling;
  return {
    row,
    whole: nameWords(row.name),
    telling,
    proper: telling.filter((word) => isProperWord(word) && uncoded.includes(word)),
    stem: stemOf(telling),
    subject: telling.toSorted().join(' '),
    letters: telling.join(''),
    names: namesOf(row),
    aliases: aliasesOf(row),
    codes,
    references: referencesIn(`${row.otherNames} ${row.address}`),
    counties: countyKeysIn(row.county),
  };
}

const holds = (words, part) => part.every((word) => words.includes(word));
const areNested = (a, b) => holds(a, b) || holds(b, a);
const refersTo = ({ references }, { row }) => references.includes(row.id);
const shareCode = (a, b) => a.codes.some((code) => b.codes.includes(code));
const isSpeltLike = (a, b) => distance(a, b) <= (MAY_BE_MISSPELT.test(b) ? 1 : 0);
export const areApart = ({ counties: a }, { counties: b }) =>
  a.length > 0 && b.length > 0 && !a.some((county) => b.includes(county));
const shareStem = (a, b) => a.stem.length > 0 && isSpeltLike(a.stem.join(''), b.stem.join(''));
const namesOtherThing = ({ telling }, site) =>
  telling.some((word) => OTHER_THINGS.has(word) && !site.telling.includes(word));
const isCalledSite = ({ whole }) => whole.includes('site') || whole.includes('archeological');
const isOtherCategory = ({ row }, site) =>
  BUILT_CATEGORIES.includes(row.category) && row.category !== site.row.category;
// A family's mansion is not its mound, though its farmstead may be its farm.
const isBuiltNamesake = (listing, site) =>
  isOtherCategory(listing, site) &&
  namesOtherThing(listing, site) &&
  !site.telling.some((word) => OTHER_THINGS.has(word));

/** The ties that hold at any distance, since a site may cross a county or state line. */
export const isPlainlyTied = (a, b) => a.subject === b.subject || refersTo(a, b) || refersTo(b, a);

/** Whether a row gives a site's name or site number as a second one of its own. */
export const isAlsoKnownAs = (listing, site) =>
  (shareCode(listing, site) ||
    (listing.aliases.includes(site.letters) && !areApart(listing, site))) &&
  !isOtherCategory(listing, site);

/** An amendment may be renamed as it grows, so in the site's county one rare word ties the two. */
export function mayAmend(a, b, isRare) {
  if (isPlainlyTied(a, b) || isAlsoKnownAs(a, b)) return true;
  if (areApart(a, b)) return false;
  return (
    isSpeltLike(a.letters, b.letters) ||
    a.names.some((words) => b.names.some((other) => areNested(words, other))) ||
    shareStem(a, b) ||
    (!isBuiltNamesake(a, b) && a.proper.some((word) => b.proper.includes(word) && isRare(word)))
  );
}

/** More paperwork may be filed under any of a site's names, or refer to it by number. */
export const mayDocument = (listing, site) =>
  !isOtherCategory(listing, site) &&
  !areApart(listing, site) &&
  (refersTo(listing, site) ||
    (shareStem(listing, site) && !namesOtherThing(listing, site)) ||
    listing.names.some((words) => site.names.some((other) => String(words) === String(other))));

function isAnotherPlace(listing, site) {
  const added = listing.telling.filter((word) => !site.telling.includes(word));
  const isOtherThing = namesOtherThing(listing, site);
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
  (listing.subject === site.subject ||
    listing.letters === site.letters ||
    holdsPhrase(listing.telling, site.telling)) &&
  !areApart(listing, site) &&
  !isAnotherPlace(listing, site);
