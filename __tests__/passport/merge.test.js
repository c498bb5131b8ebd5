import fc from 'fast-check';
import * as lists from '../../src/domain/lists/listEdits.js';
import { byId, deletionOf } from '../../src/domain/passport/history.js';
import { reportImport } from '../../src/domain/passport/importReport.js';
import { editedMarks, inAgreement, visitsOf } from '../../src/domain/passport/marks.js';
import { mergePassports } from '../../src/domain/passport/mergePassports.js';
import { fingerprintOf, takeawayFields, takeawaysOf } from '../../src/domain/passport/takeaways.js';

const EMPTY = { visits: [], lists: [], deletions: [] };
const APRIL = Date.parse('2024-04-01');

const mark = (id, fields) => ({
  ...{ id, placeId: '1', placeName: 'Mill', day: '2024-03-05', visitedAt: '2024-03-05T20:00Z' },
  ...{ takeaway: '', otherTakeaways: [], style: 'Federal', era: null, editedAt: {} },
  ...fields,
});
const holding = (...visits) => ({ ...EMPTY, visits });
const replacing = (records, changed) => [...byId([...records, ...changed]).values()];
const marksOf = (passport, { ids }) => passport.visits.filter(({ id }) => ids.includes(id));

function edit(passport, visit, changes, now = APRIL) {
  const edited = editedMarks(marksOf(passport, visit), visit, { ...visit, ...changes }, now);
  return { ...passport, visits: inAgreement(replacing(passport.visits, edited)) };
}
const editOnly = (passport, changes) => edit(passport, visitsOf(passport.visits)[0], changes);

const without = (passport, kind, gone, now) => ({
  ...passport,
  [kind]: passport[kind].filter((record) => !gone.includes(record)),
  deletions: replacing(
    passport.deletions,
    gone.map((record) => deletionOf(record, now)),
  ),
});

// What a user may do to a phone. Few values and a clock that jumps about make clashes common.
const step = fc.record({
  phone: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    ...['mark', 'mark', 'write', 'write', 'date', 'style', 'delete', 'import', 'importOld'],
    ...['list', 'add', 'add', 'remove', 'move', 'rename', 'deleteList'],
  ),
  which: fc.nat(5),
  placeId: fc.constantFrom('1', '2', '3'),
  day: fc.constantFrom('2024-03-04', '2024-03-05'),
  texts: fc.shuffledSubarray(['x', 'y', 'z'], { maxLength: 2 }),
  style: fc.constantFrom(null, 'Federal', 'Georgian'),
  now: fc.nat(8).map((seconds) => APRIL + seconds * 1000),
});

function act(passport, { action, which, placeId, day, texts, style, now }, id) {
  const visit = visitsOf(passport.visits).at(-(which % 2) - 1);
  const list = passport.lists[which % (passport.lists.length || 1)];
  const withList = (edited) => ({ ...passport, lists: replacing(passport.lists, [edited]) });
  const place = { refNumber: placeId, name: `Place ${placeId}`, state: 'Ohio' };
  const isMarked = passport.visits.some((each) => each.placeId === placeId && each.day === day);
  const actions = {
    mark: () =>
      !isMarked && { ...passport, visits: [...passport.visits, mark(id, { placeId, day, style })] },
    write: () => visit && edit(passport, visit, takeawayFields(texts), now),
    date: () => visit && edit(passport, visit, { day }, now),
    style: () => visit && edit(passport, visit, { style }, now),
    delete: () => visit && without(passport, 'visits', marksOf(passport, visit), now),
    list: () => withList(lists.newList(id, id, now)),
    add: () => withList(lists.withPlace(list ?? lists.SAVED, place, now)),
    remove: () => list && withList(lists.withoutPlaces(list, [placeId], now)),
    move: () => list && withList(lists.moved(list, placeId, which - 3, now)),
    rename: () => list && withList(lists.renamed(list, `Trip ${which}`, now)),
    deleteList: () => list && list.id !== 'saved' && without(passport, 'lists', [list], now),
  };
  return actions[action]() || passport;
}

/** Two phones after a history of edits and imports, and every backup that either could have made. */
const history = fc.array(step, { maxLength: 40, size: 'max' }).map((steps) => {
  const phones = [EMPTY, EMPTY];
  const backups = [EMPTY];
  steps.forEach(({ phone, ...rest }, index) => {
    const file = { import: phones[1 - phone], importOld: backups.at(-rest.which) ?? EMPTY };
    phones[phone] = file[rest.action]
      ? mergePassports(phones[phone], file[rest.action])
      : act(phones[phone], rest, `id${index}`);
    backups.push(phones[phone]);
  });
  return { phones, backups };
});

const shown = (passport) => ({
  visits: visitsOf(passport.visits)
    .map((visit) => [visit.placeId, visit.day, visit.style, takeawaysOf(visit).sort()].join())
    .sort(),
  lists: passport.lists
    .map(({ id, name, stops }) => [id, name, stops.map(({ placeId }) => placeId)].join())
    .sort(),
});

