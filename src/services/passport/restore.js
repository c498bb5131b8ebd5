import { restoreLists } from '../lists/lists.js';
import { changeUserDatabase } from '../storage/userDatabase.js';
import { restoreVisits } from './visits.js';

/**
 * Brings back earlier copies, each `{ kind: 'visits' | 'lists', copy }`. That is a change made now,
 * so it outlasts the edit or deletion that it undoes, on the other phone too.
 */
export function restore(losses, now = new Date()) {
  const copiesOf = (kind) => losses.filter((loss) => loss.kind === kind).map(({ copy }) => copy);
  return changeUserDatabase(async (database) => {
    await restoreVisits(database, copiesOf('visits'), now);
    await restoreLists(database, copiesOf('lists'), now);
  });
}
