import { startArchives } from '../__tests__/standIns/archives.js';
import { startLibrary } from '../__tests__/standIns/library.js';
import { hasSharedData } from '../scripts/lib/paths.js';
import { summaryOf } from '../src/services/register/placeSummary.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { expect, shown, test } from './support/test.js';

test.beforeEach(({ connect }) => connect(startLibrary()));

test('a summary is on the first screen, with its credit and the actions', async ({
  page,
  register,
}) => {
  const { id } = register.get("SELECT id FROM SummaryOfPlace ORDER BY id = '87000824' DESC, id");
  await page.goto(`/place/${id}`);
  await expect(page.getByTestId('place-sentence')).toContainText(
    summaryOf(register, id).text.slice(0, 40),
  );
  for (const testId of ['place-sentence', 'story-credit', 'mark-visited']) {
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('guide-needs')).toHaveText('Needs your own AI key');
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await enlargeTextOnSmallPhone(page);
  await expectAccessible(page);
});

for (const [refNumber, words, credit] of [
  ['95000531', /^The Architects Building was erected in 1924/, 'From the nomination, page 7'],
  ['85002934', /^The John N. Bagley House is an outstanding/, 'From the nomination, page 2'],
  ['78000246', /^This district/, /has no opening paragraph/],
]) {
  test(`after one download, ${refNumber} leads with ${words}`, async ({ page, connect }) => {
    test.skip(!hasSharedData, '../shared is absent');
    const archives = await connect(startArchives());
    await page.goto(`/place/${refNumber}`);
    await page.getByTestId('fetch-opening').click();
    await expect(page.getByTestId('story-credit')).toHaveText(credit, { timeout: 60_000 });

    await page.reload();
    await expect(page.getByTestId('story-credit')).toHaveText(credit);
    await expect(page.getByTestId('place-sentence')).toHaveText(words);
    await expect(page.getByTestId('place-sentence')).toBeInViewport({ ratio: 1 });
    expect(archives.requests).toHaveLength(1);
  });
}

test('a district leads to the places inside it, and they lead back', async ({ page }) => {
  await page.goto('/place/66000277/inside');
  await expect(page.getByTestId('inside-screen')).toContainText('inside its outline');
  const rows = page.getByTestId(/^place-row-/);
  test.skip((await page.getByText(/^0 places/).count()) > 0, 'nothing is listed inside it here');
  await rows.filter({ hasText: 'House' }).first().click();
  await page.getByTestId('districts-around').getByTestId('place-row-66000277').click();
  await expect(shown(page.getByTestId('places-inside'))).toBeVisible();
});

test('namesakes are linked, with what tells them apart', async ({ page, register }) => {
  const place = register.get('SELECT * FROM Place WHERE distinction IS NOT NULL');
  test.skip(!place, 'this register has no namesakes');
  await page.goto(`/place/${place.id}`);
  await page
    .getByTestId('namesakes')
    .getByTestId(/^place-row-/)
    .first()
    .click();
  await expect(shown(page.getByTestId('namesakes'))).toContainText(place.distinction);
});
