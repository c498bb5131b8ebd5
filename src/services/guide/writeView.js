import { PROVIDERS } from '../../data/providers.js';
import { currentAiClient } from '../ai/currentAiClient.js';
import { gatherNomination } from './gatherNomination.js';
import { gatherPhotos } from './gatherPhotos.js';

// The Library can take a minute to answer, and the nomination matters far more.
const PHOTO_PATIENCE_MS = 6000;

async function requireClient() {
  const client = await currentAiClient();
  if (!client) throw new Error('Your key could not be read. Check it in Settings.');
  return client;
}

/**
 * Gathers the sources, makes one paid request, and resolves to the checked report.
 * `onProgress({ label, fraction?, question? })` names each step, or asks what `askUser` does.
 */
export async function writeView(register, place, view, { signal, onProgress }) {
  const { pdfLimits } = await requireClient();

  const photoSearch = new AbortController();
  const stopPhotoSearch = () => photoSearch.abort();
  signal.addEventListener('abort', stopPhotoSearch);
  const findingPhotos = gatherPhotos(register, place, photoSearch.signal);

  const sources = await gatherNomination(place, { signal, onProgress, pdfLimits });

  onProgress({ label: 'Looking for photographs' });
  const timer = setTimeout(stopPhotoSearch, PHOTO_PATIENCE_MS);
  const { photos, missedPhotos } = await findingPhotos;
  clearTimeout(timer);

  // Gathering can take minutes, and the key may have been removed or changed meanwhile.
  const client = await requireClient();
  onProgress({ label: `Writing with ${PROVIDERS[client.provider].name}` });
  const report = await client.generateGuide(place, photos, view, { ...sources, signal });
  return { ...report, read: { ...report.read, missedPhotos }, createdAt: new Date().toISOString() };
}
