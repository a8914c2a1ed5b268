import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export type Db = SqliteRemoteDatabase;
export type Connection = ReturnType<typeof connect>;

const KEPT_STATEMENTS = 64;

/** Runs SQL, keeping the most recently used statements prepared to save two round trips each. */
function statementRunner(sqlite: SQLiteDatabase) {
  const idle = new Map<string, SQLiteStatement>();
  return async (source: string, params: SQLiteBindValue[], wantsRows: boolean) => {
    const kept = idle.get(source);
    // A statement has one cursor, so it leaves the pool while it runs.
    idle.delete(source);
    const statement = kept ?? (await sqlite.prepareAsync(source));
    let rows: unknown[][];
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      rows = wantsRows ? await result.getAllAsync() : [];
    } catch (error) {
      // Finalising a failed statement reports the same failure again.
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
    const [oldest] = idle.keys();
    const evicted = idle.has(source) ? source : idle.size >= KEPT_STATEMENTS ? oldest : undefined;
    const surplus = evicted === undefined ? undefined : idle.get(evicted);
    if (evicted !== undefined) idle.delete(evicted);
    idle.set(source, statement);
    await surplus?.finalizeAsync();
    return rows;
  };
}

/**
 * The one way to the database. Reads may overlap, but a transaction runs alone: on a shared
 * connection, a statement sent during one would see its half-written rows, or be rolled back with it.
 */
export function connect(sqlite: SQLiteDatabase) {
  const run = statementRunner(sqlite);
  const db: Db = drizzle(
    async (source, params, method) => {
      const rows = await run(source, params, method !== 'run');
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // The proxy driver reads its casing only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );

  let lastWrite: Promise<unknown> = Promise.resolve();
  let everything = lastWrite;
  function after<Result>(earlier: Promise<unknown>, work: () => Promise<Result>) {
    const result = earlier.then(work);
    everything = Promise.allSettled([everything, result]).then(() => {});
    return result;
  }
  function alone<Result>(work: () => Promise<Result>) {
    const result = after(everything, work);
    lastWrite = everything;
    return result;
  }

  return {
    read: <Result>(work: (db: Db) => Promise<Result>) => after(lastWrite, () => work(db)),
    transaction: <Result>(work: (db: Db) => Promise<Result>) =>
      alone(async () => {
        let result: Result | undefined;
        await sqlite.withTransactionAsync(async () => {
          result = await work(db);
        });
        return result as Result;
      }),
    close: () => alone(() => sqlite.closeAsync()),
  };
}
