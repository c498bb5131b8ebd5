import { candidatesAhead, placesInReach } from '../../src/services/identify/candidates.js';
import { findPlace } from '../../src/services/register/places.js';
import { cameraHeading } from '../../src/domain/identify/cameraHeading.js';
import { degreesBetween, EARTH_RADIUS_METERS, toDegrees } from '../../src/utils/geo.js';
import { openSampleRegister } from '../support/registers.js';
import { sensorReadings } from './pose.js';

const headingIn = (pose) => {
  const { up, field } = sensorReadings(pose);
  return cameraHeading(up, field);
};

describe("the camera's heading", () => {
  // Worked out from Android's axes without `sensorReadings`: the field points north and down.
  test.each([
    ['north', { x: 0, y: -45, z: -20 }, 0],
    ['east', { x: -20, y: -45, z: 0 }, 90],
    ['south', { x: 0, y: -45, z: 20 }, 180],
    ['west', { x: 20, y: -45, z: 0 }, 270],
  ])('upright and facing %s', (_, field, degrees) => {
    expect(cameraHeading({ x: 0, y: 1, z: 0 }, field)).toBeCloseTo(degrees);
  });

  test.each([
    ['upright', [0], [0]],
    ['tilted up', [1, 10, 45, 79], [0]],
    ['tilted down', [-1, -10, -45, -79], [0]],
    ['rolled', [0], [5, -30, 90, -90, 180]],
    ['tilted and rolled', [60, 10, -10, -60], [5, -30, 90, 180]],
  ])('is right all round the compass when %s', (_, tilts, rolls) => {
    // The dips are those of Alaska, the mainland, Guam and American Samoa.
    const poses = [77, 65, 12, -29].flatMap((dip) =>
      tilts.flatMap((tilt) => rolls.map((roll) => ({ dip, tilt, roll }))),
    );
    const wrong = Array.from({ length: 72 }, (__, step) => step * 5)
      .flatMap((heading) => poses.map((pose) => ({ ...pose, heading })))
      .filter((pose) => !(Math.abs(degreesBetween(pose.heading, headingIn(pose) ?? NaN)) < 0.001));
    expect(wrong).toEqual([]);
  });

  test('is unknown when the camera points at the ground or the sky, or a sensor reads nothing', () => {
    expect(headingIn({ heading: 40, tilt: -85 })).toBeNull();
    expect(headingIn({ heading: 40, tilt: 90 })).toBeNull();
    expect(cameraHeading({ x: 0, y: 1, z: 0 }, { x: 0, y: 0, z: 0 })).toBeNull();
  });
});

describe('candidates', () => {
  const bearingsAhead = (bearings, heading) =>
    candidatesAhead(
      bearings.map((bearing) => ({ bearing })),
      heading,
    ).map(({ bearing }) => bearing);

  test('lie within 35 degrees to either side, across north too', () => {
    expect(bearingsAhead([334.9, 335, 0, 45, 45.1, 190], 10)).toEqual([335, 0, 45]);
    expect(bearingsAhead([314.9, 315, 25, 25.1], 350)).toEqual([315, 25]);
  });

  test('are the nearest 8 ahead, however many are nearer behind', () => {
    const behind = Array(9).fill(180);
    expect(bearingsAhead([...behind, 1, 2, 3, 4, 5, 6, 7, 8, 9], 0)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8,
    ]);
  });

  test('lie within 500 m', () => {
    const register = openSampleRegister();
    const { lat, lon, refNumber } = findPlace(register, '66000884');
    const fromSouth = (meters) =>
      candidatesAhead(
        placesInReach(register, { lat: lat - toDegrees(meters / EARTH_RADIUS_METERS), lon }),
        0,
      ).map((place) => place.refNumber);
    expect(fromSouth(499)).toContain(refNumber);
    expect(fromSouth(501)).not.toContain(refNumber);
  });
});
