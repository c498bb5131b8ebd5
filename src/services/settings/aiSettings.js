import { PROVIDER_IDS, PROVIDERS } from '../../data/providers.js';
import { deleteKey, readKey, writeKey } from '../device/keystore';
import { readSetting, writeSetting } from '../storage/settings.js';
import { parseKey } from './parseKey.js';

const watchers = new Set();

// Choices that the user database could not take, as `{ value, error }`. They hold until the app
// closes, so that a key can still be used.
const unsaved = new Map();

export function watchAiSettings(notify) {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

async function store(name, value) {
  try {
    await writeSetting(name, value);
    unsaved.delete(name);
  } catch (error) {
    unsaved.set(name, { value, error });
  }
}

async function change(name, value) {
  await store(name, value);
  // Anything but a refusal may have cured an earlier failure.
  if (value !== 'invalid') await store('renewedAt', Date.now());
  await Promise.all([...watchers].map((notify) => notify()));
}

async function providerWithKey() {
  const keys = await Promise.all(PROVIDER_IDS.map(readKey));
  return PROVIDER_IDS.find((_, index) => keys[index]);
}

/** `{ provider, model, keyPresent, lastKeyTest, renewedAt, storageError }`. It never rejects. */
export async function readAiSettings() {
  let storageError = null;
  async function read(name) {
    try {
      if (!unsaved.has(name)) return await readSetting(name);
      storageError = unsaved.get(name).error;
      return unsaved.get(name).value;
    } catch (error) {
      storageError = error;
      return null;
    }
  }

  const provider = (await read('provider')) ?? (await providerWithKey()) ?? PROVIDER_IDS[0];
  const [key, model, lastKeyTest, renewedAt] = await Promise.all([
    readKey(provider),
    read(`model.${provider}`),
    read(`lastKeyTest.${provider}`),
    read('renewedAt'),
  ]);
  return {
    provider,
    model: model ?? PROVIDERS[provider].defaultModel,
    keyPresent: key !== null,
    lastKeyTest: (key && lastKeyTest) ?? 'untested',
    renewedAt,
    storageError,
  };
}

export const chooseProvider = (provider) => change('provider', provider);
export const chooseModel = (provider, model) => change(`model.${provider}`, model);
export const recordKeyTest = (provider, result) => change(`lastKeyTest.${provider}`, result);

async function changeKey(provider, changing, failureMessage) {
  // The keystore's own error is dropped, since it may quote what it was given.
  await changing.catch(() => {
    throw new Error(failureMessage);
  });
  await recordKeyTest(provider, 'untested');
}

export async function saveKey(provider, typed) {
  const writing = writeKey(provider, parseKey(provider, typed));
  await changeKey(provider, writing, 'The key could not be saved on this device. Try again.');
}

export const removeKey = (provider) =>
  changeKey(provider, deleteKey(provider), 'The key could not be removed. Try again.');
