import { distance } from 'fastest-levenshtein';
import { foldText } from '../../src/utils/fold.js';
import { withoutCrossReferences } from '../places/crossReferences.js';

// Spares the rest of this file nearly every cell.
const MAY_HOLD_MARK =
  /r\w*c\w*d\b|restr|with+eld|redact|confi|publi|releas|disclos|sensitiv|suppress|secret|protected/i;

const OFTEN_MISSPELT = ['restricted', 'confidential'];
const MOST_SLIPS = 2;
const MARK = '#';
const OTHER_MARKS =
  /\b(?:(?:address|location)?restr(?:ict\w*)?|with+eld|redacted|undisclosed|sensitive|suppressed|(?:not (?:for|to be)|do not|not|no) (?:public )?(?:publication|publish(?:ed)?|disclos\w+|distribution|released?))\b/g;
// These also begin names, as in "Secret Pass Road".
const CLOSING_MARK = /\b(?:secret|protected|not public)$/;
const DENIED_MARK = /\b(?:no|not|non|never) #/g;

const WHERE = '(?:ad+r\\w*|locations?)';
const FILLER = `(?:the|this|is|site|info|information|data|access|use|and|${WHERE}|#)`;
const ONLY_A_MARK = new RegExp(`^(?:${FILLER} )*#(?: ${FILLER})*$`);
const MARKED_WHEREABOUTS = new RegExp(
  `\\b${WHERE} (?:is )?#(?:$| (?:under|per|by|to|due|for|at)\\b)|# ${WHERE}$`,
);
const MARKED_ADDRESS = /\baddress (?:is )?#/;
const PHRASE_BREAK = /[()[\];:,*/–—]|\.(?= |$)| - |--/;

const isMisspeltMark = (word) =>
  !word.startsWith('un') && OFTEN_MISSPELT.some((mark) => distance(word, mark) <= MOST_SLIPS);

/** Folded text with each way of saying "restricted" as one sign, less those that are denied. */
const withMarks = (text) =>
  foldText(text)
    .replace(OTHER_MARKS, MARK)
    .replace(CLOSING_MARK, MARK)
    .replace(/[a-z]{8,}/g, (word) => (isMisspeltMark(word) ? MARK : word))
    .replace(DENIED_MARK, '');

const holdsMark = (text) => MAY_HOLD_MARK.test(text) && withMarks(text).includes(MARK);

const hasMarkingPhrase = (text) =>
  MAY_HOLD_MARK.test(text) &&
  withoutCrossReferences(text)
    .split(PHRASE_BREAK)
    .map(withMarks)
    .some((phrase) => ONLY_A_MARK.test(phrase) || MARKED_WHEREABOUTS.test(phrase));

const marksAddress = (prose) => /address/i.test(prose) && MARKED_ADDRESS.test(withMarks(prose));

/**
 * Whether a row or feature says that it is withheld. Where a place's whereabouts belong, any such
 * word counts, since a place hidden by mistake is the lesser harm. A name or a general caveat may
 * use the words innocently, so there they must stand as a phrase of their own. A summary must say
 * it of the address.
 */
export function isMarkedWithheld(record) {
  const { isRestricted, address, city = '', county = '', remarks = [] } = record;
  const { name = '', otherNames = '', parkName = '', text = '' } = record;
  return (
    isRestricted ||
    [address, city, county].some(holdsMark) ||
    [name, otherNames, parkName].some(hasMarkingPhrase) ||
    remarks.some(hasMarkingPhrase) ||
    marksAddress(text)
  );
}

/** A cell as it is, or blank where a mark stands in for its value. */
export const unlessMark = (cell) => (holdsMark(cell) ? '' : cell);

/** A name less any mark at its end. */
export function withoutMark(name) {
  const wordStarts = [...name.matchAll(/\W+(?!site\b)(?=\w)/gi)].map(({ index }) => index);
  const markStart = wordStarts.find((start) => ONLY_A_MARK.test(withMarks(name.slice(start))));
  return name.slice(0, markStart);
}
