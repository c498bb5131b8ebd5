import Database from 'better-sqlite3';

/**
 * The `bytes` of the database that `write` fills, and the lines of `report` that it returns.
 * In memory, no index outgrows the page cache.
 */
export function writeDatabase(write, { pageBytes = 4096 } = {}) {
  const database = new Database(':memory:');
  try {
    database.pragma(`page_size = ${pageBytes}`);
    const report = database.transaction(() => write(database))();
    database.exec('ANALYZE; VACUUM');
    return { bytes: database.serialize(), report: report.filter(Boolean) };
  } finally {
    database.close();
  }
}
