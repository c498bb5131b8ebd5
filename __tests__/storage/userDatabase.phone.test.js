import Database from 'better-sqlite3';
import { defaultDatabaseFile } from 'expo-sqlite';
import { MIGRATIONS } from '../../src/services/storage/migrations.js';
import { readSetting, writeSetting } from '../../src/services/storage/settings.js';
import { changeUserDatabase, USER_DATABASE_NAME } from '../../src/services/storage/userDatabase.js';
import { closeUserDatabase } from './support.js';

const file = () => defaultDatabaseFile(USER_DATABASE_NAME);

test('what is stored survives a restart', async () => {
  await writeSetting('greeting', { text: 'it’s "here" 🏛️' });
  await closeUserDatabase();
  expect(await readSetting('greeting')).toEqual({ text: 'it’s "here" 🏛️' });
});

test('changes made together take turns, and a failed one leaves nothing behind', async () => {
  const failing = changeUserDatabase(async (database) => {
    await database.runAsync("INSERT INTO Setting VALUES ('lost', '1')");
    throw new Error('changed my mind');
  });
  const outcomes = await Promise.allSettled([writeSetting('a', 1), failing, writeSetting('b', 2)]);

  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await Promise.all(['a', 'lost', 'b'].map(readSetting))).toEqual([1, null, 2]);
});

test('a full disk is reported, and what was stored is kept', async () => {
  await writeSetting('kept', true);
  await changeUserDatabase((database) => database.execAsync('PRAGMA max_page_count = 1'));
  await expect(writeSetting('large', 'x'.repeat(100_000))).rejects.toMatchObject({
    kind: 'notSaved',
  });
  expect(await readSetting('kept')).toBe(true);
});

test.each([
  [
    'newer',
    () => new Database(file().path).exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`).close(),
  ],
  ['unreadable', () => file().write('not a database, but perhaps all that is left of a passport')],
])('a database that is %s is reported and never overwritten', async (kind, prepare) => {
  prepare();
  const before = file().md5;
  await expect(writeSetting('a', 1)).rejects.toMatchObject({ name: 'StorageError', kind });
  expect(file().md5).toBe(before);
});

test('a damaged database is not mistaken for a full disk', async () => {
  await writeSetting('kept', true);
  await closeUserDatabase();
  const AFTER_THE_SCHEMA = 4096;
  file().write((await file().bytes()).fill(0xff, AFTER_THE_SCHEMA));
  await expect(writeSetting('a', 1)).rejects.toMatchObject({ kind: 'unreadable' });
});
