import { eq } from 'drizzle-orm';
import type { Settings } from '../domain/records';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { Db } from '../storage/connection';
import { preferences } from '../storage/schema';
import type { Context } from './command';

type Preferences = { settings: Settings };

const DEFAULTS: Preferences = { settings: DEFAULT_SETTINGS };

export async function readPreference<Key extends keyof Preferences>(db: Db, key: Key) {
  const [row] = await db.select().from(preferences).where(eq(preferences.key, key));
  return row ? (row.value as Preferences[Key]) : DEFAULTS[key];
}

export async function writePreference<Key extends keyof Preferences>(
  { db, announce }: Context,
  key: Key,
  value: Preferences[Key],
) {
  await db
    .insert(preferences)
    .values({ key, value })
    .onConflictDoUpdate({ target: preferences.key, set: { value } });
  announce('preferences');
}
