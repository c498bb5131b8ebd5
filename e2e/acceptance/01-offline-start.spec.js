import { readRegionRows, totalOf } from '../support/regionRows.js';
import { expect, test } from '../support/test.js';

test('Check 1. Offline start', async ({ page, context, register }) => {
  const { places, states } = register.get(
    'SELECT count(*) AS places, count(DISTINCT state) AS states FROM Place',
  );
  await page.goto('/');
  await expect(page.getByTestId('browse-list')).toBeVisible();
  await context.setOffline(true);

  const rows = await readRegionRows(page);
  expect(rows).toHaveLength(states);
  expect(totalOf(rows)).toBe(places);
  await expect(page.getByTestId('header-subtitle')).toContainText(places.toLocaleString('en-US'));
});
