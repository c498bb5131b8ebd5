import { fromByteArray, toByteArray } from 'base64-js';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { v4 as uuid } from 'uuid';
import { toFrame } from '../device/frames.js';
import { discardTemporaryFile } from '../device/temporaryFiles';
import { readDownload, saveDownload } from '../storage/downloads.js';

// Old photos that the user picks on the device. Only a resized copy with no metadata is used.

const ID_START = 'device-';

const ownPhoto = (id, base64) => ({
  id,
  title: 'A photo from this device',
  image: { mediaType: 'image/jpeg', base64 },
  uri: `data:image/jpeg;base64,${base64}`,
});

export const isOwnPhotoId = (id) => id.startsWith(ID_START);

/** Lets the user choose a photo; null if they do not. The system's picker needs no permission. */
export async function pickPhoto() {
  let copyUri;
  try {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) return null;
    copyUri = assets[0].uri;
    return ownPhoto(ID_START + uuid(), (await toFrame(copyUri)).base64);
  } catch (cause) {
    throw new Error('That file could not be opened as a photo. Choose another.', { cause });
  } finally {
    if (copyUri) discardTemporaryFile(copyUri);
  }
}

/** A picked photo is stored only once it has been compared. */
export const keepOwnPhoto = ({ id, image }) =>
  saveDownload(id, toByteArray(image.base64), { isKept: true });

export async function readOwnPhoto(id) {
  const bytes = await readDownload(id);
  return bytes && ownPhoto(id, fromByteArray(bytes));
}
