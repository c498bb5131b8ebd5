import fc from 'fast-check';
import { nearestPlaces, placesAhead } from '../../src/services/register/nearby.js';
import { placesWithin } from '../../src/services/register/within.js';
import { bearingDegrees, degreesBetween, distanceMeters } from '../../src/utils/geo.js';
import {
  describeWithSharedData,
  openRealRegister,
  openSampleRegister,
} from '../support/registers.js';

const between = (low, high) =>
  fc.integer({ min: low * 1000, max: high * 1000 }).map((value) => value / 1000);
const positions = fc.oneof(
  fc.record({ lat: between(-90, 90), lon: between(-180, 180) }),
  fc.record({ lat: between(30, 45), lon: between(-120, -70) }),
  fc.record({ lat: between(10, 60), lon: fc.constantFrom(-180, -179.9, 179.9, 180) }),
);

function expectBruteForceAnswers(register, numRuns) {
  const all = register.all('SELECT lat, lon, isLandmark FROM Place WHERE lat IS NOT NULL');
  fc.assert(
    fc.property(positions, fc.boolean(), (position, landmarksOnly) => {
      const wanted = all.filter(({ isLandmark }) => isLandmark || !landmarksOnly);
      const distances = Float64Array.from(wanted, (place) => distanceMeters(position, place));
      const nearest = [...distances.sort().slice(0, 20)];
      expect(
        nearestPlaces(register, position, { landmarksOnly }).map(({ meters }) => meters),
      ).toEqual(nearest.map((meters) => expect.closeTo(meters, 1)));
    }),
    { numRuns },
  );
}

function expectAllWithinRadius(register, numRuns) {
  const all = register.all('SELECT refNumber, lat, lon FROM Place WHERE lat IS NOT NULL');
  const numbersOf = (places) => places.map(({ refNumber }) => refNumber).sort();
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(0, 500, 20_000, 900_000), (index, radius) => {
      const centre = all[index % all.length];
      const inside = all.filter((place) => distanceMeters(centre, place) <= radius);
      expect(numbersOf(placesWithin(register, centre, radius))).toEqual(numbersOf(inside));
    }),
    { numRuns },
  );
}

function expectNearestAhead(register, numRuns) {
  const all = register.all('SELECT lat, lon FROM Place WHERE lat IS NOT NULL');
  fc.assert(
    fc.property(fc.nat(), fc.nat(359), (index, course) => {
      const { lat, lon } = all[index % all.length];
      const position = { lat: lat - 0.013, lon: lon + 0.007, course };
      const nearest = all
        .filter(
          (place) => Math.abs(place.lat - lat) < 1 && distanceMeters(position, place) <= 80_500,
        )
        .filter((place) => Math.abs(degreesBetween(course, bearingDegrees(position, place))) <= 45)
        .map((place) => distanceMeters(position, place))
        .sort((a, b) => a - b)
        .slice(0, 20);
      expect(placesAhead(register, position, {}).map(({ meters }) => meters)).toEqual(
        nearest.map((meters) => expect.closeTo(meters, 1)),
      );
    }),
    { numRuns, seed: 45 },
  );
}

/* eslint jest/expect-expect: ["error", { "assertFunctionNames": ["expect*"] }] */

test('the nearest 20 are those that measuring every place gives', () => {
  expectBruteForceAnswers(openSampleRegister(), 200);
});

test('the places within a radius are those that measuring every place gives', () => {
  expectAllWithinRadius(openSampleRegister(), 200);
});

test('the nearest ahead are those that measuring every place gives', () => {
  expectNearestAhead(openSampleRegister(), 200);
});

test('places within a radius come nearest first, with their direction', () => {
  const [empireState, ...others] = placesWithin(
    openSampleRegister(),
    { lat: 40.747, lon: -73.9857 },
    1000,
  );
  expect(empireState.name).toBe('Empire State Building');
  expect(Math.cos((empireState.bearing * Math.PI) / 180)).toBeGreaterThan(0.8);
  expect(others.map(({ name }) => name)).toContain('Flatiron Building');
  expect(others.map(({ name }) => name)).not.toContain('Brooklyn Bridge');
});

describeWithSharedData('on the real register', () => {
  test('the nearest 20 agree with brute force', () => {
    expectBruteForceAnswers(openRealRegister(), 40);
  });

  test('so do the nearest ahead', () => {
    expectNearestAhead(openRealRegister(), 40);
  });

  test('so do the places within a radius', () => {
    expectAllWithinRadius(openRealRegister(), 20);
  });
});
