import { expect, shown, test } from './support/test.js';

test('an unknown link says so and leads back to Browse', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page.getByText('This link leads nowhere in the atlas')).toBeVisible();
  await page.getByRole('button', { name: 'Browse the atlas' }).click();
  await expect(shown(page.getByTestId('browse-screen'))).toBeVisible();
});

test('an unknown reference number says so', async ({ page }) => {
  await page.goto('/place/99999999');
  await expect(page.getByText('No listed place has the number 99999999')).toBeVisible();
});
