import Database from 'better-sqlite3';
import { chunk } from 'es-toolkit';
import fc from 'fast-check';
import { traceRoads } from '../../pipeline/roads/traceRoads.js';
import { writeRoads } from '../../pipeline/roads/writeRoads.js';
import { packStops, unpackStops } from '../../src/domain/along/packStops.js';

const SEEDED = { seed: 50, numRuns: 40 };
const MILES_PER_DEGREE = 69.09;

const highway = (road, line, stateCode = 'KS', rank = 2) => ({ road, stateCode, rank, line });

/** Builds roads past places at some `[lon, lat]`, and gives one's stops, indexed as the spots are. */
function stopsOf(highways, spots, road) {
  const database = new Database(':memory:');
  const places = spots.map(([lon, lat]) => ({ lon, lat, stateCode: 'KS' }));
  writeRoads(database, { places, roads: traceRoads(highways).roads });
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

describe('a gap in US 7', () => {
  const through = (road, ...degrees) => highway(road, chunk(degrees, 2));
  const WEST = through('US 7', -100, 38, -99.5, 38);
  const EAST = through('US 7', -98.5, 38, -98, 38);
  const across = (road, lat) => through(road, -99.5, 38, -99, lat, -98.5, 38);
  const stopAt = (lat, highways) => stopsOf(highways, [[-99, lat]], 'US 7')[0];

  test.each([
    ['an Interstate', [across('I 70', 38.1)]],
    ['a US route with a lower number', [across('US 6', 38.1)]],
    ['an Interstate, though a state route is shorter', [across('I 70', 38.1), across('KS 4', 38)]],
    [
      'two routes that cross between their points',
      [through('I 70', -99.5, 38, -98.75, 38.15), through('US 6', -99.25, 38.15, -98.5, 38)],
    ],
  ])('is surely bridged by %s', (_name, others) => {
    expect(stopAt(38.1, [WEST, EAST, ...others])).toMatchObject({ tenthsOff: 0, isGuess: false });
  });

  test.each([
    ['over a lesser road', 38.1, [EAST, across('KS 4', 38.1)]],
    ['over a higher number, which the file would not prefer', 38.1, [EAST, across('US 8', 38.1)]],
    ['with a rival nearly as short', 38.1, [EAST, across('I 70', 38.1), across('US 6', 37.85)]],
    ['by a roundabout way', 38.5, [EAST, across('I 70', 38.5)]],
    ['to a mere scrap', 38.1, [through('US 7', -98.5, 38, -98.4, 38), across('I 70', 38.1)]],
    [
      'over a patchwork of routes',
      38,
      [
        EAST,
        through('I 70', -99.5, 38, -99.2, 38),
        through('US 5', -99.2, 38, -98.8, 38),
        through('US 6', -98.8, 38, -98.5, 38),
      ],
    ],
  ])('is only guessed %s', (_name, lat, others) => {
    expect(stopAt(lat, [WEST, ...others])).toMatchObject({ tenthsOff: 0, isGuess: true });
  });

  test.each([
    ['sure for a few miles along one route', false, 0.04, ['US 6', 'US 6']],
    ['guessed for longer', true, 0.2, ['US 6', 'US 6']],
    ['guessed along two routes', true, 0.04, ['I 70', 'US 6']],
    ['guessed along one with its own number', true, 0.04, ['US 7', 'US 7']],
  ])('as a state route, is %s', (_name, isGuess, half, carriers) => {
    const highways = [-1, 1].flatMap((side, index) => [
      through('KS 7', -99 + side, 38, -99 + side * half, 38),
      through(carriers[index], -99 + side * half, 38, -99, 38),
    ]);
    expect(stopsOf(highways, [[-99, 38]], 'KS 7')).toMatchObject([{ tenthsOff: 0, isGuess }]);
  });

  test('gives its number to just the part of the other highway that it takes', () => {
    const { highways } = traceRoads([
      through('US 7', -100, 37.5, -99.5, 38),
      through('US 7', -98.5, 38, -98, 38.5),
      through('I 70', -100, 38, -98, 38),
    ]);
    const parts = highways
      .slice(2)
      .map(({ roads, line }) => [roads.map(({ road }) => road).join(), line[0][0], line.at(-1)[0]]);
    expect(parts).toEqual([
      ['I 70', -100, -99.5],
      ['I 70,US 7', -99.5, -98.5],
      ['I 70', -98.5, -98],
    ]);
  });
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
    { index: 0, mile: 54, tenthsOff: 25, isGuess: false },
    { index: 1, mile: 54, tenthsOff: 49, isGuess: false },
  ]);
});

test('packed stops come back whole', () => {
  const stopsAmong = (placeCount) =>
    fc.array(
      fc.record(
        {
          index: fc.nat(placeCount - 1),
          mile: fc.nat(2000),
          tenthsOff: fc.nat(50),
          isGuess: fc.boolean(),
        },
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
