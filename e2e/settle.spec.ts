import { expect, test } from '@playwright/test';
import {
  addHelper,
  amount,
  button,
  choose,
  markDay,
  openAt,
  openTab,
  tap,
  type,
} from './support/app';
import { advanceOf, openHousehold } from './support/household';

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
  await tap(page, /^Catch up/);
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

test('typed amounts are checked at the field, and not dropped without a question', async ({
  page,
}) => {
  await openHousehold(page, '2026-07-03T09:00:00', { payments: [advanceOf(4000_00, 1000_00)] });
  await tap(page, 'Settle with Cook');
  await tap(page, 'Change the instalment');
  await type(page, 'Advance instalment', '4,500');
  await expect(page.getByText('At most ₹4,000 can be taken from this month.')).toBeVisible();
  await expect(button(page, /^Record/)).toBeDisabled();
  await tap(page, 'Skip this month');
  await tap(page, 'Change the amount');
  await type(page, 'Paying', '5500');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await tap(page, 'Record ₹5,500 and finalise June');
  await expect(page.getByText('June: ₹500 due to Cook')).toBeVisible();
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Slip for Cook');
  await expect(page).toHaveURL('/helpers/cook/slip?month=2026-06');
});

test('planned leave costs nothing until it is confirmed, which settling offers', async ({
  page,
}) => {
  await openHousehold(page, '2026-06-24T09:00:00', { paidLeaveDays: 1 });
  await tap(page, 'Cook');
  await tap(page, /^Mark dates/);
  await tap(page, '28 June 2026');
  await expect(page.getByText('There are no shifts to change on these dates.')).toBeVisible();
  await tap(page, '30 June 2026');
  await expect(page.getByText('Shifts: 2 paid leave, 2 unpaid')).toBeVisible();
  await expect(page.getByText('−₹230.77')).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, /^30 June, morning, planned: absent/)).toBeVisible();
  await tap(page, 'Back');
  await expect(page).toHaveURL('/');
  await page.clock.fastForward(9 * 24 * 3600_000);
  await tap(page, 'Settle with Cook');
  await expect(page.getByTestId('settle-paying')).toHaveText('₹6,000');
  await tap(page, 'Confirm');
  await tap(page, 'Record ₹5,769.23 and finalise June');

  await tap(page, 'More for Cook');
  await tap(page, 'Away for several days');
  await tap(page, 'Previous month');
  await tap(page, '29 June 2026');
  await expect(page.getByText(/June 2026 is finalised/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});

test('a visit on a day off offers an extra, and a swapped day off costs nothing', async ({
  page,
}) => {
  await openHousehold(page, '2026-06-24T09:00:00');
  await tap(page, 'Cook');
  await tap(page, /^21 June, morning/);
  await choose(page, 'Morning: Present');
  await tap(page, 'Pay ₹115.38 extra');
  await tap(page, 'Save');
  await tap(page, /^14 June, morning/);
  await tap(page, 'Swap a day off');
  await tap(page, /^Takes this day off instead/);
  await tap(page, '16 June 2026');
  await tap(page, 'Save');
  await expect(button(page, /^16 June, morning, weekly off/)).toBeVisible();
  await openTab(page, 'Salary');
  await expect(amount(page, 'payable')).toHaveText('₹6,115.38');
});

test('a final settlement offers unused leave, and ends in one figure', async ({ page }) => {
  const terms = { endDate: '2026-06-15', paidLeaveDays: 1, payments: [advanceOf(3000_00)] };
  await openHousehold(page, '2026-06-16T09:00:00', terms);
  await expect(page.getByText('Cook: dues and advances cancel out')).toBeVisible();
  await tap(page, /^Cook Advance/);
  await markDay(page, '10 June', 'All day: Absent');
  await markDay(page, '11 June', 'All day: Absent');
  await tap(page, 'Back');
  await tap(page, 'Settle with Cook');
  await expect(page.getByTestId('final-net')).toHaveText('₹461.54');
  await tap(page, 'Use it');
  await expect(page.getByTestId('final-net')).toHaveText('₹230.77');
  await choose(page, 'Is written off');
  await tap(page, 'Record the final settlement');
  await expect(page).toHaveURL('/');
  await expect(button(page, 'Settle with Cook')).toBeHidden();
});

test('a payment’s amount follows its month, and a deleted advance leads back to the list', async ({
  page,
}) => {
  const payments = [advanceOf(4000_00)];
  await openHousehold(page, '2026-07-03T09:00:00', { joinDate: '2026-06-16', payments });
  await tap(page, /^Cook Advance/);
  await openTab(page, 'Payments');
  await tap(page, 'Add payment');
  const typed = page.getByRole('textbox', { name: 'Amount' });
  await expect(typed).toHaveValue('6,000');
  await tap(page, 'Previous month');
  await expect(typed).toHaveValue('3,000');
  await tap(page, 'Save');

  await tap(page, /^₹4,000 on 1 June/);
  // The screen beneath has an Edit button too.
  await expect(page.getByTestId('advance-left')).toBeVisible();
  await tap(page, 'Edit');
  await tap(page, 'Delete');
  await expect(page.getByText('Nothing paid for July 2026 yet')).toBeVisible();
  await expect(page).toHaveURL(/payments/);
  await tap(page, 'Undo');
  await expect(button(page, /^₹4,000 on 1 June/)).toBeVisible();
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
