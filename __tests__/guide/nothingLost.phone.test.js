import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readSavedView, saveStatus } from '../../src/services/guide/savedReports.js';
import { clearCache } from '../../src/services/settings/cache.js';
import { userDatabase } from '../../src/services/storage/userDatabase.js';
import { verdictsOn } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { renderApp, setOnline } from '../support/renderApp.js';
import { FACT, QUOTE, REF_NUMBER } from './answers.js';
import { GUIDE, press, setUp, statusOf } from './support.js';
import { fact, question } from './wardMill.js';

const MISREAD = 'Ada Thorne opposed the first crossing.';
const NEW_FACT = 'Ada Thorne was a ferry clerk.';
const NEW_ANSWER = { claims: [fact(NEW_FACT, 'N2', 'A ferry clerk named Ada Thorne')] };

const refusing = (text) => (prompt) => verdictsOn(prompt, (statement) => statement !== text);
const confirming = refusing(null);
const facts = () => screen.queryAllByTestId('claim-fact');
const expectFact = (text) =>
  waitFor(() => expect(screen.getByTestId('claim-fact')).toHaveTextContent(text, { exact: false }));

/** Closes the app and starts it again, so that only what was saved is left. */
async function restart() {
  screen.unmount();
  await renderApp(GUIDE);
}

async function openWrittenView() {
  const standIns = await setUp();
  await renderApp(GUIDE);
  await expectFact(FACT);
  return standIns;
}

describe('the second reading', () => {
  test('drops and counts what it refuses', async () => {
    const { ai } = await setUp();
    ai.answerWith({ claims: [fact(MISREAD, 'N2', QUOTE), fact(FACT, 'N2', QUOTE)] });
    ai.answerReadingsWith(refusing(MISREAD));
    await renderApp(GUIDE);
    await expectFact(FACT);
    expect(screen.queryByText(MISREAD)).toBeNull();
    expect(screen.getByText(/^1 claim failed the check/)).toBeOnTheScreen();
  });

  test('is not paid for when there is no fact to read', async () => {
    const { ai } = await setUp();
    ai.answerWith({ claims: [question('Who cut the granite?', 'R')] });
    await renderApp(GUIDE);
    await screen.findByTestId('claim-question');
    expect(ai.prompts).toHaveLength(1);
  });

  test('is sent only once the first reply is saved, which a cancel then keeps', async () => {
    const { ai } = await setUp();
    ai.failReadingsWith('timeout');
    await renderApp(GUIDE);
    await waitFor(() => expect(ai.prompts).toHaveLength(2));
    expect((await readSavedView(REF_NUMBER, 'events')).report.claims[0].text).toBe(FACT);

    fireEvent.press(screen.getByText('Cancel'));
    expect(await screen.findByTestId('claim-unchecked')).toHaveTextContent(new RegExp(FACT));
    expect(screen.getByText(/may still be billed/)).toBeOnTheScreen();
    expect(facts()).toEqual([]);
  });

  test('can be finished after a failure and a restart, with the nomination gone', async () => {
    const { ai, archives } = await setUp();
    ai.failReadingsWith('unparseable');
    await renderApp(GUIDE);
    await screen.findByText('The reply could not be read');
    expect(screen.queryByTestId('ai-retry')).toBeNull();

    await clearCache({ includeGuides: false });
    await restart();
    await screen.findByTestId('claim-unchecked');
    expect(facts()).toEqual([]);
    expect(ai.prompts).toHaveLength(2);

    ai.answerReadingsWith(confirming);
    await press('guide-finish-check');
    await expectFact(FACT);
    expect(ai.prompts.map(({ text }) => text).slice(2)).toEqual([ai.prompts[1].text]);
    expect(archives.requests).toHaveLength(1);
    expect(await statusOf('events')).toBe('ready');
  });
});

test('a first reply of which nothing passes is a failure with Retry, also after a restart', async () => {
  const { ai } = await setUp();
  ai.answerWith({ claims: [fact(MISREAD, 'N2', QUOTE)] });
  ai.answerReadingsWith(refusing(MISREAD));
  await renderApp(GUIDE);
  await screen.findByText('Nothing passed the check');
  await restart();
  await screen.findByText('Nothing passed the check');
  expect(ai.prompts).toHaveLength(2);

  ai.answerWith(NEW_ANSWER);
  await press('ai-retry');
  await expectFact(NEW_FACT);
});

