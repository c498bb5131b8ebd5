import { z } from 'zod';
import { AiFailure } from '../AiFailure.js';

const ModelList = z.object({ data: z.array(z.object({ id: z.string(), created: z.number() })) });
const ContentPart = z.object({ text: z.string().optional(), refusal: z.string().optional() });
const Reply = z.object({
  status: z.string(),
  incomplete_details: z.object({ reason: z.string().nullish() }).nullish(),
  output: z.array(
    z.object({
      type: z.string(),
      phase: z.string().nullish(),
      content: z.array(ContentPart).nullish(),
    }),
  ),
});

// The list says nothing of what a model can do, so its name has to.
const GENERAL_MODEL = /^(gpt-(4o|4\.\d|[5-9]|\d\d)|o[1-9])/;
const SPECIAL_PURPOSE = /audio|realtime|transcribe|tts|search|image|codex|^o[13]-mini/;
const DATED_COPY = /-\d{4}-\d\d-\d\d$/;
const canDoTheTasks = ({ id }) =>
  GENERAL_MODEL.test(id) && !SPECIAL_PURPOSE.test(id) && !DATED_COPY.test(id);

// These refuse a request that allows them more than they can give.
const SHORT_OF_OUTPUT = /^gpt-4o|^gpt-4\.5|-chat/;
const SHORT_OUTPUT_TOKENS = 16_384;

// From GPT-5.6 on, a request is written to the cache whole, at 1.25 times its price, unless it says
// which part to keep. Earlier models cache by themselves, free, and do not know the fields.
const CACHES_ON_REQUEST = /^gpt-(5\.([6-9]|\d\d)|[6-9]|\d\d)/;
const EXPLICIT = { mode: 'explicit' };

const NO_CREDIT = /insufficient_quota|credit_balance_exhausted|(spend|usage)_limit_exceeded/;

const INPUTS = {
  text: ({ text }) => ({ type: 'input_text', text }),
  image: ({ mediaType, base64 }) => ({
    type: 'input_image',
    image_url: `data:${mediaType};base64,${base64}`,
    detail: 'auto',
  }),
  pdf: ({ base64 }) => ({
    type: 'input_file',
    filename: 'document.pdf',
    file_data: `data:application/pdf;base64,${base64}`,
  }),
};

const toInput = (part, model) => ({
  ...INPUTS[part.type](part),
  ...(part.endsSharedPrefix &&
    CACHES_ON_REQUEST.test(model) && { prompt_cache_breakpoint: EXPLICIT }),
});

// A model may first say what it is about to do, in a message whose phase is 'commentary'.
const isAnswer = ({ type, phase }) => type === 'message' && (!phase || phase === 'final_answer');

export const openai = {
  provider: 'openai',

  headers: (key) => ({ authorization: `Bearer ${key}` }),

  modelsPath: '/v1/models',

  readModels: (json) =>
    ModelList.parse(json)
      .data.filter(canDoTheTasks)
      .sort((one, other) => other.created - one.created)
      .map(({ id }) => ({ id, name: id })),

  taskRequest: ({ system, parts, schema, maxOutputTokens }, model) => ({
    path: '/v1/responses',
    body: {
      model,
      max_output_tokens: Math.min(
        maxOutputTokens,
        SHORT_OF_OUTPUT.test(model) ? SHORT_OUTPUT_TOKENS : Infinity,
      ),
      instructions: system,
      input: [{ role: 'user', content: parts.map((part) => toInput(part, model)) }],
      ...(CACHES_ON_REQUEST.test(model) && { prompt_cache_options: EXPLICIT }),
      text: { format: { type: 'json_schema', name: 'reply', strict: true, schema } },
      // Left out, OpenAI keeps the request and its pictures for 30 days or more.
      store: false,
    },
  }),

  readAnswer(json) {
    const { status, incomplete_details: incomplete, output } = Reply.parse(json);
    const parts = output.filter(isAnswer).flatMap(({ content }) => content);
    const refusal = parts.find((part) => part.refusal)?.refusal;
    if (refusal || incomplete?.reason === 'content_filter') throw new AiFailure('refusal', refusal);
    if (status !== 'completed') throw new AiFailure('cutShort');
    return parts.map(({ text }) => text).join('');
  },

  kindOfError({ type, code, message }) {
    if (NO_CREDIT.test(`${type} ${code}`)) return 'noCredit';
    if (code === 'model_not_found') return 'modelGone';
    if (/server_(error|is_overloaded)|rate_limit_exceeded|slow_down/.test(code)) return 'busy';
    const isAboutFile = /file|image/.test(code) || /\b(file|image)\b/i.test(message);
    return type === 'invalid_request_error' && isAboutFile ? 'fileUnusable' : null;
  },
};
