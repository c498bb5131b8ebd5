import { ensureBuilt } from './lib/ensureBuilt.js';
import { BUNDLED_REGISTER, hasSharedData, SAMPLE_SOURCE, sharedPath } from './lib/paths.js';
import { run } from './lib/run.js';

ensureBuilt(
  process.env.REGISTER_SOURCE ?? (hasSharedData ? sharedPath('register') : SAMPLE_SOURCE),
  BUNDLED_REGISTER,
);
run('npx', ['expo', 'export', '--platform', 'web'], { CI: '1' });
