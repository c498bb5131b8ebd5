import { classify } from '../../pipeline/places/kinds.js';
import { showName } from '../../pipeline/places/names.js';
import { mergeTowns, readTown } from '../../pipeline/places/towns.js';
import { assemble, build } from './sources.js';

test.each([
  ['Twain, Mark, House', 'Mark Twain House'],
  ['Alamo, The', 'The Alamo'],
  [
    'Oak, Dr. Ira, Jr., House (Boundary Increase Ii)',
    'Dr. Ira Oak Jr. House (Boundary Increase II)',
  ],
  ['Oak, Ira and Ann, Farm', 'Ira and Ann Oak Farm'],
  ['Oak, Ira--Elm, Ann, House', 'Ira Oak–Ann Elm House'],
  ['Oak, Ira and Elm, Ann B., Houses', 'Ira Oak and Ann B. Elm Houses'],
  ['Oak, Ira, House and Elm, Ann, House', 'Ira Oak House and Ann Elm House'],
  ['Oak, Ira B. House', 'Ira B. Oak House'],
  ['Oak, Ira, Jr. House', 'Ira Oak Jr. House'],
  ['Oak, Ira, M.D., House', 'Ira Oak M.D. House'],
  ['Oak, Dr., Office', 'Dr. Oak Office'],
  ['Oak, Ira, Ann, and Eve, House', 'Ira, Ann, and Eve Oak House'],
  ['Elm Lodge (Oak, Ira, Home)', 'Elm Lodge (Ira Oak Home)'],
  ['Trading Post and Oak, Ira B., House', 'Trading Post and Ira B. Oak House'],
  ['Grove, The, Historic District (Additional Documentation)', 'The Grove Historic District'],
])('shows %s as %s', (listed, shown) => expect(showName(listed)).toBe(shown));

test.each([
  'Chicago, Rock Island, and Pacific Railroad Depot',
  'Grace Church, Rectory, and School',
  'Old Main, Elm College',
  'Chicago, St. Paul, Minneapolis, and Omaha Turntable',
  'Quarters A, B, and C, Norfolk Naval Shipyard',
  'St. Louis, Besancon, Historic District',
  'Oak, Pruitt, Elm Bridge',
  'Salina, Kansas, Municipal Building',
  'Fairview, Ann, Kansas',
  'Oak, Mrs., A. B., House',
  'Oak, Ira B., Dr., House and Office',
  'IRA B. OAK, JR. (tugboat)',
])('leaves %s alone', (name) => {
  expect(showName(name, (word) => ['Ira', 'Ann'].includes(word))).toBe(name);
});

test.each([
  ['U.S.S. CONSTITUTION', 'structure', 'ship'],
  ['BALCLUTHA', 'structure', 'ship'],
  ['Osprey (schooner)', 'building', 'ship'],
  ['YMCA', 'structure', 'structure'],
  ['Antietam National Battlefield', 'district', 'battlefield'],
  ['Battle Creek Depot', '', 'building'],
])('%s (%s) is a %s', (name, category, kind) => expect(classify(name, [category]).kind).toBe(kind));

test('merges the spellings of a town', async () => {
  const towns = ['St. Louis', 'Saint Louis', 'St. Louis City', 'St. Louis (Independent City)'];
  const rows = [...towns, 'ST. LOUIS vicinity', 'Kansas City', 'Troy and Elsberry'].map(
    (town, index) => ({ 'Ref#': index + 1, State: 'MISSOURI', 'City ': town }),
  );
  const { places } = await build({ rows });
  expect(places.map(({ city }) => city)).toEqual([
    ...Array(5).fill('St. Louis'),
    'Kansas City',
    '',
  ]);
  expect(places.map(({ isVicinity }) => isVicinity)).toEqual([0, 0, 0, 0, 1, 0, 0]);
});

test("tells partners from one person's firm by the register's own given names", async () => {
  const names = ['Elm, Ira, House', 'Oak, Ira, and Company', 'Oak, Pruitt, and Company'];
  const rows = names.map((name, index) => ({ 'Ref#': index + 1, 'Property Name': name }));
  expect((await build({ rows })).places.map(({ name }) => name)).toEqual([
    'Ira Elm House',
    'Ira Oak and Company',
    'Oak, Pruitt, and Company',
  ]);
});

test.each([
  ['Hallowel', 'Saline', 'Hallowell'],
  ['Halolwell', 'Saline', 'Hallowell'],
  ['City of Hallowell', 'Saline', 'Hallowell'],
  ['Hallowell and', 'Rice', 'Hallowell'],
  ['NE of Hallowell', 'Rice', 'Hallowell'],
  ['Hallowel', 'Rice', 'Hallowel'],
  ['Hallowell City', 'Rice', 'Hallowell City'],
  ['Callowell', 'Saline', 'Callowell'],
  ['Hallowell Township', 'Saline', 'Hallowell Township'],
])('beside Hallowell in Saline County, "%s" in %s County is %s', (cell, county, shown) => {
  const placeIn = (town, name) => ({ stateCode: 'KS', county: name, city: readTown(town).city });
  const places = Array.from({ length: 5 }, () => placeIn('Hallowell', 'Saline'));
  places.push(placeIn(cell, county));
  mergeTowns(places);
  expect(places.map(({ city }) => city)).toEqual([...Array(5).fill('Hallowell'), shown]);
});

test.each([
  ['Address Unknown', null],
  ['Boundaries unknown at this time', null],
  ['Not Applicable', null],
  ['No address given.', null],
  ['Unknown Soldier Rd.', 'Unknown Soldier Rd.'],
  ['5 Elm St., and Old Jail (no address)', '5 Elm St., and Old Jail (no address)'],
])('reads the address "%s" as %s', async (cell, address) => {
  const { places } = await assemble({ rows: [{ 'Street & Number': cell }] });
  expect(places).toMatchObject([{ address }]);
});

test('merges the spellings of a county', async () => {
  const counties = ['De Kalb', 'DeKalb', 'DeKalb County', 'Isle Of Wight', 'ISLE OF WIGHT'];
  const rows = counties.map((County, index) => ({ 'Ref#': index + 1, County }));
  const { places } = await assemble({ rows });
  expect(new Set(places.map(({ county }) => county))).toEqual(new Set(['DeKalb', 'Isle of Wight']));
});
