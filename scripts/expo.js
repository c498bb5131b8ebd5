import { canUseSignIn } from './lib/expoSignIn.js';
import { run } from './lib/run.js';

// Expo's command line, with a register ready and with its telemetry and online checks off.
const args = process.argv.slice(2);
run(process.execPath, ['scripts/prepareRegister.js']);

const isServing = args[0] === 'start';
const isOnline = isServing && !process.env.EXPO_OFFLINE && (await canUseSignIn());
if (isServing) {
  console.log('On a phone this needs Expo Go for SDK 57, not a store’s: see docs/building.md.');
  if (!isOnline) console.log('For an iPhone, run "npx expo login" first, with a connection.');
}
run('npx', ['expo', ...args], { env: isOnline ? { EXPO_OFFLINE: '0' } : {} });
