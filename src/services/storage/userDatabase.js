import { memoize } from 'es-toolkit/function/memoize';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { connect } from './connectDatabase';
import { BEFORE_VERSION, MIGRATIONS } from './migrations.js';
import { StorageError } from './StorageError.js';

export const USER_DATABASE_NAME = 'user.db';

// On the web, opening never settles if SQLite's worker cannot be fetched.
const OPEN_TIMEOUT_MS = 30_000;

// The first that fits a message of SQLite's, or of the browser's, names the fault.
const FAULTS = {
  otherTab: /NoModificationAllowed|Access Handle|Invalid VFS state/i,
  unreadable: /malformed/i,
  // SQLite rolls back by itself on a full disk, and the second rollback is what fails.
  notSaved: /disk|readonly|quota|cannot rollback/i,
};
const faultOf = (error) => Object.keys(FAULTS).find((kind) => FAULTS[kind].test(error.message));

const writes = new PQueue({ concurrency: 1 });

async function migrate(database) {
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) throw new StorageError('newer');
  for (let step = version; step < MIGRATIONS.length; step += 1) {
    await BEFORE_VERSION[step + 1]?.(database);
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[step]}; PRAGMA user_version = ${step + 1}`),
    );
  }
}

async function openAndMigrate() {
  let database;
  try {
    const connecting = connect(USER_DATABASE_NAME);
    database = await pTimeout(connecting, {
      milliseconds: OPEN_TIMEOUT_MS,
      message: new StorageError('late'),
    });
    // What is deleted, such as the positions that format 2 held, must not linger in a backup.
    await database.execAsync('PRAGMA secure_delete = ON');
    await migrate(database);
    return database;
  } catch (error) {
    userDatabase.cache.clear();
    await database?.closeAsync();
    if (error instanceof StorageError) throw error;
    throw new StorageError(faultOf(error) ?? 'unreadable', error);
  }
}

/** The user database, for reading. One that cannot be opened is reported, never replaced. */
export const userDatabase = memoize(openAndMigrate);

/**
 * Runs `change(database)` as one transaction and resolves to its result. Changes take turns,
 * since a connection has one transaction at a time, so `change` must not call this again.
 */
export function changeUserDatabase(change) {
  return writes.add(async () => {
    const database = await userDatabase();
    let result;
    try {
      await database.withTransactionAsync(async () => {
        result = await change(database);
      });
    } catch (error) {
      const fault = faultOf(error);
      throw fault ? new StorageError(fault, error) : error;
    }
    return result;
  });
}
