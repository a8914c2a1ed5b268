// Retakes the pictures in docs/screenshots by using the built app.
import { createServer } from 'node:http';
import { chromium, expect } from '@playwright/test';
import sirv from 'sirv';
import { button, choose, markDay, openTab, tap } from '../e2e/support/app';
import { advanceOf, openHousehold } from '../e2e/support/household';
import { chromiumOnPath } from './chromium.mjs';

const server = createServer(sirv('dist', { single: true }));
await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
const browser = await chromium.launch({ executablePath: chromiumOnPath() });
const page = await browser.newPage({
  baseURL: `http://127.0.0.1:${server.address().port}`,
  viewport: { width: 360, height: 740 },
  deviceScaleFactor: 2,
  locale: 'en-IN',
  timezoneId: 'Asia/Kolkata',
  serviceWorkers: 'block',
});

async function shoot(name, sign) {
  await expect(sign).toBeVisible();
  // Long enough for a toast to go.
  await page.clock.runFor(20_000);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function settle(name) {
  await tap(page, `Settle with ${name}`);
  await tap(page, /^Record/);
  await expect(page.getByTestId('toast')).toContainText('recorded');
}

try {
  await openHousehold(page, '2026-07-03T09:00:00', {
    ids: ['cook', 'cleaner'],
    payments: [advanceOf(4000_00, 1000_00)],
  });
  await tap(page, /^Catch up/);
  await tap(page, 'The rest came');
  await settle('Cleaner');
  await page.goto('/helpers/cook/calendar?month=2026-06');
  await markDay(page, '4 June', 'Evening: Cancelled');
  await markDay(page, '10 June', 'All day: Absent');
  await markDay(page, '13 June', 'All day: Paid leave');
  await shoot('calendar', button(page, /^13 June, morning, paid leave/));
  await openTab(page, 'Salary');
  await shoot('salary', page.getByTestId('amount-balance'));

  await page.goto('/');
  await tap(page, 'Not now');
  await page.getByTestId('shift-cook-AM').click();
  await shoot('home', page.getByTestId('toast'));
  await tap(page, 'Settle with Cook');
  await choose(page, '₹4,800');
  await shoot('settle', button(page, /^Record ₹4,800/));
  await tap(page, /^Record/);
  await tap(page, 'Slip for Cook');
  await tap(page, /^Language/);
  await choose(page, 'मराठी');
  await shoot('slip', page.getByText('उचल बाकी'));
} finally {
  await browser.close();
  server.close();
}
