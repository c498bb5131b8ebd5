import { act, fireEvent, screen } from '@testing-library/react-native';
import { finishSpeaking, getAvailableVoicesAsync, speechQueue } from 'expo-speech';
import { Modal, Platform } from 'react-native';
import { loadPdfJs } from '../../src/services/archives/nominations/pdf/openPdf.js';
import { readAloud } from '../../src/services/device/speech.js';
import { DESCRIPTION, MILL_PAGES, SIGNIFICANCE } from '../nomination/support.js';
import { startArchives } from '../standIns/archives.js';
import { makePdf } from '../standIns/makePdf.js';
import { closeStandIns, connect } from '../support/network.js';
import { press, renderApp, setOnline } from '../support/renderApp.js';

const [WITH_SUMMARY, WITHOUT] = ['66000523', '71000964'];

const serve = (file, failures) =>
  connect(startArchives({ files: { [WITH_SUMMARY]: file, [WITHOUT]: file }, failures }));
const story = () => screen.getByTestId('place-sentence');

beforeAll(loadPdfJs);

test('a bundled summary leads, credited, until the nomination has been read', async () => {
  await serve(MILL_PAGES);
  await renderApp(`/place/${WITH_SUMMARY}`);
  expect(screen.getByTestId('story-credit')).toHaveTextContent(/not the federal record/);
  expect(screen.queryByTestId('fetch-opening')).toBeNull();

  await press('open-nomination');
  await screen.findByText('Page 4 of 5');
  await press('back');
  expect(await screen.findByText('From the nomination, page 4')).toBeOnTheScreen();
  expect(story()).toHaveTextContent(SIGNIFICANCE);
});

test('one tap fetches the opening, which waits out a lost signal and is there next time', async () => {
  const archives = await serve(MILL_PAGES, { all: 'dropped' });
  await renderApp(`/place/${WITHOUT}`);
  expect(story()).toHaveTextContent(/^This building in Fort Worth/);
  expect(archives.requests).toEqual([]);

  setOnline(false);
  await press('fetch-opening');
  await screen.findByText('The nomination needs a connection');
  archives.failures = {};
  setOnline(true);
  await screen.findByText(SIGNIFICANCE);

  await closeStandIns();
  screen.unmount();
  await renderApp(`/place/${WITHOUT}`);
  await press('read-on');
  expect(await screen.findByText('Page 4 of 5')).toBeOnTheScreen();
});

test('an amendment to a withheld place is told from its record alone', async () => {
  await connect(startArchives({ files: { 93001622: MILL_PAGES } }));
  await renderApp('/place/93001622');
  await screen.findByTestId('open-nomination');
  expect(screen.queryByTestId('fetch-opening')).toBeNull();

  await press('open-nomination');
  await screen.findByText('Page 4 of 5');
  await press('back');
  await screen.findByTestId('read-on');
  expect(story()).toHaveTextContent(/^This site near Robeline/);
  expect(screen.queryByTestId('story-credit')).toBeNull();
});

test.each([
  [null, /has not been digitized/],
  [['', ''], /is a scan with no text/],
  [[`7. Description\n${DESCRIPTION}`], /has no opening paragraph/],
])('the file %j leaves the plain sentence, and says why', async (file, why) => {
  await serve(file);
  await renderApp(`/place/${WITHOUT}`);
  await press('fetch-opening');
  expect(await screen.findByTestId('story-credit')).toHaveTextContent(why);
  expect(story()).toHaveTextContent(/^This building in Fort Worth/);
  expect(screen.queryByTestId('fetch-opening')).toBeNull();
});

// iOS never shows a second Modal that opens beside another.
test('the question about a large file can arrive while a sheet is open', async () => {
  await serve(await makePdf(MILL_PAGES, { paddingBytes: 16e6 }));
  await renderApp(`/place/${WITHOUT}`);
  await press('fetch-opening');
  fireEvent(screen.getByTestId(`save-${WITHOUT}`), 'longPress');
  await screen.findByText(/This nomination is 16\.0 MB/);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);

  await press('save-done');
  await press('opening-choice-download');
  expect(await screen.findByText(SIGNIFICANCE)).toBeOnTheScreen();
});

test('a failed fetch is explained, and Retry recovers', async () => {
  const archives = await serve(MILL_PAGES, { all: 'webPage' });
  await renderApp(`/place/${WITHOUT}`);
  await press('fetch-opening');
  await screen.findByText(/sent a web page/);
  archives.failures = {};
  await press('opening-retry');
  expect(await screen.findByText(SIGNIFICANCE)).toBeOnTheScreen();
});

describe('Listen', () => {
  async function listen() {
    await press('listen');
    await act(async () => {});
  }

  test('reads the story in a voice on the device, until it ends or the screen is left', async () => {
    await renderApp(`/place/${WITH_SUMMARY}`);
    await listen();
    expect(speechQueue).toHaveLength(1);
    expect(speechQueue[0].text).toContain(story().props.children);
    expect(speechQueue[0].options.voice).toBe(Platform.select({ android: 'en-us-x-sfg-local' }));
    expect(screen.getByTestId('listen')).toHaveTextContent(/Stop/);
    await act(async () => finishSpeaking());
    expect(screen.getByTestId('listen')).toHaveTextContent(/Listen/);

    await listen();
    expect(speechQueue).toHaveLength(1);
    await press('open-guide');
    await screen.findByTestId('guide-screen');
    expect(speechQueue).toEqual([]);
  });

  test('is heard on an iPhone that is set to silent', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    const reading = readAloud(DESCRIPTION);
    platform.restore();
    await act(async () => {});
    expect(speechQueue[0].options.useApplicationAudioSession).toBe(false);
    reading.stop();
  });

  test('gives the device a long text in pieces, and a new reading ends the last', async () => {
    const earlier = readAloud('Something else.');
    const long = Array(60).fill(DESCRIPTION).join(' ');
    const reading = readAloud(long);
    await earlier.finished;
    await act(async () => {});
    expect(speechQueue.map(({ text }) => text).join(' ')).toBe(long);
    reading.stop();
  });

  test('says so where only a network voice could read', async () => {
    getAvailableVoicesAsync.mockResolvedValueOnce([
      { identifier: 'en-us-x-sfg-network', language: 'en-US' },
    ]);
    await renderApp(`/place/${WITH_SUMMARY}`);
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await listen();
    platform.restore();
    expect(screen.getByText(/could not be read aloud/)).toBeOnTheScreen();
    expect(speechQueue).toEqual([]);
  });
});
