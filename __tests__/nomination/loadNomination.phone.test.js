import { File } from 'expo-file-system';
import {
  loadNomination,
  loadNominationFile,
} from '../../src/services/archives/nominations/loadNomination.js';
import { readDigest } from '../../src/services/archives/nominations/savedNominations.js';
import { downloadedBytes, saveJsonDownload } from '../../src/services/storage/downloads.js';
import { startArchives } from '../standIns/archives.js';
import { makePdf } from '../standIns/makePdf.js';
import { closeStandIns, connect } from '../support/network.js';
import { MILL, MILL_PAGES, SIGNIFICANCE } from './support.js';

const serve = (file, failures) =>
  connect(startArchives({ files: { [MILL.refNumber]: file }, failures }));
const largePdf = () => makePdf(MILL_PAGES, { paddingBytes: 16e6 });

const DIGEST = { status: 'text', opening: { text: SIGNIFICANCE, page: 4 }, isSaved: true };

function filesReadBy(spy) {
  const parts = spy.mock.contexts.map(({ uri }) => uri.split('.').at(-1));
  spy.mockRestore();
  return parts;
}

test('a nomination that was read once opens with no connection', async () => {
  await serve(MILL_PAGES);
  const first = await loadNomination(MILL);
  await closeStandIns();

  expect(first.pages[3].text).toContain(SIGNIFICANCE);
  expect(await loadNomination(MILL)).toEqual(first);
});

test('the opening is kept beside the text, and is read without it', async () => {
  await serve(MILL_PAGES);
  expect(await readDigest(MILL)).toBeNull();
  await loadNomination(MILL);

  const reading = jest.spyOn(File.prototype, 'bytes');
  expect(await readDigest(MILL)).toEqual(DIGEST);
  expect(filesReadBy(reading)).toEqual(['digest']);
});

test('a nomination saved by release 1.1.0 gets its opening, and is parsed for it once', async () => {
  await saveJsonDownload(`nomination-v1-${MILL.refNumber}.text`, {
    status: 'text',
    pages: MILL_PAGES.map((text, index) => ({ number: index + 1, text })),
    sections: { description: { page: 2, offset: 0 }, significance: { page: 4, offset: 0 } },
    fileUrl: 'https://npgallery.nps.gov/NRHP/GetAsset/NRHP/66000523_text',
    hasPageNumbers: true,
    isSaved: true,
  });
  expect(await readDigest(MILL)).toEqual(DIGEST);

  const reading = jest.spyOn(File.prototype, 'bytes');
  expect(await readDigest(MILL)).toEqual(DIGEST);
  expect(filesReadBy(reading)).toEqual(['digest']);
  expect(await loadNomination(MILL)).toMatchObject(DIGEST);
});

test('a digest whose text the system has cleared does not say that it is saved', async () => {
  await saveJsonDownload(`nomination-v1-${MILL.refNumber}.digest`, DIGEST);
  expect(await readDigest(MILL)).toBeNull();
});

test('one download serves seven callers, though the first of them cancels', async () => {
  const archives = await serve(MILL_PAGES);
  const controller = new AbortController();
  const leaving = loadNomination(MILL, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  const onProgress = jest.fn();
  const staying = Array.from({ length: 6 }, () => loadNomination(MILL, { onProgress }));

  await expect(leaving).rejects.toMatchObject({ kind: 'cancelled' });
  const statuses = (await Promise.all(staying)).map(({ status }) => status);
  expect(statuses).toEqual(Array(6).fill('text'));
  expect(archives.requests).toHaveLength(1);
  expect(onProgress).toHaveBeenCalledWith(
    expect.objectContaining({ label: 'Reading page 2 of 5', fraction: 0.2 }),
  );
});

test('when every caller cancels, nothing is kept and the next caller starts afresh', async () => {
  const archives = await serve(MILL_PAGES, { all: 'stalled' });
  const controller = new AbortController();
  const onProgress = ({ fraction }) => fraction && controller.abort();
  const options = { signal: controller.signal, onProgress };
  await expect(loadNomination(MILL, options)).rejects.toMatchObject({ kind: 'cancelled' });
  await expect(loadNomination(MILL, options)).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await downloadedBytes()).toBe(0);

  archives.failures = {};
  expect(await loadNomination(MILL)).toMatchObject({ status: 'text' });
});

test('the question about a large file outlasts the caller who was asked first', async () => {
  await serve(await largePdf());
  const controller = new AbortController();
  let staying;
  const leaving = loadNomination(MILL, {
    signal: controller.signal,
    onProgress({ question }) {
      if (!question) return;
      staying = loadNomination(MILL, { onProgress: (step) => step.question?.answer('download') });
      controller.abort();
    },
  });

  await expect(leaving).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await staying).toMatchObject({ status: 'text' });
});

test('neither a failure nor "not digitized" stops the archives being asked again', async () => {
  const archives = await serve(null, { all: 'webPage' });
  await expect(loadNomination(MILL)).rejects.toMatchObject({ kind: 'blocked' });
  archives.failures = {};
  expect(await loadNomination(MILL)).toEqual({ status: 'notDigitized' });
  await expect(loadNominationFile(MILL)).rejects.toMatchObject({ kind: 'noFile' });

  await serve(MILL_PAGES);
  expect(await loadNomination(MILL)).toMatchObject({ status: 'text' });
});

test('a scan is downloaded once for its file too, and asked for again after an hour', async () => {
  const scan = await makePdf(['', '', '']);
  const archives = await serve(scan);

  expect(await loadNomination(MILL)).toMatchObject({
    status: 'noText',
    pageCount: 3,
    fileBytes: scan.length,
  });
  expect([...(await loadNominationFile(MILL))]).toEqual([...scan]);
  expect(archives.requests).toHaveLength(1);

  await serve(MILL_PAGES);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61 * 60 * 1000);
  const later = await loadNomination(MILL).finally(() => clock.mockRestore());
  expect(later).toMatchObject({ status: 'text' });
});

test('on a full disk the text is still given, and what was saved before is kept', async () => {
  const other = { ...MILL, refNumber: '82001192' };
  await connect(startArchives({ files: { 66000523: MILL_PAGES, 82001192: MILL_PAGES } }));
  await loadNomination(MILL);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  expect(await loadNomination(other)).toMatchObject({ status: 'text', isSaved: false });
  await closeStandIns();
  expect(await loadNomination(MILL)).toMatchObject({ status: 'text', isSaved: true });
});
