import { startLibrary, surveyOf } from '../../__tests__/standIns/library.js';
import { startProviders } from '../../__tests__/standIns/providers.js';
import { findPlace } from '../../src/services/register/places.js';
import { enlargeTextOnSmallPhone, expectAccessible } from '../support/accessibility.js';
import { saveAiKey } from '../support/aiKey.js';
import { expect, test } from '../support/test.js';

const LISTS = {
  gone: ['The porch.'],
  survives: ['Both chimneys.'],
  lookFor: ['Marks above the door.'],
};

test.use({ permissions: ['camera'] });

test('Check 9. Then & Now slider', async ({ page, connect, register }) => {
  await connect(startLibrary({ surveys: [surveyOf(findPlace(register, '85002934'))] }));
  const ai = await connect(startProviders());
  ai.answerWith(LISTS);
  await page.goto('/place/85002934/then-and-now');
  const photo = page.getByTestId('movable-photo');
  await expect(photo).toBeVisible();
  await page.getByTestId('opacity-slider').click();
  await expect(photo).toHaveCSS('opacity', '0.5');
  await photo.dragTo(photo, { targetPosition: { x: 230, y: 190 }, steps: 10 });
  await expect(photo).not.toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await expect(page.getByTestId('compare')).toBeDisabled();

  await saveAiKey(page);
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByTestId('compare').click();
  for (const [list, [item]] of Object.entries(LISTS)) {
    await expect(page.getByTestId(`comparison-${list}`)).toContainText(item);
  }
  expect(ai.prompts).toHaveLength(1);
  await expectAccessible(page);
  await enlargeTextOnSmallPhone(page);
  await expectAccessible(page);
});
