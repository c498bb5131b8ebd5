import { expect, test } from './support/test.js';

test('a second tab opens the passport once the first has closed', async ({ page, context }) => {
  const first = await context.newPage();
  await first.goto('/passport');
  await expect(first.getByText('No visits yet')).toBeVisible();
  await page.goto('/passport');
  await expect(page.getByText('The atlas is open in another tab')).toBeVisible();

  await first.close();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No visits yet')).toBeVisible();
});

/** Holds the database's files, as does the worker of a page that was reloaded during a write. */
function holdFiles() {
  const code = `navigator.storage.getDirectory().then(async (root) => {
    const folder = await root.getDirectoryHandle('expo-sqlite');
    self.held = [];
    for await (const file of folder.values()) held.push(await file.createSyncAccessHandle());
    postMessage(held.length);
  })`;
  const worker = new Worker(URL.createObjectURL(new Blob([code])));
  return new Promise((resolve) => (worker.onmessage = ({ data }) => resolve(data)));
}

test('files that a reloaded page still holds are waited for', async ({ page, context }) => {
  const earlier = await context.newPage();
  await earlier.goto('/place/66000523');
  await earlier.getByTestId('mark-visited').click();
  await expect(earlier.getByTestId('open-visit')).toBeVisible();
  await earlier.goto('/metadata.json');
  await earlier.waitForTimeout(2500);
  expect(await earlier.evaluate(holdFiles)).toBeGreaterThan(0);

  await page.goto('/passport');
  await page.waitForTimeout(1500);
  await expect(page.getByText('Opening your passport')).toBeVisible();
  await earlier.close();
  await expect(page.getByTestId('visit-list')).toContainText('Brooklyn Bridge');
});

test('a first visit that was left while its files were being made can save later', async ({
  page,
}) => {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await folder.getFileHandle('first', { create: true });
  });

  await page.goto('/place/66000523');
  await page.getByTestId('mark-visited').click();
  await expect(page.getByTestId('open-visit')).toBeVisible();
});

test('a slow phone is not taken for a second tab', async ({ page }) => {
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = async (...asked) => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return request(...asked);
    };
  });
  await page.goto('/passport');
  await expect(page.getByText('No visits yet')).toBeVisible();
});
