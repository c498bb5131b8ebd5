import { createParser } from 'eventsource-parser';
import { MAY_BE_BILLED } from '../../data/aiFailures.js';
import { PROVIDER_HOSTS } from '../../data/hosts.js';
import { request } from '../device/gateway.js';
import { AiFailure } from './AiFailure.js';
import { redactKey } from './redactKey.js';

const MAX_REASON_LENGTH = 400;

const NETWORK_FAILURES = {
  timeout: ['timeout', 'The provider did not answer in time.'],
  cutOff: ['offline', 'The connection dropped before the reply was complete.'],
  tooLarge: ['unparseable'],
};
const UNREACHABLE = ['offline', 'The provider could not be reached.'];

/** What a status means where the provider's own error says nothing more exact. */
function kindOfStatus(status) {
  if (status === 401 || status === 403) return 'keyRefused';
  if (status === 402) return 'noCredit';
  if (status === 404) return 'modelGone';
  if (status === 413) return 'fileUnusable';
  return status === 408 || status === 429 || status >= 500 ? 'busy' : 'rejected';
}

function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function eventsIn(text) {
  const events = [];
  createParser({ onEvent: ({ data }) => events.push(JSON.parse(data)) }).feed(text);
  return events;
}

/**
 * One request to a strategy's provider, never repeated. Resolves to `read(json)`; rejects with an
 * AiFailure, and nothing else, whose reason is free of the key.
 */
export async function callProvider({ strategy, key }, { path, body, read, ...options }) {
  const fail = (kind, reason) =>
    new AiFailure(kind, reason ? redactKey(String(reason), key).slice(0, MAX_REASON_LENGTH) : null);

  const isPaidFor = Boolean(body) && !options.signal?.aborted;
  const response = await request(`https://${PROVIDER_HOSTS[strategy.provider]}${path}`, {
    ...options,
    method: body ? 'POST' : 'GET',
    headers: { ...strategy.headers(key), ...(body && { 'content-type': 'application/json' }) },
    body: body && JSON.stringify(body),
    // A redirect would carry the key to wherever it points.
    redirect: 'error',
  }).catch(({ kind }) => {
    if (kind === 'cancelled') throw new AiFailure(kind, isPaidFor ? MAY_BE_BILLED : null);
    throw new AiFailure(...(NETWORK_FAILURES[kind] ?? UNREACHABLE));
  });

  try {
    const text = response.text();
    const json =
      response.ok && body?.stream ? strategy.joinEvents(eventsIn(text)) : parseOrNull(text);
    if (response.ok && !json?.error) return read(json);
    const error = json?.error ?? {};
    throw new AiFailure(
      strategy.kindOfError(error) ?? kindOfStatus(response.status),
      error.message ?? `The provider answered with status ${response.status}.`,
    );
  } catch (error) {
    throw error instanceof AiFailure ? fail(error.kind, error.reason) : fail('unparseable');
  }
}
