import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from './scripts/chromium.mjs';

const port = Number(process.env.E2E_PORT ?? 8766);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  // A stalled machine can outlast any timeout. A test that needs its retry is reported as flaky.
  retries: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // Only the offline tests need the service worker, which would fetch the whole app for each.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumOnPath() },
  },
  webServer: {
    command: 'node bin/helper-ledger.mjs',
    env: { PORT: String(port), BROWSER: 'none' },
    port,
  },
});
