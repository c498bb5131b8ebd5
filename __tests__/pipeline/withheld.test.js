import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { assemble, build, feature } from './sources.js';

const ID = '71234567';
const SECRET = { 'Ref#': ID, 'Property Name': 'Quixwood Mound', 'City ': 'Zanvale' };
const FLAGGED = { ...SECRET, 'Restricted Address': 'TRUE' };
const AMENDMENT = {
  'Ref#': '90000001',
  'Property Name': 'Quixwood Mound Site (Boundary Increase)',
  'Street & Number': '1 Mound Rd.',
};
const pointOf = (id, properties) => feature(id, 'Point', [-97.12345, 38.54321], properties);
const RESTRICTED = { Address: 'Address Restricted' };

test.each([
  ...['TRUE', '1', 'Yes', 'x'].map((flag) => [
    `the flag ${flag}`,
    { rows: [{ ...SECRET, 'Restricted Address': flag }] },
  ]),
  ["the sheet's address", { rows: [{ ...SECRET, 'Street & Number': 'RESTRICTED' }] }],
  ["the sheet's town", { rows: [{ ...SECRET, 'City ': 'Redacted' }] }],
  ...[
    ['Property Name', 'Quixwood Mound (Address Restricted)'],
    ['Property Name', 'Quixwood Mound - location withheld'],
    ['Property Name', 'Quixwood Mound [RESTRICTED]'],
    ['Property Name', 'Quixwood Mound Adress Restriced'],
    ['County', 'Address Restricted'],
    ['Other Names', 'Big Hill; Restricted Address'],
    ['Street & Number', 'Address Resticted'],
    ['Street & Number', 'Adress Restircted.'],
    ['Street & Number', 'AddressRestricted'],
    ['Street & Number', 'Addr. restr.'],
    ['Street & Number', 'Not-for-publication'],
    ['Street & Number', 'CONFIDENTIAL'],
    ['Street & Number', 'Location suppressed'],
    ['Street & Number', 'Location protected'],
    ['Street & Number', 'Not public'],
    ['Street & Number', 'Secret'],
    ['Street & Number', 'Not for public distribution'],
    ['Street & Number', 'Location not disclosed'],
    ['Street & Number', 'Off Elm Rd. (do not publish)'],
    ['Notes', 'Location is confidential under section 304'],
  ].map(([heading, cell]) => [
    `"${cell}" in ${heading}`,
    { rows: [{ ...SECRET, [heading]: cell }] },
  ]),
  ...[
    { CONSTRANT: 'Restricted' },
    { CONSTRANT: 'Datum not recorded; sensitive site, not for public release' },
    { RESTRICT_: 'Restricted: No third party release' },
    { Restricted: true },
    { RESNAME: 'Quixwood Mound (Address Restricted)' },
    { County: 'Withheld' },
  ].map((fields) => [JSON.stringify(fields), { rows: [SECRET], points: [pointOf(ID, fields)] }]),
  ...[
    ['details.csv', 'Architect,Style,Year Built,Restricted Address', ',,1890,TRUE'],
    ['summaries.csv', 'Summary,Restricted Address', 'A mound.,TRUE'],
    ['summaries.csv', 'Summary,Address', 'A mound.,Restricted'],
    ['summaries.csv', 'Summary', 'A mound. Its address is restricted.'],
  ].map(([file, headings, cells]) => [
    `"${cells}" in ${file}`,
    { rows: [SECRET], files: { [file]: `Ref#,${headings}\n${ID},${cells}\n` } },
  ]),
  ['another row of any status', { rows: [SECRET, { ...FLAGGED, Status: 'Returned' }] }],
  ["a point's address", { rows: [SECRET], points: [pointOf(ID, RESTRICTED)] }],
  ["a polygon's address", { rows: [SECRET], polygons: [feature(ID, 'Polygon', [], RESTRICTED)] }],
])('a place withheld by %s leaves no trace in the file', async (name, source) => {
  const rows = [
    {
      'Other Names': `See Also:${ID};Zanvale Green; Quixwood Mound`,
      'Street & Number': '1 Main St.;See Also:Quixwood Mound',
    },
    ...source.rows,
  ];
  const { file, places } = await build({ points: [pointOf(ID)], ...source, rows });
  const latitude = Buffer.alloc(8);
  latitude.writeDoubleBE(38.54321);
  expect(places).toHaveLength(1);
  expect(readFileSync(file, 'latin1')).not.toMatch(/71234567|quixwood|zanvale|38\.543/i);
  expect(readFileSync(file).includes(latitude)).toBe(false);
});

