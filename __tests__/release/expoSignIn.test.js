import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { canUseSignIn } from '../../scripts/lib/expoSignIn.js';

const SIGNED_IN = { auth: { sessionSecret: 'secret' } };

test.each([
  ['a sign-in and a connection', SIGNED_IN, {}, true, { isUsed: true, lookups: 1 }],
  ['a token and a connection', null, { EXPO_TOKEN: 't' }, true, { isUsed: true, lookups: 1 }],
  ['a sign-in and no connection', SIGNED_IN, {}, false, { isUsed: false, lookups: 1 }],
  ['no sign-in', { uuid: '1' }, {}, true, { isUsed: false, lookups: 0 }],
  ['no settings at all', null, {}, true, { isUsed: false, lookups: 0 }],
])('npm start with %s', async (_, state, env, hasConnection, expected) => {
  const home = mkdtempSync(join(tmpdir(), 'home-'));
  mkdirSync(join(home, '.expo'));
  if (state) writeFileSync(join(home, '.expo', 'state.json'), JSON.stringify(state));
  const isConnected = jest.fn(async () => hasConnection);

  const isUsed = await canUseSignIn({ home, env, isConnected });

  expect({ isUsed, lookups: isConnected.mock.calls.length }).toEqual(expected);
  rmSync(home, { recursive: true });
});
