import { wordSet } from '../../utils/wordTables.js';

// First halves that keep their hyphen: "four-story", "non-contributing".
const COMPOUND_STARTS = wordSet(
  'one two three four five six seven eight nine half non mid self well semi twenty thirty',
);
// Halves that are words too, but seldom of a hyphenated compound: "with-out", "main-land".
const WORD_PARTS = wordSet(
  'able age any ever for her his how land less man men out over ship side some the there under ' +
    'ward way where with',
);

/** Known before a document's own words are, for splitting letter-spaced text. */
export const COMMON_WORDS = wordSet(
  'a an and are as at be building built by description for from has historic house in is it its ' +
    'national of on places register significance statement that the this to was were which with',
);

const LONGEST_WORD = 20;
const SPACED_LETTERS = /(^|[^A-Za-z0-9'’&])((?:[A-Za-z] ){3,}[A-Za-z])(?![A-Za-z0-9'’])/g;
const SPACED_YEAR = /(^|[^\d ] +|^ +)(1 [6-9] \d \d|2 0 [0-2] \d)(?! ?\d)/g;
// Criteria letters and tick marks are single letters by right.
const FORM_MARKS = /^(?:x+|x?a?x?b?x?c?x?d?x?e?x?f?x?g?)$/i;

/** Whether `start-` at a line's end and `end` on the next line are a hyphenated compound. */
export function keepsHyphen(start, end, vocabulary) {
  if (/\d/.test(start + end) || (/^[A-Z]/.test(end) && /[a-z]/.test(start))) return true;
  const [first, second] = [start.toLowerCase(), end.toLowerCase()];
  if (vocabulary.has(first + second)) return false;
  if (vocabulary.has(`${first}-${second}`) || first.includes('-') || second.includes('-')) {
    return true;
  }
  const standsAlone = (word) => word.length > 2 && vocabulary.has(word) && !WORD_PARTS.has(word);
  return (
    (COMPOUND_STARTS.has(first) && !/^(dle|teen|ty|th|some)/.test(second)) ||
    (standsAlone(first) && standsAlone(second))
  );
}

/** `letters` as the fewest known words, or unchanged where they are not all known. */
function splitIntoWords(letters, vocabulary) {
  const best = [[]];
  for (let end = 1; end <= letters.length; end += 1) {
    for (let start = Math.max(0, end - LONGEST_WORD); start < end; start += 1) {
      const word = letters.slice(start, end);
      const known = word.length > 2 ? vocabulary : COMMON_WORDS;
      const isFewer = best[start] && best[start].length + 1 < (best[end]?.length ?? Infinity);
      if (isFewer && known.has(word.toLowerCase())) best[end] = [...best[start], word];
    }
  }
  return best[letters.length]?.join(' ') ?? letters;
}

/** "b u i l t i n 1 9 2 4" as "built in 1924". */
export function closeUpLetters(line, vocabulary) {
  return line
    .replace(SPACED_LETTERS, (whole, before, run) => {
      const letters = run.replaceAll(' ', '');
      if (FORM_MARKS.test(letters)) return whole;
      const capitalised = letters.replace(/([a-z])([A-Z])/g, '$1 $2').split(' ');
      return before + capitalised.map((part) => splitIntoWords(part, vocabulary)).join(' ');
    })
    .replace(SPACED_YEAR, (_, before, year) => before + year.replaceAll(' ', ''));
}
