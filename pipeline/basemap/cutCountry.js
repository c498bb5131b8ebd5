import { negate } from 'es-toolkit';
import { STREET_TILES } from './countyWater.js';
import { cutHighways } from './cutHighways.js';
import { createCutter, unnamed } from './cutTiles.js';
import { listedIslands } from './islands.js';
import { indexLand } from './land.js';
import { readAtlases } from './readAtlases.js';
import { findEstuaries, sortLakes } from './roughWater.js';

// Multiples of the usual tolerance.
const COARSENESS = { abroad: 2, land: 1.3, farLand: 0.5, islands: 0.3, estuaries: 0.3 };

// From afar a county's pieces of a river are too small to keep, and a rough shore is true enough.
const isFar = (tileZoom) => tileZoom < 6;

function addBanks(cutter, lands, waterTiles) {
  for (const tile of waterTiles) {
    const rings = lands.flatMap((land) => land.within(STREET_TILES.boxOf(tile)));
    cutter.add('bank', unnamed(rings), {
      isWanted: (_tileZoom, tileX, tileY) => STREET_TILES.cellOf(tileX, tileY) === tile,
    });
  }
}

/**
 * The pieces of tiles that come from no one county. `surveyed` is what the counties have covered:
 * `{ boxes, waterBoxes, islands, streetCells, streetEnds, waterTiles }`.
 */
export function cutCountry({ places, shores, highways, surveyed }) {
  const atlas = readAtlases();
  const { waterBoxes } = surveyed;
  const land = shores.landIndex ?? indexLand(atlas.land);
  const islands = [...surveyed.islands, ...listedIslands(places, land, waterBoxes)];
  const lakes = sortLakes(atlas.lakes, land, waterBoxes);

  const cutter = createCutter();
  const add = (layer, lines, options) => cutter.add(layer, unnamed(lines), options);
  add('abroad', atlas.abroad, { coarseness: COARSENESS.abroad });
  add('lakesAbroad', lakes.abroad);
  add('rivers', atlas.rivers);
  add('counties', atlas.counties);
  // Any coarser, and the banks of a river 8 km wide would meet.
  add('land', shores.land ?? atlas.land, {
    coarseness: COARSENESS.land,
    topCoarseness: COARSENESS.farLand,
  });
  add('land', islands, { coarseness: COARSENESS.islands });
  add('roughWater', lakes.home);
  add('borders', shores.borders);
  if (shores.land) {
    add('land', atlas.minorIslands, { coarseness: COARSENESS.islands });
    add('abroad', atlas.seam, { coarseness: 0 });
    const estuaries = findEstuaries({ atlas, shores: shores.land, land, waterBoxes });
    const coarseness = COARSENESS.estuaries;
    add('roughWater', estuaries.unsurveyed, { coarseness, isWanted: negate(isFar) });
    add('roughWater', estuaries.all, { coarseness, isWanted: isFar });
    add('tidalRivers', estuaries.all, { coarseness, isWanted: isFar });
  } else {
    // The atlas's countries own their shares of the Great Lakes.
    add('roughWater', lakes.abroad);
  }
  cutHighways(cutter, highways, surveyed);
  addBanks(cutter, [land, indexLand(islands)], surveyed.waterTiles);
  return cutter.pieces();
}
