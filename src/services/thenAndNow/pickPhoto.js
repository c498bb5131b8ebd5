import { launchImageLibraryAsync } from 'expo-image-picker';
import { toFrame } from '../device/frames.js';
import { discardTemporaryFile } from '../device/temporaryFiles';

/**
 * Lets the user choose a photo on the device; null if they do not. The system's picker needs no
 * permission. Only a resized `image` with no metadata is kept, and only in memory.
 */
export async function pickPhoto() {
  let copyUri;
  try {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) return null;
    copyUri = assets[0].uri;
    const image = await toFrame(copyUri);
    return {
      id: 'device',
      title: 'A photo from this device',
      image,
      uri: `data:${image.mediaType};base64,${image.base64}`,
    };
  } catch (cause) {
    throw new Error('That file could not be opened as a photo. Choose another.', { cause });
  } finally {
    if (copyUri) discardTemporaryFile(copyUri);
  }
}
