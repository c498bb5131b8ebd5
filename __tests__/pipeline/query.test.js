import { spawnSync } from 'node:child_process';
import { Readable } from 'node:stream';
import { answerQueries } from '../../pipeline/answerQueries.js';
import { openRegisterFile } from '../../pipeline/openRegisterFile.js';
import { SAMPLE_REGISTER } from '../support/registerFiles.js';

test('answers a bad line with an error and goes on', async () => {
  const answers = [];
  const input = Readable.from(['oops\n\n"text"\n{"search":"brooklyn bridge"}\n']);
  const output = { write: (line) => answers.push(JSON.parse(line)) };
  expect(await answerQueries(SAMPLE_REGISTER, input, output)).toBe(false);
  expect(answers.map((answer) => 'error' in answer)).toEqual([true, true, false]);
  expect(answers[2].refNumbers[0]).toBe('66000523');
});

test.each([
  ['absent.db', 'is missing'],
  ['package.json', 'is not a register database'],
])('refuses %s', (file, message) => expect(() => openRegisterFile(file)).toThrow(message));

test.each([
  ['{"search":"alamo"}', 0, '66000808'],
  ['{}', 1, '"error"'],
])('with no JIT, the command given %s exits with %i', (input, status, printed) => {
  const args = ['--jitless', 'pipeline/cli.js', 'query', '--db', SAMPLE_REGISTER];
  const result = spawnSync(process.execPath, args, { input, encoding: 'utf8' });
  expect(result).toMatchObject({ status, stdout: expect.stringContaining(printed) });
});
