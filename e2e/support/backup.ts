import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

/** Taps a control that opens the file chooser, and picks a fixture by path or a file's text. */
export async function pickFile(page, file, control = page.getByTestId('restore-pick')) {
  const choosing = page.waitForEvent('filechooser');
  await control.click();
  const files = file.startsWith('{')
    ? { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(file) }
    : `test/fixtures/${file}`;
  await (await choosing).setFiles(files);
}

/** From Settings. */
export async function restoreFile(page, file) {
  await pickFile(page, file);
  await page.getByTestId('restore-confirm').click();
  await expect(page.getByTestId('restore-done')).toBeVisible({ timeout: 60_000 });
}

/** From Settings, saves a backup and gives its text. */
export async function saveBackup(page) {
  const downloading = page.waitForEvent('download');
  await page.getByTestId('backup-save').click();
  const download = await downloading;
  // The progress bar outlasts the download, and everything below it moves when it goes.
  await expect(page.getByRole('progressbar')).toBeHidden();
  return readFileSync(await download.path(), 'utf8');
}
