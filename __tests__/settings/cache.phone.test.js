import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor, within } from '@testing-library/react-native';
import { useCache } from '../../src/hooks/settings/useCache.js';
import { readAiSettings } from '../../src/services/settings/aiSettings.js';
import { readDownload, saveDownload } from '../../src/services/storage/downloads.js';
import { userDatabase } from '../../src/services/storage/userDatabase.js';
import { createQueryClient } from '../../src/store/createQueryClient.js';
import { saveAiKey } from '../support/aiKey.js';
import { openSettings, press } from './settingsScreen.js';
import {
  countIdentifications,
  keepIdentifications,
} from '../../src/services/storage/identifications.js';

const TABLES = ['Visit', 'GuideReport', 'Comparison', 'Setting'];

async function countRows() {
  const counts = TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  const rows = await (await userDatabase()).getFirstAsync(`SELECT ${counts.join()}`);
  return { ...rows, Identification: countIdentifications() };
}

beforeEach(async () => {
  await saveAiKey('openai');
  await saveDownload('photo', new Uint8Array(2_500_000));
  await (
    await userDatabase()
  ).execAsync(`
    INSERT INTO Visit (id, placeId, placeName, locality, visitedAt, day, takeaway, otherTakeaways, editedAt)
      VALUES ('v', '1', 'Mill', 'Troy', '2026-05-01T12:00:00Z', '2026-05-01', 'Tall', '[]', '{}');
    INSERT INTO GuideReport (id, placeId, view, createdAt, status, claims, provenance)
      VALUES ('g', '1', 'events', '', 'ready', '[]', '{}'), ('f', '1', 'makers', '', 'failed', '[]', NULL);
    INSERT INTO Comparison VALUES ('c', '1', 'p', 50, 0, 0, 1, '[]', '[]', '[]', '');`);
  keepIdentifications([{ id: 'i', lat: 42.7, lon: -73.6 }]);
});

test('Clear cache says what it frees, and keeps guides, the passport, settings and the key', async () => {
  const before = await countRows();
  await openSettings();
  expect(screen.getByTestId('cache-contents')).toHaveTextContent(
    'Nominations and photos2.5 MBComparisons1Identifications1Saved guides1',
  );
  await press('clear-cache');
  await press('confirm');

  await screen.findByText('2.5 MB freed.');
  await waitFor(() =>
    expect(within(screen.getByTestId('cache-contents')).getByText('0 KB')).toBeOnTheScreen(),
  );
  expect(await readDownload('photo')).toBeNull();
  expect(await countRows()).toEqual({ ...before, Comparison: 0, Identification: 0 });
  expect(await readAiSettings()).toMatchObject({ provider: 'openai', keyPresent: true });
});

test('guides go only when that is chosen, and Cancel removes nothing', async () => {
  const before = await countRows();
  await openSettings();
  await press('clear-cache');
  await press('confirm-cancel');
  expect(await countRows()).toEqual(before);

  await press('clear-cache');
  expect(screen.getByText('Clear, and remove 1 saved guide')).toBeOnTheScreen();
  await press('clear-with-guides');
  await screen.findByText('Cache cleared');
  expect(await countRows()).toEqual({
    ...before,
    GuideReport: 0,
    Comparison: 0,
    Identification: 0,
  });
});

test('screens forget what was cleared, but not a guide that was kept', async () => {
  const queryClient = createQueryClient();
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  const { result } = renderHook(useCache, { wrapper });
  const clear = (includeGuides) =>
    act(() => result.current.clearing.mutateAsync({ includeGuides }));
  queryClient.setQueryData(['photos', '1'], 'shown');
  queryClient.setQueryData(['guide', '1'], 'shown');

  await clear(false);
  expect(queryClient.getQueryData(['photos', '1'])).toBeUndefined();
  expect(queryClient.getQueryData(['guide', '1'])).toBe('shown');
  await clear(true);
  expect(queryClient.getQueryData(['guide', '1'])).toBeUndefined();
  queryClient.clear();
});
