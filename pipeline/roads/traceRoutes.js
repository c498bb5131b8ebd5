import { sumBy } from 'es-toolkit';
import simplify from 'simplify-js';
import { ROUTE_66 } from '../../src/domain/along/roads.js';
import { groupBy } from '../collections.js';
import { findBridge } from './bridges.js';
import { TOUCHING_METERS } from './junctions.js';
import { lengthOf, metersBetween, METERS_PER_DEGREE, pointsBetween, reversed } from './lines.js';
import { connectHighways, findWay } from './network.js';
import { orderStretches } from './orderStretches.js';
import { ROUTE_66_TOWNS } from './route66.js';

const TOLERANCE = 120 / METERS_PER_DEGREE;
const SHORTEST_PART_METERS = 1500;
const LOOP_GAP_SHARE = 0.1;
const STRAY_SHARE = 0.1;
const STRAY_GAP_METERS = 50_000;
const LONG_ROUTE = /^(US \d+|I \d\d?)$/;

// How far a route may run under other numbers. Short Interstates reuse theirs from city to city.
const LONGEST_GAPS = [
  { names: /^(I \w{1,2}|US \d+)$/, meters: 500_000 },
  { names: /^I |Bus|Byp/, meters: 25_000 },
  { names: /./, meters: 130_000 },
];

// Copies, since routes share their points and each measures its own.
const thinned = (points) => simplify(points, TOLERANCE).map(({ x, y }) => ({ x, y, along: NaN }));

const stretchOfLeg = (leg, isGuess) => ({
  stateCode: leg.highway.stateCode,
  points: thinned(pointsBetween(leg.highway.points, leg.from.at, leg.to.at)),
  leg,
  isGuess,
});

const turned = (main) => main.map(reversed).reverse();
const endsOf = (main) => [main[0].points[0], main.at(-1).points.at(-1)];
const metersOf = (main) => sumBy(main, ({ points }) => lengthOf(points));

/** So little road so far from the rest may be another road under the wrong number. */
const isScrap = (stretches, gap) => metersOf(stretches) < gap / 4;

/** Fills the gaps where the road shares another's number. */
function bridged(road, main, endAt) {
  return main.flatMap((stretch, index) => {
    if (index === 0) return [stretch];
    const start = endAt(main[index - 1].highway, main[index - 1].points.at(-1));
    const goal = endAt(stretch.highway, stretch.points[0]);
    const gap = metersBetween(start.point, goal.point);
    const bridge = gap > TOUCHING_METERS && findBridge(road, start, goal);
    if (!bridge) return [stretch];
    const sides = [main.slice(0, index), main.slice(index)];
    const isSure = bridge.isSure && !sides.some((side) => isScrap(side, gap));
    const isGuess = (leg) => !isSure && leg.highway.road !== road;
    return [...bridge.legs.map((leg) => stretchOfLeg(leg, isGuess(leg))), stretch];
  });
}

/** Routes run as their mileposts do, from the west or the south: a comparison of two points. */
function byMilepost(a, b) {
  const isEastWest = metersBetween(a, { ...a, x: b.x }) > metersBetween(a, { ...a, y: b.y });
  return isEastWest ? a.x - b.x : a.y - b.y;
}

const fromWestOrSouth = (main) => (byMilepost(...endsOf(main)) > 0 ? turned(main) : main);

/** A beltway through two states starts at a state line, so that each state's part is in one piece. */
function fromStateLine(main) {
  if (metersBetween(...endsOf(main)) > metersOf(main) * LOOP_GAP_SHARE) return main;
  const crossing = main.findIndex(({ stateCode }) => stateCode !== main[0].stateCode);
  return crossing < 0 ? main : [...main.slice(crossing), ...main.slice(0, crossing)];
}

/** Drops a route's first state if it has only a scrap of the road, a long way from the rest. */
function withoutStrayStart(main) {
  const next = main.findIndex(({ stateCode }) => stateCode !== main[0].stateCode);
  if (next < 0) return main;
  const gap = metersBetween(main[next - 1].points.at(-1), main[next].points[0]);
  const isStray = gap > STRAY_GAP_METERS && isScrap(main.slice(0, next), gap);
  return isStray ? withoutStrayStart(main.slice(next)) : main;
}

/** The file marks a few roads as a greater one of their number, far from the real one. */
function withoutStrays(parts) {
  const longest = Math.max(...parts.map(({ main }) => metersOf(main)));
  return parts
    .filter(({ main }) => metersOf(main) >= Math.max(longest * STRAY_SHARE, SHORTEST_PART_METERS))
    .map((part) => ({
      ...part,
      main: turned(withoutStrayStart(turned(withoutStrayStart(part.main)))),
    }));
}

function traceRoute(road, highways, endAt) {
  const stretches = highways.map((highway) => ({
    highway,
    stateCode: highway.stateCode,
    points: thinned(highway.points),
  }));
  const ordered = orderStretches(
    stretches,
    LONGEST_GAPS.find(({ names }) => names.test(road)).meters,
  );
  const parts = (LONG_ROUTE.test(road) ? withoutStrays(ordered) : ordered).map((part) => ({
    ...part,
    main: bridged(road, fromStateLine(fromWestOrSouth(part.main)), endAt),
  }));
  return { road, parts: parts.sort((a, b) => byMilepost(endsOf(a.main)[0], endsOf(b.main)[0])) };
}

function traceRoute66(towns) {
  const ways = towns
    .slice(1)
    .map((town, index) => findWay(towns[index], town, () => 1))
    .filter(Boolean);
  const main = ways.flat().map((leg) => stretchOfLeg(leg, false));
  // A file that holds only a few of these ways cannot stand for the road.
  const isWhole = ways.length >= ROUTE_66_TOWNS.length / 2;
  return { road: ROUTE_66, parts: isWhole ? [{ main, branches: [] }] : [] };
}

/**
 * Each route across all its states, as `{ road, parts }`. A part is `{ main, branches }`: stretches
 * of `{ stateCode, points }`, with those of `main` in order. A stretch is a whole `highway` that has
 * the route's number, or a `leg` along another, which `isGuess` unless its bridge is sure.
 */
export function traceRoutes(highways) {
  const { endAt, townNodes } = connectHighways(highways, ROUTE_66_TOWNS);
  const numbered = groupBy(
    highways.filter(({ road }) => road),
    ({ road }) => road,
  );
  return [
    ...[...numbered].map(([road, own]) => traceRoute(road, own, endAt)),
    traceRoute66(townNodes),
  ];
}
