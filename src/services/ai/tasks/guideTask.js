import { GUIDE_RULES } from '../../../domain/guide/guideBriefs.js';
import { checkClaims } from '../../../domain/guide/check/checkClaims.js';
import { promptParts } from '../../../domain/guide/prompt.js';
import { askedReply, readClaims } from '../../../domain/guide/reply.js';
import { assembleReport } from '../../../domain/guide/report.js';
import { gatherSources } from '../../../domain/guide/sources.js';
import { toReplySchema } from '../replySchema.js';

const REPLY_SCHEMA = toReplySchema(askedReply);

// Three times a full reply: one that is cut short is paid for and lost.
const MAX_OUTPUT_TOKENS = 6000;

/**
 * What to ask a provider for one view, and how to check its answer. `options` may hold the loaded
 * `nomination`, `pdfBase64` for one with no text, and what other views have `told`. A photo with an
 * `image: { mediaType, base64 }` is shown to the model as well as named.
 */
export function guideTask(place, photos, view, options = {}) {
  const sources = gatherSources(place, photos, view, options);
  const supplied = [...sources.shared, ...sources.forView];
  return {
    system: GUIDE_RULES,
    parts: promptParts(sources, view, options),
    schema: REPLY_SCHEMA,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    check: (json) =>
      assembleReport(checkClaims(readClaims(json), supplied, place), {
        place,
        view,
        supplied,
        isPartial: sources.isPartial,
        nomination: options.nomination,
      }),
  };
}
