import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseAllDocuments } from 'yaml';

const read = (...parts) => readFileSync(join(...parts), 'utf8');
const FLOWS = readdirSync('.maestro').filter((name) => /^\d\d-.*\.yml$/.test(name));
const { expo } = JSON.parse(read('app.json'));

const source = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => read('src', file))
  .join('\n');

// A testID is a literal, a choice of literals, or a template such as `place-row-${refNumber}`.
const TEST_IDS = source
  .match(/testID[=:].*/g)
  .flatMap((line) => [...line.matchAll(/["'`]([\w-]+)(\$\{)?/g)])
  .map(([, text, isTemplate]) => new RegExp(`^${text}${isTemplate ? '.+' : ''}$`));

const idsIn = (step) =>
  step && typeof step === 'object'
    ? Object.entries(step).flatMap(([key, value]) => (key === 'id' ? [value] : idsIn(value)))
    : [];

test('every acceptance check has a flow', () => {
  const checks = readdirSync('e2e/acceptance').map((name) => name.replace('.spec.js', '.yml'));
  expect(checks).toHaveLength(12);
  expect(FLOWS).toEqual(checks);
});

test.each(FLOWS)('%s parses, and names only testIDs that the app has', (name) => {
  const documents = parseAllDocuments(read('.maestro', name));
  expect(documents.flatMap(({ errors }) => errors)).toEqual([]);

  const [header, steps] = documents.map((document) => document.toJS());
  expect(header.appId).toBe(expo.android.package);
  expect(idsIn(steps)).not.toHaveLength(0);
  expect(idsIn(steps).filter((id) => !TEST_IDS.some((known) => known.test(id)))).toEqual([]);
});
