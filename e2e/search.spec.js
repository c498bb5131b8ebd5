import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { expect, shown, test } from './support/test.js';

const rowsOf = (page) => shown(page.getByTestId(/^place-row-/));

test('the link follows the text without adding to history, and Back returns to it', async ({
  page,
}) => {
  await page.goto('/search');
  const field = page.getByTestId('search-field');
  await field.waitFor();
  const historyLength = await page.evaluate(() => history.length);
  await field.pressSequentially('hull');
  await expect(page).toHaveURL(/\/search\?q=hull$/);
  await field.pressSequentially(' house');
  await expect(page).toHaveURL(/q=hull(%20|\+)house$/);
  expect(await page.evaluate(() => history.length)).toBe(historyLength);

  await page.getByTestId('place-row-66000315').click();
  await expect(page).toHaveURL(/\/place\/66000315/);
  await page.goBack();
  await expect(field).toHaveValue('hull house');
  await expect(rowsOf(page).first()).toContainText('Hull House');
});

test('a filter chosen in Search is on in Browse too', async ({ page }) => {
  await page.goto('/search?q=brooklyn');
  await shown(page.getByTestId('filter-kind')).click();
  await page.getByTestId('filter-option-district').click();
  await expect(page.getByTestId('place-row-66000524')).toBeVisible();
  await expect(page.getByTestId('place-row-66000523')).toHaveCount(0);
  await page.getByTestId('tab-browse').click();
  await expect(shown(page.getByTestId('filter-kind'))).toContainText('Districts');
});

test('a topic opens as a list and on the map', async ({ page }) => {
  await page.goto('/search');
  await page.getByRole('button', { name: 'Frank Lloyd Wright' }).click();
  await expect(page.getByTestId('topic-screen')).toContainText('Places by Frank Lloyd Wright');
  await expect(rowsOf(page).first()).toContainText('Frank Lloyd Wright');
  await shown(page.getByTestId('show-on-map')).click();
  await expect(page).toHaveURL(/\/map\/show\?topic=/);
});

test('pasted coordinates open the map there', async ({ page }) => {
  await page.goto('/search');
  await page.getByTestId('search-field').fill('geo:40.7061,-73.9969');
  await page.getByTestId('search-point').click();
  await expect(page).toHaveURL(/\/map\/show\?lat=40\.7061&lon=-73\.9969/);
});

test('a place that was opened is offered again', async ({ page }) => {
  await page.goto('/search?q=hull%20house');
  await page.getByTestId('place-row-66000315').click();
  await expect(page).toHaveURL(/\/place\/66000315/);
  await page.goBack();
  await page.getByTestId('search-field').clear();
  await expect(page.getByTestId('recent-66000315')).toBeVisible();
  await expectAccessible(page);
});

test('Near me names the district around the user and lists the nearest places', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.696, longitude: -73.995 });
  await page.goto('/');
  await expect(page.getByTestId('near-me')).toContainText('You are in Brooklyn Heights');
  await expectAccessible(page);
  await page.getByTestId('near-me').click();
  await expect(rowsOf(page).first()).toContainText(/(ft|mi) [NESW]/);
  await expectAccessible(page);
  await enlargeTextOnSmallPhone(page);
  await expectAccessible(page);
});

const STATES = [
  ['ideas', '/search', 'search-ideas'],
  ['results', '/search?q=montecello', 'search-results'],
  ['a town', '/search?q=boston', 'search-town-MA-Boston'],
  ['near me', '/search?q=bridges%20near%20me', 'search-locate'],
  ['a topic', '/topic?q=bridges', 'topic-screen'],
  ['no match', '/search?q=eiffel%20tower', 'search-empty'],
  ['a style', '/tagged/style/Art%20Deco', 'tagged-screen'],
  ['no position', '/nearby', 'nearby-screen'],
  ['the kind sheet', '/search', 'filter-sheet', 'filter-kind'],
  ['the style sheet', '/search', 'filter-sheet', 'filter-style'],
];

for (const [name, path, testID, opener] of STATES) {
  test(`accessible at any text size: ${name}`, async ({ page }) => {
    await page.goto(path);
    if (opener) await shown(page.getByTestId(opener)).click();
    await expect(page.getByTestId(testID)).toBeVisible();
    await expectAccessible(page);
    await enlargeTextOnSmallPhone(page);
    await expectAccessible(page);
  });
}
