import { findPlace } from '../../src/services/register/places.js';
import { expectAccessible } from '../support/accessibility.js';
import { cameraRunning } from '../support/camera.js';
import { expect, shown, test } from '../support/test.js';
import { fingersOn } from '../support/touch.js';

const SAVANNAH_DISTRICT = '66000277';
const BROOKLYN_BRIDGE = '66000523';
const FLATIRON = '79001603';
const TWAIN_HOUSE = '66000884';

test.use({ permissions: ['camera', 'geolocation'] });

test('A road trip with no signal', async ({ page, context, baseURL, register }) => {
  test.slow();
  const seen = (testId) => shown(page.getByTestId(testId));
  const tap = (testId) => seen(testId).click();
  const fingers = await fingersOn(page);
  const outside = [];
  page.on('request', (request) => request.url().startsWith(baseURL) || outside.push(request.url()));

  /** Stops some 45 metres south of a place. */
  function driveTo(refNumber) {
    const { lat, lon } = findPlace(register, refNumber);
    return context.setGeolocation({ latitude: lat - 0.0004, longitude: lon });
  }

  async function markVisited(name) {
    await expect(seen('place-name')).toHaveText(name);
    await tap('mark-visited');
    await expect(seen('open-visit')).toContainText('Visited today');
  }

  await driveTo(SAVANNAH_DISTRICT);
  // The last things that a browser fetches, unasked: the user database's engine, and the ground.
  const loaded = [/wa-sqlite/, /register-ground/].map((file) =>
    context.waitForEvent('requestfinished', (sent) => file.test(sent.url())),
  );
  await page.goto('/');
  await Promise.all(loaded);
  await context.setOffline(true);

  await test.step('Savannah: Near me knows the district', async () => {
    await expect(seen('near-me')).toContainText('You are in Savannah Historic District');
    await tap('near-me');
    await tap(`inside-${SAVANNAH_DISTRICT}`);
    await markVisited('Savannah Historic District');
    await expect(page.getByText('Photos need a connection')).toBeVisible();
    await tap('back');
    await tap('back');
  });

  await test.step('Savannah: the map, its district, layers, filters and list', async () => {
    await tap('tab-map');
    await tap('map-locate');
    const district = page.getByTestId(`map-shape-${SAVANNAH_DISTRICT}`);
    await expect(district).toBeAttached();
    await tap('map-layers');
    await tap('map-toggle-districts');
    await expect(district).not.toBeAttached();
    await tap('map-toggle-districts');
    await tap('sheet-close');

    await tap('filter-landmarks');
    await tap('map-list');
    await expect(seen(`place-row-${SAVANNAH_DISTRICT}`)).toBeVisible();
    await expect(seen(/^place-row-/).filter({ hasNotText: 'Landmark' })).toHaveCount(0);
    await tap('back');
    await tap('filter-clear');
  });

  await test.step('On the road: the dot follows, and Hawaii is two taps away', async () => {
    await expect(seen('map-user')).toBeInViewport();
    await driveTo(BROOKLYN_BRIDGE);
    await expect(seen('map-user')).toBeHidden();
    await tap('map-regions');
    await tap('map-region-HI');
    await expect(seen('map-label-state').filter({ hasText: 'Hawaii' })).toBeInViewport();
    await tap('map-locate');
    await expect(seen('map-user')).toBeInViewport();
  });

  await test.step('New York: pinch out, open a cluster, drag away', async () => {
    const scale = await seen('map-scale').textContent();
    await fingers.slide(
      [
        [30, 450],
        [310, 450],
      ],
      [
        [160, 450],
        [190, 450],
      ],
    );
    await fingers.lift();
    await expect(seen('map-scale')).not.toHaveText(scale);
    const wider = await seen('map-scale').textContent();
    await page
      .getByRole('button', { name: /^Cluster of/ })
      .first()
      .press('Enter');
    await expect(seen('map-scale')).not.toHaveText(wider);

    await tap('map-locate');
    await expect(seen('map-user')).toBeInViewport();
    await fingers.slide([[150, 180]], [[150, 700]]);
    await fingers.lift();
    await expect(seen('map-user')).not.toBeInViewport();
  });

  await test.step('New York: search for the bridge, and see it on the map', async () => {
    await tap('tab-search');
    await shown(page.locator('input')).fill('brooklyn bridge');
    const first = seen(/^place-row-/).first();
    await expect(first).toHaveAttribute('data-testid', `place-row-${BROOKLYN_BRIDGE}`);
    await expect(first).toContainText(/\d+ ft/);
    await first.click();
    await markVisited('Brooklyn Bridge');
    await tap('show-on-map');
    await tap('map-card-close');
    await tap(`map-pin-${BROOKLYN_BRIDGE}`);
    await expect(seen('map-card')).toContainText('Brooklyn Bridge');
    await tap('back');
    await tap('back');
  });

  await test.step('New York: Identify names what lies ahead, and says what it lacks', async () => {
    await driveTo(FLATIRON);
    await tap('tab-identify');
    await cameraRunning(page);
    await expect(seen('nearest-ahead')).toContainText('Flatiron Building');
    await expect(seen('identify-screen')).toContainText('Add your key in Settings');
    await expect(seen('identify')).toBeDisabled();
    await expectAccessible(page);
  });

  await test.step('Hartford: with location refused, Browse still finds the house', async () => {
    await context.clearPermissions();
    await context.grantPermissions(['camera']);
    await tap('tab-browse');
    await expect(seen('near-me')).toBeHidden();
    await tap('state-row-CT');
    const field = seen('narrow-field');
    if (await field.isVisible()) await field.fill('hartford');
    await tap('town-row-Hartford');
    if (await field.isVisible()) await field.fill('twain');
    await tap(`place-row-${TWAIN_HOUSE}`);
    await markVisited('Mark Twain House');
    await seen('place-map-card').scrollIntoViewIfNeeded();
    await expect(seen('place-screen').getByRole('heading').first()).toHaveText('Mark Twain House');
    await tap('back');

    await tap('tab-map');
    await tap('map-locate');
    await expect(seen('map-location-problem')).toContainText('Location is off for this app');
    await expect(seen('map-user')).toBeHidden();
  });

  await tap('tab-passport');
  await expect(seen('count-places')).toContainText('3');
  expect(outside).toEqual([]);
});
