import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickNext } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { locationState } from 'expo-location';
import { shareAsync } from 'expo-sharing';
import { withPlace } from '../../src/domain/lists/listEdits.js';
import { createList, editList, readLists } from '../../src/services/lists/lists.js';
import { userDatabase } from '../../src/services/storage/userDatabase.js';
import { exported, importFile, importSaying, NOTHING } from '../passport/collecting.js';
import { passportJson } from '../passport/support.js';
import { renderApp } from '../support/renderApp.js';

const [BRIDGE, HOUSE, ALAMO, GONE] = ['66000523', '66000884', '66000808', '00000000'];

async function press(testID) {
  const control = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(control));
}
const type = async (text) => fireEvent.changeText(await screen.findByTestId('list-name'), text);
const refuseWrites = async (is) => (await userDatabase()).execAsync(`PRAGMA query_only = ${is}`);
const stored = async () =>
  Object.fromEntries(
    (await readLists()).map(({ name, stops }) => [name, stops.map(({ placeId }) => placeId)]),
  );
const expectStored = (lists) => waitFor(async () => expect(await stored()).toEqual(lists));
const expectTrip = (Trip) => expectStored({ Saved: [], Trip });

async function openTrip(refNumbers) {
  const { id } = await createList('Trip');
  for (const refNumber of refNumbers) {
    const place = { refNumber, name: 'Old Mill', city: 'Troy', state: 'New York' };
    await editList(id, (list, now) => withPlace(list, place, now));
  }
  await renderApp(`/lists/${id}`);
  await screen.findByTestId('stop-list');
}

describe('Save', () => {
  test('puts a place in Saved with one tap, and then in a new list instead', async () => {
    await renderApp(`/place/${BRIDGE}`);
    await press(`save-${BRIDGE}`);
    await screen.findByLabelText('Brooklyn Bridge is saved. Choose lists');
    await expectStored({ Saved: [BRIDGE] });

    await press(`save-${BRIDGE}`);
    await press('new-list');
    await type(' saved ');
    await press('save-list-name');
    await screen.findByText('You already have a list named “Saved”.');
    await type('Trip');
    await press('save-list-name');
    await press('list-choice-saved');
    await expectTrip([BRIDGE]);
    expect(screen.getByRole('checkbox', { name: /Trip/ })).toBeChecked();
  });

  test('says when it fails, and does not show the place as saved', async () => {
    await refuseWrites(true);
    await renderApp(`/place/${BRIDGE}`);
    await press(`save-${BRIDGE}`);
    expect(await screen.findByTestId('save-sheet')).toHaveTextContent(/Free some space/);
    expect(screen.getByTestId('list-choice-saved')).not.toBeChecked();
  });
});

describe('a list', () => {
  test('is reordered with buttons, and a removal is undone to the same position', async () => {
    await openTrip([BRIDGE, HOUSE, ALAMO]);
    await press('edit-stops');
    await press(`stop-choice-${ALAMO}`);
    await press('stop-first');
    await screen.findByText(/^Stop 1 of 3/);
    expect(screen.getByTestId('stop-up')).toBeDisabled();
    await press('stop-down');
    await screen.findByText(/^Stop 2 of 3/);
    await press('stop-remove');
    await expectTrip([BRIDGE, HOUSE]);
    await press('undo');
    await expectTrip([BRIDGE, ALAMO, HOUSE]);
  });

  test('is put in walking order from the user, with unpinned places last', async () => {
    locationState.position = { lat: 29.4, lon: -98.5 };
    await openTrip([GONE, HOUSE, ALAMO, BRIDGE]);
    await press('walking-order');
    await press('walk-from-here');
    expect(
      await screen.findByText(
        /from where you are, in straight lines.*1 place with no pin comes last/,
      ),
    ).toBeOnTheScreen();
    await expectTrip([ALAMO, BRIDGE, HOUSE, GONE]);
    await press('undo');
    await expectTrip([GONE, HOUSE, ALAMO, BRIDGE]);
  });

  test('is put in order from its first stop when location is refused', async () => {
    locationState.answer = 'denied';
    await openTrip([HOUSE, ALAMO, BRIDGE]);
    await press('walking-order');
    await press('walk-from-here');
    expect(await screen.findByText('Location is off for this app')).toBeOnTheScreen();
    await press('walk-from-first');
    await expectTrip([HOUSE, BRIDGE, ALAMO]);
  });

  test('is renamed, and keeps the typed name if that fails', async () => {
    await openTrip([BRIDGE]);
    await press('list-menu');
    await press('rename-list');
    await type('Bridges');
    await refuseWrites(true);
    await press('save-list-name');
    await screen.findByText(/Free some space/);
    await refuseWrites(false);
    await press('save-list-name');
    expect(await screen.findByRole('heading', { name: 'Bridges' })).toBeOnTheScreen();
  });

  test('keeps a new name when an earlier removal is undone', async () => {
    await openTrip([BRIDGE, HOUSE]);
    for (const control of ['edit-stops', `stop-choice-${BRIDGE}`, 'stop-remove', 'done-editing']) {
      await press(control);
    }
    await press('list-menu');
    await press('rename-list');
    await type('Outing');
    await press('save-list-name');
    await press('undo');
    await expectStored({ Saved: [], Outing: [BRIDGE, HOUSE] });
    expect(screen.getByRole('heading', { name: 'Outing' })).toBeOnTheScreen();
  });

  test('is deleted, and comes back whole with Undo', async () => {
    await openTrip([HOUSE, BRIDGE]);
    await press('list-menu');
    await press('delete-list');
    await screen.findByText('Deleted Trip');
    await expectStored({ Saved: [] });
    await press('undo-delete');
    await screen.findByText('2 places');
    await expectTrip([HOUSE, BRIDGE]);
    expect(screen.queryByText('Deleted Trip')).toBeNull();
  });

  test('says when a change is not stored', async () => {
    await openTrip([BRIDGE]);
    await refuseWrites(true);
    await press('list-menu');
    await press('delete-list');
    expect(await screen.findByText('The list was not changed')).toBeOnTheScreen();
  });

  test('keeps the name of a place that has left the register, and exports it', async () => {
    await openTrip([BRIDGE, GONE]);
    expect(screen.getByTestId(`gone-stop-${GONE}`)).toHaveTextContent(/2\. Old Mill.*No longer/);
    await press('export-places');
    await screen.findByText('1 place has no pin');
    await press('export-csv');
    await waitFor(() => expect(screen.queryByTestId('export-sheet')).toBeNull());
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    expect([uri, mimeType]).toEqual([expect.stringMatching(/trip\.csv$/), 'text/csv']);
    expect(await new File(uri).text()).toMatch(/Brooklyn Bridge.*\r\nOld Mill,,"Troy, New York"/);
  });

  test('that does not exist says so', async () => {
    await renderApp('/lists/none');
    expect(await screen.findByText('This list is not on this phone')).toBeOnTheScreen();
  });
});

