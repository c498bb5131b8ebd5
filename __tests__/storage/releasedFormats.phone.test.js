import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { defaultDatabaseFile } from 'expo-sqlite';
import { readSavedView } from '../../src/services/guide/savedReports.js';
import { listVisits } from '../../src/services/passport/visits.js';
import { MIGRATIONS } from '../../src/services/storage/migrations.js';
import { USER_DATABASE_NAME } from '../../src/services/storage/userDatabase.js';
import { lastComparison } from '../../src/services/thenAndNow/comparisons.js';

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database of version %i opens whole',
  async (version) => {
    const dump = readFileSync(`__tests__/storage/formats/version-${version}.sql`, 'utf8');
    new Database(defaultDatabaseFile(USER_DATABASE_NAME).path).exec(dump).close();

    expect(await listVisits()).toMatchObject([
      {
        placeName: 'Brooklyn Bridge',
        day: '2027-01-02',
        takeaway: 'Walked it at "dusk", twice 🌉',
        otherTakeaways: ['Kept from a merged visit'],
        superseded: [expect.any(String)],
      },
    ]);
    expect(JSON.stringify(await readSavedView('66000523', 'events'))).toContain('Who built it?');
    expect(await lastComparison('66000523')).toMatchObject({ gone: ['The ferry'], opacity: 50 });
  },
);
