// The household of the fixtures, and the spreadsheets that go out of it and into it.
import { openAt } from './app';
import { restoreFile } from './backup';

export const COOK = 'b8a1abcd-1a69-46c7-8da4-f9fc3c6da5d7';

export async function openRestored(page, url) {
  await openAt(page, '2026-07-03T09:00:00', '/settings');
  await restoreFile(page, 'backups/good/household.json');
  await page.goto(url);
}

export async function exportCsv(page) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId('export-csv').click();
  return downloading;
}

export async function pickSheet(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('import-pick').click();
  await (await choosing).setFiles(file);
}
