import Database from 'better-sqlite3';
import fc from 'fast-check';
import { answerAlong } from '../../pipeline/roads/answerAlong.js';
import { writeRoads } from '../../pipeline/roads/writeRoads.js';
import { packStops, unpackStops } from '../../src/domain/along/packStops.js';
import { findRoad, findRoads, placesAlong } from '../../src/services/register/along.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const SEEDED = { seed: 50, numRuns: 40 };
const MILES_PER_DEGREE = 69.09;

const highway = (road, line, stateCode = 'KS', rank = 2) => ({ road, stateCode, rank, line });

/** Builds roads past places at some `[lon, lat]`, and gives one's stops, indexed as the spots are. */
function stopsOf(highways, spots, road) {
  const database = new Database(':memory:');
  const places = spots.map(([lon, lat]) => ({ lon, lat, stateCode: 'KS' }));
  writeRoads(database, { places, highways });
  const row = database.prepare("SELECT * FROM Road WHERE road = ? AND stateCode = 'KS'").get(road);
  return unpackStops(row.stops, row.count, spots.length);
}
const orderOf = (...given) => stopsOf(...given).map(({ index }) => index);

/** The line's segments, each either way round, in any order. */
const piecesOf = (line) =>
  fc
    .tuple(...line.slice(1).map((to, at) => fc.constantFrom([line[at], to], [to, line[at]])))
    .chain((pieces) => fc.shuffledSubarray(pieces, { minLength: pieces.length }));

test.each([
  [
    'west to east',
    [
      [-100, 38],
      [-99.5, 38.1],
      [-99.4, 38],
      [-98.6, 38.2],
      [-98, 38],
    ],
  ],
  [
    'south to north',
    [
      [-99, 37],
      [-99.2, 37.4],
      [-99, 37.6],
      [-99.1, 38.5],
      [-99.3, 39],
    ],
  ],
  [
    'round a hook',
    [
      [-99, 37],
      [-99, 38],
      [-98.6, 38.2],
      [-98.4, 38],
      [-98.4, 37.7],
    ],
  ],
])('a road that comes in any pieces is followed %s', (_way, line) => {
  fc.assert(
    fc.property(piecesOf(line), (pieces) => {
      const highways = pieces.map((piece) => highway('US 7', piece));
      expect(orderOf(highways, line, 'US 7')).toEqual([0, 1, 2, 3, 4]);
    }),
    SEEDED,
  );
});

test('a beltway is followed round, never across', () => {
  const ring = [
    [-99, 38],
    [-99, 38.3],
    [-98.8, 38.45],
    [-98.6, 38.3],
    [-98.6, 38],
    [-99, 38],
  ];
  const middles = ring.slice(1).map((to, at) => to.map((end, axis) => (end + ring[at][axis]) / 2));
  fc.assert(
    fc.property(piecesOf(ring), (pieces) => {
      const order = orderOf(
        pieces.map((piece) => highway('I 270', piece)),
        middles,
        'I 270',
      );
      const steps = order.slice(1).map((index, at) => (index - order[at] + 5) % 5);
      expect(['1111', '4444']).toContain(steps.join(''));
    }),
    SEEDED,
  );
});

test('a gap is crossed along the highway that carries the road, not in a straight line', () => {
  const highways = [
    highway('US 7', [
      [-100, 38],
      [-99.5, 38],
    ]),
    highway('US 7', [
      [-98.5, 38],
      [-98, 38],
    ]),
    highway(
      'I 70',
      [
        [-99.5, 37.5],
        [-99.5, 38],
        [-99, 38.3],
        [-98.5, 38],
        [-98.5, 37.5],
      ],
      'KS',
      1,
    ),
  ];
  const spots = [
    [-98, 38],
    [-99, 38.3],
    [-99, 38],
    [-100, 38],
    [-99.5, 37.5],
  ];
  expect(orderOf(highways, spots, 'US 7')).toEqual([3, 1, 0]);
});

test('a road goes on to the state line under another number', () => {
  const highways = [
    highway('US 7', [
      [-100, 38],
      [-99, 38],
    ]),
    highway('US 6', [
      [-99, 38],
      [-98, 38],
    ]),
    highway(
      'US 6',
      [
        [-98, 38],
        [-97.5, 38],
      ],
      'MO',
    ),
    highway(
      'US 7',
      [
        [-97.5, 38],
        [-96, 38],
      ],
      'MO',
    ),
  ];
  expect(
    orderOf(
      highways,
      [
        [-99.5, 38],
        [-98.1, 38],
      ],
      'US 7',
    ),
  ).toEqual([0, 1]);
});

test('places on a spur come where it leaves the road', () => {
  const highways = [
    highway('KS 4', [
      [-100, 38],
      [-98, 38],
    ]),
    highway('KS 4', [
      [-99, 38],
      [-99, 38.3],
    ]),
  ];
  expect(
    orderOf(
      highways,
      [
        [-99.9, 38],
        [-99, 38.3],
        [-98.1, 38],
      ],
      'KS 4',
    ),
  ).toEqual([0, 1, 2]);
});

test('a stop knows its mile and its distance off the road, up to five miles', () => {
  const north = (miles) => [-99, 38 + miles / MILES_PER_DEGREE];
  const spots = [north(-2.5), north(4.9), north(5.1), [null, null]];
  expect(
    stopsOf(
      [
        highway('US 7', [
          [-100, 38],
          [-98, 38],
        ]),
      ],
      spots,
      'US 7',
    ),
  ).toEqual([
    { index: 0, mile: 54, tenthsOff: 25 },
    { index: 1, mile: 54, tenthsOff: 49 },
  ]);
});

test('packed stops come back whole', () => {
  const stopsAmong = (placeCount) =>
    fc.array(
      fc.record(
        { index: fc.nat(placeCount - 1), mile: fc.nat(2000), tenthsOff: fc.nat(50) },
        { noNullPrototype: true },
      ),
    );
  const cases = fc
    .integer({ min: 1, max: 200_000 })
    .chain((placeCount) => fc.tuple(fc.constant(placeCount), stopsAmong(placeCount)));
  fc.assert(
    fc.property(cases, ([placeCount, stops]) => {
      expect(unpackStops(packStops(stops, placeCount), stops.length, placeCount)).toEqual(stops);
    }),
    { ...SEEDED, numRuns: 200 },
  );
});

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
