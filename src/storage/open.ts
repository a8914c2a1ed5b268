import { openDatabaseAsync } from 'expo-sqlite';
import { connect, type Connection } from './connection';
import { migrate } from './migrate';

const DATABASE_NAME = 'ledger.db';

// Ids are random, so a restore writes all over their index. In the default 2 MB of cache, and with
// each statement's journal in a file, it would spend most of its time on the disk.
const PRAGMAS = `pragma foreign_keys = on; pragma synchronous = full;
  pragma cache_size = -16000; pragma temp_store = memory`;

/** Opens the database as it is. One that won't open is left untouched, never replaced. */
export async function openConnection(
  name = DATABASE_NAME,
  beforeMigration?: (connection: Connection) => Promise<unknown>,
) {
  const sqlite = await openDatabaseAsync(name);
  const connection = connect(sqlite);
  try {
    await migrate(sqlite, async () => beforeMigration?.(connection));
    await sqlite.execAsync(PRAGMAS);
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  return connection;
}
