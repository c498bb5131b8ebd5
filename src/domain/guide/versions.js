import { uncheckedIn } from './guideViews.js';

const hasFact = ({ claims }) => claims.some(({ kind }) => kind === 'fact');

// A question passes almost any check, so a reply with no fact must not replace one that has some.
const isGutted = (reply, earlier) =>
  reply.claims.length === 0 || (!hasFact(reply) && hasFact(earlier));

/**
 * A view's `{ report, draft }` once a reply has come or been checked. A reply takes the place of an
 * earlier report only when it is checked and has something to say; until then it is the `draft`.
 */
export function withReply({ report }, reply) {
  const hasEarlier = report?.claims.length > 0 && report.createdAt !== reply.createdAt;
  if (hasEarlier && isGutted(reply, report)) return { report, draft: null };
  if (hasEarlier && uncheckedIn(reply).length > 0) return { report, draft: reply };
  return { report: reply, draft: null };
}

/** The version that waits for a second reading, if one does. */
export const awaitingCheck = ({ report, draft }) =>
  [draft, report].find((version) => uncheckedIn(version).length > 0);
