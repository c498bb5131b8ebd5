import { isEqual } from 'es-toolkit/predicate/isEqual';
import { byId } from '../../domain/passport/history.js';
import { reportImport } from '../../domain/passport/importReport.js';
import { mergePassports, withOwnIds } from '../../domain/passport/mergePassports.js';
import { readPassportFile, writePassportFile } from '../../domain/passport/passportFile.js';
import { localDay } from '../../utils/days.js';
import { readPickedFile, shareFile } from '../device/userFiles';
import { changeUserDatabase } from '../storage/userDatabase.js';
import { keepReplaced } from './replaced.js';
import { TABLES } from './tables.js';

async function readPassport(database) {
  const passport = {};
  for (const [name, table] of Object.entries(TABLES)) passport[name] = await table.select(database);
  return passport;
}

async function writeDifference(database, before, after) {
  for (const [name, table] of Object.entries(TABLES)) {
    const [old, kept] = [before[name], after[name]].map(byId);
    const goneIds = [...old.keys()].filter((id) => !kept.has(id));
    const changed = after[name].filter((record) => !isEqual(record, old.get(record.id)));
    await table.remove(database, goneIds);
    await table.write(database, changed);
  }
}

export async function exportPassport(now = new Date()) {
  // It takes a turn among the changes, so that the file holds no half of one.
  const passport = await changeUserDatabase(readPassport);
  await shareFile({
    name: `passport-${localDay(now)}.json`,
    text: writePassportFile(passport, now),
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}

/** Merges a file that the user picks, all or nothing. Resolves to a report, or null if they cancel. */
export async function importPassport() {
  const picked = await readPickedFile(readPassportFile);
  if (!picked) return null;
  return changeUserDatabase(async (database) => {
    const before = await readPassport(database);
    const file = withOwnIds(picked, before);
    const after = mergePassports(before, file);
    await writeDifference(database, before, after);
    const report = reportImport(before, file, after);
    await keepReplaced(database, report.replaced, new Date());
    return report;
  });
}
