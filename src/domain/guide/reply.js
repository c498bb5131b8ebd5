import { z } from 'zod';
import { CLAIM_KINDS } from './guideViews.js';

/** Evidence comes before the text, so that a model writes from its quotes and not the reverse. */
const askedClaim = z.object({
  section: z.number(),
  kind: z.enum(CLAIM_KINDS),
  sourceIds: z.array(z.string()),
  quotes: z.array(z.string()),
  text: z.string(),
});

export const askedReply = z.object({ claims: z.array(askedClaim) });

// Far beyond what is asked for; they keep a runaway reply from stalling the check.
const MOST_CLAIMS = 100;
const MOST_QUOTES = 8;
const LONGEST_TEXT = 1500;

const shortText = z.string().trim().max(LONGEST_TEXT);
const claim = askedClaim.extend({
  section: z.int().catch(1),
  sourceIds: z.array(z.string().trim().toUpperCase()),
  quotes: z.array(shortText).max(MOST_QUOTES).default([]),
  text: shortText.min(1),
});
const reply = z.object({ claims: z.array(claim.nullable().catch(null)).max(MOST_CLAIMS) });

/** A reply's claims, with null for each malformed one. Throws if it is no list of claims at all. */
export const readClaims = (json) => reply.parse(json).claims;
