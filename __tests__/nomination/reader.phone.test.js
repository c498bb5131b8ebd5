import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { openBrowserAsync } from 'expo-web-browser';
import { loadPdfJs } from '../../src/services/archives/nominations/pdf/openPdf.js';
import { startArchives } from '../standIns/archives.js';
import { makePdf } from '../standIns/makePdf.js';
import { closeStandIns, connect } from '../support/network.js';
import { press, renderApp, setOnline } from '../support/renderApp.js';
import { MILL, MILL_PAGES, SIGNIFICANCE } from './support.js';

const PLACE = `/place/${MILL.refNumber}`;
const READER = `${PLACE}/nomination`;

const serve = (file, failures) =>
  connect(startArchives({ files: { [MILL.refNumber]: file }, failures }));
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/* eslint jest/expect-expect: ["error", { "assertFunctionNames": ["expect", "see"] }] */

// With a cold cache, transforming pdf.js takes longer than a look-up waits.
beforeAll(loadPdfJs);

test('from Place Detail to the statement of significance, then again offline', async () => {
  const archives = await serve(MILL_PAGES);
  await renderApp(PLACE);
  await see('Open it once online to keep it offline');
  expect(archives.requests).toEqual([]);

  await press('open-nomination');
  await see('Page 4 of 5');
  expect(screen.getByTestId('nomination-text')).toHaveTextContent(SIGNIFICANCE, { exact: false });
  await press('open-original');
  expect(openBrowserAsync).toHaveBeenLastCalledWith(expect.stringMatching(/_text#page=4$/));
  await press('previous-page');
  await see('No text on this page');

  await closeStandIns();
  await press('back');
  await see('Saved for offline reading');
  await press('open-nomination');
  await see('Page 4 of 5');
});

test('a link opens at its quote, however that is typed', async () => {
  await serve(MILL_PAGES);
  await renderApp(`${READER}?page=4&find=${encodeURIComponent("THE people's  lantern")}`);
  expect(await screen.findByTestId('current-match')).toHaveTextContent('the people’s lantern');
  await press('toggle-find');
  await see('Page 4 of 5');
  expect(screen.queryByTestId('current-match')).toBeNull();
});

test('find counts matches and wraps both ways', async () => {
  await serve(MILL_PAGES);
  await renderApp(`${READER}?page=1`);
  await screen.findByTestId('jump-description');
  await press('toggle-find');
  fireEvent.changeText(screen.getByTestId('find-field'), 'mill');
  await see('1 of 4');
  await press('find-previous');
  await see('Page 5 of 5');
  await press('find-next');
  await see('1 of 4');
  await press('next-page');
  await see('4 matches');
  await press('find-next');
  await see('2 of 4');
  fireEvent.changeText(screen.getByTestId('find-field'), 'lighthouse');
  await see('No matches');
});

test.each(['next-page', 'previous-page', 'find-next', 'find-previous'])(
  '%s can be tapped again at once',
  async (testID) => {
    await serve(MILL_PAGES);
    await renderApp(`${READER}?page=2&find=mill`);
    await screen.findByTestId('current-match');
    fireEvent.press(screen.getByTestId(testID), { nativeEvent: { pageX: 300, pageY: 700 } });
    expect(screen.queryByTestId('double-tap-shield', { includeHiddenElements: true })).toBeNull();
  },
);

test('a page beyond the end is refused in the sheet, and read as the last in a link', async () => {
  await serve(MILL_PAGES);
  await renderApp(`${READER}?page=90`);
  await see('Page 5 of 5');
  await press('page-position');
  fireEvent.changeText(screen.getByTestId('go-to-field'), '6');
  await press('go-to-submit');
  await see('Enter a number from 1 to 5.');
  fireEvent.changeText(screen.getByTestId('go-to-field'), '2');
  await press('go-to-submit');
  await see('Page 2 of 5');
});

test.each([
  [null, 'This nomination is not digitized yet'],
  [['', ''], 'This nomination is a scan with no text'],
])('the file %j says "%s", with no Retry', async (file, title) => {
  await serve(file);
  await renderApp(READER);
  await see(title);
  expect(screen.queryByTestId('nomination-retry')).toBeNull();
});

test('a nomination found to be undigitized is no longer offered for keeping', async () => {
  await serve(null);
  await renderApp(PLACE);
  await press('open-nomination');
  await see('This nomination is not digitized yet');
  await press('back');
  await see('Not digitized when the app last asked');
  expect(screen.queryByText('Open it once online to keep it offline')).toBeNull();
});

test('Cancel and a failure lead to Retry, and a returning signal needs none', async () => {
  const archives = await serve(MILL_PAGES, { all: 'stalled' });
  await renderApp(READER);
  await see(/^Downloading/);
  fireEvent.press(screen.getByText('Cancel'));
  await see('The download was cancelled.');

  archives.failures = { all: 'cutOff' };
  await press('nomination-retry');
  await see('The download stopped before the end of the file.');
  setOnline(false);
  await see('The nomination needs a connection');

  archives.failures = {};
  setOnline(true);
  await see('Page 4 of 5');
});

test('a large file is asked about each time', async () => {
  await serve(await makePdf(MILL_PAGES, { paddingBytes: 16e6 }));
  await renderApp(READER);
  await see(/This nomination is 16\.0 MB/);
  await press('confirm-cancel');
  await press('nomination-retry');
  await press('confirm');
  await see('Page 4 of 5');
});

test('on a full disk it can be read, and Retry saves it with no second download', async () => {
  const archives = await serve(MILL_PAGES);
  await renderApp(PLACE);
  const { write } = File.prototype;
  const fullDisk = jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.subarray(0, 10));
    throw new Error('No space left on device');
  });
  await press('open-nomination');
  await see('Not saved for offline reading');
  await press('save-nomination');
  await see('Still not saved');

  fullDisk.mockRestore();
  await press('save-nomination');
  await press('back');
  await see('Saved for offline reading');
  expect(archives.requests).toHaveLength(1);
});
