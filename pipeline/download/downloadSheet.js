import { join } from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { keptPart } from './parts.js';

const INDEX_URL = 'https://www.nps.gov/subjects/nationalregister/data-downloads.htm';
// The date and the separators in the file's name change from one edition to the next.
const SHEET_LINK = /href=["']([^"']*national[-_]register[-_]listed[-_]?(\d{8})[^"'/]*\.xlsx)/gi;

function findNewestSheet(page) {
  const [newest] = [...String(page).matchAll(SHEET_LINK)]
    .map(([, href, edition]) => ({ url: new URL(href, INDEX_URL), edition }))
    .filter(({ url }) => url.origin === new URL(INDEX_URL).origin)
    .sort((a, b) => b.edition - a.edition);
  if (!newest) throw new Error('the page has no link to the listed sheet');
  return newest;
}

async function checkWorkbook(bytes) {
  await readSheet(bytes);
  return bytes;
}

/** The newest "listed" sheet, with its date. */
export async function downloadSheet({ fetchChecked, partsDir }) {
  const { url, edition } = await fetchChecked(INDEX_URL, findNewestSheet);
  const content = await keptPart(join(partsDir, `sheet-${edition}.xlsx`), () =>
    fetchChecked(url.href, checkWorkbook),
  );
  return { content, date: edition.replace(/(\d{4})(\d\d)/, '$1-$2-') };
}
