import { sql } from 'drizzle-orm';
import type { Backup } from '../../documents/backup/format';
import { sumOf } from '../../domain/lists';
import { putRows, TABLE_NAMES } from '../../storage/rows';
import * as tables from '../../storage/schema';
import type { Command } from '../command';
import { noteChange, readPreference, writePreference } from '../preferences';
import { noteBackup } from './backup-status';

const ROWS_PER_STATEMENT = 2000;

type Restoring = Backup & {
  /** When the file was saved, if it is a backup that the user holds and not an automatic copy. */
  savedAt?: Date;
  onProgress?: (fraction: number) => void;
};

/** Replaces every record with those of a backup that `readingSteps` has accepted. */
export const restore: Command<Restoring> = async (context, { savedAt, onProgress, ...backup }) => {
  const { db } = context;
  const oldMarks = await db.$count(tables.attendance);
  const total = oldMarks + sumOf(TABLE_NAMES, (name) => backup[name].length);
  let done = 0;
  // Marks are nearly all of a large ledger, so they go in batches that the progress can follow.
  while (done < oldMarks) {
    await db
      .delete(tables.attendance)
      .where(sql`rowid in (select rowid from attendance limit ${ROWS_PER_STATEMENT})`);
    done = Math.min(oldMarks, done + ROWS_PER_STATEMENT);
    onProgress?.(done / total);
  }
  for (const name of [...TABLE_NAMES].reverse()) await db.delete(tables[name]);
  for (const name of TABLE_NAMES) {
    for (let start = 0; start < backup[name].length; start += ROWS_PER_STATEMENT) {
      const rows = backup[name].slice(start, start + ROWS_PER_STATEMENT);
      await putRows(db, name, rows);
      done += rows.length;
      onProgress?.(done / total);
    }
  }
  if (backup.settings) {
    // The permission belongs to this device, whatever the one that wrote the file had.
    const { permissionGranted } = (await readPreference(db, 'settings')).reminders;
    const reminders = { ...backup.settings.reminders, permissionGranted };
    await writePreference(context, 'settings', { ...backup.settings, reminders });
  }
  await noteChange(db, context.today);
  if (savedAt) await noteBackup(context, { at: savedAt });
  context.announce('everything');
};
