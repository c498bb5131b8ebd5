import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickNext } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { importPassport } from '../../src/services/passport/transfer.js';
import { listVisits } from '../../src/services/passport/visits.js';
import { USER_DATABASE_NAME, userDatabase } from '../../src/services/storage/userDatabase.js';
import { press, renderApp } from '../support/renderApp.js';
import { closeUserDatabase } from '../storage/support.js';
import { exportedVisit, manyVisits, passportJson } from './support.js';

const BRIDGE = '66000523';
const BRIDGE_VISIT = exportedVisit(1, { placeId: BRIDGE, placeName: 'Brooklyn Bridge' });

const type = async (testID, text) => fireEvent.changeText(await screen.findByTestId(testID), text);
const counters = () =>
  ['places', 'styles', 'eras'].map((name) => screen.getByTestId(`count-${name}`).props.children);
const runSql = async (sql) => (await userDatabase()).execAsync(sql);

async function startWith(visits, path = '/passport') {
  pickNext(passportJson(visits));
  await importPassport();
  await renderApp(path);
}

async function openBridgeVisit() {
  await startWith([BRIDGE_VISIT]);
  await press(`visit-row-${BRIDGE}`);
  await screen.findByTestId('save-visit');
}

describe('Place Detail', () => {
  test('marks a visit, and leads to its takeaway', async () => {
    await renderApp(`/place/${BRIDGE}`);
    await press('mark-visited');
    fireEvent.press(await screen.findByText('Visited today · Add a takeaway'));
    await type('visit-takeaway-0', 'Walk it at dusk');
    await press('save-visit');
    expect(await screen.findByText('Visited today')).toBeOnTheScreen();
    expect(await listVisits()).toMatchObject([
      { takeaway: 'Walk it at dusk', style: 'Gothic Revival' },
    ]);
  });

  test('shows an earlier visit, and offers another', async () => {
    await startWith([BRIDGE_VISIT], `/place/${BRIDGE}`);
    expect(await screen.findByText('Visited January 2, 2010')).toBeOnTheScreen();
    expect(screen.getByText('Mark visited again')).toBeOnTheScreen();
  });

  test('says when the visit could not be saved', async () => {
    await runSql('PRAGMA query_only = ON');
    await renderApp(`/place/${BRIDGE}`);
    await press('mark-visited');
    expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  });
});

describe('the passport', () => {
  test('starts empty, with nothing to export', async () => {
    await renderApp('/passport');
    await screen.findByText('No visits yet');
    expect(counters()).toEqual(['0', '0', '0']);
    expect(screen.getByTestId('export-passport')).toBeDisabled();
  });

  test('reports each import, and counts beyond the first page', async () => {
    await renderApp('/passport');
    pickNext('{');
    await press('import-passport');
    await screen.findByText(/not a passport/);

    pickNext(passportJson(manyVisits(120)));
    await press('import-passport');
    await screen.findByText('120 visits added.');
    await waitFor(() => expect(counters()).toEqual(['120', '45', '10']));

    pickNext(passportJson([exportedVisit(1, { takeaway: 'More' })]));
    await press('import-passport');
    await screen.findByText('1 visit updated.');

    pickNext(passportJson(manyVisits(120)));
    await press('import-passport');
    await screen.findByText('Everything in this file is already in your passport.');
  });

  test('offers to restore a deleted visit from a backup', async () => {
    await openBridgeVisit();
    await press('delete-visit');
    await press('confirm');
    await screen.findByText('No visits yet');
    pickNext(passportJson([BRIDGE_VISIT]));
    await press('import-passport');
    await screen.findByText('1 visit was different, or deleted, on this phone.');

    await press('review-notTaken');
    await press(`restore-${BRIDGE_VISIT.id}`);
    await screen.findByText('1 visit was restored.');
    expect(await screen.findByTestId(`visit-row-${BRIDGE}`)).toHaveTextContent(/Worth it/);
  });

  test('says when an export fails', async () => {
    await startWith([BRIDGE_VISIT]);
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
    await press('export-passport');
    expect(await screen.findByText('Nothing was exported')).toBeOnTheScreen();
  });

  test('says when its data comes from a newer release, and can try again', async () => {
    await runSql('PRAGMA user_version = 99');
    await closeUserDatabase();
    await renderApp('/passport');
    fireEvent.press(await screen.findByText('Try again'));
    expect(await screen.findByText(/comes from a newer release/)).toBeOnTheScreen();
  });

  test('that opens only at a later try still gives its ticks and bookmarks', async () => {
    const stops = [{ placeId: BRIDGE, placeName: 'Brooklyn Bridge', locality: 'New York' }];
    pickNext(passportJson([BRIDGE_VISIT], { lists: [{ id: 'saved', name: 'Saved', stops }] }));
    await importPassport();
    await closeUserDatabase();
    const holder = await openDatabaseAsync(USER_DATABASE_NAME);
    await holder.execAsync('BEGIN EXCLUSIVE');
    await renderApp('/lists');
    await screen.findByText('Your lists did not open');

    await holder.closeAsync();
    await press('back');
    await press('tab-passport');
    await press(`visit-row-${BRIDGE}`);
    expect(await screen.findByText('Visited')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/is saved/)).toBeOnTheScreen();
  });
});

