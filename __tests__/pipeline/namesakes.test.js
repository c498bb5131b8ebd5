import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { namesakesOf } from '../../src/services/register/namesakes.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';
import { build, feature } from './sources.js';

const designated = (date) => ({ 'Listed Date': '', 'NHL Designated Date': date });
const numbered = (rows) => rows.map((row, index) => ({ 'Ref#': index + 1, ...row }));

test.each([
  [
    [{ 'Street & Number': '1 Elm St.' }, { 'Street & Number': '9 Oak St.' }],
    ['1 Elm St.', '9 Oak St.'],
  ],
  [
    [{}, designated('2020-07-21'), designated('2020-07-28'), designated('2020-07-28')],
    [
      'Listed 1970',
      'Landmark designation, July 21, 2020',
      'Landmark designation no. 00000003',
      'Landmark designation no. 00000004',
    ],
  ],
  [
    [{}, {}, { 'City ': 'Abilene' }],
    ['Reference no. 00000001', 'Reference no. 00000002', null],
  ],
])('tells %j apart', async (rows, distinctions) => {
  const { places } = await build({ rows: numbered(rows) });
  expect(places.map(({ distinction }) => distinction)).toEqual(distinctions);
});

test('tells two apart by where they stand, and links them', async () => {
  const { places, file } = await build({
    rows: numbered([{}, { 'Property Name': 'Town hall' }, { 'City ': 'Abilene' }]),
    points: [feature('1', 'Point', [-97.6, 38.85]), feature('2', 'Point', [-97.6, 38.84])],
  });
  const register = openRegisterFile(file);
  expect(places[0].distinction).toBe('Northern of two');
  expect(namesakesOf(register, '00000001')).toMatchObject([
    { refNumber: '00000002', distinction: 'Southern of two' },
  ]);
  expect(namesakesOf(register, '00000003')).toEqual([]);
});

describeWithSharedData('real data', () => {
  test('no two places of a town read alike', () => {
    const alike = `SELECT name FROM Place GROUP BY stateCode, city, name, distinction HAVING count(*) > 1`;
    expect(openRealRegister().all(alike)).toEqual([]);
  });
});
