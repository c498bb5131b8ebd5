import { kinks } from '@turf/kinks';
import fc from 'fast-check';
import { classify } from '../../pipeline/places/kinds.js';
import { locate } from '../../pipeline/places/locate.js';
import { showName } from '../../pipeline/places/names.js';
import { mergeTowns, readTown } from '../../pipeline/places/towns.js';
import { outlineContains } from '../../src/utils/geo.js';
import { build } from './sources.js';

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
  'IRA B. OAK, JR. (tugboat)',
])('leaves %s alone', (name) => expect(showName(name)).toBe(name));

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

describe('positions and outlines', () => {
  const DISTRICT = { stateCode: 'KS', isDistrict: true, acreage: null };
  // Rings are written as pairs of steps east and north, each about 100 m.
  const ring = (...steps) =>
    steps.flatMap((east, at) => (at % 2 ? [] : [[-98 + east / 1000, 38 + steps[at + 1] / 1000]]));
  const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings });
  const SQUARE = ring(0, 0, 9, 0, 9, 9, 0, 9);

  test('any corners give a simple outline that holds the pin, or no outline', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(40), { minLength: 6, maxLength: 30, size: 'max' }), (steps) => {
        const place = locate(DISTRICT, [polygon(ring(...steps))]);
        if (!place.boundary) return;
        expect(kinks(place.boundary).features).toEqual([]);
        expect(outlineContains(place.boundary, place)).toBe(true);
      }),
    );
  });

  test.each([
    ['corners out of turn', ring(0, 0, 9, 9, 9, 0, 0, 9)],
    ['a mistyped corner', ring(0, 0, 9, 0, 900, 5, 9, 9, 0, 9)],
  ])('repairs %s', (name, corners) => {
    const [repaired] = locate(DISTRICT, [polygon(corners)]).boundary.coordinates;
    expect(repaired.slice(1).sort()).toEqual([...SQUARE].sort());
  });

  test('merges features, keeping holes and dropping repeats', () => {
    const holed = polygon(SQUARE, ring(3, 3, 6, 3, 6, 6, 3, 6));
    const { boundary } = locate(DISTRICT, [holed, holed, polygon(ring(20, 0, 22, 0, 22, 2))]);
    expect(boundary.coordinates.map((rings) => rings.length)).toEqual([2, 1]);
  });

  test('gives no pin to a place far outside its state', () => {
    const inOhio = { type: 'Point', coordinates: [-83, 40] };
    expect(locate(DISTRICT, [inOhio])).toMatchObject({ lat: null, gap: 'outsideState' });
  });
});
