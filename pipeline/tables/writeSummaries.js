import { deflateRawSync } from 'node:zlib';
import { SUMMARY_LINK } from './shortLinks.js';

// One summary is too short to deflate well alone, so each starts from a sample of them all.
const DICTIONARY_SAMPLES = 32;
const MAX_DICTIONARY_BYTES = 16_000;

const SCHEMA = `
  CREATE TABLE PlaceSummary (
    placeRank INTEGER PRIMARY KEY,
    deflatedText BLOB NOT NULL,
    source TEXT NOT NULL,  -- 'wikipedia', 'nomination' or 'other'
    link TEXT,
    page INTEGER           -- of the nomination, where that is known
  );
  CREATE TABLE SummaryDictionary (dictionary BLOB NOT NULL);
  CREATE VIEW SummaryOfPlace AS
    SELECT id, deflatedText, source, page, ${SUMMARY_LINK.expand('link')} AS url
    FROM Place JOIN PlaceSummary ON placeRank = rank`;

function dictionaryFor(texts) {
  const step = Math.ceil(texts.length / DICTIONARY_SAMPLES);
  const sample = texts.filter((text, index) => index % step === 0);
  return Buffer.from(sample.join(' ')).subarray(-MAX_DICTIONARY_BYTES);
}

export function writeSummaries(database, places) {
  const summarised = places.filter(({ summary }) => summary);
  const dictionary = dictionaryFor(summarised.map(({ summary }) => summary.text));
  database.exec(SCHEMA);
  database.prepare('INSERT INTO SummaryDictionary VALUES (?)').run(dictionary);
  const insert = database.prepare('INSERT INTO PlaceSummary VALUES (?, ?, ?, ?, ?)');
  for (const place of summarised) {
    const { text, source, url, page } = place.summary;
    const link = SUMMARY_LINK.shorten(url, place) ?? null;
    insert.run(place.rank, deflateRawSync(text, { dictionary }), source, link, page);
  }
}
