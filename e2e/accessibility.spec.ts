import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { addHelper, markDay, openAt, openTab, tap } from './support/app';

async function expectNothingSerious(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious in the daily loop, ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openAt(page, '2026-06-30T09:00:00');
    await addHelper(page);
    await markDay(page, '10 June', 'All day: Absent');
    await expectNothingSerious(page);
    await openTab(page, 'Salary');
    await expectNothingSerious(page);
    await tap(page, 'Record payment');
    await expect(page.getByLabel('Amount')).toBeVisible();
    await expectNothingSerious(page);
    await tap(page, 'Close');
    await tap(page, 'Back');
    await expectNothingSerious(page);
    await tap(page, 'More for Cook');
    await expectNothingSerious(page);
  });
}
