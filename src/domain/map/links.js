import { scaleAt } from './mercator.js';
import { MAX_ZOOM, MIN_ZOOM } from './settings.js';

// A link's parameters are text, or lists of text where one is repeated. The app's own may be numbers.

export const FOCUS_PARAMS = [
  'place',
  'list',
  'topic',
  'lat',
  'lon',
  'state',
  'road',
  'county',
  'town',
];
export const AREA_PARAMS = ['box', 'zoom', 'sight', 'middle', 'also'];

// In points. A link to more than this was not made by a map, and would be slow to answer.
const LARGEST_SCREEN = 10000;

/** Those of the named parameters that are given, as text; or else `{ problem }`. */
export function readParams(params = {}, names) {
  const given = names.filter((name) => (params[name] ?? '') !== '');
  const repeated = given.find((name) => new Set([params[name]].flat()).size > 1);
  if (repeated) return { problem: `This link gives “${repeated}” more than once` };
  return Object.fromEntries(given.map((name) => [name, String([params[name]].flat()[0])]));
}

/** Exactly `count` plain numbers with commas between them, or null. */
function readNumbers(text = '', count) {
  const parts = text.split(',');
  const isNumber = (part) => /^\s*[-+]?(\d{1,12}\.?\d*|\.\d+)(e-\d+)?\s*$/.test(part);
  return parts.length === count && parts.every(isNumber) ? parts.map(Number) : null;
}

export function readPosition(params) {
  const [lat, lon] = readNumbers(`${params.lat},${params.lon}`, 2) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function readBox(text) {
  const box = readNumbers(text, 4);
  return box && box[0] <= box[2] && box[1] <= box[3] ? box : null;
}

/** The parameters of the list of an area: a bare box, or a screen of map. */
export function areaLink({ box, zoom, sight, middle, alsoId }) {
  if (!zoom) return { box: box.join() };
  return {
    box: box.join(),
    zoom: String(zoom),
    sight: sight.join(),
    middle: [middle.x, middle.y].map(Math.round).join(),
    ...(alsoId && { also: alsoId }),
  };
}

/** The area that `areaLink` wrote, or null. */
export function readArea(params) {
  const [box, sight] = [params.box, params.sight].map(readBox);
  if (!params.zoom) return box && { box };
  const [zoom] = readNumbers(params.zoom, 1) ?? [];
  const [x, y] = readNumbers(params.middle, 2) ?? [];
  if (!box || !sight || x === undefined || !(zoom >= MIN_ZOOM && zoom <= MAX_ZOOM)) return null;
  const widestSide = Math.max(box[2] - box[0], box[3] - box[1]) * scaleAt(zoom);
  if (widestSide > LARGEST_SCREEN) return null;
  return { box, zoom, sight, middle: { x, y }, alsoId: params.also };
}
