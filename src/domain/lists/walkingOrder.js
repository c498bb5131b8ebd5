// A short way through many stops, in straight lines: go to the nearest stop each time, then undo
// crossings (2-opt) and detours. A route is an array of points whose first, the start, never moves.
import { distanceMeters, toRadians } from '../../utils/geo.js';

// A short list can afford to try every stop as its first.
const MOST_COMPARISONS = 20_000;
// About a millimetre, on a globe of radius 1. Rounding must not pass for a gain.
const LEAST_GAIN = 1e-10;

export const hasPin = (place) => typeof place?.lat === 'number';

/** On a globe, not a flat map, so that neither Alaska nor the date line misleads. */
function toPoint(place) {
  const [lat, lon] = [place.lat, place.lon].map(toRadians);
  const ring = Math.cos(lat);
  return { place, x: ring * Math.cos(lon), y: ring * Math.sin(lon), z: Math.sin(lat) };
}

function gap(from, to) {
  if (!from || !to) return 0;
  const x = from.x - to.x;
  const y = from.y - to.y;
  const z = from.z - to.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** Keeps points from south to north, so that a search for near ones can stop early. */
const byLatitude = (points) => [...points].sort((a, b) => a.z - b.z);

function nearestFirst(start, first, sorted) {
  const left = [...sorted];
  const route = [start];
  for (let next = left.indexOf(first); left.length > 0;) {
    const [here] = left.splice(next, 1);
    route.push(here);
    let least = Infinity;
    const from = next;
    for (const step of [-1, 1]) {
      for (let index = step < 0 ? from - 1 : from; left[index]; index += step) {
        if (Math.abs(left[index].z - here.z) >= least) break;
        const distance = gap(here, left[index]);
        if (distance < least) [least, next] = [distance, index];
      }
    }
  }
  return route;
}

function reverse(route, first, last) {
  route.slice(first, last + 1).forEach((point, offset) => {
    point.at = last - offset;
    route[point.at] = point;
  });
}

/** A point within `radius` of another that `fits`, if there is one. */
function findNear(sorted, point, radius, fits) {
  for (const step of [-1, 1]) {
    for (let index = point.rank + step; sorted[index]; index += step) {
      const other = sorted[index];
      if (Math.abs(other.z - point.z) >= radius) break;
      if (gap(point, other) < radius && fits(other)) return other;
    }
  }
  return null;
}

// The next two shorten the route if they can, and then give the points whose legs changed.

/** Joins a point to a nearer one than the one after it (`side` 1) or before it (-1). */
function uncross(route, sorted, point, side) {
  const neighbour = route[point.at + side];
  const leg = gap(point, neighbour);
  const other = findNear(sorted, point, leg, (near) => {
    const beyond = route[near.at + side];
    const gain = leg + gap(near, beyond) - gap(point, near) - gap(neighbour, beyond);
    return near.at + side >= 0 && gain > LEAST_GAIN;
  });
  if (!other) return null;
  const changed = [point, neighbour, other, route[other.at + side]];
  const [low, high] = [Math.min(point.at, other.at), Math.max(point.at, other.at)];
  if (side > 0) reverse(route, low + 1, high);
  else reverse(route, low, high - 1);
  return changed;
}

/** Moves a stop to where it is less of a detour. */
function reinsert(route, sorted, point) {
  if (point.at === 0) return null;
  const detour = (from, to) => gap(from, point) + gap(point, to) - gap(from, to);
  const [before, after] = [route[point.at - 1], route[point.at + 1]];
  const saved = detour(before, after);
  const fits = (near) => near !== before && saved - detour(near, route[near.at + 1]) > LEAST_GAIN;
  const other = findNear(sorted, point, saved, fits);
  if (!other) return null;
  const changed = [point, before, after, other, route[other.at + 1]];
  route.splice(point.at, 1);
  route.splice(route.indexOf(other) + 1, 0, point);
  route.forEach((each, at) => (each.at = at));
  return changed;
}

function shortened(route) {
  const sorted = byLatitude(route);
  route.forEach((point, at) => (point.at = at));
  sorted.forEach((point, rank) => (point.rank = rank));
  const waiting = new Set(route);
  for (const point of waiting) {
    waiting.delete(point);
    const changed =
      uncross(route, sorted, point, 1) ??
      uncross(route, sorted, point, -1) ??
      reinsert(route, sorted, point);
    changed?.forEach((each) => each && waiting.add(each));
  }
  return route;
}

const lengthOf = (route) => route.reduce((sum, point, at) => sum + gap(route[at - 1], point), 0);

/** The places that have a pin, in a short order from `origin`, and its length in metres. */
export function walkingOrder(origin, places) {
  const start = toPoint(origin);
  const points = places.filter(hasPin).map(toPoint);
  const sorted = byLatitude(points);
  const tries = Math.ceil(MOST_COMPARISONS / points.length ** 2);
  const [shortest = [start]] = points
    .sort((a, b) => gap(start, a) - gap(start, b))
    .slice(0, tries)
    .map((first) => shortened(nearestFirst(start, first, sorted)))
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  const way = shortest.map(({ place }) => place);
  const legs = way.slice(1).map((place, index) => distanceMeters(way[index], place));
  return { places: way.slice(1), meters: legs.reduce((sum, leg) => sum + leg, 0) };
}
