import { unescape } from 'node:querystring';
import { groupBy } from '../collections.js';
import { withNeighbours } from '../geometry/stateOutlines.js';
import { referencesIn } from '../places/crossReferences.js';
import { toStateCode } from '../places/stateCodes.js';
import { createPartNameFinder } from './partNames.js';
import { siteCodesIn, siteCodesOf } from './siteCodes.js';
import { comparableWords, holdsPhrase, namesOf, nameWords, tellingWords } from './subjects.js';

const SITE_WORDS = ['site', 'archeological', 'shipwreck', 'wreck'];
const MAY_CALL_A_SITE = /site|arch|wreck/i;

const asSite = (site) =>
  namesOf(site).flatMap((words) => [
    ...SITE_WORDS.map((last) => [...words, last]),
    ['wreck', 'of', 'the', ...words],
  ]);

function byNameAlone(site) {
  const whole = nameWords(site.name).filter((word, index) => index > 0 || word !== 'the');
  const names = [...namesOf(site), tellingWords(site.name).length > 0 ? whole : []];
  // One word alone is often a town's or a family's too, so it counts only as "Quixwood site".
  return names.filter((words) => words.length > 1);
}

const statesNear = (site) => withNeighbours(toStateCode(site.state));

/** `namesAtHome` count in a site's own state. Over the state line, it must be called a site. */
function createNameFinder(sites, namesAtHome) {
  const names = sites.flatMap((site) => [
    ...namesAtHome(site).map((words) => ({ words, stateCodes: [toStateCode(site.state)] })),
    ...asSite(site).map((words) => ({ words, stateCodes: statesNear(site) })),
  ]);
  const byFirstWord = groupBy(names, ({ words }) => words[0]);
  return ({ stateCode, name, city, county }, text) => {
    const textWords = comparableWords(text);
    // What the register itself prints about the place is no secret.
    const isSecret = (words) =>
      !holdsPhrase(comparableWords([name, city, county].join(' ')), words);
    const isTold = ({ words, stateCodes }) =>
      stateCodes.includes(stateCode) && holdsPhrase(textWords, words) && isSecret(words);
    return textWords.some((word) => byFirstWord.get(word)?.some(isTold));
  };
}

function createNumberFinder(sites) {
  const ids = new Set(sites.map(({ id }) => id));
  const codes = new Set(
    sites.flatMap((site) =>
      siteCodesOf(site).flatMap((code) => statesNear(site).map((state) => `${state} ${code}`)),
    ),
  );
  return ({ stateCode }, text) =>
    referencesIn(text).some((id) => ids.has(id)) ||
    siteCodesIn(text).some((code) => codes.has(`${stateCode} ${code}`));
}

/**
 * Tests, each of `(place, text)`, for whether a public place's text or link names a withheld site of
 * its state or the next, or gives one's number: "built beside X" would place X as surely as a pin.
 * Roads and creeks share their names with sites, so a label (an address or another name) must call
 * X a site.
 */
export function createMentionFinders(sites) {
  const isNumbered = createNumberFinder(sites);
  const isNamed = createNameFinder(sites, byNameAlone);
  const isCalledSite = createNameFinder(sites, () => []);
  const isPartlyNamed = createPartNameFinder(sites);
  const isFoundBy = (finders, place, text) => finders.some((isFound) => isFound(place, text));
  return {
    isInProse: (place, text) =>
      isNumbered(place, text) || isFoundBy([isNamed, isPartlyNamed], place, unescape(text)),
    isInLabel: (place, text) =>
      isNumbered(place, text) ||
      (MAY_CALL_A_SITE.test(text) && isFoundBy([isCalledSite, isPartlyNamed], place, text)),
  };
}
