import { ERAS } from '../../src/domain/passport/visitEras.js';
import { STYLES } from '../../src/domain/passport/visitStyles.js';

const DAY_MS = 86_400_000;
const FIRST_VISIT = Date.UTC(2010, 0, 1, 20);

/** A visit as an export holds it. Each number gives another day, and awkward text. */
export function exportedVisit(number, fields) {
  const visitedAt = new Date(FIRST_VISIT + number * DAY_MS).toISOString();
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    placeId: String(10_000_000 + (number % 4000)),
    placeName: `O'Brien's "Café", No. ${number % 4000}`,
    locality: 'Española, New Mexico',
    visitedAt,
    day: visitedAt.slice(0, 10),
    takeaway: `"Worth it," she said; it's №${number} 🏛️👨‍👩‍👧 \\ 100% <b>brick</b>`,
    otherTakeaways: [],
    style: STYLES[number % STYLES.length],
    era: ERAS[number % ERAS.length],
    ...fields,
  };
}

/** `count` visits, latest first. */
export const manyVisits = (count) =>
  Array.from({ length: count }, (_, index) => exportedVisit(count - index));

export const passportJson = (visits, fields) =>
  JSON.stringify({ format: 'historic-places-atlas-passport', version: 1, visits, ...fields });
