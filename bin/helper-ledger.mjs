#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import open from 'open';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const HELP = `Usage: helper-ledger [--help] [--version]

Serves Helper Ledger at http://${HOST}:8765 and opens it in a browser.
The records stay in that browser, which keeps each port's apart.

Environment:
  PORT          Serve at another port
  BROWSER=none  Open no browser`;

const inPackage = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  const options = {
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
  };
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    return fail(`${error.message}\n\n${HELP}`);
  }
}

/** A file with a hash in its name never changes. The others must be asked for each time. */
const setHeaders = (response, path) =>
  response.setHeader(
    'Cache-Control',
    /^\/(_expo|assets)\//.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
  );

function serve() {
  const { PORT, BROWSER } = process.env;
  const port = Number(PORT || 8765);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    fail(`PORT must be a number from 1 to 65535, not "${PORT}".`);
  }
  if (!existsSync(inPackage('dist/index.html'))) fail('The app is not built. Run "npm start".');

  const address = `http://${HOST}:${port}`;
  createServer(sirv(inPackage('dist'), { single: true, etag: true, setHeaders }))
    .on('error', (error) =>
      fail(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is already in use. Stop what is using it: at another port the browser would show an empty ledger.`
          : error.message,
      ),
    )
    .listen(port, HOST, () => {
      console.log(`Helper Ledger is at ${address}`);
      if (BROWSER === 'none') return;
      open(address).catch(() => console.log('No browser could be opened. Open that address.'));
    });
}

const { help, version } = readOptions();
if (help) console.log(HELP);
else if (version) console.log(JSON.parse(readFileSync(inPackage('package.json'), 'utf8')).version);
else serve();
