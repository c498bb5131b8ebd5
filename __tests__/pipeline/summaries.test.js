import { readFileSync } from 'node:fs';
import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { answerPlace } from '../../pipeline/places/answerPlace.js';
import { toSummary } from '../../pipeline/places/summaries.js';
import { firstSentence } from '../../src/domain/place/firstSentence.js';
import { summaryOf } from '../../src/services/register/placeSummary.js';
import { build, toCsv } from './sources.js';

const ARTICLE = 'https://en.wikipedia.org/wiki/Town_Hall_(Salina,_Kansas)';
const WITHHELD = {
  'Ref#': '71234567',
  'Property Name': 'Quixwood Mound Archeological Site',
  'Other Names': 'Zanvale',
  'Restricted Address': 'TRUE',
};

const table = (...rows) =>
  ['Ref#,Summary,Source URL', ...rows.map((cells) => `"${cells.join('","')}"`), ''].join('\n');

async function buildWith(summaries, rows = [{}], files) {
  const built = await build({ rows, files: { 'summaries.csv': summaries, ...files } });
  return { ...built, register: openRegisterFile(built.file) };
}

test.each([
  [ARTICLE, ARTICLE, 'wikipedia'],
  ['https://notwikipedia.org/hall', 'https://notwikipedia.org/hall', 'other'],
  ['javascript:alert(1)', null, 'other'],
])('gives back a summary from %s', async (link, url, source) => {
  const text = 'The “Hall” – ʻāina – is 2½ storeys high.';
  const { register } = await buildWith(table(['70000001', text, link]));
  expect(summaryOf(register, '70000001')).toEqual({ text, url, source, page: null });
  expect(answerPlace(register, { place: 70000001 })).toEqual({ summary: text, summaryUrl: url });
  expect(answerPlace(register, { place: '1' })).toEqual({ summary: null, summaryUrl: null });
});

test("drops an article's footnote marks, and keeps other brackets", async () => {
  const text = 'A hall.[citation needed] It ha[d] a [tin] roof. :2, 5 It is 1:2 in plan. [a]';
  const { register } = await buildWith(table(['70000001', text, ARTICLE]));
  expect(summaryOf(register, '70000001').text).toBe(
    'A hall. It ha[d] a [tin] roof. It is 1:2 in plan.',
  );
});

test("drops an article's pronunciations and empty brackets", async () => {
  const text =
    'Elm Hall (/ˈɛlm/ (listen)), or Oak (pronounced oke) Hall ( ; ), is a hall (1850/51).';
  const { register } = await buildWith(table(['70000001', text, ARTICLE]));
  expect(summaryOf(register, '70000001').text).toBe('Elm Hall, or Oak Hall, is a hall (1850/51).');
});

test.each([
  ['Elm /ˈɛlm/[a] is a hall and/or inn/shop.', 'Elm is a hall and/or inn/shop.'],
  ['Oake Hall (oh-AH-kee) is a hall (ex-USS Oak).', 'Oake Hall is a hall (ex-USS Oak).'],
  ['A 2-story[c] hall[N 2] of 1894. [dead link] It stands.', 'A 2-story hall of 1894. It stands.'],
  ['On the [[National Register in 1989.', 'On the National Register in 1989.'],
  ['On the [National Register]] in 1989.', 'On the National Register in 1989.'],
  [
    'A post (G.A.R. ) , .5 km from Troy . It stands.',
    'A post (G.A.R.), .5 km from Troy. It stands.',
  ],
  [
    'It lies at 45°13′N 114°6′W / 45.22°N 114.11°W / 45.22; -114.11 (45.223, −114.113), by a creek.',
    'It lies at 45°13′N 114°6′W, by a creek.',
  ],
])("an article's %s reads cleanly", (text, clean) => {
  expect(toSummary({ text, link: ARTICLE }).text).toBe(clean);
});

test.each([
  ['Town Hall is a 1938 drama film about a mayor.', false],
  ['This is a list of the listings in Saline County, Kansas.', false],
  ['Town Hall is a suburb of Salina. Its population was 44,000 at the 2010 census.', false],
  ['Town Hall is a ghost town. Its population was 12 at the 2010 census.', true],
  ['Town Hall is a hall in Salina, Utah.', false],
  ['Town Hall is a copy of one in Salina, Utah. It is the oldest in Kansas.', true],
  ['Town Hall was built by a native of Salina, Utah.', true],
  ['TBD', false],
  ['Town Hall is a 1938 film theater.', true],
  ['Town Hall is a hall. Its namesake is a 1938 film about a mayor.', true],
])('the article "%s" is about the place: %s', async (text, isKept) => {
  const { register } = await buildWith(table(['70000001', text, ARTICLE]));
  expect(summaryOf(register, '70000001') !== null).toBe(isKept);
});