describe('Regenerate', () => {
  async function failTheNewCheck() {
    const { ai } = await openWrittenView();
    ai.answerWith(NEW_ANSWER);
    ai.failReadingsWith('busy');
    await press('guide-regenerate');
    await screen.findByText('Provider busy, try again shortly');
    await restart();
    await expectFact(FACT);
    return ai;
  }

  test('keeps both the old view and the new reply until the check is finished', async () => {
    const ai = await failTheNewCheck();
    expect(screen.getByTestId('guide-regenerate')).toBeDisabled();
    await press('guide-toggle-draft');
    expect(screen.getByTestId('claim-unchecked')).toHaveTextContent(new RegExp(NEW_FACT));

    ai.answerReadingsWith(confirming);
    await press('guide-finish-check');
    await expectFact(NEW_FACT);
    expect(ai.prompts).toHaveLength(5);
    expect((await readSavedView(REF_NUMBER, 'events')).draft).toBeNull();
  });

  test('gives up the new reply only on the user’s word', async () => {
    await failTheNewCheck();
    await press('guide-discard-draft');
    await press('confirm');
    await waitFor(() => expect(screen.queryByTestId('guide-unchecked')).not.toBeOnTheScreen());
    expect(await readSavedView(REF_NUMBER, 'events')).toMatchObject({
      status: 'ready',
      draft: null,
    });
    await expectFact(FACT);
  });

  test.each([
    ['The model found nothing to say', []],
    ['Nothing passed the check', [fact(FACT, 'N2', 'words that are not there')]],
    ['Nothing passed the check', [fact(MISREAD, 'N2', QUOTE)]],
    ['The model gave no facts', [question('Who?', 'R')]],
    ['No fact passed the check', [fact(MISREAD, 'N2', QUOTE), question('Who?', 'R')]],
  ])('fails with "%s" and keeps the earlier view', async (message, claims) => {
    const { ai } = await openWrittenView();
    ai.answerWith({ claims });
    ai.answerReadingsWith(refusing(MISREAD));
    await press('guide-regenerate');
    await screen.findByText(message);
    expect(screen.getByTestId('ai-retry')).toBeOnTheScreen();
    expect(await statusOf('events')).toBe('failed');
    await restart();
    await expectFact(FACT);
  });
});

describe('a view saved by release 1.1.0', () => {
  async function openOldView() {
    const quotes = [{ text: QUOTE, sourceId: 'page-2', page: 2 }];
    const claims = [FACT, MISREAD].map((text) => ({
      text,
      kind: 'fact',
      heading: 'Beginnings',
      sourceIds: ['page-2'],
      quotes,
    }));
    const provenance = {
      citations: [{ id: 'page-2', title: 'Nomination, page 2', url: 'https://npgallery.nps.gov/' }],
      dropped: 0,
      read: { nomination: 'part', pagesRead: 3, pageCount: 90, captions: 0 },
      model: 'a-model',
    };
    const database = await userDatabase();
    await database.runAsync(
      `INSERT INTO GuideReport (id, placeId, view, createdAt, status, claims, provenance)
       VALUES ('1', ?, 'events', '2026-05-01T12:00:00Z', 'ready', ?, ?)`,
      [REF_NUMBER, JSON.stringify(claims), JSON.stringify(provenance)],
    );
    await renderApp(GUIDE);
    await screen.findByText('Only the words were checked');
  }

  test('is readable with no key, and shows nothing as Fact', async () => {
    await openOldView();
    expect(screen.getByText(FACT)).toBeOnTheScreen();
    expect(screen.getByText(/3 of the nomination’s 90 pages/)).toBeOnTheScreen();
    expect(facts()).toEqual([]);
    expect(screen.getByTestId('guide-finish-check')).toBeDisabled();
  });

  test('is checked with one request, against a nomination that is fetched again', async () => {
    const { ai } = await setUp();
    ai.answerReadingsWith(refusing(MISREAD));
    await openOldView();
    expect(ai.requests).toEqual([]);
    await press('guide-finish-check');
    await expectFact(FACT);
    expect(screen.queryByText(MISREAD)).toBeNull();
    expect(screen.getByText(/Written by AI \(a-model\)/)).toBeOnTheScreen();
    expect(ai.prompts.map(({ text }) => text)).toEqual([expect.stringContaining('A ferry clerk')]);
  });

  test('is checked against its quotes if the nomination cannot be had and the user agrees', async () => {
    const { ai } = await setUp({ failures: { all: 'unavailable' } });
    ai.answerReadingsWith(refusing(MISREAD));
    await openOldView();
    await press('guide-finish-check');
    await screen.findByText(/against its saved quotes alone/);
    expect(ai.requests).toEqual([]);
    await press('guide-choice-without');
    await expectFact(FACT);
  });
});

describe('a saved failure', () => {
  test.each([
    ['noCredit', /out of credit or quota.*credit balance.*Last tried on/],
    ['dropped', /connection dropped before the reply was complete.*Last tried on/],
  ])('of %s reopens with its cause, even offline', async (failure, cause) => {
    const { ai } = await setUp();
    ai.failWith(failure);
    await renderApp(GUIDE);
    await screen.findByTestId('ai-failure');
    await setOnline(false);
    await restart();
    expect(await screen.findByTestId('ai-failure')).toHaveTextContent(cause);
  });

  test('of a timeout does not ask for a connection that is there', async () => {
    await setUp();
    const reason = 'The provider did not answer in time.';
    await saveStatus(REF_NUMBER, 'events', 'failed', {
      message: 'Needs a connection',
      kind: 'timeout',
      reason,
    });
    await renderApp(GUIDE);
    await screen.findByText(reason);
    expect(screen.queryByText('Needs a connection')).toBeNull();
  });

  test('of a refused key goes when another is saved, and nothing is sent without a tap', async () => {
    const { ai } = await setUp();
    await saveAiKey('anthropic', 'sk-ant-mistyped');
    await renderApp(GUIDE);
    await screen.findByText('Key was refused');
    await restart();
    await screen.findByTestId('ai-failure-settings');

    await act(() => saveAiKey());
    expect(screen.queryByText('Key was refused')).toBeNull();
    expect(ai.requests).toHaveLength(1);
    await press('guide-write');
    await expectFact(FACT);
  });
});
