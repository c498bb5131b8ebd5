import { isWikipedia } from '../../src/domain/place/wikipedia.js';
import { describeBuild } from '../report.js';

const COUNTS = `
  SELECT count(*) AS places, total(isLandmark) AS landmarks, total(isDistrict) AS districts,
    count(DISTINCT stateCode) AS regions, count(lat) AS mapped, count(boundary) AS outlines
  FROM Place`;

const WIKIPEDIA_CREDIT = 'Wikipedia contributors (CC BY-SA): some summaries and details';

/** A download's snapshot knows nothing of the files that the maintainer adds. */
function creditsOf({ credits }, places) {
  const isUsed = places.some(
    ({ summary, detailsUrl }) => summary?.source === 'wikipedia' || isWikipedia(detailsUrl),
  );
  const isCredited = credits.some((credit) => credit.includes('Wikipedia'));
  return isUsed && !isCredited ? [...credits, WIKIPEDIA_CREDIT] : credits;
}

export function writeAbout(database, { snapshot, places, reasons, unusedSummaries }) {
  const counts = database.prepare(COUNTS).get();
  const leftOut = Object.fromEntries(
    Object.entries(reasons).map(([reason, listings]) => [reason, listings.length]),
  );
  database.exec('CREATE TABLE About (json TEXT NOT NULL)');
  database
    .prepare('INSERT INTO About VALUES (?)')
    .run(JSON.stringify({ ...snapshot, credits: creditsOf(snapshot, places), counts, leftOut }));
  return describeBuild({ places, reasons, unusedSummaries, snapshot, counts });
}
