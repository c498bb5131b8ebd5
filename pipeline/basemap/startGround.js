import { traceRoads } from '../roads/traceRoads.js';
import { buildGround } from './buildGround.js';
import { readHighways } from './readHighways.js';

/**
 * Promises of a source folder's traced `roads` and of its `ground`. `places` is a promise too, as
 * the roads can be traced before they are known.
 */
export function startGround({ sourceDir, places }, cacheDir) {
  const traced = readHighways(sourceDir).then(traceRoads);
  return {
    roads: traced.then(({ roads }) => roads),
    ground: Promise.all([places, traced]).then(([known, { highways }]) =>
      buildGround({ sourceDir, places: known, highways }, cacheDir),
    ),
  };
}
