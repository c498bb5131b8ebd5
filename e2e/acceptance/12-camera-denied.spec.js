import { enlargeTextOnSmallPhone, expectAccessible } from '../support/accessibility.js';
import { expect, test } from '../support/test.js';

test('Check 12. Camera denied', async ({ page, context }) => {
  // Granting only these refuses every other permission.
  await context.grantPermissions(['geolocation']);
  await page.goto('/');
  await page.getByTestId('tab-identify').click();

  await expect(page.getByTestId('camera-denied')).toContainText('Identify uses the camera');
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  await expectAccessible(page);
  await enlargeTextOnSmallPhone(page);
  await expectAccessible(page);
});
