import { kinks } from '@turf/kinks';
import fc from 'fast-check';
import { locate } from '../../pipeline/places/locate.js';
import { outlineContains } from '../../src/utils/geo.js';
import { describeWithSharedData, openRealRegister } from '../support/registers.js';
import { assemble, feature } from './sources.js';

describe('positions and outlines', () => {
  const DISTRICT = { name: 'Elm District', stateCode: 'KS', isDistrict: true, acreage: null };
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

  test.each([
    ['Elm Valley Railroad Historic District', null, 50, false],
    ['Elm Canal Historic District', null, 50, false],
    ['Elm Discontiguous District', null, 50, false],
    ['Elm Historic District', 100, 50, false],
    ['Elm Historic District', null, 200, false],
    ['Elm Valley Railroad Historic District', null, 9, true],
    ['Elm Valley Railroad Historic District', 5000, 50, true],
    ['Elm Historic District', null, 50, true],
    ['Elm Rural Historic District', null, 200, true],
  ])('%s, of %s acres, may be %i steps square: %s', (name, acreage, side, isKept) => {
    const square = polygon(ring(0, 0, side, 0, side, side, 0, side));
    const { lat, boundary } = locate({ ...DISTRICT, name, acreage }, [square]);
    expect([lat !== null, boundary !== null]).toEqual([true, isKept]);
  });
});

describe('a pin and its county', () => {
  const [SALINA, WICHITA] = [
    [-97.61, 38.84],
    [-97.34, 37.69],
  ];
  const around = ([lon, lat]) => [
    [
      [lon, lat],
      [lon + 0.01, lat],
      [lon, lat + 0.01],
    ],
  ];

  async function firstOf(listings, polygons) {
    const rows = listings.map(([, cells], index) => ({
      'Ref#': index + 1,
      County: 'Saline',
      ...cells,
    }));
    const points = listings.map(([corner], index) => feature(index + 1, 'Point', corner));
    return (await assemble({ rows, points, polygons })).places.find(({ id }) => id === '00000001');
  }

  test.each([
    ["far from its town's other places too", [[WICHITA], [SALINA]]],
    ['as is a second mistake', [[WICHITA], [WICHITA], [SALINA]]],
    ['and alone in its town', [[WICHITA]]],
  ])('far from its county, %s, is no pin', async (name, listings) => {
    expect(await firstOf(listings)).toMatchObject({ lat: null, gap: 'outsideCounty' });
  });

  test.each([
    ['its town vouches for it', [[WICHITA], [WICHITA, { County: 'Sedgwick' }]]],
    ['the county has since been divided', [[WICHITA], [WICHITA, { 'City ': 'Derby' }]]],
    ['it is in one of its counties', [[WICHITA, { County: 'Saline and Sedgwick' }], [SALINA]]],
    ['the county is not on the map', [[WICHITA, { County: 'Buffalo' }], [SALINA]]],
    ['it is large enough to reach', [[WICHITA, { 'Acreage of Property': 6e6 }], [SALINA]]],
  ])('is kept where %s', async (name, listings) => {
    expect(await firstOf(listings)).toMatchObject({ lat: WICHITA[1] });
  });

  test('an outline in the right county stands in for a mistyped point', async () => {
    const place = await firstOf([[WICHITA], [SALINA]], [feature(1, 'Polygon', around(SALINA))]);
    expect(place.lat).toBeCloseTo(SALINA[1], 1);
  });
});

describeWithSharedData('real data', () => {
  test.each([
    ['05000649', 34.01, -86],
    ['06000737', 33.96, -83.38],
  ])('%s is pinned in its own town', (id, lat, lon) => {
    expect(openRealRegister().get('SELECT lat, lon FROM Place WHERE id = ?', [id])).toEqual({
      lat: expect.closeTo(lat, 1),
      lon: expect.closeTo(lon, 1),
    });
  });

  test.each([
    ['lat', ['72000889', '90001762'], ['66000500', '73002123', '83004168']],
    ['boundary', ['93001451', '87000699'], ['66000772', '07001236']],
  ])('%s is dropped for %j and kept for %j', (column, dropped, kept) => {
    const register = openRealRegister();
    const has = (id) =>
      register.get(`SELECT ${column} FROM Place WHERE id = ?`, [id])[column] !== null;
    expect([...dropped, ...kept].filter(has)).toEqual(kept);
  });
});
