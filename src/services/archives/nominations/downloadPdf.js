import { formatBytes } from '../../../utils/format.js';
import { askArchives, openingOf } from './askArchives.js';
import { NominationError } from './NominationError.js';

const LARGE_FILE_BYTES = 15_000_000;
// The largest file seen is 47 MB, and the whole of it has to sit in memory.
const MAX_FILE_BYTES = 80_000_000;

function describeProgress({ receivedBytes, totalBytes }) {
  const isSized = totalBytes >= receivedBytes;
  const ofTotal = isSized ? ` of ${formatBytes(totalBytes)}` : '';
  return {
    label: `Downloading ${formatBytes(receivedBytes)}${ofTotal}`,
    fraction: isSized ? receivedBytes / totalBytes : undefined,
  };
}

function describeLargeFile(totalBytes) {
  const size = totalBytes ? formatBytes(totalBytes) : `over ${formatBytes(LARGE_FILE_BYTES)}`;
  return `This nomination is ${size}, which may use your mobile data.`;
}

/** The PDF at `url`, or null for the small picture that NPGallery sends for an unknown number. */
export async function downloadPdf(url, { signal, onProgress, confirmLargeDownload }) {
  const download = (maxBytes) =>
    askArchives(url, {
      signal,
      maxBytes,
      onProgress: (progress) => onProgress?.(describeProgress(progress)),
    });

  // A phone goes on receiving an unread body, so the question is asked between two requests.
  const { bytes } = await download(LARGE_FILE_BYTES).catch(async (error) => {
    if (error.kind !== 'tooLarge' || error.cause.totalBytes > MAX_FILE_BYTES) throw error;
    const isWanted = await confirmLargeDownload?.(describeLargeFile(error.cause.totalBytes));
    if (!isWanted) throw new NominationError('declined');
    return download(MAX_FILE_BYTES);
  });

  const opening = openingOf(bytes);
  if (opening.startsWith('\x89PNG')) return null;
  if (!opening.includes('%PDF-')) throw new NominationError('damaged');
  return bytes;
}
