import { partition } from 'es-toolkit';
import { gridOf } from './cells.js';
import { dissolve } from './dissolve.js';
import { indexLand, isSurveyed } from './land.js';
import { ringOfBox } from './projection.js';
import { soften } from './readAtlases.js';

// The Census Bureau's outlines count lakes and tidal rivers as land. Where no county's water file
// says better, Natural Earth's rough ones stand in.

const GRID = gridOf(14);
// In cells of about 2 km. Nearer to the true shore than `DEEP`, a rough one is only its error.
const DEEP = 2;
const SPREAD = 3;

/** Each lake's rings, as `{ home, abroad }`. One that lies mostly off the country's land is abroad. */
export function sortLakes(lakes, land, waterBoxes) {
  const isHome = ([outer]) => outer.filter(land.holds).length > 0.8 * outer.length;
  const [home, abroad] = partition(lakes, isHome);
  return {
    home: home.filter(([outer]) => !isSurveyed(outer, waterBoxes)).flat(),
    abroad: abroad.flat(),
  };
}

/**
 * Rings that fill the arms of the sea that the atlas has and the true shores leave out: `all` of
 * them, and the `unsurveyed` part that no county's water file covers.
 */
export function findEstuaries({ atlas, shores, land, waterBoxes }) {
  const frontier = GRID.crossedBy(atlas.frontier);
  const trueShore = GRID.crossedBy(shores);
  const isInland = (cell) =>
    !GRID.around(cell, DEEP).some((near) => trueShore.has(near) || frontier.has(near)) &&
    land.holds(GRID.boxOf(cell));
  const inland = [...GRID.crossedBy(atlas.land)].filter(isInland);
  const cells = new Set(inland.flatMap((cell) => GRID.around(cell, SPREAD)));

  const roughLand = indexLand(atlas.land.map(soften));
  const pieces = [...cells]
    .filter((cell) => !frontier.has(cell))
    .map(GRID.boxOf)
    .map((box) => [ringOfBox(box), ...roughLand.within(box, 0).map((dry) => [...dry].reverse())]);
  const unsurveyed = pieces.filter(([square]) => !isSurveyed(square, waterBoxes));
  return { all: dissolve(pieces.flat()), unsurveyed: dissolve(unsurveyed.flat()) };
}
