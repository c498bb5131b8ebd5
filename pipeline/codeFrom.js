import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const RELATIVE_IMPORT = /(?:from |import\(?|require\()\s*'(\.[^']+\.c?js)'/g;

/** A file's code and that of every file it imports, by path. */
export function codeFrom(file, found = new Map()) {
  if (found.has(file)) return found;
  found.set(file, readFileSync(file, 'utf8'));
  for (const [, imported] of found.get(file).matchAll(RELATIVE_IMPORT)) {
    codeFrom(join(dirname(file), imported), found);
  }
  return found;
}
