import { eq, sql } from 'drizzle-orm';
import type { Day } from '../domain/calendar';
import type { Settings } from '../domain/records';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { Db } from '../storage/connection';
import { preferences } from '../storage/schema';
import type { Context } from './command';

/** What had happened when a backup was last made, or an offer of one put off. */
export type Milestones = { hasPayment: boolean; lastFinalised: number };

/** An Android folder that gets the daily copies. `files` are those that this install wrote there. */
export type CopyFolder = { uri: string; name: string; files: string[]; failure?: string };

/** Only `settings` goes into a backup. The rest describe this device. */
type Preferences = {
  settings: Settings;
  /** The day of the first change that is in no daily copy. */
  uncopiedSince: Day | null;
  /** The day of the first change that is in no backup. */
  unsavedSince: Day | null;
  lastBackupAt: string | null;
  offerAnswered: (Milestones & { on: Day }) | null;
  copyFolder: CopyFolder | null;
};

const DEFAULTS: Preferences = {
  settings: DEFAULT_SETTINGS,
  uncopiedSince: null,
  unsavedSince: null,
  lastBackupAt: null,
  offerAnswered: null,
  copyFolder: null,
};

export async function readPreference<Key extends keyof Preferences>(db: Db, key: Key) {
  const [row] = await db.select().from(preferences).where(eq(preferences.key, key));
  return row ? (row.value as Preferences[Key]) : DEFAULTS[key];
}

export async function writePreference<Key extends keyof Preferences>(
  { db, announce }: Context,
  key: Key,
  value: Preferences[Key],
) {
  if (value === null) await db.delete(preferences).where(eq(preferences.key, key));
  else {
    await db
      .insert(preferences)
      .values({ key, value })
      .onConflictDoUpdate({ target: preferences.key, set: { value } });
  }
  announce('preferences');
}

/** Runs in the transaction of every change to the records, and writes nothing after the first. */
export async function noteChange(db: Db, today: Day) {
  const day = JSON.stringify(today);
  await db.run(sql`
    insert or ignore into ${preferences} values ('uncopiedSince', ${day}), ('unsavedSince', ${day})`);
}
