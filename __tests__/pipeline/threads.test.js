import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildFolder, makeFolder, makeSource } from './sources.js';

const buildByCommand = (from, out) =>
  spawnSync(process.execPath, ['pipeline/cli.js', 'build', '--from', from, '--out', out], {
    encoding: 'utf8',
  });

test('the command, which uses threads, writes the same register as one thread does', async () => {
  const [dir, out] = [makeSource({}), join(makeFolder(), 'register.db')];
  expect(buildByCommand(dir, out).stdout).toContain('1 place in 1 state');
  expect(readFileSync(out).equals(readFileSync((await buildFolder(dir)).file))).toBe(true);
});

test.each([
  ['bad input', { rows: [{ 'Restricted Address': 'maybe' }] }, 'register.db', 'neither yes nor no'],
  ['a failed system call', {}, 'listed.csv/register.db', 'ENOTDIR'],
])('%s in a thread is one line of error', (name, source, out, cause) => {
  const dir = makeSource(source);
  const { status, stderr } = buildByCommand(dir, join(dir, out));
  expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(cause)]]);
});
