import { boxOfPoints } from '../../src/domain/map/mercator.js';
import { groupBy } from '../collections.js';

const SCHEMA = `
  CREATE TABLE MapState (
    stateCode TEXT PRIMARY KEY,
    minX INTEGER NOT NULL,
    minY INTEGER NOT NULL,
    maxX INTEGER NOT NULL,
    maxY INTEGER NOT NULL
  );
`;

/** The box round each state and its places. The Minor Outlying Islands have only places. */
export function writeRegions(database, points, stateRings) {
  database.exec(SCHEMA);
  const insert = database.prepare('INSERT INTO MapState VALUES (?, ?, ?, ?, ?)');
  const pointsByState = groupBy(points, ({ place }) => place.stateCode);
  for (const stateCode of new Set([...Object.keys(stateRings), ...pointsByState.keys()])) {
    const positions = (pointsByState.get(stateCode) ?? []).map(({ x, y }) => [x, y]);
    insert.run(stateCode, ...boxOfPoints([...(stateRings[stateCode] ?? []).flat(), ...positions]));
  }
}
