import { minBy } from 'es-toolkit';
import TinyQueue from 'tinyqueue';
import { findJunctions } from './junctions.js';
import { metersBetween, pointAt } from './lines.js';

const LONGEST_DETOUR = { times: 1.8, plusMeters: 8000 };
// Or a way would cut each corner where two roads come near before they meet.
const OFF_ROAD_COST = 4;
const FARTHEST_FROM_TOWN_METERS = 6000;

function link(a, b) {
  if (a.neighbours.includes(b)) return;
  a.neighbours.push(b);
  b.neighbours.push(a);
}

/** Links each of a highway's nodes to the next, and notes how far `along` the highway it is. */
function linkAlong({ points }, nodes) {
  let [passed, meters] = [0, 0];
  nodes.sort((a, b) => a.at - b.at);
  nodes.forEach((node, index) => {
    for (; passed + 1 <= node.at; passed += 1) {
      meters += metersBetween(points[passed], points[passed + 1]);
    }
    node.along = meters + metersBetween(points[passed], node.point);
    if (index > 0) link(nodes[index - 1], node);
  });
}

/** The legs of the way that ends in a step, one for each highway that it follows. */
function retrace(last) {
  const legs = [];
  for (let step = last; step; step = step.previous) {
    const { node } = step;
    if (legs[0]?.highway === node.highway) legs[0].from = node;
    else legs.unshift({ highway: node.highway, from: node, to: node });
  }
  return legs
    .map((leg) => ({ ...leg, meters: Math.abs(leg.to.along - leg.from.along) }))
    .filter(({ meters }) => meters > 0);
}

/**
 * The cheapest way between two nodes as legs of `{ highway, from, to, meters }`, or null where there
 * is none without a long detour. `costOf(node, next)` prices each metre of a highway, from 1 up.
 */
export function findWay(start, goal, costOf) {
  const longest =
    metersBetween(start.point, goal.point) * LONGEST_DETOUR.times + LONGEST_DETOUR.plusMeters;
  const reached = new Set();
  const queue = new TinyQueue([], (a, b) => a.estimate - b.estimate);
  queue.push({ node: start, meters: 0, cost: 0, previous: null, estimate: 0 });

  while (queue.length > 0) {
    const step = queue.pop();
    const { node } = step;
    if (node === goal) return retrace(step);
    if (reached.has(node)) continue;
    reached.add(node);
    for (const next of node.neighbours) {
      if (reached.has(next)) continue;
      const isTurn = next.highway !== node.highway;
      const stride = isTurn
        ? metersBetween(node.point, next.point)
        : Math.abs(next.along - node.along);
      const left = metersBetween(next.point, goal.point);
      const meters = step.meters + stride;
      const cost = step.cost + stride * (isTurn ? OFF_ROAD_COST : costOf(node, next));
      if (meters + left > longest) continue;
      queue.push({ node: next, meters, cost, previous: step, estimate: cost + left });
    }
  }
  return null;
}

/**
 * Joins highways into a network of nodes. Gives `endAt(highway, point)`, the node at the end of a
 * highway that is nearer to a point, and `townNodes`, one for each town that a highway comes near.
 */
export function connectHighways(highways, towns) {
  const nodesOn = new Map(highways.map((highway) => [highway, []]));
  function nodeAt({ highway, at }) {
    const nodes = nodesOn.get(highway);
    const known = nodes.find((node) => node.at === at);
    if (known) return known;
    nodes.push({ highway, at, point: pointAt(highway.points, at), along: NaN, neighbours: [] });
    return nodes.at(-1);
  }
  const endsOf = (highway) => [0, highway.points.length - 1].map((at) => nodeAt({ highway, at }));

  highways.forEach(endsOf);
  const spotsNear = findJunctions(highways, (spot, other) => link(nodeAt(spot), nodeAt(other)));
  const townNodes = towns
    .map((town) => minBy(spotsNear(town, FARTHEST_FROM_TOWN_METERS), ({ meters }) => meters))
    .filter(Boolean)
    .map(nodeAt);
  nodesOn.forEach((nodes, highway) => linkAlong(highway, nodes));
  const endAt = (highway, point) =>
    minBy(endsOf(highway), (end) => metersBetween(end.point, point));
  return { endAt, townNodes };
}
