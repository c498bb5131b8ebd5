import { findBrowser } from '../../scripts/lib/findBrowser.js';

export const LAUNCH_OPTIONS = {
  executablePath: findBrowser(),
  args: [
    '--use-fake-device-for-media-stream',
    // Nothing that a test does may leave this machine.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // Only the tests of the offline copy pay for storing the whole register.
  serviceWorkers: 'block',
  locale: 'en-US',
  timezoneId: 'America/Los_Angeles',
};
