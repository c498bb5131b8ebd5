import { RIGHTS, startLibrary, surveyOf } from '../__tests__/standIns/library.js';
import { findPlace } from '../src/services/register/places.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { expect, shown, test } from './support/test.js';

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

test('offline, failed, blocked and none found are each explained accessibly', async ({
  page,
  context,
  connect,
}) => {
  const library = await connect(startLibrary());
  async function expectState(testId, text) {
    await expect(shown(page.getByTestId(testId))).toContainText(text);
    // Further down, the header repeats the place's name and shortens it on purpose.
    await page.getByTestId('place-hero').evaluate((hero) => hero.scrollIntoView());
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
  }

  library.fail('unavailable');
  await page.goto('/place/85002934');
  await enlargeTextOnSmallPhone(page);
  await expectState('photos-failure', 'is not answering');

  await context.setOffline(true);
  await page.getByTestId('photos-retry').click();
  await expectState('photos-offline', 'Photos need a connection');

  library.recover();
  await context.setOffline(false);
  await expectState('photos-none', 'No photographs');

  library.fail('tooMany');
  await page.goto('/place/66000523');
  await enlargeTextOnSmallPhone(page);
  await expectState('photos-failure', 'the atlas waits until');
});

test.describe('with the camera', () => {
  test.use({ permissions: ['camera'] });

  test('a place with no photos offers the device’s own at once', async ({ page, connect }) => {
    await connect(startLibrary());
    await page.goto('/place/85002934/then-and-now');
    await expect(shown(page.getByTestId('photos-none'))).toBeVisible();
    await expect(page.getByTestId('pick-photo')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
});
