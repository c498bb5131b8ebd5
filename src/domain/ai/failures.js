import { AI_FAILURES } from '../../data/aiFailures.js';
import { formatDate } from '../../utils/format.js';

/**
 * Whether what a failure says has stopped being true. `renewedAt` is when a setting last changed or
 * a call last succeeded, and `reconnectedAt` when the connection last came back.
 */
export function hasLapsed({ kind, at = 0 }, { lastKeyTest, renewedAt, reconnectedAt }) {
  if (kind === 'keyRefused') return lastKeyTest !== 'invalid';
  if (kind === 'offline' && reconnectedAt > at) return true;
  return Boolean(AI_FAILURES[kind]?.passes) && renewedAt > at;
}

const kindOf = (message) =>
  Object.keys(AI_FAILURES).find((kind) => AI_FAILURES[kind].message === message);

/** A saved failure, told as something past. Release 1.1.0 saved only the message. */
export function reopened({ message, kind = kindOf(message), reason, at, ...rest }) {
  // "Needs a connection" speaks of now, which a saved failure knows nothing about.
  const isAboutNow = message === AI_FAILURES.offline.message;
  const lastTried = at && `Last tried on ${formatDate(new Date(at).toISOString())}.`;
  return {
    ...rest,
    kind,
    at,
    message: isAboutNow ? (reason ?? 'The provider could not be reached.') : message,
    reason: [!isAboutNow && reason, lastTried].filter(Boolean).join(' '),
  };
}

/** A cancelled request is mentioned only if it had been sent, and so may be billed. */
export const isWorthTelling = ({ kind, reason }) => kind !== 'cancelled' || Boolean(reason);
