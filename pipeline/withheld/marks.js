import { memoize } from '../collections.js';
import { withoutCrossReferences } from '../places/crossReferences.js';
import { holdsMark, isOnlyMark, standsInForPlace, WHERE, withMarks } from './markWords.js';
import { anyOf, KINDS } from './vocabulary.js';

const ABOUT_ITSELF = new RegExp(`\\b(?:${WHERE}|to protect)\\b`, 'i');
const MERELY_MISSING =
  /\b(?:^no|unknown|unavailable|none|missing|approximate|original|various|varies|unrestricted|not (?:restricted|applicable|available|given|known|listed|recorded))\b/i;
const GIVES_DIRECTIONS =
  /\d|\b(?:st|street|rd|road|ave|avenue|hwy|near|off|along|between|(?:north|south|east|west)\w*)s?\b/i;

/** An address that talks about itself, and neither leads anywhere nor is unknown, is being kept back. */
const isKeptBack = (address) =>
  ABOUT_ITSELF.test(address) && !MERELY_MISSING.test(address) && !GIVES_DIRECTIONS.test(address);

const marksAddress = (cell) => cell !== '' && (standsInForPlace(cell) || isKeptBack(cell));
const marksRegion = memoize(standsInForPlace);

const PHRASE_BREAK = /[()[\]:,*/–—]|\.(?= |$)| - |--/;
const CAPITALS = /\b[A-Z]{2,}\b/g;
const NOT_AN_ADJECTIVE = new RegExp(
  `#(?! [a-z])|${WHERE} (?:\\w+ )?#|# (?:${WHERE}|site$|(?:under|per|by|to|due|for|at)\\b)`,
);

/** Any mark in a name counts, unless it describes the next word: "Restricted Data Vault". */
function marksName(name) {
  const [main, ...remarks] = name.split(PHRASE_BREAK);
  const stressed = /[a-z]/.test(main) ? (main.match(CAPITALS) ?? []) : [];
  return NOT_AN_ADJECTIVE.test(withMarks(main)) || [...remarks, ...stressed].some(holdsMark);
}

const marksNames = (cell) =>
  holdsMark(cell) && withoutCrossReferences(cell).split(';').some(marksName);

const PLACE = `${anyOf([...KINDS, 'property', 'district', 'place'])}s?`;
const OF_THE_PLACE = `(?:of|for) (?:which|th\\w+ (?!nearby|adjacent)(?:\\w+ ){0,3}${PLACE})`;
// The present tense only: many a public place's location "was kept secret".
const IS =
  '(?: (?:is|are|has|been|be|must|should|remains|lies?|located|kept|considered|listed|as|a|guarded|still|now|also|therefore|\\w+ly))';
const MARKED_IN_PROSE = new RegExp(
  `\\b${anyOf([
    `${WHERE}(?: information| data| details)?(?: ${OF_THE_PLACE})?${IS}* #(?! (?:the|an?|its)\\b)`,
    `(?<=# )(?:its|the|the ${PLACE})(?: exact| precise)? ${WHERE}\\b`,
    `(?:it|${PLACE})${IS}+ (?:at|in) an? # ${WHERE}\\b`,
  ])}`,
);
const MAY_SPEAK_OF_WHERE = new RegExp(WHERE, 'i');

const marksProse = (text) =>
  MAY_SPEAK_OF_WHERE.test(text) &&
  text.split(/[.;,]/).some((clause) => MARKED_IN_PROSE.test(withMarks(clause)));

/**
 * Whether a row or feature says that it is withheld. Where a place's whereabouts belong, any such
 * word counts, since a place hidden by mistake is the lesser harm. A summary must say it of the
 * place's own address or location.
 */
export function isMarkedWithheld(record) {
  const { isRestricted, address, city = '', county = '' } = record;
  const { name = '', otherNames = '', parkName = '', text = '' } = record;
  return (
    isRestricted ||
    marksAddress(address) ||
    [city, county].some(marksRegion) ||
    [name, otherNames, parkName].some(marksNames) ||
    marksProse(text)
  );
}

/** A cell as it is, or blank where a mark stands in for its value. */
export const unlessMark = (cell) => (marksRegion(cell) ? '' : cell);

/** A name less any mark at its start or end. */
export function withoutMark(name) {
  const breaks = [...name.matchAll(/\W+(?!site\b)(?=\w)/gi)];
  const end = breaks.find(({ index }) => isOnlyMark(name.slice(index)))?.index;
  const lead = breaks.findLast(({ index }) => isOnlyMark(name.slice(0, index)));
  return name.slice(lead ? lead.index + lead[0].length : 0, end) || name;
}
