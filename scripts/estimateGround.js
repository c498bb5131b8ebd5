// node scripts/estimateGround.js SOURCE_DIR
// Estimates the size of a build with every county's streets from the few counties that a source
// folder has. docs/ground.md gives the method.
import { statSync } from 'node:fs';
import { groupBy, sumBy } from 'es-toolkit';
import { findBasemapFiles } from '../pipeline/basemap/basemapFiles.js';
import { cutCounty } from '../pipeline/basemap/cutCounty.js';
import { groundFileOf } from '../pipeline/basemap/groundFile.js';
import { indexSeeds, PATCH_GRID, patchCells } from '../pipeline/basemap/patches.js';
import { ringOfBox, unitsPerMeter } from '../pipeline/basemap/projection.js';
import { readFeatures } from '../pipeline/basemap/readFeatures.js';
import { openRegisterFile } from '../pipeline/openRegisterFile.js';
import { pathsToHex } from '../src/domain/ground/tilePaths.js';
import { WORLD } from '../src/domain/map/mercator.js';
import { formatBytes, formatCount } from '../src/utils/format.js';
import { ensureBuilt } from './lib/ensureBuilt.js';
import { fromRoot } from './lib/paths.js';

const EVERYWHERE = [0, 0, WORLD, WORLD];
// Roughly the country's inland water, without the Great Lakes and the sea.
const INLAND_WATER_KM2 = 222_000;
// A county with this many places is taken for a city, and a town with this many is priced as one.
const CITY_PLACES = 100;
const BIG_TOWN_PLACES = 10;
// A tile's row and its share of unfilled pages.
const ROW_BYTES = 25;
const PAGE_FACTOR = 1.1;

const squareKilometers = (cells) =>
  sumBy([...cells], (cell) => (PATCH_GRID.side / unitsPerMeter(PATCH_GRID.boxOf(cell)[1])) ** 2) /
  1e6;

function bytesOf(pieces) {
  const content = sumBy(pieces, ({ path, names }) => pathsToHex([path]).length / 2 + names.length);
  return PAGE_FACTOR * (content + ROW_BYTES * new Set(pieces.map(({ id }) => id)).size);
}

/** Cuts a county as if all of it lay in a patch, which is a far larger sample than its own pins give. */
async function measureCounty(county, seedsNear) {
  const wholeCounty = (box) => [{ pin: box.slice(0, 2), rings: [ringOfBox(box)] }];
  const { box, pieces, streetCells } = await cutCounty(county, wholeCounty);
  const waters = county.areawater ? await readFeatures(county.areawater) : [];
  const isCity = seedsNear(box).length >= CITY_PLACES;
  // In the country a cell with no road counts too, as it does in a patch. A city's are its sea.
  const land = new Set(streetCells.flatMap((cell) => PATCH_GRID.around(cell, isCity ? 0 : 1)));
  return {
    isCity,
    area: squareKilometers(land),
    streetBytes: bytesOf(pieces.filter(({ sheet }) => sheet === 'streets')),
    waterArea: sumBy(waters, ({ properties }) => properties.AWATER ?? 0) / 1e6,
    waterBytes: bytesOf(pieces.filter(({ layer }) => layer === 'broadWater')),
  };
}

const [sourceDir] = process.argv.slice(2);
const { counties } = findBasemapFiles(sourceDir ?? '');
if (counties.length === 0) {
  console.error('Name a source folder that has the streets of a city and of a rural county.');
  process.exit(1);
}

const registerFile = fromRoot('.cache/registers/estimate/register.db');
ensureBuilt(sourceDir, registerFile);
const places = openRegisterFile(registerFile)
  .all('SELECT lat, lon, boundary, isVicinity, city, state FROM Place')
  .map((place) => ({ ...place, boundary: JSON.parse(place.boundary) }));
const seedsNear = indexSeeds(places);

const measured = [];
for (const county of counties) measured.push(await measureCounty(county, seedsNear));
const rate = (sample, bytes, area) =>
  sumBy(sample, (each) => each[bytes]) / sumBy(sample, (each) => each[area]);
const streetRate = (isCity) =>
  rate(
    measured.filter((county) => county.isCity === isCity),
    'streetBytes',
    'area',
  );

const pinsInTowns = places
  .filter(({ city, isVicinity }) => city && !isVicinity)
  .map((place) => ({ ...place, boundary: null }));
const pinsInCities = Object.values(groupBy(pinsInTowns, ({ city, state }) => `${city} ${state}`))
  .filter((town) => town.length >= BIG_TOWN_PLACES)
  .flat();
const [inCities, inTowns, inAll] = [pinsInCities, pinsInTowns, places].map((seeds) =>
  squareKilometers(patchCells(indexSeeds(seeds)(EVERYWHERE), EVERYWHERE)),
);

const [cityRate, ruralRate] = [streetRate(true), streetRate(false)];
const parts = [
  ['Patches in large towns', inCities, cityRate],
  ['Patches in small towns', inTowns - inCities, (cityRate + ruralRate) / 2],
  ['Other patches', inAll - inTowns, ruralRate],
  ['Lakes and wide rivers', INLAND_WATER_KM2, rate(measured, 'waterBytes', 'waterArea')],
];
const built = statSync(registerFile).size + statSync(groundFileOf(registerFile)).size;
console.log(`Both databases as built: ${formatBytes(built)}`);
for (const [title, area, bytes] of parts) {
  const size = formatBytes(area * bytes);
  console.log(
    `${title}: ${formatCount(Math.round(area))} km² at ${Math.round(bytes)} bytes = ${size}`,
  );
}
const total = built + sumBy(parts, ([, area, bytes]) => area * bytes);
const atWorst = total + ((inTowns - inCities) * (cityRate - ruralRate)) / 2;
console.log(`The whole nation: ${formatBytes(total)}`);
console.log(`If every small town were as dense as a city: ${formatBytes(atWorst)}`);
