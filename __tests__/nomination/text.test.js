import fc from 'fast-check';
import { layOutText } from '../../src/services/archives/nominations/pdf/layOutText.js';
import { readPdf } from '../../src/services/archives/nominations/pdf/readPdf.js';
import { findInPages } from '../../src/domain/nomination/findInPages.js';
import { findSections } from '../../src/domain/nomination/findSections.js';
import { classifyLines } from '../../src/domain/nomination/formText.js';
import { createMender } from '../../src/domain/nomination/mendText.js';
import { readPlainText } from '../../src/domain/nomination/readPlainText.js';
import { readRealPdf, REAL_NOMINATIONS } from '../standIns/archives.js';
import { describeWithSharedData } from '../support/registers.js';
import { DESCRIPTION, SIGNIFICANCE } from './support.js';

const toPages = (texts) => texts.map((text, index) => ({ number: index + 1, text }));
const lettersOf = (text) => text.replace(/[^a-z0-9]/gi, '');

test.each([
  ['a noted archi-\ntect', 'a noted architect'],
  ['a noted archi\u00ad\ntect', 'a noted architect'],
  ['a four-\nstory block', 'a four-story block'],
  ['the mid-\ndle bay', 'the middle bay'],
  ['from 1880-\n1890', 'from 1880-1890'],
  ['Neo-\nClassical', 'Neo-Classical'],
  ['Cast in iron, a cast-\niron stair', 'Cast in iron, a cast-iron stair'],
  ['Lime stone, limestone, lime-\nstone', 'Lime stone, limestone, limestone'],
  ['8. S I G N I F I C A N C E', '8. SIGNIFICANCE'],
  ['t h e h o u s e was b u i l t i n 1 9 2 4.', 'the house was built in 1924.'],
  ['T h o r n e M i l l', 'Thorne Mill'],
  ['o l d e r  w h e e l', 'older wheel'],
  ['Criteria A B C D', 'Criteria A B C D'],
  ['Zone 1 8 5 8 4 2 1 0', 'Zone 1 8 5 8 4 2 1 0'],
  ['Owner: Private\r\nStatus: Occupied', 'Owner: Private\nStatus: Occupied'],
])('%j is mended to %j', (printed, mended) => {
  expect(createMender()(printed)).toBe(mended);
});

test('mending, cutting into parts and classifying lose no letter or digit', () => {
  const piece = fc.constantFrom(
    ...'a I 1 9 the mill Re -'.split(' '),
    ' ',
    '\n',
    '\n\n',
    DESCRIPTION,
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 600, size: 'max' }), (pieces) => {
      const { pages } = readPlainText(pieces.join(''));
      const lines = pages.flatMap(({ text }) => classifyLines(text));
      expect(lettersOf(lines.map(({ text }) => text).join(''))).toBe(lettersOf(pieces.join('')));
    }),
  );
});

test.each([0, 1.5, 90])('lines and paragraphs are rebuilt on a page turned by %d°', (degrees) => {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const item = (str, x, y) => ({
    str,
    width: str.length * 5,
    transform: [10 * cos, 10 * sin, -10 * sin, 10 * cos, x * cos - y * sin, x * sin + y * cos],
  });
  const items = [
    ...[item('first', 0, 700), item('li', 29, 700), item('ne', 39, 700)],
    ...[item('second line', 0, 688), item('third line', 0, 676), item('apart', 0, 650)],
  ];
  expect(layOutText(items)).toBe('first line\nsecond line\nthird line\n\napart');
});

