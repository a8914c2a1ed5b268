// Records as JSON that SQLite makes. A helper and all her records then take one round trip, and
// `JSON.parse` makes the objects far faster than drizzle's relational queries can.
import { getTableColumns, getTableName, sql, type Column, type SQL } from 'drizzle-orm';
import type { TableName } from '../domain/records';
import type { Db } from './connection';
import * as tables from './schema';

export const snakeCase = (key: string) =>
  key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** A column's value as a record has it. */
export function jsonOf(column: string, type: string | undefined) {
  if (type === 'json') return `json("${column}")`;
  return type === 'boolean' ? `json(iif("${column}", 'true', 'false'))` : `"${column}"`;
}

/** The current row of a table as a record, with any further keys. */
export function recordOf(name: TableName, more: Record<string, SQL> = {}) {
  const columns: Record<string, Column> = getTableColumns(tables[name]);
  const pairs = Object.entries(columns).map(
    ([key, { dataType }]) => `'${key}', ${jsonOf(snakeCase(key), dataType)}`,
  );
  return objectOf(more, [sql.raw(pairs.join())]);
}

export const objectOf = (values: Record<string, SQL>, pairs: SQL[] = []) =>
  sql`json_object(${sql.join(
    [...pairs, ...Object.entries(values).map(([key, value]) => sql`'${sql.raw(key)}', ${value}`)],
    sql`,`,
  )})`;

/** The rows of a table that match, in the order in which they were added. */
export function listOf(name: TableName, where: SQL, item = recordOf(name)) {
  const table = sql.raw(getTableName(tables[name]));
  return sql`json((select json_group_array(${item} order by rowid) from ${table} where ${where}))`;
}

export async function readJson<Result>(db: Db, json: SQL) {
  const [row] = await db.values<[string]>(sql`select ${json}`);
  return JSON.parse((row as [string])[0]) as Result;
}
