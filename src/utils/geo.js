import { bbox } from '@turf/bbox';
import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';

export const EARTH_RADIUS_METERS = 6371008.8;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Any angle as 0 <= degrees < 360. */
export const wrapDegrees = (degrees) => ((degrees % 360) + 360) % 360;

/** The shortest turn from one angle to another, from -180 up to 180. */
export const degreesBetween = (from, to) => wrapDegrees(to - from + 180) - 180;

const toCoordinates = ({ lat, lon }) => [lon, lat];

/** Great-circle distance between two `{ lat, lon }` positions. */
export const distanceMeters = (from, to) =>
  distance(toCoordinates(from), toCoordinates(to), { units: 'meters' });

/** The direction in which to set out, clockwise from true north. */
export const bearingDegrees = (from, to) =>
  wrapDegrees(bearing(toCoordinates(from), toCoordinates(to)));

/** A GeoJSON Polygon or MultiPolygon as a list of polygons, each an outer ring and its holes. */
export const polygonsOf = (geometry) =>
  geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;

export const outlineContains = (geometry, position) =>
  booleanPointInPolygon(toCoordinates(position), geometry);

/** `[west, south, east, north]` of a Polygon or MultiPolygon. */
export const outlineBounds = (geometry) => bbox(geometry);
