import { downloadUri, readDownload, saveDownload } from '../../storage/downloads.js';
import { shareWork } from './abortable.js';
import { askForJpeg } from './askLibrary.js';

const keyOf = (url) => `photo${new URL(url).pathname}`;

function download(url, signal) {
  const fetchAndSave = async (shared) => {
    const bytes = await askForJpeg(url, shared);
    await saveDownload(keyOf(url), bytes);
    return bytes;
  };
  return shareWork(url, fetchAndSave, signal);
}

/** `{ bytes, mediaType }` of a Photo's `thumbUrl` or `fullUrl`, stored once it has been fetched. */
export async function loadPhotoBytes(url, { signal } = {}) {
  const bytes = (await readDownload(keyOf(url))) ?? (await download(url, signal));
  return { bytes, mediaType: 'image/jpeg' };
}

/** As `loadPhotoBytes`, but gives an address on the device for an image view. */
export async function loadPhotoUri(url, { signal } = {}) {
  const stored = await downloadUri(keyOf(url));
  if (stored) return stored;
  await download(url, signal);
  return downloadUri(keyOf(url));
}

/** Frees the memory that a browser holds behind an address from `loadPhotoUri`. */
export function releasePhotoUri(uri) {
  if (uri?.startsWith('blob:')) URL.revokeObjectURL(uri);
}
