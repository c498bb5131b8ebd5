import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { PROVIDER_IDS } from '../../data/providers.js';

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const itemName = (provider) => `apiKey.${provider}`;

export const deleteKey = (provider) => SecureStore.deleteItemAsync(itemName(provider));

let clearing = null;

/**
 * iOS keeps the keychain when an app is removed, but not its files. The sign of a first launch is
 * a file of its own, so that no trouble with the user database can cost the user a key.
 */
async function clearKeysOfEarlierInstall() {
  const marker = new File(Paths.document, 'installed');
  if (marker.exists) return;
  clearing ??= Promise.all(PROVIDER_IDS.map(deleteKey))
    .then(() => marker.write(''))
    .finally(() => (clearing = null));
  await clearing;
}

/** The provider's key, or null: also while the keystore is locked or cannot decrypt it. */
export async function readKey(provider) {
  try {
    await clearKeysOfEarlierInstall();
    return await SecureStore.getItemAsync(itemName(provider));
  } catch {
    return null;
  }
}

export async function writeKey(provider, key) {
  await clearKeysOfEarlierInstall();
  await SecureStore.setItemAsync(itemName(provider), key, THIS_DEVICE_ONLY);
}
