import { expect, test } from '@playwright/test';
import { amount, choose, tap } from './support/app';
import { advanceOf, openHousehold } from './support/household';

const EVERYONE = ['cook', 'cleaner', 'nanny'];
const toast = (page) => page.getByTestId('toast');
const tile = (page, name) => page.getByTestId(`shift-${name}`);

/** How many presses the page itself saw during a job that starts on Home. */
async function tapsFor(page, job) {
  await expect(page).toHaveURL('/');
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  await job();
  return counter.evaluate(({ taps }) => taps);
}

test('one visit present takes 1 tap, and so does everyone due so far', async ({ page }) => {
  await openHousehold(page, '2026-06-01T09:00:00', { ids: EVERYONE });
  expect(await tapsFor(page, () => tile(page, 'cook-AM').click())).toBe(1);
  await expect(toast(page)).toContainText('Cook: morning marked present');

  expect(await tapsFor(page, () => tap(page, 'Everyone came this morning'))).toBe(1);
  for (const id of EVERYONE) {
    await expect(tile(page, `${id}-AM`)).toContainText('Present');
    await expect(tile(page, `${id}-PM`)).toContainText('Tap if came');
  }
});

test('absent, on leave or cancelled takes 2 taps, for a shift or the day', async ({ page }) => {
  await openHousehold(page, '2026-06-01T09:00:00');
  for (const [part, shifts] of [
    ['Evening', ['PM']],
    ['All day', ['AM', 'PM']],
  ]) {
    for (const status of ['Absent', 'Paid leave', 'Cancelled']) {
      const taps = await tapsFor(page, async () => {
        await tap(page, 'More for Cook');
        await choose(page, `${part}: ${status}`);
      });
      expect(taps).toBe(2);
      for (const shift of shifts) await expect(tile(page, `cook-${shift}`)).toContainText(status);
    }
  }
});

test('a forgotten week of three helpers takes 2 taps, and 2 more for an exception', async ({
  page,
}) => {
  await openHousehold(page, '2026-06-08T09:00:00', { ids: EVERYONE });
  const plain = await tapsFor(page, async () => {
    await tap(page, /^Catch up/);
    await tap(page, 'The rest came');
  });
  expect(plain).toBe(2);
  await expect(page).toHaveURL('/');
  await expect(toast(page)).toContainText('36 shifts marked present');
  await tap(page, 'Undo');

  const withException = await tapsFor(page, async () => {
    await tap(page, /^Catch up/);
    await tap(page, /^Thursday, 4 June · Cook/);
    await choose(page, 'All day: Absent');
    await expect(toast(page)).toContainText('marked absent');
    await tap(page, 'The rest came');
  });
  expect(withException).toBe(4);
  await expect(toast(page)).toContainText('34 shifts marked present');
  await expect(page.getByText('June ₹5,769.23')).toBeVisible();
});

for (const [when, today, ...picks] of [
  ['she leaves', '2026-06-24', '24 June 2026', 'Next month', '3 July 2026'],
  ['she is back', '2026-07-04', '3 July 2026', 'Previous month', '24 June 2026'],
]) {
  test(`ten days away across the end of a month take 6 taps, when ${when}`, async ({ page }) => {
    await openHousehold(page, `${today}T09:00:00`);
    const taps = await tapsFor(page, async () => {
      for (const name of ['More for Cook', 'Away for several days', ...picks, 'Save'])
        await tap(page, name);
    });
    expect(taps).toBe(6);
    await expect(toast(page)).toContainText('Shifts changed: 18');
  });
}

test('what I owe takes no tap, and why takes 1', async ({ page }) => {
  await openHousehold(page, '2026-06-24T09:00:00');
  await expect(page.getByText('June ₹6,000')).toBeInViewport();
  expect(await tapsFor(page, () => tap(page, /^Cook, June/))).toBe(1);
  await expect(amount(page, 'base')).toHaveText('₹6,000.00');
});

test('recording an advance takes 4 taps, counting one on the amount', async ({ page }) => {
  await openHousehold(page, '2026-06-24T09:00:00');
  const taps = await tapsFor(page, async () => {
    await tap(page, 'More for Cook');
    await tap(page, 'Give an advance');
    await page.getByRole('textbox', { name: 'Amount' }).click();
    await page.keyboard.type('2000');
    await tap(page, 'Save');
  });
  expect(taps).toBe(4);
  await expect(page.getByText('Advance left ₹2,000')).toBeVisible();
});

test('settling last month takes 2 taps: instalment, payment and lock', async ({ page }) => {
  await openHousehold(page, '2026-07-03T09:00:00', { payments: [advanceOf(4000_00, 1000_00)] });
  const taps = await tapsFor(page, async () => {
    await tap(page, 'Settle with Cook');
    await tap(page, 'Record ₹5,000 and finalise June');
  });
  expect(taps).toBe(2);
  await expect(page).toHaveURL('/');
  await expect(page.getByText('Advance left ₹3,000')).toBeVisible();
  await page.goto('/helpers/cook/payments?month=2026-06');
  await expect(page.getByTestId('payments-balance')).toHaveText('₹0');
  await expect(page.getByText('3 July · UPI')).toBeVisible();
  await expect(page.getByText('Finalised', { exact: true })).toBeVisible();
});
