import { findSections } from './findSections.js';
import { createMender } from './mendText.js';

const PART_LENGTH = 3500;
const BREAKS = ['\n\n', '\n', '. ', ' '];

/** The end of the part that begins at `start`: the strongest break in its second half. */
function endOfPart(text, start) {
  if (text.length - start <= PART_LENGTH) return text.length;
  const part = text.slice(start, start + PART_LENGTH);
  const mark = BREAKS.find((candidate) => part.lastIndexOf(candidate) > PART_LENGTH / 2);
  return start + (mark ? part.lastIndexOf(mark) + mark.length : PART_LENGTH);
}

/**
 * Text with no page breaks as `{ pages, sections }`. Its "pages" are parts of a readable length,
 * whose numbers mean nothing in the original.
 */
export function readPlainText(printed) {
  const text = createMender()(printed);
  const pages = [];
  for (let start = 0; start < text.length;) {
    const end = endOfPart(text, start);
    pages.push({ number: pages.length + 1, text: text.slice(start, end).trim() });
    start = end;
  }
  return { pages, sections: findSections(pages) };
}
