export const EARTH_RADIUS_METERS = 6371008.8;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Any angle as 0 <= degrees < 360. */
export const wrapDegrees = (degrees) => ((degrees % 360) + 360) % 360;

/** The shortest turn from one angle to another, from -180 up to 180. */
export const degreesBetween = (from, to) => wrapDegrees(to - from + 180) - 180;

/** Great-circle distance between two `{ lat, lon }` positions. */
export function distanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The direction in which to set out, clockwise from true north. */
export function bearingDegrees(from, to) {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonChange = toRadians(to.lon - from.lon);
  const east = Math.sin(lonChange) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonChange);
  return wrapDegrees(toDegrees(Math.atan2(east, north)));
}

/** A GeoJSON Polygon or MultiPolygon as a list of polygons, each an outer ring and its holes. */
export const polygonsOf = (geometry) =>
  geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;

function ringContains(ring, { lat, lon }) {
  let inside = false;
  for (let index = 1; index < ring.length; index += 1) {
    const [lonA, latA] = ring[index - 1];
    const [lonB, latB] = ring[index];
    if (latA > lat !== latB > lat && lon < lonA + ((lat - latA) / (latB - latA)) * (lonB - lonA)) {
      inside = !inside;
    }
  }
  return inside;
}

export function outlineContains(geometry, position) {
  return polygonsOf(geometry).some(
    ([outer, ...holes]) =>
      ringContains(outer, position) && !holes.some((hole) => ringContains(hole, position)),
  );
}

/** `[west, south, east, north]` of a Polygon or MultiPolygon. */
export function outlineBounds(geometry) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of polygonsOf(geometry).flatMap(([outer]) => outer)) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}
