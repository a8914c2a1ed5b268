import type { SQLiteDatabase } from 'expo-sqlite';
import bundle from './migrations/migrations';

/** The database was written by a later release, whose tables this one doesn't know. */
export class NewerDatabase extends Error {}

const sources: Record<string, string> = bundle.migrations;
const MIGRATIONS = Object.keys(sources)
  .sort()
  .map((name) => sources[name] as string);

/**
 * Brings the schema up to date in one transaction. `user_version` counts the migrations applied.
 * Unless the database is new, `beforeChange` must succeed first.
 */
export async function migrate(
  sqlite: SQLiteDatabase,
  beforeChange?: () => Promise<unknown>,
  migrations = MIGRATIONS,
) {
  const header = await sqlite.getFirstAsync<{ user_version: number }>('pragma user_version');
  const applied = header?.user_version ?? 0;
  if (applied > migrations.length) throw new NewerDatabase();
  if (applied === migrations.length) return;
  if (applied > 0) await beforeChange?.();

  // With foreign keys on, rebuilding a table would act on the rows that refer to it.
  await sqlite.execAsync('pragma foreign_keys = off');
  await sqlite.withTransactionAsync(async () => {
    for (const migration of migrations.slice(applied)) await sqlite.execAsync(migration);
    if (await sqlite.getFirstAsync('pragma foreign_key_check')) {
      throw new Error('A migration left a broken reference');
    }
    await sqlite.execAsync(`pragma user_version = ${migrations.length}`);
  });
}
