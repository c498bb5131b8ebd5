import { z } from 'zod';
import { isAllowedUrl } from '../../../domain/privacy/isAllowedUrl.js';
import { askArchives } from './askArchives.js';
import { NominationError } from './NominationError.js';

// The keyless routes of the catalog's own website. They are undocumented, and may change or close.
const PROXY = 'https://catalog.archives.gov/proxy';
const TIMEOUT_MS = 15_000;
// Anything shorter is a cover sheet or a stamp, and the file itself may hold more.
const SHORTEST_TEXT = 200;

const contribution = z.object({ contribution: z.string().nullish() });
const digitalObject = z.object({
  objectId: z.union([z.string(), z.number()]),
  objectUrl: z.string().nullish(),
  extractedText: z.string().nullish(),
  otherExtractedText: z.union([contribution, z.array(contribution)]).nullish(),
});
const record = z.object({
  naId: z.coerce.string().optional(),
  digitalObjects: z.array(digitalObject).default([]),
});
// An empty list is one of the ways in which these routes fail; it never means "no text".
const searchReply = z.object({
  body: z.object({
    hits: z.object({ hits: z.array(z.object({ _source: z.object({ record }) })).min(1) }),
  }),
});
const textReply = z.object({ digitalObjects: z.array(digitalObject).min(1) });

async function askCatalog(path, schema, signal) {
  const reply = await askArchives(`${PROXY}/${path}`, {
    headers: { accept: 'application/json' },
    timeoutMs: TIMEOUT_MS,
    signal,
  });
  try {
    return schema.parse(JSON.parse(reply.text()));
  } catch (error) {
    throw new NominationError('unavailable', error);
  }
}

function textOf({ extractedText, otherExtractedText }) {
  const contributed = [otherExtractedText ?? []].flat().map((other) => other.contribution);
  return [extractedText, ...contributed].find((text) => text?.trim().length >= SHORTEST_TEXT);
}

/** The National Archives' identifier in a place's link, or undefined. */
export const archivesIdOf = ({ nominationUrl }) =>
  nominationUrl?.match(/^https:\/\/catalog\.archives\.gov\/id\/(\d+)/)?.[1];

/** The PDF in a catalog entry as `{ objectId, fileUrl, text? }`, or null where it has none. */
export async function fetchCatalogFile(archivesId, { signal }) {
  const path = `records/search?naId=${archivesId}&includeExtractedText=true`;
  const { body } = await askCatalog(path, searchReply, signal);
  const { naId, digitalObjects } = body.hits.hits[0]._source.record;
  // It is a search, and another record's text would be checked and shown as this place's.
  if (naId && naId !== archivesId) throw new NominationError('unavailable');
  const file = digitalObjects.find(({ objectUrl }) => /\.pdf$/i.test(objectUrl));
  if (!file) return null;
  // The address is shown as a link, so it is held to the archives' hosts even if never fetched.
  const fileUrl = isAllowedUrl(file.objectUrl) ? file.objectUrl : null;
  return { objectId: file.objectId, fileUrl, text: textOf(file) };
}

/** A file's text by the second route, for when the entry came without it; or undefined. */
export async function fetchCatalogText(archivesId, objectId, { signal }) {
  const path = `extractedText/${archivesId}?objectId=${encodeURIComponent(objectId)}`;
  return textOf((await askCatalog(path, textReply, signal)).digitalObjects[0]);
}
