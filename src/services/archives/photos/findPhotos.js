import { recordsShowing } from '../../../utils/libraryMatch.js';
import { isOnline } from '../../device/connection.js';
import { hasNamesakeInTown, isUnsearchable, surveyIdsOf } from '../../register/surveys.js';
import { readJsonDownload, saveJsonDownload } from '../../storage/downloads.js';
import { shareWork } from './abortable.js';
import { fetchSurveyPhotos, searchPictures, searchSurveys } from './catalog.js';

const MOST_SURVEYS = 3;
const ENOUGH_PHOTOS = 4;
const MOST_PHOTOS = 40;
// The Library keeps digitizing, so "none" is asked again after a while.
const MISS_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

async function photosOfSurveys(surveyIds, place, signal) {
  const photos = [];
  for (const surveyId of surveyIds.slice(0, MOST_SURVEYS)) {
    photos.push(...(await fetchSurveyPhotos(surveyId, place, signal)));
    if (photos.length >= ENOUGH_PHOTOS) break;
  }
  return photos;
}

async function lookUp(register, place, signal) {
  const hasNamesake = hasNamesakeInTown(register, place);
  const searchFor = async (search) =>
    recordsShowing(place, await search(place, signal), { hasNamesake });

  let surveyIds = surveyIdsOf(register, place);
  if (surveyIds.length === 0) surveyIds = (await searchFor(searchSurveys)).map(({ id }) => id);
  const photos = await photosOfSurveys(surveyIds, place, signal);
  return photos.length > 0 ? photos : (await searchFor(searchPictures)).map(({ photo }) => photo);
}

async function storedOrLookedUp(register, place, key, signal) {
  const stored = await readJsonDownload(key);
  const isCurrent = stored?.photos.length > 0 || Date.now() - stored?.checkedAt < MISS_LIFETIME_MS;
  if (stored && (isCurrent || !isOnline())) return stored.photos;

  const photos = (await lookUp(register, place, signal)).slice(0, MOST_PHOTOS);
  await saveJsonDownload(key, { photos, checkedAt: Date.now() });
  return photos;
}

/**
 * The Library's photographs of a place (its whole record), each `{ id, placeId, title, date,
 * thumbUrl, fullUrl, sourcePageUrl, rightsNote }`. An answer is stored and a failure never is.
 * Rejects with a PhotoError or a StorageError; both have a `kind` and a message fit to show.
 */
export async function findPhotos(register, place, { signal } = {}) {
  if (isUnsearchable(register, place)) return [];
  const key = `photos-${place.refNumber}.json`;
  return shareWork(key, (shared) => storedOrLookedUp(register, place, key, shared), signal);
}
