import { v4 as randomId } from 'uuid';
import {
  newList,
  remainsOfList,
  restoredList,
  SAVED,
  withPlace,
} from '../../domain/lists/listEdits.js';
import { inShownOrder } from '../../domain/lists/listNames.js';
import { byId } from '../../domain/passport/history.js';
import { deleteRecords, deletionTimes, TABLES } from '../passport/tables.js';
import { changeUserDatabase, userDatabase } from '../storage/userDatabase.js';

async function storedList(database, id) {
  const [list = id === SAVED.id ? SAVED : null] = await TABLES.lists.select(database, 'id = ?', id);
  if (!list) throw new Error('This list has been deleted.');
  return list;
}

async function store(database, list) {
  await TABLES.lists.write(database, [list]);
  return list;
}

export const readLists = async () => inShownOrder(await TABLES.lists.select(await userDatabase()));

/** Stores `edit(list, now)`, one of the edits in domain/lists, and resolves to the edited list. */
export const editList = (id, edit, now = new Date()) =>
  changeUserDatabase(async (database) =>
    store(database, edit(await storedList(database, id), now)),
  );

/** Resolves to a new list, which holds `place` if there is one. */
export function createList(name, place, now = new Date()) {
  const list = newList(randomId(), name, now);
  return changeUserDatabase((database) =>
    store(database, place ? withPlace(list, place, now) : list),
  );
}

export const deleteList = (id, now = new Date()) =>
  changeUserDatabase(async (database) =>
    deleteRecords(database, TABLES.lists, [await storedList(database, id)], now),
  );

/** Brings back what was lost of lists, and all of a deleted one, inside a change of the database. */
export async function restoreLists(database, losses, now) {
  const ids = losses.map(({ copy }) => copy.id);
  const held = byId(await TABLES.lists.selectAmong(database, 'id', ids));
  const deletedAt = await deletionTimes(database, ids);
  for (const { copy, lost } of losses) {
    const restored = held.has(copy.id)
      ? restoredList(held.get(copy.id), { copy, lost }, now)
      : restoredList(remainsOfList(copy.id, deletedAt.get(copy.id)), { copy }, now);
    held.set(copy.id, restored);
  }
  await TABLES.lists.write(database, [...held.values()]);
}
