import { describeBuild } from '../report.js';

const COUNTS = `
  SELECT count(*) AS places, total(isLandmark) AS landmarks, total(isDistrict) AS districts,
    count(DISTINCT stateCode) AS regions, count(lat) AS mapped, count(boundary) AS outlines
  FROM Place`;

export function writeAbout(database, { snapshot, places, reasons }) {
  const counts = database.prepare(COUNTS).get();
  const leftOut = Object.fromEntries(
    Object.entries(reasons).map(([reason, listings]) => [reason, listings.length]),
  );
  database.exec('CREATE TABLE About (json TEXT NOT NULL)');
  database
    .prepare('INSERT INTO About VALUES (?)')
    .run(JSON.stringify({ ...snapshot, counts, leftOut }));
  return describeBuild({ places, reasons, snapshot, counts });
}
