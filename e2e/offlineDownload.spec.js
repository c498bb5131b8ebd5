import { exportedList } from '../__tests__/lists/support.js';
import { MILL_PAGES } from '../__tests__/nomination/support.js';
import { eightStops } from '../__tests__/offline/support.js';
import { passportJson } from '../__tests__/passport/support.js';
import { startArchives } from '../__tests__/standIns/archives.js';
import { startLibrary, surveyOf } from '../__tests__/standIns/library.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { test, visitOnce } from './support/installedApp.js';
import { importPassport } from './support/passport.js';
import { routeToStandIn } from './support/routeToStandIn.js';
import { expect, shown } from './support/test.js';

const tap = (page, testID) => shown(page.getByTestId(testID)).first().click();

test('a list whose download was killed midway is finished, and then read with no network', async ({
  startBrowser,
  register,
  baseURL,
}) => {
  test.slow();
  const places = eightStops(register);
  const files = Object.fromEntries(places.map(({ refNumber }) => [refNumber, MILL_PAGES]));
  const archives = await startArchives({ files });
  const library = await startLibrary({ surveys: places.map((place) => surveyOf(place)) });
  async function startOnline() {
    const page = await startBrowser();
    for (const standIn of [archives, library]) await routeToStandIn(page.context(), standIn);
    return page;
  }
  async function startDownload(page) {
    await page.goto(`${baseURL}/lists/day`);
    await tap(page, 'offline');
    await tap(page, 'start-offline');
  }

  let page = await startOnline();
  await visitOnce(page, baseURL);
  await page.goto(`${baseURL}/passport`);
  await importPassport(page, passportJson([], { lists: [exportedList('day', 'Day out', places)] }));
  await expect(page.getByText(/1 list/)).toBeVisible();
  // The fourth file never comes, so that the browser is quit at a known point.
  archives.holdBack(places[3].refNumber);
  await startDownload(page);
  await expect(page.getByTestId('offline-standing')).toContainText('3 nominations and 12 photo');
  await expectAccessible(page);

  page = await startOnline();
  archives.holdBack(null);
  await startDownload(page);
  await expect(page.getByTestId('remove-offline')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByTestId('offline-standing')).toContainText('8 nominations and 24 photo');
  const asked = [...archives.requests, ...library.requests].map(({ url }) => url.href);
  const askedAgain = asked.filter((href, index) => asked.indexOf(href) !== index);
  expect(askedAgain).toEqual([expect.stringContaining(places[3].refNumber)]);
  await Promise.all([archives.close(), library.close()]);

  page = await startBrowser({ offline: true });
  await page.goto(`${baseURL}/lists/day`);
  await expect(page.getByTestId('kept-mark')).toHaveText(Array(8).fill(/Nomination · 3 photos/));
  for (const { refNumber } of places) {
    await tap(page, `place-row-${refNumber}`);
    await expect(shown(page.getByTestId('thumbnail-image'))).toHaveCount(3);
    await tap(page, 'open-nomination');
    await expect(shown(page.getByTestId('nomination-text')).first()).toContainText('electricity');
    await tap(page, 'back');
    await tap(page, 'back');
  }

  await page.goto(`${baseURL}/settings`);
  await expect(page.getByTestId('kept-pack')).toContainText(/Day out8 places · \d+ KB/);
  await tap(page, 'remove-offline');
  await tap(page, 'confirm-remove-offline');
  await expect(page.getByTestId('kept-card')).toBeHidden();
});

test('a town’s download says what is missing and why, at the largest text size too', async ({
  page,
  connect,
  register,
}) => {
  const { stateCode, city } = register.get(
    "SELECT stateCode, city FROM RegionCount WHERE count = 2 AND city != '' ORDER BY city",
  );
  await connect(startArchives({ failures: { all: 'unavailable' } }));
  await connect(startLibrary());
  await page.goto(`/state/${stateCode}/${encodeURIComponent(city)}`);
  await tap(page, 'offline');
  await tap(page, 'start-offline');
  await expect(page.getByTestId('offline-gap')).toHaveText(Array(2).fill(/not answering properly/));
  await expect(page.getByTestId('start-offline')).toContainText('Download the rest');
  await enlargeTextOnSmallPhone(page);
  await expectAccessible(page);
});
