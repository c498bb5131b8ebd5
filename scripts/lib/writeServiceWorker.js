import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Adds a service worker that holds every file of the web build in `folder`, and nothing else: it has
 * no rule for any other address, so no reply of a provider's or an archive's is ever cached by it.
 */
export async function writeServiceWorker(folder) {
  const { count, size, warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox would otherwise skip assets/node_modules, which has the fonts and SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    // A name with a checksum may be taken from the browser's cache, so the register is fetched once.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'service-worker.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return { count, size };
}
