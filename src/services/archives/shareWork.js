import { NetworkError } from '../device/gateway.js';

const running = new Map();

function start(key, work) {
  const controller = new AbortController();
  const shared = {
    callers: new Set(),
    progress: null,
    stop() {
      if (running.get(key) === shared) running.delete(key);
      controller.abort();
    },
  };
  function onProgress(progress) {
    shared.progress = progress;
    shared.callers.forEach((caller) => caller.onProgress?.(progress));
  }
  shared.result = work({ signal: controller.signal, onProgress }).finally(shared.stop);
  running.set(key, shared);
  return shared;
}

/**
 * Runs `work({ signal, onProgress })` once for all who ask for `key` meanwhile. Each hears its
 * progress, and it is cancelled only when the last of them cancels.
 */
export async function shareWork(key, { signal, onProgress } = {}, work) {
  if (signal?.aborted) throw new NetworkError('cancelled');
  const shared = running.get(key) ?? start(key, work);
  const caller = { onProgress };
  shared.callers.add(caller);

  return new Promise((resolve, reject) => {
    function leave() {
      shared.callers.delete(caller);
      if (shared.callers.size === 0) shared.stop();
      reject(new NetworkError('cancelled'));
    }
    signal?.addEventListener('abort', leave);
    shared.result.then(resolve, reject).finally(() => signal?.removeEventListener('abort', leave));
    if (shared.progress) onProgress?.(shared.progress);
  });
}
