import { generateSW } from 'workbox-build';
import { expo } from './expo.mjs';
import { whenChanged } from './stamp.mjs';

const INPUTS = [
  'src',
  'public',
  'assets',
  'index.web.ts',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/build-web.mjs',
];

await whenChanged('dist/.build-stamp', INPUTS, async () => {
  expo(['export', '--platform', 'web']);
  const { warnings } = await generateSW({
    swDest: 'dist/service-worker.js',
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // Expo keeps a package's assets, such as SQLite itself, under its node_modules path.
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns of a file that it leaves out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
