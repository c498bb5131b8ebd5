import pRetry from 'p-retry';
import { InputError } from '../InputError.js';

const RETRIES = 4;
const TIMEOUT_MS = 300_000;

/**
 * Gives `fetchChecked(url, read)`. These servers send errors with status 200, so a reply counts
 * only once `read(bytes)` has accepted it; until then it is asked for again, after growing waits.
 */
export function createFetchChecked({ transport, firstWaitMs }) {
  async function attempt(url, read) {
    const response = await transport(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`status ${response.status}`);
    return read(bytes);
  }

  return async (url, read) => {
    // p-retry gives up on any TypeError that it does not know for a network failure.
    const retryable = (error) => Promise.reject(new Error(error.cause?.message ?? error.message));
    try {
      return await pRetry(() => attempt(url, read).catch(retryable), {
        retries: RETRIES,
        minTimeout: firstWaitMs,
      });
    } catch (error) {
      const cause = error.message.replace(/\.$/, '');
      throw new InputError(`Could not download ${url}: ${cause}. Run it again to carry on.`);
    }
  };
}
