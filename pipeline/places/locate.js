import { minBy } from 'es-toolkit';
import { distanceMeters, outlineContains, polygonsOf } from '../../src/utils/geo.js';
import { isCorner, middleOf, toPosition } from '../geometry/corners.js';
import { pointInside, toOutline, toParts } from '../geometry/outlines.js';
import { metersOutside, STATE_OUTLINES } from '../geometry/stateOutlines.js';
import { canBeGround, followsRoute } from './ground.js';

// Many places rightly lie just over a border or off a coast, and lighthouses and islets further.
const MAX_METERS_OVER_LAND = 25_000;
const MAX_METERS_OVER_WATER = 50_000;
const MAX_METERS_FROM_OUTLINE = 5000;

const nowhere = (gap) => ({ lat: null, lon: null, boundary: null, gap });

function isNearState({ stateCode }, position) {
  const outline = STATE_OUTLINES.get(stateCode);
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

/** The corners of a route's outline are on the route, and its middle may be miles from it. */
function pinWithin(outline, place) {
  const inside = pointInside(outline);
  if (!followsRoute(place) || canBeGround(outline, place)) return inside;
  const [[corners]] = polygonsOf(outline);
  return minBy(corners, (corner) => distanceMeters(toPosition(corner), toPosition(inside)));
}

function outlineGap(outline, place, corner) {
  if (!outline || metersOutside(outline, toPosition(corner)) > MAX_METERS_FROM_OUTLINE) {
    return 'brokenOutline';
  }
  return canBeGround(outline, place) ? null : 'oversizedOutline';
}

/**
 * A place's `{ lat, lon, boundary }` from those of its geometries that are near its region, with
 * the `gap` that explains a missing pin or outline. The region is its state, unless another is given.
 */
export function locate(place, geometries, { isNear = isNearState, gap = 'outsideState' } = {}) {
  const isUsable = (corner) => isNear(place, toPosition(corner));
  const points = geometries.flatMap(pointsOf).filter(isCorner);
  const point = points.find(isUsable);
  const allParts = point && !place.isDistrict ? [] : toParts(geometries);
  const parts = allParts.filter(([outer]) => isUsable(middleOf(outer)));
  if (!point && parts.length === 0) {
    return nowhere(points.length + allParts.length > 0 ? gap : 'noPosition');
  }

  const outline = toOutline(parts);
  const corner = point ?? (outline ? pinWithin(outline, place) : middleOf(parts[0][0]));
  if (!point && !isUsable(corner)) return nowhere(gap);
  const isOutlined = place.isDistrict && allParts.length > 0;
  const fault = isOutlined ? outlineGap(outline, place, corner) : null;
  return {
    lat: corner[1],
    lon: corner[0],
    boundary: isOutlined && !fault ? outline : null,
    gap: fault,
  };
}
