import { findOpening } from '../../src/domain/nomination/opening.js';
import { fetchNomination } from '../../src/services/archives/nominations/fetchNomination.js';

/** The opening of a place's nomination as `{ text, page, url }`, or null where it has none. */
export async function fetchOpening(place) {
  try {
    const { nomination } = await fetchNomination(place, { confirmLargeDownload: () => true });
    const opening = findOpening(nomination, place);
    return opening && { ...opening, url: nomination.fileUrl ?? nomination.pageUrl };
  } catch (error) {
    if (error.canRetry === false) return null;
    throw error;
  }
}
