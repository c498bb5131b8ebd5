import { MOST_KEPT_PHOTOS } from '../../domain/offline/contents.js';
import { loadNomination } from '../archives/nominations/loadNomination.js';
import { savedTextKeys } from '../archives/nominations/savedNominations.js';
import { findPhotos, photoListKey } from '../archives/photos/findPhotos.js';
import { photoKey, storePhoto } from '../archives/photos/photoFiles.js';
import { keepDownload } from '../storage/downloads.js';
import { StorageError } from '../storage/StorageError.js';

// Each function here fetches what the device lacks of one part of a place, moves it to the kept
// shelf, and resolves to the outcome that domain/offline/contents.js describes. None rejects.

const NO_TEXT = {
  notDigitized: 'It has not been digitized.',
  noText: 'It is a scan with no text, which opens only in a browser.',
};

async function outcomeOf(subject, work) {
  const outcome = { files: {}, count: 0 };
  async function keep(key) {
    const bytes = await keepDownload(key);
    if (bytes !== null) outcome.files[key] = bytes;
  }
  try {
    const lack = await work(outcome, keep);
    return { ...outcome, isSettled: true, problem: lack && `${subject}: ${lack}` };
  } catch (error) {
    return {
      ...outcome,
      isSettled: error.canRetry === false,
      problem: `${subject}: ${error.message}`,
    };
  }
}

const keepNomination = (_register, place, options) =>
  outcomeOf('Nomination', async (outcome, keep) => {
    const { status, isSaved } = await loadNomination(place, options);
    if (status !== 'text') return NO_TEXT[status];
    if (!isSaved) throw new StorageError('notSaved');
    for (const key of savedTextKeys(place)) await keep(key);
    outcome.count = 1;
    return undefined;
  });

const keepPhotos = (register, place, { signal, onListed }) =>
  outcomeOf('Photographs', async (outcome, keep) => {
    const photos = await findPhotos(register, place, { signal });
    // The middle size is sharp enough on a phone, and stands in for the large one when offline.
    const urls = photos.slice(0, MOST_KEPT_PHOTOS).map(({ thumbUrl }) => thumbUrl);
    if (urls.length > 0) await onListed([photoListKey(place), ...urls.map(photoKey)]);
    await keep(photoListKey(place));
    const failures = [];
    async function keepImage(url) {
      await storePhoto(url, { signal });
      await keep(photoKey(url));
    }
    for (const url of urls) {
      await keepImage(url).then(
        () => (outcome.count += 1),
        (error) => failures.push(error),
      );
    }
    if (failures.length > 0) throw failures[0];
  });

export const KEEPERS = { nomination: keepNomination, photos: keepPhotos };
