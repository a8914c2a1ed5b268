import type { Backup, Tables } from '../../documents/backup/format';
import { TABLE_NAMES } from '../../storage/rows';
import * as tables from '../../storage/schema';
import type { Query } from '../command';
import { readPreference } from '../preferences';

/** Every record and the settings. It is large, so read it once instead of keeping it current. */
export const backupQuery: Query<Backup> = {
  key: ['backup'],
  async fetch(db) {
    const rows: Record<string, unknown[]> = {};
    for (const name of TABLE_NAMES) rows[name] = await db.select().from(tables[name]);
    return { ...(rows as Tables), settings: await readPreference(db, 'settings') };
  },
};
