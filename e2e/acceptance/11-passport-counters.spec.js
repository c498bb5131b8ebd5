import { expect, shown, test } from '../support/test.js';

const [MARK_TWAIN_HOUSE, FLATIRON_BUILDING] = ['66000884', '79001603'];

test('Check 11. Passport counters', async ({ page, register }) => {
  const { style } = register.get('SELECT style FROM Place WHERE id = ?', [MARK_TWAIN_HOUSE]);
  test.skip(!style, 'This register was built without details.csv, so it has no styles.');

  for (const refNumber of [MARK_TWAIN_HOUSE, FLATIRON_BUILDING]) {
    await page.goto(`/place/${refNumber}`);
    await page.getByTestId('mark-visited').click();
    await expect(page.getByTestId('open-visit')).toContainText('Visited today');
  }
  await page.goto('/passport');
  await expect(page.getByTestId('count-places')).toHaveText('2');
  await expect(page.getByTestId('count-styles')).toHaveText('2');

  await page.getByTestId(`visit-row-${FLATIRON_BUILDING}`).click();
  await page.getByTestId('delete-visit').click();
  await page.getByTestId('confirm').click();

  await expect(shown(page.getByTestId('count-places'))).toHaveText('1');
  await expect(shown(page.getByTestId('count-styles'))).toHaveText('1');
});
