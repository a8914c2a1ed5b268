import { expect, test } from '@playwright/test';
import { addHelper, amount, choose, markDay, openAt, openTab, tap, type } from './support/app';

test('settling last month takes the instalment, pays and locks it', async ({ page }) => {
  await openAt(page, '2026-06-30T09:00:00');
  const id = await addHelper(page);
  await markDay(page, '10 June', 'All day: Absent');
  await tap(page, 'Back');
  await tap(page, 'More for Cook');
  await tap(page, 'Give an advance');
  await type(page, 'Amount', '4000');
  await choose(page, 'Instalments');
  await type(page, 'Each month', '1000');
  await tap(page, 'Save');
  await tap(page, 'Catch up');
  await tap(page, 'The rest came');
  await expect(page.getByTestId('toast')).toContainText('48 shifts marked present');
  await page.clock.fastForward(3 * 24 * 3600_000);
  await expect(page.getByText('June: ₹4,769.23 due to Cook')).toBeVisible();
  await tap(page, 'Settle with Cook');
  await choose(page, '₹4,800');
  await tap(page, 'Record ₹4,800 and finalise June');
  await expect(page.getByText('Advance left ₹3,000')).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.goto(`/helpers/${id}/salary?month=2026-06`);
  await expect(amount(page, 'extras')).toHaveText('₹30.77');
  await expect(amount(page, 'balance')).toHaveText('₹0.00');
  await expect(page.getByText('Finalised', { exact: true })).toBeVisible();
});

test('a range of days shows its cost before it is saved', async ({ page }) => {
  await openAt(page, '2026-06-30T09:00:00');
  await addHelper(page);
  await tap(page, /^8 June, morning/);
  await tap(page, 'Away for several days');
  await tap(page, '8 June 2026');
  await tap(page, '17 June 2026');
  await expect(page.getByText('−₹2,076.92')).toBeVisible();
  await tap(page, 'Save');
  await openTab(page, 'Salary');
  await expect(amount(page, 'deduction')).toHaveText('−₹2,076.92');
});

test('a backup file restores from Settings', async ({ page }) => {
  await openAt(page, '2026-07-03T09:00:00', '/settings');
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('restore-pick').click();
  await (await choosing).setFiles('test/fixtures/backups/good/household.json');
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-done')).toBeVisible();
  await page.goto('/helpers/b8a1abcd-1a69-46c7-8da4-f9fc3c6da5d7/salary?month=2026-06');
  await expect(amount(page, 'balance')).toHaveText('₹769.23');
});
