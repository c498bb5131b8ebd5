import { buildRegister } from './buildRegister.js';
import { inThread } from './inThread.js';

const BASEMAP_IN_THREADS = {
  readHighways: (sourceDir) => inThread('./basemap/readHighways.js', 'readHighways', sourceDir),
  buildGround: ({ sourceDir, places, highways }, cacheDir) =>
    inThread('./basemap/buildGround.js', 'buildGround', { sourceDir, places, highways }, cacheDir),
};

/** Builds as `buildRegister` does, with the basemap read and cut on another core meanwhile. */
export const buildInThreads = (sourceDir, outFile) =>
  buildRegister(sourceDir, outFile, { basemap: BASEMAP_IN_THREADS });
