import { sql, type SQL } from 'drizzle-orm';
import { check, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

// A CHECK passes when it is NULL, so each of these also allows NULL in a nullable column.
export const oneOf = (column: SQLiteColumn) =>
  sql`${column} in (${sql.raw((column.enumValues ?? []).map((value) => `'${value}'`).join(', '))})`;
export const isDay = (column: SQLiteColumn) => sql`date(${column}, '+0 days') is ${column}`;
export const isMonth = (column: SQLiteColumn) =>
  sql`strftime('%Y-%m', ${column} || '-01') is ${column}`;
// An INTEGER column would otherwise accept a fraction.
export const isWhole = (column: SQLiteColumn, from: number, to = Number.MAX_SAFE_INTEGER) =>
  sql`typeof(${column}) in ('integer', 'null') and ${column} ${sql.raw(`between ${from} and ${to}`)}`;
export const checks = (table: string, rules: Record<string, SQL>) =>
  Object.entries(rules).map(([name, rule]) => check(`${table}_${name}`, rule));
