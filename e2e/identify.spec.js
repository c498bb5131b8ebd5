import { startProviders } from '../__tests__/standIns/providers.js';
import { findPlace } from '../src/services/register/places.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { saveAiKey } from './support/aiKey.js';
import { cameraRunning } from './support/camera.js';
import { expect, shown, test } from './support/test.js';

const FLATIRON = '79001603';

test.beforeEach(async ({ context, register }) => {
  const { lat, lon } = findPlace(register, FLATIRON);
  await context.setGeolocation({ latitude: lat - 0.0004, longitude: lon });
});

test('without location, Identify is unavailable', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.goto('/identify');
  await expect(page.getByText('Identify is unavailable without location')).toBeVisible();
  await expect(page.getByTestId('open-system-settings')).toBeVisible();
  await expectAccessible(page);
});

test.describe('facing a listed building', () => {
  test.use({ permissions: ['camera', 'geolocation'] });

  test('it needs a key, and then a connection', async ({ page, context, connect }) => {
    await connect(startProviders());
    await page.goto('/identify');
    await cameraRunning(page);
    await expect(page.getByText('Add your key in Settings')).toBeVisible();
    await expect(page.getByTestId('identify')).toBeDisabled();
    await expectAccessible(page);

    await saveAiKey(page);
    await expect(page.getByTestId('identify')).toBeEnabled();
    await context.setOffline(true);
    await expect(shown(page.getByText('Needs a connection'))).toBeVisible();
    await expect(page.getByTestId('identify')).toBeDisabled();
    await enlargeTextOnSmallPhone(page);
    await expectAccessible(page);
  });

  test('one bare JPEG is sent, and the match opens its place', async ({ page, connect }) => {
    const ai = await connect(startProviders());
    ai.answerWith({ matches: [{ refNumber: FLATIRON, confidence: 0.82 }] });
    await page.goto('/identify');
    await saveAiKey(page);
    await cameraRunning(page);
    await page.getByTestId('identify').click();

    const match = page.getByTestId(`place-row-${FLATIRON}`);
    await expect(match).toContainText('82%');
    const images = ai.prompts.flatMap(({ parts }) => parts.filter(({ type }) => type === 'image'));
    expect(images).toHaveLength(1);
    expect(atob(images[0].base64).slice(0, 3)).toBe('\xff\xd8\xff');
    expect(atob(images[0].base64)).not.toContain('Exif');
    await expectAccessible(page);
    await enlargeTextOnSmallPhone(page);
    await expectAccessible(page);

    await match.click();
    await expect(page).toHaveURL(`/place/${FLATIRON}`);
  });

  test('the camera is released on leaving the tab', async ({ page }) => {
    await page.goto('/identify');
    await cameraRunning(page);
    const track = await page.evaluateHandle(
      () => document.querySelector('video').srcObject.getTracks()[0],
    );
    await page.getByTestId('tab-browse').click();
    await expect.poll(() => track.evaluate(({ readyState }) => readyState)).toBe('ended');
  });
});
