import { EARTH_RADIUS_METERS, toRadians } from '../../utils/geo.js';

// As fine as fits four bytes: about 3 mm.
export const UNITS_PER_METER = 320;
const RADIUS = EARTH_RADIUS_METERS * UNITS_PER_METER;

/**
 * A position as `[x, y, z]` from the centre of the Earth. Straight lines between such points sort
 * as distances over the ground do, need no trigonometry, and know no 180th meridian.
 */
export function toPoint({ lat, lon }) {
  const fromAxis = RADIUS * Math.cos(toRadians(lat));
  return [
    fromAxis * Math.cos(toRadians(lon)),
    fromAxis * Math.sin(toRadians(lon)),
    RADIUS * Math.sin(toRadians(lat)),
  ];
}

/** SQL that grows with the distance from a row's x, y and z to the point in three parameters. */
export const SQUARED_DISTANCE = 'pow(x - ?, 2) + pow(y - ?, 2) + pow(z - ?, 2)';

/** SQL for how near a PointGroup's places can be to the point in three parameters. */
export const GROUP_GAP = `sqrt(${SQUARED_DISTANCE}) - radius`;

/** SQL that joins the PlacePoints of the groups whose ids are `wanted.value`. */
export const GROUP_MEMBERS = `
  CROSS JOIN PointGroupMembers ON PointGroupMembers.id = wanted.value
  CROSS JOIN json_each(ranks) AS member CROSS JOIN PlacePoint ON pointRank = member.value`;
