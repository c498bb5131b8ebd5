import { assemble, toCsv } from './sources.js';

const HEADER = 'Ref#,Summary,Source URL\n';
const ARTICLE = 'https://en.wikipedia.org/wiki/Hall';
const placeFrom = async (files) => (await assemble({ files })).places[0];

test.each([
  ['7.00E+07,A hall.,', '"Ref#": "7.00E+07" is not a reference number'],
  ['NR 70000001,A hall.,', '"Ref#": "NR 70000001" is not a reference number'],
  ['70000001,A hall in Salina, Kansas.', '"Source URL": "Kansas." is not a link'],
  ['70000001,A hall.,en.wikipedia.org/wiki/Hall', '"Source URL": "en.wikipedia.org/wiki/Hall"'],
])('the summary row %s is refused, not lost or cut', async (row, cause) => {
  const files = { 'summaries.csv': `${HEADER}${row}\n` };
  await expect(placeFrom(files)).rejects.toThrow(`row 2, ${cause}`);
});

test('a summary may have paragraphs, commas and dates', async () => {
  const text = 'A hall in Salina, Kansas.\nOn May 4, 1970, it was listed.';
  const { summary } = await placeFrom({ 'summaries.csv': `${HEADER}70000001,"${text}",\n` });
  expect(summary.text).toBe(text.replace('\n', ' '));
});

test('a link headed "URL" keeps its credit', async () => {
  const files = { 'summaries.csv': `Ref#,Summary,URL\n70000001,A hall.,${ARTICLE}\n` };
  expect((await placeFrom(files)).summary).toMatchObject({ source: 'wikipedia', url: ARTICLE });
});

test('the files are found in any letter case, and not taken for the sheet', async () => {
  const place = await placeFrom({
    'listed.csv': null,
    'register.csv': toCsv([{}]),
    'Summaries.CSV': `${HEADER}70000001,A hall.,\n`,
    'DETAILS.csv': 'Ref#,Architect,Style,Year Built\n70000001,,,1890\n',
  });
  expect(place).toMatchObject({ summary: { text: 'A hall.' }, yearBuilt: 1890 });
});

test.each([
  [`${ARTICLE}__Old_Hall__1`, ARTICLE],
  ['https://example.org/hall__1', 'https://example.org/hall__1'],
])('details from %s are credited to %s', async (link, detailsUrl) => {
  const details = `Ref#,Architect,Style,Year Built,Source URL\n70000001,,,1890,${link}\n`;
  expect(await placeFrom({ 'details.csv': details })).toMatchObject({ detailsUrl });
});
