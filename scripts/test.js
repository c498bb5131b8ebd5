import { ensureBrowser } from './lib/ensureBrowser.js';
import { ensureInstalled } from './lib/ensureInstalled.js';
import { TEST_SOURCE } from './lib/paths.js';
import { run } from './lib/run.js';

ensureInstalled();
ensureBrowser();
run('npm', ['run', 'lint']);
run('npx', ['jest', '--ci', '--coverage']);
run('npm', ['run', 'build:web'], { env: { REGISTER_SOURCE: TEST_SOURCE } });
run('npx', ['playwright', 'test']);
