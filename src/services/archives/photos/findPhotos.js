import { MOST_SURVEYS, recordsShowing } from '../../../domain/photos/libraryMatch.js';
import { isOnline } from '../../device/connection.js';
import { hasNamesakeInTown, surveyIdsOf } from '../../register/surveys.js';
import { readJsonDownload, saveJsonDownload } from '../../storage/downloads.js';
import { shareWork } from '../shareWork.js';
import { fetchSurveyPhotos, searchPictures, searchSurveys } from './catalog.js';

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

async function searchForPhotos(register, place, signal) {
  const agreeing = (records) =>
    recordsShowing(place, records, { hasNamesake: hasNamesakeInTown(register, place) });
  const surveyIds = agreeing(await searchSurveys(place, signal)).map(({ id }) => id);
  const photos = await photosOfSurveys(surveyIds, place, signal);
  if (photos.length > 0) return photos;
  return agreeing(await searchPictures(place, signal)).map(({ photo }) => photo);
}

function lookUp(register, place, signal) {
  const surveyIds = surveyIdsOf(register, place);
  return surveyIds
    ? photosOfSurveys(surveyIds, place, signal)
    : searchForPhotos(register, place, signal);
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
export function findPhotos(register, place, options) {
  const key = `photos-${place.refNumber}.json`;
  return shareWork(key, options, ({ signal }) => storedOrLookedUp(register, place, key, signal));
}
