import { downloadUri, hasDownload, readDownload, saveDownload } from '../../storage/downloads.js';
import { shareWork } from '../shareWork.js';
import { askForJpeg } from './askLibrary.js';

export const photoKey = (url) => `photo${new URL(url).pathname}`;

const download = (url, options) =>
  shareWork(url, options, async ({ signal }) => {
    const bytes = await askForJpeg(url, signal);
    await saveDownload(photoKey(url), bytes);
    return bytes;
  });

/** `{ bytes, mediaType }` of a Photo's `thumbUrl` or `fullUrl`, stored once it has been fetched. */
export async function loadPhotoBytes(url, options) {
  const bytes = (await readDownload(photoKey(url))) ?? (await download(url, options));
  return { bytes, mediaType: 'image/jpeg' };
}

/** Fetches the image unless it is on the device. */
export async function storePhoto(url, options) {
  if (!(await hasDownload(photoKey(url)))) await download(url, options);
}

/** As `loadPhotoBytes`, but gives an address on the device for an image view. */
export async function loadPhotoUri(url, options) {
  await storePhoto(url, options);
  return downloadUri(photoKey(url));
}

/** Frees the memory that a browser holds behind an address from `loadPhotoUri`. */
export function releasePhotoUri(uri) {
  if (uri?.startsWith('blob:')) URL.revokeObjectURL(uri);
}
