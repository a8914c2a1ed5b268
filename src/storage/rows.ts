// Rows go to SQLite as one JSON parameter. Any number of them then takes one statement, whose text
// never varies, and the limit on bound variables doesn't apply. `jsonb_each` parses it once, where
// `json_each` would parse each row again.
import { getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { Records, TableName } from '../domain/records';
import type { Db } from './connection';
import { snakeCase } from './json';
import * as tables from './schema';

/** Every table of records, with parents before the tables that refer to them. */
export const TABLE_NAMES = [
  'helpers',
  'salaryTerms',
  'schedules',
  'attendance',
  'plans',
  'periods',
  'extras',
  'payments',
  'allocations',
  'repayments',
] as const satisfies TableName[];

export const isAmong = (column: SQLWrapper, values: readonly string[]) =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** Inserts rows, replacing those that have the same id. */
export async function putRows<Name extends TableName>(db: Db, name: Name, rows: Records[Name][]) {
  if (rows.length === 0) return;
  const keys = Object.keys(getTableColumns(tables[name]));
  const columns = keys.map(snakeCase);
  await db.run(sql`
    insert into ${tables[name]} (${sql.raw(columns.join())})
    select ${sql.raw(keys.map((key) => `value ->> '${key}'`).join())}
    from jsonb_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update
    set ${sql.raw(
      columns
        .slice(1)
        .map((column) => `${column} = excluded.${column}`)
        .join(),
    )}`);
}

export async function deleteRows(db: Db, name: TableName, ids: string[]) {
  if (ids.length > 0) await db.delete(tables[name]).where(isAmong(tables[name].id, ids));
}

export async function rowsById<Name extends TableName>(db: Db, name: Name, ids: string[]) {
  const table = tables[name as TableName];
  return (await db.select().from(table).where(isAmong(table.id, ids))) as Records[Name][];
}
