import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Helper } from '../domain/records';
import type { Figures } from '../domain/snapshot';
import {
  DAY_BASES,
  EXTRA_KINDS,
  LANGUAGES,
  LIMITS,
  METHODS,
  PAYMENT_TYPES,
  PERIOD_STATUSES,
  REPAYMENT_KINDS,
  SHIFTS,
  STATUSES,
  type Status,
} from '../domain/vocabulary';
import { checks, isDay, isMonth, isWhole, oneOf } from './checks';

const id = () => text().primaryKey();
const flag = () => integer({ mode: 'boolean' }).notNull();
const helperId = () =>
  text()
    .notNull()
    .references(() => helpers.id);
const paymentId = () =>
  text()
    .notNull()
    .references(() => payments.id);

export const helpers = sqliteTable(
  'helpers',
  {
    id: id(),
    name: text().notNull(),
    joinDate: text().notNull(),
    endDate: text(),
    createdAt: text().notNull(),
    archived: flag(),
    language: text({ enum: LANGUAGES }),
    gaps: text({ mode: 'json' }).$type<Helper['gaps']>().notNull(),
  },
  (t) =>
    checks('helpers', {
      name: sql`length(${t.name}) between 1 and ${sql.raw(String(LIMITS.name))}`,
      dates: sql`${isDay(t.joinDate)} and ${isDay(t.endDate)} and ${t.endDate} >= ${t.joinDate}`,
      language: oneOf(t.language),
    }),
);

export const salaryTerms = sqliteTable(
  'salary_terms',
  {
    id: id(),
    helperId: helperId(),
    monthlyAmountPaise: integer().notNull(),
    effectiveFrom: text().notNull(),
    dayBasis: text({ enum: DAY_BASES }).notNull(),
    paidLeaveDays: integer().notNull(),
  },
  (t) => [
    uniqueIndex('salary_terms_by_date').on(t.helperId, t.effectiveFrom),
    ...checks('salary_terms', {
      amount: isWhole(t.monthlyAmountPaise, 1),
      date: isDay(t.effectiveFrom),
      basis: oneOf(t.dayBasis),
      leave: isWhole(t.paidLeaveDays, 0, LIMITS.paidLeaveDays),
    }),
  ],
);

