import { ok } from 'node:assert';
import {
  archivesIdOf,
  fetchCatalogFile,
  fetchCatalogText,
} from '../../src/services/archives/nominations/catalog.js';
import {
  landmarkUrl,
  npGalleryUrls,
  readFileAt,
  usualArchivesUrl,
} from '../../src/services/archives/nominations/routes.js';
import { countOf } from '../../src/utils/format.js';

const ARCHITECTS_BUILDING = { refNumber: '95000531' };
const BAGLEY_HOUSE = { refNumber: '85002934' };
const NO_SUCH_PLACE = { refNumber: '99999999' };
const STUART_BIRTHPLACE = {
  refNumber: '66000004',
  stateCode: 'RI',
  nominationUrl: 'https://catalog.archives.gov/id/41374786',
};

const OPTIONS = { confirmLargeDownload: () => true };
const ARCHIVES_ID = archivesIdOf(STUART_BIRTHPLACE);

async function checkFile(url) {
  const found = await readFileAt(url, OPTIONS);
  ok(found, `${url} gave the placeholder or a picture.`);
  const { status, pages, sections } = found.nomination;
  ok(status === 'text', `${url} has no text layer.`);
  const significance = sections.significance
    ? `on page ${sections.significance.page}`
    : 'not found';
  return `${countOf(pages.length, 'page')}, statement of significance ${significance}`;
}

async function catalogFile() {
  const file = await fetchCatalogFile(ARCHIVES_ID, OPTIONS);
  ok(file, 'The entry lists no PDF.');
  return file;
}

function checkText(text) {
  ok(text, 'The reply holds no text.');
  return countOf(text.length, 'character');
}

/** Each resolves to what it saw, or rejects with what was wrong. */
export const ARCHIVE_CHECKS = {
  'NPGallery, first address': () => checkFile(npGalleryUrls(ARCHITECTS_BUILDING)[0]),
  'NPGallery, second address': () => checkFile(npGalleryUrls(BAGLEY_HOUSE)[1]),
  'NPGallery, landmarks’ address': () => checkFile(landmarkUrl(STUART_BIRTHPLACE)),
  async 'NPGallery, unknown number'() {
    const found = await readFileAt(npGalleryUrls(NO_SUCH_PLACE)[0], OPTIONS);
    ok(!found, 'Its answer was taken for a nomination.');
    return 'read as not digitized';
  },
  'National Archives, text in the entry': async () => checkText((await catalogFile()).text),
  async 'National Archives, text by object'() {
    const { objectId } = await catalogFile();
    return checkText(await fetchCatalogText(ARCHIVES_ID, objectId, OPTIONS));
  },
  async 'National Archives, listed file'() {
    const { fileUrl } = await catalogFile();
    ok(fileUrl, 'The file is on a host that src/data/hosts.js does not allow.');
    return checkFile(fileUrl);
  },
  'National Archives, usual address': () => checkFile(usualArchivesUrl(STUART_BIRTHPLACE)),
};
