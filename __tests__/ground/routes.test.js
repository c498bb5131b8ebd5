import { MAINLAND_BOX } from '../../src/domain/map/camera.js';
import { unproject } from '../../src/domain/map/mercator.js';
import { highwayAt } from '../../src/services/ground/groundAt.js';
import { findRoad } from '../../src/services/register/along.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';
import { at, joinedTo, linesOf, look, metersFrom, textsOf } from './support.js';

describe('a stretch of the sample that US 95 shares with US 6', () => {
  const SHARED = at(38.2302, -117.665);

  test.each([8, 12, 16])('has both shields, side by side, at zoom %d', (zoom) => {
    const { labels } = look(openSampleRegister(), SHARED, zoom);
    const index = labels.findIndex(({ text }) => text === 'US 6');
    const [first, second] = labels.slice(index);
    expect(second).toMatchObject({ text: 'US 95', top: first.top });
    expect(second.left - first.left - first.width).toBeCloseTo(2);
  });

  test('offers both routes to a tap', () => {
    const roads = highwayAt(openSampleRegister().ground, SHARED, 9);
    expect(roads).toEqual(['US 6', 'US 95'].map((road) => ({ road, stateCode: 'NV' })));
  });
});

test('a guess is on no shield and under no tap, and is marked apart from its road', () => {
  const register = openSampleRegister();
  const guessed = at(37.8, -117.2337);
  const view = look(register, guessed, 13, { markedRoad: { road: 'NV 265', stateCode: 'NV' } });
  expect(new Set(textsOf(view, 'route'))).toEqual(new Set(['US 95']));
  expect(view.road).toBeNull();
  expect(metersFrom(linesOf(view.guessedRoad, view), guessed)).toBeLessThan(50);
  expect(highwayAt(register.ground, guessed, 13)).toEqual([{ road: 'US 95', stateCode: 'NV' }]);
});

describeWithSharedData('on the real register', () => {
  test.each([7.5, 9, 10, 12])('US 50 is numbered between Ely and Utah at zoom %d', (zoom) => {
    const view = look(openRealRegister(), at(39.06, -114.1), zoom);
    expect(textsOf(view, 'route').join()).toContain('US 6,US 50');
  });

  test.each([
    ['US 50', 'NV', 'the Utah line', 39.0565, -114.049],
    ['Route 66', 'AZ', 'Peach Springs', 35.529, -113.425],
    ['Route 66', 'OK', 'Arcadia', 35.662, -97.326],
    ['CA 1', 'CA', 'Big Sur', 36.27, -121.807],
  ])('the marked line of %s in %s passes %s at any zoom', (road, stateCode, _name, lat, lon) => {
    for (const zoom of [4, 6, 9, 13]) {
      const marks = { markedRoad: { road, stateCode } };
      const view = look(openRealRegister(), at(lat, lon), zoom, marks);
      const allowed = zoom < 9 ? 5000 : 500;
      expect(metersFrom(linesOf(view.road, view), at(lat, lon))).toBeLessThan(allowed);
    }
  });

  test.each(['CA', 'AZ', 'NM', 'TX', 'OK', 'KS', 'MO', 'IL'])(
    'the line of Route 66 is unbroken in %s',
    (stateCode) => {
      const marks = { box: MAINLAND_BOX, markedRoad: { road: 'Route 66', stateCode } };
      const view = look(openRealRegister(), at(36, -100), 5, marks);
      const lines = linesOf(view.road, view);
      expect(joinedTo([lines[0]], lines, 2000).length).toBe(lines.length);
    },
  );

  test('a marked road stops at its state’s line', () => {
    const marks = { markedRoad: { road: 'US 50', stateCode: 'NV' } };
    const view = look(openRealRegister(), at(39, -116), 5, marks);
    const lons = linesOf(view.road, view).flatMap((line) =>
      line.map(([x, y]) => unproject({ x, y }).lon),
    );
    expect(Math.max(...lons)).toBeCloseTo(-114.05, 1);
  });

  test('every road that a tap can find has a list to open', () => {
    const register = openRealRegister();
    const rows = register.ground.all('SELECT names FROM GroundTile WHERE names NOT NULL');
    const tags = new Set(rows.flatMap(({ names }) => names.split(/[,|\n]/)));
    const roads = [...tags].filter((tag) => /^[A-Z]{2}(I|[A-Z]{2}|Route) \d[^?]*$/.test(tag));
    expect(roads).toContain('AZRoute 66');
    expect(roads.filter((tag) => !findRoad(register, tag.slice(2), tag.slice(0, 2)))).toEqual([]);
  });
});
