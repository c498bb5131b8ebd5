import { isOnline } from '../../device/connection.js';
import { request } from '../../device/gateway.js';
import { PhotoError } from './PhotoError.js';
import { CATALOG_LANE, IMAGE_LANE, noteBlock, takeTurn } from './rateLimit.js';

// Searches have been seen to take 41 seconds.
const TIMEOUT_MS = 60_000;
const REFUSALS = [403, 429];
const NOT_FOUND = 404;
const NAMED_FAILURES = ['timeout', 'cutOff', 'cancelled'];

const isWebPage = ({ headers }) => /html/i.test(headers.get('content-type') ?? '');

/** The Library's reply, or null where it has no such thing. */
async function ask(url, lane, accept, signal) {
  if (!isOnline()) throw new PhotoError('offline');
  await takeTurn(lane, signal);
  const reply = await request(url, { signal, timeoutMs: TIMEOUT_MS, headers: { accept } }).catch(
    ({ kind }) => {
      if (!isOnline()) throw new PhotoError('offline');
      throw new PhotoError(NAMED_FAILURES.includes(kind) ? kind : 'notAnswering');
    },
  );
  // A web page with status 200 is a CAPTCHA.
  if (REFUSALS.includes(reply.status) || (reply.ok && isWebPage(reply))) throw await noteBlock();
  if (reply.status === NOT_FOUND) return null;
  if (!reply.ok) throw new PhotoError('notAnswering');
  return reply;
}

function parseJson(reply) {
  try {
    return JSON.parse(reply.text());
  } catch {
    throw new PhotoError('cutOff');
  }
}

/** A catalog reply as `schema` reads it. A 404 is read as null, which a schema may allow. */
export async function askCatalog(url, schema, signal) {
  const reply = await ask(url, CATALOG_LANE, 'application/json', signal);
  const { success, data } = schema.safeParse(reply && parseJson(reply));
  if (!success) throw new PhotoError('notAnswering');
  return data;
}

/** The bytes of a whole JPEG, so that a broken one is never stored. */
export async function askForJpeg(url, signal) {
  const bytes = (await ask(url, IMAGE_LANE, 'image/jpeg', signal))?.bytes;
  if (bytes?.[0] !== 0xff || bytes[1] !== 0xd8) throw new PhotoError('notAnswering');
  const hasEndMarker = bytes
    .subarray(-1024)
    .some((byte, at, tail) => byte === 0xff && tail[at + 1] === 0xd9);
  if (!hasEndMarker) throw new PhotoError('cutOff');
  return bytes;
}
