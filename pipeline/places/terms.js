import { foldText } from '../../src/utils/fold.js';
import { itemsOf } from '../../src/domain/place/placeText.js';
import { countEach, memoize } from '../collections.js';
import { chooseSpellings, inTitleCase } from './spellings.js';

const AREA_NAMES = new Map([
  ['black', 'Black heritage'],
  ['asian', 'Asian heritage'],
  ['european', 'European heritage'],
  ['hispanic', 'Hispanic heritage'],
  ['native american', 'Native American heritage'],
  ['pacific islander', 'Pacific Islander heritage'],
  ['other ethnic', 'Ethnic heritage'],
  ['prehistoric', 'Prehistoric archeology'],
  ['historic aboriginal', 'Historic archeology (aboriginal)'],
  ['historic non aboriginal', 'Historic archeology (non-aboriginal)'],
]);

// The federal record's names for a style, and other usual ones, so that each style makes one tag.
const STYLE_SYNONYMS = {
  'American Craftsman': ['Craftsman', 'Bungalow/Craftsman'],
  'Chicago school': ['Chicago'],
  'Gothic Revival': ['Neo-Gothic'],
  Modern: ['Modernism', 'Modern Movement'],
  Neoclassical: ['Neoclassicism', 'Classical Revival', 'Neoclassical Revival'],
  Octagon: ['Octagon Mode'],
  'Prairie School': ['Prairie'],
};
const STYLE_NAMES = new Map(
  Object.entries(STYLE_SYNONYMS).flatMap(([name, others]) =>
    others.map((other) => [foldText(other), name]),
  ),
);

const SAYS_NOTHING =
  /^(?:unknown|none|other|multiple|various|et\.? ?al\.?|no style listed|other, see .*)$/i;

/** "ETHNIC HERITAGE-BLACK" and "BLACK" are one area, which the sheet's editions spell differently. */
export const showArea = memoize((area) => {
  const named = AREA_NAMES.get(foldText(area).replace(/^(?:ethnic heritage|archeology) /, ''));
  return named ?? area[0].toUpperCase() + area.slice(1).toLowerCase();
});

export const showStyle = memoize((style) => {
  const plain = style.replace(/(?<! of| and) (?:style|architecture|architectural)$/i, '');
  return (
    STYLE_NAMES.get(foldText(plain)) ?? (/^[A-Z]{2,4}$/.test(plain) ? plain : inTitleCase(plain))
  );
});

const INVERTED_PERSON = /^([^\s,]+), ((?:\p{Lu}[\p{L}.]* ?){1,3})$/u;
const NOT_A_GIVEN_NAME = /\b(?:Co|Company|Inc|Bros|Brothers|Sons?|Jr|Sr)\b/;

/** A record page writes "Wright,Frank Lloyd", and firms as "Smith,Rea & Lovitt". */
export function showRecordedMaker(maker) {
  const spaced = maker.replace(/, ?/g, ', ').replace(/, et\.? ?al\.?$/i, '');
  return NOT_A_GIVEN_NAME.test(spaced) ? spaced : spaced.replace(INVERTED_PERSON, '$2 $1');
}

/** A list as the register stores it, or null for an empty one. */
export const joinTerms = (terms) => (terms.length > 0 ? [...new Set(terms)].join('; ') : null);

/** Architects or styles, less the entries that only say that none is known. */
export const withoutBlanks = (terms) => terms.filter((term) => !SAYS_NOTHING.test(term));

/** Gives "W. H. Weeks" and "W.H. Weeks" one spelling in `field`, so that they make one tag. */
export function mergeTerms(places, field) {
  const filled = places.filter((place) => place[field]);
  const chosen = chooseSpellings(
    countEach(filled.flatMap((place) => itemsOf(place[field]))),
    (term) => foldText(term).replaceAll(' ', ''),
  );
  for (const place of filled) {
    place[field] = joinTerms(itemsOf(place[field]).map((term) => chosen.get(term)));
  }
}
