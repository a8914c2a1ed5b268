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
import { twoUnpaidShifts } from './support/checks';

const END_OF_JUNE = '2026-06-30T09:00:00';

test('acceptance check 1: a fresh install asks for the first helper', async ({ page }) => {
  await openAt(page, END_OF_JUNE);
  await expect(page.getByText('Add your first helper')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('acceptance check 2: two unpaid shifts, then a payment that outlives a reload', async ({
  page,
}) => {
  await twoUnpaidShifts(page);

  await tap(page, 'Record payment');
  await type(page, 'Amount', 'Rs. 4,000/-');
  await button(page, 'Save').dblclick();
  await expect(amount(page, 'balance')).toHaveText('₹1,769.23');
  await expect(page).toHaveURL(/\/salary/);
  await page.goto('/');
  await tap(page, /^Cook, June/);
  await expect(page).toHaveURL(/\/salary/);
  await page.reload();
  await expect(amount(page, 'balance')).toHaveText('₹1,769.23');
});

test('acceptance check 3: paid leave and cancelled visits deduct nothing', async ({ page }) => {
  await openAt(page, END_OF_JUNE);
  await addHelper(page);
  await markDay(page, '2 June', 'All day: Paid leave');
  await markDay(page, '3 June', 'Morning: Paid leave');
  await markDay(page, '4 June', 'All day: Cancelled');
  await openTab(page, 'Salary');
  await expect(page.getByText('3 paid leave')).toBeVisible();
  await expect(page.getByText('2 cancelled')).toBeVisible();
  await expect(amount(page, 'deduction')).toHaveText('₹0.00');
});

test('acceptance check 4: joining on the 16th pays from the 16th', async ({ page }) => {
  await openAt(page, END_OF_JUNE);
  await addHelper(page, { startsOn: '16 June 2026' });
  await expect(page.getByRole('button', { name: /not employed/, disabled: true })).toHaveCount(15);
  await openTab(page, 'Salary');
  await expect(amount(page, 'base')).toHaveText('₹3,000.00');
});

test('a mark at 05:00 in India is for that date, and a double tap marks once', async ({ page }) => {
  await openAt(page, '2026-10-01T05:00:00');
  const id = await addHelper(page);
  await tap(page, 'Back');
  await page.getByTestId(`shift-${id}-AM`).dblclick();
  await expect(page.getByTestId('toast')).toContainText('morning marked present');
  await tap(page, 'Cook');
  await expect(button(page, /^1 October, morning, present/)).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^1 October, morning, not marked/)).toBeVisible();
});

test('a mark reverts while storage is full, and is kept once there is room', async ({
  page,
  context,
  baseURL: origin,
}) => {
  await openAt(page, '2026-06-30T21:00:00');
  const id = await addHelper(page);
  await tap(page, 'Back');
  // Back is still under way after the tap, and would abort the reload.
  await expect(page).toHaveURL('/');
  const [morning, evening] = ['AM', 'PM'].map((shift) => page.getByTestId(`shift-${id}-${shift}`));
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  // An open file keeps the room that it has already been given.
  await page.reload();
  await morning.click();
  await expect(page.getByTestId('toast')).toContainText(/storage (is|may be) full/);
  await expect(morning).toHaveAccessibleName(/not marked/);

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await evening.click();
  await expect(page.getByTestId('toast')).toContainText('evening marked present');
  await page.reload();
  await expect(evening).toHaveAccessibleName(/evening, present/);
  await expect(morning).toHaveAccessibleName(/not marked/);
});

test('an app left open overnight moves to the new day', async ({ page }) => {
  await openAt(page, '2026-06-30T21:00:00');
  const id = await addHelper(page);
  await tap(page, 'Back');
  const tile = page.getByTestId(`shift-${id}-AM`);
  await tile.click();
  await expect(page.getByTestId('toast')).toContainText('marked present');
  await page.clock.fastForward('10:00:00');
  await expect(page.getByText('Wednesday, 1 July')).toBeVisible();
  await expect(tile).toContainText('Tap if came');
});

test('bad input is explained at the field, and what was typed is kept', async ({ page }) => {
  await openAt(page, END_OF_JUNE);
  await tap(page, 'Add helper');
  await type(page, 'Monthly salary', '60.005');
  await tap(page, 'Save');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await expect(page.getByText('Use at most two digits after the point.')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await expect(page.getByLabel('Monthly salary')).toHaveValue('60.005');
  await type(page, 'Monthly salary', '६०००');
  await expect(page.getByText('₹6,000')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Discard');
  await expect(page.getByText('Add your first helper')).toBeVisible();
});

test('a shift keeps its details when its status changes, and the future can’t be marked', async ({
  page,
}) => {
  await openAt(page, '2026-06-24T09:00:00');
  await addHelper(page);
  await tap(page, /^10 June, morning/);
  await tap(page, 'Morning details');
  await choose(page, 'Present');
  await type(page, 'Notes', 'आज उशीर झाला');
  await tap(page, 'Save');
  await markDay(page, '10 June', 'Morning: Absent');
  await tap(page, /^10 June, morning, absent/);
  await expect(page.getByRole('dialog').getByText('आज उशीर झाला')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, /^25 June, morning/);
  await expect(page.getByText(/still to come/)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('archiving asks for the last day, and can be reversed', async ({ page }) => {
  await openAt(page, END_OF_JUNE);
  await addHelper(page);
  await tap(page, 'Edit');
  await tap(page, 'Archive');
  await tap(page, '11 June 2026');
  await expect(button(page, 'Last day: 11 June 2026')).toBeVisible();
  await tap(page, 'Unarchive');
  await expect(button(page, 'Archive')).toBeVisible();
  await tap(page, 'Close');
  await openTab(page, 'Salary');
  await expect(amount(page, 'base')).toHaveText('₹2,307.69');
});
