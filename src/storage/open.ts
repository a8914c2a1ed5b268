import { openDatabaseAsync } from 'expo-sqlite';
import { connect } from './connection';
import { migrate } from './migrate';

const DATABASE_NAME = 'ledger.db';

/** Opens the database as it is. One that won't open is left untouched, never replaced. */
export async function openConnection(name = DATABASE_NAME) {
  const sqlite = await openDatabaseAsync(name);
  try {
    await migrate(sqlite);
    await sqlite.execAsync('pragma foreign_keys = on; pragma synchronous = full');
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  return connect(sqlite);
}
