import { feature } from 'topojson-client';
import { groupBy, memoize } from '../collections.js';
import { countyKey, countyKeysIn } from '../places/counties.js';
import { toStateCode } from '../places/stateCodes.js';
import atlas from './usAtlas.cjs';

const { states, counties } = atlas.counties.objects;
const STATE_CODES = new Map(
  states.geometries.map(({ id, properties }) => [id, toStateCode(properties.name)]),
);

// A county and an independent city may share a name.
const BY_NAME = groupBy(
  counties.geometries,
  ({ id, properties }) => `${STATE_CODES.get(id.slice(0, 2))} ${countyKey(properties.name)}`,
);

const outlinesNamed = memoize((name) =>
  BY_NAME.get(name)?.map((county) => feature(atlas.counties, county).geometry),
);

/** The outlines of a place's counties, or none unless the map has them all. */
export function countyOutlinesOf({ stateCode, county }) {
  const found = countyKeysIn(county ?? '').map((key) => outlinesNamed(`${stateCode} ${key}`));
  return found.includes(undefined) ? [] : found.flat();
}
