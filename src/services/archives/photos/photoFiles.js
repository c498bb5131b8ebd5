import { downloadUri, readDownload, saveDownload } from '../../storage/downloads.js';
import { shareWork } from '../shareWork.js';
import { askForJpeg } from './askLibrary.js';

const keyOf = (url) => `photo${new URL(url).pathname}`;

const download = (url, options) =>
  shareWork(url, options, async ({ signal }) => {
    const bytes = await askForJpeg(url, signal);
    await saveDownload(keyOf(url), bytes);
    return bytes;
  });

/** `{ bytes, mediaType }` of a Photo's `thumbUrl` or `fullUrl`, stored once it has been fetched. */
export async function loadPhotoBytes(url, options) {
  const bytes = (await readDownload(keyOf(url))) ?? (await download(url, options));
  return { bytes, mediaType: 'image/jpeg' };
}

/** As `loadPhotoBytes`, but gives an address on the device for an image view. */
export async function loadPhotoUri(url, options) {
  const stored = await downloadUri(keyOf(url));
  if (stored) return stored;
  await download(url, options);
  return downloadUri(keyOf(url));
}

/** Frees the memory that a browser holds behind an address from `loadPhotoUri`. */
export function releasePhotoUri(uri) {
  if (uri?.startsWith('blob:')) URL.revokeObjectURL(uri);
}
