import { FRAMING_WORDS, FUNCTION_WORDS } from '../englishWords.js';
import { foldText } from '../../../utils/fold.js';
import { areOneSlipApart } from '../../../utils/spelling.js';

// A number with its separators, or letters with their accents, ligatures and inner apostrophes.
const LETTER = 'A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0300-\\u036f\\ufb00-\\ufb06';
const WORD = new RegExp(
  `\\d+(?:,\\d{3}(?!\\d))*(?:\\.\\d+)?|[${LETTER}]+(?:['’‘ʻ\`][${LETTER}]+)*|&`,
  'g',
);
const NEEDS_FOLDING = /[^a-z0-9]/;
const ABBREVIATION =
  /^(?:[A-Z]|c|ca|Mrs?|Dr|St|Mt|Co|Jr|Sr|No|Gen|Col|Capt|Rev|Gov|Ave|Inc|vol|p)$/;
const SENTENCE_END = /[.!?]\S*\s|\n\n/;
const SHORTEST_MISPRINT = 6;

function keyOf(raw) {
  const lower = raw.toLowerCase();
  return NEEDS_FOLDING.test(lower) ? foldText(raw).replaceAll(' ', '') : lower;
}

/** A text's words: as written (`raw`), folded (`key`), where they lie, and in which `sentence`. */
export function locateWords(text) {
  const words = [];
  let sentence = 0;
  let previous;
  for (const { 0: raw, index: start } of text.matchAll(WORD)) {
    const gap = text.slice(previous?.end ?? start, start);
    if (gap.length > 1 && SENTENCE_END.test(gap) && !ABBREVIATION.test(previous.raw)) sentence += 1;
    previous = { raw, key: keyOf(raw), start, end: start + raw.length, gap, sentence };
    words.push(previous);
  }
  return words;
}

export const isContentWord = ({ key }) =>
  !/^[a-z]$/.test(key) && !FUNCTION_WORDS.has(key) && !FRAMING_WORDS.has(key);

/** Whether two long words differ by the one letter that a typist or a scanner gets wrong. */
export const isMisprintOf = (a, b) =>
  !/\d/.test(a) && areOneSlipApart(a, b, { shortest: SHORTEST_MISPRINT });
