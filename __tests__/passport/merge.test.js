import fc from 'fast-check';
import { mergeVisits } from '../../src/services/passport/mergeVisits.js';
import { takeawaysOf } from '../../src/utils/takeaways.js';

const time = fc.constantFrom('2024-04-01T00:00:00Z', '2024-04-02T00:00:00Z');
const visit = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  placeId: fc.constantFrom('1', '2'),
  day: fc.constantFrom('2024-03-04', '2024-03-05', '2024-03-06'),
  takeaway: fc.constantFrom('', 'x', 'y', 'z'),
  otherTakeaways: fc.constant([]),
  style: fc.constantFrom(null, 'Federal', 'Georgian'),
  editedAt: fc.record({ day: time, style: time }, { requiredKeys: [] }),
});
const file = fc.uniqueArray(visit, { selector: ({ id }) => id });

function after(held, incoming) {
  const { changed, removedIds } = mergeVisits(held, incoming);
  const byId = new Map([...held, ...changed].map((each) => [each.id, each]));
  return [...byId.values()].filter(({ id }) => !removedIds.includes(id));
}

const notes = (visits) =>
  new Set(visits.flatMap((each) => takeawaysOf(each).map((text) => each.placeId + text)));

test('any merge keeps every takeaway, has one visit a place and day, and does not repeat', () => {
  fc.assert(
    fc.property(file, file, (first, second) => {
      const merged = after(after([], first), second);
      expect(notes(merged)).toEqual(notes([...first, ...second]));
      expect(new Set(merged.map(({ placeId, day }) => placeId + day)).size).toBe(merged.length);
      expect(mergeVisits(merged, first).changed).toEqual([]);
      expect(mergeVisits(merged, second).changed).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
