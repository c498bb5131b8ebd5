import { changeUserDatabase, userDatabase } from './userDatabase.js';

/** A small JSON value kept by name, or null. Never a key: those live in the keystore. */
export async function readSetting(name) {
  const database = await userDatabase();
  const row = await database.getFirstAsync('SELECT json FROM Setting WHERE name = ?', [name]);
  return row && JSON.parse(row.json);
}

export async function writeSetting(name, value) {
  await changeUserDatabase((database) =>
    database.runAsync('INSERT OR REPLACE INTO Setting VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]),
  );
}
