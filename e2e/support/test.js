import { test as base, expect } from '@playwright/test';
import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { BUNDLED_REGISTER } from '../../scripts/lib/paths.js';
import { serveWebBuild } from '../../scripts/lib/serveWebBuild.js';
import { routeToStandIn } from './routeToStandIn.js';

export const test = base.extend({
  webBuild: [
    async ({}, use) => {
      const server = await serveWebBuild();
      await use(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webBuild }, use) => use(webBuild.url),

  /** The register that the web build carries, to compare the screen with. */
  register: [({}, use) => use(openRegisterFile(BUNDLED_REGISTER)), { scope: 'worker' }],

  /** `await connect(startSomeStandIn())` routes the app to it, and closes it after the test. */
  connect: async ({ context }, use) => {
    const standIns = [];
    await use(async (starting) => {
      const standIn = await starting;
      standIns.push(standIn);
      await routeToStandIn(context, standIn);
      return standIn;
    });
    await Promise.all(standIns.map((standIn) => standIn.close()));
  },

  page: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await use(page);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },
});

/** Covered screens stay in the page, so most look-ups want only what can be seen. */
export const shown = (locator) => locator.filter({ visible: true });

export { expect };