describe('a visit', () => {
  test('shows its edits in the list', async () => {
    await openBridgeVisit();
    await type('visit-takeaway-0', 'Steel wire');
    await type('visit-date', '3/4/24');
    expect(screen.getByText('Read as March 4, 2024')).toBeOnTheScreen();
    await press('visit-style');
    fireEvent.press(screen.getByRole('radio', { name: 'Not set' }));
    await press('visit-era');
    fireEvent.press(screen.getByRole('radio', { name: /Gilded Age/ }));
    await press('save-visit');

    await screen.findByText(/^March 4, 2024 · /);
    expect(screen.getByText('Steel wire')).toBeOnTheScreen();
    expect(screen.getByTestId(`visit-row-${BRIDGE}`)).toHaveTextContent(/Gilded Age/);
    expect(counters()).toEqual(['1', '0', '1']);
  });

  test('is not saved with an impossible date or too long a takeaway', async () => {
    await openBridgeVisit();
    await type('visit-takeaway-0', 'a'.repeat(283));
    await type('visit-date', '2/30/2024');
    await press('save-visit');
    expect(screen.getByText(/3 characters over/)).toBeOnTheScreen();
    expect(screen.getByText(/Enter a real date/)).toBeOnTheScreen();
    expect(await listVisits()).toMatchObject([BRIDGE_VISIT]);
  });

  test('asks before typed text is lost', async () => {
    await openBridgeVisit();
    await type('visit-takeaway-0', 'Half a thought');
    await press(`place-row-${BRIDGE}`);
    await press('confirm-cancel');
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
    await press('back');
    await press('confirm');
    expect(await screen.findByText(BRIDGE_VISIT.takeaway)).toBeOnTheScreen();
  });

  test('keeps typed text when the save fails', async () => {
    await openBridgeVisit();
    await runSql('PRAGMA query_only = ON');
    await type('visit-takeaway-0', 'Not yet stored');
    await press('save-visit');
    await screen.findByText(/Free some space/);
    expect(screen.getByDisplayValue('Not yet stored')).toBeOnTheScreen();
  });

  test('is deleted only after a question', async () => {
    await openBridgeVisit();
    await press('delete-visit');
    await press('confirm-cancel');
    expect(await listVisits()).toHaveLength(1);
    await press('delete-visit');
    await press('confirm');
    await waitFor(() => expect(counters()).toEqual(['0', '0', '0']));
  });

  test('outlives its place in the register', async () => {
    const visit = exportedVisit(1);
    await startWith([visit], `/visit/${visit.id}`);
    expect(await screen.findByText(/no longer in the atlas/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(visit.takeaway)).toBeOnTheScreen();
  });

  test('that does not exist says so', async () => {
    await renderApp('/visit/none');
    expect(await screen.findByText('This visit is not in your passport')).toBeOnTheScreen();
  });
});
