import { spelledOut } from '../../src/domain/words/abbreviations.js';
import { foldText } from '../../src/utils/fold.js';
import { areOneSlipApart } from '../../src/utils/spelling.js';
import { countEach, groupBy, memoize } from '../collections.js';
import { chooseSpellings, inTitleCase } from './spellings.js';

const AND_AROUND = /,? (?:and|&)(?: vicinity\b.*)?$/i;
const NEAR_AFTER = /,? ?\(?\b(?:vicini?ty|vic\.)(?: of)?\)?\.?(?=,|$).*$/i;
const NEAR_BEFORE =
  /^(?:.*\bnear|(?:in the )?vicinity of|[\d./ ]+ ?mi(?:les?|\.)? .*?\bof|(?:[NSEW]{1,3}\.?|(?:north|south|east|west){1,2}) of) /i;
const REMARK = / ?\([^)]*\)?/g;
const INDEPENDENT_CITY = / ?\((?:independent|ind\.?) city\)/i;
const WIDER_AREA =
  /, (?:[^,]*\b(?:County|Parish|Township|Island|National Park|Village of)\b[^,]*|[A-Z]\.?[A-Z]\.?)$| D\.?C\.?$/;
const NO_TOWN = /^(?:multiple|various|unspecified|unknown|none|not applicable)\b/i;
const SEVERAL = /[,;/&]| and |\(also in /i;
const ONE_TOWN_WITH_AND =
  /^(?:King and Queen|Lewis and Clark|Peapack and Gladstone|Town and Country|Cut and Shoot)\b/i;

// These are their own counties, or span several, so no county can vouch for the longer form.
const OPTIONAL_CITY = /^(saint louis|baltimore|new york) city$/;
const OPTIONAL_TITLE = /^(?:the )?(?:city|borough|village) of | (?:city|borough)$/;
const SHORTEST_MISSPELT_TOWN = 6;
// A spelling is taken for a slip only where it is used once, and the other at least this often.
const FEWEST_RIGHT_SPELLINGS = 5;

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
    .map(spelledOut)
    .join(' ')
    .replace(OPTIONAL_CITY, '$1')
    .replaceAll(' ', '');

/** One letter wrong or two swapped, but not the first: Bedford lies near Medford. */
const isSlipFor = (typed, meant) =>
  meant.length >= SHORTEST_MISSPELT_TOWN &&
  typed[0] === meant[0] &&
  !/\d/.test(typed) &&
  areOneSlipApart(typed, meant, { shortest: SHORTEST_MISSPELT_TOWN - 1, swaps: true });

function respell(places, keyOf, uses) {
  const towns = new Set(places.map(({ city }) => city));
  const chosen = chooseSpellings(new Map([...towns].map((city) => [city, uses.get(city)])), keyOf);
  for (const place of places) place.city = chosen.get(place.city);
}

const usesIn = (places) => countEach(places.map(({ city }) => city));

/** Within one county "Barre City" is Barre and "Phialdelphia" is Philadelphia. */
function countyKeyFor(places, usesInState) {
  const common = [...new Set(places.map(({ city }) => city))].filter(
    (city) => usesInState.get(city) >= FEWEST_RIGHT_SPELLINGS,
  );
  return (city) => {
    const meant = usesInState.get(city) === 1 && common.find((other) => isSlipFor(city, other));
    return foldText(meant || city).replace(OPTIONAL_TITLE, '');
  };
}

/** Gives the places of each town one spelling of it, within their state. */
export function mergeTowns(places) {
  const inTowns = places.filter(({ city }) => city);
  for (const inState of groupBy(inTowns, ({ stateCode }) => stateCode).values()) {
    respell(inState, townKey, usesIn(inState));
    const uses = usesIn(inState);
    for (const [county, inCounty] of groupBy(inState, (place) => place.county)) {
      if (county) respell(inCounty, countyKeyFor(inCounty, uses), uses);
    }
  }
}
