import { REF_NUMBER } from '../../__tests__/guide/answers.js';
import { VIEW_IDS } from '../../src/domain/guide/guideViews.js';
import { expectAccessible } from '../support/accessibility.js';
import { watchRequests } from '../support/guide.js';
import { expect, test } from '../support/test.js';

test('Check 5. No key', async ({ page, baseURL }) => {
  const requests = watchRequests(page, baseURL);
  await page.goto(`/place/${REF_NUMBER}/guide`);
  for (const view of VIEW_IDS) {
    await page.getByTestId(`guide-tab-${view}`).click();
    await expect(page).toHaveURL(new RegExp(`/guide/${view}$`));
    await expect(page.getByText('Add your key in Settings to use the guide')).toBeVisible();
  }
  await expectAccessible(page);
  expect(requests).toEqual([]);
});
