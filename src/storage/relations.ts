// These let one statement fetch a helper with all her records: each statement is a round trip.
import { relations } from 'drizzle-orm';
import * as tables from './schema';

const { helpers, payments } = tables;
const OF_A_HELPER = [
  'salaryTerms',
  'schedules',
  'attendance',
  'plans',
  'periods',
  'extras',
] as const;

export const relationalSchema = {
  ...tables,
  ofHelpers: relations(helpers, ({ many }) => ({
    salaryTerms: many(tables.salaryTerms),
    schedules: many(tables.schedules),
    attendance: many(tables.attendance),
    plans: many(tables.plans),
    periods: many(tables.periods),
    extras: many(tables.extras),
    payments: many(payments),
  })),
  ofPayments: relations(payments, ({ one, many }) => ({
    helper: one(helpers, { fields: [payments.helperId], references: [helpers.id] }),
    allocations: many(tables.allocations),
    repayments: many(tables.repayments),
  })),
  ...(Object.fromEntries([
    ...OF_A_HELPER.map((name) => [
      `${name}Helper`,
      relations(tables[name], ({ one }) => ({
        helper: one(helpers, { fields: [tables[name].helperId], references: [helpers.id] }),
      })),
    ]),
    ...(['allocations', 'repayments'] as const).map((name) => [
      `${name}Payment`,
      relations(tables[name], ({ one }) => ({
        payment: one(payments, { fields: [tables[name].paymentId], references: [payments.id] }),
      })),
    ]),
  ]) as object),
};
