import { FACT, QUOTE } from '../../__tests__/guide/answers.js';
import { connectGuideServices, openEventsWithKey, watchRequests } from '../support/guide.js';
import { expect, test } from '../support/test.js';

test('Check 8. Cached report', async ({ page, context, connect, baseURL }) => {
  const { ai } = await connectGuideServices(connect);
  await openEventsWithKey(page);
  await expect(page.getByText(FACT)).toBeVisible();

  // Starting afresh leaves nothing in memory, so the report has to come from the database.
  const place = page.url().replace('/guide/events', '');
  await page.goto(place);
  await expect(page.getByTestId('guide-view-events')).toContainText('Saved');
  // Requests are counted from another tab, since Place Detail asks for its own photographs.
  await page.goto(`${place}/guide/makers`);
  await expect(page.getByTestId('add-key')).toBeVisible();
  await context.setOffline(true);
  const requests = watchRequests(page, baseURL);
  await page.getByTestId('guide-tab-events').click();
  await expect(page.getByText(FACT)).toBeVisible();
  await page.getByTestId('toggle-quote').click();
  await expect(page.getByTestId('source-quote')).toContainText(QUOTE);
  expect(requests).toEqual([]);
  expect(ai.prompts).toHaveLength(2);
});
