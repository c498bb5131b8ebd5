import { VALID_KEYS } from '../../__tests__/standIns/providers.js';
import { expect, shown } from './test.js';

/** On the Settings screen: chooses a provider and saves a key, by default its stand-in's. */
export async function enterAiKey(page, provider = 'anthropic', key = VALID_KEYS[provider]) {
  await page.getByTestId(`provider-${provider}`).click();
  await expect(page.getByTestId(`provider-${provider}`)).toBeChecked();
  await page.getByTestId('key-field').fill(key);
  await page.getByTestId('save-key').click();
  await expect(page.getByTestId('key-status')).toContainText('Key saved');
  // Until the field is cleared, leaving asks about an unsaved key.
  await expect(page.getByTestId('key-field')).toHaveValue('');
}

/**
 * Opens Settings from the screen that is showing, saves a key and comes back. The web build
 * forgets the key when the page loads, so `page.goto` must come first.
 */
export async function saveAiKey(page, provider, key) {
  await shown(page.getByTestId(/^(open|add-key)-settings$/))
    .last()
    .click();
  await enterAiKey(page, provider, key);
  await page.getByTestId('settings-screen').getByTestId('back').click();
  await expect(page.getByTestId('settings-screen')).toBeHidden();
}
