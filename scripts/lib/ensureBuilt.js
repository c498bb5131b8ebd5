import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fromRoot } from './paths.js';
import { run } from './run.js';

// The pipeline folds text and measures geometry with the app's own code.
const CODE_FOLDERS = ['pipeline', 'src/data', 'src/utils', 'src/services/register'];

const md5 = (content) => createHash('md5').update(content).digest('hex');

function fingerprint(sourceDir) {
  const files = [sourceDir, ...CODE_FOLDERS.map((folder) => fromRoot(folder))].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
  );
  return md5(files.map((file) => `${file} ${statSync(file).mtimeMs}`).join('\n'));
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
