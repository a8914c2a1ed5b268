import { readFileSync } from 'node:fs';
import { readingSteps } from '@/documents/backup/reader';
import { exportBackup } from '@/ledger/export-backup';
import { readPreference } from '@/ledger/preferences';
import { TABLE_NAMES } from '@/storage/rows';
import * as tables from '@/storage/schema';

export const fixture = (path) => readFileSync(`test/fixtures/${path}`, 'utf8');

/** The backup file that a test ledger would save. */
export const backupText = async (app, at = new Date('2030-01-01T00:00:00Z')) =>
  (await exportBackup(app.connection.read, () => at)).parts.join('');

export function readBackup(text) {
  const steps = readingSteps(text);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Every record and the settings, read through drizzle and so apart from the backup's writer. */
export const backupQuery = {
  key: ['backup'],
  async fetch(db) {
    const rows = {};
    for (const name of TABLE_NAMES) rows[name] = await db.select().from(tables[name]);
    return { ...rows, settings: await readPreference(db, 'settings') };
  },
};
