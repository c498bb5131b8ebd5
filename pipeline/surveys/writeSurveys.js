import { MOST_SURVEYS } from '../../src/domain/photos/libraryMatch.js';
import { countOf } from '../../src/utils/format.js';
import { matchSurveys } from './matchSurveys.js';
import { readSurveys } from './readSurveys.js';
import { placesLikeWithheld, withheldSites } from './withheldSites.js';

// The app reads at most three surveys of a place; the rest would only take up room.

const SCHEMA = `
  CREATE TABLE PlaceSurvey (
    placeId TEXT PRIMARY KEY,
    surveyIds TEXT NOT NULL  -- JSON, best first. A place with a row is never searched for by name
  ) WITHOUT ROWID`;

export function writeSurveys(database, { sourceDir, places, withheldRows }) {
  const withheld = withheldSites(withheldRows);
  const surveyIds = new Map([
    ...placesLikeWithheld(places, withheld).map(({ id }) => [id, []]),
    ...matchSurveys({ surveys: readSurveys(sourceDir), places, withheld }),
  ]);

  database.exec(SCHEMA);
  const insert = database.prepare('INSERT INTO PlaceSurvey VALUES (?, ?)');
  surveyIds.forEach((ids, placeId) =>
    insert.run(placeId, JSON.stringify(ids.slice(0, MOST_SURVEYS))),
  );
  const matched = [...surveyIds.values()].filter((ids) => ids.length > 0).length;
  return `${countOf(matched, 'place')} matched to a Library of Congress survey`;
}
