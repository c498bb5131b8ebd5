import { maxBy } from 'es-toolkit';
import { lengthOf, metersBetween, metersFromShare, reversed, shareNearest } from './lines.js';

// Where several stretches start this close to the road's end, the longest is the road.
const FORK_METERS = 500;
// A point this many times nearer to the road's side than to its end lies beside it, not beyond it.
const SIDEWAYS = 1.5;
const FURTHEST_BRANCH_METERS = 20_000;

const firstOf = ({ points }) => points[0];
const lastOf = ({ points }) => points.at(-1);
const tipsOf = (main) => [firstOf(main[0]), lastOf(main.at(-1))];

/** The spot on some stretches that is nearest to a point: its `meters`, and its `share` of a segment. */
function nearestSpot(stretches, target) {
  let nearest = { meters: Infinity };
  for (const { points, stateCode } of stretches) {
    for (let index = 1; index < points.length; index += 1) {
      const from = points[index - 1];
      const to = points[index];
      const share = shareNearest(from, to, target);
      const meters = metersFromShare(from, to, share, target);
      if (meters < nearest.meters) nearest = { meters, from, to, share, stateCode };
    }
  }
  return nearest;
}

/** The next stretch for either end of the road: the nearest, or at a fork the longest. */
function nextJoin(main, waiting, lengths) {
  let best = { cost: Infinity };
  tipsOf(main).forEach((tip, atEnd, tips) => {
    for (const stretch of waiting) {
      const isFirstNearer =
        metersBetween(tip, firstOf(stretch)) <= metersBetween(tip, lastOf(stretch));
      const near = isFirstNearer ? firstOf(stretch) : lastOf(stretch);
      const gap = metersBetween(tip, near);
      const cost = gap > FORK_METERS ? gap : gap - lengths.get(stretch);
      if (cost >= best.cost) continue;
      const far = isFirstNearer ? lastOf(stretch) : firstOf(stretch);
      const isBackwards = isFirstNearer !== Boolean(atEnd);
      best = { cost, gap, stretch, near, far, tip, otherTip: tips[1 - atEnd], atEnd, isBackwards };
    }
  });
  return best;
}

/** Whether a stretch lies beside the road, or comes back to it without closing a loop. */
function isBranch(main, { near, far, tip, otherTip, gap }) {
  const reach = metersBetween(far, tip);
  if (reach < FORK_METERS || metersBetween(far, otherTip) * SIDEWAYS < reach) return false;
  const fromSide = nearestSpot(main, far).meters;
  const startsBeside = gap > FORK_METERS && nearestSpot(main, near).meters * SIDEWAYS < gap;
  // One that overlaps the road's end a little, and then goes far beyond it, is still the road.
  const goesBeyond = fromSide * SIDEWAYS >= reach && gap * SIDEWAYS ** 2 < reach;
  return fromSide < FORK_METERS || (startsBeside && !goesBeyond);
}

/** Grows the longest stretch at both ends, until the gaps are too long. */
function growMain(stretches, longestGap) {
  const lengths = new Map(stretches.map((stretch) => [stretch, lengthOf(stretch.points)]));
  const main = [maxBy(stretches, (stretch) => lengths.get(stretch))];
  const waiting = new Set(stretches.filter((stretch) => stretch !== main[0]));
  const aside = [];

  while (waiting.size > 0) {
    const join = nextJoin(main, waiting, lengths);
    const { stretch, gap, atEnd, isBackwards } = join;
    if (gap > longestGap) break;
    waiting.delete(stretch);
    if (isBranch(main, join)) aside.push(stretch);
    else main[atEnd ? 'push' : 'unshift'](isBackwards ? reversed(stretch) : stretch);
  }
  return { main, others: [...aside, ...waiting] };
}

/**
 * Puts the stretches that share a number in order, as one part or as several that are more than
 * `longestGap` apart. A part has its `main` stretches, each pointing onwards, and its `branches`:
 * spurs and second carriageways, whose two ends are `beside` two spots of the main road.
 */
export function orderStretches(stretches, longestGap) {
  if (stretches.length === 0) return [];
  const { main, others } = growMain(stretches, longestGap);
  const [branches, elsewhere] = [[], []];
  for (const stretch of others) {
    const spots = [firstOf(stretch), lastOf(stretch)].map((end) => nearestSpot(main, end));
    if (spots.every(({ meters }) => meters > FURTHEST_BRANCH_METERS)) elsewhere.push(stretch);
    else branches.push({ ...stretch, beside: spots });
  }
  return [{ main, branches }, ...orderStretches(elsewhere, longestGap)];
}
