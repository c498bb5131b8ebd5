import {
  applyVerdicts,
  askedVerdicts,
  READING_RULES,
  readingPrompt,
} from '../../../domain/guide/secondReading.js';
import { toReplySchema } from '../replySchema.js';

const REPLY_SCHEMA = toReplySchema(askedVerdicts);

/** The second reading of a report that has unchecked facts, and their `passages`. */
export const readingTask = (place, report) => ({
  system: READING_RULES,
  parts: [{ type: 'text', text: readingPrompt(place, report) }],
  schema: REPLY_SCHEMA,
  maxOutputTokens: 3000,
  check: (json) => ({ report: applyVerdicts(report, json) }),
});
