import { countOf } from '../../src/utils/format.js';
import { writeDatabase } from '../writeDatabase.js';
import { findBasemapFiles } from './basemapFiles.js';
import { COUNTY_CACHE, createCountyReader } from './countyCache.js';
import { cutCountry } from './cutCountry.js';
import { indexSeeds } from './patches.js';
import { projectLine } from './projection.js';
import { readShores } from './readShores.js';
import { createTileStore } from './tileStore.js';
import { writeNames } from './writeNames.js';

// Small pages would be left a sixth empty by rows the size of tiles.
const TILE_PAGES = { pageBytes: 16_384 };

/** Reads one county at a time into `tiles`, and sums up what they cover. */
async function surveyCounties(counties, { readCounty, tiles, landIndex }) {
  const [streetCells, waterTiles] = [new Set(), new Set()];
  const surveyed = {
    boxes: [],
    waterBoxes: [],
    waters: [],
    islands: [],
    streetEnds: [],
    streetCells,
    waterTiles,
    kept: 0,
  };
  for (const county of counties) {
    const cut = await readCounty(county);
    tiles.add(cut.pieces);
    if (cut.box) surveyed.boxes.push(cut.box);
    if (cut.waterBox) surveyed.waterBoxes.push(cut.waterBox);
    if (cut.wasKept) surveyed.kept += 1;
    surveyed.waters.push(...cut.names);
    surveyed.islands.push(
      ...cut.islands.filter((ring) => landIndex && !ring.some(landIndex.holds)),
    );
    cut.streetEnds.forEach((end) => surveyed.streetEnds.push(end));
    cut.streetCells.forEach((cell) => streetCells.add(cell));
    cut.waterTiles.forEach((tile) => waterTiles.add(tile));
  }
  return surveyed;
}

function describeGround({ shores, counties }, highways, kept) {
  const withStreets = countOf(counties.filter(({ roads }) => roads).length, 'county', 'counties');
  const parts = [
    shores ? 'true shores' : 'rough shores',
    countOf(highways.length, 'stretch of highway', 'stretches of highway'),
    `streets in ${withStreets}${kept > 0 ? ` (${kept} kept from an earlier build)` : ''}`,
  ];
  return `Ground: ${parts.join(', ')}`;
}

/** The bytes of the database that holds everything drawn under the pins, and its report. */
export async function buildGround({ sourceDir, places, highways }, cacheDir = COUNTY_CACHE) {
  const files = findBasemapFiles(sourceDir);
  const shores = await readShores(files.shores);
  const projected = highways.map((highway) => ({ ...highway, line: projectLine(highway.line) }));
  const tiles = createTileStore();
  try {
    const readCounty = createCountyReader(indexSeeds(places), cacheDir);
    const surveyed = await surveyCounties(files.counties, {
      readCounty,
      tiles,
      landIndex: shores.landIndex,
    });
    tiles.add(cutCountry({ places, shores, highways: projected, surveyed }));
    return writeDatabase((database) => {
      tiles.writeTo(database);
      const { stateRings } = shores;
      writeNames(database, { places, highways: projected, waters: surveyed.waters, stateRings });
      database.exec(`CREATE TABLE Ground AS SELECT ${Boolean(shores.land)} AS hasTrueShores`);
      return [describeGround(files, highways, surveyed.kept)];
    }, TILE_PAGES);
  } finally {
    tiles.close();
  }
}
