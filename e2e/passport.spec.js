import { exportedVisit, manyVisits, passportJson } from '../__tests__/passport/support.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { countersOf, exportPassport, importPassport } from './support/passport.js';
import { expect, shown, test } from './support/test.js';

const HOUSE = '66000884';

async function markVisitedAt(page, instant) {
  await page.clock.setFixedTime(instant);
  await page.goto(`/place/${HOUSE}`);
  await page.getByTestId('mark-visited').click();
  await expect(page.getByTestId('open-visit')).toContainText('Visited today');
}

test('4 pm and 9 pm in California are one day, which a change of zone leaves alone', async ({
  page,
  context,
}) => {
  await markVisitedAt(page, '2024-07-04T16:00:00-07:00');
  await page.clock.setFixedTime('2024-07-04T21:00:00-07:00');
  await page.reload();
  await expect(page.getByTestId('open-visit')).toContainText('Visited today');
  await expect(page.getByTestId('mark-visited')).toHaveCount(0);
  await markVisitedAt(page, '2024-07-05T21:00:00-07:00');

  await page.goto('/passport');
  const file = await exportPassport(page);
  const inGuam = await context.browser().newPage({ timezoneId: 'Pacific/Guam' });
  await inGuam.goto(page.url());
  await importPassport(inGuam, file);
  await expect(inGuam.getByTestId(`visit-row-${HOUSE}`)).toContainText([
    'July 5, 2024',
    'July 4, 2024',
  ]);
  await inGuam.close();
});

test('5,000 visits survive a restart, and an export and import, unchanged', async ({ page }) => {
  const visits = manyVisits(5000);
  await page.goto('/passport');
  await importPassport(page, passportJson(visits));
  await expect(page.getByText('5,000 visits added.')).toBeVisible();

  await page.reload();
  await expect(countersOf(page)).toHaveText(['4,000', '45', '10']);
  const file = await exportPassport(page);
  expect(JSON.parse(file).visits).toEqual(visits);
  await importPassport(page, file);
  await expect(page.getByText('Everything in this file is already')).toBeVisible();
});

test('a visit that an import deleted can be restored after Export and a restart', async ({
  page,
}) => {
  const visits = manyVisits(2);
  const deletions = visits.map(({ id }) => ({ id, deletedAt: '2024-05-01T00:00:00Z' }));
  await page.goto('/passport');
  await importPassport(page, passportJson([exportedVisit(3), ...visits]));
  await expect(page.getByText('3 visits added.')).toBeVisible();
  await importPassport(page, passportJson([], { version: 2, deletions }));
  await expect(page.getByText('2 visits deleted')).toBeVisible();
  expect(await exportPassport(page)).not.toContain(visits[0].placeId);

  await page.reload();
  await enlargeTextOnSmallPhone(page);
  await page.getByTestId('review-replaced').click();
  await page.getByTestId(`dismiss-${visits[1].id}`).click();
  await expectAccessible(page);
  await page.getByTestId(`confirm-dismiss-${visits[1].id}`).click();
  await page.getByTestId(`restore-${visits[0].id}`).click();
  await expect(page.getByTestId('restore-sheet')).toBeHidden();
  expect(JSON.parse(await exportPassport(page)).visits).toMatchObject([
    exportedVisit(3),
    visits[0],
  ]);
});

test('the list goes on past its first page', async ({ page }) => {
  await page.goto('/passport');
  await importPassport(page, passportJson(manyVisits(130)));
  await expect(async () => {
    await page.getByTestId('visit-list').evaluate((list) => list.scrollBy(0, 2500));
    await expect(page.getByText(exportedVisit(1).takeaway)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test("the browser's Back asks before a takeaway is lost", async ({ page }) => {
  await markVisitedAt(page, new Date());
  await page.getByTestId('open-visit').click();
  await page.getByTestId('visit-takeaway-0').fill('Half a thought');
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByTestId('save-visit').click();
  await expect(shown(page.getByTestId('open-visit'))).not.toContainText('Add a takeaway');
});

test('a second tab says that the atlas is open in the first', async ({ page, context }) => {
  await page.goto('/passport');
  await expect(page.getByText('No visits yet')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/passport');
  await expect(second.getByText('The atlas is open in another tab')).toBeVisible();
});

test('losing the signal before the database’s engine arrives ends in a message', async ({
  page,
}) => {
  await page.route('**/worker-*.js', (route) => route.abort('internetdisconnected'));
  await page.clock.install();
  await page.goto('/passport');
  await expect(page.getByText('Opening your passport')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Your saved data took too long to open')).toBeVisible();
});

for (const size of ['usual', 'largest']) {
  test(`every state is accessible at the ${size} text size`, async ({ page }) => {
    await page.goto('/passport');
    await expect(page.getByText('No visits yet')).toBeVisible();
    if (size === 'largest') await enlargeTextOnSmallPhone(page);
    await importPassport(page, '{');
    await expect(page.getByText('Nothing was imported')).toBeVisible();
    await expectAccessible(page);

    await importPassport(page, passportJson([exportedVisit(1, { placeId: HOUSE })]));
    await expect(page.getByText('1 visit added.')).toBeVisible();
    await expectAccessible(page);

    await importPassport(
      page,
      passportJson([exportedVisit(1, { placeId: HOUSE, style: 'Octagon' })]),
    );
    await page.getByTestId('review-notTaken').click();
    await expect(page.getByText('The style Octagon')).toBeVisible();
    await expectAccessible(page);
    await page.getByTestId('sheet-close').click();

    await page.getByTestId(`visit-row-${HOUSE}`).click();
    await page.getByTestId('visit-date').fill('2/30/2024');
    await page.getByTestId('save-visit').click();
    await expect(page.getByText('Enter a real date')).toBeVisible();
    await expectAccessible(page);

    await page.getByTestId('visit-style').click();
    await expect(page.getByRole('radio', { name: exportedVisit(1).style })).toBeChecked();
    await expectAccessible(page);
  });
}
