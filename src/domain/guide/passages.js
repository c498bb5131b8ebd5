import { cutText } from '../../utils/cutText.js';
import { entriesOf } from './entries.js';

const PASSAGE_LENGTHS = { shortest: 500, longest: 1400 };
const HAS_WORDS = /[a-z]{4}/i;

/**
 * A nomination's pages as numbered passages, `{ id, type, page, end, text, neighbour }`. None
 * crosses a page, or runs from one property's entry into another's.
 */
export function cutIntoPassages(pages, place) {
  return entriesOf(pages, place)
    .flatMap(({ page, offset, text: entry, neighbour }) =>
      cutText(entry, PASSAGE_LENGTHS).map(({ text, end }) => ({
        page,
        end: offset + end,
        text,
        neighbour,
      })),
    )
    .filter(({ text }) => HAS_WORDS.test(text))
    .map((passage, index) => ({ id: `N${index + 1}`, type: 'passage', ...passage }));
}
