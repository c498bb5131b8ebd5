import { sumBy } from 'es-toolkit';
import { numberOf } from '../../src/domain/along/roads.js';
import { rankOfRoute } from '../../src/domain/ground/routes.js';
import { groupBy, memoize } from '../collections.js';
import { metersBetween } from './lines.js';
import { findWay } from './network.js';

const LESSER_ROAD_COST = 1.6;
// A way is a rival if it is less than this many times as long.
const NEARLY_AS_SHORT = 1.25;
const MOST_CARRIERS = 2;
const MOST_WINDING = 1.5;
// Ramps and bypasses make up this much of a way without putting it in doubt.
const SLACK = { share: 0.05, meters: 400 };

const VARIANT = / \d+[A-Z]| (Alt|Bus|Byp)$/;
const BUSINESS_LOOP = /\dB$| Bus$/;

/** The file gives a shared stretch to the greater system, and within a system to the lower number. */
export const precedenceOf = memoize((road) =>
  road && !BUSINESS_LOOP.test(road)
    ? rankOfRoute(road) * 1e5 + (parseInt(numberOf(road), 10) || 0)
    : Infinity,
);

const canCarry = (carrier, road) => precedenceOf(carrier) <= precedenceOf(road);

const metersOf = (legs) => sumBy(legs, ({ meters }) => meters);

const takes = (legs, { highway }, at) =>
  legs.some((leg) => leg.highway === highway && leg.from.at < at !== leg.to.at < at);

/** How much of a way another way leaves untravelled, in metres. */
const metersAvoided = (legs, rival) =>
  sumBy(legs, ({ highway, from, to, meters }) => {
    const [start, end] = [Math.min(from.along, to.along), Math.max(from.along, to.along)];
    const within = ({ along }) => Math.max(start, Math.min(end, along));
    const same = rival.filter((leg) => leg.highway === highway);
    return meters - sumBy(same, (leg) => Math.abs(within(leg.to) - within(leg.from)));
  });

/**
 * The likeliest way of a road across a gap between two nodes, as `{ legs, isSure }`, or null. It is
 * sure if it runs fairly straight along one or two routes that the file would name in this one's
 * place, and no other way is nearly as short.
 */
export function findBridge(road, start, goal) {
  const costOf = ({ highway }) => (canCarry(highway.road, road) ? 1 : LESSER_ROAD_COST);
  const legs = findWay(start, goal, costOf);
  if (!legs) return null;

  const slack = metersOf(legs) * SLACK.share + SLACK.meters;
  const isCarried = ({ highway }) => highway.road !== road && canCarry(highway.road, road);
  const carried = [...groupBy(legs.filter(isCarried), ({ highway }) => highway.road).values()]
    .sort((a, b) => metersOf(b) - metersOf(a))
    .slice(0, MOST_CARRIERS)
    .flat();
  const costForRival = (node, next) =>
    costOf(node) * (takes(legs, node, (node.at + next.at) / 2) ? NEARLY_AS_SHORT : 1);
  const isSure =
    // Each town has its own "US 20 Bus".
    !VARIANT.test(road) &&
    metersOf(legs) - metersOf(carried) <= slack &&
    metersOf(legs) <= metersBetween(start.point, goal.point) * MOST_WINDING &&
    metersAvoided(legs, findWay(start, goal, costForRival) ?? legs) <= slack;
  return { legs, isSure };
}
