import { z } from 'zod';
import { ClosedSchema, demand, readJsonBody, schemasIn, Text } from './shapes.js';

const dataUrl = (mediaType) =>
  z.string().regex(new RegExp(`^data:${mediaType};base64,[A-Za-z0-9+/]+=*$`));

const Explicit = z.strictObject({ mode: z.literal('explicit') }).optional();
const Input = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('input_text'),
    text: z.string(),
    prompt_cache_breakpoint: Explicit,
  }),
  z.strictObject({
    type: z.literal('input_image'),
    image_url: dataUrl('image/(jpeg|png|gif|webp)'),
    detail: z.enum(['low', 'high', 'auto']),
  }),
  z.strictObject({
    type: z.literal('input_file'),
    filename: z.string().endsWith('.pdf'),
    file_data: dataUrl('application/pdf'),
  }),
]);
const requiresAll = ({ properties = {}, required = [] }) =>
  Object.keys(properties).every((name) => required.includes(name));
const Body = z.strictObject({
  model: z.string(),
  max_output_tokens: z.int().min(16),
  instructions: Text,
  input: z.tuple([z.strictObject({ role: z.literal('user'), content: z.array(Input).min(1) })]),
  text: z.strictObject({
    format: z.strictObject({
      type: z.literal('json_schema'),
      name: z.string().regex(/^[\w-]{1,64}$/),
      strict: z.literal(true),
      schema: ClosedSchema.refine(
        (root) => schemasIn(root).every(requiresAll),
        "'required' must include every key in properties",
      ),
    }),
  }),
  prompt_cache_options: Explicit,
  store: z.boolean().optional(),
});

function toPart({ text, image_url: image, file_data: file, prompt_cache_breakpoint: mark }) {
  if (!image && !file) return { type: 'text', text, ...(mark && { endsSharedPrefix: true }) };
  const [, mediaType, , base64] = (image ?? file).split(/[:;,]/);
  return image ? { type: 'image', mediaType, base64 } : { type: 'pdf', base64 };
}

const error = (status, code, message, type = 'invalid_request_error') => [
  status,
  { error: { message, type, param: null, code } },
];
const outOf = (code) => () => error(429, code, 'You exceeded your current quota.');
const masked = (key = '') => `${key.slice(0, 8)}${'*'.repeat(20)}${key.slice(-4)}`;

const response = (content, incompleteReason) => ({
  object: 'response',
  status: incompleteReason ? 'incomplete' : 'completed',
  error: null,
  incomplete_details: incompleteReason ? { reason: incompleteReason } : null,
  output: [
    { type: 'reasoning', summary: [], content: [{ type: 'reasoning_text', text: 'Weighing.' }] },
    {
      type: 'message',
      role: 'assistant',
      phase: 'commentary',
      content: [outputText('Reading it.')],
    },
    { type: 'message', role: 'assistant', phase: 'final_answer', content: [content] },
  ],
});
const outputText = (text) => ({ type: 'output_text', text, annotations: [] });

const MODEL_IDS = [
  'gpt-3.5-turbo',
  'text-embedding-3-small',
  'gpt-4o',
  'gpt-4o-mini-tts',
  'gpt-image-1',
  'gpt-6-luna',
  'gpt-6.1-terra',
  'gpt-6.1-terra-2026-10-01',
  'gpt-6.2-sol',
];

export const openai = {
  modelIds: MODEL_IDS,
  modelList: {
    object: 'list',
    data: MODEL_IDS.map((id, age) => ({ id, object: 'model', created: 1_700_000_000 + age })),
  },
  invalidRequest: (message) => error(400, null, message),
  answer: (text) => response(outputText(text)),
  keyOf: ({ headers }) => headers.authorization?.match(/^Bearer (.+)/)?.[1],

  readRequest(request) {
    const { method, url } = request;
    if (method === 'GET' && url.pathname === '/v1/models') return null;
    demand(url.pathname === '/v1/responses', 'Invalid URL');
    const body = readJsonBody(request, Body);
    if (body.model === 'gpt-4o') {
      demand(body.max_output_tokens <= 16_384, 'This model supports at most 16384 output tokens.');
      demand(!request.body.includes('"prompt_cache_'), 'This model has no explicit caching.');
    }
    return {
      model: body.model,
      system: body.instructions,
      parts: body.input[0].content.map(toPart),
      schema: body.text.format.schema,
      maxOutputTokens: body.max_output_tokens,
    };
  },

  cases: {
    keyRefused: (key) =>
      error(401, 'invalid_api_key', `Incorrect API key provided: ${masked(key)}.`),
    notAllowed: () =>
      error(403, 'unsupported_country_region_territory', 'Country or region not supported'),
    addressNotAllowed: () => error(401, 'ip_not_authorized', 'Your IP is not authorized.'),
    noCredit: () => error(429, null, 'You exceeded your current quota.', 'insufficient_quota'),
    balanceExhausted: outOf('credit_balance_exhausted'),
    spendLimit: outOf('project_spend_limit_exceeded'),
    usageLimit: outOf('organization_usage_limit_exceeded'),
    busy: () => error(429, 'rate_limit_exceeded', 'Rate limit reached.', 'tokens'),
    slowDown: () => error(429, 'slow_down', 'Reduce your request rate.', 'rate_limit_error'),
    overloaded: () => error(503, 'server_is_overloaded', 'Overloaded.', 'server_error'),
    failedMidway: () => [
      200,
      { status: 'failed', output: [], error: { code: 'server_error', message: 'Server error.' } },
    ],
    modelGone: () => error(400, 'model_not_found', 'The requested model does not exist.'),
    fileUnusable: () => error(400, 'invalid_file', 'The file is badly formatted or corrupted.'),
    rejected: () => error(400, null, "'json_schema' is not supported with this model."),
    refusal: () => [200, response({ type: 'refusal', refusal: 'I cannot help with that.' })],
    filtered: () => [200, response(outputText('{}'), 'content_filter')],
    cutShort: () => [200, response(outputText('{}'), 'max_output_tokens')],
  },
};
