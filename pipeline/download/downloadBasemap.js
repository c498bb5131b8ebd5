import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { attempt } from 'es-toolkit';
import { BASEMAP_FOLDER } from '../basemap/basemapFiles.js';
import { parseShapefile, unzipParts } from '../basemap/readFeatures.js';
import { replaceFile } from '../replaceFile.js';
import { UNFINISHED_DOWNLOAD } from '../source/sourceFiles.js';

const CENSUS = 'https://www2.census.gov/geo/tiger';
const COUNTRY_FILES = [
  `${CENSUS}/GENZ2024/shp/cb_2024_us_state_500k.zip`,
  'https://naciscdn.org/naturalearth/10m/cultural/ne_10m_roads_north_america.zip',
];
const COUNTY_FOLDERS = [`${CENSUS}/TIGER2025/ROADS/`, `${CENSUS}/TIGER2025/AREAWATER/`];

/** Counties change their codes, as Connecticut's all did, so the folder's own index is the list. */
const filesIn = (folder) => (page) => {
  const names = new Set(String(page).match(/tl_\d{4}_\d{5}_(?:roads|areawater)\.zip/g));
  if (names.size === 0) throw new Error("the page lists no county's file");
  return [...names].map((name) => folder + name);
};

async function checkShapefile(bytes) {
  await parseShapefile(bytes, 'the reply');
  return bytes;
}

const isWhole = (file) => existsSync(file) && !attempt(() => unzipParts(readFileSync(file)))[0];

/**
 * Fetches the shores and highways, and with `streets` every county's files, and gives
 * `moveIntoPlace()`. An edition never changes, so a whole file from an earlier run is kept.
 */
export async function downloadBasemap(sourceDir, { fetchChecked, progress, streets }) {
  const dir = join(sourceDir, BASEMAP_FOLDER);
  // Apart from the register's own parts: a run without `streets` must not throw away hours of them.
  const partsDir = join(dir, UNFINISHED_DOWNLOAD);
  mkdirSync(partsDir, { recursive: true });

  const urls = [...COUNTRY_FILES];
  for (const folder of streets ? COUNTY_FOLDERS : []) {
    urls.push(...(await fetchChecked(folder, filesIn(folder))));
  }

  const arrived = [];
  progress.start(urls.length, 0, { subject: 'Basemap', things: 'files' });
  try {
    for (const url of urls) {
      const name = basename(url);
      if (!isWhole(join(dir, name))) {
        const part = join(partsDir, name);
        if (!isWhole(part)) replaceFile(part, await fetchChecked(url, checkShapefile));
        arrived.push(name);
      }
      progress.increment();
    }
  } finally {
    progress.stop();
  }

  return {
    moveIntoPlace() {
      for (const name of arrived) renameSync(join(partsDir, name), join(dir, name));
      if (readdirSync(partsDir).length === 0) rmdirSync(partsDir);
    },
  };
}
