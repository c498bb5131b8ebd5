import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { isKeptAwake } from 'expo-keep-awake';
import { speechQueue } from 'expo-speech';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import { saveStatus } from '../../src/services/guide/savedReports.js';
import { findPlace } from '../../src/services/register/places.js';
import { removeKey } from '../../src/services/settings/aiSettings.js';
import { userDatabase } from '../../src/services/storage/userDatabase.js';
import { startLibrary, surveyOf } from '../standIns/library.js';
import { connect } from '../support/network.js';
import { openSampleRegister } from '../support/registers.js';
import { renderApp, setOnline } from '../support/renderApp.js';
import { ANSWER, FACT, QUOTE, REF_NUMBER } from './answers.js';
import { GUIDE, press, setUp, statusOf } from './support.js';
import { fact, inference } from './wardMill.js';

test('writes only the open view, shows what passes the check, and leads to the sources', async () => {
  const { ai } = await setUp();
  const place = findPlace(openSampleRegister(), REF_NUMBER);
  await connect(startLibrary({ surveys: [surveyOf(place)] }));
  await renderApp(GUIDE);

  await screen.findByText(FACT);
  expect(screen.queryByText(/1890/)).toBeNull();
  expect(screen.getByText(/^1 claim failed the check/)).toBeOnTheScreen();
  expect(screen.getByText(/Read the whole nomination \(2 pages\)/)).toBeOnTheScreen();
  expect(ai.prompts).toHaveLength(2);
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
  expect(chips.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
    'Source 1: Nomination, page 2',
    'Source 2: Nomination, page 1',
  ]);

  await press('guide-next');
  await screen.findByText('What primary sources survive');
  await screen.findByText(FACT);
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
  await within(screen.getByTestId('guide-view-events')).findByText('What happened · Saved');

  setOnline(false);
  await press('open-guide');
  await screen.findByText(FACT);
  expect(screen.getByText(/Library of Congress did not answer/)).toBeOnTheScreen();
  expect(screen.getByTestId('guide-regenerate')).toBeDisabled();
  await press('guide-tab-makers');
  await screen.findByText('Needs a connection');
  expect(ai.prompts).toHaveLength(2);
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
  await waitFor(() => expect(ai.prompts).toHaveLength(5));
  expect(await statusOf('events')).toBe('pending');
  fireEvent.press(screen.getByText('Cancel'));
  await waitFor(() => expect(screen.queryByTestId('guide-progress')).not.toBeOnTheScreen());
  expect(screen.getByText(FACT)).toBeOnTheScreen();
  expect(screen.getByTestId('ai-failure')).toHaveTextContent(/Cancelled.*may still be billed/);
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

test('with no key, it asks for one and offers the nomination, and requests nothing', async () => {
  const { ai, archives } = await setUp();
  await removeKey('anthropic');
  await renderApp(GUIDE);
  await screen.findByText('Add your key in Settings to use the guide');
  expect([...ai.requests, ...archives.requests]).toEqual([]);
  await press('guide-read-nomination');
  await screen.findByText(/^Page \d of 2/);
  expect(ai.requests).toEqual([]);
});

test('a tap on a sentence shows its quote, and Listen reads the view', async () => {
  await setUp();
  await renderApp(GUIDE);
  fireEvent.press(await screen.findByText(FACT));
  expect(screen.getByText(`“${QUOTE}”`)).toBeOnTheScreen();
  await press('listen');
  await waitFor(() => expect(speechQueue.map(({ text }) => text).join()).toContain(FACT));
});

test('a view is told what the saved ones have said', async () => {
  const { ai } = await setUp();
  await renderApp(GUIDE);
  await press('guide-next');
  await waitFor(() => expect(ai.prompts).toHaveLength(4));
  expect(ai.prompts[2].text).toContain(`<already-told view="What happened there">\n${FACT}`);
});

test('a long wait shows its time', async () => {
  const { ai } = await setUp();
  ai.hold();
  await renderApp(GUIDE);
  await screen.findByTestId('guide-waiting');
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 185_000);
  expect(await screen.findByText(/^Sent 3 min \d+ s ago/)).toBeOnTheScreen();
  now.mockRestore();
  fireEvent.press(screen.getByText('Cancel'));
  await screen.findByText('Cancelled');
});

test('a link to an unknown view leads nowhere', async () => {
  await renderApp(`/place/${REF_NUMBER}/guide/constructor`);
  expect(screen.getByText('The guide has no such view')).toBeOnTheScreen();
});
