import { feature, merge, mesh } from 'topojson-client';
import { topology } from 'topojson-server';
import { InputError } from '../InputError.js';
import atlases from '../map/atlases.cjs';
import { toStateCode } from '../places/stateCodes.js';
import { indexLand } from './land.js';
import { projectLine, ringsOf } from './projection.js';
import { readFeatures } from './readFeatures.js';

const between = (atlas) =>
  mesh(atlas, atlas.objects.states, (a, b) => a !== b).coordinates.map(projectLine);

function ringsByState(atlas) {
  const { features } = feature(atlas, atlas.objects.states);
  const states = features.map(({ properties, geometry }) => [
    toStateCode(properties.NAME ?? properties.name ?? ''),
    ringsOf(geometry),
  ]);
  return new Map(states.filter(([code, rings]) => code && rings.length > 0));
}

/** Each state's rings by postal code, good to a few hundred metres. */
export const roughStateRings = () => ringsByState(atlases.census);

/**
 * `{ land, landIndex, borders, stateRings }` from the Census Bureau's state outlines. With no such file the
 * lines are rougher, and there is no `land`.
 */
export async function readShores(file) {
  if (!file) return { borders: between(atlases.census), stateRings: roughStateRings() };
  const features = await readFeatures(file);
  const atlas = topology({ states: { type: 'FeatureCollection', features } });
  const stateRings = ringsByState(atlas);
  if (stateRings.size === 0) throw new InputError(`${file} holds no outline with a state's NAME.`);
  const land = ringsOf(merge(atlas, atlas.objects.states.geometries));
  return {
    land,
    landIndex: indexLand(land),
    borders: between(atlas),
    stateRings,
  };
}
