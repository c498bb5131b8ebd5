import { NominationError } from './NominationError.js';

const loads = new Map();

/** Asks the latest caller that can answer, and another if that one leaves without answering. */
async function askCallers(callers, question) {
  const caller = [...callers].findLast(({ confirmLargeDownload }) => confirmLargeDownload);
  if (!caller) return false;
  const answer = await Promise.race([caller.confirmLargeDownload(question), caller.leaving]);
  return callers.has(caller) ? answer : askCallers(callers, question);
}

function startLoad(key, work) {
  const controller = new AbortController();
  const load = {
    callers: new Set(),
    progress: null,
    stop() {
      if (loads.get(key) === load) loads.delete(key);
      controller.abort();
    },
  };
  load.result = work({
    signal: controller.signal,
    onProgress(progress) {
      load.progress = progress;
      load.callers.forEach(({ onProgress }) => onProgress?.(progress));
    },
    confirmLargeDownload: (question) => askCallers(load.callers, question),
  }).finally(load.stop);
  loads.set(key, load);
  return load;
}

/** Runs `work(options)` once for all who ask for `key` meanwhile, until the last of them cancels. */
export async function shareLoad(key, { signal, onProgress, confirmLargeDownload }, work) {
  if (signal?.aborted) throw new NominationError('cancelled');
  const load = loads.get(key) ?? startLoad(key, work);

  let leave;
  const leaving = new Promise((resolve) => {
    leave = () => {
      signal?.removeEventListener('abort', leave);
      load.callers.delete(caller);
      if (load.callers.size === 0) load.stop();
      resolve();
    };
  });
  const caller = { onProgress, confirmLargeDownload, leaving };
  load.callers.add(caller);
  signal?.addEventListener('abort', leave);
  if (load.progress) onProgress?.(load.progress);

  const cancelled = leaving.then(() => Promise.reject(new NominationError('cancelled')));
  return Promise.race([load.result, cancelled]).finally(leave);
}
