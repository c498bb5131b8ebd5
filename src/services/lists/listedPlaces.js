import { SUMMARY_COLUMNS, toSummary } from '../register/places.js';

// As one JSON text, since handing over each column of 500 rows takes several times as long.
const FIELDS = `${SUMMARY_COLUMNS}, Place.address, Place.nominationUrl`.replace(
  /Place\.(\w+)/g,
  "'$1', $&",
);
const BY_NUMBERS = `
  SELECT json_group_array(json_object(${FIELDS})) AS places
  FROM json_each(?) AS wanted CROSS JOIN Place ON Place.id = wanted.value`;

/** A Map from reference number to row summary, for those that the register has. */
export function placesByNumber(register, refNumbers) {
  const { places } = register.get(BY_NUMBERS, [JSON.stringify(refNumbers)]);
  return new Map(JSON.parse(places).map((row) => [row.refNumber, toSummary(row)]));
}

/** Gives `placesByNumber` for a list that changes a stop at a time: it asks only about new ones. */
export function placeFinder(register) {
  const known = new Map();
  return (refNumbers) => {
    const unknown = refNumbers.filter((refNumber) => !known.has(refNumber));
    for (const [refNumber, place] of placesByNumber(register, unknown)) known.set(refNumber, place);
    return known;
  };
}
