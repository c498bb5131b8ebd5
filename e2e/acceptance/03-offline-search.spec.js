import { expect, shown, test } from '../support/test.js';

// bench/browser/search.js measures the 300 ms.
test('Check 3. Offline search', async ({ page, context, register }) => {
  await page.goto('/');
  await shown(page.getByTestId('browse-screen')).waitFor();
  await context.setOffline(true);
  await page.getByTestId('tab-search').click();
  await page.getByTestId('search-field').pressSequentially('Chestnut Street');

  const rows = shown(page.getByTestId(/^place-row-/));
  await expect(page).toHaveURL(/q=Chestnut(%20|\+)Street/);
  await expect(rows.first()).toContainText('Chestnut');
  for (const row of await rows.all()) {
    const id = (await row.getAttribute('data-testid')).replace('place-row-', '');
    const { city, state } = register.get('SELECT city, state FROM Place WHERE id = ?', [id]);
    await expect(row).toContainText(city ? `${city}, ${state}` : state);
  }
});
