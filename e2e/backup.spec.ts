import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { largeBackup } from '../test/large-backup';
import { button, openAt, tap } from './support/app';
import { pickFile, restoreFile, saveBackup } from './support/backup';

const NOW = '2026-12-01T09:00:00';
const FULL = 'formats/backup-1.json';
const HOUSEHOLD = 'backups/good/household.json';

const recordsIn = (text) => ({ ...JSON.parse(text), exportedAt: null });
const recordsOn = async (page) => recordsIn(await saveBackup(page));

async function openWith(page, file) {
  await openAt(page, NOW, '/settings');
  await restoreFile(page, file);
  return recordsOn(page);
}

test('acceptance check 9: a backup restores on a cleared app, record for record', async ({
  page,
  browser,
}) => {
  await openAt(page, NOW, '/settings');
  await restoreFile(page, HOUSEHOLD);
  const backup = await saveBackup(page);
  await expect(page.getByText(/^Last backup: 1 December 2026/)).toBeVisible();

  const cleared = await (await browser.newContext()).newPage();
  await cleared.goto('/');
  await pickFile(cleared, backup, button(cleared, 'Restore from a backup'));
  await expect(cleared.getByTestId('restore-summary')).toContainText('2 helpers');
  expect((await new AxeBuilder({ page: cleared }).analyze()).violations).toEqual([]);
  await tap(cleared, 'Replace all data');
  await expect(button(cleared, /^Cook/).first()).toBeVisible();
  await tap(cleared, 'Settings');
  expect(await recordsOn(cleared)).toEqual(recordsIn(backup));
  await cleared.context().close();
});

test('acceptance check 10: a missing helper, like every bad file, is refused with the data unchanged', async ({
  page,
}) => {
  const before = await openWith(page, FULL);
  const reasons = {
    'advance-over-allocated.json': /Advance deductions, record \d+ \(Cook, .*more than is left/,
    'attendance-export.csv': /not a JSON backup/,
    'cut-short.json': /cut short/,
    'finalised-without-snapshot.json': /doesn’t match its finalised figures/,
    'fraction-of-a-paisa.json': /“amountPaise”/,
    'impossible-date.json': /“date”/,
    'missing-helper.json': /record \d+.*“helperId” points to a record that is missing/,
    'newer-version.json': /version 99/,
    'other-format.json': /not a Helper Ledger backup/,
    'shift-marked-twice.json': /Attendance, record 12 .*repeats/,
    'unknown-status.json': /“status”/,
  };
  for (const file of readdirSync('test/fixtures/backups/bad')) {
    await pickFile(page, `backups/bad/${file}`);
    await expect(page.getByTestId('restore-error')).toContainText(reasons[file]);
  }
  expect(await recordsOn(page)).toEqual(before);
});

test('a deleted helper comes back from the copy made first, and a daily copy follows', async ({
  page,
}) => {
  const before = await openWith(page, FULL);
  await page.goto('/helpers/first-01/edit');
  await tap(page, 'Delete helper');
  await expect(page.getByText(/2 marked shifts[^]*2 finalised months/)).toBeVisible();
  await tap(page, 'Delete');
  await expect(page.getByTestId('toast')).toContainText('Cook deleted');
  await expect(button(page, /^Cook/).first()).toBeHidden();

  await tap(page, 'Settings');
  await tap(page, 'Automatic copies');
  await page.clock.fastForward(10_000);
  await expect(button(page, /Daily copy/)).toBeVisible();
  await tap(page, /Before deleting a helper/);
  await tap(page, 'Replace all data');
  await expect(page.getByTestId('restore-done')).toBeVisible();
  expect(await recordsOn(page)).toEqual(before);
});

test('persistent storage is asked for once there are records', async ({ page }) => {
  await page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => ((window.askedToPersist = true), persist());
  });
  await openWith(page, HOUSEHOLD);
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('a second tab waits, and takes over when the first closes', async ({ page, context }) => {
  await openWith(page, HOUSEHOLD);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The ledger is open in another tab')).toBeVisible();
  await page.close();
  await expect(button(second, /^Cook/).first()).toBeVisible();
});

/** In SQLite's worker: stops for good with the database file half overwritten. */
function freezeAtWrite(last) {
  const { prototype } = FileSystemSyncAccessHandle;
  const { write } = prototype;
  const header = new Uint8Array(64);
  let writes = 0;
  prototype.write = function (...args) {
    // The storage layer begins each of its files with the path that SQLite knows it by.
    this.read(header, { at: 0 });
    if (new TextDecoder().decode(header).includes('ledger.db\0') && ++writes === last) {
      new BroadcastChannel('test').postMessage('frozen');
      for (;;);
    }
    return write.apply(this, args);
  };
}

test('closing the page in the middle of a restore’s writes leaves the old data', async ({
  page,
  context,
}) => {
  const before = await openWith(page, FULL);
  await pickFile(page, largeBackup({ helpers: 2, days: 800 }));
  await expect(page.getByTestId('restore-confirm')).toBeVisible();
  await page.workers()[0].evaluate(freezeAtWrite, 60);
  await page.evaluate(() => {
    window.channel = new BroadcastChannel('test');
    window.frozen = new Promise((resolve) => (window.channel.onmessage = () => resolve()));
  });
  await page.getByTestId('restore-confirm').click();
  await page.evaluate(() => window.frozen);
  await expect(page.getByRole('progressbar', { name: 'Restoring…' })).toBeVisible();
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/settings');
  expect(await recordsOn(reopened)).toEqual(before);
});

test('closing the sheet stops a restore that is under way', async ({ page }) => {
  const before = await openWith(page, FULL);
  await pickFile(page, largeBackup({ helpers: 4, days: 2000 }));
  await expect(page.getByTestId('restore-confirm')).toBeVisible();
  // From inside the page, so that the tap lands mid-restore however fast the machine is.
  await page.evaluate(() =>
    new MutationObserver(() => {
      const bar = document.querySelector('[role=progressbar][aria-label="Restoring…"]');
      if (bar?.ariaValueNow > 20) document.querySelector('[aria-label=Close]').click();
    }).observe(document.body, { subtree: true, attributes: true }),
  );
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await recordsOn(page)).toEqual(before);
});

test('a restore that outgrows the browser’s quota leaves the old data', async ({
  page,
  context,
  baseURL: origin,
}) => {
  const before = await openWith(page, FULL);
  const browser = await context.newCDPSession(page);
  const { usage } = await browser.send('Storage.getUsageAndQuota', { origin });
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 500_000 });
  await pickFile(page, largeBackup({ helpers: 4, days: 2000 }));
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-error')).toContainText(/storage (is|may be) full/);

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  expect(await recordsOn(page)).toEqual(before);
  await page.reload();
  expect(await recordsOn(page)).toEqual(before);
});
