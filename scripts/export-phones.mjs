// Catches imports that only the web build accepts. Hermes's compiler doesn't ship for Arm Linux.
import { expo } from './expo.mjs';

const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  '.build/phones',
  // As in a release build, the debugging tables go to a map instead of the bundle.
  '--source-maps',
  ...bytecode,
]);
