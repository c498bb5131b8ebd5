import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { serveWebBuild } from '../scripts/lib/serveWebBuild.js';
import { writeServiceWorker } from '../scripts/lib/writeServiceWorker.js';
import { test, visitOnce } from './support/installedApp.js';
import { expect, shown } from './support/test.js';

const cachedAddresses = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => url);
  });

test('after one visit it can be installed, and any link opens with no network', async ({
  startBrowser,
}) => {
  const site = await serveWebBuild();
  let page = await startBrowser();
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.hasAskedToPersist = true);
  });
  await visitOnce(page, site.url);
  expect(await page.evaluate(() => window.hasAskedToPersist)).toBe(true);
  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  site.close();

  page = await startBrowser({ offline: true });
  await page.goto(`${site.url}/place/66000523`);
  await page.getByTestId('mark-visited').click();
  await expect(page.getByTestId('open-visit')).toBeVisible();
  for (const [link, awaited] of [
    ['/search?q=brooklyn%20bridge', 'place-row-66000523'],
    ['/map/show?place=66000523', 'map-screen'],
    ['/passport', 'visit-list'],
  ]) {
    await page.goto(site.url + link);
    await expect(shown(page.getByTestId(awaited))).toBeVisible();
  }
  expect((await cachedAddresses(page)).filter((url) => !url.startsWith(site.url))).toEqual([]);
});

/** Changes the code and renames the register of the build in `folder`. Gives their old names. */
async function makeNextRelease(folder) {
  const files = readdirSync(folder, { recursive: true }).map((name) => join(folder, name));
  const register = files.find((file) => /register\.\w{32}\.db$/.test(file));
  const [oldName, newName] = [basename(register), `register.${'f'.repeat(32)}.db`];
  renameSync(register, register.replace(oldName, newName));
  const app = files.find(
    (file) => /index-\w+\.js$/.test(file) && readFileSync(file).includes(oldName),
  );
  const newApp = app.replace(/\w{32}\.js$/, `${'f'.repeat(32)}.js`);
  const code = readFileSync(app, 'utf8');
  writeFileSync(
    newApp,
    code.replaceAll(oldName, newName).replaceAll('With no signal', 'Next release'),
  );
  rmSync(app);
  const index = join(folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace(basename(app), basename(newApp)));
  await writeServiceWorker(folder);
  return [oldName, basename(app)];
}

test('a new release replaces the old one whole, at the next start', async ({
  startBrowser,
}, info) => {
  const folder = info.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const site = await serveWebBuild(folder);
  const page = await startBrowser();
  await visitOnce(page, site.url);

  const oldNames = await makeNextRelease(folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  site.close();
  rmSync(folder, { recursive: true });
  await expect(page.getByTestId('offline-copy')).toContainText('With no signal');

  await page.reload();
  await expect(page.getByTestId('offline-copy')).toContainText('Next release');
  const left = (await cachedAddresses(page)).filter((url) => oldNames.includes(basename(url)));
  expect(left).toEqual([]);
});
