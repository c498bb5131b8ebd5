import { fromRoot } from '../../scripts/lib/paths.js';

export const SAMPLE_REGISTER = fromRoot('.cache/registers/sample/register.db');
export const REAL_REGISTER = fromRoot('.cache/registers/real/register.db');
