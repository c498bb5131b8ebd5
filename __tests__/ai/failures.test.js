import { inspect } from 'node:util';
import fc from 'fast-check';
import { MAY_BE_BILLED } from '../../src/data/aiFailures.js';
import { PROVIDER_IDS } from '../../src/data/providers.js';
import { redactKey } from '../../src/services/ai/redactKey.js';
import { startProviders, VALID_KEYS, VENDORS } from '../standIns/providers.js';
import { connect } from '../support/network.js';
import { clientOf, FRAME, LISTS, PHOTO } from './fixtures.js';

/** The stand-in's cases, under the kind of failure that each must become. */
const EXPECTED = {
  keyRefused:
    'keyRefused notAllowed corsNotAllowed addressNotAllowed unauthenticated regionNotServed',
  noCredit: 'noCredit billing spendLimit spendLimitAs429 balanceExhausted usageLimit',
  busy: 'busy overloaded slowDown failedMidway badGateway',
  offline: 'dropped redirect',
  modelGone: 'modelGone',
  fileUnusable: 'fileUnusable fileNotFetched fileUrlsDisabled tooLarge',
  rejected: 'rejected',
  refusal: 'refusal filtered recitation prohibited promptBlocked',
  cutShort: 'cutShort contextFull schemaNotKept continuation endedEarly',
  unparseable: 'unparseable notJson',
};
const COMMON_CASES = ['badGateway', 'dropped', 'redirect', 'unparseable', 'notJson'];
const kindFor = (name) =>
  Object.keys(EXPECTED).find((kind) => EXPECTED[kind].split(' ').includes(name));

const failureOf = (client, options) =>
  client.compare(PHOTO, FRAME, options).then(
    () => null,
    (failure) => failure,
  );

async function until(condition) {
  while (!condition()) await new Promise(setImmediate);
}

afterEach(() => jest.useRealTimers());

describe.each(PROVIDER_IDS)('%s', (provider) => {
  let ai;
  beforeEach(async () => {
    ai = await connect(startProviders());
  });

  test.each([...Object.keys(VENDORS[provider].cases), ...COMMON_CASES])(
    '%s becomes its kind after one request, with no trace of the key',
    async (name) => {
      const onKeyTested = jest.fn();
      ai.failWith(name);
      const failure = await failureOf(clientOf(provider, { onKeyTested }));

      expect(failure).toMatchObject({ name: 'AiFailure', kind: kindFor(name) });
      expect(ai.requests).toHaveLength(1);
      expect(onKeyTested.mock.calls).toEqual(failure.kind === 'keyRefused' ? [['invalid']] : []);
      expect(inspect(failure, { depth: null })).not.toContain(VALID_KEYS[provider].slice(-4));
    },
  );

  test('a wrong key is refused, with the reason', async () => {
    await expect(clientOf(provider, { key: 'made-up-0000' }).listModels()).rejects.toMatchObject({
      message: 'Key was refused',
      reason: expect.stringContaining('API key'),
    });
  });

  test('an unknown model is no longer offered', async () => {
    expect((await failureOf(clientOf(provider, { model: 'retired-1' }))).kind).toBe('modelGone');
  });

  test('JSON of the wrong shape is unparseable', async () => {
    ai.answerWith({ gone: 'the porch' });
    expect((await failureOf(clientOf(provider))).kind).toBe('unparseable');
  });

  test('a slow reply is waited for, silence times out, and the call can be made again', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    const settled = jest.fn();
    ai.failWith('timeout');
    const failing = failureOf(clientOf(provider)).finally(settled);
    await until(() => ai.requests.length > 0);

    await jest.advanceTimersByTimeAsync(3 * 60_000);
    expect(settled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await failing).toMatchObject({ kind: 'timeout', message: 'Needs a connection' });

    jest.useRealTimers();
    ai.answerWith(LISTS);
    expect(await failureOf(clientOf(provider))).toBeNull();
  });

  test('a cancelled call says that it may be billed, if it was sent', async () => {
    const controller = new AbortController();
    ai.hold();
    const failing = failureOf(clientOf(provider), { signal: controller.signal });
    await until(() => ai.requests.length > 0);
    controller.abort();
    expect(await failing).toMatchObject({ kind: 'cancelled', reason: MAY_BE_BILLED });
    expect(await failureOf(clientOf(provider), { signal: controller.signal })).toMatchObject({
      kind: 'cancelled',
      reason: null,
    });
  });
});

test('a provider that cannot be reached needs a connection', async () => {
  expect(await failureOf(clientOf('openai'))).toMatchObject({
    kind: 'offline',
    message: 'Needs a connection',
  });
});

describe('redacting', () => {
  test('keeps the rest of the reason', () => {
    const reason = 'Incorrect API key provided: sk-pr****wxyz. Find yours in your account.';
    expect(redactKey(reason, 'sk-proj-0123456789wxyz')).toBe(
      'Incorrect API key provided: [your key] Find yours in your account.',
    );
  });

  test('removes a key that is whole, cut or masked', () => {
    const echoes = (key) => [
      key,
      `'api_key:${key}'`,
      `${key.slice(0, 12)}…`,
      `${key.slice(0, 3)}...${key.slice(-4)}`,
      `${key.slice(0, 5)}******${key.slice(-2)}`,
    ];
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z0-9_-]{20,60}$/), (key) => {
        for (const echo of echoes(key)) {
          expect(redactKey(`bad ${echo} here`, key)).toBe('bad [your key] here');
        }
      }),
    );
  });
});