const forEveryHistory = (check) =>
  fc.assert(fc.property(history, check), { numRuns: 400, seed: 18 });

describe('after any history on two phones', () => {
  test('they agree once each has imported from the other', () => {
    forEveryHistory(({ phones: [one, other] }) => {
      const merged = mergePassports(one, other);
      expect(shown(mergePassports(other, merged))).toEqual(shown(merged));
      expect(shown(mergePassports(other, one))).toEqual(shown(merged));
    });
  });

  test('importing again, or any older backup, changes nothing', () => {
    forEveryHistory(({ phones: [one, other], backups }) => {
      const merged = mergePassports(one, other);
      expect(mergePassports(merged, other)).toEqual(merged);
      // What one phone deleted and the other kept may regain what only the first had written in it.
      const [deleted, kept] = [merged.deletions, [...merged.visits, ...merged.lists]].map(byId);
      const isNotRevived = ({ id }) => !(deleted.has(id) && kept.has(id));
      for (const backup of backups.filter((_, index) => index % 4 === 0)) {
        const older = {
          ...backup,
          visits: backup.visits.filter(isNotRevived),
          lists: backup.lists.filter(isNotRevived),
        };
        expect(shown(mergePassports(merged, older))).toEqual(shown(merged));
      }
    });
  });

  test('each takeaway, visit and stop is kept, or else is offered for restoring', () => {
    const factsOf = ({ visits = [], lists: held = [] }) => [
      ...visits.flatMap((each) => [each.day, ...takeawaysOf(each)].map((it) => each.placeId + it)),
      ...held.flatMap(({ id, name, stops }) => [id + name, ...stops.map((it) => id + it.placeId)]),
    ];
    forEveryHistory(({ phones: [here, file] }) => {
      const merged = mergePassports(here, file);
      const { replaced, notTaken } = reportImport(here, file, merged);
      const keptOr = (losses) => [
        ...factsOf(merged),
        ...losses.flatMap(({ kind, copy }) => factsOf({ [kind]: [copy] })),
      ];
      expect(keptOr(replaced)).toEqual(expect.arrayContaining(factsOf(here)));
      expect(keptOr(notTaken)).toEqual(expect.arrayContaining(factsOf(file)));
    });
  });

  test('the report counts a change exactly when there is one to see', () => {
    forEveryHistory(({ phones: [here, file] }) => {
      const merged = mergePassports(here, file);
      const { added, updated, deleted } = reportImport(here, file, merged).lists;
      const isChanged = String(shown(merged).lists) !== String(shown(here).lists);
      expect(added + updated + deleted > 0).toBe(isChanged);
      const { visits } = reportImport(here, file, merged);
      const isQuiet = visits.added + visits.updated + visits.deleted === 0;
      expect(isQuiet ? shown(here).visits : shown(merged).visits).toEqual(shown(merged).visits);
    });
  });
});

test('a visit moved there, before it met the one made here, leaves that one on its day', () => {
  const merged = mergePassports(holding(mark('here')), holding(mark('there')));
  const moved = editOnly(holding(mark('there')), { day: '2024-03-09' });
  expect(visitsOf(mergePassports(merged, moved).visits)).toMatchObject([
    { ids: ['here'], day: '2024-03-05' },
    { ids: ['there'], day: '2024-03-09' },
  ]);
});

test('a style that was cleared stays clear when a visit of the same day is merged in', () => {
  const cleared = editOnly(holding(mark('here')), { style: null });
  const { visits } = mergePassports(cleared, holding(mark('there')));
  expect(visits).toMatchObject([{ style: null }, { style: null }]);
});

test('takeaways written on both phones between two imports are both kept', () => {
  const [here, there] = ['Here', 'There'].map((takeaway) =>
    editOnly(holding(mark('a', { takeaway: 'First' })), { takeaway }),
  );
  expect(mergePassports(here, there).visits.map(takeawaysOf)).toEqual([['Here', 'There']]);
});

test('a rewritten takeaway does not come back with other quote marks', () => {
  const here = editOnly(holding(mark('a', { takeaway: "Twain's desk" })), { takeaway: 'Table' });
  const { visits } = mergePassports(here, holding(mark('a', { takeaway: 'Twain’s desk' })));
  expect(visits.map(takeawaysOf)).toEqual([['Table']]);
});

test('nor does one rewritten in release 1.0.0, which took its fingerprint as typed', () => {
  const editedAt = { [fingerprintOf('Twain’s desk')]: '1970-01-01T00:00:00.001Z' };
  const here = holding(mark('a', { takeaway: 'Table', editedAt }));
  const { visits } = mergePassports(here, holding(mark('a', { takeaway: 'Twain’s desk' })));
  expect(visits.map(takeawaysOf)).toEqual([['Table']]);
});
