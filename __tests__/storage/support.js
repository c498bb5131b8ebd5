import { changeUserDatabase, userDatabase } from '../../src/services/storage/userDatabase.js';

/** Closes the user database as quitting the app would, once the changes under way have ended. */
export async function closeUserDatabase() {
  if (userDatabase.cache.size === 0) return;
  await changeUserDatabase(() => {}).catch(() => {});
  const [opening] = userDatabase.cache.values();
  const database = await opening?.catch(() => null);
  userDatabase.cache.clear();
  await database?.closeAsync();
}
