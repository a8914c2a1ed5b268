import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

test('the web build says that reminders need the phone app, and gives its version', async ({
  page,
}) => {
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  await page.goto('/settings');
  await expect(page.getByText('Reminders need the phone app.')).toBeVisible();
  await expect(page.getByRole('switch', { name: /attendance|review/ })).toHaveCount(0);
  await expect(page.getByText(`Helper Ledger, version ${version}`)).toBeVisible();
});
