// A short way through many stops, in straight lines: go to the nearest stop each time, then undo
// crossings and detours (2-opt). A route is an array of points whose first, the start, never moves.
import { distanceMeters, toRadians } from '../../utils/geo.js';

// A short list can afford to try every stop as its first.
const MOST_COMPARISONS = 30_000;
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

/**
 * Joins a point to a nearer one than the one after it (`side` 1) or before it (-1), if that shortens
 * the route. Gives the points whose legs changed.
 */
function shortenAt(route, sorted, point, side) {
  const neighbour = route[point.at + side];
  const leg = gap(point, neighbour);
  for (const step of [-1, 1]) {
    for (let index = point.rank + step; sorted[index]; index += step) {
      const other = sorted[index];
      if (Math.abs(other.z - point.z) >= leg) break;
      const saved = leg - gap(point, other);
      if (saved <= 0 || other.at + side < 0) continue;
      const beyond = route[other.at + side];
      if (saved + gap(other, beyond) - gap(neighbour, beyond) > LEAST_GAIN) {
        const [low, high] = [Math.min(point.at, other.at), Math.max(point.at, other.at)];
        if (side > 0) reverse(route, low + 1, high);
        else reverse(route, low, high - 1);
        return [point, neighbour, other, beyond].filter(Boolean);
      }
    }
  }
  return null;
}

function uncrossed(route) {
  const sorted = byLatitude(route);
  route.forEach((point, at) => (point.at = at));
  sorted.forEach((point, rank) => (point.rank = rank));
  const waiting = new Set(route);
  for (const point of waiting) {
    waiting.delete(point);
    const changed = shortenAt(route, sorted, point, 1) ?? shortenAt(route, sorted, point, -1);
    changed?.forEach((each) => waiting.add(each));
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
    .map((first) => uncrossed(nearestFirst(start, first, sorted)))
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  const way = shortest.map(({ place }) => place);
  const legs = way.slice(1).map((place, index) => distanceMeters(way[index], place));
  return { places: way.slice(1), meters: legs.reduce((sum, leg) => sum + leg, 0) };
}
