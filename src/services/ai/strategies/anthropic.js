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
      // Its pings keep the connection from falling idle, and being dropped, while the model thinks.
      stream: true,
    },
  }),

  /** A stream as one reply: its `text`, with why it stopped, or the `error` that ended it. */
  joinEvents(events) {
    const deltasOf = (wanted) =>
      events.flatMap(({ type, delta }) => (type === wanted ? delta : []));
    return {
      ...deltasOf('message_delta').at(-1),
      text: deltasOf('content_block_delta')
        .map(({ text = '' }) => text)
        .join(''),
      error: events.find(({ type }) => type === 'error')?.error,
    };
  },

  readAnswer({ text, stop_reason: stopReason, stop_details: details }) {
    if (stopReason === 'refusal') throw new AiFailure('refusal', details?.explanation);
    if (stopReason === 'end_turn') return text;
    throw new AiFailure(stopReason || text ? 'cutShort' : 'unparseable');
  },

  kindOfError({ type, message, details }) {
    if (/credit balance|spend(ing)? limit|usage limits/i.test(message)) return 'noCredit';
    if (/media_/.test(details?.error_code) || /\bPDF\b|process image/.test(message)) {
      return 'fileUnusable';
    }
    // In a stream these come under status 200.
    return ['overloaded_error', 'api_error', 'rate_limit_error'].includes(type) ? 'busy' : null;
  },
};
