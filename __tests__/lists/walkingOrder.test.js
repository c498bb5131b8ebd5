import fc from 'fast-check';
import { walkingOrder } from '../../src/domain/lists/walkingOrder.js';
import { distanceMeters } from '../../src/utils/geo.js';
import { shortestFrom } from './support.js';

const SEEDED = { seed: 18, numRuns: 100 };

// A coarse grid, so that stops often share a spot or a line.
const inTown = fc.record({
  lat: fc.nat(30).map((step) => 32 + step / 1000),
  lon: fc.nat(30).map((step) => -81 + step / 1000),
});

test('every stop comes once, and the length is that of the order given', () => {
  fc.assert(
    fc.property(inTown, fc.array(inTown, { maxLength: 300, size: 'max' }), (origin, stops) => {
      const numbered = stops.map((stop, number) => ({ ...stop, number }));
      const { places, meters } = walkingOrder(origin, numbered);
      expect(places.toSorted((a, b) => a.number - b.number)).toEqual(numbered);
      const legs = places.map((place, index) => distanceMeters(places[index - 1] ?? origin, place));
      expect(meters).toBeCloseTo(legs.reduce((sum, leg) => sum + leg, 0));
    }),
    SEEDED,
  );
});

test('a short list comes within 5% of the shortest of all orders', () => {
  fc.assert(
    fc.property(inTown, fc.array(inTown, { minLength: 4, maxLength: 7 }), (origin, stops) => {
      const { meters } = walkingOrder(origin, stops);
      expect(meters).toBeLessThanOrEqual(shortestFrom(origin, stops) * 1.05);
    }),
    SEEDED,
  );
});

test('a long list is not left with a stop to go back for', () => {
  const street = Array.from({ length: 499 }, (_, step) => ({ lat: 32 + step / 1e4, lon: -81 }));
  const behind = { lat: 31.999, lon: -81 };
  const { places } = walkingOrder({ lat: 31.9999, lon: -81 }, [...street, behind]);
  expect(places).toEqual([behind, ...street]);
});

test('the date line is no obstacle, and a place with no pin is left out', () => {
  const [across, far] = [179.9, -170].map((lon) => ({ lat: 52, lon }));
  const { places } = walkingOrder({ lat: 52, lon: -179.9 }, [
    far,
    { lat: null, lon: null },
    across,
  ]);
  expect(places).toEqual([across, far]);
});
