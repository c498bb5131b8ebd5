import { z } from 'zod';
import {
  Base64,
  ClosedSchema,
  demand,
  ImageType,
  readJsonBody,
  schemasIn,
  Text,
} from './shapes.js';

const VERSIONS = ['2023-06-01', '2026-10-21'];
const BOUNDS = /^((exclusiveM|m)(in|ax)imum|multipleOf|(min|max)Length|maxItems)$/;

const block = (type, fields) =>
  z.strictObject({
    type: z.literal(type),
    cache_control: z.strictObject({ type: z.literal('ephemeral') }).optional(),
    ...fields,
  });
const source = (mediaType) =>
  z.strictObject({ type: z.literal('base64'), media_type: mediaType, data: Base64 });

const Block = z.discriminatedUnion('type', [
  block('text', { text: Text }),
  block('image', { source: source(ImageType) }),
  block('document', { source: source(z.literal('application/pdf')) }),
]);
const Schema = ClosedSchema.refine(
  (root) => !schemasIn(root).some((one) => Object.keys(one).some((name) => BOUNDS.test(name))),
  'numeric and length constraints are not supported',
);
const Body = z.strictObject({
  model: z.string(),
  max_tokens: z.int().min(1).max(64_000),
  system: Text,
  messages: z.tuple([z.strictObject({ role: z.literal('user'), content: z.array(Block).min(1) })]),
  output_config: z.strictObject({
    format: z.strictObject({ type: z.literal('json_schema'), schema: Schema }),
  }),
  stream: z.literal(true),
});

const toPart = ({ type, text, source: file, cache_control: cacheControl }) => ({
  ...(type === 'text' && { type, text }),
  ...(type === 'image' && { type, mediaType: file.media_type, base64: file.data }),
  ...(type === 'document' && { type: 'pdf', base64: file.data }),
  ...(cacheControl && { endsSharedPrefix: true }),
});

const error = (status, type, message, details) => [
  status,
  { type: 'error', error: { type, message, details } },
];
const invalidRequest = (message, details) => error(400, 'invalid_request_error', message, details);

const contentBlock = (index, opening, deltas) => [
  { type: 'content_block_start', index, content_block: opening },
  ...deltas.map((delta) => ({ type: 'content_block_delta', index, delta })),
  { type: 'content_block_stop', index },
];

/** The events of a reply, up to the end of its text. */
const writing = (text) => [
  { type: 'message_start', message: { role: 'assistant', content: [], stop_reason: null } },
  { type: 'ping' },
  ...contentBlock(0, { type: 'thinking', thinking: '' }, [
    { type: 'thinking_delta', thinking: 'Weighing the sources.' },
    { type: 'signature_delta', signature: 'c2ln' },
  ]),
  ...contentBlock(
    1,
    { type: 'text', text: '' },
    text.match(/.{1,20}/gsu).map((piece) => ({ type: 'text_delta', text: piece })),
  ),
];
const message = (text, stopReason) => [
  ...writing(text),
  { type: 'message_delta', delta: { stop_reason: stopReason, stop_details: null } },
  { type: 'message_stop' },
];
const stopped = (stopReason) => () => [200, message('{}', stopReason)];

const model = (id, name, supported = true) => ({
  type: 'model',
  id,
  display_name: name,
  lifecycle: 'active',
  capabilities: { image_input: { supported: true }, structured_outputs: { supported } },
});
const MODELS = [
  model('claude-opus-5-6', 'Claude Opus 5.6'),
  model('claude-sonnet-5-6', 'Claude Sonnet 5.6'),
  model('claude-haiku-5-5', 'Claude Haiku 5.5'),
  model('claude-3-haiku-20240307', 'Claude Haiku 3', false),
  { ...model('claude-opus-4-1', 'Claude Opus 4.1'), lifecycle: 'retired' },
];

export const anthropic = {
  modelIds: MODELS.map(({ id }) => id),
  modelList: { data: MODELS, has_more: false },
  invalidRequest,
  answer: (text) => message(text, 'end_turn'),
  keyOf: ({ headers }) => headers['x-api-key'] ?? headers.authorization?.match(/^Bearer (.+)/)?.[1],

  readRequest(request) {
    const { method, url, headers } = request;
    demand(
      VERSIONS.includes(headers['anthropic-version']),
      'anthropic-version: header is required',
    );
    demand(
      !headers.origin || headers['anthropic-dangerous-direct-browser-access'] === 'true',
      "CORS requests must set 'anthropic-dangerous-direct-browser-access' header",
    );
    if (method === 'GET' && url.pathname === '/v1/models') return null;
    demand(url.pathname === '/v1/messages', 'Not found');
    const body = readJsonBody(request, Body);
    const parts = body.messages[0].content.map(toPart);
    const breakpoints = parts.filter(({ endsSharedPrefix }) => endsSharedPrefix);
    demand(breakpoints.length <= 4, 'A maximum of 4 blocks with cache_control may be provided.');
    return {
      model: body.model,
      system: body.system,
      parts,
      schema: body.output_config.format.schema,
      maxOutputTokens: body.max_tokens,
    };
  },

  cases: {
    keyRefused: () => error(401, 'authentication_error', 'Invalid API key.'),
    notAllowed: () => error(403, 'permission_error', 'Your API key may not use this resource.'),
    corsNotAllowed: () =>
      error(401, 'authentication_error', 'CORS requests are not allowed for this Organization.'),
    noCredit: () => invalidRequest('Your credit balance is too low to access the Anthropic API.'),
    billing: () => error(402, 'billing_error', 'There is a problem with your payment details.'),
    spendLimit: () => invalidRequest('You have reached your specified API usage limits.'),
    spendLimitAs429: () =>
      error(429, 'rate_limit_error', 'Your organization has reached its monthly spend limit.'),
    busy: () => error(429, 'rate_limit_error', 'This request would exceed your rate limit.'),
    overloaded: () => error(529, 'overloaded_error', 'Overloaded'),
    failedMidway: () => [200, [...writing('{'), error(529, 'overloaded_error', 'Overloaded')[1]]],
    endedEarly: () => [200, writing('{}')],
    modelGone: () => error(404, 'not_found_error', 'model: not found'),
    fileUnusable: () =>
      invalidRequest('The file could not be read.', { error_code: 'media_processing_failed' }),
    fileNotFetched: () =>
      invalidRequest('The file could not be fetched.', { error_code: 'media_download_failed' }),
    fileUrlsDisabled: () =>
      invalidRequest('URLs are turned off.', { error_code: 'organization_media_urls_disabled' }),
    tooLarge: () => error(413, 'request_too_large', 'Request exceeds the maximum size'),
    rejected: () => invalidRequest('This model does not support output_config.format.'),
    refusal: stopped('refusal'),
    cutShort: stopped('max_tokens'),
    contextFull: stopped('model_context_window_exceeded'),
    schemaNotKept: stopped('schema_enforcement_failed'),
  },
};
