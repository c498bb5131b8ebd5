import { STATE_NAMES } from '../../../data/states.js';
import { boxOfPoints, project, projectRings } from '../../../domain/map/mercator.js';
import { decodePath } from '../../../domain/map/paths.js';
import { findPlace } from '../places.js';
import { findCity } from '../regions.js';
import { zoomWithOwnPin } from './chosen.js';

const TOWN_POSITIONS = `
  SELECT lat, lon FROM Place WHERE stateCode = ? AND city = ? AND lat IS NOT NULL`;
// In a town with many places, this share at each edge is left out: some positions are mistyped.
const STRAYS = 0.02;

/** A state's `box`, which holds its places too, and its `rings`; or null. */
export function findStateShape(register, stateCode) {
  const state = register.get('SELECT * FROM MapState WHERE stateCode = ?', [stateCode]);
  if (!state) return null;
  const { minX, minY, maxX, maxY, outlineUnit } = state;
  const rings = decodePath(state.outline).map((ring) =>
    ring.map(([x, y]) => [minX + x * outlineUnit, minY + y * outlineUnit]),
  );
  return { box: [minX, minY, maxX, maxY], rings };
}

function focusOnPlace(register, refNumber) {
  const place = findPlace(register, refNumber);
  if (!place) return { problem: `No listed place has the number ${refNumber}` };
  if (place.lat === null) return { problem: `${place.name} has no position on the map` };
  const { x, y } = project(place);
  const outline = place.boundary ? projectRings(place.boundary).flat() : [];
  return {
    title: place.name,
    box: boxOfPoints([[x, y], ...outline]),
    refNumber: place.refNumber,
    maxZoom: zoomWithOwnPin(register, place.refNumber, { x, y }),
  };
}

function focusOnTown(register, stateCode, town) {
  const city = findCity(register, stateCode, town);
  const points = register.all(TOWN_POSITIONS, [stateCode, city]).map(project);
  const title = `${city || town}, ${STATE_NAMES[stateCode]}`;
  if (points.length === 0) return { problem: `The map has no listed place in ${title}` };
  const strays = Math.floor(points.length * STRAYS);
  const [xs, ys] = ['x', 'y'].map((axis) => points.map((each) => each[axis]).sort((a, b) => a - b));
  return { title, box: [xs[strays], ys[strays], xs.at(-1 - strays), ys.at(-1 - strays)] };
}

/**
 * Where to open the map for a `place`, a `state`, or a `state` and `town`:
 * `{ title, box, refNumber?, maxZoom? }`, or `{ problem }`.
 */
export function findFocus(register, { place, state, town }) {
  if (place) return focusOnPlace(register, place);
  if (!state) return { problem: 'This link names no place or state to show' };
  const stateCode = state.toUpperCase();
  const shape = findStateShape(register, stateCode);
  if (!shape) return { problem: `The map has no state or territory “${state}”` };
  if (town) return focusOnTown(register, stateCode, town);
  return { title: STATE_NAMES[stateCode], box: shape.box };
}

/** The `{ stateCode, box }` of those of these states and territories that the map has. */
export function findRegionBoxes(register, stateCodes) {
  const sql = `
    SELECT stateCode, minX, minY, maxX, maxY
    FROM json_each(?) CROSS JOIN MapState ON stateCode = value`;
  return register
    .all(sql, [JSON.stringify(stateCodes)])
    .map(({ stateCode, minX, minY, maxX, maxY }) => ({ stateCode, box: [minX, minY, maxX, maxY] }));
}
