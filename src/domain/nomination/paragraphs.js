import { CORRECTIONS, MARKS, OLD_FORM_FIELDS } from './formMarks.js';
import { isInstruction } from './formText.js';
import { keepsHyphen } from './mendWords.js';

const SHORTEST_PROSE = 50;
const SAMPLE_LENGTH = 400;
// No list of tick boxes has these, and no prose goes far without them.
const JOINING_WORDS =
  /\b(?:the|a|an|of|in|is|are|was|were|to|for|as|by|with|it|its|this|that|on|at|from|has)\b/gi;
const CHARACTERS_PER_JOINING_WORD = 45;
const ENDS_SENTENCE = /[.!?]["'”’)]*\d{0,2}$/;
const SHORTEST_UNFINISHED_PROSE = 120;
const SHORTEST_BROKEN_LINE = 30;
const NO_WORDS = new Set();

function isWordy(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const count = sample.match(JOINING_WORDS)?.length ?? 0;
  return count * CHARACTERS_PER_JOINING_WORD >= sample.length;
}

const isProse = (text) =>
  text.length >= (ENDS_SENTENCE.test(text) ? SHORTEST_PROSE : SHORTEST_UNFINISHED_PROSE) &&
  isWordy(text) &&
  !isInstruction(text);

/** Double-spaced typing, and a speck in the margin, part lines that belong together. */
function runsOn(line, next) {
  if (line.length < SHORTEST_BROKEN_LINE || ENDS_SENTENCE.test(line)) return false;
  if (/^[a-z]/.test(next)) return isWordy(line) || isInstruction(line);
  const stopsMidway = / [a-z]+ .*[^):]$/.test(line.slice(-SHORTEST_BROKEN_LINE));
  return stopsMidway && !/^(?:The|This) /.test(next) && isWordy(line) && !isInstruction(line);
}

function join(line, next) {
  const [start, end] = [/(\w+)-$/.exec(line.slice(-SHORTEST_BROKEN_LINE)), /^\w+/.exec(next)];
  if (!start || !end) return `${line} ${next}`;
  return (keepsHyphen(start[1], end[0], NO_WORDS) ? line : line.slice(0, -1)) + next;
}

function linesOf(text, from, to) {
  const lines = [];
  for (const { 0: line, index } of text.slice(from, to).matchAll(/\S(?:.*\S)?/g)) {
    const last = lines.at(-1);
    if (last && runsOn(last.text, line)) last.text = join(last.text, line);
    else lines.push({ offset: from + index, text: line });
  }
  return lines.map((line) => ({ ...line, isProse: isProse(line.text) }));
}

/** Text as marks and the lines between them, in order. Where marks overlap, the first counts. */
function partsOf(text) {
  const marks = MARKS.flatMap(({ pattern, ...mark }) =>
    Array.from(text.matchAll(pattern), ({ 0: words, index }) => ({ mark, words, offset: index })),
  ).sort((a, b) => a.offset - b.offset);
  const parts = [];
  let end = 0;
  for (const { mark, words, offset } of marks) {
    if (offset >= end) parts.push(...linesOf(text, end, offset), { offset, mark });
    else if (mark.kind === 'summary') parts.at(-1).mark = mark;
    end = Math.max(end, offset + words.length);
  }
  return [...parts, ...linesOf(text, end, text.length)];
}

/** A section's later labels, such as a page's footer, do not displace its heading. */
const outranks = (mark, later, page) =>
  mark?.section === later.section &&
  (mark.kind === 'summary' ||
    (mark.kind === 'heading' && mark.page === page && later.kind !== 'summary'));

const FIELDS_MARK = { section: 'significance', kind: 'fields' };
const blank = (text) => ' '.repeat(text.length);

/**
 * The prose in runs of text (`{ page, offset, text }`), as `{ page, offset, text, mark, lead, run }`.
 * `lead` is the text of the form between the paragraph and the mark or paragraph before it.
 * `mark` is set on the first paragraph after one: `{ section, kind, page, offset }`.
 */
export function* paragraphsOf(runs) {
  let mark = null;
  let lead = '';
  for (const run of runs) {
    for (const part of partsOf(run.text.replace(CORRECTIONS, blank))) {
      const at = { page: run.page, offset: run.offset + part.offset };
      const found =
        part.mark ?? (!part.isProse && part.text.search(OLD_FORM_FIELDS) >= 0 && FIELDS_MARK);
      if (part.isProse) {
        yield { ...at, text: part.text, mark, lead, run };
        [mark, lead] = [null, ''];
      } else if (!found) {
        lead += `${part.text}\n`;
      } else {
        if (!outranks(mark, found, run.page)) mark = { ...found, ...at };
        lead = '';
      }
    }
  }
}
