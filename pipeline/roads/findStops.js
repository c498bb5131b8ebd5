import Flatbush from 'flatbush';
import { REACH_METERS } from '../../src/domain/along/roads.js';
import { boxAround, metersFromShare, shareNearest } from './lines.js';

// Asking the index once for a run of segments is quicker than asking it for each.
const SEGMENTS_PER_SEARCH = 4;

/**
 * Returns `findStops(stretches)` for some places: those within reach, in order along the road, as
 * `{ index, along, off, isGuess }`. Each point of a stretch says how far `along` it is, in metres.
 */
export function indexPlaces(places) {
  const points = places
    .map(({ lon, lat }, index) => ({ index, x: lon, y: lat }))
    .filter(({ y }) => Number.isFinite(y));
  if (points.length === 0) return () => [];
  const tree = new Flatbush(points.length);
  points.forEach(({ x, y }) => tree.add(x, y));
  tree.finish();

  function measureRun(stops, run, isGuess) {
    for (const found of tree.search(...boxAround(run, REACH_METERS))) {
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
        const along = from.along + share * (to.along - from.along);
        stops.set(index, { index, along, off, isGuess });
      }
    }
  }

  return function findStops(stretches) {
    const stops = new Map();
    for (const { points: line, isGuess } of stretches) {
      for (let start = 0; start < line.length - 1; start += SEGMENTS_PER_SEARCH) {
        measureRun(stops, line.slice(start, start + SEGMENTS_PER_SEARCH + 1), isGuess);
      }
    }
    return [...stops.values()].sort((a, b) => a.along - b.along || a.off - b.off);
  };
}
