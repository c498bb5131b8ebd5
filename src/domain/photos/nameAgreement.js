import { COMMON_WORDS, IDLE_WORDS, SAME_WORDS, TYPE_WORDS } from './nameWords.js';
import { foldText } from '../../utils/fold.js';
import { areOneSlipApart } from '../../utils/spelling.js';

const ASIDES = /\(.*?\)/g;
const JOINED = /\b(court|light|meeting|school|farm|power|ware|state|grist)s? (house|mill)\b/g;
const SPLIT = /\b(iron|brick|glass|water|pump|customs?)(works|station|house)\b/g;
const SHORTEST_MISSPELT_WORD = 5;

function toWord(spelling) {
  const singular = spelling.replace(/([a-z]{2}[^s])s$/, '$1');
  return SAME_WORDS.get(spelling) ?? SAME_WORDS.get(singular) ?? singular;
}

const spellingsOf = (text) =>
  foldText(text.replace(ASIDES, ' '))
    .replace(JOINED, '$1$2')
    .replace(SPLIT, '$1 $2')
    .replace(/\b(united states|u s s|u s|s s)\b/, 'us')
    .split(' ');

const isInitial = (spelling) => /^[a-z]$/.test(spelling);
const counts = (spelling) => spelling && !isInitial(spelling) && !IDLE_WORDS.has(spelling);

/** The words of a name that count: no initials, titles or asides, and one spelling of each. */
export const tellingWordsOf = (text) => spellingsOf(text).filter(counts).map(toWord);

/**
 * A name as what it calls the thing (`types`) and which one it says it is (`marks`). In "Morrill
 * Hall, Cornell University" the `subject` is the hall; the rest only says where it is.
 */
export function readName(text) {
  const spellings = spellingsOf(text);
  const words = [...new Set(spellings.filter(counts).map(toWord))];
  return {
    words,
    types: words.filter((word) => TYPE_WORDS.has(word)),
    marks: words.filter((word) => !TYPE_WORDS.has(word)),
    initials: spellings.filter(isInitial),
    subject: text.includes(',') ? tellingWordsOf(text.split(',')[0]) : [],
  };
}

const areEqual = (a, b) => a === b;
const areAlike = (a, b) => a === b || areOneSlipApart(a, b, { shortest: SHORTEST_MISSPELT_WORD });

const includesAll = (words, others, match = areEqual) =>
  others.every((other) => words.some((word) => match(word, other)));
const areSame = (words, others) => words.length === others.length && includesAll(words, others);
const areNested = (words, others, match) =>
  includesAll(words, others, match) || includesAll(others, words, match);

// A town may well have two St. Paul's churches.
const isSaintsChurch = ({ types, marks }) => types.includes('church') && marks.includes('st');

/**
 * How far a place's name and a record's agree. Both come from `readName`, and `localWords` are
 * those of the town, county and state, which either may add.
 * - 'same': word for word ("The Robie Residence", "Robie House");
 * - 'common': word for word, but a name that a town may have twice ("First Baptist Church");
 * - 'close': one says more about which it is ("Frederick Robie House", "Robie House");
 * - 'loose': they also differ in spelling or in what they call it ("Hale House", "Haile");
 * - null: they name different things.
 */
export function compareNames(a, b, localWords) {
  if (!areNested(a.types, b.types) || !areNested(a.initials, b.initials)) return null;
  if (!includesAll(b.words, a.subject) || a.words.length === 0) return null;

  const [marksA, marksB] = [a, b].map(({ marks }) => marks.filter((w) => !localWords.includes(w)));
  const isTelling = (word) => !COMMON_WORDS.has(word) && !isSaintsChurch(a);
  const sharesTellingMark = (match) =>
    marksA.some((word) => isTelling(word) && includesAll(marksB, [word], match));
  const sharesType = a.types.some((type) => b.types.includes(type));

  if (areSame(a.words, b.words)) {
    const isMoreThanTheTown = marksA.length + a.types.length > 0;
    return isMoreThanTheTown && a.marks.some(isTelling) ? 'same' : 'common';
  }
  if (areSame(a.types, b.types) && areSame(marksA, marksB)) {
    if (sharesTellingMark()) return 'same';
    if (marksA.length > 0 || (sharesType && a.types[0] !== 'house')) return 'common';
  }
  if (!areNested(marksA, marksB, areAlike)) return null;
  if (sharesTellingMark() && (sharesType || areSame(marksA, marksB))) return 'close';
  const sharesMark = a.marks.some((word) => b.marks.includes(word));
  return sharesTellingMark(areAlike) || (sharesType && sharesMark) ? 'loose' : null;
}
