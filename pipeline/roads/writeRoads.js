import { packStops } from '../../src/domain/along/packStops.js';
import { METERS_PER_MILE, numberOf } from '../../src/domain/along/roads.js';
import { countOf } from '../../src/utils/format.js';
import { groupBy, memoize } from '../collections.js';
import { indexPlaces } from './findStops.js';

const SCHEMA = `
  -- A route's share of one state. The rows of one route follow each other in the order of travel.
  CREATE TABLE Road (
    id INTEGER PRIMARY KEY,
    number TEXT NOT NULL,
    road TEXT NOT NULL,
    stateCode TEXT NOT NULL,
    part INTEGER NOT NULL,   -- tells apart unconnected roads that have one name
    miles INTEGER NOT NULL,
    guessedMiles INTEGER NOT NULL,
    count INTEGER NOT NULL,
    stops BLOB NOT NULL      -- see packStops.js; a state's places are indexed in rank order
  );
  CREATE INDEX RoadByNumber ON Road (number);
`;

const toMiles = (meters) => Math.round(meters / METERS_PER_MILE);

/** The places within five miles of each route in each state. docs/browse.md gives the method. */
export function writeRoads(database, { places, roads }) {
  database.exec(SCHEMA);
  const insert = database.prepare('INSERT INTO Road VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?)');
  const placesByState = groupBy(places, ({ stateCode }) => stateCode);
  const stopFinderIn = memoize((stateCode) => indexPlaces(placesByState.get(stateCode) ?? []));

  for (const { road, stateCode, part, meters, guessedMeters, stretches } of roads) {
    const [miles, guessedMiles] = [meters, guessedMeters].map(toMiles);
    const stops = stopFinderIn(stateCode)(stretches).map(({ index, along, off, isGuess }) => ({
      index,
      mile: toMiles(along),
      tenthsOff: toMiles(off * 10),
      // A guess of a few blocks makes no difference to what is along the road.
      isGuess: isGuess && guessedMiles > 0,
    }));
    const packed = packStops(stops, placesByState.get(stateCode)?.length);
    insert.run(numberOf(road), road, stateCode, part, miles, guessedMiles, stops.length, packed);
  }
  return roads.length > 0
    ? `${countOf(roads.length, 'road')} to follow, counted state by state`
    : null;
}
