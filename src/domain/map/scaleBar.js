import { FEET_PER_MILE, formatCount, METERS_PER_FOOT } from '../../utils/format.js';
import { EARTH_RADIUS_METERS, toRadians } from '../../utils/geo.js';
import { scaleAt, unproject, WORLD } from './mercator.js';

const EQUATOR_FEET = (2 * Math.PI * EARTH_RADIUS_METERS) / METERS_PER_FOOT;

/** The largest of 1, 2, 5, 10, 20, 50... that is at most `amount`. */
function roundDown(amount) {
  const power = 10 ** Math.floor(Math.log10(amount));
  return power * [5, 2, 1].find((digit) => digit * power <= amount);
}

/** A round distance at the middle of the map, and its `width`, which is at most `widest` points. */
export function scaleBarFor(camera, widest) {
  const feetPerPoint =
    (EQUATOR_FEET * Math.cos(toRadians(unproject(camera).lat))) / (WORLD * scaleAt(camera.zoom));
  const feet = feetPerPoint * widest;
  const [unit, unitFeet] = feet >= FEET_PER_MILE ? ['mi', FEET_PER_MILE] : ['ft', 1];
  const amount = roundDown(feet / unitFeet);
  return { label: `${formatCount(amount)} ${unit}`, width: (amount * unitFeet) / feetPerPoint };
}
