import { isAllowedUrl } from '../../domain/privacy/isAllowedUrl.js';

const DEFAULT_TIMEOUT_MS = 30000;
const DEFAULT_MAX_BYTES = 10_000_000;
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

/** Aborts when the caller cancels, or when nothing has arrived for `timeoutMs`. */
function createWatchdog(timeoutMs, callerSignal) {
  const controller = new AbortController();
  let timer;
  const cancel = () => stop('cancelled');
  const watchdog = {
    signal: controller.signal,
    stoppedBy: null,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(() => stop('timeout'), timeoutMs);
    },
    dispose() {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', cancel);
      controller.abort();
    },
  };
  function stop(kind) {
    watchdog.stoppedBy ??= kind;
    controller.abort();
  }
  callerSignal?.addEventListener('abort', cancel);
  watchdog.restart();
  return watchdog;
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

async function readBody(response, { maxBytes, totalBytes, onProgress, watchdog }) {
  const reader = response.body?.getReader();
  const chunks = [];
  let receivedBytes = 0;
  while (reader) {
    watchdog.restart();
    const { done, value } = await reader.read();
    if (watchdog.stoppedBy) throw new NetworkError(watchdog.stoppedBy);
    if (done) break;
    receivedBytes += value.length;
    if (receivedBytes > maxBytes) throw new NetworkError('tooLarge');
    chunks.push(value);
    onProgress?.({ receivedBytes, totalBytes });
  }
  // On Android, a connection that drops before the first read looks like a complete body.
  if (receivedBytes < totalBytes) throw new NetworkError('cutOff');

  const bytes = new Uint8Array(receivedBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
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
  let response;
  try {
    response = await fetchAllowed(url, {
      ...init,
      credentials: 'omit',
      referrerPolicy: 'no-referrer',
      signal: watchdog.signal,
    });

    const { status, ok, headers } = response;
    const totalBytes = Number(headers.get('content-length')) || null;
    if (totalBytes > maxBytes) throw new NetworkError('tooLarge', totalBytes);

    const bytes = await readBody(response, { maxBytes, totalBytes, onProgress, watchdog });
    return { status, ok, headers, bytes, text: () => new TextDecoder().decode(bytes) };
  } catch (error) {
    if (error instanceof NetworkError) throw error;
    throw new NetworkError(watchdog.stoppedBy ?? (response ? 'cutOff' : 'unreachable'));
  } finally {
    watchdog.dispose();
  }
}
