import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';
import { writeServiceWorker } from '../scripts/service-worker.mjs';
import { addHelper, amount, button, openAt, openTab, tap, type } from './support/app';
import { saveBackup } from './support/backup';
import { advanceAndOverpayment, csvWithMarathiNotes, twoUnpaidShifts } from './support/checks';
import { COOK, openRestored } from './support/files';

// Each test has a static host of its own, which it may stop or give a new release.
const test = base.extend({
  serviceWorkers: 'allow',
  host: async ({ playwright: _ }, provide, testInfo) => {
    const site = testInfo.outputPath('site');
    cpSync('dist', site, { recursive: true });
    const server = createServer(sirv(site, { single: true, dev: true }));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    const stop = () => server.close().closeAllConnections();
    await provide({ site, stop, origin: `http://127.0.0.1:${server.address().port}` });
    stop();
  },
  baseURL: ({ host }, provide) => provide(host.origin),
});

const isServedOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.describe('after one visit, with the host stopped and the network off', () => {
  let foreign;
  test.beforeEach(async ({ context, page, host }) => {
    foreign = [];
    // The page's content security policy would refuse such a request before it was made.
    context.on('console', (message) => {
      if (/Content.Security.Policy/.test(message.text())) foreign.push(message.text());
    });
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== host.origin && protocol !== 'data:') foreign.push(request.url());
    });
    await page.goto('/');
    await isServedOffline(page);
    host.stop();
    await context.setOffline(true);
  });
  test.afterEach('the app asks nothing of any other origin', () => expect(foreign).toEqual([]));

  for (const [number, check] of Object.entries({
    2: twoUnpaidShifts,
    7: advanceAndOverpayment,
    8: csvWithMarathiNotes,
  })) {
    test(`acceptance check 12: check ${number} passes`, ({ page }) => check(page));
  }

  test('every route loads', async ({ page }) => {
    test.slow();
    await openRestored(page, '/');
    const tabs = ['calendar', 'table', 'salary', 'payments', 'extras'];
    const paths = readdirSync('src/app', { recursive: true })
      .filter((file) => /^[^_+].*\.tsx$/.test(file))
      .map((file) => file.replace(/(index)?\.tsx$/, '').replace('[id]', COOK))
      .flatMap((path) =>
        path.endsWith('[tab]') ? tabs.map((tab) => path.replace('[tab]', tab)) : path,
      );
    expect(paths.length).toBeGreaterThan(20);
    for (const path of paths) {
      await page.goto(`/${path}?month=2026-06&date=2026-06-07&shift=AM`);
      await expect(page.getByRole('heading').first(), path).toBeVisible();
      await expect(button(page, 'Try again'), path).toHaveCount(0);
    }
  });

  test('the PDF, the slip, a backup and another language all work', async ({ page }) => {
    await page.addInitScript(() => {
      window.print = () => (window.top.printed = document.body.innerText);
    });
    await openRestored(page, `/reports?helper=${COOK}&month=2026-06`);
    await page.getByTestId('export-pdf').click();
    await expect.poll(() => page.evaluate(() => window.printed)).toContain('June 2026');

    await tap(page, 'Share slip');
    const downloading = page.waitForEvent('download');
    await page.getByTestId('slip-share').click();
    expect((await downloading).suggestedFilename()).toMatch(/\.png$/);

    await page.goto('/settings');
    expect(JSON.parse(await saveBackup(page)).helpers).toHaveLength(2);
    await page.getByRole('radio', { name: 'मराठी' }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'mr');
  });
});

test('a new release waits for a form, then takes over with the records intact', async ({
  page,
  host,
}) => {
  await openAt(page, '2026-06-30T09:00:00');
  await addHelper(page);
  await isServedOffline(page);
  await openTab(page, 'Salary');
  await tap(page, 'Record payment');
  await type(page, 'Amount', '4000');

  const index = `${host.site}/index.html`;
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body data-release="next"'));
  await writeServiceWorker(host.site);
  const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
  await registration.evaluate((own) => own.update());
  await expect.poll(() => registration.evaluate((own) => own.waiting?.state)).toBe('installed');

  await tap(page, 'Save');
  await expect(amount(page, 'balance')).toHaveText('₹2,000.00');
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  await expect(page).toHaveURL(/\/salary/);
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(amount(page, 'balance')).toHaveText('₹2,000.00');
});

test('the browser finds the app installable', async ({ playwright, launchOptions, host }, info) => {
  // A private window, which is what other tests get, installs nothing.
  const context = await playwright.chromium.launchPersistentContext(
    info.outputPath('profile'),
    launchOptions,
  );
  const page = await context.newPage();
  await page.goto(host.origin);
  await isServedOffline(page);
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  expect((await browser.send('Page.getAppManifest')).errors).toEqual([]);
  await context.close();
});
