import { readFileSync } from 'node:fs';
import { build, feature } from './sources.js';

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
  ['another row of any status', { rows: [SECRET, { ...FLAGGED, Status: 'Returned' }] }],
  ["a point's address", { rows: [SECRET], points: [pointOf(ID, RESTRICTED)] }],
  ["a polygon's address", { rows: [SECRET], polygons: [feature(ID, 'Polygon', [], RESTRICTED)] }],
])('a place withheld by %s leaves no trace in the file', async (name, source) => {
  const rows = [{ 'Other Names': `See Also:${ID}` }, ...source.rows];
  const { file, places } = await build({ points: [pointOf(ID)], ...source, rows });
  const latitude = Buffer.alloc(8);
  latitude.writeDoubleBE(38.54321);
  expect(places).toHaveLength(1);
  expect(readFileSync(file, 'latin1')).not.toMatch(/71234567|quixwood|zanvale|38\.543/i);
  expect(readFileSync(file).includes(latitude)).toBe(false);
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
