import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

// npm runs every script, and so every test, from the project's root.
export const fromRoot = (...parts) => resolve(...parts);

export const SAMPLE_SOURCE = fromRoot('pipeline/sample');
export const DOWNLOADED_SOURCE = fromRoot('register-source');
export const BUNDLED_REGISTER = fromRoot('assets/register/register.db');

/** Real data that maintainers keep beside the checkout, never inside it. */
export const sharedPath = (...parts) => fromRoot('../shared', ...parts);
export const hasSharedData = existsSync(sharedPath('register'));

/** What the browser tests run on. Naming it keeps them from ever offering a download. */
export const TEST_SOURCE = hasSharedData ? sharedPath('register') : SAMPLE_SOURCE;
