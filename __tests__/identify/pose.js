import { toRadians } from '../../src/utils/geo.js';

/** Turns the pair of axes `a` and `b` of a vector by an angle. */
function turned(vector, a, b, degrees) {
  const [cos, sin] = [Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))];
  return {
    ...vector,
    [a]: vector[a] * cos - vector[b] * sin,
    [b]: vector[a] * sin + vector[b] * cos,
  };
}

/**
 * The way `up` and the magnetic `field` as a phone sees them when the camera faces a magnetic `heading`, is tilted up by `tilt`
 * and is rolled about its own axis, where the field dips by `dip`. Face up on a table with its top
 * to the north, a phone's x, y and z are east, north and up.
 */
export function sensorReadings({ heading, tilt = 0, roll = 0, dip = 65 }) {
  const asPhoneSeesIt = (world) =>
    turned(turned(turned(world, 'x', 'y', heading), 'y', 'z', -90 - tilt), 'x', 'y', roll);
  return {
    up: asPhoneSeesIt({ x: 0, y: 0, z: 1 }),
    field: asPhoneSeesIt(turned({ x: 0, y: 50, z: 0 }, 'y', 'z', -dip)),
  };
}
