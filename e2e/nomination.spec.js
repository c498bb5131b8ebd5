import { DESCRIPTION, MILL, MILL_PAGES } from '../__tests__/nomination/support.js';
import { startArchives } from '../__tests__/standIns/archives.js';
import { hasSharedData } from '../scripts/lib/paths.js';
import { enlargeTextOnSmallPhone, expectAccessible } from './support/accessibility.js';
import { expect, shown, test } from './support/test.js';

const READER = `/place/${MILL.refNumber}/nomination`;
const serving = (file, failures) => startArchives({ files: { [MILL.refNumber]: file }, failures });

for (const [refNumber, position, word] of [
  ['85002934', '2 of 10', 'Bagley'],
  ['95000531', '7 of 14', 'Brainard'],
  ['78000246', '1 of 246', 'Montpelier'],
]) {
  test(`the real nomination ${refNumber} is read, then reopened offline`, async ({
    page,
    context,
    connect,
  }) => {
    test.skip(!hasSharedData, '../shared is absent');
    const archives = await connect(startArchives());
    await page.goto(`/place/${refNumber}`);
    await page.getByTestId('open-nomination').click();
    await expect(page.getByTestId('jump-description')).toBeVisible({ timeout: 60_000 });

    await context.setOffline(true);
    await shown(page.getByTestId('back')).click();
    await expect(page.getByText('Saved for offline reading')).toBeVisible();
    await page.getByTestId('open-nomination').click();
    await expect(page.getByText(`Page ${position}`)).toBeVisible();
    await expect(page.getByTestId('nomination-text')).toContainText(word);
    expect(archives.requests).toHaveLength(1);
  });
}

test('the placeholder says that the file is not digitized', async ({ page, connect }) => {
  await connect(serving(null));
  await page.goto(READER);
  await expect(page.getByText('This nomination is not digitized yet')).toBeVisible();
  await expectAccessible(page);
});

test('a quote deep in a long paragraph is brought into view', async ({ page, connect }) => {
  const filler = Array(14).fill(DESCRIPTION).join(' ');
  const long = `${filler}\n\n${filler} The “last” bell rang in 1936. ${filler}`;
  await connect(serving([...MILL_PAGES, long, long]));
  await page.goto(`${READER}?page=7&find=${encodeURIComponent('"LAST" bell')}`);
  await expect(page.getByTestId('current-match')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expectAccessible(page);

  await enlargeTextOnSmallPhone(page);
  const title = page.getByRole('heading', { name: 'Nomination', exact: true });
  const lineHeight = await title.evaluate((text) => parseFloat(getComputedStyle(text).lineHeight));
  expect((await title.boundingBox()).height).toBeLessThan(lineHeight * 2);
  await page.getByTestId('find-next').click();
  await expect(page.getByText('Page 6 of 7')).toBeVisible();
  await expect(page.getByTestId('current-match')).toBeInViewport();
  await expectAccessible(page);
  await page.getByTestId('page-position').click();
  await expectAccessible(page);
});

test('the archives’ own text is shown in parts, never pages', async ({
  page,
  connect,
  register,
}) => {
  const place = register.get('SELECT * FROM Place WHERE nominationUrl IS NOT NULL');
  test.skip(!place, 'no place in this register has an archives link');
  const entry = { refNumber: place.refNumber, text: Array(9).fill(MILL_PAGES).flat().join('\n\n') };
  await connect(startArchives({ catalog: { [place.nominationUrl.split('/').at(-1)]: entry } }));
  await page.goto(`/place/${place.refNumber}/nomination`);
  await expect(page.getByText('Part 1 of 2')).toBeVisible();
  await expect(page.getByTestId('nomination-screen')).not.toContainText(/page \d/i);
});

for (const [failure, message] of [
  ['cutOff', 'The download stopped before the end of the file.'],
  ['webPage', 'The archives sent a web page in place of the file.'],
  ['corrupt', 'The file that the archives sent is damaged'],
]) {
  test(`a ${failure} reply is explained, and Retry recovers`, async ({ page, connect }) => {
    const archives = await connect(serving(MILL_PAGES, { all: failure }));
    await page.goto(READER);
    await expect(page.getByText(message)).toBeVisible();
    await enlargeTextOnSmallPhone(page);
    await expectAccessible(page);
    archives.failures = {};
    await page.getByTestId('nomination-retry').click();
    await expect(page.getByText('Page 4 of 5')).toBeVisible();
  });
}

test('a download that stalls times out', async ({ page, connect }) => {
  await connect(serving(MILL_PAGES, { all: 'stalled' }));
  await page.clock.install();
  await page.goto(READER);
  await expect(page.getByText(/^Downloading/)).toBeVisible();
  await expectAccessible(page);
  await page.clock.fastForward(31_000);
  await expect(page.getByText('The archives took too long to answer.')).toBeVisible();
  await expect(page.getByTestId('nomination-retry')).toBeVisible();
});

test('a PDF reader that cannot be fetched is explained, and Retry fetches it', async ({
  page,
  connect,
}) => {
  await connect(serving(MILL_PAGES));
  await page.route('**/pdfjs*.js', (route) => route.abort('internetdisconnected'));
  await page.goto(READER);
  await expect(page.getByText('The PDF reader could not be loaded.')).toBeVisible();
  await page.unrouteAll();
  await page.getByTestId('nomination-retry').click();
  await expect(page.getByText('Page 4 of 5')).toBeVisible();
});
