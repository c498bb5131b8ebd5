import { serveWebBuild } from '../../scripts/lib/serveWebBuild.js';
import { test, visitOnce } from '../support/installedApp.js';
import { readRegionRows, totalOf } from '../support/regionRows.js';
import { expect } from '../support/test.js';

test('Check 1. Offline start', async ({ startBrowser, register }) => {
  const { places, states } = register.get(
    'SELECT count(*) AS places, count(DISTINCT state) AS states FROM Place',
  );
  const site = await serveWebBuild();
  await visitOnce(await startBrowser(), site.url);
  site.close();

  const page = await startBrowser({ offline: true });
  await page.goto(site.url);
  await expect(page.getByTestId('browse-list')).toBeVisible();

  const rows = await readRegionRows(page);
  expect(rows).toHaveLength(states);
  expect(totalOf(rows)).toBe(places);
  await expect(page.getByTestId('header-subtitle')).toContainText(places.toLocaleString('en-US'));
});
