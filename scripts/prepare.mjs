// Builds the app for `npm pack` and for an install from git. `npm ci` runs this too, and needs none.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// Only npm's own report belongs on standard output, where a script may read the tarball's name.
const run = (command) => execSync(command, { stdio: ['ignore', 2, 2] });

if (process.env.npm_command !== 'ci') {
  if (!existsSync('node_modules/expo')) run('node scripts/install.mjs');
  // A fresh npm run finds the Node that was just installed.
  run('npm run -s build');
}
