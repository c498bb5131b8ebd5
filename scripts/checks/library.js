import { ok } from 'node:assert';
import { askForJpeg } from '../../src/services/archives/photos/askLibrary.js';
import {
  fetchSurveyPhotos,
  searchPictures,
  searchSurveys,
} from '../../src/services/archives/photos/catalog.js';
import { countOf, formatBytes } from '../../src/utils/format.js';

const BROOKLYN_BRIDGE = {
  refNumber: '66000523',
  name: 'Brooklyn Bridge',
  city: 'New York',
  county: 'Kings',
  state: 'New York',
  stateCode: 'NY',
};
const ROOSEVELT_ISLAND = { refNumber: '66000869', name: 'Theodore Roosevelt Island' };
const ROOSEVELT_ISLAND_SURVEY = 'dc1044';

const { signal } = new AbortController();

async function checkSearch(search) {
  const hits = await search(BROOKLYN_BRIDGE, signal);
  ok(hits.length > 0, `Nothing was found for ${BROOKLYN_BRIDGE.name}.`);
  return `${countOf(hits.length, 'hit')}, first "${hits[0].title}"`;
}

export const LIBRARY_CHECKS = {
  'Library of Congress, survey search': () => checkSearch(searchSurveys),
  'Library of Congress, picture search': () => checkSearch(searchPictures),
  async 'Library of Congress, a survey and its first image'() {
    const photos = await fetchSurveyPhotos(ROOSEVELT_ISLAND_SURVEY, ROOSEVELT_ISLAND, signal);
    ok(photos.length > 0, 'The survey lists no photographs.');
    const bytes = await askForJpeg(photos[0].fullUrl, signal);
    return `${countOf(photos.length, 'photograph')}, the first ${formatBytes(bytes.length)}`;
  },
};
