import { toDegrees, toRadians, wrapDegrees } from '../../utils/geo.js';

// Nearer than this to straight up or down, a shake of the hand swings the heading right round.
const LEAST_LEAN = Math.sin(toRadians(10));

const cross = (a, b) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

function unit({ x, y, z }) {
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

/**
 * Where the back camera points, clockwise from magnetic north, or null if at the ground or sky.
 * Both vectors are in the device's axes (x right, y to the top edge, z out of the screen):
 * `up` points at the sky, and `field` is the magnetometer's reading.
 */
export function cameraHeading(up, field) {
  const east = unit(cross(field, up));
  const north = cross(unit(up), east);
  // The camera looks along -z.
  const [eastward, northward] = [-east.z, -north.z];
  return Math.hypot(eastward, northward) >= LEAST_LEAN
    ? wrapDegrees(toDegrees(Math.atan2(eastward, northward)))
    : null;
}
