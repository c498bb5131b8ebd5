import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { createDateReader } from '../../pipeline/source/dates.js';
import { createNumberReader } from '../../pipeline/source/numbers.js';
import { sharedPath } from '../../scripts/lib/paths.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';
import { build, buildFolder, feature, makeSource, toCsv, toGrid } from './sources.js';

const ROWS = [{ 'Ref#': '00000006' }, { 'Property Name': 'Mill &amp; Store' }];
const CLEAN = toCsv(ROWS);
const sheet = (text) => ({ files: { 'listed.csv': text } });

test.each([
  ['semicolons', toCsv(ROWS, ';')],
  ['tabs', toCsv(ROWS, '\t')],
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['a title and empty rows', `Listed places\n\n${CLEAN},,,\n`],
  ['a repeated header and repeated rows', CLEAN + CLEAN],
  ['lost leading zeros', CLEAN.replace('00000006', '6')],
  ['other spellings', CLEAN.replace('Status', ' STATUS').replaceAll('KANSAS', 'ks')],
])('reads a sheet with %s', async (name, text) => {
  expect((await build(sheet(text))).places).toMatchObject([
    { id: '00000006', state: 'Kansas', city: 'Salina', listedDate: '1970-03-04' },
    { id: '70000001', name: 'Mill & Store' },
  ]);
});

test('finds the sheet behind a cover sheet', async () => {
  const sheets = [
    { sheet: 'Notes', data: [['Read this first']] },
    { sheet: 'Listed', data: toGrid([{}]) },
  ];
  const files = { 'listed.csv': null, 'listed.xlsx': await writeWorkbook(sheets).toBuffer() };
  expect((await build({ files })).places).toMatchObject([{ name: 'Town Hall' }]);
});

async function workbookWith(heading, cellXml) {
  const parts = unzipSync(await writeWorkbook(toGrid([{ [heading]: 12345 }])).toBuffer());
  const name = 'xl/worksheets/sheet1.xml';
  parts[name] = strToU8(strFromU8(parts[name]).replace('><v>12345</v>', cellXml));
  return { files: { 'listed.csv': null, 'listed.xlsx': zipSync(parts) } };
}

test.each([
  ['Restricted Address', ' t="e"><v>#N/A</v>', '"#N/A" is neither yes nor no'],
  ['Restricted Address', '><f>TRUE()</f><v></v>', 'no stored value'],
  ['Restricted Address', ' t="b"><f t="shared" si="0"/>', 'no stored value'],
  ['Street & Number', ' t="str"><f>Z2</f>', 'no stored value'],
])('%s holding %s is never taken for "not restricted"', async (heading, cellXml, message) => {
  await expect(build(await workbookWith(heading, cellXml))).rejects.toThrow(message);
});

test.each([
  ['Restricted Address', ' t="b"><f>FALSE()</f><v>0</v>'],
  ['Restricted Address', ' t="str"><f>IF(Z2,"x","")</f><v></v>'],
  ['Notes', '><f>Z2</f>'],
])('%s may hold the formula %s', async (heading, cellXml) => {
  expect((await build(await workbookWith(heading, cellXml))).places).toHaveLength(1);
});

describe('quotation marks', () => {
  const rowsNamed = (separator, ...names) =>
    toGrid(names.map((name, index) => ({ 'Ref#': 70000001 + index, 'Property Name': name })))
      .map((cells) => `${cells.join(separator)}\n`)
      .join('');

  test.each(['\t', ',', ';'])('a stray one never swallows rows split by %j', async (separator) => {
    const text = rowsNamed(separator, '"Old Mill', 'Oak Mound', 'Battery 12"');
    await expect(build(sheet(text))).rejects.toThrow('row 2: a quotation mark');
  });

  test('a cell may hold some, or run over two lines', async () => {
    const text = rowsNamed(',', 'Battery 12"', '"Mill,\n1850, Store"', '"Osprey" Wharf');
    expect((await build(sheet(text))).places.map(({ name }) => name)).toEqual([
      'Battery 12"',
      'Mill, 1850, Store',
      '"Osprey" Wharf',
    ]);
  });
});

test('reads coordinates written as text', async () => {
  const points = [feature('70000001', 'Point', ['-97.6', '38.8'])];
  expect((await build({ points })).places).toMatchObject([{ lat: 38.8, lon: -97.6 }]);
});

test('a snapshot with a blank title gets the usual one', async () => {
  const { about } = await build({ files: { 'snapshot.json': '{"title": " "}' } });
  expect(about.title).toBe('National Register of Historic Places');
});

test.each(['12/19/60', '19.12.1960', '22269', '19-Dec-60', 'December 19, 1960', '1960/12/19 0:00'])(
  'reads the date %s',
  (cell) => expect(createDateReader([cell])(cell)).toBe('1960-12-19'),
);

test.each([
  [['1,234', '0.5'], 1234],
  [['1,234', '0,5'], 1.234],
  [['1.234', '1.234,5'], 1234],
  [['1.234', '12'], 1.234],
  [['1,234', '12'], 1234],
  [['0.125', '1,234,567'], 0.125],
])('reads the first number of %j by its column', (cells, number) => {
  expect(createNumberReader(cells)(cells[0])).toBe(number);
});

