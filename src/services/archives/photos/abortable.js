import { PhotoError } from './PhotoError.js';

/** Settles as `promise` does, unless `signal` aborts first, which calls `onAbort` and rejects. */
export function abortable(promise, signal, onAbort) {
  return new Promise((resolve, reject) => {
    const abort = () => {
      onAbort();
      reject(new PhotoError('cancelled'));
    };
    if (signal?.aborted) abort();
    else signal?.addEventListener('abort', abort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', abort));
  });
}

const running = new Map();

/** Callers with one `key` share one `work(signal)`, which is cancelled when the last one leaves. */
export function shareWork(key, work, signal) {
  if (!running.has(key)) {
    const controller = new AbortController();
    const forget = () => running.get(key)?.controller === controller && running.delete(key);
    running.set(key, { controller, callers: 0, result: work(controller.signal).finally(forget) });
  }
  const shared = running.get(key);
  shared.callers += 1;
  return abortable(shared.result, signal, () => {
    shared.callers -= 1;
    if (shared.callers > 0) return;
    running.delete(key);
    shared.controller.abort();
  });
}
