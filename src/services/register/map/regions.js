/** The `{ stateCode, box }` of those of these states and territories that the map has. */
export function findRegionBoxes(register, stateCodes) {
  const sql = `
    SELECT stateCode, minX, minY, maxX, maxY
    FROM json_each(?) CROSS JOIN MapState ON stateCode = value`;
  return register
    .all(sql, [JSON.stringify(stateCodes)])
    .map(({ stateCode, minX, minY, maxX, maxY }) => ({ stateCode, box: [minX, minY, maxX, maxY] }));
}
