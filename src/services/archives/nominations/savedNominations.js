import { withOpening } from '../../../domain/nomination/opening.js';
import {
  hasDownload,
  readDownload,
  readJsonDownload,
  saveDownload,
  saveJsonDownload,
} from '../../storage/downloads.js';

// Long enough for a sitting with the guide; after it, the archives may have text to give.
const SCAN_KEPT_MS = 60 * 60 * 1000;

// Raise the version when the stored shape changes: older entries are then fetched again.
const keyOf = ({ refNumber }, part) => `nomination-v1-${refNumber}.${part}`;

/** The files from which a nomination with text is read. */
export const savedTextKeys = (place) => [keyOf(place, 'text'), keyOf(place, 'digest')];

/** What Place Detail needs to know of a nomination, which is quick to read where its text is not. */
export const digestOf = ({ status, opening = null, isSaved = false }) => ({
  status,
  opening,
  isSaved,
});

// A digest of saved text can be made again, and any other only spares the user a wasted tap.
export const saveDigest = (place, nomination) =>
  saveJsonDownload(keyOf(place, 'digest'), digestOf(nomination)).catch(() => {});

async function readSavedText(place) {
  const text = await readJsonDownload(keyOf(place, 'text'));
  // Release 1.1.0 saved no opening.
  return text && text.opening === undefined ? withOpening(text, place) : text;
}

/** `{ status, opening, isSaved }` from when the nomination was last fetched, or null. */
export async function readDigest(place) {
  const [digest, hasText] = await Promise.all([
    readJsonDownload(keyOf(place, 'digest')),
    hasDownload(keyOf(place, 'text')),
  ]);
  // The system may clear either file without the other.
  if (digest?.isSaved === hasText) return digest;
  const text = await readSavedText(place);
  if (!text) return null;
  await saveDigest(place, text);
  return digestOf(text);
}

export async function readSavedNomination(place) {
  const text = await readSavedText(place);
  if (text) return text;
  const scan = await readJsonDownload(keyOf(place, 'scan'));
  return scan && Date.now() - scan.savedAt < SCAN_KEPT_MS ? scan.nomination : null;
}

export async function saveNominationText(place, nomination) {
  const saved = { ...nomination, isSaved: true };
  await saveJsonDownload(keyOf(place, 'text'), saved);
  await saveDigest(place, saved);
}

/** Only a scan's PDF is kept, since its pages are all there is to give the guide. */
export async function saveScan(place, nomination, bytes) {
  await saveDownload(keyOf(place, 'pdf'), bytes);
  await saveJsonDownload(keyOf(place, 'scan'), { savedAt: Date.now(), nomination });
}

export const readSavedScan = (place) => readDownload(keyOf(place, 'pdf'));
