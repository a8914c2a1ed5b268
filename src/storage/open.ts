import { openDatabaseAsync } from 'expo-sqlite';
import { connect, type Connection } from './connection';
import { migrate } from './migrate';

const DATABASE_NAME = 'ledger.db';

/** Opens the database as it is. One that won't open is left untouched, never replaced. */
export async function openConnection(
  name = DATABASE_NAME,
  beforeMigration?: (connection: Connection) => Promise<unknown>,
) {
  const sqlite = await openDatabaseAsync(name);
  const connection = connect(sqlite);
  try {
    await migrate(sqlite, async () => beforeMigration?.(connection));
    await sqlite.execAsync('pragma foreign_keys = on; pragma synchronous = full');
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  return connection;
}