test('an imported list shows on Browse, and can be exported with no visits', async () => {
  const stops = [{ placeId: BRIDGE, placeName: 'Brooklyn Bridge', locality: 'New York' }];
  await renderApp('/');
  await press('tab-passport');
  pickNext(passportJson([], { version: 2, lists: [{ id: 'a', name: 'Bridges', stops }] }));
  await press('import-passport');
  await screen.findByText('1 list added.');
  expect(screen.getByTestId('export-passport')).toBeEnabled();
  await press('tab-browse');
  expect(await screen.findByTestId('open-lists')).toHaveTextContent(/Bridges \(1\)/);
});

describe('a typed name', () => {
  test.each([
    ['a new list', ['back', 'open-lists', 'new-list']],
    ['a new list for a place', [`choose-lists-${BRIDGE}`, 'new-list']],
    ['a renamed list', ['list-menu', 'rename-list']],
  ])('of %s is dropped only after a question', async (_, controls) => {
    await openTrip([BRIDGE]);
    for (const control of controls) await press(control);
    await type('Half a na');
    await press('sheet-close');
    await press('cancel-discard');
    expect(screen.getByDisplayValue('Half a na')).toBeOnTheScreen();
    await press('sheet-close');
    await press('confirm-discard');
    expect(screen.queryByTestId('sheet-close')).toBeNull();
    await expectTrip([BRIDGE]);
  });

  test('that is unchanged raises no question', async () => {
    await openTrip([BRIDGE]);
    for (const control of ['list-menu', 'rename-list', 'sheet-close']) await press(control);
    expect(screen.queryByTestId('sheet-close')).toBeNull();
  });
});

describe('lists of one name', () => {
  const fileOf = (id, name) => passportJson([], { lists: [{ id, name, stops: [] }] });
  const listsIn = (file) => JSON.parse(file).lists;

  test.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('are numbered alike, on the phone that made %s and imported %s', async (own, other) => {
    await importFile(fileOf(own, 'Savannah'));
    await importFile(fileOf('c', 'savannah (2)'));
    await importFile(fileOf(other, 'Savannah'));
    const merged = listsIn(await exported());
    expect(await importSaying(fileOf(other, 'Savannah'))).toBe(NOTHING);
    expect(listsIn(await exported())).toEqual(merged);

    await renderApp('/lists');
    expect(await screen.findByTestId('list-row-a')).toHaveTextContent(/Savannah0 places/);
    expect(screen.getByTestId('list-row-b')).toHaveTextContent(/Savannah \(3\)0 places/);
    expect(screen.getByTestId('list-row-c')).toHaveTextContent(/savannah \(2\)0 places/);
  });

  test('are told apart when a deleted one comes back', async () => {
    await openTrip([BRIDGE]);
    for (const control of ['list-menu', 'delete-list', 'new-list']) await press(control);
    await type('Trip');
    await press('save-list-name');
    await press('undo-delete');
    expect(await screen.findByText('Trip (2)')).toBeOnTheScreen();
    expect(screen.getByText('Trip')).toBeOnTheScreen();
  });
});
