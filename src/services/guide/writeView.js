import { PROVIDERS } from '../../data/providers.js';
import { withEvidence } from '../../domain/guide/evidence.js';
import { uncheckedIn } from '../../domain/guide/guideViews.js';
import { currentAiClient } from '../ai/currentAiClient.js';
import { gatherNomination, gatherQuotedPages } from './gatherNomination.js';
import { gatherPhotos } from './gatherPhotos.js';
import { readSavedReports } from './savedReports.js';

// The Library can take a minute to answer, and the nomination matters far more.
const PHOTO_PATIENCE_MS = 6000;

async function requireClient() {
  const client = await currentAiClient();
  if (!client) throw new Error('Your key could not be read. Check it in Settings.');
  return client;
}

/** The client for one paid request. Gathering can take minutes, so the key is read only now. */
async function startRequest(verb, { signal, onProgress }) {
  const client = await requireClient();
  if (!signal.aborted) {
    onProgress({ label: `${verb} with ${PROVIDERS[client.provider].name}`, sentAt: Date.now() });
  }
  return client;
}

/**
 * Gathers the sources, makes the first paid request, and resolves to a report with unchecked facts.
 * `onProgress({ label, fraction?, question?, sentAt? })` names each step, or asks what `askUser` does.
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

  // A view that repeats the others is better than none.
  const told = await readSavedReports(place.id).catch(() => ({}));
  const client = await startRequest('Writing', { signal, onProgress });
  const report = await client.generateGuide(place, photos, view, { ...sources, told, signal });
  return { ...report, read: { ...report.read, missedPhotos }, createdAt: new Date().toISOString() };
}

async function withPassages(place, report, job) {
  if (report.passages) return report;
  const quotesPages = uncheckedIn(report).some(({ quotes }) => quotes.some(({ page }) => page));
  return withEvidence(report, place, quotesPages ? await gatherQuotedPages(place, job) : []);
}

/** Makes the second paid request, and resolves to the report as its verdicts leave it. */
export async function checkView(place, report, job) {
  const ready = await withPassages(place, report, job);
  const client = await startRequest('Checking the facts', job);
  return (await client.checkGuide(place, ready, { signal: job.signal })).report;
}
