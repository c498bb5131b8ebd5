import { measuredFrom } from './nearby.js';
import { GROUP_GAP, GROUP_MEMBERS, SQUARED_DISTANCE, toPoint, UNITS_PER_METER } from './points.js';
import { summariesOf } from './summaries.js';

// A straight line is shorter than the way over the ground, so this misses nothing.
const WITHIN_STRAIGHT_LINE = `
  SELECT pointRank FROM (SELECT id AS value FROM PointGroup WHERE ${GROUP_GAP} <= ?) AS wanted
  ${GROUP_MEMBERS} WHERE sqrt(${SQUARED_DISTANCE}) <= ?`;

/** Summaries of the places within a radius, nearest first, with `meters` and `bearing`. */
export function placesWithin(register, position, radiusMeters) {
  // The extra metre covers the rounding of stored points.
  const ball = [...toPoint(position), (radiusMeters + 1) * UNITS_PER_METER];
  const ranks = register.all(WITHIN_STRAIGHT_LINE, [...ball, ...ball]).map((row) => row.pointRank);
  return summariesOf(register, ranks)
    .map((place) => measuredFrom(position, place))
    .filter(({ meters }) => meters <= radiusMeters)
    .sort((a, b) => a.meters - b.meters);
}
