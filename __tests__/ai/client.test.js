import { PROVIDER_HOSTS } from '../../src/data/hosts.js';
import { PROVIDER_IDS, PROVIDERS } from '../../src/data/providers.js';
import { guideTask } from '../../src/services/ai/tasks/guideTask.js';
import { startProviders, VALID_KEYS } from '../standIns/providers.js';
import { connect } from '../support/network.js';
import { clientOf, FRAME, LISTS, PHOTO, PLACE } from './fixtures.js';

const QUESTION = {
  section: 1,
  kind: 'question',
  sourceIds: ['R'],
  quotes: [],
  text: 'Who built it?',
};
const withoutCacheMark = ({ endsSharedPrefix, ...part }) => part;

let ai;
beforeEach(async () => {
  ai = await connect(startProviders());
});

describe.each(PROVIDER_IDS)('%s', (provider) => {
  const model = PROVIDERS[provider].defaultModel;

  test('carries a guide task whole, with room to think, and checks the answer', async () => {
    const options = { pdfBase64: 'JVBERi0xLjQ=' };
    const task = guideTask(PLACE, [], 'events', options);
    ai.answerWith({ claims: [QUESTION] });

    const report = await clientOf(provider).generateGuide(PLACE, [], 'events', options);

    expect(report).toMatchObject({ claims: [{ text: QUESTION.text }], provider, model });
    const [prompt] = ai.prompts;
    expect(prompt).toMatchObject({ provider, model, system: task.system, schema: task.schema });
    expect(prompt.parts.map(withoutCacheMark)).toEqual(task.parts.map(withoutCacheMark));
    expect(prompt.parts).toContainEqual(expect.objectContaining({ type: 'pdf' }));
    expect(prompt.maxOutputTokens).toBeGreaterThan(task.maxOutputTokens);
  });

  test('carries a second reading, and leaves the report its writer', async () => {
    const report = {
      claims: [{ kind: 'fact', text: 'It is a mill.', sourceIds: [], passageIds: ['R'] }],
      passages: [{ id: 'R', text: 'Name: Alder Mill' }],
      model: 'the-writer',
    };
    expect((await clientOf(provider).checkGuide(PLACE, report)).report).toMatchObject({
      claims: [{ isConfirmed: true }],
      model: 'the-writer',
    });
  });

  test('sends both pictures to compare, the old one first', async () => {
    ai.answerWith(LISTS);
    expect(await clientOf(provider).compare(PHOTO, FRAME)).toEqual({ ...LISTS, provider, model });
    expect(ai.prompts[0].parts.filter(({ type }) => type === 'image')).toEqual([
      { type: 'image', mediaType: 'image/png', base64: PHOTO.base64 },
      { type: 'image', ...FRAME },
    ]);
  });

  test('identifies a candidate', async () => {
    ai.answerWith({ matches: [{ refNumber: PLACE.refNumber, confidence: 0.9 }] });
    expect(await clientOf(provider).identify(FRAME, [PLACE])).toMatchObject({
      resultPlaceId: PLACE.refNumber,
    });
  });

  test('sends the key in one header, to its own host', async () => {
    ai.answerWith(LISTS);
    await clientOf(provider).listModels();
    await clientOf(provider).compare(PHOTO, FRAME);

    expect(ai.requests).toHaveLength(2);
    for (const { url, headers, body } of ai.requests) {
      expect(url.host).toBe(PROVIDER_HOSTS[provider]);
      expect(url.href + body).not.toContain(VALID_KEYS[provider]);
      expect(
        Object.values(headers).filter((one) => one.includes(VALID_KEYS[provider])),
      ).toHaveLength(1);
    }
  });

  test('is turned away by the stand-in when a request is malformed', async () => {
    const asDataUrl = { ...FRAME, base64: `data:image/jpeg;base64,${FRAME.base64}` };
    await expect(clientOf(provider).compare(PHOTO, asDataUrl)).rejects.toMatchObject({
      name: 'AiFailure',
    });
    expect(ai.requests).toHaveLength(1);
    expect(ai.prompts).toEqual([]);
  });
});

test.each([
  ['anthropic', ['claude-opus-5-6', 'claude-sonnet-5-6', 'claude-haiku-5-5']],
  ['openai', ['gpt-6.2-sol', 'gpt-6.1-terra', 'gpt-6-luna', 'gpt-4o']],
  ['gemini', ['gemini-flash-latest', 'gemini-3.8-flash', 'gemini-4-hydrogen']],
])('%s lists only the models that can do the tasks', async (provider, ids) => {
  const models = await clientOf(provider).listModels();
  expect(models.map(({ id }) => id)).toEqual(ids);
});

test.each(['anthropic', 'openai'])('%s is told where the shared part ends', async (provider) => {
  ai.answerWith({ claims: [QUESTION] });
  await clientOf(provider).generateGuide(PLACE, [], 'events');
  const { parts } = guideTask(PLACE, [], 'events');
  expect(parts.some(({ endsSharedPrefix }) => endsSharedPrefix)).toBe(true);
  expect(ai.prompts[0].parts).toEqual(parts);
});

test('OpenAI is told not to keep the request', async () => {
  ai.answerWith(LISTS);
  await clientOf('openai').compare(PHOTO, FRAME);
  expect(JSON.parse(ai.requests[0].body).store).toBe(false);
});

test('OpenAI is not paid to cache a request that will never be repeated', async () => {
  ai.answerWith(LISTS);
  await clientOf('openai').compare(PHOTO, FRAME);
  expect(JSON.parse(ai.requests[0].body).prompt_cache_options).toEqual({ mode: 'explicit' });
  expect(ai.requests[0].body).not.toContain('prompt_cache_breakpoint');
});

test('gpt-4o is asked for nothing that it cannot give', async () => {
  ai.answerWith({ claims: [QUESTION] });
  const report = await clientOf('openai', { model: 'gpt-4o' }).generateGuide(PLACE, [], 'events');
  expect(report.claims).toHaveLength(1);
});
