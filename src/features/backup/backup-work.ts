// The heavy part of backup and restore. Home offers both, so it is loaded only when one is used.
import { readingSteps } from '@/documents/backup/reader';
import type { OnProgress } from '@/ledger/export-backup';

export { noteBackup } from '@/ledger/commands/backup-status';
export { restore } from '@/ledger/commands/restore';
export { makeSafetyCopy } from '@/ledger/copies';
export { exportBackup, readerOf } from '@/ledger/export-backup';
export { restorePreviewQuery } from '@/ledger/queries/restore-preview';
export { saveBackupFile } from '@/platform/backup-file';
export { readStored } from '@/platform/copy-store';
export { shareText } from '@/platform/share';

const BETWEEN_PAINTS_MS = 50;

/** Checks a file, pausing now and then so that the screen is drawn. */
export async function readWithProgress(text: string, onProgress: OnProgress) {
  const steps = readingSteps(text);
  for (let paintedAt = Date.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() - paintedAt < BETWEEN_PAINTS_MS) continue;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve));
    paintedAt = Date.now();
  }
}
