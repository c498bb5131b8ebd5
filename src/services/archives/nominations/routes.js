import { archivesIdOf, fetchCatalogFile, fetchCatalogText } from './catalog.js';
import { downloadPdf } from './downloadPdf.js';
import { loadPdfJs } from './pdf/openPdf.js';
import { readPdf } from './pdf/readPdf.js';
import { readPlainText } from '../../../domain/nomination/readPlainText.js';

// A route resolves to `{ nomination, bytes? }`, or to null where it truly has nothing.

const NOT_FOUND = 404;
const PLACEHOLDER = /has not yet been digitized/i;
// A scan with no text layer may still carry a stamped number on its pages.
const FEWEST_CHARACTERS_A_PAGE = 10;

export const npGalleryUrls = ({ refNumber }) => [
  `https://npgallery.nps.gov/NRHP/GetAsset/NRHP/${refNumber}_text`,
  `https://npgallery.nps.gov/pdfhost/docs/NRHP/Text/${refNumber}.pdf`,
];

export const landmarkUrl = ({ refNumber }) =>
  `https://npgallery.nps.gov/NRHP/GetAsset/NHLS/${refNumber}_text`;

/** Where the National Archives keeps most nominations, for when its catalog cannot say. */
export const usualArchivesUrl = ({ stateCode, refNumber }) =>
  `https://catalog.archives.gov/medialz/electronic-records/rg-079/NPS_${stateCode}/${refNumber}.pdf`;

const isPlaceholder = (pages) => pages.length === 1 && PLACEHOLDER.test(pages[0].text);

const hasText = (pages) =>
  pages.reduce((sum, { text }) => sum + text.length, 0) >= pages.length * FEWEST_CHARACTERS_A_PAGE;

/** The text layer of the PDF at `fileUrl`. Progress carries what is read so far, as `partial`. */
export async function readFileAt(fileUrl, options) {
  // pdf.js loads while the file does; if it cannot, reading the file will say so.
  loadPdfJs().catch(() => {});
  const bytes = await downloadPdf(fileUrl, options);
  if (!bytes) return null;

  const { pages, sections } = await readPdf(bytes, {
    signal: options.signal,
    onPages: (read, pageCount) =>
      options.onProgress?.({
        label: `Reading page ${read.length + 1} of ${pageCount}`,
        fraction: read.length / pageCount,
        ...(hasText(read) && { partial: { pages: read, pageCount, fileUrl } }),
      }),
  });
  if (isPlaceholder(pages)) return null;
  const nomination = hasText(pages)
    ? { status: 'text', pages, sections, fileUrl, hasPageNumbers: true }
    : { status: 'noText', fileUrl, pageCount: pages.length, fileBytes: bytes.length };
  return { nomination, bytes };
}

/** NPGallery's file, by its second address if the first is turned away. */
export function readNpGalleryFile(place, options) {
  const [first, second] = npGalleryUrls(place);
  return readFileAt(first, options).catch((error) => {
    if (error.kind !== 'blocked' && error.kind !== 'unavailable') throw error;
    return readFileAt(second, options);
  });
}

/** The file that made the case for a National Historic Landmark. */
export const readLandmarkFile = (place, options) =>
  readFileAt(landmarkUrl(place), options).catch((error) => {
    if (error.cause?.status === NOT_FOUND) return null;
    throw error;
  });

/** The archives' own text. `onFileUrl` learns where their PDF is, or null if they have none. */
export async function readArchivesText(place, { onFileUrl, ...options }) {
  const archivesId = archivesIdOf(place);
  const file = await fetchCatalogFile(archivesId, options);
  const fileUrl = file && (file.fileUrl ?? usualArchivesUrl(place));
  onFileUrl?.(fileUrl);
  const text = file && (file.text ?? (await fetchCatalogText(archivesId, file.objectId, options)));
  if (!text) return null;
  return { nomination: { status: 'text', ...readPlainText(text), fileUrl, hasPageNumbers: false } };
}
