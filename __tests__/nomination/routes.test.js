import { downloadPdf } from '../../src/services/archives/nominations/downloadPdf.js';
import { fetchNomination } from '../../src/services/archives/nominations/fetchNomination.js';
import { startArchives } from '../standIns/archives.js';
import { makePdf } from '../standIns/makePdf.js';
import { connect } from '../support/network.js';
import { DESCRIPTION, LINKED_MILL, MILL, MILL_PAGES, SIGNIFICANCE } from './support.js';

const { refNumber } = MILL;
const FILE_URL = `https://npgallery.nps.gov/NRHP/GetAsset/NRHP/${refNumber}_text`;
const TEXT = MILL_PAGES.join('\n\n');

const serve = ({ file = MILL_PAGES, entry, failures } = {}) =>
  connect(
    startArchives({
      files: { [refNumber]: file },
      catalog: entry ? { 4100: { refNumber, ...entry } } : {},
      failures,
    }),
  );
const fetchFor = async (place, options) => (await fetchNomination(place, options)).nomination;

describe('a place with no archives link', () => {
  test('is read from NPGallery, page by page', async () => {
    await serve();
    const nomination = await fetchFor(MILL);
    expect(nomination).toMatchObject({
      status: 'text',
      hasPageNumbers: true,
      fileUrl: FILE_URL,
      pageUrl: `https://npgallery.nps.gov/AssetDetail/NRIS/${refNumber}`,
      sections: { description: { page: 2, offset: 0 }, significance: { page: 4, offset: 0 } },
    });
    expect(nomination.pages.slice(1, 3)).toEqual([
      { number: 2, text: `7. Narrative Description\n\n${DESCRIPTION}` },
      { number: 3, text: '' },
    ]);
  });

  test('uses the second address when the first is turned away', async () => {
    await serve({ failures: { getAsset: 'badGateway' } });
    expect((await fetchFor(MILL)).fileUrl).toContain('/pdfhost/');
  });

  test.each([
    ['the placeholder', { file: null }],
    ['the picture for an unknown number', { failures: { all: 'unknownNumber' } }],
  ])('%s means not digitized, and is never shown as a page', async (_, options) => {
    await serve(options);
    const onProgress = jest.fn();
    expect(await fetchFor(MILL, { onProgress })).toEqual({ status: 'notDigitized' });
    expect(onProgress.mock.calls.filter(([{ partial }]) => partial)).toEqual([]);
  });

  test.each([
    ['dropped', 'unreachable', true],
    ['cutOff', 'cutOff', true],
    ['webPage', 'blocked', true],
    ['webPageAsPdf', 'blocked', true],
    ['forbidden', 'blocked', true],
    ['unavailable', 'unavailable', true],
    ['corrupt', 'damaged', true],
    ['emptyList', 'damaged', true],
    ['enormous', 'tooLarge', false],
  ])('a %s reply fails as %s', async (failure, kind, canRetry) => {
    await serve({ failures: { all: failure } });
    await expect(fetchFor(MILL)).rejects.toMatchObject({ name: 'NominationError', kind, canRetry });
  });

  test('cancelling stops the reading of pages', async () => {
    await serve();
    const controller = new AbortController();
    const onProgress = ({ partial }) => partial && controller.abort();
    await expect(fetchFor(MILL, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      kind: 'cancelled',
    });
  });
});

describe('a landmark whose usual file is the placeholder', () => {
  const LANDMARK = { ...MILL, isLandmark: true };
  const serveLandmark = (file, failures) =>
    connect(
      startArchives({
        files: { [refNumber]: null },
        landmarkFiles: { [refNumber]: file },
        failures,
      }),
    );

  test('is read from the landmarks’ address, which no other place tries', async () => {
    await serveLandmark(MILL_PAGES);
    expect((await fetchFor(LANDMARK)).fileUrl).toBe(FILE_URL.replace('Asset/NRHP', 'Asset/NHLS'));
    expect(await fetchFor(MILL)).toEqual({ status: 'notDigitized' });
  });

  test('is not digitized if that address has nothing, but not if it fails', async () => {
    await serveLandmark(null);
    expect(await fetchFor(LANDMARK)).toEqual({ status: 'notDigitized' });
    await serveLandmark(MILL_PAGES, { landmark: 'badGateway' });
    await expect(fetchFor(LANDMARK)).rejects.toMatchObject({ kind: 'unavailable' });
  });
});

describe('a place with an archives link', () => {
  test.each(['text', 'contributedText'])('takes its %s, with no page numbers', async (field) => {
    const archives = await serve({ entry: { [field]: TEXT } });
    const nomination = await fetchFor(LINKED_MILL);

    expect(nomination).toMatchObject({ hasPageNumbers: false, pageUrl: LINKED_MILL.nominationUrl });
    expect(nomination.pages[0].text).toContain(SIGNIFICANCE);
    expect(archives.requests.filter(({ url }) => !url.pathname.startsWith('/proxy/'))).toEqual([]);
  });

  test('never links to a file on a host that is not the archives’', async () => {
    await serve({ entry: { text: TEXT, objectUrl: 'https://elsewhere.test/file.pdf' } });
    expect((await fetchFor(LINKED_MILL)).fileUrl).toMatch(/^https:\/\/catalog\.archives\.gov\//);
  });

  test.each(['webPage', 'emptyList', 'unavailable', 'anotherRecord'])(
    'goes on after a %s reply',
    async (search) => {
      await serve({ entry: { text: TEXT }, failures: { search } });
      expect(await fetchFor(LINKED_MILL)).toMatchObject({
        fileUrl: FILE_URL,
        hasPageNumbers: true,
      });
    },
  );

  test.each([
    [{}, 'https://s3.amazonaws.com/NARAprodstorage/'],
    [{ search: 'badGateway' }, 'https://catalog.archives.gov/medialz/'],
  ])('reads the archives’ file behind a placeholder, given %j', async (failures, address) => {
    await serve({ file: null, entry: { file: MILL_PAGES }, failures });
    expect((await fetchFor(LINKED_MILL)).fileUrl).toContain(address);
  });

  test('is not digitized only if the catalog answered too', async () => {
    const archives = await serve({ file: null, failures: { search: 'emptyList' } });
    await expect(fetchFor(LINKED_MILL)).rejects.toMatchObject({ kind: 'unavailable' });
    archives.failures = {};
    expect(await fetchFor(LINKED_MILL)).toEqual({ status: 'notDigitized' });
  });
});

test.each([
  [undefined, /is 16\.0 MB/],
  ['undeclaredLength', /is over 15\.0 MB/],
])('a large file is fetched only once that is agreed (%s)', async (all, detail) => {
  const file = await makePdf(MILL_PAGES, { paddingBytes: 16e6 });
  await serve({ file, failures: { all } });
  const confirmLargeDownload = jest.fn().mockReturnValueOnce(false).mockReturnValueOnce(true);
  const download = () => downloadPdf(FILE_URL, { confirmLargeDownload });

  await expect(download()).rejects.toMatchObject({ kind: 'declined' });
  expect((await download()).length).toBe(file.length);
  expect(confirmLargeDownload.mock.calls[0][0]).toMatch(detail);
});
