import type { Backup } from '../../documents/backup-format';
import { putRows, TABLE_NAMES } from '../../storage/rows';
import * as tables from '../../storage/schema';
import type { Command } from '../command';
import { readPreference, writePreference } from '../preferences';

const ROWS_PER_STATEMENT = 1000;

/** Replaces every record with those of a backup that `readBackup` has accepted. */
export const restore: Command<Backup> = async (context, backup) => {
  const { db } = context;
  for (const name of [...TABLE_NAMES].reverse()) await db.delete(tables[name]);
  for (const name of TABLE_NAMES) {
    for (let start = 0; start < backup[name].length; start += ROWS_PER_STATEMENT) {
      await putRows(db, name, backup[name].slice(start, start + ROWS_PER_STATEMENT));
    }
  }
  if (backup.settings) {
    // The permission belongs to this device, whatever the one that wrote the file had.
    const { permissionGranted } = (await readPreference(db, 'settings')).reminders;
    const reminders = { ...backup.settings.reminders, permissionGranted };
    await writePreference(context, 'settings', { ...backup.settings, reminders });
  }
  context.announce('everything');
};
