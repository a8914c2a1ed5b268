import { expo } from './expo.mjs';
import { whenChanged } from './stamp.mjs';

const INPUTS = [
  'src',
  'public',
  'assets',
  'index.ts',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'scripts/build-web.mjs',
];

await whenChanged('dist/.build-stamp', INPUTS, () => expo(['export', '--platform', 'web']));