test.each([
  [{ 'Property Name': 'Confidence Hall', 'City ': 'Confidence' }],
  [{ 'Property Name': 'Restricted Data Vault' }],
  [{ 'Property Name': 'Baptist Publication Society (restored)' }],
  [{ 'Street & Number': 'Address not restricted' }],
  [{ 'Other Names': 'See Also:Big Hill (Address Restricted)' }],
  [{}, { CONSTRANT: 'Extant status not recorded; coordinates not checked for accuracy' }],
  [{}, { CONSTRANT: 'No restrictions. Address restricted properties are not included.' }],
  [{}, { RESTRICT_: 'Unrestricted', Restricted: 'FALSE' }],
])('the row %j is public', async (...[row, fields]) => {
  const { places } = await assemble({ rows: [row], points: [pointOf('70000001', fields)] });
  expect(places).toMatchObject([{ lat: 38.54321 }]);
});

test('a summary may use the same words innocently', async () => {
  const text = 'A careful, sensitive, repair. Its bell is at an undisclosed location.';
  const files = { 'summaries.csv': `Ref#,Summary\n70000001,"${text}"\n` };
  expect((await assemble({ files })).places).toMatchObject([{ summary: { text } }]);
});

test('a public place does not say where a withheld one is', async () => {
  const details = `Ref#,Architect,Style,Year Built,Source URL
70000001,,,1890,https://en.wikipedia.org/wiki/Quixwood_Mound\n`;
  const rows = [FLAGGED, { 'Street & Number': '100 yds. N of the Quixwood Mound site' }];
  const { file } = await build({ rows, files: { 'details.csv': details } });
  expect(readFileSync(file, 'latin1')).not.toMatch(/quixwood/i);
});

test('an amendment to a withheld place is listed with no position or address', async () => {
  const { places } = await build({ rows: [FLAGGED, AMENDMENT], points: [pointOf('90000001')] });
  expect(places).toMatchObject([{ id: '90000001', lat: null, lon: null, address: null }]);
});

test('the original keeps its pin where only the amendment is withheld', async () => {
  const rows = [SECRET, { ...AMENDMENT, 'Restricted Address': 'TRUE' }];
  const { places } = await build({ rows, points: [pointOf(ID)] });
  expect(places).toMatchObject([{ id: ID, lat: 38.54321 }]);
});

const pinOf = async (...rows) =>
  (await build({ rows, points: [pointOf('90000001')] })).places.find(({ id }) => id === '90000001')
    .lat;
const amendmentNamed = (name, cells) => ({
  ...AMENDMENT,
  'Property Name': `${name} (Boundary Increase)`,
  ...cells,
});

test.each([
  ['a longer name', FLAGGED, amendmentNamed('Quixwood Mound-Elm Creek District')],
  ['a shorter name', FLAGGED, amendmentNamed('Quixwood Site')],
  ["the site's other name", { ...FLAGGED, 'Other Names': 'Big Hill' }, amendmentNamed('Big Hill')],
  ['its own other name', FLAGGED, amendmentNamed('Big Hill', { 'Other Names': 'Quixwood Mound' })],
  ['a reference', FLAGGED, amendmentNamed('Big Hill', { 'Other Names': `See Also:${ID}` })],
  [
    'a reference, though it only adds paperwork',
    FLAGGED,
    {
      ...AMENDMENT,
      'Property Name': 'Big Hill (Additional Documentation)',
      'Other Names': `See Also:${ID}`,
    },
  ],
])('an amendment tied to a withheld place by %s has no pin', async (name, ...rows) => {
  expect(await pinOf(...rows)).toBeNull();
});

test.each([
  [
    'lies in another county',
    [{ ...FLAGGED, County: 'Saline' }, amendmentNamed('Quixwood Mound Park', { County: 'Marion' })],
  ],
  [
    'amends a public place',
    [FLAGGED, { 'Property Name': 'Quixwood Mound Park' }, amendmentNamed('Quixwood Mound Park')],
  ],
  [
    'is the original, with more paperwork',
    [
      { ...FLAGGED, 'Property Name': 'Quixwood Mound (Boundary Increase)' },
      { ...AMENDMENT, 'Property Name': 'Quixwood Mound (Additional Documentation)' },
    ],
  ],
])('a listing named like a withheld one keeps its pin if it %s', async (name, rows) => {
  expect(await pinOf(...rows)).toBe(38.54321);
});

test('the Library is never searched for an amendment to a withheld place', async () => {
  const { file } = await build({
    rows: [FLAGGED, amendmentNamed('Quixwood Mound-Elm Creek District')],
  });
  const database = new Database(file);
  expect(database.prepare('SELECT * FROM PlaceSurvey').all()).toEqual([
    { placeId: '90000001', surveyIds: '[]' },
  ]);
  database.close();
});
