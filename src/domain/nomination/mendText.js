import { closeUpLetters, COMMON_WORDS, keepsHyphen } from './mendWords.js';

// A line this long, and this close to its block's longest, ended only because the paper did.
const SHORTEST_FULL_LINE = 45;
const FULL_LINE_SHARE = 0.85;
const SHORTEST_COLUMN = 24;

const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\ufffd\ue000-\uf8ff]/g;
const LINE_END_HYPHEN = /[\u00ad\u00ac\u2010-] *\n/g;
const BROKEN_WORDS = /[a-z]+-\n\s*[a-z]+/g;
const WORDS = /[a-z]+(?:-[a-z]+)*/g;
const LIST_ITEM = /^(?:\d{1,3}[a-z]?[.)]|[•▪]) /;
const ENDS_SENTENCE = /[.!?]["'”’)]?$/;

const lastWord = (line) => line.slice(line.lastIndexOf(' ') + 1);
const firstWord = (line) => line.split(' ', 1)[0];

function runsOn(line, next, longest) {
  if (LIST_ITEM.test(next) && !/[a-z,]$/.test(line)) return false;
  if (line.length < SHORTEST_COLUMN) return false;
  if (line.length < SHORTEST_FULL_LINE) return /[a-z,]$/.test(line) && /^[a-z]/.test(next);
  return /^[a-z]/.test(next) || line.length + firstWord(next).length >= longest * FULL_LINE_SHARE;
}

/** Running text is joined into paragraphs; the short lines of forms and lists stay lines. */
function reflow(lines, vocabulary) {
  const longest = lines.reduce((most, line) => Math.max(most, line.length), 0);
  let isInParagraph = false;
  const endings = lines.map((line, index) => {
    const next = lines[index + 1];
    if (next === undefined) return line;

    const start = line.endsWith('-') && /([A-Za-z\d][A-Za-z\d-]*)-$/.exec(lastWord(line))?.[1];
    const end = start && /^[A-Za-z\d][A-Za-z\d-]*/.exec(next)?.[0];
    const endsParagraph = isInParagraph && ENDS_SENTENCE.test(line);
    isInParagraph = Boolean(end) || runsOn(line, next, longest);
    if (end) return keepsHyphen(start, end, vocabulary) ? line : line.slice(0, -1);
    if (isInParagraph) return `${line} `;
    return endsParagraph ? `${line}\n\n` : `${line}\n`;
  });
  return endings.join('');
}

/**
 * Gives `mend(printedLines)`, which turns one page after another into paragraphs. With no
 * dictionary on the phone, the words that the document has used so far settle doubtful breaks.
 */
export function createMender() {
  const vocabulary = new Set(COMMON_WORDS);
  return function mend(printed) {
    const text = printed
      .replace(/\r\n?/g, '\n')
      .replace(CONTROL_CHARACTERS, '')
      .replace(LINE_END_HYPHEN, '-\n')
      .replaceAll('\u00ad', '')
      // Some Word exports map the apostrophe to this reversed quotation mark.
      .replaceAll('\u201f', '’');
    const words = text.toLowerCase().replace(BROKEN_WORDS, ' ').match(WORDS);
    words?.forEach((word) => vocabulary.add(word));

    const tidy = (line) =>
      closeUpLetters(line, vocabulary)
        .replace(/[\s_]{2,}|\t/g, ' ')
        .trim();
    return text
      .split(/\n\s*\n|\f/)
      .map((block) => reflow(block.split('\n').map(tidy).filter(Boolean), vocabulary))
      .filter(Boolean)
      .join('\n\n');
  };
}
