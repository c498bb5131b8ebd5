import { readFile } from 'node:fs/promises';
import { exportedList } from '../__tests__/lists/support.js';
import { passportJson } from '../__tests__/passport/support.js';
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
