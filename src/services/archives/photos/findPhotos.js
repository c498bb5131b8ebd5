import { MOST_SURVEYS, recordsShowing } from '../../../domain/photos/libraryMatch.js';
import { hasNamesakeInTown, surveyIdsOf } from '../../register/surveys.js';
import { readJsonDownload, saveJsonDownload } from '../../storage/downloads.js';
import { shareWork } from '../shareWork.js';
import { fetchSurveyPhotos, searchPictures, searchSurveys } from './catalog.js';
import { PhotoError } from './PhotoError.js';

const ENOUGH_PHOTOS = 4;
// The Library keeps digitizing, so "none" is asked again after a while.
const MISS_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

async function photosOfSurveys(surveyIds, place, signal) {
  const photos = [];
  let isAnyMissing = false;
  for (const surveyId of surveyIds.slice(0, MOST_SURVEYS)) {
    const found = await fetchSurveyPhotos(surveyId, place, signal);
    isAnyMissing ||= !found;
    photos.push(...(found ?? []));
    if (photos.length >= ENOUGH_PHOTOS) break;
  }
  // The survey is known to exist, so a 404 does not show that there are no photographs.
  if (isAnyMissing && photos.length === 0) throw new PhotoError('notFound');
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

// Release 1.1.0 stored no `isWhole`: it cut lists short, and took a 404 for "none".
const isCurrent = ({ photos, checkedAt, isWhole }) =>
  isWhole && (photos.length > 0 || Date.now() - checkedAt < MISS_LIFETIME_MS);

async function storedOrLookedUp(register, place, key, signal) {
  const stored = await readJsonDownload(key);
  if (stored && isCurrent(stored)) return stored.photos;

  try {
    const photos = await lookUp(register, place, signal);
    await saveJsonDownload(key, { photos, checkedAt: Date.now(), isWhole: true });
    return photos;
  } catch (error) {
    if (stored?.photos.length > 0 || (stored && error.kind === 'offline')) return stored.photos;
    throw error;
  }
}

export const photoListKey = ({ refNumber }) => `photos-${refNumber}.json`;

/**
 * The Library's photographs of a place (its whole record), each `{ id, placeId, title, date,
 * thumbUrl, fullUrl, sourcePageUrl, rightsNote }`. An answer is stored and a failure never is.
 * Rejects with a PhotoError or a StorageError; both have a `kind` and a message fit to show.
 */
export function findPhotos(register, place, options) {
  const key = photoListKey(place);
  return shareWork(key, options, ({ signal }) => storedOrLookedUp(register, place, key, signal));
}
