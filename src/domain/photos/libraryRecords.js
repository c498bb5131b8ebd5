import { readName, tellingWordsOf } from './nameAgreement.js';
import { itemsOf } from '../place/placeText.js';

// The Library titles a survey: name, perhaps the part surveyed, address, town, county, state.
const LOCALITY_SEGMENTS = 3;
const DIRECTIONS =
  /^(\d|(spanning|spans|carrie[sd]|carrying|near|on|at|off|over|across|along|between|corner|intersection|(roughly )?bounded|approximately|adjacent|[a-z]+ (of|side|end|corner|bank|shore))\b)/i;
const STREET = /\b(street|avenue|road|route|highway|boulevard|drive|lane|vicinity)s?( \S*\d\S*)?$/i;
const DOUBLE_SURNAME = /^([\p{L}']+(?:[-–][\p{L}']+)+) (.+)/u;

const isAddress = (segment) => DIRECTIONS.test(segment) || STREET.test(segment);
const houseNumbersOf = (address) =>
  address
    ?.match(/^(\d+)(?:-(\d+))? +\D/)
    ?.slice(1)
    .filter(Boolean) ?? [];

/** "Tait-Ervin House" may be "Tait House" or "Ervin House" in the other catalog. */
function singleSurnames(name) {
  const [, surnames, rest] = name.match(DOUBLE_SURNAME) ?? [];
  return surnames?.split(/[-–]/).map((surname) => readName(`${surname} ${rest}`)) ?? [];
}

/** A place's record, read for matching. */
export function readPlace(place) {
  const otherNames = itemsOf(place.otherNames);
  return {
    place,
    names: place.name.split('; ').map(readName),
    otherNames: otherNames.map(readName),
    singleSurnames: singleSurnames(place.name),
    localWords: tellingWordsOf([place.city, place.county, place.state].join(' ')),
    houseNumbers: houseNumbersOf(place.address),
  };
}

/** A record of the Library's, `{ title, latlong? }`, read for matching. */
export function readRecord(record) {
  const [head, ...segments] = record.title.split(/,\s+/);
  const middle = segments.slice(0, -LOCALITY_SEGMENTS);
  const addressAt = middle.findIndex(isAddress);
  const parts = addressAt < 0 ? middle : middle.slice(0, addressAt);
  return {
    record,
    segments,
    head: readName(head),
    singleSurnames: singleSurnames(head),
    parts: parts.map(readName),
    headWithPart: parts.slice(0, 1).map((part) => readName(`${head} ${part}`)),
    houseNumbers: middle.flatMap(houseNumbersOf),
  };
}
