import { sumBy } from 'es-toolkit';
import { numberOf } from '../../src/domain/along/roads.js';
import { rankOfRoute } from '../../src/domain/ground/routes.js';
import { groupBy, memoize } from '../collections.js';
import { metersBetween } from './lines.js';
import { findWay } from './network.js';

const STATE_RANK = 3;
const LESSER_ROAD_COST = 1.6;
// A way is a rival if it is less than this many times as long.
const NEARLY_AS_SHORT = 1.25;
const MOST_WINDING = 1.5;
const LONGEST_SURE_STATE_METERS = 10_000;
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

const slackOf = (legs) => metersOf(legs) * SLACK.share + SLACK.meters;

/** Whether a way keeps to one or two routes that the file would name in this road's place. */
function isCarried(road, legs) {
  const [first = [], second = []] = [...groupBy(legs, ({ highway }) => highway.road)]
    .filter(([carrier]) => carrier !== road && canCarry(carrier, road))
    .map(([, carried]) => carried)
    .sort((a, b) => metersOf(b) - metersOf(a));
  const left = metersOf(legs) - metersOf(first);
  if (first.length === 0) return false;
  if (rankOfRoute(road) < STATE_RANK) return left - metersOf(second) <= slackOf(legs);
  // A state route's gap is often real, or a piece that the file lacks, or a US route misfiled.
  return (
    metersOf(legs) <= LONGEST_SURE_STATE_METERS &&
    left <= SLACK.meters &&
    numberOf(first[0].highway.road) !== numberOf(road)
  );
}

/**
 * The likeliest way of a road across a gap between two nodes, as `{ legs, isSure }`, or null. It is
 * sure if greater routes carry it, it runs fairly straight, and no other way is nearly as short.
 */
export function findBridge(road, start, goal) {
  const costOf = ({ highway }) => (canCarry(highway.road, road) ? 1 : LESSER_ROAD_COST);
  const legs = findWay(start, goal, costOf);
  if (!legs) return null;

  const costForRival = (node, next) =>
    costOf(node) * (takes(legs, node, (node.at + next.at) / 2) ? NEARLY_AS_SHORT : 1);
  const isSure =
    // Each town has its own "US 20 Bus".
    !VARIANT.test(road) &&
    isCarried(road, legs) &&
    metersOf(legs) <= metersBetween(start.point, goal.point) * MOST_WINDING &&
    metersAvoided(legs, findWay(start, goal, costForRival) ?? legs) <= slackOf(legs);
  return { legs, isSure };
}
