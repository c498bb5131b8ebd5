import { createInterface } from 'node:readline/promises';
import { describeRegister } from '../src/services/register/about.js';
import { chooseSource } from './lib/chooseSource.js';
import { ensureBuilt } from './lib/ensureBuilt.js';
import { ensureInstalled } from './lib/ensureInstalled.js';
import { BUNDLED_REGISTER, DOWNLOADED_SOURCE, SAMPLE_SOURCE, sharedPath } from './lib/paths.js';
import { tryToRun } from './lib/run.js';

const isCloudBuild = process.env.EAS_BUILD === 'true';
const isStoreBuild = process.env.EAS_BUILD_PROFILE === 'production';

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
  const isWanted = isCloudBuild || (await userWantsDownload());
  return (
    isWanted &&
    tryToRun(process.execPath, ['pipeline/cli.js', 'download', '--to', DOWNLOADED_SOURCE])
  );
}

/** Only the build can tell that a download's files were not changed afterwards. */
async function refuseUnlessOfficial() {
  const { openRegisterFile } = await import('../pipeline/openRegisterFile.js');
  if (!describeRegister(openRegisterFile(BUNDLED_REGISTER)).official) {
    throw new Error('A store build needs the official download unchanged. Download it again.');
  }
}

ensureInstalled();
try {
  const { folder, description } = await chooseSource({
    folders: {
      named: process.env.REGISTER_SOURCE,
      downloaded: DOWNLOADED_SOURCE,
      shared: sharedPath('register'),
      sample: SAMPLE_SOURCE,
    },
    download,
    isStoreBuild,
  });
  console.log(`Register source: ${description} (${folder})`);
  ensureBuilt(folder, BUNDLED_REGISTER);
  if (isStoreBuild) await refuseUnlessOfficial();
} catch (error) {
  console.error(`Error: ${error.message}`);
  process.exitCode = 1;
}
