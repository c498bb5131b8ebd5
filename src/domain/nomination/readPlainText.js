import { cutText } from '../../utils/cutText.js';
import { findSections } from './findSections.js';
import { createMender } from './mendText.js';

const PART_LENGTHS = { shortest: 1750, longest: 3500 };

/**
 * Text with no page breaks as `{ pages, sections }`. Its "pages" are parts of a readable length,
 * whose numbers mean nothing in the original.
 */
export function readPlainText(printed) {
  const parts = cutText(createMender()(printed), PART_LENGTHS);
  const pages = parts.map(({ text }, index) => ({ number: index + 1, text }));
  return { pages, sections: findSections(pages) };
}
