import { whileAwake } from '../device/keepAwake.js';
import { readKey } from '../device/keystore';
import { readAiSettings, recordKeyTest, saveKey } from '../settings/aiSettings.js';
import { parseKey } from '../settings/parseKey.js';
import { createAiClient } from './AiClient.js';

async function clientFor(provider, model) {
  const key = await readKey(provider);
  if (!key) return null;

  async function onKeyTested(result) {
    // A slow reply says nothing about a key that has replaced this one meanwhile.
    if ((await readKey(provider)) === key) await recordKeyTest(provider, result);
  }
  return createAiClient({ provider, key, model, onKeyTested, guardWait: whileAwake });
}

/** The client for the chosen provider and model, or null if that provider has no key. */
export async function currentAiClient() {
  const { provider, model } = await readAiSettings();
  return clientFor(provider, model);
}

/** Tests a provider's key by listing its models. */
export async function listModels(provider, options) {
  const client = await clientFor(provider);
  if (!client) throw new Error('Save a key first.');
  return client.listModels(options);
}

/** Saves a key only once the provider has accepted it, and resolves to the provider's models. */
export async function replaceKeyIfAccepted(provider, typed) {
  const models = await createAiClient({ provider, key: parseKey(provider, typed) }).listModels();
  await saveKey(provider, typed);
  await recordKeyTest(provider, 'ok');
  return models;
}
