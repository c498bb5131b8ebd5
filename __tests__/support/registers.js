import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { hasSharedData } from '../../scripts/lib/paths.js';
import { REAL_REGISTER, SAMPLE_REGISTER } from './registerFiles.js';

export const openSampleRegister = () => openRegisterFile(SAMPLE_REGISTER);
export const openRealRegister = () => openRegisterFile(REAL_REGISTER);

/** A `describe` for tests that read ../shared. Read its files inside the tests or their hooks. */
export const describeWithSharedData = hasSharedData ? describe : describe.skip;
