import { z } from 'zod';
import { Base64, demand, ImageType, readJsonBody, Text } from './shapes.js';

const TextPart = z.strictObject({ text: Text });
const FilePart = z.strictObject({
  inlineData: z.strictObject({
    mimeType: ImageType.or(z.literal('application/pdf')),
    data: Base64,
  }),
});
const Body = z.strictObject({
  systemInstruction: z.strictObject({ parts: z.tuple([TextPart]) }),
  contents: z.tuple([
    z.strictObject({ role: z.literal('user'), parts: z.array(TextPart.or(FilePart)).min(1) }),
  ]),
  generationConfig: z.strictObject({
    maxOutputTokens: z.int().min(1).max(65_536),
    responseMimeType: z.literal('application/json'),
    responseJsonSchema: z.looseObject({ type: z.string() }),
  }),
});

function toPart({ text, inlineData }) {
  if (!inlineData) return { type: 'text', text };
  const { mimeType: mediaType, data: base64 } = inlineData;
  return mediaType === 'application/pdf'
    ? { type: 'pdf', base64 }
    : { type: 'image', mediaType, base64 };
}

const error = (code, status, message, details) => [
  code,
  { error: { code, message, status, details } },
];
const invalidRequest = (message, details) => error(400, 'INVALID_ARGUMENT', message, details);
const errorInfo = (reason) => [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }];
const overQuota = (period) => () =>
  error(429, 'RESOURCE_EXHAUSTED', 'You exceeded your current quota.', [
    {
      '@type': 'type.googleapis.com/google.rpc.QuotaFailure',
      violations: [{ quotaId: `GenerateRequestsPer${period}PerProjectPerModel-FreeTier` }],
    },
  ]);

const stopped = (finishReason) => () => [200, { candidates: [{ finishReason }] }];

const model = (id, displayName, method = 'generateContent') => ({
  name: `models/${id}`,
  displayName,
  supportedGenerationMethods: [method],
});
const MODELS = [
  model('gemini-flash-latest', 'Gemini Flash Latest'),
  model('gemini-3.8-flash', 'Gemini 3.8 Flash'),
  model('gemini-4-hydrogen', 'Gemini 4 Hydrogen'),
  model('gemini-2.5-flash-preview-tts', 'Gemini 2.5 Flash Preview TTS'),
  model('gemini-embedding-001', 'Gemini Embedding 001', 'embedContent'),
];

export const gemini = {
  modelIds: MODELS.map(({ name }) => name.replace('models/', '')),
  modelList: { models: MODELS },
  invalidRequest,
  answer: (text) => ({
    candidates: [
      {
        content: { role: 'model', parts: [{ text: 'Weighing.', thought: true }, { text }] },
        finishReason: 'STOP',
      },
    ],
  }),
  keyOf: ({ headers }) => headers['x-goog-api-key'],

  readRequest(request) {
    const { method, url } = request;
    if (method === 'GET' && url.pathname === '/v1beta/models') return null;
    const [, id] = url.pathname.match(/^\/v1beta\/models\/([^/]+):generateContent$/) ?? [];
    demand(id, 'The requested URL was not found.');
    const { systemInstruction, contents, generationConfig } = readJsonBody(request, Body);
    return {
      model: id,
      system: systemInstruction.parts[0].text,
      parts: contents[0].parts.map(toPart),
      schema: generationConfig.responseJsonSchema,
      maxOutputTokens: generationConfig.maxOutputTokens,
    };
  },

  cases: {
    keyRefused: () =>
      invalidRequest(
        'API key not valid. Please pass a valid API key.',
        errorInfo('API_KEY_INVALID'),
      ),
    unauthenticated: () => error(401, 'UNAUTHENTICATED', 'Invalid authentication credentials.'),
    notAllowed: (key) =>
      error(403, 'PERMISSION_DENIED', `Consumer 'api_key:${key}' has been suspended.`),
    regionNotServed: () => error(400, 'FAILED_PRECONDITION', 'User location is not supported.'),
    noCredit: overQuota('Day'),
    busy: overQuota('Minute'),
    overloaded: () => error(503, 'UNAVAILABLE', 'The model is overloaded.'),
    modelGone: () => error(404, 'NOT_FOUND', 'The model is not found for API version v1beta.'),
    fileUnusable: () => invalidRequest('The document has no pages.'),
    rejected: () => invalidRequest('JSON mode is not enabled for this model.'),
    refusal: stopped('SAFETY'),
    recitation: stopped('RECITATION'),
    prohibited: stopped('PROHIBITED_CONTENT'),
    promptBlocked: () => [200, { promptFeedback: { blockReason: 'OTHER' } }],
    cutShort: stopped('MAX_TOKENS'),
    continuation: stopped('CONTINUATION'),
  },
};
