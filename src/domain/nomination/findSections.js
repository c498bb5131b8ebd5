import { paragraphsOf } from './paragraphs.js';

/**
 * Where the description and the statement of significance start: `{ page, offset }` or null. A form
 * names each section twice, over its tick boxes and over its prose; this is the second.
 */
export function findSections(pages) {
  const sections = { description: null, significance: null };
  const runs = pages.map(({ number, text }) => ({ page: number, offset: 0, text }));
  for (const { page, mark } of paragraphsOf(runs)) {
    if (sections[mark?.section] !== null) continue;
    sections[mark.section] = { page, offset: mark.page === page ? mark.offset : 0 };
    if (sections.description && sections.significance) break;
  }
  return sections;
}
