import { withoutCrossReferences } from '../places/crossReferences.js';
import { holdsMark, isOnlyMark, standsInForPlace, WHERE, withMarks } from './markWords.js';
import { OTHER_THINGS, SITE_KINDS } from './vocabulary.js';

const ABOUT_ITSELF = new RegExp(`^\\W*(?:(?:the|exact|specific|street|site) )*${WHERE} \\D+$`, 'i');
const MERELY_MISSING =
  /\b(?:unknown|unavailable|none|missing|approximate|varies|unrestricted|not (?:restricted|applicable|available|given|known|listed|recorded))\b/i;
const GIVES_DIRECTIONS =
  /\b(?:st|street|rd|road|ave|avenue|hwy|near|off|along|between|(?:north|south|east|west)\w*)s?\b/i;

/** An address that talks about itself, and neither leads anywhere nor is unknown, is being kept back. */
const isKeptBack = (address) =>
  ABOUT_ITSELF.test(address) && !MERELY_MISSING.test(address) && !GIVES_DIRECTIONS.test(address);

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

const PLACE = `(?:${[...SITE_KINDS, ...OTHER_THINGS, 'property', 'district', 'place'].join('|')})s?`;
const OWN_WHEREABOUTS = `${WHERE}(?: (?:information|data|details))?(?: (?:of|for) (?:which|th\\w+ (?!nearby|adjacent)(?:\\w+ ){0,3}${PLACE}))?`;
// In the present tense only: many a public place's location "was kept secret".
const MARKED_IN_PROSE = new RegExp(
  `\\b${OWN_WHEREABOUTS}(?: (?:is|are|has|been|be|must|should|remains|kept|considered|listed|as|still|now|also|therefore|\\w+ly))* #|# (?:its|the (?:${PLACE} )?(?=exact|precise|${WHERE}))\\s?(?:\\w+ )?${WHERE}\\b`,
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
    [address, city, county].some(standsInForPlace) ||
    isKeptBack(address) ||
    [name, otherNames, parkName].some(marksNames) ||
    marksProse(text)
  );
}

/** A cell as it is, or blank where a mark stands in for its value. */
export const unlessMark = (cell) => (standsInForPlace(cell) ? '' : cell);

/** A name less any mark at its start or end. */
export function withoutMark(name) {
  const breaks = [...name.matchAll(/\W+(?!site\b)(?=\w)/gi)];
  const end = breaks.find(({ index }) => isOnlyMark(name.slice(index)))?.index;
  const lead = breaks.findLast(({ index }) => isOnlyMark(name.slice(0, index)));
  return name.slice(lead ? lead.index + lead[0].length : 0, end) || name;
}
