import { REF_NUMBER } from '../../__tests__/guide/answers.js';
import { expectAccessible } from '../support/accessibility.js';
import { connectGuideServices, openEventsWithKey } from '../support/guide.js';
import { expect, test } from '../support/test.js';

const CLEAR = 'rgba(0, 0, 0, 0)';

function lookOf(claim) {
  const { backgroundColor } = getComputedStyle(claim);
  const block = claim.closest('div').parentElement;
  const { fontFamily } = getComputedStyle(claim.querySelector('[data-testid=claim-text]'));
  return {
    backgroundColor,
    isBoxed: getComputedStyle(block).borderTopWidth !== '0px',
    isItalic: /Italic/.test(fontFamily),
  };
}

test('Check 7. Guide formatting', async ({ page, context, connect, register }) => {
  await connectGuideServices(connect);
  await context.route(/^https:/, (route) => route.fulfill({ body: 'The source' }));
  await openEventsWithKey(page);
  await expect(
    page.getByRole('tab', { name: 'What happened there', selected: true }),
  ).toBeVisible();

  const looks = {
    fact: ['1 fact', { backgroundColor: CLEAR, isBoxed: false, isItalic: false }],
    inference: [
      'Inference',
      { backgroundColor: expect.not.stringContaining(CLEAR), isBoxed: false, isItalic: true },
    ],
    question: ['Open question', { backgroundColor: CLEAR, isBoxed: true, isItalic: false }],
  };
  for (const [kind, [word, look]] of Object.entries(looks)) {
    const claim = page.getByTestId(`claim-${kind}`);
    await expect(claim.locator('xpath=ancestor::div[2]')).toContainText(word);
    expect(await claim.evaluate(lookOf)).toEqual(look);
  }
  await expectAccessible(page);

  const opened = [];
  for (const chip of await page.getByTestId('citation-chip').all()) {
    const [source] = await Promise.all([context.waitForEvent('page'), chip.click()]);
    await source.waitForURL(/^https:/);
    opened.push(source.url());
    await source.close();
  }
  const file = `https://npgallery.nps.gov/NRHP/GetAsset/NRHP/${REF_NUMBER}_text`;
  const { nominationUrl } = register.get('SELECT * FROM Place WHERE id = ?', [REF_NUMBER]);
  expect(opened).toEqual([
    `${file}#page=2`,
    `${file}#page=2`,
    `${file}#page=1`,
    nominationUrl ?? `https://npgallery.nps.gov/AssetDetail/NRIS/${REF_NUMBER}`,
  ]);
});
