import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keychain, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { PROVIDERS } from '../../src/data/providers.js';
import { currentAiClient } from '../../src/services/ai/currentAiClient.js';
import { chooseModel, readAiSettings } from '../../src/services/settings/aiSettings.js';
import { FRAME, LISTS, PHOTO } from '../ai/fixtures.js';
import { startProviders, VALID_KEYS } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { connect } from '../support/network.js';
import { setOnline } from '../support/renderApp.js';
import { openSettings, press, switchTo, typeKey } from './settingsScreen.js';
import { readKey } from '../../src/services/device/keystore';

let ai;
beforeEach(async () => {
  ai = await connect(startProviders());
});

test('a pasted key is masked, trimmed, kept on this device only, tested and removed', async () => {
  await openSettings();
  expect(screen.getByTestId('key-field')).toHaveProp('secureTextEntry', true);
  typeKey(` ${VALID_KEYS.anthropic}\n`);
  await press('save-key');
  await screen.findByText('Key saved');
  expect([...keychain.values()]).toEqual([
    {
      value: VALID_KEYS.anthropic,
      options: { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY },
    },
  ]);
  expect(ai.requests).toEqual([]);

  await press('test-key');
  await screen.findByText('Key accepted');
  expect(await readAiSettings()).toMatchObject({ keyPresent: true, lastKeyTest: 'ok' });

  await press('remove-key');
  await press('confirm-cancel');
  expect(keychain.size).toBe(1);
  await press('remove-key');
  await press('confirm');
  await press('get-key');
  expect(openBrowserAsync).toHaveBeenCalledWith(PROVIDERS.anthropic.keyPage);
  expect(keychain.size).toBe(0);
  expect(await currentAiClient()).toBeNull();
});

test('a wrong key is refused with the reason, for that provider alone, until it is replaced', async () => {
  await saveAiKey('openai');
  await saveAiKey('gemini', 'wrong-0000');
  await openSettings();
  await press('test-key');
  await screen.findByText('Key was refused');
  expect(screen.getByText(/API key not valid/)).toBeOnTheScreen();
  expect((await readAiSettings()).lastKeyTest).toBe('invalid');

  await switchTo('openai');
  expect(screen.getByText('Key saved')).toBeOnTheScreen();
  await switchTo('gemini');
  typeKey(VALID_KEYS.gemini);
  await press('test-key');
  expect(await screen.findByText('Key accepted')).toBeOnTheScreen();
});

test.each(['test-key', 'save-key'])(
  '%s does not put a refused key in place of an accepted one',
  async (button) => {
    await saveAiKey();
    await openSettings();
    await press('test-key');
    await screen.findByText('Key accepted');

    typeKey('oops');
    await press(button);
    await screen.findByText('Key was refused');
    expect(await readKey('anthropic')).toBe(VALID_KEYS.anthropic);
    expect((await readAiSettings()).lastKeyTest).toBe('ok');
    expect(screen.getByText(/Your saved key is kept/)).toBeOnTheScreen();

    typeKey('');
    expect(screen.getByText('Key accepted')).toBeOnTheScreen();
  },
);

test('a key that the provider accepts replaces the saved one', async () => {
  await saveAiKey('anthropic', 'earlier-0000');
  await openSettings();
  typeKey(VALID_KEYS.anthropic);
  await press('test-key');
  await screen.findByText('Key accepted');
  expect(await readKey('anthropic')).toBe(VALID_KEYS.anthropic);
  expect(screen.getByTestId('key-field')).toHaveDisplayValue('');
});

test('a refusal of any call shows in Settings, but a busy provider is not a bad key', async () => {
  await saveAiKey();
  await openSettings();
  ai.failWith('busy');
  await press('test-key');
  await screen.findByText('Provider busy, try again shortly');
  expect((await readAiSettings()).lastKeyTest).toBe('untested');

  ai.failWith('keyRefused');
  await act(async () => (await currentAiClient()).compare(PHOTO, FRAME).catch(() => {}));
  expect((await readAiSettings()).lastKeyTest).toBe('invalid');
});

test('a late refusal does not count against the key that replaced it', async () => {
  await saveAiKey('anthropic', 'wrong-0000');
  const release = ai.hold();
  const comparing = (await currentAiClient()).compare(PHOTO, FRAME);
  await saveAiKey();
  release();
  await expect(comparing).rejects.toThrow('Key was refused');
  expect((await readAiSettings()).lastKeyTest).toBe('untested');
});

test('a key typed for one provider stays with it after switching', async () => {
  await openSettings();
  typeKey('typed-for-anthropic');
  await switchTo('gemini');
  expect(screen.getByTestId('key-field')).toHaveDisplayValue('');
  await press('save-key');
  await screen.findByText('Paste your key first.');
  expect(keychain.size).toBe(0);

  await switchTo('anthropic');
  expect(screen.getByTestId('key-field')).toHaveDisplayValue('typed-for-anthropic');
});

test('another provider’s key is neither saved nor sent', async () => {
  await openSettings();
  typeKey(VALID_KEYS.openai);
  await press('test-key');
  await screen.findByText(/looks like a key from OpenAI/);
  expect(keychain.size).toBe(0);
  expect(ai.requests).toEqual([]);
});

test('a failed save keeps the text, and leaving with it asks first', async () => {
  await openSettings();
  setItemAsync.mockRejectedValueOnce(new Error(`Could not encrypt ${VALID_KEYS.anthropic}`));
  typeKey(VALID_KEYS.anthropic);
  fireEvent(screen.getByTestId('key-field'), 'submitEditing');
  await screen.findByText('The key could not be saved on this device. Try again.');

  await press('back');
  await press('confirm-cancel');
  expect(screen.getByTestId('key-field')).toHaveDisplayValue(VALID_KEYS.anthropic);
  await press('back');
  await press('confirm');
  await waitFor(() => expect(screen.queryByTestId('settings-screen')).toBeNull());
});

test('offline, the key cannot be tested', async () => {
  await saveAiKey();
  await openSettings();
  await setOnline(false);
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByTestId('test-key')).toBeDisabled();
});

test('a model is chosen from the provider’s list, and then used', async () => {
  await saveAiKey('openai');
  await openSettings();
  ai.failWith('overloaded');
  await press('choose-model');
  await screen.findByText('Provider busy, try again shortly');
  ai.answerWith(LISTS);
  await press('ai-retry');
  expect(await screen.findByTestId('model-gpt-6.2-sol')).toBeChecked();
  await press('model-gpt-6-luna');
  await screen.findByText('gpt-6-luna');

  await act(async () => (await currentAiClient()).compare(PHOTO, FRAME));
  expect(ai.prompts[0].model).toBe('gpt-6-luna');
  await switchTo('anthropic');
  expect((await readAiSettings()).model).toBe(PROVIDERS.anthropic.defaultModel);
});

test('testing the key points out a model that is no longer listed', async () => {
  await saveAiKey('gemini');
  await chooseModel('gemini', 'gemini-1.0-pro');
  await openSettings();
  await press('test-key');
  expect(await screen.findByText(/does not list gemini-1.0-pro/)).toBeOnTheScreen();
});
