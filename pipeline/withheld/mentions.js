import { groupBy } from '../collections.js';
import { toStateCode } from '../places/stateCodes.js';
import { comparableWords, namesOf } from './subjects.js';

const SITE_WORDS = ['site', 'archeological'];

const asSite = (words) => SITE_WORDS.map((last) => ` ${words.join(' ')} ${last} `);
// One word alone is often a town's or a family's too, so it counts only as "Quixwood site".
const inAnyWay = (words) => (words.length > 1 ? [` ${words.join(' ')} `] : asSite(words));
const spaced = (text) => ` ${comparableWords(text).join(' ')} `;

function createFinder(sites, phrasesFor) {
  const ids = new Set(sites.map(({ id }) => id));
  const phrasesByState = new Map(
    [...groupBy(sites, ({ state }) => toStateCode(state))].map(([stateCode, inState]) => [
      stateCode,
      inState.flatMap(namesOf).flatMap(phrasesFor),
    ]),
  );
  return ({ stateCode, name, city, county }, text) => {
    if (text.match(/\d{8,9}/g)?.some((id) => ids.has(id))) return true;
    const words = spaced(text);
    // What the register itself prints about the place is no secret.
    const isSecret = (phrase) => !spaced([name, city, county].join(' ')).includes(phrase);
    const phrases = phrasesByState.get(stateCode) ?? [];
    return phrases.some((phrase) => words.includes(phrase) && isSecret(phrase));
  };
}

/**
 * Tests, each of `(place, text)`, for whether a public place's text names a withheld site of its
 * state, or gives one's number: "built beside X" would place X as surely as a pin. Roads and creeks
 * share their names with sites, so an address must call X a site.
 */
export function createMentionFinders(sites) {
  const isCalledSite = createFinder(sites, asSite);
  return {
    isInProse: createFinder(sites, inAnyWay),
    isInAddress: (place, text) => /site|arch/i.test(text) && isCalledSite(place, text),
  };
}
