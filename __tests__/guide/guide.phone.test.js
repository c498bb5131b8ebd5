import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { isKeptAwake } from 'expo-keep-awake';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { LIBRARY_HOSTS } from '../../src/data/hosts.js';
import { loadPdfJs } from '../../src/services/archives/nominations/pdf/openPdf.js';
import { readSavedView, saveReport, saveStatus } from '../../src/services/guide/savedReports.js';
import { findPlace } from '../../src/services/register/places.js';
import { removeKey } from '../../src/services/settings/aiSettings.js';
import { userDatabase } from '../../src/services/storage/userDatabase.js';
import { startArchives } from '../standIns/archives.js';
import { startLibrary, surveyOf } from '../standIns/library.js';
import { makePdf } from '../standIns/makePdf.js';
import { startProviders } from '../standIns/providers.js';
import { saveAiKey } from '../support/aiKey.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { renderApp, setOnline } from '../support/renderApp.js';
import { startStandIn } from '../support/standIn.js';
import { ANSWER, FACT, NOMINATION, QUOTE, REF_NUMBER } from './answers.js';
import { fact, inference } from './wardMill.js';

const GUIDE = `/place/${REF_NUMBER}/guide/events`;
const press = async (testID) => void fireEvent.press(await screen.findByTestId(testID));
const statusOf = async (view) => (await readSavedView(REF_NUMBER, view)).status;

// Its first transform takes longer than a test will wait for the screen.
beforeAll(loadPdfJs);

async function setUp({ file = NOMINATION, failures } = {}) {
  const ai = await connect(startProviders());
  const archives = await connect(startArchives({ files: { [REF_NUMBER]: file }, failures }));
  ai.answerWith(ANSWER);
  await saveAiKey();
  return { ai, archives };
}

test('writes only the open view, shows what passes the check, and leads to the sources', async () => {
  const { ai } = await setUp();
  const place = findPlace(openSampleRegister(), REF_NUMBER);
  await connect(startLibrary({ surveys: [surveyOf(place)] }));
  await renderApp(GUIDE);

  await screen.findByText(FACT);
  expect(screen.queryByText(/1890/)).toBeNull();
  expect(screen.getByText(/^1 claim failed the check/)).toBeOnTheScreen();
  expect(screen.getByText(/Read the whole nomination \(2 pages\)/)).toBeOnTheScreen();
  expect(ai.prompts).toHaveLength(1);
  expect(ai.prompts[0].parts.filter(({ type }) => type === 'image')).toHaveLength(3);

  fireEvent.press(within(screen.getByTestId('claim-fact')).getByTestId('citation-chip'));
  expect(openBrowserAsync).toHaveBeenLastCalledWith(expect.stringMatching(/_text#page=2$/));

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('guide-copy');
  await screen.findByText('Copied');
  const [copied] = setStringAsync.mock.lastCall;
  expect(copied).toContain(`Fact: ${FACT} [1]\n    “${QUOTE}” [1]`);
  expect(copied).toContain('[1] Nomination, page 2: https://npgallery.nps.gov/');
  await press('guide-share');
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: copied }));

  await press('toggle-quote');
  expect(screen.getByText(`“${QUOTE}”`)).toBeOnTheScreen();
  await press('read-in-nomination');
  await within(await screen.findByTestId('nomination-screen')).findByText(QUOTE);
});

test('shows a claim’s chips in order, and ends by leading to the next view', async () => {
  const { ai } = await setUp();
  const towers = inference('The towers were probably costly.', ['N1', 'N2']);
  ai.answerWith({ claims: [fact(FACT, 'N2', QUOTE), towers] });
  await renderApp(`/place/${REF_NUMBER}/guide/neighbourhood`);
  const chips = within(await screen.findByTestId('claim-inference')).getAllByRole('link');
  expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Source 1: Nomination, page 2',
    'Source 2: Nomination, page 1',
  ]);

  await press('guide-next');
  await screen.findByText('Documents and pictures');
  expect(screen.queryByTestId('guide-next')).toBeNull();
});

