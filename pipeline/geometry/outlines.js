import { area } from '@turf/area';
import { convex } from '@turf/convex';
import { kinks } from '@turf/kinks';
import { simplify } from '@turf/simplify';
import { sum } from 'es-toolkit';
import polylabel from 'polylabel';
import { distanceMeters, outlineBounds, outlineContains, polygonsOf } from '../../src/utils/geo.js';
import {
  distinctCorners,
  roundCorner,
  signedArea,
  toPosition,
  untangle,
  withoutStrays,
} from './corners.js';

export const SQUARE_METERS_PER_ACRE = 4046.856;
const MIN_ACRES = 0.01;
// No listing is this wide, though a ring drawn the wrong way round the globe is.
const MAX_SPAN_DEGREES = 10;
const MAX_CORNERS = 300;
// Detail finer than this share of a ring's width is under a pixel when the ring fills a phone.
const FINEST_DETAIL = 1 / 600;

const close = (corners) => [...corners, corners[0]];
const toPolygon = (...rings) => ({ type: 'Polygon', coordinates: rings });
const hasKinks = (...rings) => kinks(toPolygon(...rings)).features.length > 0;
const listOf = (value) => (Array.isArray(value) ? value.filter(Array.isArray) : []);

function spanOf(ring) {
  const [west, south, east, north] = outlineBounds(toPolygon(ring));
  return Math.max(east - west, north - south);
}

export const outlineAcres = (outline) => area(outline) / SQUARE_METERS_PER_ACRE;
const acresOf = (ring) => outlineAcres(toPolygon(ring));

function thin(corners, tolerance = spanOf(corners) * FINEST_DETAIL) {
  const line = { type: 'LineString', coordinates: close(corners) };
  const kept = simplify(line, { tolerance, highQuality: true }).coordinates.slice(0, -1);
  return kept.length > MAX_CORNERS ? thin(corners, tolerance * 2) : kept;
}

/** A closed, anticlockwise ring that never touches itself, or null where there is none to be had. */
function repairRing(corners) {
  if (corners.length < 3 || spanOf(corners) > MAX_SPAN_DEGREES) return null;
  const untangled = close(untangle(corners.length > 4 ? thin(corners) : corners));
  const ring = hasKinks(untangled)
    ? convex(toPolygon(untangled))?.geometry.coordinates[0]
    : untangled;
  if (!ring || acresOf(ring) < MIN_ACRES) return null;
  return signedArea(ring) > 0 ? ring : ring.toReversed();
}

const ringHolds = (ring, other) =>
  other.every((corner) => outlineContains(toPolygon(ring), toPosition(corner)));

function repairPolygon([corners, ...holes]) {
  const outer = repairRing(corners);
  const rings = outer ? [outer] : [];
  for (const hole of outer ? holes.map(repairRing) : []) {
    if (hole && ringHolds(outer, hole) && !hasKinks(...rings, hole)) rings.push(hole.toReversed());
  }
  return rings;
}

/** The polygons of any geometries as lists of rings, less their unusable and mistyped corners. */
export function toParts(geometries) {
  return geometries
    .filter((geometry) => /^(?:Multi)?Polygon$/.test(geometry?.type))
    .flatMap((geometry) => listOf(polygonsOf(geometry)))
    .map((rings) => listOf(rings).map(distinctCorners))
    .filter(([outer]) => outer?.length > 0)
    .map(([outer, ...holes]) => [withoutStrays(outer), ...holes]);
}

/** One valid, simplified Polygon or MultiPolygon, largest part first, or null. */
export function toOutline(parts) {
  const repaired = parts
    .map(repairPolygon)
    .filter((rings) => rings.length > 0)
    .sort(([a], [b]) => acresOf(b) - acresOf(a));
  // The layer repeats some features, and draws some buildings inside their own district.
  const polygons = repaired.filter((rings, index) => {
    const isCoveredBy = (larger) =>
      String(larger[0]) === String(rings[0]) ||
      (larger.length === 1 && ringHolds(larger[0], rings[0]));
    return !repaired.slice(0, index).some(isCoveredBy);
  });
  if (polygons.length === 0) return null;
  return polygons.length > 1
    ? { type: 'MultiPolygon', coordinates: polygons }
    : toPolygon(...polygons[0]);
}

/** The width in metres of a thin strip with the outline's area and the length of its edge. */
export function outlineWidth(outline) {
  const edges = polygonsOf(outline).flatMap(([outer]) =>
    outer
      .slice(1)
      .map((corner, index) => distanceMeters(toPosition(outer[index]), toPosition(corner))),
  );
  return (2 * area(outline)) / sum(edges);
}

/** The point in the largest part that is farthest from its edges. */
export function pointInside(outline) {
  const [rings] = polygonsOf(outline);
  const deepest = polylabel(rings, spanOf(rings[0]) * FINEST_DETAIL).slice(0, 2);
  const rounded = roundCorner(deepest);
  return outlineContains(outline, toPosition(rounded)) ? rounded : deepest;
}
