// The web build's service worker holds one whole release. It fetches the next in the background,
// and that one waits for the next start, so that a page never runs on parts of both.

// There is none on the development server, or on a page that was not served securely.
const workers = () => (__DEV__ ? undefined : navigator.serviceWorker);

/** Starts again on a release that has already arrived. Call it before the user has done anything. */
export async function takeWaitingRelease() {
  const { waiting } = (await workers()?.getRegistration()) ?? {};
  if (!waiting) return;
  workers().addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

const installed = (worker) =>
  new Promise((resolve, reject) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('The copy could not be finished.'));
    });
  });

/** Resolves to `{ isPersistent }` once the app can start offline, or to null where it never can. */
export async function keepOfflineCopy() {
  const registration = await workers()?.register('/service-worker.js');
  if (!registration) return null;
  const persisting = navigator.storage.persist();
  if (!registration.active) await installed(registration.installing ?? registration.waiting);
  return { isPersistent: await persisting };
}