test('runs once however often it is opened, and finishes after the screen is left', async () => {
  const { ai } = await setUp();
  const release = ai.hold();
  await renderApp(`/place/${REF_NUMBER}`);
  for (let visit = 0; visit < 2; visit += 1) {
    await press('guide-view-events');
    await screen.findByText('Writing with Anthropic');
    await press('guide-tab-events');
    await press('back');
  }
  expect(await statusOf('events')).toBe('pending');
  release();
  await within(screen.getByTestId('guide-view-events')).findByText('Saved');

  setOnline(false);
  await press('open-guide');
  await screen.findByText(FACT);
  expect(screen.getByText(/Library of Congress did not answer/)).toBeOnTheScreen();
  expect(screen.getByTestId('guide-regenerate')).toBeDisabled();
  await press('guide-tab-makers');
  await screen.findByText('Needs a connection');
  expect(ai.prompts).toHaveLength(1);
});

test('the screen stays on while a reply is awaited, and no longer', async () => {
  const { ai } = await setUp();
  const release = ai.hold();
  await renderApp(GUIDE);
  await waitFor(() => expect(ai.prompts).toHaveLength(1));
  expect(isKeptAwake()).toBe(true);
  release();
  await screen.findByText(FACT);
  expect(isKeptAwake()).toBe(false);
});