test.each([
  ['has no listed.xlsx or listed.csv', sheet(null)],
  ['more than one sheet', { files: { 'listed.xlsx': '' } }],
  ['not an xlsx workbook', { files: { 'listed.csv': null, 'listed.xlsx': 'PK' } }],
  ['no "Restricted Address" column', sheet(CLEAN.replace('Restricted Address', 'Notes'))],
  ['cut off', sheet(`${CLEAN}70000002,Old Mi`)],
  ['not UTF-8', sheet(Buffer.from(`${CLEAN}é`, 'latin1'))],
  ['row 2, "Restricted Address": "maybe"', { rows: [{ 'Restricted Address': 'maybe' }] }],
  ['day first or month first', { rows: [{ 'Listed Date': '3/4/1970' }] }],
  ['is not a date', { rows: [{ 'Listed Date': '1970-02-30' }] }],
  [
    'mixes decimal commas',
    { rows: ['0.125', '10,4'].map((acres) => ({ 'Acreage of Property': acres })) },
  ],
  ['"1,23,4" is not a number', { rows: [{ 'Acreage of Property': '1,23,4' }] }],
  ['no listed place', { rows: [{ Status: 'Removed' }] }],
  ['points.geojson is missing', { files: { 'points.geojson': null } }],
  ['polygons.geojson is cut off', { files: { 'polygons.geojson': '{"features":[' } }],
  ['Export it in WGS 84', { points: [feature('70000001', 'Point', [-10864000, 4693000])] }],
  ['surveys.json is cut off', { files: { 'surveys.json': '{' } }],
])('says "%s" and keeps the previous database', async (message, source) => {
  const dir = makeSource({ ...source, files: { ...source.files, 'old.db': 'previous' } });
  await expect(buildFolder(dir, join(dir, 'old.db'))).rejects.toThrow(message);
  expect(readFileSync(join(dir, 'old.db'), 'utf8')).toBe('previous');
});

test('refuses a file over the size limit', async () => {
  const dir = makeSource({});
  truncateSync(join(dir, 'listed.csv'), 400_000_001);
  await expect(buildFolder(dir)).rejects.toThrow('over the limit');
});

test('removes tags and footnote marks, and keeps other brackets', async () => {
  const row = {
    'Property Name': '<i>Osprey</i><br/>&lt;b&gt;Wharf&lt;/b&gt; <unnamed>',
    'Street & Number': '1 Main St.[6] [now Elm St.]',
  };
  expect((await build({ rows: [row] })).places).toMatchObject([
    { name: 'Osprey Wharf <unnamed>', address: '1 Main St. [now Elm St.]' },
  ]);
});

test.each([
  'https://en.wikipedia.org/wiki/Town_Hall_(Salina,_Kansas)',
  'https://en.wikipedia.org/wiki/Other',
  'https://example.org/Town_Hall?from=https://en.wikipedia.org/wiki/',
])('gives back the details link %s', async (link) => {
  const details = `Ref#,Architect,Style,Year Built,Source URL\n70000001,,,1890,"${link}"\n`;
  const { places } = await build({ files: { 'details.csv': details } });
  expect(places).toMatchObject([{ detailsUrl: link, detailsFields: 'yearBuilt' }]);
});

test('names exactly the fields that came from details.csv', async () => {
  const details = `Ref#,Architect,Style,Year Built,Source URL
70000001,Someone Else,Neoclassicism,,https://en.wikipedia.org/wiki/Town_hall\n`;
  const { places } = await build({
    rows: [{ Architect: 'A. Mason', 'External Link': 'javascript:alert(1)' }],
    files: { 'details.csv': details },
  });
  expect(places[0]).toMatchObject({
    architect: 'A. Mason',
    style: 'Neoclassical',
    detailsFields: 'style',
    detailsUrl: 'https://en.wikipedia.org/wiki/Town_hall',
    nominationUrl: null,
  });
});

describeWithSharedData('real data', () => {
  test('the snapshot gives its known counts', () => {
    expect(
      openRealRegister().get(`SELECT count(*) AS places, sum(isLandmark) AS landmarks,
        (SELECT sum(count) FROM RegionCount WHERE stateCode = 'NY' AND city NOT NULL) AS newYork
        FROM Place`),
    ).toEqual({ places: 79413, landmarks: 2529, newYork: 5155 });
  });

  test('the official workbook and its re-saved CSV give the same places', async () => {
    async function placesOf(name) {
      const content = readFileSync(sharedPath('samples/park-service', name));
      const { places } = await build({ files: { 'listed.csv': null, [name]: content } });
      return places.map(({ id, kind, listedDate, landmarkDate }) =>
        [id, kind, listedDate, landmarkDate].join(),
      );
    }
    const official = await placesOf('National-Historic-Landmarks_20260522.xlsx');
    expect(official.length).toBeGreaterThan(2400);
    expect(await placesOf('landmarks-resaved.csv')).toEqual(official);
  });
});
