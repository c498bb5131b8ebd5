import { startProviders } from '../../__tests__/standIns/providers.js';
import { PROVIDER_IDS } from '../../src/data/providers.js';
import { expectAccessible } from '../support/accessibility.js';
import { enterAiKey } from '../support/aiKey.js';
import { expect, test } from '../support/test.js';

test('Check 6. Invalid key', async ({ page, connect }) => {
  const ai = await connect(startProviders());
  const status = page.getByTestId('key-status');
  await page.goto('/');
  await page.getByTestId('open-settings').click();

  for (const provider of PROVIDER_IDS) {
    await enterAiKey(page, provider, `wrong-${provider}-0000`);
    await page.getByRole('button', { name: 'Test key' }).click();
    await expect(status).toContainText(/Key was refused.*API key/);
  }
  expect(ai.requests).toHaveLength(PROVIDER_IDS.length);
  await expectAccessible(page);

  // Opened afresh, Settings has only the stored lastKeyTest to go on.
  await page.getByTestId('back').click();
  await page.getByTestId('open-settings').click();
  await expect(status).toContainText(/Key was refused.*test this one again/);
});
