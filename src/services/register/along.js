import { unpackStops } from '../../domain/along/packStops.js';
import { readRoad, roadsMeant } from '../../domain/along/readRoad.js';
import { numberOf, roadTitle } from '../../domain/along/roads.js';
import { readSummaries } from './places.js';

const NUMBERED =
  'SELECT id, road, stateCode, part, miles, guessedMiles, count FROM Road WHERE number = ? ORDER BY id';
const STATE_RANKS = `
  SELECT json_group_array(rank) AS ranks FROM (SELECT rank FROM Place WHERE stateCode = ? ORDER BY +rank)`;

const BY_RANKS = 'FROM json_each(?) AS wanted CROSS JOIN Place ON Place.rank = wanted.value';

const titled = (found) => ({ ...found, title: roadTitle(found.road) });

const roadsMatching = (register, wanted) =>
  wanted ? roadsMeant(register.all(NUMBERED, [wanted.number]), wanted).map(titled) : [];

function roadNamed(register, name, stateCode) {
  const exact = register
    .all(NUMBERED, [numberOf(name)])
    .find((found) => found.road === name && found.stateCode === stateCode);
  if (exact) return titled(exact);
  const wanted = readRoad(name);
  return roadsMatching(register, wanted && { ...wanted, stateCodes: [stateCode] })[0];
}

/**
 * The roads that a text such as "us 50 nevada" or "i-80" names, one for each state in the order of
 * travel: `{ road, stateCode, title, miles, count }`. Those with no place along them are left out.
 */
export const findRoads = (register, text) =>
  roadsMatching(register, readRoad(text)).filter(({ count }) => count > 0);

/**
 * One state's share of a road, however its name is spelled, or null. `before` and `after` are the
 * codes of the states that it comes from and goes on to.
 */
export function findRoad(register, name, stateCode) {
  const own = roadNamed(register, name, stateCode);
  if (!own) return null;
  const neighbour = (step) =>
    register.get('SELECT stateCode FROM Road WHERE id = ? AND road = ? AND part = ?', [
      own.id + step,
      own.road,
      own.part,
    ])?.stateCode ?? null;
  return { ...own, before: neighbour(-1), after: neighbour(1) };
}

/**
 * Summaries of a state's places within five miles of a road, from its west or south end, each with
 * its `mile`, its `milesOff` and whether the road there `isGuess`. An unknown road has none.
 */
export function placesAlong(register, name, stateCode) {
  const road = findRoad(register, name, stateCode);
  if (!road) return [];
  const ranks = JSON.parse(register.get(STATE_RANKS, [stateCode]).ranks);
  const packed = register.get('SELECT stops FROM Road WHERE id = ?', [road.id]).stops;
  const stops = unpackStops(packed, road.count, ranks.length);
  const inOrder = JSON.stringify(stops.map(({ index }) => ranks[index]));
  return readSummaries(register, BY_RANKS, [inOrder]).map((place, at) => {
    place.mile = stops[at].mile;
    place.milesOff = stops[at].tenthsOff / 10;
    place.isGuess = stops[at].isGuess;
    return place;
  });
}
