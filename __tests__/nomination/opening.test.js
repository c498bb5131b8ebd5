import fc from 'fast-check';
import { findOpening, withOpening } from '../../src/domain/nomination/opening.js';
import { readPlainText } from '../../src/domain/nomination/readPlainText.js';
import { readPdf } from '../../src/services/archives/nominations/pdf/readPdf.js';
import { readRealPdf, REAL_NOMINATIONS } from '../standIns/archives.js';
import { describeWithSharedData } from '../support/registers.js';
import { AWKWARD_FORMS, KILN } from './awkwardForms.js';

const asPages = (texts) => ({ pages: texts.map((text, index) => ({ number: index + 1, text })) });
const asPlainText = (text) => ({ ...readPlainText(text), hasPageNumbers: false });
const lettersOf = (text) => text.replace(/[^a-z]/gi, '');

describe.each(AWKWARD_FORMS)('%s', (_, texts, opening) => {
  test('gives its opening and page, or none', () => {
    expect(findOpening(asPages(texts), KILN)).toEqual(opening);
  });

  test('gives the same as the archives’ plain text, but no page', () => {
    const found = findOpening(asPlainText(texts.join('\n\n')), KILN);
    expect(found).toEqual(opening && { ...opening, page: null });
  });

  test('gives the same or none with every line break lost', () => {
    const found = findOpening(asPlainText(texts.join(' ').replace(/\s+/g, ' ')), KILN);
    const start = found?.text.slice(0, opening?.text.length);
    expect([undefined, opening?.text]).toContain(start);
  });
});

test('the reader is sent to the place’s own statement in a group’s file', () => {
  const [, texts] = AWKWARD_FORMS.find(([name]) => name.includes('and then the place'));
  expect(withOpening(asPages(texts), KILN).sections.significance).toEqual({ page: 3, offset: 0 });
});

test('whatever the order of the lines, an opening is the words of the page that it names', () => {
  const line = fc.constantFrom(
    ...AWKWARD_FORMS.flatMap(([, texts]) => texts.join('\n').split('\n')),
  );
  const page = fc.array(line, { maxLength: 12 }).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(fc.array(page, { minLength: 1, maxLength: 4 }), (texts) => {
      const { text, page: number } = findOpening(asPages(texts), KILN) ?? { text: '', page: 1 };
      expect(lettersOf(texts[number - 1])).toContain(lettersOf(text));
    }),
  );
});

describeWithSharedData('real files', () => {
  const read = (refNumber) => readPdf(readRealPdf(REAL_NOMINATIONS[refNumber]));

  test.each([
    ['85002934', 'John N. Bagley House', 2, /^The John N\. Bagley House is an outstanding .*\.$/],
    ['95000531', 'Architects Building', 7, /^The Architects Building was erected .*building\.$/],
  ])('%s opens on %s, also with its headings illegible', async (refNumber, name, page, words) => {
    const { pages } = await read(refNumber);
    const unheaded = pages.map(({ text }) =>
      text.replace(/^.*(?:8\. |Statement of S).*$/gm, '~ |'),
    );
    for (const nomination of [{ pages }, asPages(unheaded)]) {
      expect(findOpening(nomination, { name })).toEqual({
        text: expect.stringMatching(words),
        page,
      });
    }
  });

  test('a neighbour in a group’s file is not given the statement of another', async () => {
    expect(findOpening(await read('85002934'), { name: 'Arthur M. Parker House' })).toBeNull();
  });

  test('an amendment with no statement has no opening', async () => {
    const place = { name: 'Montpelier Historic District', layer: 'district' };
    expect(findOpening(await read('78000246'), place)).toBeNull();
  });
});
