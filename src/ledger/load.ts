import { sql, type SQL } from 'drizzle-orm';
import type { Book, PaymentWithParts } from '../domain/book';
import type { Month } from '../domain/calendar';
import type { Contract } from '../domain/contract';
import type { TableName } from '../domain/records';
import type { Db } from '../storage/connection';
import { listOf, objectOf, readJson, recordOf } from '../storage/json';
import { rowsById } from '../storage/rows';
import { found } from './command';

export type MonthSpan = { from: Month; to: Month };

export const loadRow = async <Name extends TableName>(db: Db, table: Name, id: string) =>
  found((await rowsById(db, table, [id]))[0]);

/** Within `loadContracts`, the rows of a table that belong to each helper. */
export const hers = (table: TableName, where = sql`true`, item?: SQL) =>
  listOf(table, sql`helper_id = helpers.id and (${where})`, item);

/** One helper, or all of them in the order in which they were added, with any further records. */
export function loadContracts<Loaded extends Contract = Contract>(
  db: Db,
  helperId?: string,
  more: Record<string, SQL> = {},
) {
  const contract = objectOf({
    helper: recordOf('helpers'),
    salaryTerms: hers('salaryTerms'),
    schedules: hers('schedules'),
    ...more,
  });
  const which = helperId === undefined ? sql`true` : sql`id = ${helperId}`;
  return readJson<Loaded[]>(db, listOf('helpers', which, contract));
}

export const loadContract = async (db: Db, helperId: string) =>
  found((await loadContracts(db, helperId))[0]);

/** A payment together with its uses as an advance. */
export const withParts = () =>
  recordOf('payments', {
    allocations: listOf('allocations', sql`payment_id = payments.id`),
    repayments: listOf('repayments', sql`payment_id = payments.id`),
  });

export const loadPayments = (db: Db, where: SQL) =>
  readJson<PaymentWithParts[]>(db, listOf('payments', where, withParts()));

export const isOutstanding = sql`type = 'ADVANCE' and amount_paise >
  (select total(amount_paise) from allocations where payment_id = payments.id) +
  (select total(amount_paise) from repayments where payment_id = payments.id)`;

/** Books that hold some months, in one statement. */
export function loadBooks(db: Db, { from, to }: MonthSpan, helperId?: string) {
  // A month sorts before its own days, so these bounds serve for both.
  const within = sql`between ${from} and ${`${to}-31`}`;
  const isUsed = sql`type = 'ADVANCE' and (
    exists (select 1 from allocations where payment_id = payments.id and period_month ${within}) or
    exists (select 1 from repayments where payment_id = payments.id and date ${within}))`;
  return loadContracts<Book>(db, helperId, {
    attendance: hers('attendance', sql`date ${within}`),
    plans: hers('plans', sql`date ${within}`),
    periods: hers('periods', sql`month ${within}`),
    extras: hers('extras', sql`date ${within}`),
    payments: hers(
      'payments',
      sql`date ${within} or period_month ${within} or settled_with ${within}
        or ${isOutstanding} or ${isUsed}`,
      withParts(),
    ),
  });
}

export const loadBook = async (db: Db, helperId: string, from: Month, to = from) =>
  found((await loadBooks(db, { from, to }, helperId))[0]);
