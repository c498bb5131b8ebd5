import Flatbush from 'flatbush';
import { REACH_METERS } from '../../src/domain/along/roads.js';
import { metersFromShare, METERS_PER_DEGREE, narrowingAt, shareNearest } from './lines.js';

const REACH_DEGREES = REACH_METERS / METERS_PER_DEGREE;
// Asking the index once for a run of segments is quicker than asking it for each.
const SEGMENTS_PER_SEARCH = 4;

function boxAround(points) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    west = Math.min(west, x);
    south = Math.min(south, y);
    east = Math.max(east, x);
    north = Math.max(north, y);
  }
  const wide = REACH_DEGREES / narrowingAt(Math.max(north, -south) + REACH_DEGREES);
  return [west - wide, south - REACH_DEGREES, east + wide, north + REACH_DEGREES];
}

/**
 * Returns `findStops(stretches)` for some places: those within reach, in order along the road, as
 * `{ index, along, off }`. Each point of a stretch says how far `along` it is, in metres.
 */
export function indexPlaces(places) {
  const points = places
    .map(({ lon, lat }, index) => ({ index, x: lon, y: lat }))
    .filter(({ y }) => Number.isFinite(y));
  if (points.length === 0) return () => [];
  const tree = new Flatbush(points.length);
  points.forEach(({ x, y }) => tree.add(x, y));
  tree.finish();

  function measureRun(stops, run) {
    for (const found of tree.search(...boxAround(run))) {
      const point = points[found];
      const { index } = point;
      let nearest = stops.get(index)?.off ?? REACH_METERS;
      for (let at = 1; at < run.length; at += 1) {
        const from = run[at - 1];
        const to = run[at];
        const share = shareNearest(from, to, point);
        const off = metersFromShare(from, to, share, point);
        if (off >= nearest) continue;
        nearest = off;
        stops.set(index, { index, along: from.along + share * (to.along - from.along), off });
      }
    }
  }

  return function findStops(stretches) {
    const stops = new Map();
    for (const { points: line } of stretches) {
      for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_SEARCH) {
        measureRun(stops, line.slice(start, start + SEGMENTS_PER_SEARCH + 1));
      }
    }
    return [...stops.values()].sort((a, b) => a.along - b.along || a.off - b.off);
  };
}
