import { fromByteArray } from 'base64-js';
import { findPhotos } from '../archives/photos/findPhotos.js';
import { loadPhotoBytes } from '../archives/photos/photoFiles.js';

const MOST_IMAGES = 3;

async function withImage(photo, signal) {
  try {
    const { bytes, mediaType } = await loadPhotoBytes(photo.thumbUrl, { signal });
    return { ...photo, image: { mediaType, base64: fromByteArray(bytes) } };
  } catch {
    // Its caption is still worth reading.
    return photo;
  }
}

/**
 * A place's photographs, the first few with their images. Never rejects: if the Library fails, or
 * `signal` aborts first, it gives what it has and says whether it `missedPhotos`.
 */
export async function gatherPhotos(register, place, signal) {
  try {
    const found = await findPhotos(register, place, { signal });
    const photos = await Promise.all(
      found.map((photo, index) => (index < MOST_IMAGES ? withImage(photo, signal) : photo)),
    );
    return { photos, missedPhotos: false };
  } catch {
    return { photos: [], missedPhotos: true };
  }
}