test.each([
  ['1969', 'DESCRIBE THE PRESENT AND ORIGINAL (if known)', 'STATEMENT OF SIGNIFICANCE'],
  ['1978', '7. Description', '8. Significance'],
  ['1982 continuation', 'Item number 7 Page 1', 'Item number 8 Page 1'],
  ['1990, misread', '7. Narrative Description', '8, Statement ot Sianiticance'],
  ['2012', 'Narrative Description', 'Statement of Significance Summary Paragraph'],
  ['group', '7. Condition: Good', '8. Period: 1800-1899'],
])('sections are found on a %s form', (_, description, significance) => {
  const pages = toPages([
    '1. Name',
    `Mill\n${description}\n\n${DESCRIPTION}`,
    `Mill\n${significance}\n\n${SIGNIFICANCE}`,
  ]);
  expect(findSections(pages)).toEqual({
    description: { page: 2, offset: 5 },
    significance: { page: 3, offset: 5 },
  });
});

test('the tick boxes of section 8 are passed over for its prose', () => {
  const boxes = '8. Statement of Significance\nPeriod 1887\n9. Major Bibliographical References';
  const pages = toPages([boxes, DESCRIPTION, `Section number 8 Page 1\n\n${SIGNIFICANCE}`]);
  expect(findSections(pages).significance).toEqual({ page: 3, offset: 0 });
});

test('the form is told apart from what was written on it', () => {
  const page = `NPS Form 10-900-a\n(8-86)\n\n~\n|\n\n+\n\nThe Wheel House\n\n${DESCRIPTION}`;
  const kinds = classifyLines(page).map(({ kind }) => kind);
  expect(kinds).toEqual(['aside', 'aside', 'aside', 'heading', 'prose']);
});

test('stamps above the prose are set aside, but not the end of the page before', () => {
  const page = `eee\n\nRECEIVED 413)\n\nand so it closed.\n\n${DESCRIPTION}\n\nIt is in OHIO.`;
  const kinds = classifyLines(page).map(({ kind }) => kind);
  expect(kinds).toEqual(['aside', 'aside', 'prose', 'prose', 'prose']);
});

test.each([
  ['"THE PEOPLE\'S  lantern"', ['the people’s lantern']],
  ['cafe (mill', ['Café\nMill']],
  ['peo ple', ['people']],
  ['antern', []],
  ['2 ½ stories', ['2 ½ stories', '2½-stories', '2 1/2 stories']],
  ['2 1/2 stories', ['2 ½ stories', '2½-stories', '2 1/2 stories']],
  ['forge', ['forge']],
  ['fine', ['ﬁne']],
  ['1200', ['1,200']],
  ['1/2', ['½', '½', '1/2']],
  ['carved by Julius Melchers', ['carved by Julius Mel chers']],
  ['.*', undefined],
])('finding %j gives %j', (query, found) => {
  const text = `${SIGNIFICANCE} Café\nMill: 2 ½ stories, 2½-stories or 2 1/2 stories, built for
    George by a ﬁne forge for $1,200, and carved by Julius Mel chers`;
  const matches = findInPages(toPages([text]), query);
  expect(matches?.map(({ offset, end }) => text.slice(offset, end))).toEqual(found);
});

test('any run of a page’s own words is found where it stands', () => {
  const word = fc.constantFrom(
    ...'mill 2 ½ 1¾ Café ﬁne Œuvre O’Neil m² 1,200 U.S. x-ray'.split(' '),
  );
  const words = fc.array(word, { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(words, words, (before, sought) => {
      const [lead, query] = [`${before.join(' ')} and `, `the ${sought.join(' ')} end`];
      const found = findInPages(toPages([`${lead}${query} ½`]), query);
      expect(found).toEqual([{ page: 1, offset: lead.length, end: lead.length + query.length }]);
    }),
  );
});

describeWithSharedData('real files', () => {
  test.each([
    ['85002934', 10, 2, 2],
    ['95000531', 14, 3, 7],
    ['78000246', 246, 1, undefined],
  ])('%s has %d pages, with its sections on %s and %s', async (refNumber, ...expected) => {
    const { pages, sections } = await readPdf(readRealPdf(REAL_NOMINATIONS[refNumber]));
    const found = [pages.length, sections.description.page, sections.significance?.page];
    expect(found).toEqual(expected);
  });
});
