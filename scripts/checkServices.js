// Tries each route to the archives and the Library for real, through the app's own code.
import { register } from 'node:module';

register('./checks/resolveOffDevice.js', import.meta.url);
// Imported only now, so that their own imports pass through the resolver.
const { ARCHIVE_CHECKS } = await import('./checks/archives.js');
const { GATHER_CHECKS } = await import('./checks/gather.js');
const { LIBRARY_CHECKS } = await import('./checks/library.js');

const checks = Object.entries({ ...ARCHIVE_CHECKS, ...GATHER_CHECKS, ...LIBRARY_CHECKS });
let failed = 0;
for (const [name, check] of checks) {
  try {
    console.log(`ok      ${name}: ${await check()}`);
  } catch (error) {
    failed += 1;
    console.log(`FAILED  ${name}: ${error.message}${error.kind ? ` (${error.kind})` : ''}`);
  }
}
console.log(`\n${checks.length - failed} of ${checks.length} checks passed.`);
process.exitCode = failed > 0 ? 1 : 0;
