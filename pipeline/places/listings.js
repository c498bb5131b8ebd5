import { LEFT_OUT_LABELS } from '../../src/data/aboutText.js';
import { groupBy } from '../collections.js';
import { isPaperwork } from './amendments.js';
import { toStateCode } from './stateCodes.js';

const isBlank = (value) => value === null || value.length === 0;
const earliest = (dates) => dates.filter(Boolean).sort()[0] ?? null;

/** The original listing's row, with its gaps filled from the later rows for the same number. */
function mergeRows(rows) {
  if (rows.length === 1) return rows[0];
  const dateOf = ({ listedDate }) => listedDate ?? '9999';
  const [original, ...later] = rows.toSorted(
    (a, b) => isPaperwork(a.name) - isPaperwork(b.name) || dateOf(a).localeCompare(dateOf(b)),
  );
  const filled = Object.entries(original).map(([field, value]) => [
    field,
    isBlank(value) ? (later.find((row) => !isBlank(row[field]))?.[field] ?? value) : value,
  ]);
  return { ...Object.fromEntries(filled), listedDate: earliest(rows.map((row) => row.listedDate)) };
}

/** One listing for each reference number that belongs in the atlas, and why the others do not. */
export function selectListings(rows, withheldIds) {
  const listings = [];
  const reasons = Object.fromEntries(Object.keys(LEFT_OUT_LABELS).map((reason) => [reason, []]));
  for (const [id, sameNumber] of groupBy(rows, (row) => row.id)) {
    const listed = sameNumber.filter(({ status }) => status === 'listed');
    const listing = listed.length > 0 && mergeRows(listed);
    if (withheldIds.has(id)) reasons.withheld.push('');
    else if (!listing) reasons.notListed.push(sameNumber[0].status || 'no status');
    else if (!toStateCode(listing.state)) reasons.elsewhere.push(listing.state || 'no state');
    else if (!listing.name) reasons.unnamed.push(id);
    else listings.push(listing);
  }
  return { listings, reasons };
}
