import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { codeFrom } from '../../pipeline/codeFrom.js';
import { groundFileOf } from '../../pipeline/basemap/groundFile.js';
import { fromRoot } from './paths.js';
import { run } from './run.js';

const md5 = (content) => createHash('md5').update(content).digest('hex');

function describeFile(file) {
  const content = readFileSync(file);
  return { md5: md5(content), bytes: content.length };
}

/** Changes with the source folder or with the code that the build runs, and with nothing else. */
function fingerprint(sourceDir) {
  const sources = readdirSync(sourceDir, { recursive: true })
    .map((name) => join(sourceDir, name))
    .map((file) => `${file} ${statSync(file).mtimeMs}`);
  return md5([...sources, ...codeFrom(fromRoot('pipeline/buildRegister.js')).values()].join('\n'));
}

/** Builds `outFile` and its ground if missing or stale, and the manifest that the app checks them by. */
export function ensureBuilt(sourceDir, outFile) {
  const manifestFile = join(dirname(outFile), 'manifest.json');
  const inputs = existsSync(sourceDir) && fingerprint(sourceDir);
  const groundFile = groundFileOf(outFile);
  // A database may have been built over by hand, and the app refuses one unlike its manifest.
  const manifestOfFiles = () =>
    JSON.stringify({ register: describeFile(outFile), ground: describeFile(groundFile), inputs });
  const isBuilt = [outFile, groundFile, manifestFile].every(existsSync);
  if (isBuilt && readFileSync(manifestFile, 'utf8') === manifestOfFiles()) return;

  run(process.execPath, [
    fromRoot('pipeline/cli.js'),
    'build',
    '--from',
    sourceDir,
    '--out',
    outFile,
  ]);
  writeFileSync(manifestFile, manifestOfFiles());
}
