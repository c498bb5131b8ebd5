import { isAllowedUrl } from '../../domain/privacy/isAllowedUrl.js';

const DEFAULT_TIMEOUT_MS = 30000;
const DEFAULT_MAX_BYTES = 10_000_000;
const PROGRESS_INTERVAL_MS = 200;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

/**
 * Why a request gave no reply. `kind` is one of 'blockedHost', 'unreachable', 'timeout',
 * 'cancelled', 'cutOff' and 'tooLarge' (with `totalBytes`, where the host declared them). It never
 * carries the request, which may hold a key.
 */
export class NetworkError extends Error {
  name = 'NetworkError';

  constructor(kind, totalBytes = null) {
    super(`The request failed: ${kind}.`);
    this.kind = kind;
    this.totalBytes = totalBytes;
  }
}

/** `stopped` rejects when the caller cancels, or when nothing has arrived for `timeoutMs`. */
function createWatchdog(timeoutMs, callerSignal) {
  const controller = new AbortController();
  let timer;
  let stop;
  const stopped = new Promise((_, reject) => (stop = (kind) => reject(new NetworkError(kind))));
  const cancel = () => stop('cancelled');
  function restart() {
    clearTimeout(timer);
    if (!controller.signal.aborted) timer = setTimeout(() => stop('timeout'), timeoutMs);
  }
  callerSignal?.addEventListener('abort', cancel);
  restart();
  return {
    signal: controller.signal,
    stopped,
    restart,
    dispose() {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', cancel);
      controller.abort();
    },
  };
}

/**
 * Checks each hop before it is taken. Left to itself, expo/fetch contacts whatever host a redirect
 * names, and on Android does not even set `redirected`.
 */
async function fetchAllowed(url, init, hopsLeft = MAX_REDIRECTS) {
  if (!isAllowedUrl(url)) throw new NetworkError('blockedHost');
  const response = await fetch(url, { redirect: 'manual', ...init });

  if (response.type === 'opaqueredirect') {
    // A browser hides where a redirect leads, so there only its end can be checked.
    const followed = await fetch(url, { ...init, redirect: 'follow' });
    if (!isAllowedUrl(followed.url)) throw new NetworkError('blockedHost');
    return followed;
  }
  const location = REDIRECTS.includes(response.status) && response.headers.get('location');
  if (!location) return response;
  if (hopsLeft === 0) throw new NetworkError('unreachable');
  return fetchAllowed(new URL(location, url).href, init, hopsLeft - 1);
}

function enlarged(bytes, length) {
  const larger = new Uint8Array(length);
  larger.set(bytes);
  return larger;
}

/** Reads straight into one array of the declared size, so that a large file is never held twice. */
async function readBody(response, { maxBytes, onProgress, watchdog }) {
  const totalBytes = Number(response.headers.get('content-length')) || null;
  if (totalBytes > maxBytes) throw new NetworkError('tooLarge', totalBytes);

  const reader = response.body?.getReader();
  let bytes = new Uint8Array(totalBytes ?? 0);
  let receivedBytes = 0;
  let reportedAt = 0;
  while (reader) {
    watchdog.restart();
    const { done, value } = await reader.read();
    if (done || watchdog.signal.aborted) break;
    const end = receivedBytes + value.length;
    if (end > maxBytes) throw new NetworkError('tooLarge');
    if (end > bytes.length) bytes = enlarged(bytes, Math.min(2 * end, maxBytes));
    bytes.set(value, receivedBytes);
    receivedBytes = end;
    if (Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
      reportedAt = Date.now();
      onProgress?.({ receivedBytes, totalBytes });
    }
  }
  // On Android, a connection that drops before the first read looks like a complete body.
  if (receivedBytes < totalBytes || watchdog.signal.aborted) throw new NetworkError('cutOff');
  onProgress?.({ receivedBytes, totalBytes });
  return receivedBytes === bytes.length ? bytes : bytes.slice(0, receivedBytes);
}

/**
 * The app's only way onto the network: allowed hosts, no cookies, a timeout and a size limit.
 * Resolves to `{ status, ok, headers, bytes, text() }` whatever the status; rejects with a
 * NetworkError. A request that carries a key must pass `redirect: 'error'`.
 */
export async function request(
  url,
  {
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    maxBytes = DEFAULT_MAX_BYTES,
    onProgress,
    ...init
  } = {},
) {
  if (signal?.aborted) throw new NetworkError('cancelled');

  const watchdog = createWatchdog(timeoutMs, signal);
  // On iOS a read can stay unsettled for ever, even once aborted, so no step is simply awaited.
  const watched = (step) => Promise.race([watchdog.stopped, step]);
  let response;
  try {
    response = await watched(
      fetchAllowed(url, {
        ...init,
        credentials: 'omit',
        referrerPolicy: 'no-referrer',
        signal: watchdog.signal,
      }),
    );
    const { status, ok, headers } = response;
    const bytes = await watched(readBody(response, { maxBytes, onProgress, watchdog }));
    return { status, ok, headers, bytes, text: () => new TextDecoder().decode(bytes) };
  } catch (error) {
    if (error instanceof NetworkError) throw error;
    throw new NetworkError(response ? 'cutOff' : 'unreachable');
  } finally {
    watchdog.dispose();
  }
}
