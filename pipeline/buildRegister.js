import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { writeMapTables } from './map/writeMapTables.js';
import { assemblePlaces } from './places/assemblePlaces.js';
import { writeSearchIndex } from './search/writeSearchIndex.js';
import { writeSurveys } from './surveys/writeSurveys.js';
import { writeAbout } from './tables/writeAbout.js';
import { writePlaces } from './tables/writePlaces.js';

// Each takes `(database, source)` and may return a line for the build's report.
const WRITERS = [writePlaces, writeSearchIndex, writeMapTables, writeSurveys, writeAbout];

/** Builds beside `outFile` and renames at the end, so a failure leaves the old database as it was. */
export async function buildRegister(sourceDir, outFile) {
  const source = { sourceDir, ...(await assemblePlaces(sourceDir)) };
  const draftFile = `${outFile}.${process.pid}.draft`;
  mkdirSync(dirname(outFile), { recursive: true });
  const database = new Database(draftFile);
  try {
    database.pragma('synchronous = OFF');
    const report = database.transaction(() => WRITERS.map((write) => write(database, source)))();
    database.exec('ANALYZE; VACUUM');
    database.close();
    renameSync(draftFile, outFile);
    return report.filter(Boolean).join('\n');
  } finally {
    database.close();
    rmSync(draftFile, { force: true });
  }
}
