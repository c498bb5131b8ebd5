import { NO_TOWN_LABEL, STATE_NAMES } from '../../../data/states.js';
import { boxOfBounds, boxOfPoints, project, projectRings } from '../../../utils/map/mercator.js';
import { decodePath } from '../../../utils/map/paths.js';
import { findPlace } from '../places.js';

const TOWN_POSITIONS = `
  SELECT min(lat) AS south, max(lat) AS north,
    min(mod(lon + 360, 360)) AS west, max(mod(lon + 360, 360)) AS east
  FROM Place WHERE stateCode = ? AND city = ? AND lat IS NOT NULL`;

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
  return { title: place.name, box: boxOfPoints([[x, y], ...outline]), refNumber: place.refNumber };
}

function focusOnTown(register, stateCode, town) {
  const city = town === NO_TOWN_LABEL ? '' : town;
  const { west, south, east, north } = register.get(TOWN_POSITIONS, [stateCode, city]);
  const title = `${town}, ${STATE_NAMES[stateCode]}`;
  return south === null
    ? { problem: `The map has no listed place in ${title}` }
    : { title, box: boxOfBounds([west, south, east, north]) };
}

/**
 * Where to open the map for a `place`, a `state`, or a `state` and `town`:
 * `{ title, box, refNumber? }`, or `{ problem }`.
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
