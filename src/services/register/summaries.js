import { SUMMARY_COLUMNS, toSummary } from './places.js';

const BY_RANKS = `
  SELECT ${SUMMARY_COLUMNS}, Place.address, Place.otherNames
  FROM json_each(?) AS wanted CROSS JOIN Place ON Place.rank = wanted.value`;

/** Summaries of the places with these ranks, in the same order, with `address` and `otherNames`. */
export const summariesOf = (register, ranks) =>
  ranks.length === 0 ? [] : register.all(BY_RANKS, [JSON.stringify(ranks)]).map(toSummary);
