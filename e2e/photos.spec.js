import { RIGHTS, startLibrary, surveyOf } from '../__tests__/standIns/library.js';
import { findPlace } from '../src/services/register/places.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { expect, test } from './support/test.js';

test('after Retry, a photo opens, zooms and reopens offline', async ({
  page,
  context,
  connect,
  register,
}) => {
  const library = await connect(
    startLibrary({ surveys: [surveyOf(findPlace(register, '85002934'))] }),
  );
  library.fail('dropped');
  await page.goto('/place/85002934');
  await expect(page.getByTestId('photos-failure')).toContainText('cut off');
  library.recover();
  await page.getByTestId('photos-retry').click();
  await page.getByTestId('thumbnail-0').click();
  await expect(page.getByTestId('photo-rights')).toHaveText(RIGHTS);
  await page.getByTestId('photo-zoom-in').click();
  const photo = page.getByTestId('movable-photo');
  await expect(photo).toHaveCSS('transform', 'matrix(1.6, 0, 0, 1.6, 0, 0)');

  await context.setOffline(true);
  await page.getByTestId('photo-screen').getByTestId('back').click();
  await page.getByTestId('thumbnail-0').click();
  await expect(photo.locator('img').last()).toHaveJSProperty('naturalWidth', 640);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
  await enlargeTextOnSmallPhone(page);
  await expectAccessible(page);
});
