import fc from 'fast-check';
import {
  bearingDegrees,
  boxesAround,
  degreesBetween,
  distanceMeters,
  outlineBounds,
  outlineContains,
} from '../../src/utils/geo.js';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const position = fc.record({ lat: between(-89, 89), lon: between(-180, 180) });

test('a degree of latitude is about 111.2 km, and Attu is near Adak', () => {
  expect(distanceMeters({ lat: 40, lon: -75 }, { lat: 41, lon: -75 })).toBeCloseTo(111195, 0);
  const [attu, adak] = [
    { lat: 52.88, lon: 173.18 },
    { lat: 51.87, lon: -176.64 },
  ];
  expect(distanceMeters(attu, adak) / 1000).toBeCloseTo(700, -1);
  expect(bearingDegrees(attu, adak)).toBeCloseTo(95, 0);
});

test('the shortest turn crosses north', () => {
  expect([degreesBetween(350, 10), degreesBetween(10, 350)]).toEqual([20, -20]);
});

test('the boxes around a circle hold every position in it', () => {
  fc.assert(
    fc.property(position, position, (centre, { lat, lon }) => {
      const boxes = boxesAround(centre, distanceMeters(centre, { lat, lon }) + 1);
      const holding = boxes.filter(
        ([west, south, east, north]) => lon >= west && lon <= east && lat >= south && lat <= north,
      );
      expect(holding).toHaveLength(1);
    }),
    { numRuns: 1000 },
  );
});

test('an outline holds what is in one of its parts and in none of its holes', () => {
  const square = (from, to) => [
    [from, from],
    [to, from],
    [to, to],
    [from, to],
    [from, from],
  ];
  const outline = {
    type: 'MultiPolygon',
    coordinates: [[square(0, 4), square(1, 2)], [square(5, 6)]],
  };
  expect(outlineBounds(outline)).toEqual([0, 0, 6, 6]);

  const offGrid = fc.integer({ min: -2, max: 14 }).map((step) => step / 2 + 0.25);
  fc.assert(
    fc.property(offGrid, offGrid, (lat, lon) => {
      const isIn = (from, to) => Math.min(lat, lon) > from && Math.max(lat, lon) < to;
      expect(outlineContains(outline, { lat, lon })).toBe(
        (isIn(0, 4) && !isIn(1, 2)) || isIn(5, 6),
      );
    }),
    { numRuns: 1000 },
  );
});
