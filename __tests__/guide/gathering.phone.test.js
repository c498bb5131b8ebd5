import { act, fireEvent, screen } from '@testing-library/react-native';
import { LIBRARY_HOSTS } from '../../src/data/hosts.js';
import { removeKey } from '../../src/services/settings/aiSettings.js';
import { makePdf } from '../standIns/makePdf.js';
import { connect } from '../support/network.js';
import { renderApp } from '../support/renderApp.js';
import { startStandIn } from '../support/standIn.js';
import { ANSWER, FACT, NOMINATION, QUOTE } from './answers.js';
import { GUIDE, press, setUp, statusOf } from './support.js';
import { fact, question } from './wardMill.js';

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
    expect(ai.prompts).toHaveLength(4);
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

test('never reads the nomination of an amendment to a withheld place', async () => {
  const { ai, archives } = await setUp();
  ai.answerWith({ claims: [question('Who lived here?', 'R')] });
  await renderApp('/place/93001622/guide/events');
  expect(await screen.findByText(/could say where a withheld place is/)).toBeOnTheScreen();
  expect(archives.requests).toEqual([]);
});

test('goes on without a Library that never answers', async () => {
  await setUp();
  await connect(startStandIn(LIBRARY_HOSTS, () => {}));
  await renderApp(GUIDE);
  await screen.findByText('Looking for photographs');
  expect(await screen.findByText(/Library of Congress did not answer/)).toBeOnTheScreen();
});
