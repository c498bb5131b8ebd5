import { run } from './lib/run.js';

run(process.execPath, ['scripts/expo.js', 'export', '--platform', 'web', ...process.argv.slice(2)]);

// Imported only now, since the step above is what installs the packages.
const { formatBytes } = await import('../src/utils/format.js');
const { writeServiceWorker } = await import('./lib/writeServiceWorker.js');
const { count, size } = await writeServiceWorker('dist');
console.log(`The service worker keeps ${count} files (${formatBytes(size)}) for use offline.`);
