import { sumBy } from 'es-toolkit';
import simplify from 'simplify-js';
import { ROUTE_66 } from '../../src/domain/along/roads.js';
import { groupBy } from '../collections.js';
import { lengthOf, metersBetween, METERS_PER_DEGREE, reversed } from './lines.js';
import { connectHighways } from './network.js';
import { orderStretches } from './orderStretches.js';
import { ROUTE_66_TOWNS } from './route66.js';

const TOLERANCE = 120 / METERS_PER_DEGREE;
const TOUCHING_METERS = 1500;
const LOOP_GAP_SHARE = 0.1;
const STRAY_SHARE = 0.1;
const STRAY_GAP_METERS = 50_000;
const LONG_ROUTE = /^(US \d+|I \d\d?)$/;

// How far a route may run under other numbers. Short Interstates reuse theirs from city to city.
const SHARING = [
  { names: /^I \w{1,2}$/, meters: 500_000, rank: 1, lowestRank: 1 },
  { names: /^I |Bus|Byp/, meters: 25_000, rank: 1, lowestRank: 3 },
  { names: /^US \d+$/, meters: 500_000, rank: 2, lowestRank: 4 },
  { names: /./, meters: 130_000, rank: 3, lowestRank: 4 },
];

// Copies, since ways share their points and each route measures its own.
const thinned = (points) => simplify(points, TOLERANCE).map(({ x, y }) => ({ x, y, along: NaN }));

/** A way from `findWay` as stretches, cut where it enters another state. */
function stretchesOf(way) {
  const stretches = [];
  for (const [index, point] of way.entries()) {
    const { stateCode } = point;
    if (stretches.at(-1)?.stateCode !== stateCode) {
      stretches.push({ stateCode, points: way.slice(Math.max(index - 1, 0), index) });
    }
    stretches.at(-1).points.push(point);
  }
  return stretches.map((stretch) => ({ ...stretch, points: thinned(stretch.points) }));
}

/** Fills the gaps where the road shares another's number, by the shortest way along the others. */
function bridged(main, sharing, findWay) {
  return main.flatMap((stretch, index) => {
    if (index === 0) return [stretch];
    const [from, to] = [main[index - 1].points.at(-1), stretch.points[0]];
    const gap = metersBetween(from, to);
    const way = gap > TOUCHING_METERS && findWay(from, to, sharing);
    return [...(way ? stretchesOf(way) : []), stretch];
  });
}

const turned = (main) => main.map(reversed).reverse();
const endsOf = (main) => [main[0].points[0], main.at(-1).points.at(-1)];
const metersOf = (main) => sumBy(main, ({ points }) => lengthOf(points));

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
  const isStray = gap > STRAY_GAP_METERS && metersOf(main.slice(0, next)) < gap / 4;
  return isStray ? withoutStrayStart(main.slice(next)) : main;
}

/** The file marks a few roads as a greater one of their number, far from the real one. */
function withoutStrays(parts) {
  const longest = Math.max(...parts.map(({ main }) => metersOf(main)));
  return parts
    .filter(({ main }) => metersOf(main) >= Math.max(longest * STRAY_SHARE, TOUCHING_METERS))
    .map((part) => ({
      ...part,
      main: turned(withoutStrayStart(turned(withoutStrayStart(part.main)))),
    }));
}

function traceRoute(road, stretches, findWay) {
  const sharing = SHARING.find(({ names }) => names.test(road));
  const ordered = orderStretches(stretches, sharing.meters);
  const parts = (LONG_ROUTE.test(road) ? withoutStrays(ordered) : ordered).map((part) => ({
    ...part,
    main: bridged(fromStateLine(fromWestOrSouth(part.main)), sharing, findWay),
  }));
  return { road, parts: parts.sort((a, b) => byMilepost(endsOf(a.main)[0], endsOf(b.main)[0])) };
}

function traceRoute66(findWay) {
  const anyRoad = { rank: 4, lowestRank: 4 };
  const ways = ROUTE_66_TOWNS.slice(1).map((town, index) =>
    findWay(ROUTE_66_TOWNS[index], town, anyRoad),
  );
  const main = stretchesOf(ways.filter(Boolean).flat());
  // A file that holds only a few of these ways cannot stand for the road.
  const isWhole = ways.filter(Boolean).length > ways.length / 2;
  return { road: ROUTE_66, parts: isWhole ? [{ main, branches: [] }] : [] };
}

/**
 * Each route across all its states, as `{ road, parts }`. A part is `{ main, branches }`: stretches
 * of `{ stateCode, points }`, with those of `main` in order.
 */
export function traceRoutes(highways) {
  const stretches = highways.map(({ line, ...highway }) => ({
    ...highway,
    points: thinned(line.map(([x, y]) => ({ x, y }))),
  }));
  const findWay = connectHighways(stretches);
  const numbered = groupBy(
    stretches.filter(({ road }) => road),
    ({ road }) => road,
  );
  return [
    ...[...numbered].map(([road, own]) => traceRoute(road, own, findWay)),
    traceRoute66(findWay),
  ];
}
