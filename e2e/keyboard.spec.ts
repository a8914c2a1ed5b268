import { expect, test } from '@playwright/test';
import { amount, button, openTab, tap } from './support/app';
import { advanceOf, openHousehold } from './support/household';
import { openTourHousehold } from './support/tour';

test.use({ viewport: { width: 1280, height: 800 } });

const control = (page, role, name) => page.getByRole(role, { name, exact: true });

/** Presses Tab until it reaches a control, which must show that it has the focus. */
async function tabTo(page, target) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS('outline-style', 'none');
}

async function press(page, target, key) {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

test('on a wide window the app is a centred column, which Tab walks in reading order', async ({
  page,
}) => {
  await openHousehold(page, '2026-06-01T19:00:00');
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 360, width: 560 });
  const order = ['Reports', 'Settings', 'Cook', /^Cook, June/, /^Cook, morning/, /^Cook, evening/];
  for (const name of [...order, 'More for Cook']) {
    await page.keyboard.press('Tab');
    await expect(button(page, name)).toBeFocused();
  }
});

test('a sheet keeps the focus, closes on Escape and gives the focus back', async ({ page }) => {
  await openHousehold(page, '2026-06-10T09:00:00');
  await page.goto('/helpers/cook/calendar');
  const day = button(page, /^9 June, morning/);
  await press(page, day, 'Enter');
  const sheet = page.getByRole('dialog');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(sheet, 'Swap a day off')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(day).toBeFocused();

  await page.keyboard.press('Space');
  await press(page, control(page, 'radio', 'All day: Absent'), 'Space');
  await expect(button(page, '9 June, morning, absent; evening, absent')).toBeFocused();
  await expect(sheet).toHaveCount(0);
  await press(page, control(page, 'tab', 'Salary'), 'Space');
  await expect(amount(page, 'deduction')).toHaveText('−₹230.77');
  await press(page, control(page, 'tab', 'Extras'), 'Enter');
  await press(page, button(page, 'Add extra'), 'Enter');
  const handedOver = page.getByRole('switch');
  await press(page, handedOver, 'Space');
  await expect(handedOver).toBeChecked();
  await page.keyboard.press('Enter');
  await expect(handedOver).not.toBeChecked();
});

test('a form is filled in from the keyboard, and Enter saves it', async ({ page }) => {
  await openHousehold(page, '2026-06-10T09:00:00');
  await press(page, button(page, 'Add helper'), 'Enter');
  await tabTo(page, control(page, 'textbox', 'Name'));
  await page.keyboard.type('Nanny\n');
  await expect(page.getByRole('alert')).toHaveText('Enter an amount.');
  const salary = control(page, 'textbox', 'Monthly salary');
  await expect(salary).toBeFocused();
  await page.keyboard.type('9000');

  const [evening, sunday] = [
    control(page, 'radio', 'Evening'),
    control(page, 'checkbox', 'Sunday'),
  ];
  await press(page, evening, 'Enter');
  await expect(evening).toBeChecked();
  await press(page, sunday, 'Space');
  await expect(sunday).toBeChecked();

  await press(page, button(page, 'Close'), 'Enter');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Close')).toBeFocused();
  await press(page, salary, 'Enter');
  await expect(button(page, /^Nanny, June ₹9,000/)).toBeVisible();
});

test('an advance is taken back by forms that refuse more than is left', async ({ page }) => {
  await openHousehold(page, '2026-06-10T09:00:00', { payments: [advanceOf(4000_00, 1000_00)] });
  await page.goto('/helpers/cook/advance?payment=advance');
  await tap(page, 'Take from a month’s pay');
  const field = control(page, 'textbox', 'Amount');
  await field.press('Enter');
  await expect(page.getByTestId('advance-left')).toHaveText('₹3,000 left');
  await tap(page, 'Repaid or written off');
  await field.fill('3001');
  await expect(page.getByRole('alert')).toHaveText('Only ₹3,000 of this advance is left.');
  await field.fill('3000');
  await field.press('Enter');
  await expect(page.getByTestId('advance-left')).toHaveText('Cleared');
});

test('a note’s language reaches the screen reader', async ({ page }) => {
  const languageOf = (note) => note.evaluate((element) => element.closest('[lang]').lang);
  await openTourHousehold(page);
  await page.goto('/helpers/cook/calendar?month=2026-06');
  await tap(page, /^1 June, morning/);
  expect(await languageOf(page.getByText('आज उशीर झाला'))).toBe('mr');
  await tap(page, /^Morning details/);
  const field = control(page, 'textbox', 'Notes');
  expect(await languageOf(field)).toBe('mr');
  await control(page, 'radio', 'हिन्दी').click();
  await expect(field).toHaveAttribute('lang', 'hi');
  await tap(page, 'Save');

  await openTab(page, 'Salary');
  await tap(page, 'Finalise');
  await tap(page, 'Finalise anyway');
  await expect(button(page, 'Reopen')).toBeVisible();
  await openTab(page, 'Calendar');
  await tap(page, /^2 June, morning/);
  expect(await languageOf(page.getByText('कल छुट्टी'))).toBe('hi');
});

test('a swapped day off isn’t offered extra pay, though another visit is', async ({ page }) => {
  await openHousehold(page, '2026-06-20T09:00:00');
  await page.goto('/helpers/cook/calendar');
  await tap(page, /^7 June, morning/);
  await tap(page, 'Swap a day off');
  await tap(page, /^Takes this day off instead/);
  await tap(page, '9 June 2026');
  await tap(page, 'Save');
  await tap(page, '7 June, morning, present; evening, present');
  await expect(button(page, 'Swap a day off')).toBeVisible();
  await expect(button(page, 'Pay extra for this visit')).toHaveCount(0);
  await tap(page, 'Close');

  await tap(page, /^14 June, morning/);
  await control(page, 'radio', 'Morning: Present').click();
  await tap(page, 'No extra pay');
  await tap(page, /^14 June, morning/);
  await expect(button(page, 'Pay extra for this visit')).toBeVisible();
});
