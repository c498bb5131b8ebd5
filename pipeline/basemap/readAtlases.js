import { feature, mesh } from 'topojson-client';
import atlases from '../map/atlases.cjs';
import { atBothEnds, projectLine, ringsOf, wound } from './projection.js';

const { census, world, coarseWorld, waters } = atlases;

// ISO 3166 numbers: the United States and its territories, and the countries seen beside them.
const HOME = ['840', '016', '316', '580', '581', '630', '850'];
const NEIGHBOURS = ['124', '484', '044', '092', '192', '214', '332', '882'];
// Midway and Wake are in no Census file.
const MINOR_ISLANDS = '581';
const ANTARCTICA = '010';
// About 1.5 km. The two publishers' borders differ by less, and no sea may show between them.
const SEAM = 55_000;

const shapesOf = (topology, name, isWanted = () => true) =>
  topology.objects[name].geometries
    .filter(isWanted)
    .map((geometry) => ringsOf(feature(topology, geometry).geometry));

const linesOf = (topology, name, ...filter) =>
  mesh(topology, topology.objects[name], ...filter).coordinates.map(projectLine);

/** Cuts each corner (Chaikin's method), so that a coarse shore reads as a curve, not as a survey. */
export function soften(ring) {
  const toward = (from, to) => [0.75 * from[0] + 0.25 * to[0], 0.75 * from[1] + 0.25 * to[1]];
  const cut = ring.slice(1).flatMap((to, at) => [toward(ring[at], to), toward(to, ring[at])]);
  return [...cut, cut[0]];
}

/** A strip of ground along each step of a line. */
const stripsAlong = (line) =>
  line.slice(1).map((to, index) => {
    const from = line[index];
    const reach = SEAM / (Math.hypot(to[0] - from[0], to[1] - from[1]) || 1);
    const [right, down] = [(to[0] - from[0]) * reach, (to[1] - from[1]) * reach];
    const beside = ([x, y], side) => [x + side * down, y - side * right];
    return wound([
      beside(from, 1),
      beside(to, 1),
      beside(to, -1),
      beside(from, -1),
      beside(from, 1),
    ]);
  });

const isHome = ({ id }) => HOME.includes(id);
const isNeighbour = ({ id }) => NEIGHBOURS.includes(id);
const isFarAway = (country) =>
  !isHome(country) && !isNeighbour(country) && country.id !== ANTARCTICA;
const isCountyLine = (a, b) => a !== b && a.id.slice(0, 2) === b.id.slice(0, 2);

/** What the installed atlases give, as projected lines and rings. It is good to about a kilometre. */
export function readAtlases() {
  const frontier = linesOf(world, 'countries', (a, b) => isHome(a) !== isHome(b));
  return {
    abroad: [
      ...shapesOf(world, 'countries', isNeighbour).flat(),
      ...shapesOf(coarseWorld, 'countries', isFarAway).flat().flatMap(atBothEnds),
    ],
    frontier,
    seam: frontier.flatMap(stripsAlong),
    land: shapesOf(world, 'countries', isHome).flat(),
    minorIslands: shapesOf(world, 'countries', ({ id }) => id === MINOR_ISLANDS).flat(),
    counties: linesOf(census, 'counties', isCountyLine),
    rivers: linesOf(waters, 'rivers'),
    lakes: shapesOf(waters, 'lakes')
      .filter((rings) => rings.length > 0)
      .map((rings) => rings.map(soften).map(soften)),
  };
}
