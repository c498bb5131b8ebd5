import { v4 as uuid } from 'uuid';
import { currentAiClient } from '../ai/currentAiClient.js';
import { toFrame } from '../device/frames.js';
import { saveComparison } from './comparisons.js';
import { isOwnPhotoId, keepOwnPhoto } from './ownPhotos.js';

async function imageOf(photo, uri) {
  try {
    return photo.image ?? (await toFrame(uri));
  } catch (cause) {
    throw new Error('The old photo could not be read. Choose another.', { cause });
  }
}

async function saveWithPhoto(comparison, photo) {
  if (isOwnPhotoId(photo.id)) await keepOwnPhoto(photo);
  await saveComparison(comparison);
}

/**
 * Captures one frame, has the provider compare it with `photo` (shown from `uri`), and stores the
 * Comparison. It has been paid for, so one that cannot be stored is given with a `saveFailure`.
 */
export async function compareWithNow({
  placeId,
  photo,
  uri,
  opacity,
  framing,
  captureFrame,
  signal,
}) {
  const [client, frame, image] = await Promise.all([
    currentAiClient(),
    captureFrame(),
    imageOf(photo, uri),
  ]);
  if (!client) throw new Error('Add your key in Settings to use Compare');

  const { title, date } = photo;
  const { gone, survives, lookFor } = await client.compare({ ...image, title, date }, frame, {
    signal,
  });
  const comparison = {
    id: uuid(),
    placeId,
    photoId: photo.id,
    opacity,
    offsetX: framing.x,
    offsetY: framing.y,
    scale: framing.scale,
    gone,
    survives,
    lookFor,
    createdAt: new Date().toISOString(),
  };
  return saveWithPhoto(comparison, photo).then(
    () => comparison,
    (error) => ({ ...comparison, saveFailure: error.message }),
  );
}
