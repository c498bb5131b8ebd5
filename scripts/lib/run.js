import { spawnSync } from 'node:child_process';

const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
};

/** Runs a command in view of the user, and says whether it succeeded. */
export function tryToRun(command, args, { env, stdio = 'inherit' } = {}) {
  const { status } = spawnSync(command, args, {
    stdio,
    env: { ...QUIET_EXPO, ...process.env, ...env },
    // npm and npx are batch files on Windows.
    shell: process.platform === 'win32' && command.startsWith('np'),
  });
  return status === 0;
}

/** As `tryToRun`, but a failure ends this script too. */
export function run(command, args, options) {
  if (!tryToRun(command, args, options)) process.exit(1);
}
