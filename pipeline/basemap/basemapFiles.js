import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** The folder, inside a source folder, that holds the map files under their publishers' names. */
export const BASEMAP_FOLDER = 'basemap';

const SHORES = /^cb_\d{4}_us_state_500k\.(?:zip|geojson)$/i;
const HIGHWAYS = /^ne_10m_roads_north_america\.(?:zip|geojson)$/i;
const COUNTY = /^tl_\d{4}_(\d{5})_(roads|areawater)\.(?:zip|geojson)$/i;

/**
 * A source folder's map files: `{ shores, highways, counties: [{ code, roads, areawater }] }`.
 * Any may be missing. Of two editions of one file, the later is taken.
 */
export function findBasemapFiles(sourceDir) {
  const dir = join(sourceDir, BASEMAP_FOLDER);
  const files = {};
  const counties = new Map();
  for (const name of existsSync(dir) ? readdirSync(dir).sort() : []) {
    const file = join(dir, name);
    const [, code, kind] = COUNTY.exec(name) ?? [];
    if (code) counties.set(code, { code, ...counties.get(code), [kind.toLowerCase()]: file });
    if (SHORES.test(name)) files.shores = file;
    if (HIGHWAYS.test(name)) files.highways = file;
  }
  return { ...files, counties: [...counties.values()] };
}
