import { projectRings } from '../../src/domain/map/mercator.js';
import { isSurveyed } from './land.js';
import { wound } from './projection.js';
import { soften } from './readAtlases.js';

const ISLAND = /\b(?:Island|Islet|Key|Cay|Atoll)\b/i;

/**
 * The state outlines leave out small islands. A county's water has a hole for each, but where there
 * is no such file, a district that is called an island and lies wholly at sea stands in for it.
 */
export const listedIslands = (places, land, waterBoxes) =>
  places
    .filter(({ kind, boundary }) => kind === 'district' && boundary)
    .filter(({ name, address }) => ISLAND.test(`${name} ${address}`))
    .flatMap(({ boundary }) => projectRings(boundary).slice(0, 1))
    .filter((ring) => !ring.some(land.holds) && !isSurveyed(ring, waterBoxes))
    .map((ring) => wound(soften(soften(ring))))
    .filter((ring) => !ring.some(land.holds));
