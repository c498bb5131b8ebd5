import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { defaultDatabaseFile } from 'expo-sqlite';
import { readSavedView } from '../../src/services/guide/savedReports.js';
import { readReplaced } from '../../src/services/passport/replaced.js';
import { listVisits } from '../../src/services/passport/visits.js';
import { MIGRATIONS } from '../../src/services/storage/migrations.js';
import { readSetting } from '../../src/services/storage/settings.js';
import { USER_DATABASE_NAME } from '../../src/services/storage/userDatabase.js';
import { listComparisons } from '../../src/services/thenAndNow/comparisons.js';
import { storedIdentifications } from '../support/identifications.js';

const dumpOf = (version) =>
  readFileSync(`__tests__/storage/formats/version-${version}.sql`, 'utf8');
const storedIn = (version) =>
  new Database(defaultDatabaseFile(USER_DATABASE_NAME).path).exec(dumpOf(version));

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database of version %i opens whole',
  async (version) => {
    storedIn(version).close();

    expect(await listVisits()).toMatchObject([
      {
        placeName: 'Brooklyn Bridge',
        day: '2027-01-02',
        takeaway: 'Walked it at "dusk", twice 🌉',
        otherTakeaways: ['Kept from a merged visit'],
      },
    ]);
    expect(JSON.stringify(await readSavedView('66000523', 'events'))).toContain('Who built it?');
    expect(await listComparisons('66000523')).toMatchObject([{ gone: ['The ferry'], opacity: 50 }]);
  },
);

test.each([1, 2])('the positions in format %i move out of the backed-up file', async (version) => {
  storedIn(version).close();
  const latitude = Buffer.alloc(8);
  latitude.writeDoubleBE(40.704);
  const isInBackup = () =>
    readFileSync(defaultDatabaseFile(USER_DATABASE_NAME).path).includes(latitude);
  expect(isInBackup()).toBe(true);

  await listVisits();

  expect(isInBackup()).toBe(false);
  expect(storedIdentifications()).toMatchObject([
    { lat: 40.704, lon: -73.995, headingDeg: 330, candidateIds: ['66000523'], confidence: 0.9 },
  ]);
});

test('a copy that an import replaced in format 3 is still offered', async () => {
  storedIn(3).close();
  expect((await readReplaced(20)).losses).toMatchObject([
    { title: 'Bridges', parts: ['The place “Brooklyn Bridge”', 'The name “Bridges”'] },
  ]);
});

test('the latest dump has the tables, columns and indexes that the migrations make', () => {
  const layoutOf = (sql) =>
    new Database(':memory:')
      .exec(sql)
      .prepare(
        `SELECT part.name AS part, field.* FROM sqlite_schema AS part
         LEFT JOIN pragma_table_info(part.name) AS field ORDER BY part.name, cid`,
      )
      .all();
  expect(layoutOf(dumpOf(MIGRATIONS.length))).toEqual(layoutOf(MIGRATIONS.join(';')));
});

test("format 1's merged takeaways and merge history move to their columns as written", async () => {
  const lines = ['C:\\new\\', '\\', 'A "quote", a \\n and \\u005c', '\\\\n 🌉'];
  const database = storedIn(1);
  const insert = database.prepare(
    "INSERT INTO Visit VALUES (?, '1', 'Mill', 'Troy', '', ?, ?, NULL, NULL)",
  );
  insert.run('merged', '2028-01-03', lines.join('\n'));
  insert.run('single', '2028-01-02', lines[0]);
  insert.run('blank', '2028-01-01', '');
  database
    .exec(`INSERT INTO Setting VALUES ('superseded:merged', '["a","b"]'), ('kept', 'true')`)
    .close();

  expect(await listVisits(3)).toMatchObject([
    { takeaway: lines[0], otherTakeaways: lines.slice(1), ids: ['a', 'b', 'merged'] },
    { takeaway: lines[0], otherTakeaways: [] },
    { takeaway: '', otherTakeaways: [] },
  ]);
  expect(await readSetting('superseded:merged')).toBeNull();
  expect(await readSetting('kept')).toBe(true);
});
