import { answerAlong } from '../../pipeline/roads/answerAlong.js';
import { findRoad, findRoads, placesAlong } from '../../src/services/register/along.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

test('the along query answers in order, and names what is wrong with a bad one', () => {
  const ask = (query) => () => answerAlong(openSampleRegister(), query);
  expect(ask({ along: 'us95', state: 'Nevada' })()).toEqual({
    refNumbers: ['81000382', '82003213'],
  });
  expect(ask({ along: 'I-80', state: 'NV' })()).toEqual({ refNumbers: [] });
  expect(ask({ along: 'US 95' })).toThrow('needs a "state"');
  expect(ask({ along: 95, state: 'NV' })).toThrow('must be a road in quotes');
  expect(ask({ along: 'US 95', state: 'NY' })).toThrow('no road "US 95" in New York');
});

describeWithSharedData('on the real register', () => {
  const found = (text) =>
    findRoads(openRealRegister(), text).map(({ road, stateCode }) => `${road} in ${stateCode}`);

  test.each([
    ['us 50 nevada', 'US 50 in NV'],
    ['U.S. Route 1 in Maine', 'US 1 in ME'],
    ['highway 1 california', 'CA 1 in CA'],
    ['I80 WY', 'I 80 in WY'],
    ['interstate 95 north carolina', 'I 95 in NC'],
    ['hwy 101 or', 'US 101 in OR'],
    ['us 40 in', 'US 40 in IN'],
    ['us 50 nev', 'US 50 in NV'],
    ['M-22', 'MI 22 in MI'],
    ['a1a', 'FL A1A in FL'],
    ['old route 66 oklahoma', 'Route 66 in OK'],
  ])('"%s" is %s', (text, road) => {
    expect(found(text)).toEqual([road]);
  });

  test.each(['10 state road', '350 fifth avenue', 'fire station 1', 'route 66 diner', 'us', ''])(
    '"%s" is no road',
    (text) => {
      expect(found(text)).toEqual([]);
    },
  );

  test.each([
    ['i-80', 'CA NV UT WY NE IA IL IN OH PA NJ'],
    ['route 66', 'CA AZ NM TX OK KS MO IL'],
    ['us 101', 'CA OR WA'],
  ])('%s crosses its states in order', (text, states) => {
    expect(found(text).map((road) => road.slice(-2))).toEqual(states.split(' '));
  });

  test.each([
    ['US 50', 'NV', 'Carson City, Fallon, Austin, Eureka, Ely, Baker'],
    ['US 101', 'OR', 'Brookings, Bandon, Florence, Newport, Tillamook, Astoria'],
    ['CA 1', 'CA', 'Laguna Beach, Santa Barbara, San Luis Obispo, Santa Cruz, Mendocino'],
    ['Route 66', 'AZ', 'Kingman, Peach Springs, Williams, Flagstaff, Winslow, Holbrook'],
  ])('%s in %s passes %s', (road, state, course) => {
    const towns = course.split(', ');
    const passed = new Set(placesAlong(openRealRegister(), road, state).map(({ city }) => city));
    expect([...passed].filter((town) => towns.includes(town))).toEqual(towns);
  });

  test('Route 66 passes nine in ten of the listings that are named for it', () => {
    const register = openRealRegister();
    const named = register.all(
      "SELECT id, stateCode FROM Place WHERE lat NOT NULL AND (name LIKE '%route 66%' OR name LIKE '%highway 66%')",
    );
    const passed = named.filter(({ id, stateCode }) =>
      placesAlong(register, 'Route 66', stateCode).some(({ refNumber }) => refNumber === id),
    );
    expect(passed.length / named.length).toBeGreaterThanOrEqual(0.9);
  });

  test('every road is found again by its own name', () => {
    const register = openRealRegister();
    const lost = register
      .all('SELECT id, road, stateCode FROM Road')
      .filter(({ id, road, stateCode }) => findRoad(register, road, stateCode)?.id !== id);
    expect(lost).toEqual([]);
  });
});
