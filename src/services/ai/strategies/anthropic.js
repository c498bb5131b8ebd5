import { z } from 'zod';
import { AiFailure } from '../AiFailure.js';

const Capability = z.object({ supported: z.boolean() }).nullish();
const ModelList = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      display_name: z.string(),
      lifecycle: z.string().optional(),
      capabilities: z.object({ image_input: Capability, structured_outputs: Capability }).nullish(),
    }),
  ),
});
const Reply = z.object({
  stop_reason: z.string(),
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});

const base64Source = (mediaType, data) => ({ type: 'base64', media_type: mediaType, data });

const BLOCKS = {
  text: ({ text }) => ({ type: 'text', text }),
  image: ({ mediaType, base64 }) => ({ type: 'image', source: base64Source(mediaType, base64) }),
  pdf: ({ base64 }) => ({ type: 'document', source: base64Source('application/pdf', base64) }),
};

const toBlock = (part) => ({
  ...BLOCKS[part.type](part),
  ...(part.endsSharedPrefix && { cache_control: { type: 'ephemeral' } }),
});

const canDoTheTasks = ({ lifecycle, capabilities }) =>
  lifecycle !== 'retired' &&
  Object.values(capabilities ?? {}).every((capability) => capability?.supported !== false);

export const anthropic = {
  provider: 'anthropic',

  headers: (key) => ({
    authorization: `Bearer ${key}`,
    'anthropic-version': '2026-10-21',
    // The web build is refused without this. The key is the user's own, so nothing is exposed.
    'anthropic-dangerous-direct-browser-access': 'true',
  }),

  modelsPath: '/v1/models?limit=1000',

  readModels: (json) =>
    ModelList.parse(json)
      .data.filter(canDoTheTasks)
      .map(({ id, display_name: name }) => ({ id, name })),

  taskRequest: ({ system, parts, schema, maxOutputTokens }, model) => ({
    path: '/v1/messages',
    body: {
      model,
      max_tokens: maxOutputTokens,
      system,
      messages: [{ role: 'user', content: parts.map(toBlock) }],
      output_config: { format: { type: 'json_schema', schema } },
    },
  }),

  readAnswer(json) {
    const { stop_reason: stopReason, content } = Reply.parse(json);
    if (stopReason === 'refusal') throw new AiFailure('refusal', json.stop_details?.explanation);
    if (stopReason !== 'end_turn') throw new AiFailure('cutShort');
    return content.flatMap(({ type, text }) => (type === 'text' ? [text] : [])).join('');
  },

  kindOfError({ message, details }) {
    if (/credit balance|spend(ing)? limit|usage limits/i.test(message)) return 'noCredit';
    if (/media_/.test(details?.error_code) || /\bPDF\b|process image/.test(message)) {
      return 'fileUnusable';
    }
    return null;
  },
};
