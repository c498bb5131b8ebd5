import fc from 'fast-check';
import { toPoint, UNITS_PER_METER } from '../../src/services/register/points.js';
import {
  bearingDegrees,
  degreesBetween,
  distanceMeters,
  EARTH_RADIUS_METERS,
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

test('the straight line between two points is the chord of the way over the ground', () => {
  fc.assert(
    fc.property(position, position, (from, to) => {
      const [a, b] = [toPoint(from), toPoint(to)];
      const straight = Math.hypot(...a.map((units, axis) => units - b[axis])) / UNITS_PER_METER;
      const angle = distanceMeters(from, to) / EARTH_RADIUS_METERS;
      expect(straight).toBeCloseTo(2 * EARTH_RADIUS_METERS * Math.sin(angle / 2), 1);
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
