import { createInterface } from 'node:readline/promises';
import { chooseSource } from './lib/chooseSource.js';
import { ensureBuilt } from './lib/ensureBuilt.js';
import { ensureInstalled } from './lib/ensureInstalled.js';
import { BUNDLED_REGISTER, DOWNLOADED_SOURCE, SAMPLE_SOURCE, sharedPath } from './lib/paths.js';
import { tryToRun } from './lib/run.js';

const { EAS_BUILD, EAS_BUILD_PROFILE, REGISTER_SOURCE } = process.env;

async function userWantsDownload() {
  if (!process.stdin.isTTY || !process.stdout.isTTY) return false;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question(
    'Download the official register from the National Park Service? [y/N] ',
  );
  terminal.close();
  return /^y/i.test(answer.trim());
}

async function download() {
  const isWanted = EAS_BUILD === 'true' || (await userWantsDownload());
  return (
    isWanted &&
    tryToRun(process.execPath, ['pipeline/cli.js', 'download', '--to', DOWNLOADED_SOURCE])
  );
}

ensureInstalled();
try {
  const { folder, description } = await chooseSource({
    folders: {
      named: REGISTER_SOURCE,
      downloaded: DOWNLOADED_SOURCE,
      shared: sharedPath('register'),
      sample: SAMPLE_SOURCE,
    },
    download,
    isStoreBuild: EAS_BUILD_PROFILE === 'production',
  });
  console.log(`Register source: ${description} (${folder})`);
  ensureBuilt(folder, BUNDLED_REGISTER);
} catch (error) {
  console.error(`Error: ${error.message}`);
  process.exitCode = 1;
}
