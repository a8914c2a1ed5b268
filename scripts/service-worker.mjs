import { generateSW } from 'workbox-build';

/** Writes the service worker that keeps every file of a built site for use offline. */
export async function writeServiceWorker(site) {
  const { warnings } = await generateSW({
    swDest: `${site}/service-worker.js`,
    globDirectory: site,
    globPatterns: ['**/*'],
    // This replaces the default, which leaves out node_modules, where Expo keeps SQLite itself.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns of a file that it leaves out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
