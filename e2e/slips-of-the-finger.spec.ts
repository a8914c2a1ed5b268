import { expect, test } from '@playwright/test';
import { amount, button, choose, openTab, tap, type } from './support/app';
import { advanceOf, openHousehold } from './support/household';

/** Taps a spot, and again as soon as the first tap has put something else there. */
async function doubleTap(page, control, position, sign) {
  const box = await control.boundingBox();
  // The clock stands still between the taps, however slowly the machine draws.
  await page.evaluate(() =>
    Object.defineProperty(Event.prototype, 'timeStamp', { value: 1e9, configurable: true }),
  );
  await control.tap({ position });
  await sign();
  await page.touchscreen.tap(box.x + position.x + 6, box.y + position.y - 6);
}

test.use({ hasTouch: true });

const centre = { x: 28, y: 24 };

test('a double tap on Save doesn’t reach the Undo that takes its place', async ({ page }) => {
  await openHousehold(page, '2026-06-10T09:00:00');
  await tap(page, 'More for Cook');
  await tap(page, 'Give an advance');
  await type(page, 'Amount', '500');
  const undo = button(page, 'Undo');
  await doubleTap(page, button(page, 'Save'), { x: 295, y: 24 }, () => expect(undo).toBeVisible());
  await expect(undo).toBeVisible();
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.getByText('Advance left ₹500')).toBeVisible();
});

test('a double tap marks nothing but what it first touched', async ({ page }) => {
  await openHousehold(page, '2026-06-10T09:00:00');
  const sheet = page.getByRole('dialog');
  await doubleTap(page, button(page, 'More for Cook'), centre, () => expect(sheet).toBeVisible());
  const cell = page.getByRole('radio', { name: 'Morning: Present' });
  await doubleTap(page, cell, centre, () => expect(page.getByTestId('toast')).toBeVisible());
  await page.reload();
  await expect(page.getByTestId('shift-cook-AM')).toContainText('Present');
  await expect(page.getByTestId('shift-cook-PM')).toContainText('Tap if came');
});

test('Android’s Back closes a sheet, and leaves the page beneath', async ({ page }) => {
  await page.addInitScript(() => {
    window.CloseWatcher = class extends window.CloseWatcher {
      constructor() {
        super();
        window.pressBack = () => this.requestClose();
      }
    };
  });
  await openHousehold(page, '2026-06-10T09:00:00');
  await tap(page, 'More for Cook');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.evaluate(() => window.pressBack());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, 'More for Cook')).toBeVisible();
});

test('a salary payment tells of an unpaid month, and of an instalment not yet cut', async ({
  page,
}) => {
  await openHousehold(page, '2026-07-03T09:00:00', { payments: [advanceOf(4000_00, 1000_00)] });
  await page.goto('/helpers/cook/payments');
  await tap(page, 'Add payment');
  await expect(page.getByText('₹6,000 is still due for June')).toBeVisible();
  await tap(page, 'Pay for June');
  await expect(page.getByText('doesn’t cut the advance instalment of ₹1,000')).toBeVisible();
  await tap(page, 'Settle');
  await tap(page, 'Record ₹5,000 and finalise June');
  await tap(page, 'Previous month');
  await openTab(page, 'Salary');
  await expect(amount(page, 'balance')).toHaveText('₹0.00');
});

test('a one-shift helper’s other shift offers a visit, but no absence', async ({ page }) => {
  await openHousehold(page, '2026-06-10T09:00:00');
  await tap(page, 'Add helper');
  await type(page, 'Name', 'Cleaner');
  await type(page, 'Monthly salary', '2500');
  await choose(page, 'Morning');
  await tap(page, 'Save');
  await tap(page, 'More for Cleaner');
  await expect(page.getByRole('radio', { name: /^Morning: / })).toHaveCount(6);
  await expect(page.getByRole('radio', { name: /^Evening: / })).toHaveCount(2);
});
