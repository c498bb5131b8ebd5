import { FACT, QUOTE } from '../__tests__/guide/answers.js';
import { verdictsOn } from '../__tests__/standIns/providers.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { connectGuideServices, openEventsWithKey } from './support/guide.js';
import { expect, test } from './support/test.js';

test('a quote leads into the nomination, and the report copies with its citations', async ({
  page,
  context,
  connect,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await connectGuideServices(connect);
  await openEventsWithKey(page);
  await page.getByTestId('guide-copy').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`${FACT} [1]`);

  await page.getByTestId('toggle-quote').click();
  await page.getByTestId('read-in-nomination').click();
  await expect(
    page.getByTestId('nomination-screen').getByText(QUOTE, { exact: true }),
  ).toBeVisible();
});

test('a chip opens its source once from the keyboard, and the app stays put', async ({
  page,
  context,
  connect,
}) => {
  await connectGuideServices(connect);
  await context.route(/^https:/, (route) => route.fulfill({ body: 'The source' }));
  await openEventsWithKey(page);
  const chip = page.getByTestId('citation-chip').first();
  const [source] = await Promise.all([context.waitForEvent('page'), chip.press('Enter')]);
  await source.waitForURL(/#page=2$/);
  await expect(page).toHaveURL(/guide\/events$/);
  expect(context.pages()).toHaveLength(2);
});

test('every state is accessible in the dark, with large text on a small phone', async ({
  page,
  connect,
}) => {
  const { ai, archives } = await connectGuideServices(connect);
  archives.failures = { all: 'unavailable' };
  await page.emulateMedia({ colorScheme: 'dark' });
  await openEventsWithKey(page);
  await enlargeTextOnSmallPhone(page);
  await expect(page.getByTestId('guide-question')).toBeVisible();
  await expectAccessible(page);

  archives.failures = {};
  const release = ai.hold();
  await page.getByTestId('guide-choice-retry').click();
  await expect(page.getByText('Writing with Anthropic')).toBeVisible();
  await expectAccessible(page);

  ai.failReadingsWith('busy');
  release();
  await expect(page.getByTestId('claim-unchecked')).toBeVisible();
  await expectAccessible(page);

  ai.answerReadingsWith(verdictsOn);
  await page.getByTestId('guide-finish-check').click();
  await expect(page.getByTestId('claim-fact')).toBeVisible();
  await page.getByTestId('toggle-quote').click();
  ai.failWith('keyRefused');
  await page.getByTestId('guide-regenerate').click();
  await expect(page.getByText('Key was refused')).toBeInViewport();
  await expect(page.getByText(FACT)).toBeVisible();
  await expectAccessible(page);
});
