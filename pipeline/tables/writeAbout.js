import { countOf } from '../../src/utils/format.js';

const COUNTS = `
  SELECT count(*) AS places, total(isLandmark) AS landmarks, total(isDistrict) AS districts,
    count(DISTINCT stateCode) AS regions, count(lat) AS mapped
  FROM Place`;

export function writeAbout(database, { snapshot, leftOut }) {
  const counts = database.prepare(COUNTS).get();
  database.exec('CREATE TABLE About (json TEXT NOT NULL)');
  database
    .prepare('INSERT INTO About VALUES (?)')
    .run(JSON.stringify({ ...snapshot, counts, leftOut }));
  return `${countOf(counts.places, 'place')}, ${countOf(counts.landmarks, 'landmark')}`;
}
