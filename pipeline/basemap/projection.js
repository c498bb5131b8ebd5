import { signedArea } from '../../src/domain/ground/plane.js';
import { latToUnits, lonToUnits, WORLD } from '../../src/domain/map/mercator.js';
import { degreesBetween, polygonsOf, wrapDegrees } from '../../src/utils/geo.js';

/** Projects a line without a break, even where it crosses Greenwich or the 180th meridian. */
export function projectLine(line) {
  let lon = wrapDegrees(line[0][0]);
  return line.map((point) => {
    lon += degreesBetween(lon, point[0]);
    return [lonToUnits(lon), latToUnits(point[1])];
  });
}

/** A line that runs off one end of the world is given for the other end too. */
export function atBothEnds(line) {
  const outside = line.find(([x]) => x < 0 || x > WORLD);
  return outside ? [line, line.map(([x, y]) => [x - Math.sign(outside[0]) * WORLD, y])] : [line];
}

/** Outer rings run clockwise and holes the other way, so that shapes may overlap in one path. */
export const wound = (ring, isOuter = true) =>
  signedArea(ring) > 0 === isOuter ? ring : [...ring].reverse();

/** The rings of a GeoJSON Polygon or MultiPolygon, projected and wound. Others have none. */
export const ringsOf = (geometry) =>
  geometry?.type.endsWith('Polygon')
    ? polygonsOf(geometry).flatMap((rings) =>
        rings.map((ring, index) => wound(projectLine(ring), index === 0)),
      )
    : [];

export const ringOfBox = ([left, top, right, bottom]) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
  [left, top],
];

const EQUATOR_METERS = 40_075_017;

/** How many of the map's units make a metre, this far down the map. */
export const unitsPerMeter = (y) =>
  (WORLD / EQUATOR_METERS) * Math.cosh(Math.PI * (1 - (2 * y) / WORLD));
