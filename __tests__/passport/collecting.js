// What a collector does, through the passport's services.
import { pickNext } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { exportPassport, importPassport } from '../../src/services/passport/transfer.js';
import {
  editVisit,
  findLastVisit,
  listVisits,
  markVisited,
} from '../../src/services/passport/visits.js';
import { describeImport } from '../../src/domain/passport/importReport.js';
import { takeawaysOf } from '../../src/domain/passport/takeaways.js';
import { draftOf, readDraft } from '../../src/domain/passport/visitDraft.js';

export const MILL = {
  refNumber: '00000123',
  name: 'Old Mill',
  city: 'Troy',
  state: 'New York',
  style: 'Greek Revival',
  yearBuilt: 1840,
};
export const NOTHING = 'Everything in this file is already in your passport.';
export const NOTHING_NEWER = 'The file had nothing newer than your passport.';
export const march = (day, hour = 12) => new Date(2024, 2, day, hour);

export async function edit(visit, fields, when) {
  const { changes, isValid } = readDraft({ ...draftOf(visit), ...fields }, visit);
  if (!isValid) throw new Error('The form would refuse this edit.');
  await editVisit(visit, changes, when);
}

export async function visitMill(when, takeaway) {
  await markVisited(MILL, when);
  await edit(await findLastVisit(MILL.refNumber), { takeaways: [takeaway] });
  return findLastVisit(MILL.refNumber);
}

export async function exported() {
  await exportPassport();
  return new File(shareAsync.mock.lastCall[0]).text();
}

export function importFile(content) {
  pickNext(content);
  return importPassport();
}

/** Resolves to what the user is told. */
export const importSaying = async (content) => describeImport(await importFile(content));

export const allTakeaways = async () => (await listVisits()).map(takeawaysOf);
