import { fact, inference, question } from '../../__tests__/guide/wardMill.js';
import { MILL_PAGES } from '../../__tests__/nomination/support.js';
import { startArchives } from '../../__tests__/standIns/archives.js';
import { RIGHTS, startLibrary, surveyOf } from '../../__tests__/standIns/library.js';
import { startProviders, VALID_KEYS, verdictsOn } from '../../__tests__/standIns/providers.js';
import { GUIDE_VIEWS } from '../../src/domain/guide/guideViews.js';
import { findPlace } from '../../src/services/register/places.js';
import { cameraRunning } from '../support/camera.js';
import { watchRequests } from '../support/guide.js';
import { expect, shown, test } from '../support/test.js';

const REF_NUMBER = '85002934';
const QUOTE = 'Ada Thorne bought it in 1887';
const FACT = 'Ada Thorne bought the mill in 1887.';
const MISREAD = 'Ada Thorne bought the mill in 1936.';
const NEW_FACT = 'The mill wove blankets until 1936.';

/** A reply that names its view, with one false fact for the check to drop. */
const replyTo = ({ text }) => ({
  claims: [
    fact(FACT, 'N3', QUOTE),
    fact(MISREAD, 'N3', QUOTE),
    inference('The front was probably meant to impress.', 'P1'),
    question(`Is there more to say under “${text.match(/Write "(.+?)"/)[1]}”?`, 'R'),
  ],
});

test.use({ permissions: ['camera', 'clipboard-read', 'clipboard-write'] });

test('an evening researching one building', async ({
  page,
  context,
  connect,
  register,
  baseURL,
}) => {
  const ai = await connect(startProviders());
  const archives = await connect(startArchives({ files: { [REF_NUMBER]: MILL_PAGES } }));
  await connect(startLibrary({ surveys: [surveyOf(findPlace(register, REF_NUMBER))] }));
  await context.route(/^https:/, (route) => route.fulfill({ body: 'The source' }));
  const byId = (testId) => shown(page.getByTestId(testId)).first();
  const tap = (testId) => byId(testId).click();
  const report = byId('guide-report');

  await test.step('find the place', async () => {
    await page.goto('/');
    await tap('tab-search');
    await byId('search-field').fill('bagley house detroit');
    await tap(`place-row-${REF_NUMBER}`);
    await tap('open-guide');
  });

  await test.step('add a key, mistyped at first', async () => {
    await tap('add-key-settings');
    await byId('key-field').fill(VALID_KEYS.anthropic.slice(0, -1));
    await tap('test-key');
    await expect(byId('key-status')).toContainText('Key was refused');
    await byId('key-field').fill(VALID_KEYS.anthropic);
    await tap('test-key');
    await expect(byId('key-status')).toContainText('Key accepted');
    expect(ai.prompts).toEqual([]);
    ai.answerWith(replyTo);
    ai.answerReadingsWith((prompt) => verdictsOn(prompt, (text) => text !== MISREAD));
    await tap('back');
  });

  await test.step('read the six views, at two requests each', async () => {
    for (const [index, { title }] of Object.values(GUIDE_VIEWS).entries()) {
      if (index > 0) await tap('guide-next');
      await expect(byId('claim-question')).toContainText(title);
      await expect(report).toContainText('1 claim failed the check');
    }
    await tap('guide-tab-makers');
    await expect(byId('claim-question')).toContainText(GUIDE_VIEWS.makers.title);
    expect(ai.prompts).toHaveLength(12);
    expect(archives.requests).toHaveLength(1);
  });

  await test.step('check a fact by its chip, its quote and the nomination', async () => {
    const [source] = await Promise.all([context.waitForEvent('page'), tap('citation-chip')]);
    await source.waitForURL(/_text#page=4$/);
    await source.close();
    await tap('toggle-quote');
    await expect(byId('source-quote')).toContainText(QUOTE);
    await tap('read-in-nomination');
    await expect(byId('current-match')).toHaveText(QUOTE);

    await byId('find-field').fill('account books');
    await expect(byId('page-position')).toContainText('Page 5 of 5');
    await tap('toggle-find');
    await tap('page-position');
    await tap('jump-description');
    await expect(byId('nomination-text')).toContainText('granite footing');
    await tap('back');
    await expect(byId('source-quote')).toBeVisible();
  });

  await test.step('regenerate past a busy provider and a refusal, then copy', async () => {
    ai.failWith('busy');
    await tap('guide-regenerate');
    await expect(byId('ai-failure')).toContainText('Provider busy');
    ai.failWith('refusal');
    await tap('ai-retry');
    await expect(byId('ai-failure')).toContainText('The model declined');
    await expect(report).toContainText(FACT);

    ai.answerWith({ claims: [fact(NEW_FACT, 'N3', 'it wove blankets until the flood of 1936')] });
    await tap('ai-retry');
    await expect(report).toContainText(NEW_FACT);
    await tap('guide-copy');
    await expect(byId('guide-copy')).toContainText('Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`${NEW_FACT} [1]`);
    expect(ai.prompts).toHaveLength(16);
    await tap('back');
  });

  await test.step('compare an old photograph with the camera', async () => {
    await tap('thumbnail-0');
    await expect(byId('photo-rights')).toHaveText(RIGHTS);
    await tap('photo-then-and-now');
    await cameraRunning(page);
    ai.answerWith({ gone: ['The porch.'], survives: [], lookFor: [] });
    await tap('compare');
    await expect(byId('comparison-gone')).toContainText('The porch.');
    await tap('back');
    await expect(byId('photo-screen')).toBeVisible();
    await tap('back');
  });

  await test.step('lose the signal and read it all again', async () => {
    await context.setOffline(true);
    const requests = watchRequests(page, baseURL);
    await tap('guide-view-events');
    await expect(byId('guide-regenerate')).toBeDisabled();
    await tap('toggle-quote');
    await tap('read-in-nomination');
    await expect(byId('current-match')).toHaveText(QUOTE);
    await tap('back');
    await tap('guide-tab-makers');
    await expect(report).toContainText(NEW_FACT);
    await tap('back');
    await tap('thumbnail-0');
    await expect(byId('movable-photo').locator('img').last()).toHaveJSProperty('naturalWidth', 640);
    expect(requests.filter((url) => !url.startsWith('blob:'))).toEqual([]);
  });
});
