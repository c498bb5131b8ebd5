import { entriesOf } from './entries.js';

const LONGEST_PASSAGE = 1400;
const SHORTEST_CUT = 500;
// From the best place to cut down to the worst.
const BREAKS = ['\n\n', '.\n', '. ', '\n', ' '];
const HAS_WORDS = /[a-z]{4}/i;

function endOfPassage(text, start) {
  if (text.length - start <= LONGEST_PASSAGE) return text.length;
  const from = start + SHORTEST_CUT;
  const tail = text.slice(from, start + LONGEST_PASSAGE);
  const mark = BREAKS.find((candidate) => tail.includes(candidate));
  return from + (mark ? tail.lastIndexOf(mark) + mark.length : tail.length);
}

/**
 * A nomination's pages as numbered passages, `{ id, type, page, end, text, neighbour }`. None
 * crosses a page, or runs from one property's entry into another's.
 */
export function cutIntoPassages(pages, place) {
  const passages = [];
  for (const { page, offset, text, neighbour } of entriesOf(pages, place)) {
    for (let start = 0, end; start < text.length; start = end) {
      end = endOfPassage(text, start);
      const words = text.slice(start, end).trim();
      if (!HAS_WORDS.test(words)) continue;
      passages.push({
        id: `N${passages.length + 1}`,
        type: 'passage',
        page,
        end: offset + end,
        text: words,
        neighbour,
      });
    }
  }
  return passages;
}
