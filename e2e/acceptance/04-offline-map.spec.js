import { serveWebBuild } from '../../scripts/lib/serveWebBuild.js';
import { test, visitOnce } from '../support/installedApp.js';
import { expect, shown } from '../support/test.js';

test('Check 4. Offline map', async ({ startBrowser }) => {
  const site = await serveWebBuild();
  await visitOnce(await startBrowser(), site.url);
  site.close();

  const page = await startBrowser({ offline: true });
  const outside = [];
  page.on(
    'request',
    (request) => request.url().startsWith(site.url) || outside.push(request.url()),
  );
  await page.goto(site.url);
  await page.getByTestId('tab-map').click();
  await expect(page.getByTestId('map-layer-states').locator('path').first()).toBeAttached();

  // Markers near the middle, clear of the controls.
  const nameOfMiddleMarker = () =>
    page.evaluate(() => {
      const away = (marker) => {
        const { x, y } = marker.getBoundingClientRect();
        return Math.hypot(x - innerWidth / 2, y - innerHeight / 2);
      };
      const markers = document.querySelectorAll(
        '[data-testid=map-cluster], [data-testid^=map-pin-]',
      );
      return [...markers].sort((a, b) => away(a) - away(b))[0].ariaLabel;
    });
  await expect(page.getByTestId('map-cluster').first()).toBeAttached();
  const card = page.getByTestId('map-card');
  await expect(async () => {
    const name = await nameOfMiddleMarker();
    await page.getByRole('button', { name, exact: true }).first().click({ timeout: 3000 });
    await expect(card).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });

  const count = await shown(page.getByTestId('header-subtitle')).textContent();
  await card.click();
  await expect(page).toHaveURL(/\/place\/\d+/);
  await shown(page.getByTestId('back')).click();
  await expect(card).toBeVisible();
  await expect(shown(page.getByTestId('header-subtitle'))).toHaveText(count);
  expect(outside).toEqual([]);
});
