import { request } from '../../device/gateway.js';
import { NominationError } from './NominationError.js';

const REFUSALS = [401, 403, 429];
const OPENING_BYTES = 1024;

/** The first bytes of a body as text. These hosts' status and content type prove nothing. */
export const openingOf = (bytes) => String.fromCharCode(...bytes.subarray(0, OPENING_BYTES));

/** The gateway's reply, where it is neither an error nor a web page; else a NominationError. */
export async function askArchives(url, options) {
  const reply = await request(url, options).catch((error) => {
    throw new NominationError(error.kind === 'blockedHost' ? 'blocked' : error.kind, error);
  });
  if (REFUSALS.includes(reply.status)) throw new NominationError('blocked');
  if (!reply.ok) throw new NominationError('unavailable', { status: reply.status });
  if (/^[^{%]*<(?:!doctype|html|head|body)/i.test(openingOf(reply.bytes))) {
    throw new NominationError('blocked');
  }
  return reply;
}
