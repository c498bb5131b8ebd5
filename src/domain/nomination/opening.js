import { entriesOf } from '../guide/entries.js';
import { isNarrative } from './formText.js';

/** The first paragraph of a nomination's statement of significance, `{ text, page }`, or null. */
export function findOpening({ pages, sections, hasPageNumbers }, place) {
  const start = sections.significance;
  if (!start) return null;
  for (const { page, offset, text, neighbour } of entriesOf(pages, place)) {
    if (page !== start.page || neighbour) continue;
    const paragraph = text
      .slice(Math.max(0, start.offset - offset))
      .split('\n')
      .find(isNarrative);
    if (paragraph) return { text: paragraph, page: hasPageNumbers ? page : null };
  }
  return null;
}
