import { parseKey } from '../../src/services/settings/parseKey.js';

test.each([
  ' sk-ant-a1_B ',
  'sk-ant-a1_B\r\n',
  '"sk-ant-a1_B"',
  '“sk-ant-a1_B”',
  '\ufeffsk-ant-a1_B\u200b',
])('what pasting brings along is trimmed from %j', (typed) =>
  expect(parseKey('anthropic', typed)).toBe('sk-ant-a1_B'),
);

test('a key of a form not seen before is accepted', () => {
  expect(parseKey('gemini', 'new.form/of+key=')).toBe('new.form/of+key=');
});

test.each([
  ['anthropic', '  ', 'Paste your key first'],
  ['anthropic', 'sk-ant-a1\nb2', 'no spaces'],
  ['anthropic', 'sk-ant-a1…b2', 'no spaces'],
  ['anthropic', 'sk—ant-a1', 'no spaces'],
  ['anthropic', 'x'.repeat(5000), 'too long'],
  ['anthropic', 'sk-proj-a1', 'key from OpenAI'],
  ['openai', 'sk-ant-a1', 'key from Anthropic'],
  ['openai', 'AIzaA1', 'key from Google Gemini'],
])('case %#: %s refuses a key that cannot be right', (provider, typed, message) => {
  expect(() => parseKey(provider, typed)).toThrow(message);
});
