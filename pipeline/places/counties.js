import { spelledOut } from '../../src/domain/words/abbreviations.js';
import { foldText } from '../../src/utils/fold.js';
import { countEach, groupBy, memoize } from '../collections.js';
import { chooseSpellings, inTitleCase, withSmallWordsLow } from './spellings.js';

const TITLE = / (?:count(?:y|ies)|co\.|parish)$/i;
const ONE_COUNTY_WITH_AND = /^(?:King|Lewis|Lake) (?:and|&) (?:Queen|Clark|Peninsula)\b/i;

/** The same for each spelling of a county: "De Kalb", "DeKalb County". */
export const countyKey = (county) =>
  foldText(county.replace(/ ?\(.*/, '').replace(TITLE, ''))
    .split(' ')
    .map(spelledOut)
    .join('');

/** The keys of the one or several counties in a cell. */
export const countyKeysIn = memoize((cell) =>
  (ONE_COUNTY_WITH_AND.test(cell) ? [cell] : cell.split(/[,;/&]| and /i))
    .map(countyKey)
    .filter(Boolean),
);

export const showCounty = memoize(
  (cell) => withSmallWordsLow(inTitleCase(cell)).replace(TITLE, '') || null,
);

/** Gives the places of each county one spelling of it, within their state. */
export function mergeCounties(places) {
  const inCounties = places.filter(({ county }) => county);
  // A remark counts here: "St. Louis (Independent City)" is not in St. Louis County.
  const keyOf = (county) => countyKey(county.replace('(', ''));
  for (const inState of groupBy(inCounties, ({ stateCode }) => stateCode).values()) {
    const chosen = chooseSpellings(countEach(inState.map(({ county }) => county)), keyOf);
    for (const place of inState) place.county = chosen.get(place.county);
  }
}
