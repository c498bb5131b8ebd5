import { shareHighways } from './shareHighways.js';
import { splitByState } from './splitByState.js';
import { traceRoutes } from './traceRoutes.js';

/**
 * What `readHighways` gave, as the `roads` that `writeRoads` lists places along, and as the
 * `highways` that the ground draws. Both come from one tracing, so that list and map agree.
 */
export function traceRoads(read) {
  const highways = read.map(({ road, stateCode, rank, line }) => ({
    road,
    stateCode,
    rank,
    points: line.map((point) => ({ x: point[0], y: point[1] })),
  }));
  const shares = traceRoutes(highways).flatMap(splitByState);
  // A leg leads to the whole network, which must not be copied to another thread.
  const roads = shares.map(({ stretches, ...share }) => ({
    ...share,
    stretches: stretches.map(({ points, isGuess = false }) => ({ points, isGuess })),
  }));
  return { roads, highways: shareHighways(highways, shares) };
}
