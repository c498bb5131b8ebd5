import { growBox } from '../../src/domain/ground/plane.js';
import { STREET_LAYERS } from '../../src/domain/ground/sheets.js';
import { boxOfPoints } from '../../src/domain/map/mercator.js';
import { InputError } from '../InputError.js';
import { stateOfCounty } from './counties.js';
import { readRoads, streetEndsAround, streetsIn } from './countyStreets.js';
import {
  islandsIn,
  readWaters,
  STREET_TILES,
  tilesOfCells,
  waterNames,
  watersNear,
} from './countyWater.js';
import { createCutter, unnamed } from './cutTiles.js';
import { PATCH_GRID, patchCells } from './patches.js';
import { readFeatures } from './readFeatures.js';

// A street tile's unit is half a metre, and streets need not be truer than three.
const STREET_COARSENESS = 2.6;
const BROAD_WATER_COARSENESS = 2.5;

async function readCensusFile(file) {
  const features = file ? await readFeatures(file) : [];
  if (features.some(({ properties }) => !('MTFCC' in properties))) {
    throw new InputError(`${file} is not a TIGER/Line file: it has no MTFCC field.`);
  }
  return features;
}

const boxOfLines = (lines) => (lines.length > 0 ? boxOfPoints(lines.flat()) : null);
const linesOfWaters = (waters) => waters.flatMap(({ rings }) => rings);

/**
 * Works out one county's part of the ground, as plain data that can be kept:
 * - `box`, and `waterBox` round its water, each null if there is nothing in it;
 * - `pieces` of tiles, rings of `islands`, `names` of waters, and `streetEnds` for highways to meet;
 * - `streetCells`, the patch cells that have a street, and `waterTiles`, the street tiles with water.
 */
export async function cutCounty({ code, roads: roadsFile, areawater }, seedsNear) {
  const roads = readRoads(await readCensusFile(roadsFile), stateOfCounty(code));
  const waters = readWaters(await readCensusFile(areawater));
  const extent = boxOfLines([...roads.map(({ line }) => line), ...linesOfWaters(waters)]);
  // A tile that a neighbour's pin calls for needs this county's water too.
  const box = extent && growBox(extent, STREET_TILES.side);
  const cells = box ? patchCells(seedsNear(box), box) : new Set();
  const tiles = tilesOfCells(cells);
  const streets = streetsIn(roads, cells);
  const nearWaters = watersNear(waters, cells);

  const cutter = createCutter();
  for (const layer of STREET_LAYERS) {
    const ofLayer = streets.filter((street) => street.layer === layer);
    cutter.add(layer, ofLayer, { coarseness: STREET_COARSENESS });
  }
  const waterTiles = new Set();
  cutter.add('water', unnamed(linesOfWaters(nearWaters)), {
    coarseness: STREET_COARSENESS,
    isWanted(_tileZoom, tileX, tileY) {
      const tile = STREET_TILES.cellOf(tileX, tileY);
      return tiles.has(tile) && waterTiles.add(tile);
    },
  });
  cutter.add('broadWater', unnamed(linesOfWaters(waters.filter(({ isBroad }) => isBroad))), {
    coarseness: BROAD_WATER_COARSENESS,
  });

  return {
    box,
    waterBox: boxOfLines(linesOfWaters(waters)),
    pieces: cutter.pieces(),
    islands: islandsIn(waters),
    names: waterNames(nearWaters, tiles),
    streetCells: [...PATCH_GRID.crossedBy(streets.map(({ line }) => line))].filter((cell) =>
      cells.has(cell),
    ),
    streetEnds: streetEndsAround(roads, cells),
    waterTiles: [...waterTiles],
  };
}
