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

test('the caller can cancel part-way', async () => {
  await serve((response) => response.write('start'));
  const controller = new AbortController();
  const cancelled = request(URL_OF_FILE, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(cancelled).rejects.toMatchObject(failsWith('cancelled'));
});

test('a declared size over the limit is refused unread, and reported', async () => {
  await serve((response) => response.writeHead(200, { 'content-length': 5000 }).write('start'));
  await expect(request(URL_OF_FILE, { maxBytes: 1000 })).rejects.toMatchObject({
    kind: 'tooLarge',
    totalBytes: 5000,
  });
});

describe('redirects', () => {
  const redirectTo = (location) => serve((response) => response.writeHead(302, { location }).end());

  test('one to an allowed host is followed, unless the caller forbids it', async () => {
    await redirectTo('https://catalog.archives.gov/moved');
    await connect(startStandIn(['catalog.archives.gov'], (_, response) => response.end('here')));

    expect((await request(URL_OF_FILE)).text()).toBe('here');
    await expect(request(URL_OF_FILE, { redirect: 'error' })).rejects.toMatchObject(
      failsWith('unreachable'),
    );
  });

  test('another host is never contacted', async () => {
    await redirectTo('https://elsewhere.test/');
    const other = await connect(startStandIn(['elsewhere.test'], (_, response) => response.end()));

    await expect(request(URL_OF_FILE)).rejects.toMatchObject(failsWith('blockedHost'));
    expect(other.requests).toEqual([]);
  });

  test('a loop ends', async () => {
    const { requests } = await redirectTo('/file');
    await expect(request(URL_OF_FILE)).rejects.toMatchObject(failsWith('unreachable'));
    expect(requests).toHaveLength(6);
  });
});

describe('replies that only one platform gives', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a short body that Android reports as complete is cut off', async () => {
    const short = new Response('start', { headers: { 'content-length': '100' } });
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(short);
    await expect(request(URL_OF_FILE)).rejects.toMatchObject(failsWith('cutOff'));
  });

  describe('a body whose first read never settles, as on iOS after a dropped connection', () => {
    beforeEach(() => {
      jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(new ReadableStream()));
    });

    test('times out', async () => {
      await expect(request(URL_OF_FILE, { timeoutMs: 50 })).rejects.toMatchObject(
        failsWith('timeout'),
      );
    }, 5000);

    test('can be cancelled', async () => {
      await expect(request(URL_OF_FILE, { signal: AbortSignal.timeout(50) })).rejects.toMatchObject(
        failsWith('cancelled'),
      );
    }, 5000);
  });

  test.each([
    ['its true length', { 'content-length': '300000' }],
    ['its compressed length', { 'content-length': '1500' }],
    ['no length', {}],
  ])('300 pieces under %s arrive whole, with few reports of progress', async (_, headers) => {
    const pieces = Array.from({ length: 300 }, (__, index) => new Uint8Array(1000).fill(index));
    const response = new Response(ReadableStream.from(pieces), { headers });
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
    jest.spyOn(Date, 'now').mockReturnValue(1e12);
    const onProgress = jest.fn();

    const { bytes } = await request(URL_OF_FILE, { onProgress });

    expect(Buffer.concat(pieces).equals(bytes)).toBe(true);
    expect(onProgress.mock.calls.map(([report]) => report.receivedBytes)).toEqual([1000, 300_000]);
  });

  test('a redirect that a browser hides is refused if it ends on another host', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValueOnce({ type: 'opaqueredirect' })
      .mockResolvedValueOnce({ url: 'https://elsewhere.test/' });
    await expect(request(URL_OF_FILE)).rejects.toMatchObject(failsWith('blockedHost'));
  });
});
