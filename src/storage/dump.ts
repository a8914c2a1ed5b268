// SQLite writes the JSON itself, so a backup creates no object for each row on the UI thread.
import { getTableColumns, getTableName, sql, type Column } from 'drizzle-orm';
import type { TableName } from '../domain/records';
import type { Db } from './connection';
import { jsonOf } from './json';
import * as tables from './schema';

const ROWS_PER_PAGE = 1000;

const camelCase = (name: string) =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/**
 * Reads a table as pages of JSON objects, each after a comma and on its own line. The columns are
 * the database's own, so it also reads one that is still to be migrated.
 * Null if that has no such table yet.
 */
export async function pagesOf(db: Db, name: TableName) {
  const table = tables[name];
  const known: Record<string, Column> = getTableColumns(table);
  const columns = await db.values<[string]>(
    sql`select name from pragma_table_info(${getTableName(table)})`,
  );
  if (columns.length === 0) return null;
  const pairs = columns.map(([column]) => {
    const key = camelCase(column);
    return `'${key}', ${jsonOf(column, known[key]?.dataType)}`;
  });
  const [[lastRow] = [0]] = await db.values<[number]>(
    sql`select coalesce(max(rowid), 0) from ${table}`,
  );

  return Array.from({ length: Math.ceil(lastRow / ROWS_PER_PAGE) }, (_, page) => async (db: Db) => {
    const [row] = await db.values<[string | null]>(sql`
      select group_concat(',' || char(10) || json_object(${sql.raw(pairs.join())}), '') from ${table}
      where rowid > ${page * ROWS_PER_PAGE} and rowid <= ${(page + 1) * ROWS_PER_PAGE}`);
    return row?.[0] ?? null;
  });
}

/** A number that differs once anything has been written on this connection. */
export async function revisionOf(db: Db) {
  const [row] = await db.values<[number]>(sql`select total_changes()`);
  return row?.[0] ?? 0;
}
