import { request } from '../../src/services/device/gateway.js';
import { connect } from '../support/network.js';
import { startStandIn } from '../support/standIn.js';

const URL_OF_FILE = 'https://npgallery.nps.gov/file';
const serve = (handle) =>
  connect(startStandIn(['npgallery.nps.gov'], (_, response) => handle(response)));
const failsWith = (kind) => ({ name: 'NetworkError', kind });

test('gives the status and body, and reports progress', async () => {
  await serve((response) => response.writeHead(404, { 'content-length': 7 }).end('missing'));
  const onProgress = jest.fn();

  const reply = await request(URL_OF_FILE, { onProgress });

  expect([reply.status, reply.ok, reply.text()]).toEqual([404, false, 'missing']);
  expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: 7, totalBytes: 7 });
});

test.each([
  'https://example.com/',
  'http://npgallery.nps.gov/file',
  'https://npgallery.nps.gov.example.com/',
  'https://npgallery.nps.gov@example.com/',
  'https://s3.amazonaws.com/another-bucket/file',
  'https://s3.amazonaws.com/NARAprodstorage/../another-bucket/file',
  'not an address',
])('refuses %s', async (url) => {
  await expect(request(url)).rejects.toMatchObject(failsWith('blockedHost'));
});

test('a host that cannot be reached', async () => {
  await expect(request(URL_OF_FILE)).rejects.toMatchObject(failsWith('unreachable'));
});

test('a body that stalls times out', async () => {
  await serve((response) => response.write('start'));
  await expect(request(URL_OF_FILE, { timeoutMs: 300 })).rejects.toMatchObject(
    failsWith('timeout'),
  );
});

test('a body that stops early is cut off', async () => {
  await serve((response) =>
    response.writeHead(200, { 'content-length': 100 }).write('start', () => response.socket.end()),
  );
  await expect(request(URL_OF_FILE)).rejects.toMatchObject(failsWith('cutOff'));
});

test('the size limit holds when no length is declared', async () => {
  await serve((response) => response.write('x'.repeat(2000)));
  await expect(request(URL_OF_FILE, { maxBytes: 1000 })).rejects.toMatchObject(
    failsWith('tooLarge'),
  );
});

test('the caller can cancel part-way, or decline once the size is known', async () => {
  await serve((response) => response.write('start'));
  const controller = new AbortController();
  const cancelled = request(URL_OF_FILE, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(cancelled).rejects.toMatchObject(failsWith('cancelled'));
  await expect(request(URL_OF_FILE, { beforeBody: () => false })).rejects.toMatchObject(
    failsWith('cancelled'),
  );
});
