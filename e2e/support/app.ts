import { expect } from '@playwright/test';

/** Sets the device's clock to a time in India, from which it runs on, and opens an address. */
export async function openAt(page, time, url = '/') {
  await page.clock.install({ time: new Date(`${time}+05:30`) });
  await page.goto(url);
}

export const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const tap = (page, name) => button(page, name).click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const type = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const amount = (page, name) => page.getByTestId(`amount-${name}`);

/** From Home, adds a helper for Monday to Saturday and both shifts. Returns her id. */
export async function addHelper(page, { name = 'Cook', salary = '6,000', startsOn = '' } = {}) {
  await tap(page, 'Add helper');
  await type(page, 'Name', name);
  await type(page, 'Monthly salary', salary);
  if (startsOn) {
    await choose(page, 'Starts on…');
    await tap(page, /^First day:/);
    await tap(page, startsOn);
  }
  await tap(page, 'Save');
  await tap(page, new RegExp(`^${name}$`));
  await expect(page).toHaveURL(/calendar/);
  return new URL(page.url()).pathname.split('/')[2];
}

/** From the Calendar tab: `markDay(page, '10 June', 'All day: Absent')`. */
export async function markDay(page, day, cell) {
  await tap(page, new RegExp(`^${day}, morning`));
  await choose(page, cell);
  await expect(page.getByTestId('toast')).toContainText(/marked|cleared|outside/);
}
