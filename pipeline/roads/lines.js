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

/** The `[west, south, east, north]` that holds everything within some metres of the points. */
export function boxAround(points, meters) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    west = Math.min(west, x);
    south = Math.min(south, y);
    east = Math.max(east, x);
    north = Math.max(north, y);
  }
  const tall = meters / METERS_PER_DEGREE;
  const wide = tall / narrowingAt(Math.max(north, -south) + tall);
  return [west - wide, south - tall, east + wide, north + tall];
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

/** The spot of a line where an `at` of 2.5 is halfway between its points 2 and 3. */
export function pointAt(points, at) {
  const from = points[Math.floor(at)];
  const to = points[Math.ceil(at)];
  return { x: from.x + (at % 1) * (to.x - from.x), y: from.y + (at % 1) * (to.y - from.y) };
}

/** The part of a line from one `at` to another, which may run backwards. */
export function pointsBetween(points, from, to) {
  if (from > to) return pointsBetween(points, to, from).reverse();
  const between = points.slice(Math.floor(from) + 1, Math.ceil(to));
  return [pointAt(points, from), ...between, pointAt(points, to)];
}

export const reversed = (stretch) => ({ ...stretch, points: [...stretch.points].reverse() });
