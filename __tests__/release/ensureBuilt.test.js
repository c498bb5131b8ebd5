import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codeFrom } from '../../pipeline/codeFrom.js';
import { groundFileOf } from '../../pipeline/basemap/groundFile.js';
import { ensureBuilt } from '../../scripts/lib/ensureBuilt.js';
import { SAMPLE_SOURCE } from '../../scripts/lib/paths.js';
import { run } from '../../scripts/lib/run.js';

jest.mock('../../scripts/lib/run.js');

test('builds once, and again when the database is not the one in its manifest', () => {
  const dir = mkdtempSync(join(tmpdir(), 'built-'));
  const file = join(dir, 'register.db');
  run.mockImplementation(() =>
    [file, groundFileOf(file)].forEach((each) => writeFileSync(each, 'built')),
  );
  ensureBuilt(SAMPLE_SOURCE, file);
  ensureBuilt(SAMPLE_SOURCE, file);
  expect(run).toHaveBeenCalledTimes(1);

  writeFileSync(file, 'other');
  ensureBuilt(SAMPLE_SOURCE, file);
  expect(readFileSync(file, 'utf8')).toBe('built');

  rmSync(groundFileOf(file));
  ensureBuilt(SAMPLE_SOURCE, file);
  expect(run).toHaveBeenCalledTimes(3);
  rmSync(dir, { recursive: true });
});

test('the register depends on the rules that its build imports, and on no prompt', () => {
  const files = [...codeFrom('pipeline/buildRegister.js').keys()];
  expect(files).toContain(join('src', 'utils', 'fold.js'));
  expect(files).not.toContain(join('src', 'domain', 'guide', 'guideBriefs.js'));
});
