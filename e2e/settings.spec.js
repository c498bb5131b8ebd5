import { startProviders, VALID_KEYS } from '../__tests__/standIns/providers.js';
import { PROVIDER_HOSTS } from '../src/data/hosts.js';
import { PROVIDER_IDS } from '../src/data/providers.js';
import { describeRegister } from '../src/services/register/about.js';
import { formatCount } from '../src/utils/format.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { enterAiKey } from './support/aiKey.js';
import { expect, test } from './support/test.js';

/** Runs in the page: all that the site has stored, as text. The user database is among its files. */
async function readWebStorage() {
  async function filesIn(folder) {
    const texts = [];
    for await (const entry of folder.values()) {
      texts.push(
        entry.kind === 'file' ? await (await entry.getFile()).text() : await filesIn(entry),
      );
    }
    return texts.join();
  }
  return {
    files: await filesIn(await navigator.storage.getDirectory()),
    rest: JSON.stringify([localStorage, sessionStorage, document.cookie, history.state, location]),
    indexedDatabases: await indexedDB.databases(),
    cached: (await (await caches.open('downloads')).keys()).map(({ url }) => url),
  };
}

test('each key reaches only its provider, is stored and logged nowhere, and ends with the page', async ({
  page,
  connect,
}) => {
  const ai = await connect(startProviders());
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await page.goto('/settings');
  for (const provider of PROVIDER_IDS) {
    await enterAiKey(page, provider);
    await page.getByTestId('test-key').click();
    await expect(page.getByTestId('key-status')).toContainText('Key accepted');
  }
  ai.failWith('notAllowed');
  await page.getByTestId('test-key').click();
  await expect(page.getByTestId('key-status')).toContainText('[your key]');

  const stored = await page.evaluate(readWebStorage);
  expect(stored.files.includes('lastKeyTest.gemini')).toBe(true);
  expect(stored).toMatchObject({ indexedDatabases: [], cached: [] });
  const everywhere = [stored.files, stored.rest, logged, await page.content()].join();
  for (const [provider, key] of Object.entries(VALID_KEYS)) {
    const carriers = ai.requests.filter((request) => JSON.stringify(request).includes(key));
    expect(new Set(carriers.map(({ url }) => url.host))).toEqual(
      new Set([PROVIDER_HOSTS[provider]]),
    );
    expect(everywhere.includes(key)).toBe(false);
  }

  await page.reload();
  await expect(page.getByTestId('provider-gemini')).toBeChecked();
  await expect(page.getByTestId('get-key')).toBeVisible();
});

test('About the data gives the counts of the register that the app carries', async ({
  page,
  register,
}) => {
  const { title, counts, official } = describeRegister(register);
  await page.goto('/settings');
  const about = page.getByTestId('about-the-data');
  await expect(about).toContainText(title);
  await expect(about).toContainText(`Places${formatCount(counts.places)}`);
  await expect(about.getByText(/small sample|unofficial copy/)).toHaveCount(official ? 0 : 1);
});

for (const [look, colorScheme, isLarge] of [
  ['light', 'light', false],
  ['dark, with large text on a small phone', 'dark', true],
]) {
  test(`every state of Settings is accessible: ${look}`, async ({ page, context, connect }) => {
    await connect(startProviders());
    await page.emulateMedia({ colorScheme });
    await page.goto('/settings');
    if (isLarge) await enlargeTextOnSmallPhone(page);

    await page.getByTestId('save-key').click();
    await expect(page.getByText('Paste your key first.')).toBeVisible();
    await expectAccessible(page);

    await enterAiKey(page, 'gemini');
    await page.getByTestId('choose-model').click();
    await expect(page.getByTestId('model-gemini-flash-latest')).toBeChecked();
    await expectAccessible(page);
    await page.getByTestId('model-gemini-4-hydrogen').click();
    await expect(page.getByTestId('choose-model')).toContainText('gemini-4-hydrogen');

    await page.getByTestId('clear-cache').click();
    await expectAccessible(page);
    await page.getByTestId('confirm').click();
    await expect(page.getByText('Cache cleared')).toBeVisible();

    await context.setOffline(true);
    await expect(page.getByText('Needs a connection')).toBeVisible();
    await expectAccessible(page);
  });
}
