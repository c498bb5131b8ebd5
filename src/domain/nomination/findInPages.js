import { memoize } from 'es-toolkit/function/memoize';
import { foldText } from '../../utils/fold.js';

const SHORTEST_QUERY = 2;
const LONGEST_QUERY = 600;
const FEWEST_WORDS_OF_A_QUOTE = 3;
const NOT_ASCII = /[^\0-~]/g;
const UNSOUGHT = /&|(?<=\d),(?=\d)/g;
const BREAK = '[^a-z0-9]';

/** "é" as "e", "ﬁ" as "fi", "½" as " 1 2"; any other mark as one that joins words or parts them. */
const plainOf = memoize((character) => {
  const plain = foldText(character);
  if (plain) return plain.includes(' ') ? ` ${plain}` : plain;
  return foldText(`a${character}a`) === 'aa' ? "'" : ' ';
});

/** Text in plain characters, and `sourceOf(index)`, which finds one of them in the original. */
function toPlain(text) {
  const widened = [];
  const plain = text.replace(NOT_ASCII, (character, index) => {
    const added = plainOf(character).length - 1;
    if (added > 0) widened.push({ index, added });
    return plainOf(character);
  });
  const sourceOf = (position) =>
    widened.reduce(
      (at, { index, added }) => at - Math.min(added, Math.max(0, at - index)),
      position,
    );
  return { plain, sourceOf };
}

/** What the text may have between two of the query's characters. */
function gapBetween(pair, isWordBreak) {
  if (/\d\d/.test(pair)) return isWordBreak ? `(?!,\\d)${BREAK}+` : ',?';
  return isWordBreak ? `${BREAK}*` : "['.-]?";
}

function search(pages, words, gapOf) {
  const letters = words.flatMap((word) => [...word].map((letter, at) => [letter, at === 0]));
  const body = letters.map(([letter, startsWord], at) =>
    at === 0 ? letter : gapOf(letters[at - 1][0] + letter, startsWord) + letter,
  );
  const pattern = new RegExp(`(?<![a-z0-9])${body.join('')}`, 'gi');
  return pages.flatMap(({ number, text }) => {
    const { plain, sourceOf } = toPlain(text);
    return Array.from(plain.matchAll(pattern), ({ 0: match, index }) => ({
      page: number,
      offset: sourceOf(index),
      end: sourceOf(index + match.length - 1) + 1,
    }));
  });
}

/**
 * Every match as `{ page, offset, end }`, in reading order; null for a query too short to seek.
 * A match starts where a word does, and one word of the query never spans two of the text.
 */
export function findInPages(pages, query) {
  const { plain } = toPlain(query.replace(UNSOUGHT, '').slice(0, LONGEST_QUERY));
  const words = foldText(plain).split(' ');
  if (words.join('').length < SHORTEST_QUERY) return null;
  const matches = search(pages, words, gapBetween);
  // The guide's quotes close up words that the scanner has split.
  const isUnfoundQuote = matches.length === 0 && words.length >= FEWEST_WORDS_OF_A_QUOTE;
  return isUnfoundQuote ? search(pages, words, () => `${BREAK}*`) : matches;
}
