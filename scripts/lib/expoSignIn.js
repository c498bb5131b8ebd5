import { lookup } from 'node:dns/promises';
import { existsSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

const canReachExpo = () =>
  lookup('api.expo.dev').then(
    () => true,
    () => false,
  );

/**
 * Whether Expo's command line is signed in and can use that. Expo Go on an iPhone opens a project
 * only then; with no sign-in, Expo is not contacted at all.
 */
export async function canUseSignIn({
  home = homedir(),
  env = process.env,
  isConnected = canReachExpo,
} = {}) {
  const state = join(home, '.expo', 'state.json');
  const isSignedIn = env.EXPO_TOKEN || (existsSync(state) && JSON.parse(readFileSync(state)).auth);
  return Boolean(isSignedIn) && isConnected();
}
