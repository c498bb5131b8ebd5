import { statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { formatBytes } from '../src/utils/format.js';
import { readHighways } from './basemap/readHighways.js';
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

// Each takes `(database, source)` and may return lines for the build's report.
const WRITERS = [
  writePlaces,
  writeAbout,
  writeSearchIndex,
  writeMapTables,
  writeSurveys,
  writeRoads,
];

async function loadSource(sourceDir) {
  const { snapshot, ...records } = await readSource(sourceDir);
  const { places, reasons, withheldRows } = assemblePlaces(records);
  if (places.length === 0) {
    throw new InputError(`The sheet in ${sourceDir} has no listed place in a state or territory.`);
  }
  const highways = await readHighways(sourceDir);
  return { sourceDir, snapshot, places, reasons, withheldRows, highways };
}

/** The database's bytes and the report's lines. In memory, no index outgrows the page cache. */
function writeDatabase(source) {
  const database = new Database(':memory:');
  try {
    const report = database.transaction(() => WRITERS.map((write) => write(database, source)))();
    database.exec('ANALYZE; VACUUM');
    return { bytes: database.serialize(), report: report.filter(Boolean) };
  } finally {
    database.close();
  }
}

/** Resolves to the build's report. A failure leaves the old database as it was. */
export async function buildRegister(sourceDir, outFile) {
  if (statSync(outFile, { throwIfNoEntry: false })?.isFile() === false) {
    throw new InputError(`${outFile} is not a file.`);
  }
  const { bytes, report } = writeDatabase(await loadSource(sourceDir));
  replaceFile(outFile, bytes);
  return [...report, `Wrote ${outFile} (${formatBytes(bytes.length)})`].join('\n');
}