export const schedules = sqliteTable(
  'schedules',
  {
    id: id(),
    helperId: helperId(),
    effectiveFrom: text().notNull(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    morning: flag(),
    evening: flag(),
  },
  (t) => [
    uniqueIndex('schedules_by_date').on(t.helperId, t.effectiveFrom),
    ...checks('schedules', {
      date: isDay(t.effectiveFrom),
      weekdays: sql`json_array_length(${t.weekdays}) > 0`,
      shifts: sql`${t.morning} or ${t.evening}`,
    }),
  ],
);

export const attendance = sqliteTable(
  'attendance',
  {
    id: id(),
    helperId: helperId(),
    date: text().notNull(),
    shift: text({ enum: SHIFTS }).notNull(),
    status: text({ enum: STATUSES }).notNull(),
    arrivalTime: text(),
    memberCount: integer(),
    workDone: text({ mode: 'json' }).$type<string[]>().notNull(),
    foodPrepared: text(),
    notes: text(),
    notesLang: text({ enum: LANGUAGES }).notNull(),
    updatedAt: text().notNull(),
  },
  (t) => [
    uniqueIndex('attendance_by_shift').on(t.helperId, t.date, t.shift),
    // Dues need only the unpaid shifts, however many years of other marks there are.
    index('attendance_unpaid')
      .on(t.helperId, t.date, t.shift, t.status)
      .where(sql`status = 'ABSENT_UNPAID'`),
    ...checks('attendance', {
      date: isDay(t.date),
      shift: oneOf(t.shift),
      status: oneOf(t.status),
      arrival: sql`${t.arrivalTime} glob '[0-2][0-9]:[0-5][0-9]'`,
      members: isWhole(t.memberCount, 1, LIMITS.members),
      notes: sql`length(${t.notes}) <= ${sql.raw(String(LIMITS.notes))}`,
      language: oneOf(t.notesLang),
    }),
  ],
);

export const plans = sqliteTable(
  'plans',
  {
    id: id(),
    helperId: helperId(),
    date: text().notNull(),
    shift: text({ enum: SHIFTS }).notNull(),
    status: text({ enum: STATUSES }).$type<Exclude<Status, 'NOT_MARKED'>>().notNull(),
  },
  (t) => [
    uniqueIndex('plans_by_shift').on(t.helperId, t.date, t.shift),
    ...checks('plans', {
      date: isDay(t.date),
      shift: oneOf(t.shift),
      status: sql`${oneOf(t.status)} and ${t.status} <> 'NOT_MARKED'`,
    }),
  ],
);

export const periods = sqliteTable(
  'periods',
  {
    id: id(),
    helperId: helperId(),
    month: text().notNull(),
    status: text({ enum: PERIOD_STATUSES }).notNull(),
    finalisedAt: text(),
    snapshot: text({ mode: 'json' }).$type<Figures>(),
    earlierPayables: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (t) => [
    uniqueIndex('periods_by_month').on(t.helperId, t.month),
    ...checks('periods', {
      month: isMonth(t.month),
      status: oneOf(t.status),
      snapshot: sql`(${t.status} = 'FINALISED') = (${t.snapshot} is not null)`,
      finalised_at: sql`(${t.status} = 'FINALISED') = (${t.finalisedAt} is not null)`,
    }),
  ],
);

export const extras = sqliteTable(
  'extras',
  {
    id: id(),
    helperId: helperId(),
    date: text().notNull(),
    kind: text({ enum: EXTRA_KINDS }).notNull(),
    amountPaise: integer().notNull(),
    description: text().notNull(),
  },
  (t) => [
    index('extras_by_date').on(t.helperId, t.date),
    ...checks('extras', {
      date: isDay(t.date),
      kind: oneOf(t.kind),
      amount: isWhole(t.amountPaise, 1),
    }),
  ],
);

export const payments = sqliteTable(
  'payments',
  {
    id: id(),
    helperId: helperId(),
    date: text().notNull(),
    amountPaise: integer().notNull(),
    method: text({ enum: METHODS }).notNull(),
    type: text({ enum: PAYMENT_TYPES }).notNull(),
    periodMonth: text(),
    note: text(),
    instalmentPaise: integer(),
    settledWith: text(),
    extraId: text().references(() => extras.id),
  },
  (t) => [
    index('payments_by_date').on(t.helperId, t.date),
    uniqueIndex('payments_by_extra').on(t.extraId),
    ...checks('payments', {
      date: isDay(t.date),
      amounts: sql`${isWhole(t.amountPaise, 1)} and ${isWhole(t.instalmentPaise, 1)}`,
      method: oneOf(t.method),
      type: oneOf(t.type),
      months: sql`${isMonth(t.periodMonth)} and ${isMonth(t.settledWith)}`,
    }),
  ],
);

export const allocations = sqliteTable(
  'allocations',
  {
    id: id(),
    paymentId: paymentId(),
    periodMonth: text().notNull(),
    amountPaise: integer().notNull(),
  },
  (t) => [
    index('allocations_by_advance').on(t.paymentId),
    ...checks('allocations', { month: isMonth(t.periodMonth), amount: isWhole(t.amountPaise, 1) }),
  ],
);

export const repayments = sqliteTable(
  'repayments',
  {
    id: id(),
    paymentId: paymentId(),
    date: text().notNull(),
    amountPaise: integer().notNull(),
    kind: text({ enum: REPAYMENT_KINDS }).notNull(),
  },
  (t) => [
    index('repayments_by_advance').on(t.paymentId),
    ...checks('repayments', {
      date: isDay(t.date),
      amount: isWhole(t.amountPaise, 1),
      kind: oneOf(t.kind),
    }),
  ],
);

/** Named JSON values: the user's settings, and what this device remembers about itself. */
export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
