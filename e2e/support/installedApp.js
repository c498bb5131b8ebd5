import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LAUNCH_OPTIONS, PHONE } from './phone.js';
import { test as base, expect } from './test.js';

export const test = base.extend({
  /** `await startBrowser()` quits the browser if it runs, starts it on the same profile, and gives a page. */
  startBrowser: async ({ playwright }, use) => {
    const profile = mkdtempSync(join(tmpdir(), 'atlas-profile-'));
    let context;
    await use(async (options) => {
      await context?.close();
      context = await playwright.chromium.launchPersistentContext(profile, {
        ...LAUNCH_OPTIONS,
        ...PHONE,
        serviceWorkers: 'allow',
        ...options,
      });
      return context.newPage();
    });
    await context?.close();
    rmSync(profile, { recursive: true });
  },
});

/** One visit to the site at `url`, which lasts until the app says that it is stored. */
export async function visitOnce(page, url) {
  await page.goto(`${url}/settings`);
  await expect(page.getByText('The atlas starts here with no connection')).toBeVisible();
}
