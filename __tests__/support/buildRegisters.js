import { ensureBuilt } from '../../scripts/lib/ensureBuilt.js';
import { hasSharedData, SAMPLE_SOURCE, sharedPath } from '../../scripts/lib/paths.js';
import { REAL_REGISTER, SAMPLE_REGISTER } from './registerFiles.js';

export default function buildRegisters() {
  ensureBuilt(SAMPLE_SOURCE, SAMPLE_REGISTER);
  if (hasSharedData) ensureBuilt(sharedPath('register'), REAL_REGISTER);
  else console.log('\n../shared is absent: the tests that read real data are skipped.');
}
