import { unescape } from 'node:querystring';
import { groupBy } from '../collections.js';
import { referencesIn } from '../places/crossReferences.js';
import { toStateCode } from '../places/stateCodes.js';
import { siteCodesIn, siteCodesOf } from './siteCodes.js';
import { comparableWords, namesOf, nameWords, tellingWords } from './subjects.js';

const SITE_WORDS = ['site', 'archeological', 'shipwreck', 'wreck'];
const MAY_CALL_A_SITE = /site|arch|wreck/i;

const toPhrase = (words) => ` ${words.join(' ')} `;
const spaced = (text) => toPhrase(comparableWords(text));

const asSite = (site) =>
  namesOf(site).flatMap((words) => [
    ...SITE_WORDS.map((last) => [...words, last]),
    ['wreck', 'of', 'the', ...words],
  ]);

function inAnyWay(site) {
  const whole = nameWords(site.name).filter((word, index) => index > 0 || word !== 'the');
  const names = [...namesOf(site), tellingWords(site.name).length > 0 ? whole : []];
  // One word alone is often a town's or a family's too, so it counts only as "Quixwood site".
  return [...names.filter((words) => words.length > 1), ...asSite(site)];
}

/** Gives `(stateCode) => items`, for the items that `itemsOf` finds in each site of that state. */
function collectByState(sites, itemsOf) {
  const states = [...groupBy(sites, ({ state }) => toStateCode(state))];
  const items = new Map(states.map(([code, inState]) => [code, inState.flatMap(itemsOf)]));
  return (stateCode) => items.get(stateCode) ?? [];
}

function createNameFinder(sites, namesFor) {
  const phrasesIn = collectByState(sites, (site) => namesFor(site).map(toPhrase));
  return ({ stateCode, name, city, county }, text) => {
    const words = spaced(text);
    // What the register itself prints about the place is no secret.
    const isSecret = (phrase) => !spaced([name, city, county].join(' ')).includes(phrase);
    return phrasesIn(stateCode).some((phrase) => words.includes(phrase) && isSecret(phrase));
  };
}

function createNumberFinder(sites) {
  const ids = new Set(sites.map(({ id }) => id));
  const codesIn = collectByState(sites, siteCodesOf);
  return ({ stateCode }, text) =>
    referencesIn(text).some((id) => ids.has(id)) ||
    siteCodesIn(text).some((code) => codesIn(stateCode).includes(code));
}

/**
 * Tests, each of `(place, text)`, for whether a public place's text or link names a withheld site of
 * its state, or gives one's number: "built beside X" would place X as surely as a pin. Roads and
 * creeks share their names with sites, so a label (an address or another name) must call X a site.
 */
export function createMentionFinders(sites) {
  const isNumbered = createNumberFinder(sites);
  const [isNamed, isCalledSite] = [inAnyWay, asSite].map((way) => createNameFinder(sites, way));
  return {
    isInProse: (place, text) => isNumbered(place, text) || isNamed(place, unescape(text)),
    isInLabel: (place, text) =>
      isNumbered(place, text) || (MAY_CALL_A_SITE.test(text) && isCalledSite(place, text)),
  };
}
