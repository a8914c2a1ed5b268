import { expect, test } from '@playwright/test';
import { addHelper, amount, markDay, openAt, openTab, tap, type } from './support/app';
import { advanceAndOverpayment } from './support/checks';

async function finaliseJune(page) {
  await openAt(page, '2026-06-30T09:00:00');
  await addHelper(page);
  await page.clock.fastForward(3 * 24 * 3600_000);
  await openTab(page, 'Salary');
  await tap(page, 'Finalise');
  await expect(page.getByText('52 shifts are not marked')).toBeVisible();
  await tap(page, 'Finalise anyway');
  await expect(page.getByText('Finalised', { exact: true })).toBeVisible();
}

test('acceptance check 5: a raise leaves the finalised month alone', async ({ page }) => {
  await finaliseJune(page);
  await tap(page, 'Edit');
  await tap(page, 'Change salary or schedule');
  await type(page, 'Monthly salary', '7000');
  await tap(page, 'Save');
  await expect(page.getByText('From 1 July 2026')).toBeVisible();
  await tap(page, 'Close');
  await expect(amount(page, 'base')).toHaveText('₹6,000.00');
  await tap(page, 'Next month');
  await expect(amount(page, 'base')).toHaveText('₹7,000.00');
});

test('acceptance check 6: a finalised day is read-only until the month is reopened', async ({
  page,
}) => {
  await finaliseJune(page);
  await openTab(page, 'Calendar');
  await tap(page, /^10 June, morning/);
  await expect(page.getByText('June 2026 is finalised')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await tap(page, 'Go to Salary');
  await tap(page, 'Reopen');
  await page.getByRole('dialog').getByRole('button', { name: 'Reopen' }).click();
  await openTab(page, 'Calendar');
  await markDay(page, '10 June', 'Morning: Absent');
  await openTab(page, 'Salary');
  await expect(amount(page, 'deduction')).toHaveText('−₹115.38');
});

test('acceptance check 7: an advance, a part payment and an overpayment', ({ page }) =>
  advanceAndOverpayment(page));
