import { PROVIDER_HOSTS } from '../../src/data/hosts.js';
import { sendJson, startStandIn } from '../support/standIn.js';
import { anthropic } from './providers/anthropic.js';
import { gemini } from './providers/gemini.js';
import { openai } from './providers/openai.js';

export const VENDORS = { anthropic, openai, gemini };

export const VALID_KEYS = {
  anthropic: 'sk-ant-api03-StandIn0a1B2c3D4e5F6g7H',
  openai: 'sk-proj-StandIn8i9J0k1L2m3N4o5P',
  gemini: 'AIzaStandIn6q7R8s9T0u1V2w3X',
};

/** A list is sent as a stream of events, and anything else as JSON. */
function sendReply(response, body, status = 200) {
  if (!Array.isArray(body)) return sendJson(response, body, status);
  response.writeHead(status, { 'content-type': 'text/event-stream' });
  body.forEach((event) =>
    response.write(`event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`),
  );
  return response.end();
}

/** Failures that look the same at every provider. Each vendor's own are in its `cases`. */
const COMMON_CASES = {
  timeout: () => {},
  unparseable: (response, vendor) => sendReply(response, vendor.answer('Certainly! Here is a')),
  notJson: (response) => response.writeHead(200).end('<html>Sign in to the Wi-Fi</html>'),
  badGateway: (response) => response.writeHead(502).end('<html>Bad gateway</html>'),
  dropped: (response) =>
    response.writeHead(200, { 'content-length': 1000 }).write('{"id":', () => response.destroy()),
  redirect: (response) => response.writeHead(307, { location: '/elsewhere.test/' }).end(),
};

const STATEMENT = /<statement number="(\d+)"[^>]*>([^<]*)/g;
const isSecondReading = (prompt) => Boolean(prompt?.schema.properties.verdicts);

/** A second reading's reply, in which `isSupported(text)` judges each statement. */
export const verdictsOn = ({ text }, isSupported = () => true) => ({
  verdicts: [...text.matchAll(STATEMENT)].map(([, number, statement]) => ({
    statement: Number(number),
    problem: '',
    supported: isSupported(statement),
  })),
});

/** The status and body with which a request is turned away, or else its prompt, if it has one. */
function admit(provider, request) {
  const vendor = VENDORS[provider];
  const key = vendor.keyOf(request);
  if (key !== VALID_KEYS[provider]) return { refusal: vendor.cases.keyRefused(key) };
  try {
    const prompt = vendor.readRequest(request);
    if (prompt && !vendor.modelIds.includes(prompt.model)) {
      return { refusal: vendor.cases.modelGone() };
    }
    return { prompt };
  } catch (error) {
    return { refusal: vendor.invalidRequest(error.message) };
  }
}

/**
 * Anthropic, OpenAI and Gemini, which refuse a wrong key, an unknown model and a malformed request.
 * - `answerWith(json | (prompt) => json)` and `failWith(caseName)` each hold until the next.
 * - A guide's second reading confirms everything, until `answerReadingsWith` or `failReadingsWith`.
 * - `hold()` keeps replies back until the function that it returns is called.
 * - `prompts` has each accepted `{ provider, model, system, parts, text, schema, maxOutputTokens }`.
 */
export async function startProviders() {
  const prompts = [];
  let script = { answer: {} };
  let readingScript = { answer: verdictsOn };
  let held = null;

  const standIn = await startStandIn(Object.values(PROVIDER_HOSTS), async (request, response) => {
    const provider = Object.keys(VENDORS).find((id) => PROVIDER_HOSTS[id] === request.url.host);
    if (!provider) return sendJson(response, {}, 404);
    const vendor = VENDORS[provider];
    const send = ([status, body]) => sendReply(response, body, status);

    const { refusal, prompt } = admit(provider, request);
    if (prompt) {
      const texts = prompt.parts.flatMap(({ text }) => text ?? []);
      prompts.push(Object.assign(prompt, { provider, text: texts.join('\n') }));
    }
    await held;
    if (refusal) return send(refusal);

    const { answer, failure } = isSecondReading(prompt) ? readingScript : script;
    if (failure in COMMON_CASES) return COMMON_CASES[failure](response, vendor);
    if (failure) return send(vendor.cases[failure](VALID_KEYS[provider]));
    if (!prompt) return send([200, vendor.modelList]);
    const json = typeof answer === 'function' ? await answer(prompt) : answer;
    return send([200, vendor.answer(JSON.stringify(json))]);
  });

  return {
    ...standIn,
    prompts,
    answerWith: (answer) => void (script = { answer }),
    failWith: (failure) => void (script = { failure }),
    answerReadingsWith: (answer) => void (readingScript = { answer }),
    failReadingsWith: (failure) => void (readingScript = { failure }),
    hold() {
      let release;
      held = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}
