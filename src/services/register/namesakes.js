import { SUMMARY_COLUMNS, toSummary } from './places.js';

const NAMESAKES = `
  SELECT ${SUMMARY_COLUMNS}, Place.distinction
  FROM Place AS given JOIN Place USING (stateCode, city)
  WHERE given.id = ? AND given.distinction NOT NULL
    AND Place.id != given.id AND Place.name = given.name COLLATE NOCASE
  ORDER BY Place.rank`;

/** The other listings of the same name in a place's town, as summaries for a list. */
export const namesakesOf = (register, refNumber) =>
  register.all(NAMESAKES, [refNumber]).map(toSummary);
