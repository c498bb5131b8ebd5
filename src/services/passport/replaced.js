// What imports have replaced or deleted. It may be in no file, so it stays until the user decides.
import { countLosses, described } from '../../domain/passport/losses.js';
import { recordTable } from '../storage/recordTable.js';
import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';
import { restoreWithin } from './restore.js';

// Latest first, which is also the order in which to undo them.
const REPLACED = recordTable('Replaced', {
  textColumns: ['id', 'importedAt', 'kind'],
  jsonColumns: ['copy', 'lost'],
  order: 'id DESC',
});

const COUNTS = `SELECT count(*) AS total, count(*) FILTER (WHERE kind = 'visits') AS visits,
  count(*) FILTER (WHERE kind = 'lists') AS lists FROM Replaced`;
const LATEST = 'id IN (SELECT id FROM Replaced ORDER BY id DESC LIMIT ?)';

async function takeOut(database, loss) {
  const losses = await (loss
    ? REPLACED.select(database, 'id = ?', loss.id)
    : REPLACED.select(database));
  const ids = losses.map(({ id }) => id);
  await REPLACED.remove(database, ids);
  return losses;
}

/** Stores an import's losses, inside the change of the database that causes them. */
export const keepReplaced = (database, losses, now) =>
  REPLACED.write(
    database,
    losses.map(({ kind, copy, lost }) => ({ importedAt: now, kind, copy, lost })).reverse(),
  );

/** The `counts` of all, and the latest `limit` as `losses`. */
export async function readReplaced(limit) {
  const database = await userDatabase();
  const counts = await database.getFirstAsync(COUNTS);
  const latest = counts.total > 0 ? await REPLACED.select(database, LATEST, limit) : [];
  return { counts, losses: latest.map(described) };
}

/** Restores one loss, or else all, and resolves to their counts. */
export const restoreReplaced = (loss) =>
  changeUserDatabase(async (database) => {
    const losses = await takeOut(database, loss);
    await restoreWithin(database, losses);
    return countLosses(losses);
  });

/** Gives up one loss, or else all. */
export async function dismissReplaced(loss) {
  await changeUserDatabase((database) => takeOut(database, loss));
}
