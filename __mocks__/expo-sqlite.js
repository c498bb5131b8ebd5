// expo-sqlite's interface over real SQLite.
import Database from 'better-sqlite3';
import { Directory, File, Paths } from 'expo-file-system';

/** For tests: where a database opened with no folder lives. */
export function defaultDatabaseFile(name) {
  const folder = new Directory(Paths.document, 'SQLite');
  folder.create({ idempotent: true });
  return new File(folder, name);
}

export async function openDatabaseAsync(name, _options, folder) {
  const database = new Database((folder ? new File(folder, name) : defaultDatabaseFile(name)).path);
  database.pragma('busy_timeout = 0');
  return {
    execAsync: async (sql) => void database.exec(sql),
    getAllAsync: async (sql, params = []) => database.prepare(sql).all(params),
    getFirstAsync: async (sql, params = []) => database.prepare(sql).get(params) ?? null,
    async runAsync(sql, params = []) {
      const { changes, lastInsertRowid } = database.prepare(sql).run(params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    prepareSync(sql) {
      const statement = database.prepare(sql);
      return {
        executeSync: (params) => ({ getAllSync: () => statement.all(params) }),
        finalizeSync: () => {},
      };
    },
    closeAsync: async () => void database.close(),
  };
}
