import { restoreLists } from '../lists/lists.js';
import { changeUserDatabase } from '../storage/userDatabase.js';
import { restoreVisits } from './visits.js';

/**
 * Brings back losses in turn, inside a change of the database. That is a change made now, so it
 * outlasts the edit or deletion that it undoes, on the other phone too.
 */
export async function restoreWithin(database, losses, now = new Date()) {
  const ofKind = (kind) => losses.filter((loss) => loss.kind === kind);
  await restoreVisits(database, ofKind('visits'), now);
  await restoreLists(database, ofKind('lists'), now);
}

export const restore = (losses) =>
  changeUserDatabase((database) => restoreWithin(database, losses));
