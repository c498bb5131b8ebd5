import { isNarrative } from './formText.js';

// OCR often misreads the g and f of "significance".
const SIGNIFICANCE = 'si.ni.[il1]cance';
const NUMBERED = (number) => `^\\W{0,3}(?:section )?${number}\\W{0,3}`;

const continuationOf = (number) =>
  `(?:section|item)(?: number| no\\.?)?[ _:]*${number}(?: ?(?:&|and|,) ?\\d)?[ _,]*page`;
const anyOf = (...patterns) => new RegExp(patterns.join('|'), 'gim');

/** For each section, its marks on forms from 1968 on, from the surest kind to the least sure. */
const MARKS = {
  description: [
    anyOf(
      `${NUMBERED(7)}(?:narrative |physical )?descri.tion`,
      '^\\W{0,3}(?:narrative |physical |architectural )?description\\W{0,3}$',
      '^narrative description',
      'describe the present and original',
      continuationOf(7),
    ),
    /^7[.,] (?=Condition)/gm,
  ],
  significance: [
    anyOf(
      `${NUMBERED(8)}(?:narrative )?(?:statement o. )?${SIGNIFICANCE}`,
      `^\\W{0,3}(?:narrative |summary )?statement o. ${SIGNIFICANCE}`,
      `^\\W{0,3}${SIGNIFICANCE}\\W{0,3}$`,
      continuationOf(8),
    ),
    // Text with its line breaks lost, and the bare item numbers of a group submission.
    /(?:8\. |Narrative )Statement of Significance|STATEMENT OF SIGNIFICANCE/g,
    /^8[.,] (?=(?:Period|Areas?|Specific [Dd]ates?)\b|[^]{0,400}significan)/gm,
  ],
};

const NEXT_SECTION = {
  description: new RegExp(`${NUMBERED(8)}(?:statement|${SIGNIFICANCE})`, 'i'),
  significance: /^\W{0,3}9\W{0,3}major bib/i,
};
const OTHER_CONTINUATION = {
  description: new RegExp(continuationOf('[89]'), 'i'),
  significance: new RegExp(continuationOf('[79]'), 'i'),
};
const REACH = 1500;

/** Whether prose comes soon in `text`, and before the next section does. */
function leadsToNarrative(name, text) {
  const lines = text.slice(0, REACH).split('\n');
  const first = lines.find((line) => NEXT_SECTION[name].test(line) || isNarrative(line));
  return first !== undefined && !NEXT_SECTION[name].test(first);
}

/** A form names each section twice: over its tick boxes, and again over the prose that is wanted. */
function findSection(name, pages) {
  let firstHeading = null;
  for (const mark of MARKS[name]) {
    const isSure = mark === MARKS[name][0];
    for (const [index, { number, text }] of pages.entries()) {
      if (!isSure && OTHER_CONTINUATION[name].test(text)) continue;
      for (const { index: offset } of text.matchAll(mark)) {
        const [rest, next] = [text.slice(offset), pages[index + 1]];
        if (leadsToNarrative(name, rest)) return { page: number, offset };
        if (next && leadsToNarrative(name, `${rest}\n${next.text}`)) {
          return { page: next.number, offset: 0 };
        }
        if (isSure) firstHeading ??= { page: number, offset };
      }
    }
  }
  return firstHeading;
}

/** Where the description and the statement of significance start: `{ page, offset }` or null. */
export const findSections = (pages) => ({
  description: findSection('description', pages),
  significance: findSection('significance', pages),
});
