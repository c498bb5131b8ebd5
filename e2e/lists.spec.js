import { readFile } from 'node:fs/promises';
import { exportedList } from '../__tests__/lists/support.js';
import { exportedVisit, passportJson } from '../__tests__/passport/support.js';
import { startArchives } from '../__tests__/standIns/archives.js';
import { startLibrary } from '../__tests__/standIns/library.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { importPassport } from './support/passport.js';
import { expect, shown, test } from './support/test.js';

const [HOUSE, ALAMO, BRIDGE] = ['66000884', '66000808', '66000523'];
const IN_TEXAS = {
  geolocation: { latitude: 29.4, longitude: -98.5 },
  permissions: ['geolocation'],
};

const tap = (page, testID) => shown(page.getByTestId(testID)).click();
const rowsOf = (page) => shown(page.getByTestId(/^place-row-/));

test.describe('a traveller', () => {
  test.use(IN_TEXAS);

  test('saves places, orders them, finds them after a restart and takes them away', async ({
    page,
  }) => {
    for (const refNumber of [HOUSE, ALAMO, BRIDGE]) {
      await page.goto(`/place/${refNumber}`);
      await tap(page, `save-${refNumber}`);
      await expect(page.getByRole('button', { name: 'is saved' })).toBeVisible();
    }
    await page.goto('/');
    await tap(page, 'open-lists');
    await tap(page, 'list-row-saved');
    await tap(page, 'walking-order');
    await tap(page, 'walk-from-here');
    await expect(page.getByTestId('list-outcome')).toContainText('in straight lines');

    await page.reload();
    await expect(rowsOf(page)).toHaveText([/1\. .*Alamo/, /2\. Brooklyn Bridge/, /3\. Mark Twain/]);
    await tap(page, 'export-places');
    const downloading = page.waitForEvent('download');
    await tap(page, 'export-gpx');
    const download = await downloading;
    expect(download.suggestedFilename()).toBe('saved.gpx');
    expect(await readFile(await download.path(), 'utf8')).toMatch(/Alamo.*Bridge.*Twain/s);
  });
});

for (const size of ['usual', 'largest']) {
  test(`every state of a list is accessible at the ${size} text size`, async ({ page }) => {
    const places = [HOUSE, '00000000', ALAMO].map((refNumber) => ({
      refNumber,
      name: 'Old Mill',
      city: 'Troy',
    }));
    const lists = [exportedList('trip', 'A long weekend among mills and missions', places)];
    await page.goto('/passport');
    await importPassport(page, passportJson([], { version: 2, lists }));
    await expect(page.getByText('1 list added.')).toBeVisible();
    await page.goto('/lists');
    if (size === 'largest') await enlargeTextOnSmallPhone(page);

    const walk = [
      ['new-list', 'save-list-name'],
      ['sheet-close', 'list-row-trip'],
      [`choose-lists-${HOUSE}`],
      ['sheet-close', 'export-places'],
      ['sheet-close', 'walking-order'],
      ['walk-from-first', 'edit-stops', `stop-choice-${HOUSE}`],
      ['done-editing', 'list-menu', 'delete-list'],
    ];
    for (const taps of walk) {
      for (const testID of taps) await tap(page, testID);
      await expectAccessible(page);
    }
    await expect(page.getByTestId('undo-delete')).toBeVisible();
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  // Short of 1, since a width can end in a fraction of a pixel that scrolling cannot reach.
  const expectInSight = (locator) => expect(shown(locator)).toBeInViewport({ ratio: 0.99 });

  async function startWith(page, path, { visits = [], lists = [] }) {
    await page.goto('/passport');
    await importPassport(page, passportJson(visits, { version: 2, lists }));
    await expect(page.getByText('Import finished')).toBeVisible();
    await page.goto(path);
  }

  test('the filter just chosen is whole beside Clear, on the next screen too', async ({ page }) => {
    await startWith(page, '/', { visits: [exportedVisit(1)] });
    await tap(page, 'filter-not-visited');
    await expectInSight(page.getByTestId('filter-clear'));
    await expectInSight(page.getByTestId('filter-not-visited'));
    await tap(page, 'filter-landmarks');
    await expectInSight(page.getByTestId('filter-landmarks'));
    await expectInSight(page.getByTestId('filter-not-visited'));
    await tap(page, 'filter-kind');
    await tap(page, 'filter-option-building');
    await expectInSight(page.getByTestId('filter-kind'));
    await page
      .getByTestId(/^state-row-/)
      .first()
      .click();
    await expect(page.getByTestId('state-screen')).toBeVisible();
    await expectInSight(page.getByTestId('filter-kind'));
  });

  test('a town’s tools stand on one line, before and after its download', async ({
    page,
    connect,
    register,
  }) => {
    const { stateCode, city } = register.get(
      "SELECT stateCode, city FROM RegionCount WHERE count = 1 AND city != '' ORDER BY city",
    );
    await connect(startArchives());
    await connect(startLibrary());
    await page.goto(`/state/${stateCode}/${encodeURIComponent(city)}`);
    async function middleOf(testID) {
      const { y, height } = await page.getByTestId(testID).boundingBox();
      return Math.round(y + height / 2);
    }
    async function lineCount() {
      return new Set(await Promise.all(['sort', 'offline', 'export-places'].map(middleOf))).size;
    }
    async function expectOneLine() {
      for (const width of [390, 375, 360, 320]) {
        await page.setViewportSize({ width, height: 568 });
        await expect.poll(lineCount).toBe(1);
      }
    }

    await expectOneLine();
    await tap(page, 'offline');
    await tap(page, 'start-offline');
    await expect(page.getByTestId('remove-offline')).toBeVisible();
    await tap(page, 'sheet-close');
    await expect(page.getByTestId('offline')).toHaveAccessibleName('Available offline');
    await expectOneLine();
  });

  test('a removed stop’s name and Undo are in sight at the largest text size', async ({ page }) => {
    const name = 'Mark Twain House and Carriage Barn';
    const places = [HOUSE, ALAMO].map((refNumber) => ({ refNumber, name, city: 'Troy' }));
    await startWith(page, '/lists/trip', { lists: [exportedList('trip', 'Trip', places)] });
    await enlargeTextOnSmallPhone(page);
    await page.setViewportSize({ width: 320, height: 568 });
    for (const id of ['edit-stops', `stop-choice-${HOUSE}`, 'stop-remove']) await tap(page, id);
    await expectInSight(page.getByTestId('undo'));
    await expectInSight(page.getByText(`Removed ${name}`));
    await expectInSight(page.getByTestId('stop-remove'));
    await expectAccessible(page);
  });
});

test('the browser’s Back asks before a list’s name is lost', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'open-lists');
  await tap(page, 'new-list');
  await page.getByTestId('list-name').fill('Half a na');
  await page.goBack();
  await expect(page.getByText('Discard this name?')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'confirm-discard');
  await expect(page.getByTestId('open-lists')).toBeVisible();
});
