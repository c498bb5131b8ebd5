import { outlineContains } from '../../src/utils/geo.js';
import { isCorner, middleOf, toPosition } from '../geometry/corners.js';
import { outlineAcres, pointInside, toOutline, toParts } from '../geometry/outlines.js';
import { metersOutside, STATE_OUTLINES } from '../geometry/stateOutlines.js';

// Many places rightly lie just over a border or off a coast, and lighthouses and islets further.
const MAX_METERS_OVER_LAND = 25_000;
const MAX_METERS_OVER_WATER = 50_000;
const MAX_METERS_FROM_OUTLINE = 5000;
// An outline is broken if it is both this large and this many times the listed acreage.
const OVERSIZED = { acres: 1000, times: 100 };

const nowhere = (gap) => ({ lat: null, lon: null, boundary: null, gap });

function isNearState(corner, stateCode) {
  const outline = STATE_OUTLINES.get(stateCode);
  const position = toPosition(corner);
  const meters = outline ? metersOutside(outline, position) : 0;
  if (meters <= MAX_METERS_OVER_LAND) return true;
  const isOverLand = [...STATE_OUTLINES.values()].some((state) => outlineContains(state, position));
  return !isOverLand && meters <= MAX_METERS_OVER_WATER;
}

function pointsOf(geometry) {
  if (geometry?.type === 'Point') return [geometry.coordinates];
  return geometry?.type === 'MultiPoint' && Array.isArray(geometry.coordinates)
    ? geometry.coordinates
    : [];
}

function isBelievable(outline, corner, acreage) {
  const acres = outlineAcres(outline);
  const isOversized = acreage && acres > OVERSIZED.acres && acres > OVERSIZED.times * acreage;
  return !isOversized && metersOutside(outline, toPosition(corner)) <= MAX_METERS_FROM_OUTLINE;
}

/**
 * A place's `{ lat, lon, boundary }` from its features' geometries, with the `gap` that explains a
 * missing pin or outline: 'noPosition', 'outsideState' or 'brokenOutline'.
 */
export function locate({ stateCode, isDistrict, acreage }, geometries) {
  const points = geometries.flatMap(pointsOf).filter(isCorner);
  const point = points.find((corner) => isNearState(corner, stateCode));
  const allParts = point && !isDistrict ? [] : toParts(geometries);
  const parts = allParts.filter(([outer]) => isNearState(middleOf(outer), stateCode));
  if (!point && parts.length === 0) {
    return nowhere(points.length + allParts.length > 0 ? 'outsideState' : 'noPosition');
  }

  const outline = toOutline(parts);
  const corner = point ?? (outline ? pointInside(outline) : middleOf(parts[0][0]));
  if (!point && !isNearState(corner, stateCode)) return nowhere('outsideState');
  const boundary = isDistrict && outline && isBelievable(outline, corner, acreage) ? outline : null;
  const isBroken = isDistrict && allParts.length > 0 && !boundary;
  return { lat: corner[1], lon: corner[0], boundary, gap: isBroken ? 'brokenOutline' : null };
}
