import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fromRoot } from './paths.js';
import { run } from './run.js';

const RELATIVE_IMPORT = /(?:from |import\(?|require\()\s*'(\.[^']+\.c?js)'/g;

const md5 = (content) => createHash('md5').update(content).digest('hex');

/** A file's code and that of every file it imports, by path. */
export function codeFrom(file, found = new Map()) {
  if (found.has(file)) return found;
  found.set(file, readFileSync(file, 'utf8'));
  for (const [, imported] of found.get(file).matchAll(RELATIVE_IMPORT)) {
    codeFrom(join(dirname(file), imported), found);
  }
  return found;
}

/** Changes with the source folder or with the code that the build runs, and with nothing else. */
function fingerprint(sourceDir) {
  const sources = readdirSync(sourceDir, { recursive: true })
    .map((name) => join(sourceDir, name))
    .map((file) => `${file} ${statSync(file).mtimeMs}`);
  return md5([...sources, ...codeFrom(fromRoot('pipeline/buildRegister.js')).values()].join('\n'));
}

/** Builds `outFile` if it is missing or stale, and writes the manifest that the app checks it by. */
export function ensureBuilt(sourceDir, outFile) {
  const manifestFile = join(dirname(outFile), 'manifest.json');
  const inputs = existsSync(sourceDir) && fingerprint(sourceDir);
  // The database may have been built over by hand, and the app refuses one unlike its manifest.
  const manifestOfFile = () => {
    const content = readFileSync(outFile);
    return JSON.stringify({ md5: md5(content), bytes: content.length, inputs });
  };
  const isBuilt = existsSync(outFile) && existsSync(manifestFile);
  if (isBuilt && readFileSync(manifestFile, 'utf8') === manifestOfFile()) return;

  run(process.execPath, [
    fromRoot('pipeline/cli.js'),
    'build',
    '--from',
    sourceDir,
    '--out',
    outFile,
  ]);
  writeFileSync(manifestFile, manifestOfFile());
}
