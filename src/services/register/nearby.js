import { bearingDegrees, distanceMeters } from '../../utils/geo.js';
import { filterCondition, hasFilters } from './filters.js';
import { GROUP_GAP, GROUP_MEMBERS, SQUARED_DISTANCE, toPoint } from './points.js';
import { summariesOf } from './summaries.js';

export const NEAREST_COUNT = 20;

const FIRST_GROUP_COUNT = 5;
const GROUP_GROWTH = 3;
// Beyond this, so few places pass the filters that it is quicker to measure all that do.
const MOST_FILTERED_GROUPS = 50;

const NEAREST_GROUPS = `SELECT id, ${GROUP_GAP} AS gap FROM PointGroup ORDER BY gap LIMIT ?`;

const nearestInGroups = (filter) => `
  SELECT pointRank, ${SQUARED_DISTANCE} AS squared FROM json_each(?) AS wanted ${GROUP_MEMBERS}
  ${filter ? `CROSS JOIN Place ON Place.rank = pointRank WHERE ${filter.sql}` : ''}
  ORDER BY squared, pointRank LIMIT ${NEAREST_COUNT}`;

const nearestOfAll = (filter) => `
  SELECT pointRank FROM Place CROSS JOIN PlacePoint ON pointRank = Place.rank WHERE ${filter.sql}
  ORDER BY ${SQUARED_DISTANCE}, pointRank LIMIT ${NEAREST_COUNT}`;

/** Looks in ever more groups, until the next could hold nothing nearer than what has been found. */
function nearestPoints(register, point, filter) {
  const sql = nearestInGroups(filter);
  for (let count = FIRST_GROUP_COUNT; ; count *= GROUP_GROWTH) {
    if (filter && count > MOST_FILTERED_GROUPS) {
      return register.all(nearestOfAll(filter), [...filter.params, ...point]);
    }
    const groups = register.all(NEAREST_GROUPS, [...point, count + 1]);
    const ids = JSON.stringify(groups.slice(0, count).map(({ id }) => id));
    const found = register.all(sql, [...point, ids, ...(filter?.params ?? [])]);
    const reach = Math.sqrt(found[NEAREST_COUNT - 1]?.squared ?? Infinity);
    if (groups.length <= count || reach < groups[count].gap) return found;
  }
}

/** Summaries of the 20 nearest places at any range, nearest first, with `meters` and `bearing`. */
export function nearestPlaces(register, position, filters) {
  const filter = hasFilters(filters) ? filterCondition(filters) : null;
  const ranks = nearestPoints(register, toPoint(position), filter).map((row) => row.pointRank);
  return summariesOf(register, ranks).map((place) => measuredFrom(position, place));
}

/** Adds `meters` and `bearing` to a summary, in place. */
export function measuredFrom(position, place) {
  place.meters = distanceMeters(position, place);
  place.bearing = bearingDegrees(position, place);
  return place;
}
