import { PROVIDERS } from '../../data/providers.js';
import { callProvider } from './callProvider.js';
import { anthropic } from './strategies/anthropic.js';
import { gemini } from './strategies/gemini.js';
import { openai } from './strategies/openai.js';
import { compareTask } from './tasks/compareTask.js';
import { guideTask } from './tasks/guideTask.js';
import { identifyTask } from './tasks/identifyTask.js';
import { readingTask } from './tasks/readingTask.js';

const STRATEGIES = { anthropic, openai, gemini };

// A reasoning model thinks, silently and for minutes, out of the same allowance as its answer.
const THINKING_TOKENS = 16_000;
const GUIDE_TIMEOUT_MS = 10 * 60_000;
const CAMERA_TIMEOUT_MS = 4 * 60_000;

/**
 * The one way to a provider. Each call makes one request, and rejects with an AiFailure.
 * `onKeyTested('ok' | 'invalid')` hears whatever a call shows about the key.
 * `guardWait(work)` runs each paid request.
 *
 * A task is `{ system, parts, schema, maxOutputTokens, check }`: see docs/providers.md.
 */
export function createAiClient({
  provider,
  key,
  model,
  onKeyTested,
  guardWait = (work) => work(),
}) {
  const strategy = STRATEGIES[provider];

  async function call(options) {
    try {
      const result = await callProvider({ strategy, key }, options);
      await onKeyTested?.('ok');
      return result;
    } catch (failure) {
      if (failure.kind === 'keyRefused') await onKeyTested?.('invalid');
      throw failure;
    }
  }

  function run(task, options) {
    const maxOutputTokens = task.maxOutputTokens + THINKING_TOKENS;
    const request = {
      ...options,
      ...strategy.taskRequest({ ...task, maxOutputTokens }, model),
      read: (json) => ({ ...task.check(JSON.parse(strategy.readAnswer(json))), provider, model }),
    };
    return guardWait(() => call(request));
  }

  return {
    provider,
    model,
    pdfLimits: PROVIDERS[provider].pdfLimits,

    /** The `{ id, name }` of each model fit for the tasks. It is free, so it is also the key test. */
    listModels: ({ signal } = {}) =>
      call({ path: strategy.modelsPath, read: strategy.readModels, signal }),

    generateGuide: (place, photos, view, { signal, ...options } = {}) =>
      run(guideTask(place, photos, view, options), { signal, timeoutMs: GUIDE_TIMEOUT_MS }),

    checkGuide: (place, report, { signal } = {}) =>
      run(readingTask(place, report), { signal, timeoutMs: GUIDE_TIMEOUT_MS }),

    compare: (photo, frame, { signal } = {}) =>
      run(compareTask(photo, frame), { signal, timeoutMs: CAMERA_TIMEOUT_MS }),

    identify: (frame, candidates, { signal } = {}) =>
      run(identifyTask(frame, candidates), { signal, timeoutMs: CAMERA_TIMEOUT_MS }),
  };
}
