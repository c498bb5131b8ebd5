import { decodePath } from '../../../domain/map/paths.js';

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

/** The `{ stateCode, box }` of those of these states and territories that the map has. */
export function findRegionBoxes(register, stateCodes) {
  const sql = `
    SELECT stateCode, minX, minY, maxX, maxY
    FROM json_each(?) CROSS JOIN MapState ON stateCode = value`;
  return register
    .all(sql, [JSON.stringify(stateCodes)])
    .map(({ stateCode, minX, minY, maxX, maxY }) => ({ stateCode, box: [minX, minY, maxX, maxY] }));
}
