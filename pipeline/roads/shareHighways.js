import { sortBy, uniqBy } from 'es-toolkit';
import { groupBy } from '../collections.js';
import { precedenceOf } from './bridges.js';
import { pointsBetween } from './lines.js';

/**
 * The highways cut wherever a road joins or leaves one, as `{ stateCode, rank, roads, line }`.
 * `shares` are from `splitByState`. `roads` are `{ road, isGuess }`, the highway's own first.
 */
export function shareHighways(highways, shares) {
  const traced = new Set(shares.map(({ road, stateCode }) => stateCode + road));
  const rides = shares.flatMap(({ road, stretches }) =>
    stretches.filter(({ leg }) => leg).map(({ isGuess, leg }) => ({ road, isGuess, leg })),
  );
  const inOrder = sortBy(rides, ['isGuess', ({ road }) => precedenceOf(road)]);
  const ridesOn = groupBy(inOrder, ({ leg }) => leg.highway);
  return highways.flatMap((highway) => {
    const { road, stateCode, rank, points } = highway;
    // A scrap that the tracing dropped as a stray most likely has the wrong number.
    const own = { road, isGuess: !traced.has(stateCode + road) };
    const riding = ridesOn.get(highway) ?? [];
    const turns = riding.flatMap(({ leg }) => [leg.from.at, leg.to.at]);
    const cuts = [...new Set([0, points.length - 1, ...turns])].sort((a, b) => a - b);
    return cuts.slice(1).map((end, index) => {
      const aboard = riding.filter(({ leg }) => leg.from.at < end !== leg.to.at < end);
      const roads = uniqBy([own, ...aboard], (each) => each.road)
        .filter((each) => each.road)
        .map((each) => ({ road: each.road, isGuess: each.isGuess }));
      const line = pointsBetween(points, cuts[index], end).map(({ x, y }) => [x, y]);
      return { stateCode, rank, roads, line };
    });
  });
}
