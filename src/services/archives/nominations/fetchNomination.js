import { recordPageUrl } from '../../../domain/place/recordLinks.js';
import { archivesIdOf } from './catalog.js';
import { NominationError } from './NominationError.js';
import {
  readArchivesText,
  readFileAt,
  readLandmarkFile,
  readNpGalleryFile,
  usualArchivesUrl,
} from './routes.js';

// The user has spoken, or no other file could be read either.
const ENDS_THE_SEARCH = ['cancelled', 'declined', 'readerMissing'];

function routesFor(place, options) {
  const npGallery = [readNpGalleryFile, ...(place.isLandmark ? [readLandmarkFile] : [])].map(
    (read) => ['the National Park Service', () => read(place, options)],
  );
  if (!archivesIdOf(place)) return npGallery;

  let fileUrl = usualArchivesUrl(place);
  const onFileUrl = (listed) => (fileUrl = listed);
  return [
    ['the National Archives', () => readArchivesText(place, { ...options, onFileUrl })],
    // NPGallery's copy comes before the archives', which can be ten times the size.
    ...npGallery,
    ['the National Archives', () => fileUrl && readFileAt(fileUrl, options)],
  ];
}

/**
 * Tries each route in turn, and resolves to `{ nomination, bytes? }` from the first that has the
 * file. "Not digitized" needs every route to have said so: if one failed, so does this.
 */
export async function fetchNomination(place, options = {}) {
  let failure;
  for (const [keeper, read] of routesFor(place, options)) {
    options.onProgress?.({ label: `Asking ${keeper}` });
    try {
      const found = await read();
      if (!found) continue;
      return { ...found, nomination: { ...found.nomination, pageUrl: recordPageUrl(place) } };
    } catch (error) {
      if (!(error instanceof NominationError) || ENDS_THE_SEARCH.includes(error.kind)) throw error;
      // A route that reached a file explains more than a later one that reached nothing.
      if (!failure || !['unreachable', 'unavailable'].includes(error.kind)) failure = error;
    }
  }
  if (failure) throw failure;
  return { nomination: { status: 'notDigitized' } };
}
