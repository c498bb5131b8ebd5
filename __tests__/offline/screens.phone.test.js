import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickNext } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { resetStores } from 'zustand';
import { renamed, withoutPlaces, withPlace } from '../../src/domain/lists/listEdits.js';
import { useJobs } from '../../src/jobs/jobRunner.js';
import { readContents } from '../../src/services/offline/keptContents.js';
import { useListsStore } from '../../src/store/listsStore.js';
import { exportedList } from '../lists/support.js';
import { MILL_PAGES } from '../nomination/support.js';
import { importFile } from '../passport/collecting.js';
import { passportJson } from '../passport/support.js';
import { startArchives } from '../standIns/archives.js';
import { startLibrary, surveyOf } from '../standIns/library.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { renderApp } from '../support/renderApp.js';
import { eightStops } from './support.js';

// No town of the sample is long enough to have the find field, so each is given every place.
jest.mock('../../src/services/register/regions.js', () => {
  const regions = jest.requireActual('../../src/services/register/regions.js');
  const listRegionPlaces = (register) => regions.listRegionPlaces(register, {}, {});
  return { ...regions, listRegionPlaces };
});

const register = openSampleRegister();
const [A, B, C] = eightStops(register);

const running = () => Object.values(useJobs.getState()).filter(Boolean);
const untilIdle = () => waitFor(() => expect(running()).toEqual([]));
const change = (id, edit) => act(() => useListsStore.getState().edit(id, edit));
const add = (id, place) => change(id, (list, now) => withPlace(list, place, now));
const take = (id, place) => change(id, (list, now) => withoutPlaces(list, [place.refNumber], now));
const isKept = ({ refNumber }) =>
  Paths.document
    .list()
    .find(({ name }) => name === 'kept')
    .list()
    .some(({ name }) => name.includes(refNumber));
const wasAsked = ({ requests }, { refNumber }) =>
  requests.some(({ url }) => url.href.includes(refNumber));

async function press(testID) {
  const [control] = await screen.findAllByTestId(testID);
  await act(async () => fireEvent.press(control));
}

/** Stores lists, each `name: places`, and resolves to the archives' stand-in. */
async function prepare(lists) {
  const places = [A, B, C];
  const exported = Object.entries(lists).map(([name, stops]) =>
    exportedList(name.toLowerCase(), name, stops),
  );
  await importFile(passportJson([], { lists: exported }));
  await connect(startLibrary({ surveys: places.map((place) => surveyOf(place)) }));
  const files = Object.fromEntries(places.map(({ refNumber }) => [refNumber, MILL_PAGES]));
  return connect(startArchives({ files }));
}

async function goTo(path) {
  if (!screen.isDetached) screen.unmount();
  await renderApp(path);
}

async function restartAt(path) {
  screen.unmount();
  resetStores();
  await renderApp(path);
}

async function startDownload(path) {
  if (path) await goTo(path);
  await press('offline');
  await press('start-offline');
}

async function download(path) {
  await startDownload(path);
  await screen.findByTestId('remove-offline');
}

afterEach(async () => {
  running().forEach(({ cancel }) => cancel());
  await untilIdle();
});

