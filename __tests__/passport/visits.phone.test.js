import { Paths, wipeDevice } from 'expo-file-system';
import { MAX_FILE_BYTES } from '../../src/domain/passport/passportFile.js';
import { importPassport } from '../../src/services/passport/transfer.js';
import {
  countPassport,
  findLastVisit,
  listVisits,
  markVisited,
} from '../../src/services/passport/visits.js';
import { closeUserDatabase } from '../storage/support.js';
import {
  allTakeaways,
  edit,
  exported,
  importFile,
  importSaying,
  march,
  MILL,
  NOTHING,
  NOTHING_NEWER,
  visitMill,
} from './collecting.js';
import { exportedVisit, manyVisits, passportJson } from './support.js';

describe('marking a place visited', () => {
  test('fills the visit in from the record', async () => {
    await markVisited(MILL, march(4));
    expect(await listVisits()).toMatchObject([
      {
        placeId: '00000123',
        placeName: 'Old Mill',
        locality: 'Troy, New York',
        day: '2024-03-04',
        style: 'Greek Revival',
        era: 'Antebellum (1830–1860)',
      },
    ]);
  });

  test('keeps the style that the record gives, and counts each style once', async () => {
    const styles = ['Octagon', 'Mayan Revival', 'Skyscraper; Modern', 'OCTAGON', null];
    for (const [day, style] of styles.entries()) {
      await markVisited({ ...MILL, refNumber: String(day), style }, march(20 - day));
    }
    const kept = (await listVisits()).map(({ style }) => style);
    expect(kept).toEqual(['Octagon', 'Mayan Revival', 'Skyscraper', 'OCTAGON', null]);
    expect(await countPassport()).toMatchObject({ places: 5, styles: 3 });
  });

  test('again on the same local day updates the visit and keeps its takeaway', async () => {
    const { id } = await visitMill(march(4, 0), 'Fine wheel');
    await markVisited(MILL, march(4, 23));
    expect(await listVisits()).toMatchObject([
      { id, takeaway: 'Fine wheel', visitedAt: march(4, 23).toISOString() },
    ]);
  });

  test('twice at once makes one visit', async () => {
    await Promise.all([markVisited(MILL, march(4)), markVisited(MILL, march(4))]);
    expect(await listVisits()).toHaveLength(1);
  });

  test('on another day adds a visit, with the style that the user chose', async () => {
    await edit(await visitMill(march(4), 'First'), { style: 'Federal', era: null });
    await markVisited(MILL, march(5));
    expect(await findLastVisit(MILL.refNumber)).toMatchObject({ takeaway: '', style: 'Federal' });
    expect(await countPassport()).toEqual({ visits: 2, places: 1, styles: 1, eras: 0 });
  });
});

test("moving a visit onto another's day keeps both takeaways, however long", async () => {
  const [castles, towers] = ['🏰'.repeat(280), '🗼'.repeat(280)];
  await visitMill(march(4, 15), castles);
  await edit(await visitMill(march(5), towers), { date: '3/4/2024' });
  expect(await allTakeaways()).toEqual([[towers, castles]]);

  const file = await exported();
  await closeUserDatabase();
  wipeDevice();
  expect(await importSaying(file)).toBe('1 visit added.');
  expect(await importSaying(file)).toBe(NOTHING);
  await edit(await findLastVisit(MILL.refNumber), { style: 'Federal' });
  expect(await allTakeaways()).toEqual([[towers, castles]]);
});

