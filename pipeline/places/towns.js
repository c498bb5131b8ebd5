import { foldText } from '../../src/utils/fold.js';
import { groupBy, memoize } from '../collections.js';
import { chooseSpellings, inTitleCase } from './spellings.js';

const AND_AROUND = /,? (?:and|&) vicinity\b.*$/i;
const NEAR_AFTER = /,? ?\(?\b(?:vicini?ty|vic\.)(?: of)?\)?\.?(?=,|$).*$/i;
const NEAR_BEFORE = /^(?:.*\bnear|(?:in the )?vicinity of|[\d./ ]+ ?mi(?:les?|\.)? .*?\bof) /i;
const REMARK = / ?\([^)]*\)?/g;
const INDEPENDENT_CITY = / ?\((?:independent|ind\.?) city\)/i;
const WIDER_AREA =
  /, (?:[^,]*\b(?:County|Parish|Township|Island|National Park|Village of)\b[^,]*|[A-Z]\.?[A-Z]\.?)$/;
const NO_TOWN = /^(?:multiple|various|unspecified|unknown|none|not applicable)\b/i;
const SEVERAL = /[,;/&]| and |\(also in /i;
const ONE_TOWN_WITH_AND =
  /^(?:King and Queen|Lewis and Clark|Peapack and Gladstone|Town and Country|Cut and Shoot)\b/i;

// Cities that the register lists both with "City" and without. Elsewhere the word makes another town.
const OPTIONAL_CITY =
  /^(st louis|baltimore|new york|alexandria|richmond|norfolk|roanoke|fairfax|hampton|lynchburg) city$/;
const ABBREVIATIONS = { saint: 'st', sainte: 'ste', mount: 'mt', fort: 'ft', township: 'twp' };

/** A City cell as `{ city, isVicinity }`. The city is blank for no town or several. */
export const readTown = memoize((cell) => {
  const inTown = cell.replace(AND_AROUND, '');
  const nearest = inTown.replace(NEAR_AFTER, '').replace(NEAR_BEFORE, '');
  const city = nearest.replace(INDEPENDENT_CITY, '').replace(WIDER_AREA, '').trim();
  if (!city || NO_TOWN.test(city) || (SEVERAL.test(city) && !ONE_TOWN_WITH_AND.test(city))) {
    return { city: '', isVicinity: false };
  }
  return { city: inTitleCase(city), isVicinity: nearest !== inTown };
});

const townKey = (city) =>
  foldText(city.replace(REMARK, ''))
    .split(' ')
    .map((word) => (Object.hasOwn(ABBREVIATIONS, word) ? ABBREVIATIONS[word] : word))
    .join(' ')
    .replace(OPTIONAL_CITY, '$1')
    .replaceAll(' ', '');

/** Gives the places of each town one spelling of it, within their state. */
export function mergeTowns(places) {
  for (const inState of groupBy(places, ({ stateCode }) => stateCode).values()) {
    const chosen = chooseSpellings(
      inState.map(({ city }) => city),
      townKey,
    );
    for (const place of inState) place.city = chosen.get(place.city);
  }
}
