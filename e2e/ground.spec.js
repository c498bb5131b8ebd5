import { expect, shown, test } from './support/test.js';

const GROUND_FILE = /register-ground.*\.db/;

// A request that the service worker answers cannot be held back.
test.use({ serviceWorkers: 'block' });

test('Browse does not wait for the ground, and the map draws it when it comes', async ({
  page,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(GROUND_FILE, (route) => released.then(() => route.continue()));

  await page.goto('/');
  await expect(page.getByTestId('state-row-AL')).toBeVisible();
  await page.getByTestId('tab-map').click();
  await expect(page.getByTestId('map-cluster').first()).toBeVisible();
  await expect(page.getByTestId('map-layer-land')).toHaveCount(0);
  release();
  await expect(page.getByTestId('map-layer-land')).toBeAttached();
});

test('a walk from the Lincoln Memorial has named streets and a river, in few SVG nodes', async ({
  page,
}) => {
  await page.goto('/map/show?place=66000030');
  await expect(shown(page.getByTestId('map-label-street')).first()).toBeInViewport();
  await expect(page.getByTestId('map-layer-water')).toBeAttached();
  const paths = page.getByTestId('bundled-map').locator('path:not([data-testid^=map-shape])');
  expect(await paths.count()).toBeLessThan(32);
});

test('a signal lost as soon as Browse is up does not cost the map its ground', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await shown(page.getByTestId('browse-screen')).waitFor();
  await context.setOffline(true);
  await page.getByTestId('tab-map').click();
  await expect(page.getByTestId('map-layer-land')).toBeAttached();
});
