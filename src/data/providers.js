/**
 * The AI providers on offer. `pdfLimits.maxBytes` is the file's own size: base64 adds a third, and
 * the rest of the request needs room too.
 */
export const PROVIDERS = {
  anthropic: {
    name: 'Anthropic',
    defaultModel: 'claude-sonnet-5-6',
    keyPage: 'https://platform.claude.com/settings/keys',
    keyPattern: /^sk-ant-/,
    pdfLimits: { maxBytes: 22_000_000, maxPages: 100 },
  },
  openai: {
    name: 'OpenAI',
    defaultModel: 'gpt-6.2-sol',
    keyPage: 'https://platform.openai.com/api-keys',
    keyPattern: /^sk-(?!ant-)/,
    pdfLimits: { maxBytes: 35_000_000, maxPages: 100 },
  },
  gemini: {
    name: 'Google Gemini',
    shortName: 'Gemini',
    defaultModel: 'gemini-flash-latest',
    keyPage: 'https://aistudio.google.com/apikey',
    keyPattern: /^(AIza|AQ\.)/,
    pdfLimits: { maxBytes: 35_000_000, maxPages: 1000 },
  },
};

export const PROVIDER_IDS = Object.keys(PROVIDERS);
