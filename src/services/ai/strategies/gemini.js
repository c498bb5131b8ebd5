import { z } from 'zod';
import { AiFailure } from '../AiFailure.js';

const ModelList = z.object({
  models: z.array(
    z.object({
      name: z.string(),
      displayName: z.string().optional(),
      supportedGenerationMethods: z.array(z.string()).default([]),
    }),
  ),
});
const Part = z.object({ text: z.string().optional(), thought: z.boolean().optional() });
const Reply = z.object({
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
  candidates: z
    .array(
      z.object({
        finishReason: z.string(),
        content: z.object({ parts: z.array(Part).optional() }).optional(),
      }),
    )
    .optional(),
});

const SPECIAL_PURPOSE = /audio|tts|image|live|robotics|computer-use|transcribe/;
const canDoTheTasks = ({ name, supportedGenerationMethods: methods }) =>
  name.startsWith('models/gemini') &&
  methods.includes('generateContent') &&
  !SPECIAL_PURPOSE.test(name);

const CUT_SHORT = ['MAX_TOKENS', 'CONTINUATION'];

const PARTS = {
  text: ({ text }) => ({ text }),
  image: ({ mediaType, base64 }) => ({ inlineData: { mimeType: mediaType, data: base64 } }),
  pdf: ({ base64 }) => ({ inlineData: { mimeType: 'application/pdf', data: base64 } }),
};

const declined = (code) => new AiFailure('refusal', `Gemini gave the reason ${code}.`);

export const gemini = {
  provider: 'gemini',

  headers: (key) => ({ 'x-goog-api-key': key }),

  modelsPath: '/v1beta/models?pageSize=1000',

  readModels: (json) =>
    ModelList.parse(json)
      .models.filter(canDoTheTasks)
      .map(({ name, displayName }) => {
        const id = name.replace('models/', '');
        return { id, name: displayName ?? id };
      }),

  taskRequest: ({ system, parts, schema, maxOutputTokens }, model) => ({
    path: `/v1beta/models/${encodeURIComponent(model)}:generateContent`,
    body: {
      systemInstruction: { parts: [{ text: system }] },
      contents: [{ role: 'user', parts: parts.map((part) => PARTS[part.type](part)) }],
      generationConfig: {
        maxOutputTokens,
        responseMimeType: 'application/json',
        responseJsonSchema: schema,
      },
    },
  }),

  readAnswer(json) {
    const { promptFeedback, candidates } = Reply.parse(json);
    if (promptFeedback?.blockReason) throw declined(promptFeedback.blockReason);
    const [{ finishReason, content }] = candidates;
    if (CUT_SHORT.includes(finishReason)) throw new AiFailure('cutShort');
    if (finishReason !== 'STOP') throw declined(finishReason);
    return content.parts.flatMap(({ text, thought }) => (thought ? [] : [text])).join('');
  },

  kindOfError({ status, message, details = [] }) {
    const isBadKey = details.some(({ reason }) => reason?.startsWith('API_KEY_'));
    if (isBadKey || status === 'FAILED_PRECONDITION') return 'keyRefused';

    // A quota for the minute and one for the day have the same status and message.
    const quotas = details.flatMap(({ violations = [] }) => violations);
    const isOutForToday = quotas.some(({ quotaId }) => /PerDay/.test(quotaId));
    if (isOutForToday || /credits are depleted|spending cap/i.test(message)) return 'noCredit';

    const isAboutFile = /document has no pages|process input image|payload size/i.test(message);
    return isAboutFile ? 'fileUnusable' : null;
  },
};
