import { and, eq, inArray } from 'drizzle-orm';
import * as tables from '../../storage/schema';
import type { Command, Query } from '../command';
import { loadRow } from '../load';
import { noteChange } from '../preferences';

const { helpers, payments, allocations, repayments, attendance, extras, periods } = tables;
const { plans, schedules, salaryTerms } = tables;

export type Belongings = Record<'attendance' | 'payments' | 'extras' | 'periods', number>;

/** How many records would go with a helper. Only finalised periods are counted. */
export const belongingsQuery = (helperId: string): Query<Belongings> => ({
  key: ['belongings', helperId],
  fetch: async (db) => ({
    attendance: await db.$count(attendance, eq(attendance.helperId, helperId)),
    payments: await db.$count(payments, eq(payments.helperId, helperId)),
    extras: await db.$count(extras, eq(extras.helperId, helperId)),
    periods: await db.$count(
      periods,
      and(eq(periods.helperId, helperId), eq(periods.status, 'FINALISED')),
    ),
  }),
});

/** Removes her and all her records, finalised or not. The way back is the copy made before it. */
export const deleteHelper: Command<{ helperId: string }> = async (context, { helperId }) => {
  const { db } = context;
  await loadRow(db, 'helpers', helperId);
  const hers = db.select({ id: payments.id }).from(payments).where(eq(payments.helperId, helperId));
  for (const table of [allocations, repayments]) {
    await db.delete(table).where(inArray(table.paymentId, hers));
  }
  for (const table of [payments, extras, periods, plans, attendance, schedules, salaryTerms]) {
    await db.delete(table).where(eq(table.helperId, helperId));
  }
  await db.delete(helpers).where(eq(helpers.id, helperId));
  await noteChange(db, context.today);
  context.announce('everything');
};