describe('a list’s download', () => {
  test('holds a place added since, which another download had fetched', async () => {
    await prepare({ Saved: [A], Trip: [B] });
    await download('/lists/saved');
    await download('/lists/trip');
    await add('trip', A);

    await restartAt('/settings');
    await press('remove-offline');
    await press('confirm-remove-offline');
    await waitFor(() => expect(screen.getAllByTestId('kept-pack')).toHaveLength(1));
    expect([A, B].map(isKept)).toEqual([true, true]);
    expect(screen.getByTestId('kept-pack')).toHaveTextContent(/^Trip2 places/);
  });

  test('keeps the files of a removed stop apart, until they are freed', async () => {
    await prepare({ Saved: [A, B] });
    await download('/lists/saved');
    await take('saved', A);
    await add('saved', C);
    await take('saved', B);
    expect(screen.getByTestId('offline-standing')).toHaveTextContent(
      'Nothing of this place is on this phone. 1 of 1 place still to finish.',
    );
    await add('saved', B);
    expect(screen.getByText(/^1 place no longer in this list still takes \d+ KB/)).toBeVisible();
    expect([A, B].map(isKept)).toEqual([true, true]);

    await press('free-offline');
    await press('confirm-free-offline');
    await waitFor(() => expect(screen.queryByText(/no longer in this list/)).toBeNull());
    expect([A, B].map(isKept)).toEqual([false, true]);
  });

  test('offers to free a place only once it has left every downloaded list', async () => {
    await prepare({ Saved: [A], Trip: [A] });
    await download('/lists/saved');
    await download('/lists/trip');
    await goTo('/settings');
    await take('saved', A);
    expect(screen.queryByTestId('free-offline')).toBeNull();

    await take('trip', A);
    await press('free-offline');
    await press('confirm-free-offline');
    await waitFor(() => expect(screen.queryAllByTestId('free-offline')).toEqual([]));
    expect(isKept(A)).toBe(false);
  });

  test('goes by the list’s name, and by its last name once the list is deleted', async () => {
    await prepare({ Trip: [A] });
    await download('/lists/trip');
    await change('trip', (list, now) => renamed(list, 'Outing', now));
    await restartAt('/settings');
    await waitFor(() => expect(screen.getByTestId('kept-pack')).toHaveTextContent(/^Outing1 pl/));

    await goTo('/lists/trip');
    await press('list-menu');
    await press('delete-list');
    await screen.findByText('Deleted Outing');
    await restartAt('/settings');
    await screen.findByText(/list has been deleted/);
    expect(screen.getByTestId('kept-pack')).toHaveTextContent(/^Outing1 place/);
    expect(isKept(A)).toBe(true);
  });
});

describe('a download under way', () => {
  async function startAndHold(name) {
    const archives = await prepare({ [name]: [A, B] });
    archives.holdBack(A.refNumber);
    await startDownload(`/lists/${name.toLowerCase()}`);
    await waitFor(() => expect(wasAsked(archives, A)).toBe(true));
    return archives;
  }

  test.each(['Trip', 'Saved'])('stops when %s is deleted or emptied', async (name) => {
    const archives = await startAndHold(name);
    await press('sheet-close');
    await press('list-menu');
    await press('delete-list');
    await untilIdle();
    expect(wasAsked(archives, B)).toBe(false);
  });

  test('stops when an import deletes its list', async () => {
    const archives = await startAndHold('Trip');
    await goTo('/passport');
    pickNext(passportJson([], { deletions: [{ id: 'trip', deletedAt: '2024-05-01T00:00:00Z' }] }));
    await press('import-passport');
    await screen.findByText('1 list deleted, as in the file.');
    await untilIdle();
    expect(wasAsked(archives, B)).toBe(false);
  });

  test('shows its progress in Settings, and is cancelled there', async () => {
    await startAndHold('Trip');
    await goTo('/settings');
    expect(await screen.findByTestId('offline-progress')).toHaveTextContent(/1 of 2/);
    fireEvent.press(screen.getByText('Cancel'));
    expect(await screen.findByTestId('remove-offline')).toBeEnabled();
  });

  test('passes over a stop that is removed meanwhile', async () => {
    const archives = await prepare({ Trip: [A, B, C] });
    await startDownload('/lists/trip');
    await take('trip', C);
    await untilIdle();
    expect([B, C].map((place) => wasAsked(archives, place))).toEqual([true, false]);
  });
});

describe('a town’s download', () => {
  const path = '/state/NY/New York';

  test('takes the rows that the find field leaves, as Export does', async () => {
    await prepare({});
    await renderApp(path);
    fireEvent.changeText(screen.getByTestId('narrow-field'), A.name);
    await press('offline');
    expect(screen.getByTestId('offline-standing')).toHaveTextContent(/of this place/);
    await press('start-offline');
    await screen.findByTestId('remove-offline');
    expect(Object.keys((await readContents()).places)).toEqual([A.refNumber]);
  });

  test('is not called whole on the strength of another download’s files', async () => {
    await prepare({ Trip: [B] });
    await download('/lists/trip');
    await goTo(path);
    fireEvent.changeText(screen.getByTestId('narrow-field'), A.name);
    await download();
    await press('sheet-close');
    fireEvent.changeText(screen.getByTestId('narrow-field'), B.name);
    expect(screen.getByTestId('offline')).toHaveAccessibleName(/Finish download/);
  });
});
