import { countEach, groupBy, memoize } from '../collections.js';
import { withoutCrossReferences } from '../places/crossReferences.js';
import { holdsMark, isOnlyMark, MARK, WHERE, withMarks } from './markWords.js';

const CLAUSE_BREAK = /;|(?<=\w{4})\.(?= )|, (?=but|and th)/;
const DENIED = /\b(?:no|not|without|free of)(?: \w+){0,3} #(?:,?(?: or| and)? #)*/g;
const LIMITS_USE =
  /\b(?:use|accuracy|coverage)(?: \w+){0,5} # to\b(?! protect)|\b(?:copyright|licens\w+) #/g;
// "To protect buried resources" is a reason, and not what the clause is about.
const REASON = /(?<=#.*) (?:to|under|per|by|because|due|pursuant) .*/;
const OF_THIS_PLACE = new RegExp(
  `\\b(?:this|its) (?:\\S+ ){0,3}(?:site|property|resource|place|district|listing|${WHERE})\\b`,
);
const OF_PLACES_IN_GENERAL =
  /\b(?:sites|properties|resources|places|districts|listings|locations|addresses|records|features|points|areas|data ?set|database|layer|some|any|certain|may|might|if|where|when|unless|excluded?s?|included|of an?)\b/;
// Fewer places than this may well all be restricted.
const FEWEST_FOR_STANDARD = 20;

function marksThisPlace(clause) {
  const said = clause
    .split(/[,(–—]| - /)
    .map(withMarks)
    .join(', ')
    .replace(DENIED, '')
    .replace(LIMITS_USE, '');
  if (!said.includes(MARK)) return false;
  return OF_THIS_PLACE.test(said) || !OF_PLACES_IN_GENERAL.test(said.replace(REASON, ''));
}

/** Any mark in a remark counts, unless it is denied or its clause is about places in general. */
const isMarkingRemark = (remark) =>
  holdsMark(remark) && withoutCrossReferences(remark).split(CLAUSE_BREAK).some(marksThisPlace);

function markedInOneInput(records) {
  const counts = countEach(records.flatMap(({ remarks }) => remarks));
  const most = Math.max(records.length / 2, FEWEST_FOR_STANDARD);
  const isMarking = memoize((remark) =>
    counts.get(remark) > most ? isOnlyMark(remark) : isMarkingRemark(remark),
  );
  return records.filter(({ remarks }) => remarks.some(isMarking));
}

/**
 * The rows or features that their remarks, such as CONSTRANT, mark as withheld. A sentence that most
 * of a table or layer carries is its standard caveat, whatever the words.
 */
export function markedByRemarks(records) {
  const layers = groupBy(records, ({ geometry }) => geometry?.type.endsWith('Point'));
  return [...layers.values()].flatMap(markedInOneInput);
}
