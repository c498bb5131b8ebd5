import { packStops } from '../../src/domain/along/packStops.js';
import { METERS_PER_MILE, numberOf } from '../../src/domain/along/roads.js';
import { countOf } from '../../src/utils/format.js';
import { groupBy, memoize } from '../collections.js';
import { indexPlaces } from './findStops.js';
import { splitByState } from './splitByState.js';
import { traceRoutes } from './traceRoutes.js';

const SCHEMA = `
  -- A route's share of one state. The rows of one route follow each other in the order of travel.
  CREATE TABLE Road (
    id INTEGER PRIMARY KEY,
    number TEXT NOT NULL,
    road TEXT NOT NULL,
    stateCode TEXT NOT NULL,
    part INTEGER NOT NULL,   -- tells apart unconnected roads that have one name
    miles INTEGER NOT NULL,
    count INTEGER NOT NULL,
    stops BLOB NOT NULL      -- see packStops.js; a state's places are indexed in rank order
  );
  CREATE INDEX RoadByNumber ON Road (number);
`;

const toMiles = (meters) => Math.round(meters / METERS_PER_MILE);

/** The places within five miles of each route in each state. docs/browse.md gives the method. */
export function writeRoads(database, { places, highways }) {
  database.exec(SCHEMA);
  const insert = database.prepare('INSERT INTO Road VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)');
  const placesByState = groupBy(places, ({ stateCode }) => stateCode);
  const stopFinderIn = memoize((stateCode) => indexPlaces(placesByState.get(stateCode) ?? []));

  let written = 0;
  for (const route of traceRoutes(highways)) {
    const { road } = route;
    for (const { stateCode, part, meters, stretches } of splitByState(route)) {
      const stops = stopFinderIn(stateCode)(stretches).map(({ index, along, off }) => ({
        index,
        mile: toMiles(along),
        tenthsOff: toMiles(off * 10),
      }));
      const packed = packStops(stops, placesByState.get(stateCode)?.length);
      insert.run(numberOf(road), road, stateCode, part, toMiles(meters), stops.length, packed);
      written += 1;
    }
  }
  return written > 0 ? `${countOf(written, 'road')} to follow, counted state by state` : null;
}
