import { degreesBetween, polygonsOf, toDegrees, toRadians, wrapDegrees } from '../../utils/geo.js';

// Web Mercator in whole units of about 3 cm, with x running east from Greenwich and y south.
// Cutting the world at Greenwich keeps the country, Guam and the Aleutians in one piece.
// A box is [left, top, right, bottom] in these units.

export const WORLD = 2 ** 30;
export const WORLD_BOX = [0, 0, WORLD, WORLD];
const WORLD_POINTS_AT_ZOOM_0 = 256;
const FARTHEST_LATITUDE = 85.0511;

export const lonToUnits = (lon) => Math.round((lon / 360) * WORLD);

export function latToUnits(lat) {
  const sine = Math.sin(toRadians(Math.max(-FARTHEST_LATITUDE, Math.min(FARTHEST_LATITUDE, lat))));
  return Math.round((0.5 - Math.atanh(sine) / (2 * Math.PI)) * WORLD);
}

export const project = ({ lat, lon }) => ({ x: lonToUnits(wrapDegrees(lon)), y: latToUnits(lat) });

export const unproject = ({ x, y }) => ({
  lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / WORLD)))),
  lon: degreesBetween(0, (x / WORLD) * 360),
});

/** Every ring of a GeoJSON Polygon or MultiPolygon, as `[x, y]` pairs. */
export const projectRings = (geometry) =>
  polygonsOf(geometry)
    .flat()
    .map((ring) => ring.map(([lon, lat]) => [lonToUnits(wrapDegrees(lon)), latToUnits(lat)]));

/** Screen points for each unit. */
export function scaleAt(zoom) {
  'worklet';
  return (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom) / WORLD;
}

/** The zoom at which a length in units covers a length in points. */
export const zoomToSpan = (units, points) => Math.log2(points / units / scaleAt(0));

/** A west greater than east crosses the 180th meridian. */
export function boxOfBounds([west, south, east, north]) {
  const left = wrapDegrees(west);
  const width = east >= west ? east - west : wrapDegrees(east - west);
  return [lonToUnits(left), latToUnits(north), lonToUnits(left + width), latToUnits(south)];
}

export function boxOfPoints(points) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
  }
  return box;
}

/** A box as one box inside the world, or as two where it crosses Greenwich. */
export function splitAtEdge([left, top, right, bottom]) {
  if (right - left >= WORLD) return [[0, top, WORLD, bottom]];
  const shift = Math.floor(left / WORLD) * WORLD;
  const first = [left - shift, top, right - shift, bottom];
  return first[2] <= WORLD ? [first] : [first, [0, top, first[2] - WORLD, bottom]];
}
