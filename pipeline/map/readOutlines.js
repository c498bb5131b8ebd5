import { feature, mesh } from 'topojson-client';
import { STATE_NAMES } from '../../src/data/states.js';
import { degreesBetween, polygonsOf, wrapDegrees } from '../../src/utils/geo.js';
import { latToUnits, lonToUnits, WORLD } from '../../src/domain/map/mercator.js';
import atlases from './atlases.cjs';

const { census, world, coarseWorld, waters } = atlases;

// ISO 3166 numbers: the United States and its territories, and the countries seen beside them.
const HOME = ['840', '016', '316', '580', '581', '630', '850'];
const NEIGHBOURS = ['124', '484', '044', '092', '192', '214', '332', '882'];
const ANTARCTICA = '010';
const CENSUS_NAMES = {
  MP: 'Commonwealth of the Northern Mariana Islands',
  VI: 'United States Virgin Islands',
};

/** Projects a line without a break; one that crosses Greenwich is given for both ends of the world. */
function projectLine(line) {
  let lon = wrapDegrees(line[0][0]);
  const points = line.map((point) => {
    lon += degreesBetween(lon, point[0]);
    return [lonToUnits(lon), latToUnits(point[1])];
  });
  const outside = points.find(([x]) => x < 0 || x > WORLD);
  if (!outside) return [points];
  return [points, points.map(([x, y]) => [x - Math.sign(outside[0]) * WORLD, y])];
}

function ringsOf(topology, name, isWanted = () => true) {
  return topology.objects[name].geometries
    .filter(isWanted)
    .flatMap((geometry) => polygonsOf(feature(topology, geometry).geometry).flat())
    .flatMap(projectLine);
}

const linesOf = (topology, name, ...filter) =>
  mesh(topology, topology.objects[name], ...filter).coordinates.flatMap(projectLine);

/** Cuts each corner (Chaikin's method), so that a coarse shore reads as a curve, not as a survey. */
function soften(ring) {
  const between = (from, to) => [0.75 * from[0] + 0.25 * to[0], 0.75 * from[1] + 0.25 * to[1]];
  return ring.slice(1).flatMap((to, index) => [between(ring[index], to), between(to, ring[index])]);
}

const isHome = ({ id }) => HOME.includes(id);
const isNeighbour = ({ id }) => NEIGHBOURS.includes(id);
const isFarAway = (country) =>
  !isHome(country) && !isNeighbour(country) && country.id !== ANTARCTICA;
const isCountyLine = (a, b) => a !== b && a.id.slice(0, 2) === b.id.slice(0, 2);

/**
 * The map's layers as projected lines, and each state's rings by postal code. State and county
 * lines are the Census Bureau's. Shores are Natural Earth's, which keep islands such as Manhattan.
 */
export function readOutlines() {
  const layers = {
    abroad: [
      ...ringsOf(world, 'countries', isNeighbour),
      ...ringsOf(coarseWorld, 'countries', isFarAway),
    ],
    land: ringsOf(world, 'countries', isHome),
    counties: linesOf(census, 'counties', isCountyLine),
    rivers: linesOf(waters, 'rivers'),
    lakes: ringsOf(waters, 'lakes').map(soften),
    states: [
      ...linesOf(census, 'states', (a, b) => a !== b),
      ...linesOf(world, 'countries', (a, b) => isHome(a) !== isHome(b)),
    ],
  };

  const states = Object.entries(STATE_NAMES).map(([code, name]) => {
    const isThisState = ({ properties }) => properties.name === (CENSUS_NAMES[code] ?? name);
    return [code, ringsOf(census, 'states', isThisState)];
  });
  return { layers, stateRings: Object.fromEntries(states) };
}
