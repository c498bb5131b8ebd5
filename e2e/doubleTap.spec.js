import { expect, shown, test } from './support/test.js';

async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  // The clock stands still between the taps, so that a slow machine cannot pull them apart.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(200);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap does not answer the question that it raises', async ({ page }) => {
  await page.goto('/place/66000523');
  await page.getByTestId('mark-visited').click();
  await page.getByTestId('open-visit').click();
  await doubleTap(page, page.getByTestId('delete-visit'));
  await page.getByTestId('confirm-cancel').click();
  await expect(page.getByTestId('save-visit')).toBeVisible();
});

test('a double tap on a row opens that row, and not the one that takes its place', async ({
  page,
}) => {
  await page.goto('/');
  await doubleTap(page, page.getByTestId(/^state-row-/).nth(2));
  await expect(page.getByTestId('double-tap-shield')).toBeHidden();
  await expect(shown(page.getByTestId('state-screen'))).toBeVisible();
});
