import { withOpening } from '../../../domain/nomination/opening.js';
import { askUser } from '../../jobs/askUser.js';
import { shareWork } from '../shareWork.js';
import { downloadPdf } from './downloadPdf.js';
import { fetchNomination } from './fetchNomination.js';
import { NominationError } from './NominationError.js';
import {
  readSavedNomination,
  readSavedScan,
  saveDigest,
  saveNominationText,
  saveScan,
} from './savedNominations.js';

// A full or unreadable disk must not keep from the reader what the archives can still send.
const succeeds = (saving) =>
  saving.then(
    () => true,
    () => false,
  );
const orNull = (reading) => reading.catch(() => null);

const LARGE_FILE_QUESTION = {
  title: 'Download a large file?',
  choices: [
    { id: 'download', label: 'Download' },
    { id: 'decline', label: 'Don’t download' },
  ],
};

const askingFirst = (options) => ({
  ...options,
  confirmLargeDownload: async (detail) =>
    (await askUser({ ...LARGE_FILE_QUESTION, detail }, options)) === 'download',
});

async function fetchAndSave(place, options) {
  const { nomination, bytes } = await fetchNomination(place, askingFirst(options));
  if (nomination.status === 'text') {
    const text = withOpening(nomination, place);
    return { ...text, isSaved: await succeeds(saveNominationText(place, text)) };
  }
  if (nomination.status === 'noText') await succeeds(saveScan(place, nomination, bytes));
  await saveDigest(place, nomination);
  return nomination;
}

/**
 * A place's nomination, from the device when it is there. Resolves to one of
 *   { status: 'text', pages: [{ number, text }], sections, opening, fileUrl, pageUrl,
 *     hasPageNumbers, isSaved }
 *   { status: 'noText', fileUrl, pageUrl, pageCount, fileBytes }
 *   { status: 'notDigitized' }
 * or rejects with a NominationError. Without `hasPageNumbers`, a page's number is only its order.
 * `onProgress({ label, fraction?, question? })` names the step under way. A large file waits until
 * its `question`, from `askUser`, is answered.
 */
export function loadNomination(place, options) {
  return shareWork(
    `text ${place.refNumber}`,
    options,
    async (shared) => (await orNull(readSavedNomination(place))) ?? fetchAndSave(place, shared),
  );
}

/** The bytes of the nomination's PDF. Takes the same options, and fails in the same ways. */
export function loadNominationFile(place, options) {
  return shareWork(`file ${place.refNumber}`, options, async (shared) => {
    const { fileUrl } = await loadNomination(place, shared);
    const bytes =
      fileUrl &&
      ((await orNull(readSavedScan(place))) ?? (await downloadPdf(fileUrl, askingFirst(shared))));
    if (!bytes) throw new NominationError('noFile');
    return bytes;
  });
}
