import { and, between, eq, or, sql } from 'drizzle-orm';
import type { Book } from '../domain/book';
import { firstDayOf, type Month } from '../domain/calendar';
import type { Contract } from '../domain/contract';
import type { TableName } from '../domain/records';
import type { Db } from '../storage/connection';
import { rowsById } from '../storage/rows';
import { attendance, extras, helpers, payments, periods, plans } from '../storage/schema';
import { found } from './command';

export type MonthSpan = { from: Month; to: Month };

/** One helper, or all of them in the order in which they were added. */
const helpersOf = (helperId?: string) => ({
  where: helperId === undefined ? undefined : eq(helpers.id, helperId),
  orderBy: sql`rowid`,
});

// A relational query gives every drizzle column the outer table's alias, so these name the others.
const isOutstanding = sql`${payments.amountPaise} >
  (select total(amount_paise) from allocations where payment_id = ${payments.id}) +
  (select total(amount_paise) from repayments where payment_id = ${payments.id})`;
const isUsedWithin = ({ from, to }: MonthSpan) => sql`(
  exists (select 1 from allocations
    where payment_id = ${payments.id} and period_month between ${from} and ${to}) or
  exists (select 1 from repayments
    where payment_id = ${payments.id} and substr(date, 1, 7) between ${from} and ${to}))`;

const isAdvance = eq(payments.type, 'ADVANCE');
/** Loads a payment together with its uses as an advance. */
export const PARTS = { allocations: true, repayments: true } as const;

export const loadRow = async <Name extends TableName>(db: Db, table: Name, id: string) =>
  found((await rowsById(db, table, [id]))[0]);

export async function loadContracts(db: Db, helperId?: string): Promise<Contract[]> {
  const rows = await db.query.helpers.findMany({
    ...helpersOf(helperId),
    with: { salaryTerms: true, schedules: true },
  });
  return rows.map(({ salaryTerms, schedules, ...helper }) => ({ helper, salaryTerms, schedules }));
}

export const loadContract = async (db: Db, helperId: string) =>
  found((await loadContracts(db, helperId))[0]);

export const loadOutstandingAdvances = (db: Db, helperId?: string) =>
  db.query.payments.findMany({
    where: and(
      helperId === undefined ? undefined : eq(payments.helperId, helperId),
      isAdvance,
      isOutstanding,
    ),
    with: PARTS,
  });

/** Books that hold some months, in one statement. */
export async function loadBooks(db: Db, span: MonthSpan, helperId?: string): Promise<Book[]> {
  const { from, to } = span;
  const days = [firstDayOf(from), `${to}-31`] as const;
  const rows = await db.query.helpers.findMany({
    ...helpersOf(helperId),
    with: {
      salaryTerms: true,
      schedules: true,
      attendance: { where: between(attendance.date, ...days) },
      plans: { where: between(plans.date, ...days) },
      periods: { where: between(periods.month, from, to) },
      extras: { where: between(extras.date, ...days) },
      payments: {
        where: or(
          between(payments.date, ...days),
          between(payments.periodMonth, from, to),
          between(payments.settledWith, from, to),
          and(isAdvance, or(isOutstanding, isUsedWithin(span))),
        ),
        with: PARTS,
      },
    },
  });
  return rows.map(
    ({ id, name, joinDate, endDate, createdAt, archived, language, gaps, ...records }) => ({
      helper: { id, name, joinDate, endDate, createdAt, archived, language, gaps },
      ...records,
    }),
  );
}

export const loadBook = async (db: Db, helperId: string, from: Month, to = from) =>
  found((await loadBooks(db, { from, to }, helperId))[0]);
