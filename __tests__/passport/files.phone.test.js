// The files in formats/ were written by the app itself. Never edit them: later releases must read them.
import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { defaultDatabaseFile } from 'expo-sqlite';
import { readPassportFile, writePassportFile } from '../../src/domain/passport/passportFile.js';
import { fingerprintOf } from '../../src/domain/passport/takeaways.js';
import { readLists } from '../../src/services/lists/lists.js';
import { countPassport, listVisits } from '../../src/services/passport/visits.js';
import { USER_DATABASE_NAME } from '../../src/services/storage/userDatabase.js';
import { allTakeaways, exported, importFile, importSaying, NOTHING } from './collecting.js';
import { exportedVisit, passportJson } from './support.js';

const fixture = (version) => readFileSync(`__tests__/passport/formats/passport-${version}.json`);
const TAKEAWAYS = ['Walked it at "dusk", twice 🌉', 'Kept from a merged visit'];

test.each([1, 2])(
  'a file of format %i opens whole, and is written back the same',
  async (version) => {
    await importFile(fixture(version));
    const { visits } = JSON.parse(fixture(version));
    expect(await listVisits()).toMatchObject(visits);
    expect(await allTakeaways()).toEqual([TAKEAWAYS, []]);
    expect(JSON.parse(await exported()).visits).toEqual(visits);
    expect(await importSaying(fixture(version))).toBe(NOTHING);
  },
);

test('a file of format 2 brings its lists, in order, and its deletions', async () => {
  expect(await importSaying(fixture(2))).toBe('2 visits added. 2 lists added.');
  expect(await readLists()).toMatchObject([
    { name: 'Saved', stops: [{ placeName: 'The Glebe' }] },
    { name: 'Bridges & "more"', stops: [{ placeId: '66000523' }, { placeId: '72001381' }] },
  ]);
  const { lists, deletions } = JSON.parse(fixture(2));
  expect(deletions).toHaveLength(1);
  expect(JSON.parse(await exported())).toMatchObject({ lists, deletions });
});

describe('a database from release 1.1.0', () => {
  const FOLDED_ID = '5d1f0c52-7a0e-4c43-9a55-0f6f3f1f7a05';
  const folded = (fields) =>
    passportJson([exportedVisit(1, { id: FOLDED_ID, placeId: '66000523', ...fields })]);

  beforeEach(() => {
    const database = new Database(defaultDatabaseFile(USER_DATABASE_NAME).path);
    database.exec(readFileSync('__tests__/storage/formats/version-2.sql', 'utf8'));
    database
      .prepare("UPDATE Visit SET superseded = json_insert(superseded, '$[#]', ?)")
      .run(fingerprintOf('Tpyo'));
    database.close();
  });

  test('has as many visits as before', async () => {
    expect(await countPassport()).toEqual({ visits: 1, places: 1, styles: 1, eras: 0 });
  });

  test('still knows the visits merged into one, and the takeaways rewritten', async () => {
    await importFile(folded({ day: '2027-01-01', takeaway: 'Tpyo' }));
    expect(await allTakeaways()).toEqual([TAKEAWAYS]);
  });
});

test('a passport too large for the last release to read back is written and read', async () => {
  const takeaway = '🏰'.repeat(280);
  const visits = Array.from({ length: 20_000 }, (_, number) =>
    exportedVisit(number, { takeaway, editedAt: {} }),
  );
  const bytes = Buffer.from(writePassportFile({ visits, lists: [], deletions: [] }, new Date()));
  expect(bytes.length).toBeGreaterThan(28_000_000);
  const read = await readPassportFile({ size: bytes.length, bytes: async () => bytes });
  expect(read.visits).toHaveLength(visits.length);
  expect(read.visits.at(-1)).toEqual(visits.at(-1));
});

test('a passport that could not be read back is not written', () => {
  const visit = exportedVisit(1, { otherTakeaways: Array(6_000_001).fill('a') });
  const passport = { visits: [visit], lists: [], deletions: [] };
  expect(() => writePassportFile(passport, new Date())).toThrow(/more than one file can hold/);
});
