import { EARTH_RADIUS_METERS, toRadians } from '../../src/utils/geo.js';

// A point is `{ x, y }`, its longitude and latitude. Stretches of road are short enough to be
// measured as flat, which a build that measures millions of them needs.

export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * toRadians(1);

const NARROWING_STEPS = 20;
const NARROWINGS = Float64Array.from({ length: 90 * NARROWING_STEPS + 1 }, (_, step) =>
  Math.cos(toRadians((step + 0.5) / NARROWING_STEPS)),
);

/** How long a degree of longitude is at a latitude, where one of latitude is 1. */
export const narrowingAt = (lat) => NARROWINGS[Math.floor(Math.abs(lat) * NARROWING_STEPS)];

const metersOf = (east, north) => Math.sqrt(east * east + north * north) * METERS_PER_DEGREE;

export const metersBetween = (a, b) =>
  metersOf((b.x - a.x) * narrowingAt((a.y + b.y) / 2), b.y - a.y);

export function lengthOf(points) {
  let meters = 0;
  for (let index = 1; index < points.length; index += 1) {
    meters += metersBetween(points[index - 1], points[index]);
  }
  return meters;
}

/** At what share of its length a segment comes nearest to a point. */
export function shareNearest(from, to, point) {
  const narrowing = narrowingAt(point.y);
  const east = (to.x - from.x) * narrowing;
  const north = to.y - from.y;
  const along = (point.x - from.x) * narrowing * east + (point.y - from.y) * north;
  return Math.max(0, Math.min(1, along / (east * east + north * north || 1)));
}

/** How far a point is from the spot at some share of a segment. */
export const metersFromShare = (from, to, share, point) =>
  metersOf(
    (from.x + share * (to.x - from.x) - point.x) * narrowingAt(point.y),
    from.y + share * (to.y - from.y) - point.y,
  );

export const reversed = (stretch) => ({ ...stretch, points: [...stretch.points].reverse() });
