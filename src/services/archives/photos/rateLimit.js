import PQueue from 'p-queue';
import { readSetting, writeSetting } from '../../storage/settings.js';
import { PhotoError } from './PhotoError.js';

// The Library blocks an address for an hour when it passes 20 searches or 150 images a minute, and
// each request during the block starts the hour again. The counts are kept as settings, so that
// neither a restart nor Clear cache forgets them.
const MINUTE_MS = 60_000;
const BLOCK_MS = 61 * MINUTE_MS;
const BLOCKED_AT = 'libraryBlockedAt';

const createLane = (setting, perMinute) => ({
  setting,
  perMinute,
  queue: new PQueue({ concurrency: 1 }),
});

export const CATALOG_LANE = createLane('libraryCatalogRequests', 16);
export const IMAGE_LANE = createLane('libraryImageRequests', 120);

// A time far in the future comes from a clock that has been put back, and must not count for ever.
const isWithin = (span, time) => Math.abs(Date.now() - time) < span;

/** Resolves after `ms`, or as soon as `signal` aborts. */
function sleep(ms, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function refuseWhileBlocked() {
  const blockedAt = await readSetting(BLOCKED_AT);
  if (isWithin(BLOCK_MS, blockedAt)) throw new PhotoError('blocked', blockedAt + BLOCK_MS);
}

/** Resolves when a request may be sent in `lane`, and counts it. A cancelled turn is not counted. */
export function takeTurn({ setting, perMinute, queue }, signal) {
  return queue.add(async () => {
    for (;;) {
      await refuseWhileBlocked();
      const recent = ((await readSetting(setting)) ?? []).filter((at) => isWithin(MINUTE_MS, at));
      if (signal.aborted) throw new PhotoError('cancelled');
      if (recent.length < perMinute) return writeSetting(setting, [...recent, Date.now()]);
      await sleep(Math.min(...recent) + MINUTE_MS - Date.now(), signal);
    }
  });
}

/** Stops all requests until the block has run out, and gives the error that says so. */
export async function noteBlock() {
  const now = Date.now();
  await writeSetting(BLOCKED_AT, now);
  return new PhotoError('blocked', now + BLOCK_MS);
}
