import { expo } from './expo.mjs';
import { writeServiceWorker } from './service-worker.mjs';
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
  'scripts/service-worker.mjs',
];

await whenChanged('dist/.build-stamp', INPUTS, async () => {
  expo(['export', '--platform', 'web']);
  await writeServiceWorker('dist');
});
