import { fromByteArray } from 'base64-js';
import { askUser } from '../jobs/askUser.js';
import { mayQuoteNomination } from '../../domain/place/story.js';
import { countOf, formatBytes } from '../../utils/format.js';
import { loadNomination, loadNominationFile } from '../archives/nominations/loadNomination.js';

const GO_WITHOUT = { id: 'without', label: 'Go on without it' };
const THIN_GUIDE =
  'Without it, the guide has only the short record and any photographs, and still uses your key.';
const THIN_CHECK =
  'Without it, each fact is checked against its saved quotes alone, and one that says more than they do is dropped.';

function questionAboutScan({ pageCount, fileBytes }, { maxPages, maxBytes }) {
  const title = 'This nomination is a scan with no text';
  const size = `${countOf(pageCount, 'page')}, ${formatBytes(fileBytes)}`;
  if (pageCount > maxPages || fileBytes > maxBytes) {
    const detail = `At ${size}, it is more than your provider takes. ${THIN_GUIDE}`;
    return { title, detail, choices: [GO_WITHOUT] };
  }
  return {
    title,
    detail: `Your provider can read the pages themselves (${size}). That costs more, for each view, and what it says cannot be checked, so none of it will be shown as fact.`,
    choices: [{ id: 'send', label: 'Send the file' }, GO_WITHOUT],
  };
}

async function load(place, { pdfLimits, ...options }) {
  const nomination = await loadNomination(place, options);
  const sendsFile =
    nomination.status === 'noText' &&
    (await askUser(questionAboutScan(nomination, pdfLimits), options)) === 'send';
  if (!sendsFile) return { nomination };
  const bytes = await loadNominationFile(place, options);
  return { nomination, pdfBase64: fromByteArray(bytes) };
}

/** What `loading()` gives or, if it fails and the user goes on in spite of `drawback`, nothing. */
async function orWithout(loading, drawback, options) {
  try {
    return await loading();
  } catch (error) {
    if (options.signal.aborted) throw error;
    const question = {
      title: 'The nomination could not be loaded',
      detail: `${error.message} ${drawback}`,
      choices: [...(error.canRetry ? [{ id: 'retry', label: 'Retry' }] : []), GO_WITHOUT],
    };
    return (await askUser(question, options)) === 'retry'
      ? orWithout(loading, drawback, options)
      : {};
  }
}

/**
 * The nomination as `guideTask` takes it. One that exists but cannot be had is never skipped without
 * the user's word, since they would pay for a guide with little in it.
 */
export async function gatherNomination(place, options) {
  if (!mayQuoteNomination(place)) return { nomination: { status: 'withheld' } };
  return orWithout(() => load(place, options), THIN_GUIDE, options);
}

/** The pages that a report's quotes came from, fetched again if need be, or none by the user's word. */
export async function gatherQuotedPages(place, options) {
  async function loadText() {
    const nomination = await loadNomination(place, options);
    if (nomination.status !== 'text') throw new Error('The archives no longer give its text.');
    return nomination;
  }
  return (await orWithout(loadText, THIN_CHECK, options)).pages ?? [];
}
