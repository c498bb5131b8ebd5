import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { screen } from '@testing-library/react-native';
import { Paths, wipeDevice } from 'expo-file-system';
import { getItemAsync, keychain } from 'expo-secure-store';
import { defaultDatabaseFile } from 'expo-sqlite';
import { PROVIDER_HOSTS } from '../../src/data/hosts.js';
import { PROVIDER_IDS } from '../../src/data/providers.js';
import { currentAiClient } from '../../src/services/ai/currentAiClient.js';
import { readAiSettings } from '../../src/services/settings/aiSettings.js';
import { USER_DATABASE_NAME } from '../../src/services/storage/userDatabase.js';
import { startProviders, VALID_KEYS } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { connect } from '../support/network.js';
import { closeUserDatabase } from '../storage/support.js';
import { openSettings, press, switchTo, typeKey } from './settingsScreen.js';

const everyFileIn = ({ path }) =>
  readdirSync(path, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'));

afterEach(() => jest.restoreAllMocks());

test('each key reaches only its own provider, and no file, log or message', async () => {
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((name) => jest.spyOn(console, name));
  const ai = await connect(startProviders());
  const shownTexts = [];
  await openSettings();
  for (const provider of PROVIDER_IDS) {
    await switchTo(provider);
    typeKey(VALID_KEYS[provider]);
    for (const refusal of ['keyRefused', 'notAllowed']) {
      ai.failWith(refusal);
      await press('test-key');
      await screen.findByText('Key was refused');
      shownTexts.push(...screen.getAllByText(/./).map(({ children }) => children.join('')));
      ai.answerWith({});
      await press('test-key');
      await screen.findByText('Key accepted');
    }
  }

  const files = [Paths.document, Paths.cache].flatMap(everyFileIn).join();
  expect(files).toContain('lastKeyTest.gemini');
  expect(shownTexts.join()).toContain('[your key]');
  const logged = inspect(
    logs.map(({ mock }) => mock.calls),
    { depth: 8 },
  );
  for (const [provider, key] of Object.entries(VALID_KEYS)) {
    const carriers = ai.requests.filter((request) => JSON.stringify(request).includes(key));
    expect(carriers.map(({ url }) => url.host)).toEqual(Array(4).fill(PROVIDER_HOSTS[provider]));
    expect(files.includes(key)).toBe(false);
    expect(logged + shownTexts.join()).not.toContain(key.slice(-4));
  }
});

test('a key left in the keychain by an earlier install is cleared', async () => {
  await saveAiKey('gemini');
  await closeUserDatabase();
  wipeDevice();
  expect(keychain.size).toBe(1);

  expect((await readAiSettings()).keyPresent).toBe(false);
  expect(keychain.size).toBe(0);
});

test('a keystore that cannot be read means no key for now, and nothing is removed', async () => {
  await saveAiKey();
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  expect((await readAiSettings()).keyPresent).toBe(false);
  expect((await readAiSettings()).keyPresent).toBe(true);
});

// Last, because choices that could not be saved hold for as long as the app runs.
test('with a damaged user database the key is kept, and Settings still works', async () => {
  await connect(startProviders());
  await saveAiKey('openai');
  await closeUserDatabase();
  defaultDatabaseFile(USER_DATABASE_NAME).write(
    'This is not a database, and is long enough to show it.',
  );

  await openSettings();
  expect(screen.getByText(/Your saved data could not be opened/)).toBeOnTheScreen();
  expect(screen.getByTestId('provider-openai')).toBeChecked();

  await switchTo('gemini');
  typeKey(VALID_KEYS.gemini);
  await press('test-key');
  await screen.findByText('Key accepted');
  expect((await currentAiClient()).provider).toBe('gemini');
  expect(keychain.size).toBe(2);

  await press('clear-cache');
  await press('confirm');
  expect(await screen.findByText('Part of the cache remains')).toBeOnTheScreen();
});
