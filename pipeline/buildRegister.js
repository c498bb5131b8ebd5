import { mkdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { formatBytes } from '../src/utils/format.js';
import { InputError } from './InputError.js';
import { writeMapTables } from './map/writeMapTables.js';
import { assemblePlaces } from './places/assemblePlaces.js';
import { writeSearchIndex } from './search/writeSearchIndex.js';
import { readSource } from './source/readSource.js';
import { writeSurveys } from './surveys/writeSurveys.js';
import { writeAbout } from './tables/writeAbout.js';
import { writePlaces } from './tables/writePlaces.js';

// Each takes `(database, source)` and may return lines for the build's report.
const WRITERS = [writePlaces, writeAbout, writeSearchIndex, writeMapTables, writeSurveys];

async function loadSource(sourceDir) {
  const { snapshot, ...records } = await readSource(sourceDir);
  const { places, reasons, withheldRows } = assemblePlaces(records);
  if (places.length === 0) {
    throw new InputError(`The sheet in ${sourceDir} has no listed place in a state or territory.`);
  }
  return { sourceDir, snapshot, places, reasons, withheldRows };
}

/** Builds beside `outFile` and renames at the end, so a failure leaves the old database as it was. */
export async function buildRegister(sourceDir, outFile) {
  if (statSync(outFile, { throwIfNoEntry: false })?.isFile() === false) {
    throw new InputError(`${outFile} is not a file.`);
  }
  const source = await loadSource(sourceDir);
  const draftFile = `${outFile}.${process.pid}.draft`;
  mkdirSync(dirname(outFile), { recursive: true });
  writeFileSync(draftFile, '');
  const database = new Database(draftFile);
  try {
    database.pragma('synchronous = OFF');
    const report = database.transaction(() => WRITERS.map((write) => write(database, source)))();
    database.exec('ANALYZE; VACUUM');
    database.close();
    renameSync(draftFile, outFile);
    const written = `Wrote ${outFile} (${formatBytes(statSync(outFile).size)})`;
    return [...report.filter(Boolean), written].join('\n');
  } finally {
    database.close();
    rmSync(draftFile, { force: true });
  }
}
