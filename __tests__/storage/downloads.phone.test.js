import { File } from 'expo-file-system';
import {
  clearDownloads,
  downloadedBytes,
  downloadUri,
  readJsonDownload,
  saveDownload,
  saveJsonDownload,
} from '../../src/services/storage/downloads.js';

test('keeps downloads in the cache folder, counts them and clears them', async () => {
  await saveDownload('../photo/1.jpg', new Uint8Array(1000));
  expect(await downloadUri('../photo/1.jpg')).toMatch(/\/cache\/downloads\/[^/]+$/);
  expect(await downloadedBytes()).toBe(1000);

  await clearDownloads();
  expect([await downloadUri('../photo/1.jpg'), await downloadedBytes()]).toEqual([null, 0]);
});

test('a write that fails part-way leaves the earlier download whole', async () => {
  await saveJsonDownload('text', { page: 1 });
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function fillDisk() {
    write.call(this, '{"pa');
    throw new Error('No space left on device');
  });

  await expect(saveJsonDownload('text', { page: 2 })).rejects.toMatchObject({ kind: 'notSaved' });
  expect(await readJsonDownload('text')).toEqual({ page: 1 });
  expect(await downloadedBytes()).toBe('{"page":1}'.length);
});

test('a damaged download counts as missing, so that it is fetched again', async () => {
  await saveDownload('text', new TextEncoder().encode('{"pa'));
  expect(await readJsonDownload('text')).toBeNull();
});
