import { zip } from 'es-toolkit/array/zip';
import { bearingDegrees, distanceMeters, toRadians } from '../../utils/geo.js';
import { filterCondition, hasFilters } from './filters.js';
import { GROUP_GAP, GROUP_MEMBERS, SQUARED_DISTANCE, toPoint, UNITS_PER_METER } from './points.js';
import { summariesOf } from './summaries.js';

export const NEAREST_COUNT = 20;

const FIRST_GROUP_COUNT = 5;
const GROUP_GROWTH = 3;
// Beyond this, so few places pass the filters that it is quicker to measure all that do.
const MOST_FILTERED_GROUPS = 50;

const AHEAD_RANGE = 80_500 * UNITS_PER_METER;
const AHEAD_COSINE = Math.SQRT1_2;
// How far a row lies from a point in some direction. Its parameters alternate between the two.
const PROGRESS = '(x - ?) * ? + (y - ?) * ? + (z - ?) * ?';

/** A compass direction at a position, as a vector of length 1 in the axes of `toPoint`. */
function directionAt({ lat, lon }, degrees) {
  const [sinLat, sinLon, east] = [lat, lon, degrees].map((angle) => Math.sin(toRadians(angle)));
  const [cosLat, cosLon, north] = [lat, lon, degrees].map((angle) => Math.cos(toRadians(angle)));
  return [
    -east * sinLon - north * sinLat * cosLon,
    east * cosLon - north * sinLat * sinLon,
    north * cosLat,
  ];
}

const NEAREST_GROUPS = `SELECT id, ${GROUP_GAP} AS gap FROM PointGroup ORDER BY gap LIMIT ?`;

const nearestInGroups = (filter) => `
  SELECT pointRank, ${SQUARED_DISTANCE} AS squared FROM json_each(?) AS wanted ${GROUP_MEMBERS}
  ${filter ? `CROSS JOIN Place ON Place.rank = pointRank WHERE ${filter.sql}` : ''}
  ORDER BY squared, pointRank LIMIT ${NEAREST_COUNT}`;

const nearestOfAll = (filter) => `
  SELECT pointRank FROM Place CROSS JOIN PlacePoint ON pointRank = Place.rank WHERE ${filter.sql}
  ORDER BY ${SQUARED_DISTANCE}, pointRank LIMIT ${NEAREST_COUNT}`;

/** Looks in ever more groups, until the next could hold nothing nearer than what has been found. */
function nearestPoints(register, point, filter, range = Infinity) {
  const sql = nearestInGroups(filter);
  for (let count = FIRST_GROUP_COUNT; ; count *= GROUP_GROWTH) {
    if (filter && range === Infinity && count > MOST_FILTERED_GROUPS) {
      return register.all(nearestOfAll(filter), [...filter.params, ...point]);
    }
    const groups = register.all(NEAREST_GROUPS, [...point, count + 1]);
    const ids = JSON.stringify(groups.slice(0, count).map(({ id }) => id));
    const found = register.all(sql, [...point, ids, ...(filter?.params ?? [])]);
    const reach = Math.sqrt(found[NEAREST_COUNT - 1]?.squared ?? range ** 2);
    if (groups.length <= count || reach < groups[count].gap) return found;
  }
}

const measured = (register, position, points) =>
  summariesOf(
    register,
    points.map(({ pointRank }) => pointRank),
  ).map((place) => measuredFrom(position, place));

/** Summaries of the 20 nearest places at any range, nearest first, with `meters` and `bearing`. */
export function nearestPlaces(register, position, filters) {
  const filter = hasFilters(filters) ? filterCondition(filters) : null;
  return measured(register, position, nearestPoints(register, toPoint(position), filter));
}

/** As `nearestPlaces`, of those within 50 miles and 45 degrees of the position's `course`. */
export function placesAhead(register, position, filters) {
  const point = toPoint(position);
  const { sql, params } = filterCondition(filters);
  const cone = {
    sql: `${SQUARED_DISTANCE} <= ? AND ${PROGRESS} >= ${AHEAD_COSINE} * sqrt(${SQUARED_DISTANCE}) AND ${sql}`,
    params: [
      ...point,
      AHEAD_RANGE ** 2,
      ...zip(point, directionAt(position, position.course)).flat(),
      ...point,
      ...params,
    ],
  };
  return measured(register, position, nearestPoints(register, point, cone, AHEAD_RANGE));
}

/** Adds `meters` and `bearing` to a summary, in place. */
export function measuredFrom(position, place) {
  place.meters = distanceMeters(position, place);
  place.bearing = bearingDegrees(position, place);
  return place;
}
