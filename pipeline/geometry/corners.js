import { distanceMeters } from '../../src/utils/geo.js';

const PRECISION = 1e5;
// Outlines with more corners than this were traced from a map, not typed from a nomination.
const MAX_TYPED_CORNERS = 60;
// How far out corners must lie, in metres and as a multiple of the rest, to count as mistyped.
const LONE_STRAY = { meters: 750, times: 4 };
const OTHER_STRAYS = { meters: 5000, times: 8 };

export const toPosition = ([lon, lat]) => ({ lat, lon });
export const roundCorner = ([lon, lat]) =>
  [lon, lat].map((degrees) => Math.round(degrees * PRECISION) / PRECISION);

/** Rules out nulls, text, projected coordinates and the 0, 0 that stands for "unknown". */
export function isCorner(value) {
  const [lon, lat] = Array.isArray(value) ? value : [];
  const isNumeric = Number.isFinite(lon) && Number.isFinite(lat);
  return isNumeric && Math.abs(lon) <= 180 && Math.abs(lat) <= 90 && (lon !== 0 || lat !== 0);
}

/** A ring's usable corners at about a metre's precision, each once. */
export function distinctCorners(ring) {
  const corners = ring.filter(isCorner).map(roundCorner);
  return [...new Map(corners.map((corner) => [corner.join(), corner])).values()];
}

/** A middle that stray corners cannot pull away. */
export const middleOf = (corners) =>
  [0, 1].map(
    (axis) => corners.map((corner) => corner[axis]).sort((a, b) => a - b)[corners.length >> 1],
  );

/** One wrong digit in a nomination throws a corner kilometres from the others. */
export function withoutStrays(corners) {
  const middle = toPosition(middleOf(corners));
  const distances = corners.map((corner) => distanceMeters(middle, toPosition(corner)));
  const farthest = distances.toSorted((a, b) => b - a);
  for (let count = Math.min(corners.length >> 1, 3); count > 0; count -= 1) {
    const isLone = count === 1 && corners.length <= MAX_TYPED_CORNERS;
    const { meters, times } = isLone ? LONE_STRAY : OTHER_STRAYS;
    const nearestStray = farthest[count - 1];
    if (nearestStray > meters && nearestStray > times * farthest[count]) {
      return corners.filter((corner, index) => distances[index] < nearestStray);
    }
  }
  return corners;
}

/** Positive where the corners run anticlockwise, in square degrees. */
export function signedArea(corners) {
  const [[lon0, lat0]] = corners;
  const doubled = corners.reduce((sum, [lonA, latA], index) => {
    const [lonB, latB] = corners[(index + 1) % corners.length];
    return sum + (lonA - lon0) * (latB - lat0) - (lonB - lon0) * (latA - lat0);
  }, 0);
  return doubled / 2;
}

const side = (a, b, c) => Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
const cross = (a, b, c, d) =>
  side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0;

/**
 * Reorders corners that were listed out of turn, so that no two edges cross. Each reversal makes
 * the ring shorter, and unlike a hull the result keeps its bays.
 */
export function untangle(corners) {
  const ring = [...corners];
  for (let pass = 0, isTangled = true; isTangled && pass < ring.length; pass += 1) {
    isTangled = false;
    for (let from = 1; from < ring.length; from += 1) {
      for (let to = from + 1; to < ring.length; to += 1) {
        if (cross(ring[from - 1], ring[from], ring[to], ring[(to + 1) % ring.length])) {
          ring.splice(from, to - from + 1, ...ring.slice(from, to + 1).reverse());
          isTangled = true;
        }
      }
    }
  }
  return ring;
}
