import { statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { formatBytes } from '../src/utils/format.js';
import { groundFileOf } from './basemap/groundFile.js';
import { startGround } from './basemap/startGround.js';
import { InputError } from './InputError.js';
import { writeMapTables } from './map/writeMapTables.js';
import { assemblePlaces } from './places/assemblePlaces.js';
import { replaceFile } from './replaceFile.js';
import { writeRoads } from './roads/writeRoads.js';
import { writeSearchIndex } from './search/writeSearchIndex.js';
import { readSource } from './source/readSource.js';
import { writeSurveys } from './surveys/writeSurveys.js';
import { writeAbout } from './tables/writeAbout.js';
import { writePlaces } from './tables/writePlaces.js';
import { writeDatabase } from './writeDatabase.js';

// Each takes `(database, source)` and may return lines for the build's report.
const WRITERS = [writePlaces, writeAbout, writeSearchIndex, writeMapTables, writeSurveys];

async function loadSource(sourceDir) {
  const { snapshot, ...records } = await readSource(sourceDir);
  const assembled = assemblePlaces(records);
  if (assembled.places.length === 0) {
    throw new InputError(`The sheet in ${sourceDir} has no listed place in a state or territory.`);
  }
  return { sourceDir, snapshot, ...assembled };
}

/** The roads go in last, so that no other table waits for them to be traced. */
function addRoads([{ bytes, report }, places, roads]) {
  const database = new Database(bytes);
  try {
    const line = database.transaction(() => writeRoads(database, { places, roads }))();
    return { bytes: database.serialize(), report: line ? [...report, line] : report };
  } finally {
    database.close();
  }
}

/**
 * Writes the register to `outFile` and its ground beside it, and resolves to the build's report.
 * A build that fails leaves the old databases as they were.
 */
export async function buildRegister(sourceDir, outFile, { makeGround = startGround } = {}) {
  const groundFile = groundFileOf(outFile);
  for (const file of [outFile, groundFile]) {
    if (statSync(file, { throwIfNoEntry: false })?.isFile() === false) {
      throw new InputError(`${file} is not a file.`);
    }
  }
  const loading = loadSource(sourceDir);
  const places = loading.then((source) => source.places);
  const making = makeGround({ sourceDir, places });
  // Writing holds this thread, so it starts only once the ground has been given the places.
  const tables = Promise.all([loading, places]).then(([source]) =>
    writeDatabase((database) => WRITERS.map((write) => write(database, source))),
  );
  const [ground, register] = await Promise.all([
    making.ground,
    Promise.all([tables, places, making.roads]).then(addRoads),
  ]);
  const save = (file, { bytes }) => {
    replaceFile(file, bytes);
    return `Wrote ${file} (${formatBytes(bytes.length)})`;
  };
  const saved = [save(groundFile, ground), save(outFile, register)];
  return [...register.report, ...ground.report, ...saved].join('\n');
}
