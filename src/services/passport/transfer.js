import { localDay } from '../../utils/days.js';
import { readPickedFile, shareFile } from '../device/userFiles';
import { changeUserDatabase } from '../storage/userDatabase.js';
import { mergeVisits } from '../../domain/passport/mergeVisits.js';
import { readPassportFile, writePassportFile } from '../../domain/passport/passportFile.js';
import { listVisits } from './visits.js';
import { removeVisits, selectVisits, writeVisits } from './visitTable.js';

export async function exportPassport(now = new Date()) {
  await shareFile({
    name: `passport-${localDay(now)}.json`,
    text: writePassportFile(await listVisits(), now),
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}

/** Merges a file that the user picks, all or nothing. Resolves to counts, or null if they cancel. */
export async function importPassport() {
  const incoming = await readPickedFile(readPassportFile);
  if (!incoming) return null;
  return changeUserDatabase(async (database) => {
    const { changed, removedIds, added } = mergeVisits(await selectVisits(database), incoming);
    await removeVisits(database, removedIds);
    await writeVisits(database, changed);
    return { added, merged: changed.length - added };
  });
}
