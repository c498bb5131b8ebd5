import { readRegionRows, totalOf } from '../support/regionRows.js';
import { expect, shown, test } from '../support/test.js';

test('Check 2. Drill-down counts', async ({ page, register }) => {
  const { places } = register.get("SELECT count(*) AS places FROM Place WHERE state = 'New York'");
  await page.goto('/');
  await page.getByTestId('narrow-field').fill('new york');
  await page.getByTestId('state-row-NY').click();

  await expect(shown(page.getByTestId('header-subtitle'))).toHaveText(
    `${places.toLocaleString('en-US')} places`,
  );
  expect(totalOf(await readRegionRows(page))).toBe(places);
});
