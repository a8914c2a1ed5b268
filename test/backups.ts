import { readFileSync } from 'node:fs';
import { exportBackup } from '@/ledger/export-backup';

export const fixture = (path) => readFileSync(`test/fixtures/${path}`, 'utf8');

/** The backup file that a test ledger would save. */
export const backupText = async (app, at = new Date('2030-01-01T00:00:00Z')) =>
  (await exportBackup(app.connection.read, () => at)).parts.join('');
