import {
  readDownload,
  readJsonDownload,
  saveDownload,
  saveJsonDownload,
} from '../../storage/downloads.js';

// Long enough for a sitting with the guide; after it, the archives may have text to give.
const SCAN_KEPT_MS = 60 * 60 * 1000;

// Raise the version when the stored shape changes: older entries are then fetched again.
const keyOf = ({ refNumber }, part) => `nomination-v1-${refNumber}.${part}`;

export const isNominationSaved = async (place) =>
  (await readDownload(keyOf(place, 'text'))) !== null;

export async function readSavedNomination(place) {
  const text = await readJsonDownload(keyOf(place, 'text'));
  if (text) return text;
  const scan = await readJsonDownload(keyOf(place, 'scan'));
  return scan && Date.now() - scan.savedAt < SCAN_KEPT_MS ? scan.nomination : null;
}

export const saveNominationText = (place, nomination) =>
  saveJsonDownload(keyOf(place, 'text'), { ...nomination, isSaved: true });

/** Only a scan's PDF is kept, since its pages are all there is to give the guide. */
export async function saveScan(place, nomination, bytes) {
  await saveDownload(keyOf(place, 'pdf'), bytes);
  await saveJsonDownload(keyOf(place, 'scan'), { savedAt: Date.now(), nomination });
}

export const readSavedScan = (place) => readDownload(keyOf(place, 'pdf'));
