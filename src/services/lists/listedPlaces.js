import { SUMMARY_COLUMNS, toSummary } from '../register/places.js';

const BY_NUMBERS = `
  SELECT ${SUMMARY_COLUMNS}, Place.address, Place.nominationUrl
  FROM json_each(?) AS wanted CROSS JOIN Place ON Place.id = wanted.value`;

/** A Map from reference number to row summary, for those that the register has. */
export function placesByNumber(register, refNumbers) {
  const rows = register.all(BY_NUMBERS, [JSON.stringify(refNumbers)]);
  return new Map(rows.map((row) => [row.refNumber, toSummary(row)]));
}
