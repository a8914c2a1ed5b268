#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const port = Number(process.env.PORT || 8765);
const site = fileURLToPath(new URL('../dist', import.meta.url));

createServer(sirv(site, { single: true, etag: true }))
  .on('error', (error) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it: at another port the browser would show an empty ledger.`
        : error.message,
    );
    process.exit(1);
  })
  .listen(port, HOST, () => console.log(`Helper Ledger is at http://${HOST}:${port}`));
