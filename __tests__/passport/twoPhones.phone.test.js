import { wipeDevice } from 'expo-file-system';
import { findLastVisit, listVisits } from '../../src/services/passport/visits.js';
import { closeUserDatabase } from '../../src/services/storage/userDatabase.js';
import {
  allTakeaways,
  edit,
  exported,
  importFile,
  march,
  MILL,
  NOTHING,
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
  expect(await importFile(file)).toEqual({ added: 0, merged: 1 });
  expect(await importFile(file)).toEqual(NOTHING);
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
  expect(await importFile(file)).toEqual(NOTHING);
});

test('a new visit on the day that another was moved from stays a visit of its own', async () => {
  await visitMill(march(4), 'Really the first');
  const file = await onOtherPhone(async () => {
    await edit(await lastVisit(), { date: '3/1/2024' });
    await visitMill(march(4), 'Back again');
  });
  expect(await importFile(file)).toEqual({ added: 1, merged: 1 });
  expect(await allTakeaways()).toEqual([['Back again'], ['Really the first']]);
});

test('two visits joined on the other phone are joined here', async () => {
  await visitMill(march(4), 'Wheel');
  await visitMill(march(5), 'Race');
  const file = await onOtherPhone(async () => edit(await lastVisit(), { date: '3/4/2024' }));
  expect(await importFile(file)).toEqual({ added: 0, merged: 1 });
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
