import { startProviders } from '../../__tests__/standIns/providers.js';
import { expectAccessible } from '../support/accessibility.js';
import { saveAiKey } from '../support/aiKey.js';
import { cameraRunning } from '../support/camera.js';
import { expect, test } from '../support/test.js';

const MIDDLE_OF_LAKE_MICHIGAN = { latitude: 43.5, longitude: -87.1 };

test.use({ permissions: ['camera', 'geolocation'], geolocation: MIDDLE_OF_LAKE_MICHIGAN });

test('Check 10. Identify with no candidates', async ({ page, connect }) => {
  const ai = await connect(startProviders());
  await page.goto('/identify');
  await saveAiKey(page);
  await cameraRunning(page);
  const requestsBefore = ai.requests.length;

  await page.getByTestId('identify').click();

  await expect(page.getByText('No listed places in that direction')).toBeVisible();
  expect(ai.requests).toHaveLength(requestsBefore);
  await expectAccessible(page);
});
