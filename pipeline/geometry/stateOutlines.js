import { feature, neighbors } from 'topojson-client';
import { distanceMeters, outlineContains, polygonsOf, toRadians } from '../../src/utils/geo.js';
import { toStateCode } from '../places/stateCodes.js';
import atlas from './usAtlas.cjs';

/** Each state's GeoJSON geometry by postal code. The Minor Outlying Islands have none. */
export const STATE_OUTLINES = new Map(
  feature(atlas.states, atlas.states.objects.states).features.map(({ properties, geometry }) => [
    toStateCode(properties.name),
    geometry,
  ]),
);

const STATE_CODES = [...STATE_OUTLINES.keys()];
const BORDERING = neighbors(atlas.states.objects.states.geometries);

/** A state's postal code, and those of the states that it borders. */
export function withNeighbours(stateCode) {
  const bordering = BORDERING[STATE_CODES.indexOf(stateCode)] ?? [];
  return [stateCode, ...bordering.map((index) => STATE_CODES[index])];
}

function nearestOnEdge([lonA, latA], [lonB, latB], { lat, lon }) {
  const squeeze = Math.cos(toRadians(lat)) ** 2;
  const along = (lon - lonA) * (lonB - lonA) * squeeze + (lat - latA) * (latB - latA);
  const length = (lonB - lonA) ** 2 * squeeze + (latB - latA) ** 2;
  const share = Math.max(0, Math.min(1, along / length || 0));
  return { lon: lonA + share * (lonB - lonA), lat: latA + share * (latB - latA) };
}

/** How far a position is from a Polygon or MultiPolygon: 0 inside it. */
export function metersOutside(geometry, position) {
  if (outlineContains(geometry, position)) return 0;
  let nearest = Infinity;
  for (const ring of polygonsOf(geometry).flat()) {
    for (let index = 1; index < ring.length; index += 1) {
      const onEdge = nearestOnEdge(ring[index - 1], ring[index], position);
      nearest = Math.min(nearest, distanceMeters(position, onEdge));
    }
  }
  return nearest;
}