test('of namesakes that share an article, only the one in its town gets its text and details', async () => {
  const text = 'Town Hall is a hall in Salina.';
  const details = ['70000001', '70000002'].map((id) => `${id},,,1890,"${ARTICLE}"\n`);
  const { register, places } = await buildWith(
    table(['70000001', text, ARTICLE], ['70000002', text, ARTICLE]),
    [{}, { 'Ref#': '70000002', 'City ': 'Abilene' }],
    { 'details.csv': `Ref#,Architect,Style,Year Built,Source URL\n${details.join('')}` },
  );
  expect(places.map(({ id, yearBuilt }) => [summaryOf(register, id)?.text, yearBuilt])).toEqual([
    [text, 1890],
    [undefined, null],
  ]);
});

test('the report says which summaries were left out, but prints no withheld number', async () => {
  const { report } = await buildWith(
    table(
      ['70000001', 'A hall.', ''],
      ['70000001', 'A corrected hall.', ''],
      ['70000010', 'A mistyped hall.', ''],
      ['71234567', 'A mound.', ''],
    ),
    [{}, WITHHELD],
  );
  expect(report).toMatch(/1 with a number that no listed place has \(70000010/);
  expect(report).toMatch(/1 after an earlier row .*\(70000001/);
  expect(report).toContain('1 that could give a withheld place away');
  expect(report).not.toContain('71234567');
});

test('a short last row is refused as doubtful, and read once the advice is taken', async () => {
  const summaries = 'Ref#,Summary,Source URL\n70000001,A hall.';
  await expect(buildWith(summaries)).rejects.toThrow(/may be cut off.*line break/);
  const { register } = await buildWith(`${summaries}\n`);
  expect(summaryOf(register, '70000001').text).toBe('A hall.');
});

test('summaries.csv is not taken for the sheet', async () => {
  const files = { 'listed.csv': null, 'register-2026.csv': toCsv([{}]) };
  const { places } = await buildWith(table(['70000001', 'A hall.', '']), undefined, files);
  expect(places).toMatchObject([{ name: 'Town Hall' }]);
});

test('a withheld place and its amendment get no summary', async () => {
  const amendment = { 'Ref#': 9, 'Property Name': 'Quixwood Mound (Boundary Increase)' };
  const summaries = table(['71234567', 'By the ford.', ''], ['9', 'By the ford.', '']);
  const { register, file } = await buildWith(summaries, [WITHHELD, amendment]);
  expect(register.all('SELECT * FROM PlaceSummary')).toEqual([]);
  expect(readFileSync(file, 'latin1')).not.toContain('ford');
});

test.each([
  ['A hall. The QUIXWOOD mound is behind it.', '', false],
  ['A hall beside the Zanvale site.', '', false],
  ['A hall beside listing 71234567.', '', false],
  ['A hall beside a mound.', 'https://en.wikipedia.org/wiki/Quixwood_Mound', false],
  ['A hall built by Ann Quixwood of Zanvale.', '', true],
])('near a withheld site, "%s" %s is kept: %s', async (text, link, isKept) => {
  const { register } = await buildWith(table(['70000001', text, link]), [{}, WITHHELD]);
  expect(summaryOf(register, '70000001') !== null).toBe(isKept);
});

test.each([
  ['A mill in Troy.', 'It burned.'],
  ['St. Mark’s is at 5 N. Elm St. in Washington, D.C.', 'It was built in 1850.'],
  ['Dr. J.B. Oak Jr. built No. 2 (c. 1850. Or later) for Mrs. Elm.', 'Ann sold it.'],
  ['The ship was named "Osprey."', '1850 saw her launch.'],
  ['A bridge (on Elm Road, listed in 1973.', 'It is 116 feet (35 m) long.'],
  ['Elm Hall is in Troy, Ohio, U.S.', 'Elm Hall is named for a tree.'],
  ['A text with no full stop', ''],
])('the first sentence is: %s', (first, rest) => {
  expect(firstSentence(`${first} ${rest}`)).toBe(first);
});
