import { hasSharedData } from '../scripts/lib/paths.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { expect, shown, test } from './support/test.js';

const goBack = (page) => shown(page.getByTestId('back')).click();

/** Scrolls well down the visible list, and returns a row in the middle of the screen. */
async function scrollToSomeRow(page) {
  const list = shown(page.getByTestId('browse-list'));
  await expect
    .poll(() => list.evaluate((element) => (element.scrollBy(0, 400), element.scrollTop)))
    .toBeGreaterThan(hasSharedData ? 2000 : 300);
  const rowInMiddle = () =>
    page.evaluate(
      () => document.elementFromPoint(200, 450).closest('[role=button]')?.dataset.testid,
    );
  await expect.poll(rowInMiddle).toBeTruthy();
  return page.getByTestId(await rowInMiddle());
}

test('with the network cut, Browse leads to a place, and each step has a link', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.getByTestId('narrow-field').fill('new york');
  await context.setOffline(true);
  await page.getByTestId('state-row-NY').click();
  await page.getByTestId('town-row-Albany').click();
  await expect(page).toHaveURL('/state/NY/Albany');
  if (hasSharedData) await shown(page.getByTestId('narrow-field')).fill('capitol');
  await page.getByTestId('place-row-71000519').click();

  await expect(page).toHaveURL('/place/71000519');
  await expect(page.getByTestId('place-sentence')).toContainText('in Albany, New York');
  await page.goBack();
  await expect(page.getByTestId('place-row-71000519')).toBeVisible();
});

test('a change of filter returns to the top, and Clear is in sight on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await scrollToSomeRow(page);
  await page.getByTestId('filter-landmarks').click();
  await expect(page.getByTestId('near-me')).toBeInViewport();
  await expect(page.getByTestId('filter-clear')).toBeInViewport({ ratio: 1 });
});

test('a road is reversed with no network, and its link remembers the direction', async ({
  page,
  context,
}) => {
  await page.goto('/along/NV/US 95');
  const first = page.getByTestId(/^place-row-/).first();
  const southernmost = await first.getAttribute('data-testid');
  await context.setOffline(true);
  await page.getByTestId('along-reverse').click();
  await expect(first).not.toHaveAttribute('data-testid', southernmost);
  await expect(page).toHaveURL(/reverse=yes/);
});

for (const path of ['/', '/state/NY', '/state/NY/New York']) {
  test(`the list at ${path} keeps its position on Back`, async ({ page }) => {
    test.skip(
      path !== '/' && !hasSharedData,
      '../shared is absent, and the sample has no long list here',
    );
    await page.goto(path);
    const row = await scrollToSomeRow(page);
    const { y } = await row.boundingBox();

    await row.click();
    await expect(row).toBeHidden();
    await goBack(page);

    await expect.poll(async () => (await row.boundingBox())?.y).toBeCloseTo(y, -1);
    expect(await page.locator('[role=button]').count()).toBeLessThan(200);
  });
}

for (const path of [
  '/',
  '/state/NY',
  '/state/NY?by=county',
  '/state/MA/Boston',
  '/along/NV/US 95',
  '/place/85002729',
  '/place/66000523',
  '/nowhere',
]) {
  test(`${path} is accessible`, async ({ page }) => {
    await page.goto(path);
    await expect(shown(page.getByRole('heading')).first()).toBeVisible();
    await expectAccessible(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await enlargeTextOnSmallPhone(page);
    await expectAccessible(page);
  });
}
