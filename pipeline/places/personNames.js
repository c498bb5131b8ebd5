import { wordList } from '../../src/utils/wordTables.js';
import { toStateCode } from './stateCodes.js';

const words = (list) => wordList(list).join('|');

// What is most often named after a person. One of these, after the commas, settles the matter.
const HOME = new RegExp(
  `^(?:${words(`
    Houses? Homes? Homestead Homeplace Farm Farmstead Farmhouse Mansion Residence Cabin Cottage
    Barn Ranch Estate Plantation Birthplace Three-Decker Bungalow Studio
  `)})\\b`,
);
// Words that make a phrase the name of a thing, though some alone are surnames (Hall, Church).
const THING = new RegExp(
  `\\b(?:${words(`
    Houses? Homes? Farm Buildings? Church Chapel Rectory Convent School College University Hall Park
    Bridge Barn Mill Mills Store Hotel Lodge Station Depot Cemetery Company Bank Site District Road
    Street Avenue County Township Island Lake River Creek Dam Canal Lock Tower Ruins Office Library
    Hospital Theat(?:er|re) Plant Factory Camp Fort Monument Railroad Railway Highway Shop Inn Tavern
    Unit Area Complex Court Square Tomb Jail Courthouse Schoolhouse Museum Temple City Old New The No
  `)})\\b`,
);
// What is often named after a person, so that a rare given name may be believed before it.
const NAMESAKE = new RegExp(
  `\\b(?:${words(`
    House Home Farm Farmhouse Barn Cabin Studios Building Covered Gardens Hall Hotel Library Memorial
    Mill Office Park School Shop Store
  `)})\\b`,
);
// "Chicago, Rock Island, and Pacific Railroad Depot" has the commas of a person, but lists towns.
const RAILROAD = /\b(?:Rail(?:road|way)|R\.? ?R|Depot|Pacific|Santa Fe|Locomotive|Freight)\b/;
const FIRM = /^(?:and|&) (?:Co\b|Company|Sons?\b|Bro(?:ther)?s?\b|Associates|Family)/i;
const COMPANY = /\b(?:Co\b|Company|Corporation|Inc\b)/;
const WITH_PARTNER = /^and [^,]+,? (?:House|Farm(?:stead)?)\b/;
const INITIAL_OR_TITLE = /\b[A-Z][a-z]{0,3}\.|^(?:Judge|Captain|Colonel|General|Major|Governor)\b/;
const LEADING_INITIAL = /^(?:[A-Z]|Dr|Gen|Col|Capt|Rev)\./;
const SUFFIX = /,? (Jr|Sr|II|III|IV|Ii|Iii|Esq|(?<=, [^,]+, )M\. ?D)\.?(?=,|$| )/;
const NAME_WORD =
  /^(?:["'(]*\p{Lu}|(?:and|&|de|del|la|le|du|van|von|der|den|y)$|(?:d'|de|du|van)\p{Lu})[\p{L}.'’"()-]*$/u;

const SIMPLE_SURNAME = /^(?:(?:Van|Von|De[lnr]?|D[iu]|L[ae]|Ma?c|Ten|St\.) )*\S+$/i;
// One or two people, each with a title, a first name and initials, or some of these.
const PLAIN_GIVEN = /^(?:(?:^| and )(?:[A-Z][a-z]+\. ?)?(?:\p{L}+)?(?: ?[A-Z]\.)*)+$/u;

const isNameLike = (text, maxWords) => {
  const parts = text.split(' ');
  return parts.length <= maxWords && parts.every((word) => NAME_WORD.test(word));
};

/** "Teich, Curt, and Company" is one man's firm, and "Greve, Buhrlage, and Company" has partners. */
function isPartnership(given, rest, isGivenName) {
  const mayBeFirm = COMPANY.test(rest) || / (?:and|&) /.test(given);
  return mayBeFirm && !INITIAL_OR_TITLE.test(given) && !given.split(' ').some(isGivenName);
}

function isPerson(surname, given, rest, isGivenName) {
  if (!isNameLike(surname, 3) || !isNameLike(given, 8) || /^(?:and|&) /i.test(given)) return false;
  if (!SIMPLE_SURNAME.test(surname) && THING.test(surname)) return false;
  if (/\b(?:Houses?|Farm|Buildings?)\b/.test(given) || /^(?:Old|The|Former)$/.test(given)) {
    return false;
  }
  if (HOME.test(rest)) return true;
  if (WITH_PARTNER.test(rest) && !RAILROAD.test(rest) && !THING.test(given)) return true;
  if (isPartnership(given, rest, isGivenName)) return false;
  if (THING.test(given.split(' ')[0]) && !INITIAL_OR_TITLE.test(given)) return false;
  if (INITIAL_OR_TITLE.test(given.replace(/\b(?:St|Ste|Ft|Mt|No)\./, '')) || FIRM.test(rest)) {
    return true;
  }
  if (THING.test(given) || RAILROAD.test(rest) || /^(?:and|&) /i.test(rest)) return false;
  // Towns, partners and buildings are listed with the same commas, so there must be a sign of a person.
  if (!SIMPLE_SURNAME.test(surname) || toStateCode(rest)) return false;
  if (given.split(' ').some(isGivenName)) return true;
  return !toStateCode(given) && (!rest.includes(' ') || NAMESAKE.test(rest));
}

/** With one comma there is less to go on, so only plain names count: "Winton, John House". */
function splitLonePart(surname, part, mayEndAtName) {
  const parts = part.split(' ');
  const homeIndex = parts.findIndex((word) => HOME.test(word));
  const end = homeIndex < 0 && mayEndAtName ? parts.length : Math.max(homeIndex, 0);
  const [given, rest] = [parts.slice(0, end).join(' '), parts.slice(end).join(' ')];
  const isListOfFamilies = /^Houses/.test(rest) && !INITIAL_OR_TITLE.test(given);
  const isPlain = SIMPLE_SURNAME.test(surname) && PLAIN_GIVEN.test(given);
  return isPlain && !isListOfFamilies ? [given, rest] : [];
}

/** The comma-separated parts, with "Jr." and a lone "and Mary" kept beside the given name. */
function splitParts(text) {
  return text
    .replace(new RegExp(SUFFIX, 'g'), (found) => found.replace(',', ''))
    .replace(/^([^,]+, [^,]+ (?:Jr\.|Sr\.|III)) (?=[A-Z][a-z][^,]*$)/, '$1, ')
    .replace(/^([^,]+, (?:Capt|Col|Dr|Gen|Rev|Maj|Gov)\.?),(?=.*,)/, '$1')
    .replace(/^([^,]+, [^,]+), ([A-Z]\.,)/, '$1 $2')
    .replace(/^([^,]+, [^,]+), (and \p{L}+(?: [A-Z]\.)?,)/u, (all, start, spouse) =>
      FIRM.test(spouse) || THING.test(spouse) ? all : `${start} ${spouse}`,
    )
    .split(/, ?/);
}

function fullName(surname, given) {
  if (given.endsWith(` ${surname}`)) return given;
  const suffix = given.match(/ (?:Jr|Sr|II|III|IV|Ii|Iii|Esq|M\. ?D)\.?$/)?.[0] ?? '';
  if (suffix && !/ (?:and|&) /.test(given)) {
    return `${given.slice(0, -suffix.length)} ${surname}${suffix}`;
  }
  return `${given} ${surname}`;
}

/** "House and Cleaves, Perley, House" holds a second person. */
function withSecondPerson(rest, isGivenName) {
  const [, first, second] =
    rest.match(/^([^,]*?,? ?(?:\band |& |(?<=Farm|House)-))([^,]+,.+,.+)$/) ?? [];
  return second ? first + personFirst(second, isGivenName) : rest;
}

/**
 * "Twain, Mark, House" as "Mark Twain House"; what is not a person is left alone. With
 * `mayEndAtName`, "McCoun, Joseph" counts too, as it does before a dash.
 */
export function personFirst(text, isGivenName, mayEndAtName = false) {
  if (!text.includes(',')) return text;
  const [surname, ...parts] = splitParts(text);
  const [given, ...tail] =
    parts.length === 1 ? splitLonePart(surname, parts[0], mayEndAtName) : parts;
  if (!given) return text;

  // "White, Ethelbert and Stewart, William M., Ranch House" names two people, each inverted.
  const [, firstGiven, partner] = given.match(/^(.+) and (\S+)$/) ?? [];
  const [partnerGiven, ...shared] = tail;
  if (partner && shared.length > 0 && !THING.test(partnerGiven) && !HOME.test(partnerGiven)) {
    const both = `${fullName(surname, firstGiven)} and ${fullName(partner, partnerGiven)}`;
    if (isPerson(partner, partnerGiven, shared[0], isGivenName))
      return `${both} ${shared.join(', ')}`;
  }

  // "Duncan, John, Harriet, and Eliza, House" is the home of one family.
  const relatives = tail.slice(0, -1);
  const isFamily =
    HOME.test(tail.at(-1)) &&
    / and /.test(relatives.join(', ')) &&
    relatives.every((part) => isNameLike(part, 5) && !THING.test(part) && !HOME.test(part)) &&
    relatives.some((part) => isGivenName(part.replace(/^and /, '').split(' ')[0]));
  const people = isFamily ? [given, ...relatives].join(', ') : given;
  const rest = isFamily ? tail.at(-1) : tail.join(', ');
  // In "Oak, Ira, B., Dr., House" there is no telling where the person ends.
  const goesOn =
    !isFamily &&
    tail.length > 1 &&
    (LEADING_INITIAL.test(rest) || isGivenName(rest.match(/^\p{L}{2,}/u)?.[0])) &&
    !HOME.test(rest);
  if (goesOn || !isPerson(surname, given, rest, isGivenName)) {
    return withSecondPerson(text, isGivenName);
  }
  return `${fullName(surname, people)} ${withSecondPerson(rest, isGivenName)}`.trim();
}

/** Gives `isGivenName(word)`, from the names such as "Twain, Mark, House" that leave no doubt. */
export function learnGivenNames(rows) {
  const givenNames = new Set();
  for (const { name } of rows) {
    const [, given, rest] = name.match(/^[^,]+, (\p{L}+)[^,]*, (.+)/u) ?? [];
    if (given && HOME.test(rest)) givenNames.add(given);
  }
  return (word) => givenNames.has(word);
}
