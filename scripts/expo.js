import { run } from './lib/run.js';

// Expo's command line, with a register ready and with its telemetry and online checks off.
run(process.execPath, ['scripts/prepareRegister.js']);
run('npx', ['expo', ...process.argv.slice(2)]);