test('a failure waits for Retry, and a failed or cancelled Regenerate keeps the report', async () => {
  const { ai } = await setUp();
  ai.failWith('unparseable');
  await renderApp(GUIDE);
  await screen.findByText('The reply could not be read');
  expect(await statusOf('events')).toBe('failed');
  ai.answerWith(ANSWER);
  await press('ai-retry');
  await screen.findByText(FACT);

  ai.failWith('busy');
  await press('guide-regenerate');
  await screen.findByText('Provider busy, try again shortly');
  expect(screen.getByText(FACT)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Keep the earlier version'));
  await waitFor(() => expect(screen.queryByTestId('ai-failure')).not.toBeOnTheScreen());

  ai.failWith('timeout');
  await press('guide-regenerate');
  await waitFor(() => expect(ai.prompts).toHaveLength(4));
  expect(await statusOf('events')).toBe('pending');
  fireEvent.press(screen.getByText('Cancel'));
  await waitFor(() => expect(screen.queryByTestId('guide-progress')).not.toBeOnTheScreen());
  expect(screen.getByText(FACT)).toBeOnTheScreen();
  expect(await statusOf('events')).toBe('ready');
});

test('a view left pending by a closed app fails, and is not sent again', async () => {
  const { ai } = await setUp();
  await saveStatus(REF_NUMBER, 'events', 'pending');
  await renderApp(GUIDE);
  await screen.findByTestId('ai-retry');
  expect(await statusOf('events')).toBe('failed');
  expect(ai.requests).toEqual([]);
});

test('with no key, a saved view is shown and another asks for one', async () => {
  await saveReport(REF_NUMBER, 'events', {
    createdAt: '2026-05-01T12:00:00Z',
    claims: [{ text: FACT, kind: 'fact', heading: 'Beginnings', sourceIds: ['a'], quotes: [] }],
    citations: [{ id: 'a', title: 'Nomination', url: 'https://npgallery.nps.gov/' }],
    dropped: 0,
    read: { nomination: 'part', pagesRead: 3, pageCount: 90, captions: 0 },
    model: 'a-model',
  });
  await renderApp(GUIDE);
  await screen.findByText(FACT);
  expect(screen.getByText(/3 of the nomination’s 90 pages/)).toBeOnTheScreen();
  await press('guide-tab-sources');
  await screen.findByText('Add your key in Settings to use the guide');
});

test('spends nothing on a nomination that failed to load until the user chooses', async () => {
  const { ai, archives } = await setUp({ failures: { all: 'unavailable' } });
  await renderApp(GUIDE);
  await screen.findByText('The nomination could not be loaded');
  fireEvent.press(screen.getByText('Cancel'));
  await press('guide-write');
  await screen.findByTestId('guide-choice-retry');
  expect(ai.requests).toEqual([]);

  await press('guide-choice-without');
  await screen.findByText(/The nomination was not loaded/);
  await press('guide-tab-makers');
  await screen.findByTestId('guide-choice-retry');
  archives.failures = {};
  await press('guide-choice-retry');
  await screen.findByText(FACT);
});

test('sends a scan only when asked to, and shows nothing from it as fact', async () => {
  const { ai } = await setUp({ file: ['', ''] });
  ai.answerWith({ claims: [fact(FACT, 'PDF', QUOTE)] });
  await renderApp(GUIDE);
  await screen.findByText(/That costs more/);
  expect(ai.requests).toEqual([]);
  await press('guide-choice-send');
  expect(await screen.findByTestId('claim-inference')).toHaveTextContent(new RegExp(FACT));
  expect(ai.prompts[0].parts.map(({ type }) => type)).toContain('pdf');
});

test('a scan that the provider cannot use can be tried again without it', async () => {
  const { ai } = await setUp({ file: ['', ''] });
  ai.failWith('fileUnusable');
  await renderApp(GUIDE);
  await press('guide-choice-send');
  await screen.findByText('The provider could not use the file');

  ai.answerWith(ANSWER);
  await press('ai-retry');
  await press('guide-choice-without');
  await screen.findByText(/a scan with no text, and was not read/);
  expect(ai.prompts[1].parts.map(({ type }) => type)).not.toContain('pdf');
});

describe('a large nomination', () => {
  const setUpLarge = async () => setUp({ file: await makePdf(NOMINATION, { paddingBytes: 16e6 }) });

  test('is asked about in every view that waits on it, and downloaded once', async () => {
    const { ai, archives } = await setUpLarge();
    await renderApp(GUIDE);
    await screen.findByText(/This nomination is 16\.0 MB/);
    await press('guide-tab-makers');
    await screen.findByText('Who designed and built it');
    await press('guide-choice-download');
    await screen.findByText(FACT);
    await press('guide-tab-events');
    await screen.findByText(FACT);
    expect(ai.prompts).toHaveLength(2);
    // The first request is dropped as soon as it tells the size.
    expect(archives.requests).toHaveLength(2);
  });

  test('can be declined, and nothing is spent until the user goes on without it', async () => {
    const { ai, archives } = await setUpLarge();
    await renderApp(GUIDE);
    await press('guide-choice-decline');
    await screen.findByText(/was not downloaded\. Without it/);
    expect(ai.requests).toEqual([]);
    await press('guide-choice-without');
    await screen.findByText(/The nomination was not loaded/);
    expect(archives.requests).toHaveLength(1);
  });
});

test('a nomination that is locked with a password is explained, with no Retry', async () => {
  const { ai } = await setUp({ file: await makePdf(NOMINATION, { isLocked: true }) });
  await renderApp(GUIDE);
  await screen.findByText(/This file is locked with a password/);
  expect(screen.queryByTestId('guide-choice-retry')).toBeNull();
  expect(screen.getByTestId('guide-choice-without')).toBeOnTheScreen();
  expect(ai.requests).toEqual([]);
});

test('a key that is removed while the sources are gathered is never sent', async () => {
  const { ai, archives } = await setUp({ failures: { all: 'unavailable' } });
  await renderApp(GUIDE);
  await screen.findByTestId('guide-choice-retry');
  await act(() => removeKey('anthropic'));
  archives.failures = {};
  await press('guide-choice-retry');
  await screen.findByText('Add your key in Settings to use the guide');
  expect(ai.requests).toEqual([]);
  expect(await statusOf('events')).toBe('failed');
});

test('says so when there is no nomination and nothing passes the check', async () => {
  const { ai } = await setUp({ file: ['This record has not yet been digitized.'] });
  ai.answerWith({ claims: [fact(FACT, 'R', QUOTE)] });
  await renderApp(GUIDE);
  await screen.findByText('Nothing passed the check');
  expect(screen.getByText(/has not been digitized/)).toBeOnTheScreen();
});

test('shows a reply that cannot be saved, and saves it later', async () => {
  await setUp();
  const database = await userDatabase();
  await database.execAsync(`CREATE TRIGGER Full BEFORE INSERT ON GuideReport
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await renderApp(GUIDE);
  await screen.findByTestId('guide-unsaved');
  expect(screen.getByText(FACT)).toBeOnTheScreen();

  await act(() => database.execAsync('DROP TRIGGER Full'));
  fireEvent.press(screen.getByText('Save again'));
  await waitFor(() => expect(screen.queryByTestId('guide-unsaved')).not.toBeOnTheScreen());
  expect(await statusOf('events')).toBe('ready');
});

test('goes on without a Library that never answers', async () => {
  await setUp();
  await connect(startStandIn(LIBRARY_HOSTS, () => {}));
  await renderApp(GUIDE);
  await screen.findByText('Looking for photographs');
  expect(await screen.findByText(/Library of Congress did not answer/)).toBeOnTheScreen();
});

test('a link to an unknown view leads nowhere', async () => {
  await renderApp(`/place/${REF_NUMBER}/guide/constructor`);
  expect(screen.getByText('The guide has no such view')).toBeOnTheScreen();
});
