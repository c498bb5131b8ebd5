import { groupBy } from '../collections.js';

/** What is left of some edges that lie on one line, once those that run opposite ways cancel. */
function netEdges(edges) {
  const axis = edges[0][0][0] === edges[0][1][0] ? 1 : 0;
  const ends = edges
    .flatMap(([from, to]) => [
      { point: from, change: 1 },
      { point: to, change: -1 },
    ])
    .sort((a, b) => a.point[axis] - b.point[axis]);
  let onwards = 0;
  return ends.slice(0, -1).flatMap(({ point, change }, index) => {
    onwards += change;
    const next = ends[index + 1].point;
    if (next[axis] === point[axis]) return [];
    return Array(Math.abs(onwards)).fill(onwards > 0 ? [point, next] : [next, point]);
  });
}

function edgesOf(ring) {
  const points = ring.map((point) => point.map(Math.round));
  return points.map((to, index) => [points.at(index - 1), to]);
}

function gridLineOf([from, to]) {
  if (from[0] === to[0]) return `x ${from[0]}`;
  return from[1] === to[1] ? `y ${from[1]}` : null;
}

/** Rings that were cut along a grid, joined into rings that fill the same area with no seam. */
export function dissolve(rings) {
  const edges = [...groupBy(rings.flatMap(edgesOf), gridLineOf)].flatMap(([line, those]) =>
    line ? netEdges(those) : those,
  );
  const leaving = groupBy(edges, ([from]) => from.join());
  return edges.flatMap(([start]) => {
    const ring = [start];
    for (let edge; (edge = leaving.get(ring.at(-1).join()).pop());) ring.push(edge[1]);
    return ring.length > 3 ? [ring] : [];
  });
}