describe('importing', () => {
  const otherPhone = (fields) =>
    passportJson([exportedVisit(1, { placeId: MILL.refNumber, day: '2024-03-04', ...fields })]);

  test('5,000 visits survive an import, a restart and an export unchanged', async () => {
    const visits = manyVisits(5000);
    expect(await importSaying(passportJson(visits))).toBe('5,000 visits added.');
    await closeUserDatabase();
    const file = await exported();
    expect(JSON.parse(file).visits).toEqual(visits);
    expect(await importSaying(file)).toBe(NOTHING);
  });

  test('a visit with 10,000 takeaways is imported whole, and once', async () => {
    const otherTakeaways = Array.from({ length: 10_000 }, (_, index) => `Note ${index}`);
    await importFile(otherPhone({ otherTakeaways }));
    expect(await importSaying(await exported())).toBe(NOTHING);
    expect(await listVisits()).toMatchObject([{ otherTakeaways }]);
  });

  test('a visit from another phone on the same day joins the one here, once', async () => {
    await visitMill(march(4), 'Unsafe stairs');
    const file = otherPhone({ takeaway: 'safe stairs' });
    expect(await importSaying(file)).toBe('1 visit updated.');
    await edit(await findLastVisit(MILL.refNumber), { date: '3/1/2024' });
    expect(await importSaying(file)).toBe(NOTHING_NEWER);
    expect(await allTakeaways()).toEqual([
      expect.arrayContaining(['Unsafe stairs', 'safe stairs']),
    ]);
  });

  test('an older export undoes no edit', async () => {
    const first = await visitMill(march(4), 'Tpyo');
    const second = await visitMill(march(5), 'Second');
    const older = await exported();
    await edit(first, { takeaways: ['Typo'], date: '3/1/2024', style: null });
    await edit(second, { date: '3/1/2024' });
    const before = await listVisits();
    expect(await importSaying(older)).toBe(NOTHING_NEWER);
    expect(await listVisits()).toEqual(before);
  });

  test('a takeaway from a file that does not say when it was written is added beside the one here', async () => {
    const { id } = await visitMill(march(4), 'Written here');
    await importFile(otherPhone({ id, takeaway: 'Written there' }));
    expect(await allTakeaways()).toEqual([['Written here', 'Written there']]);
  });

  test("a visit with the id of another place's visit replaces nothing", async () => {
    const { id } = await visitMill(march(4), 'Mill');
    const file = passportJson([exportedVisit(1, { id, takeaway: 'Café' })]);
    await importFile(file);
    await importFile(file);
    expect(await allTakeaways()).toEqual([['Mill'], ['Café']]);
  });

  test('a file saved again with a byte order mark, tabs and CRLF is read the same', async () => {
    const visits = manyVisits(2);
    const indented = JSON.stringify(JSON.parse(passportJson(visits)), null, '\t');
    await importFile(`\ufeff${indented.replaceAll('\n', '\r\n')}`);
    expect(await listVisits()).toMatchObject(visits);
  });

  test.each([
    ['accents in two parts', (file) => file.normalize('NFD')],
    ['curly quotes and fixed spaces', (file) => file.replace("It's a", 'It’s\u00a0a')],
    ['padded values', (file) => file.replace(/"(10000001|2010-01-02)"/g, '" $1 "')],
    ['times in another form', (file) => file.replace('T20:00:00.000Z', ' 15:00:00-0500')],
    ['blanks for nulls', (file) => file.replace('null', '""')],
    ['its version as text', (file) => file.replace('"version":1', '"version":"1"')],
  ])('a file saved again with %s holds the same visit', async (_, saveAgain) => {
    const visit = exportedVisit(1, { takeaway: "It's a café", style: 'Châteauesque', era: null });
    const file = passportJson([visit]);
    expect(saveAgain(file)).not.toBe(file);
    await importFile(saveAgain(file));
    expect(await importSaying(file)).toBe(NOTHING);
    const { placeId, visitedAt, day, style, era } = visit;
    expect(await listVisits()).toMatchObject([{ placeId, visitedAt, day, style, era }]);
  });

  const withSecond = (fields) => passportJson([exportedVisit(1), exportedVisit(2, fields)]);
  test.each([
    ['cut off', withSecond().slice(0, -40), /cut off/],
    ['not UTF-8', Buffer.from(withSecond(), 'latin1'), /UTF-8/],
    ['UTF-16', Buffer.from(`\ufeff${withSecond()}`, 'utf16le'), /UTF-8/],
    ['empty', '', /not a passport/],
    ['a spreadsheet', 'name,date\nMill,2024-03-04', /not a passport/],
    ["another app's JSON", '{"visits":[]}', /not a passport/],
    ['null', 'null', /not a passport/],
    ['without visits', passportJson(undefined), /cut off/],
    ['from a newer release', passportJson([], { version: 3 }), /newer release/],
    ['oversized', Buffer.alloc(MAX_FILE_BYTES + 1), /too large.*100\.0 MB/],
    ['wrong in a date', withSecond({ day: '2023-02-29' }), /"day" of entry 2 .* not a date/],
    ['wrong in a takeaway', withSecond({ takeaway: 'a'.repeat(281) }), /over 280 characters/],
    ['wrong in a style', withSecond({ style: 7 }), /"style" of entry 2/],
    ['wrong in an era', withSecond({ era: 'Jurassic' }), /"era" of entry 2/],
    [
      'wrong in a time of change',
      withSecond({ editedAt: { day: 'soon' } }),
      /"editedAt" of entry 2/,
    ],
    [
      'wrong in a list',
      passportJson([], { lists: [{ id: 'a', name: 'A', stops: [7] }] }),
      /"stops" of list 1/,
    ],
    [
      'wrong in a deletion',
      passportJson([], { deletions: [{ id: 'a' }] }),
      /"deletedAt" of deletion 1/,
    ],
    [
      'wrong a million times',
      withSecond({ otherTakeaways: Array(1e6).fill(0) }),
      /"otherTakeaways"/,
    ],
    ['nested deeply', '['.repeat(20_000_000), /nested too deeply/],
    ['made of empty parts', `[${'{},'.repeat(4_000_000)}{}]`, /too many parts/],
    ['wrong in an entry', passportJson([exportedVisit(1), 7]), /Entry 2 .* not a visit/],
    ['repeating an id', withSecond({ id: exportedVisit(1).id }), /used twice/],
  ])('a file that is %s changes nothing and says why', async (_, content, reason) => {
    await visitMill(march(4), 'Mine');
    await expect(importFile(content)).rejects.toThrow(reason);
    expect(await allTakeaways()).toEqual([['Mine']]);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('cancelling the picker does nothing', async () => {
    expect(await importPassport()).toBeNull();
  });
});
