import { wipeDevice } from 'expo-file-system';
import { restore } from '../../src/services/passport/restore.js';
import { deleteVisit, findLastVisit, listVisits } from '../../src/services/passport/visits.js';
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

const lastVisit = () => findLastVisit(MILL.refNumber);

/** Goes on with another phone, which holds what `file` does. */
async function switchTo(file) {
  await closeUserDatabase();
  wipeDevice();
  await importFile(file);
}

/** Exports what `work` makes of the present passport on another phone, and comes back. */
async function onOtherPhone(work) {
  const here = await exported();
  await switchTo(here);
  await work();
  const there = await exported();
  await switchTo(here);
  return there;
}

test('a date, style and era changed on the other phone are brought over, once', async () => {
  await visitMill(march(4), 'Fine wheel');
  const file = await onOtherPhone(async () =>
    edit(await lastVisit(), { date: '3/1/2024', style: 'Federal', era: null }),
  );
  expect(await importSaying(file)).toBe('1 visit updated.');
  expect(await importSaying(file)).toBe(NOTHING);
  expect(await listVisits()).toMatchObject([
    { day: '2024-03-01', visitedAt: march(1).toISOString(), style: 'Federal', era: null },
  ]);
});

test('changed on both phones, each of date, style and era follows its own later edit', async () => {
  await visitMill(march(4), 'Fine wheel');
  const file = await onOtherPhone(async () =>
    edit(await lastVisit(), { style: 'Federal', era: null }, march(10)),
  );
  await edit(await lastVisit(), { style: 'Georgian', date: '3/1/2024' }, march(11));
  await importFile(file);
  expect(await listVisits()).toMatchObject([{ day: '2024-03-01', style: 'Georgian', era: null }]);
});

test('an edit stands although the phone that it corrects had a fast clock', async () => {
  await visitMill(march(4), 'Fine wheel');
  const file = await onOtherPhone(async () =>
    edit(await lastVisit(), { style: 'Federal' }, march(20)),
  );
  await importFile(file);
  await edit(await lastVisit(), { style: 'Georgian' }, march(10));
  expect(await importSaying(file)).toBe(NOTHING_NEWER);
  expect(await listVisits()).toMatchObject([{ style: 'Georgian' }]);
});

test('a new visit on the day that another was moved from stays a visit of its own', async () => {
  await visitMill(march(4), 'Really the first');
  const file = await onOtherPhone(async () => {
    await edit(await lastVisit(), { date: '3/1/2024' });
    await visitMill(march(4), 'Back again');
  });
  expect(await importSaying(file)).toBe('1 visit added. 1 visit updated.');
  expect(await allTakeaways()).toEqual([['Back again'], ['Really the first']]);
});

test('two visits joined on the other phone are joined here', async () => {
  await visitMill(march(4, 15), 'Wheel');
  await visitMill(march(5), 'Race');
  const file = await onOtherPhone(async () => edit(await lastVisit(), { date: '3/4/2024' }));
  expect(await importSaying(file)).toBe('1 visit updated.');
  expect(await allTakeaways()).toEqual([['Race', 'Wheel']]);
});

test('a form opened before an import finished does not save over what it brought', async () => {
  await visitMill(march(4), 'Tpyo');
  const file = await onOtherPhone(async () =>
    edit(await lastVisit(), { takeaways: ['From there'], style: 'Federal' }),
  );
  const inForm = await lastVisit();
  await importFile(file);
  await edit(inForm, { takeaways: ['Typo'] });
  expect(await listVisits()).toMatchObject([
    { takeaway: 'Typo', otherTakeaways: ['From there'], style: 'Federal' },
  ]);
});

test('a takeaway corrected on the other phone replaces the one here', async () => {
  await visitMill(march(4), 'Tpyo');
  const file = await onOtherPhone(async () => edit(await lastVisit(), { takeaways: ['Typo'] }));
  const report = await importFile(file);
  expect(await allTakeaways()).toEqual([['Typo']]);
  expect(report.replaced).toMatchObject([{ parts: ['The takeaway “Tpyo”'] }]);
});

test('a visit marked on both phones stays one when its date is corrected', async () => {
  const blank = await exported();
  await visitMill(march(4), 'From here');
  const here = await exported();
  await switchTo(blank);
  await visitMill(march(4, 15), 'From there');
  const there = await exported();
  await importFile(here);
  await edit(await lastVisit(), { date: '3/1/2024' });
  const corrected = await exported();

  await switchTo(here);
  await importFile(there);
  await importFile(corrected);
  expect(await listVisits()).toMatchObject([
    { day: '2024-03-01', takeaway: 'From here', otherTakeaways: ['From there'] },
  ]);
});

test('a deleted visit does not return from the other phone, and the report names it', async () => {
  const { id } = await visitMill(march(4), 'Marked by mistake');
  const file = await exported();
  await deleteVisit(id);
  const report = await importFile(file);
  expect(await listVisits()).toEqual([]);
  expect(report.notTaken).toMatchObject([{ title: 'Old Mill, March 4, 2024', lost: null }]);
});

test('a deletion reaches the other phone, and the file keeps nothing of the visit', async () => {
  const { id } = await visitMill(march(4), 'Marked by mistake');
  const file = await onOtherPhone(() => deleteVisit(id));
  expect(file).not.toMatch(/mistake|Mill|2024-03-04/);
  expect(await importSaying(file)).toBe('1 visit deleted, as in the file.');
  expect(await listVisits()).toEqual([]);
});

test('a visit edited after the other phone deleted it is kept, and that is said', async () => {
  const { id } = await visitMill(march(4), 'Fine wheel');
  const file = await onOtherPhone(() => deleteVisit(id));
  await edit(await lastVisit(), { style: 'Federal' }, new Date(Date.now() + 60_000));
  expect(await importSaying(file)).toMatch(/^1 visit deleted in the file but kept/);
  expect(await allTakeaways()).toEqual([['Fine wheel']]);
});

test.each([
  ['a cleared takeaway', (visit) => edit(visit, { takeaways: [''], date: '3/1/2024' })],
  ['a deleted visit', ({ id }) => deleteVisit(id)],
])('%s is restored from a backup on purpose, for good', async (_, mistake) => {
  const visit = await visitMill(march(4), 'Fine wheel');
  const backup = await exported();
  await mistake(visit);
  const mistaken = await exported();
  expect(await importSaying(backup)).toBe(NOTHING_NEWER);

  await restore((await importFile(backup)).notTaken);
  await importFile(mistaken);
  expect(await listVisits()).toMatchObject([{ ...visit, editedAt: {} }]);
  expect(await importSaying(backup)).toBe(NOTHING);
});
