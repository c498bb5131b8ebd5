import { withoutPaperwork } from './amendments.js';
import { personFirst } from './personNames.js';

const TRAILING_REMARKS = /^(.+?),? ?((?:\([^()]*\)? ?)*)$/;
const LEADING_WORD = /^(.+), (The|Old|Former|El|La)$/;
const MIDDLE_WORD = /^([^,]+), (The|Old), ?(.*)$/;
const STRAY_COMMA = /, (Houses?|Farm|Building|Homestead|Farmstead|Mansion)$/;
// The register's own change of case turned II into Ii.
const MISCASED_NUMERAL = /\b(?:Ii|Iii|Iv|Vi|Vii|Viii)\b(?=[),/]| [Aa]nd |$)/g;

// "Point, The, Historic District", but "Old US 67, Biggers to Datto".
const withMiddleWordFirst = (all, start, word, end) =>
  `${word} ${start}${/\d$/.test(start) ? ',' : ''} ${end}`.trim();

function inNaturalOrder(name, isGivenName) {
  if (!/,|--/.test(name)) return name;
  const [, rest, leading] = name.match(LEADING_WORD) ?? [];
  if (rest) return `${leading} ${inNaturalOrder(rest, isGivenName)}`;
  return name
    .split(/ ?-{2,} ?/)
    .map((part) => part.replace(MIDDLE_WORD, withMiddleWordFirst))
    .map((part, index, parts) => personFirst(part, isGivenName, index < parts.length - 1))
    .map((part) => (part.split(',').length === 2 ? part.replace(STRAY_COMMA, ' $1') : part))
    .join('–');
}

/** A listed name as people say it: "Twain, Mark, House" becomes "Mark Twain House". */
export function showName(listedName, isGivenName = () => true) {
  const name = (withoutPaperwork(listedName) || listedName)
    .replace(/ \(The\)$/, ', The')
    .replace(/ ,/g, ',');
  const [, main, remarks] = name.match(TRAILING_REMARKS);
  const shownRemarks = remarks
    .replace(/[^()]+/g, (remark) => personFirst(remark, isGivenName))
    .replace(/ ?-{2,} ?/g, '–');
  return `${inNaturalOrder(main, isGivenName)} ${shownRemarks}`
    .replace(MISCASED_NUMERAL, (numeral) => numeral.toUpperCase())
    .trim();
}
