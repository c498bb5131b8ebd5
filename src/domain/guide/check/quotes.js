import { isContentWord, isMisprintOf, locateWords } from './words.js';

const ELLIPSIS = /\[?(?:…|\.(?: ?\.){2,})\]?/;
const FEWEST_WORDS = 3;
const FEWEST_LETTERS = 12;
const LONGEST_OMISSION = 30;

/**
 * A source made ready for searching. Its letters and digits are run together, so that case,
 * spacing, punctuation and line-end hyphens make no difference.
 */
export function indexSource(source) {
  const words = locateWords(source.text);
  const wordAt = new Map();
  let letters = '';
  words.forEach(({ key }, index) => {
    wordAt.set(letters.length, index);
    letters += key;
  });
  wordAt.set(letters.length, words.length);
  return { source, words, letters, wordAt };
}

/** Each run of whole words that spells `piece`, so "altered" is not found in "unaltered". */
function runsOf(piece, { words, letters, wordAt }) {
  const asPrinted = ({ key }) =>
    letters.includes(key) ? key : (words.find((word) => isMisprintOf(key, word.key))?.key ?? key);
  const wanted = piece.map(asPrinted).join('');
  const runs = [];
  for (let at = letters.indexOf(wanted); at >= 0; at = letters.indexOf(wanted, at + 1)) {
    const [from, to] = [wordAt.get(at), wordAt.get(at + wanted.length)];
    if (from !== undefined && to !== undefined) runs.push({ from, to });
  }
  return runs;
}

function findRun(pieces, index) {
  const [run] = pieces
    .map((piece) => runsOf(piece, index))
    .reduce((starts, continuations) =>
      starts.flatMap(({ from, to }) => {
        const next = continuations.find(
          (later) => later.from >= to && later.from - to <= LONGEST_OMISSION,
        );
        return next ? [{ from, to: next.to }] : [];
      }),
    );
  return run;
}

const piecesOf = (quote) =>
  quote
    .split(ELLIPSIS)
    .map(locateWords)
    .filter((piece) => piece.some(({ key }) => key));

/** Whether a found quote is long enough to prove anything. */
export const isSubstantial = ({ words }) =>
  words.length >= FEWEST_WORDS &&
  words.some(isContentWord) &&
  words.reduce((sum, { key }) => sum + key.length, 0) >= FEWEST_LETTERS;

/**
 * Where a quote stands in one of the indexed sources, or null. Its `text` is the source's own
 * wording, with any omission filled in, never the model's retyping.
 */
export function findQuote(quote, indexes) {
  const pieces = piecesOf(quote);
  for (const index of pieces.length > 0 ? indexes : []) {
    const run = findRun(pieces, index);
    if (!run) continue;
    const { source } = index;
    const words = index.words.slice(run.from, run.to);
    const text = source.text.slice(words[0].start, words.at(-1).end);
    return { source, words, text: text.replace(/-\s*\n\s*/g, '-').replace(/\s+/g, ' ') };
  }
  return null;
}
