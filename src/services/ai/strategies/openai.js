import { z } from 'zod';
import { AiFailure } from '../AiFailure.js';

const ModelList = z.object({ data: z.array(z.object({ id: z.string(), created: z.number() })) });
const ContentPart = z.object({ text: z.string().optional(), refusal: z.string().optional() });
const Reply = z.object({
  status: z.string(),
  incomplete_details: z.object({ reason: z.string().nullish() }).nullish(),
  output: z.array(z.object({ type: z.string(), content: z.array(ContentPart).nullish() })),
});

// The list says nothing of what a model can do, so its name has to.
const GENERAL_MODEL = /^(gpt-(4o|4\.\d|[5-9]|\d\d)|o[1-9])/;
const SPECIAL_PURPOSE = /audio|realtime|transcribe|tts|search|image|codex|^o[13]-mini/;
const DATED_COPY = /-\d{4}-\d\d-\d\d$/;
const canDoTheTasks = ({ id }) =>
  GENERAL_MODEL.test(id) && !SPECIAL_PURPOSE.test(id) && !DATED_COPY.test(id);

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
      max_output_tokens: maxOutputTokens,
      instructions: system,
      input: [{ role: 'user', content: parts.map((part) => INPUTS[part.type](part)) }],
      text: { format: { type: 'json_schema', name: 'reply', strict: true, schema } },
      // Left out, OpenAI keeps the request and its pictures for 30 days or more.
      store: false,
    },
  }),

  readAnswer(json) {
    const { status, incomplete_details: incomplete, output } = Reply.parse(json);
    const parts = output.flatMap(({ type, content }) => (type === 'message' ? content : []));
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
