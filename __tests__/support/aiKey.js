import { chooseProvider, saveKey } from '../../src/services/settings/aiSettings.js';
import { VALID_KEYS } from '../standIns/providers.js';

/** Chooses a provider and saves a key: by default, the one that its stand-in accepts. */
export async function saveAiKey(provider = 'anthropic', key = VALID_KEYS[provider]) {
  await chooseProvider(provider);
  await saveKey(provider, key);
}
