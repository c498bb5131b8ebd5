import { screen, waitFor } from '@testing-library/react-native';
import { pickNext } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { resetStores } from 'zustand';
import { moved, renamed, withoutPlaces } from '../../src/domain/lists/listEdits.js';
import { fingerprintOf } from '../../src/domain/passport/takeaways.js';
import { editList, readLists } from '../../src/services/lists/lists.js';
import { listVisits } from '../../src/services/passport/visits.js';
import { userDatabase } from '../../src/services/storage/userDatabase.js';
import { press, renderApp } from '../support/renderApp.js';
import { closeUserDatabase } from '../storage/support.js';
import { allTakeaways, edit, importFile } from './collecting.js';
import { exportedVisit, manyVisits, passportJson } from './support.js';

const [APRIL, MAY] = ['2024-04-01T00:00:00.000Z', '2024-05-01T00:00:00.000Z'];
const VISIT = exportedVisit(1, { takeaway: 'In no backup' });
const REWRITTEN = {
  ...VISIT,
  takeaway: 'Rewritten',
  editedAt: { [fingerprintOf('In no backup')]: APRIL, [fingerprintOf('Rewritten')]: APRIL },
};

const fileOf = ({ visits = [], ...rest }) => passportJson(visits, { version: 2, ...rest });
const deleting = (records) =>
  fileOf({ deletions: records.map(({ id }) => ({ id, deletedAt: MAY })) });
const trip = (placeIds, editedAt) => ({
  id: 'trip',
  name: 'Trip',
  stops: [...placeIds].map((placeId) => ({ placeId, placeName: placeId, locality: 'Troy' })),
  editedAt,
});
async function storedTrip() {
  const { name, stops } = (await readLists()).find(({ id }) => id === 'trip');
  return [name, stops.map(({ placeId }) => placeId).join('')];
}
const runSql = async (sql) => (await userDatabase()).execAsync(sql);
const expectNoneLeft = () =>
  waitFor(() => expect(screen.queryByTestId('review-replaced')).toBeNull());

async function restart() {
  screen.unmount();
  await closeUserDatabase();
  resetStores();
  await renderApp('/passport');
}

async function reviewAfter(...files) {
  for (const file of files) await importFile(file);
  await renderApp('/passport');
  await press('review-replaced');
}

test('a visit that an import deleted outlasts Export, a later import and a restart', async () => {
  await importFile(fileOf({ visits: [VISIT] }));
  await renderApp('/passport');
  pickNext(fileOf({ visits: [exportedVisit(2)], deletions: [{ id: VISIT.id, deletedAt: MAY }] }));
  await press('import-passport');
  await screen.findByText(/1 visit deleted/);
  await press('export-passport');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await importFile(deleting([VISIT]));
  await restart();

  await press('review-replaced');
  await press(`restore-${VISIT.id}`);
  await screen.findByText('1 visit was restored.');
  await expectNoneLeft();
  expect(await allTakeaways()).toContainEqual(['In no backup']);

  pickNext(deleting([VISIT]));
  await press('import-passport');
  await screen.findByText(/1 visit deleted in the file but kept/);
  expect(screen.queryByText('1 visit was restored.')).toBeNull();
});

test('an import that cannot store what it replaces changes nothing', async () => {
  await importFile(fileOf({ visits: [VISIT] }));
  await runSql(
    "CREATE TRIGGER full BEFORE INSERT ON Replaced BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );
  await expect(importFile(deleting([VISIT]))).rejects.toMatchObject({ kind: 'notSaved' });
  expect(await allTakeaways()).toEqual([['In no backup']]);
});

test('copies of one visit or list from two imports are restored together', async () => {
  await reviewAfter(
    fileOf({ visits: [VISIT], lists: [trip('ab')] }),
    fileOf({ visits: [REWRITTEN], lists: [trip('bc', { 'stop:a': APRIL, 'stop:c': APRIL })] }),
    deleting([VISIT, trip('')]),
  );
  await press('restore-all');
  await expectNoneLeft();
  expect(await allTakeaways()).toEqual([['Rewritten', 'In no backup']]);
  expect(await storedTrip()).toEqual(['Trip', 'abc']);
});

test('restoring brings back what the import took, and undoes no edit made since', async () => {
  await importFile(fileOf({ visits: [VISIT], lists: [trip('abcd')] }));
  await importFile(fileOf({ visits: [REWRITTEN], lists: [trip('bcd', { 'stop:a': APRIL })] }));
  await edit((await listVisits())[0], { date: '3/1/2024', style: 'Octagon' });
  await editList('trip', (list, now) =>
    renamed(moved(withoutPlaces(list, ['c'], now), 'd', -1, now), 'Outing', now),
  );

  await reviewAfter();
  await press('restore-all');
  await expectNoneLeft();
  expect(await listVisits()).toMatchObject([
    { day: '2024-03-01', style: 'Octagon', otherTakeaways: ['In no backup'] },
  ]);
  expect(await storedTrip()).toEqual(['Outing', 'adb']);
});

test('Restore all reaches the copies beyond those shown', async () => {
  const visits = manyVisits(45);
  await reviewAfter(fileOf({ visits }), deleting(visits));
  await press('more-losses');
  await waitFor(() => expect(screen.getAllByText('Restore')).toHaveLength(40));
  await press('restore-all');
  await screen.findByText('45 visits were restored.');
  expect(await listVisits()).toMatchObject(visits);
});

test('a copy stays when restoring it fails', async () => {
  await reviewAfter(fileOf({ visits: [VISIT] }), deleting([VISIT]));
  await runSql('PRAGMA query_only = ON');
  await press(`restore-${VISIT.id}`);
  await screen.findByText('Nothing was restored');
  await restart();
  await press('review-replaced');
  expect(screen.getByText(/In no backup/)).toBeOnTheScreen();
});

test('copies are dismissed, one or all, only after a question', async () => {
  const visits = manyVisits(3);
  await reviewAfter(fileOf({ visits }), deleting(visits));
  await press('dismiss-all');
  await press('cancel-dismiss-all');
  await press(`dismiss-${visits[0].id}`);
  await press(`confirm-dismiss-${visits[0].id}`);
  await screen.findByText('Restore all (2)');
  expect(screen.queryByTestId(`restore-${visits[0].id}`)).toBeNull();

  await press('dismiss-all');
  await press('confirm-dismiss-all');
  await expectNoneLeft();
  expect(await (await userDatabase()).getAllAsync('SELECT * FROM Replaced')).toEqual([]);
  expect(await listVisits()).toEqual([]);
});
