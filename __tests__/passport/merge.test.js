import fc from 'fast-check';
import { applyEdit, mergeVisits } from '../../src/domain/passport/mergeVisits.js';
import { takeawaysOf } from '../../src/domain/passport/takeaways.js';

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

const daysOf = (visits) => visits.map(({ id, day }) => [id, day]);

test('any merge keeps every takeaway, has one visit a place and day, and does not repeat', () => {
  fc.assert(
    fc.property(file, file, (first, second) => {
      const merged = after(after([], first), second);
      expect(notes(merged)).toEqual(notes([...first, ...second]));
      expect(new Set(merged.map(({ placeId, day }) => placeId + day)).size).toBe(merged.length);
      expect(mergeVisits(merged, second).changed).toEqual([]);
      // The older file may still hand a visit that has moved out its own earlier takeaway.
      const again = after(merged, first);
      expect(daysOf(again)).toEqual(daysOf(merged));
      expect(notes(again)).toEqual(notes(merged));
      expect(mergeVisits(again, first).changed).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

const plain = (id, fields) => ({
  ...{ id, placeId: '1', day: '2024-03-05', takeaway: '', otherTakeaways: [] },
  ...{ style: 'Federal', era: null, superseded: [], editedAt: {} },
  ...fields,
});
const edit = (held, changes) => applyEdit(held, { ...held, ...changes }, new Date('2024-04-01'));

test('a visit that was merged in and then moved there leaves the one made here on its day', () => {
  const merged = after([plain('here')], [plain('there')]);
  const moved = [edit(plain('there'), { day: '2024-03-09' })];
  const both = after(merged, moved);
  expect(both.map(({ id, day }) => [id, day])).toEqual([
    ['here', '2024-03-05'],
    ['there', '2024-03-09'],
  ]);
  expect(mergeVisits(both, moved).changed).toEqual([]);
});

test('a style that was cleared stays clear when a visit of the same day is merged in', () => {
  const cleared = edit(plain('here'), { style: null });
  expect(after([cleared], [plain('there')])).toMatchObject([{ style: null }]);
});

test('a rewritten takeaway does not come back with other quote marks', () => {
  const rewritten = edit(plain('a', { takeaway: "Twain's desk" }), { takeaway: 'His table' });
  expect(mergeVisits([rewritten], [plain('a', { takeaway: 'Twain’s desk' })]).changed).toEqual([]);
});
