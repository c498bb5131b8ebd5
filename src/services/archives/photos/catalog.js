import { z } from 'zod';
import { itemPageUrl, LIBRARY, searchWords } from '../../../domain/photos/libraryLinks.js';
import { askCatalog } from './askLibrary.js';
import { photoOfHit, photosOfSurvey } from './toPhotos.js';

const SURVEYS = `${LIBRARY}/collections/historic-american-buildings-landscapes-and-engineering-records/?`;
const PHOTOGRAPHS = `${LIBRARY}/photos/?fa=online-format:image&`;
const HITS_A_SEARCH = 20;

// The catalog gives a field as one text, as a list or not at all, and one odd record must not
// spoil the others.
const texts = z.union([z.string().transform((text) => [text]), z.array(z.string())]).catch([]);
const optionalText = z.string().optional().catch(undefined);
const readable = (schema) =>
  z.array(schema.nullable().catch(null)).transform((items) => items.filter(Boolean));

const Hit = z.object({
  id: z
    .string()
    .regex(/\/item\/[\w.-]+\/?$/)
    .transform((url) => url.match(/([\w.-]+)\/?$/)[1]),
  title: z.string(),
  date: optionalText,
  description: texts,
  image_url: texts,
  location: texts,
  access_restricted: z.boolean().catch(false),
  item: z
    .object({
      rights_advisory: texts,
      notes: texts,
      created_published: texts,
      latlong: z.tuple([z.number(), z.number()]).optional().catch(undefined),
    })
    .prefault({}),
});

const SearchReply = z.object({ results: readable(Hit) });

const Variant = z.object({
  url: optionalText,
  width: z.number().catch(0),
  height: z.number().catch(0),
  use: optionalText,
  title: optionalText,
  aka: texts,
});

const ItemReply = z
  .object({
    item: z.object({ title: z.string(), rights_advisory: texts }),
    resources: readable(z.object({ caption: z.string(), files: readable(readable(Variant)) })),
  })
  .nullable();

async function search(collection, place, signal) {
  const query = `q=${encodeURIComponent(searchWords(place))}&fo=json&c=${HITS_A_SEARCH}&at=results`;
  const { results } = await askCatalog(collection + query, SearchReply, signal);
  return results.filter((hit) => !hit.access_restricted);
}

const toRecord = ({ id, title, location, item }) => ({
  id,
  title,
  location,
  notes: item.notes,
  latlong: item.latlong,
});

// A description counts what a survey holds: "Photo(s): 19 | Data Page(s): 14".
function hasNoPhotos({ description }) {
  const contents = description.join();
  return /\(s\): \d/.test(contents) && !contents.includes('Photo(s)');
}

/** Surveys that the Library offers for a place. Its search is fuzzy: most are of something else. */
export async function searchSurveys(place, signal) {
  const hits = await search(SURVEYS, place, signal);
  return hits.filter((hit) => !hasNoPhotos(hit)).map(toRecord);
}

/** As `searchSurveys`, for single pictures in the other collections. Each carries its `photo`. */
export async function searchPictures(place, signal) {
  const hits = await search(PHOTOGRAPHS, place, signal);
  return hits
    .filter(({ image_url }) => !image_url.some((url) => url.includes('habshaer')))
    .map((hit) => ({ ...toRecord(hit), photo: photoOfHit(hit, place) }))
    .filter(({ photo }) => photo);
}

/** A survey's photos, or null where the Library says that it has no such survey. */
export async function fetchSurveyPhotos(surveyId, place, signal) {
  const url = `${itemPageUrl(surveyId)}?fo=json&at=item,resources`;
  const survey = await askCatalog(url, ItemReply, signal);
  return survey && photosOfSurvey({ id: surveyId, ...survey }, place);
}
