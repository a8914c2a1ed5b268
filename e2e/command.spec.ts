import { execSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

const run = (args, env = {}) =>
  spawnSync(process.execPath, ['bin/helper-ledger.mjs', ...args], {
    encoding: 'utf8',
    env: { ...process.env, BROWSER: 'none', ...env },
    timeout: 30_000,
  });

const failure = (cause) => ({ status: 1, stderr: expect.stringContaining(cause) });

test('the command gives its help and its version, and names an unknown option', () => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  expect(run(['--version'])).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(run(['--help'])).toMatchObject({ status: 0, stdout: expect.stringContaining('PORT') });
  expect(run(['--colour'])).toMatchObject(failure('--colour'));
});

test('the command stops at a port that is taken, or that is no port', ({ baseURL }) => {
  const { port } = new URL(baseURL);
  expect(run([], { PORT: port })).toMatchObject(failure(`Port ${port} is already in use`));
  expect(run([], { PORT: 'eighty' })).toMatchObject(failure('not "eighty"'));
});

test('the package holds every file of the built app', () => {
  const [{ files }] = JSON.parse(execSync('npm pack --dry-run --json --ignore-scripts'));
  const built = readdirSync('dist', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => `${parentPath}/${name}`);
  expect(built).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(files.map(({ path }) => path)).toEqual(expect.arrayContaining(built));
});
