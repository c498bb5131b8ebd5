import { maxBy, sumBy } from 'es-toolkit';
import { groupBy } from '../collections.js';
import { lengthOf, metersBetween } from './lines.js';

const SHORTEST_SHARE_METERS = 6000;

/**
 * Notes on each point how far along one state's stretches it is, and returns their length. A gap
 * counts as a straight line, and the way through another state does not count.
 */
function measureMain(main) {
  let along = 0;
  main.forEach(({ points, order }, at) => {
    let previous = main[at - 1]?.order === order - 1 ? main[at - 1].points.at(-1) : points[0];
    for (const point of points) {
      along += metersBetween(previous, point);
      point.along = along;
      previous = point;
    }
  });
  return along;
}

/** A branch runs from where one of its ends is beside the road to where the other is. */
function measureBranch({ points, beside }) {
  const alongs = beside.map(({ from, to, share }) => from.along + share * (to.along - from.along));
  const [start, end] = [alongs[0], alongs.at(-1)];
  points.forEach((point, at) => (point.along = start + ((end - start) * at) / (points.length - 1)));
}

const branchesIn = (stateCode, parts) =>
  parts
    .flatMap(({ branches }) => branches.filter((branch) => branch.stateCode === stateCode))
    .map((branch) => ({
      ...branch,
      beside: branch.beside.filter((spot) => spot.stateCode === stateCode),
    }))
    .filter(({ beside }) => beside.length > 0);

/**
 * A route's share of each state, in the order of travel: `{ road, stateCode, part, meters,
 * guessedMeters, stretches }`. `part` numbers the unconnected road that the share belongs to.
 */
export function splitByState({ road, parts }) {
  const stretches = parts
    .flatMap(({ main }, part) => main.map((stretch) => ({ ...stretch, part })))
    .map((stretch, order) => ({ ...stretch, order, meters: lengthOf(stretch.points) }));
  // The way across a gap may stray over a state line, where the route does not go.
  const isStateRoute = road.startsWith(`${stretches[0]?.stateCode} `);
  const isVisited = (main) =>
    main.some((stretch) => stretch.highway) ||
    (!isStateRoute && sumBy(main, ({ meters }) => meters) > SHORTEST_SHARE_METERS);

  return [...groupBy(stretches, ({ stateCode }) => stateCode).values()]
    .filter(isVisited)
    .map((main) => {
      const { stateCode, part, order } = maxBy(main, ({ meters }) => meters);
      const meters = measureMain(main);
      const branches = branchesIn(stateCode, parts);
      branches.forEach(measureBranch);
      const guessedMeters = sumBy(main, (stretch) => (stretch.isGuess ? stretch.meters : 0));
      return {
        road,
        stateCode,
        part,
        order,
        meters,
        guessedMeters,
        stretches: [...main, ...branches],
      };
    })
    .sort((a, b) => a.order - b.order);
}
