import { boxesTouch } from '../../src/domain/ground/plane.js';
import { toRoadTag } from '../../src/domain/ground/routes.js';
import { HIGHWAY_LAYERS, underStreets } from '../../src/domain/ground/sheets.js';
import { boxOfPoints } from '../../src/domain/map/mercator.js';
import { STREET_TILES } from './countyWater.js';
import { createCutter, unnamed } from './cutTiles.js';
import { listedIslands } from './islands.js';
import { indexLand } from './land.js';
import { PATCH_GRID } from './patches.js';
import { readAtlases } from './readAtlases.js';
import { findEstuaries, sortLakes } from './roughWater.js';

// Multiples of the usual tolerance. The finest highways are then true to about 40 m.
const COARSENESS = { abroad: 2, land: 1.3, islands: 0.3, finest: 2, coarser: 2.4 };

function addHighways(cutter, highways, { boxes, streetCells }) {
  const at = (levels) => ({ levels, coarseness: COARSENESS[levels] });
  for (const { roads, stateCode, rank, line } of highways) {
    const layer = HIGHWAY_LAYERS[rank - 1];
    const name = toRoadTag({ roads, stateCode });
    const box = boxOfPoints(line);
    const { inside, outside } = boxes.some((each) => boxesTouch(each, box))
      ? PATCH_GRID.split(line, streetCells)
      : { inside: [], outside: [line] };
    const named = (stretches) => stretches.map((stretch) => ({ line: stretch, name }));
    cutter.add(layer, named(outside), at('finest'));
    cutter.add(underStreets(layer), named(inside), at('finest'));
    cutter.add(layer, named([line]), at('coarser'));
  }
}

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
 * `{ boxes, waterBoxes, islands, streetCells, waterTiles }`.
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
  add('land', shores.land ?? atlas.land, { coarseness: COARSENESS.land });
  add('land', islands, { coarseness: COARSENESS.islands });
  add('roughWater', lakes.home);
  add('borders', shores.borders);
  if (shores.land) {
    add('land', atlas.minorIslands, { coarseness: COARSENESS.islands });
    add('abroad', atlas.seam, { coarseness: 0 });
    const estuaries = findEstuaries({ atlas, shores: shores.land, land, waterBoxes });
    add('roughWater', estuaries, { coarseness: 0, isWanted: (tileZoom) => tileZoom >= 6 });
  } else {
    // The atlas's countries own their shares of the Great Lakes.
    add('roughWater', lakes.abroad);
  }
  addHighways(cutter, highways, surveyed);
  addBanks(cutter, [land, indexLand(islands)], surveyed.waterTiles);
  return cutter.pieces();
}
