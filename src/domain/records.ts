// Every stored record. A key with a default is one that a backup file may leave out.
import { z } from 'zod';
import { day, id, instant, month, name, paise, shortText, text, time } from './fields';
import { snapshotSchema } from './snapshot';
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
} from './vocabulary';

export const helperSchema = z.strictObject({
  id,
  name,
  joinDate: day,
  endDate: day.nullable(),
  createdAt: instant,
  archived: z.boolean(),
  /** The language of her slip; null follows the app. */
  language: z.enum(LANGUAGES).nullable().default(null),
  /** The days between leaving and rejoining, both ends included. */
  gaps: z.array(z.strictObject({ from: day, to: day })).default([]),
});

export const salaryTermSchema = z.strictObject({
  id,
  helperId: id,
  monthlyAmountPaise: paise,
  effectiveFrom: day,
  dayBasis: z.enum(DAY_BASES).default('SCHEDULED'),
  paidLeaveDays: z.int().min(0).max(LIMITS.paidLeaveDays).default(0),
});

export const scheduleSchema = z.strictObject({
  id,
  helperId: id,
  effectiveFrom: day,
  weekdays: z.array(z.int().min(1).max(7)).min(1, 'weekdayMissing'),
  morning: z.boolean(),
  evening: z.boolean(),
});

export const markSchema = z.strictObject({
  id,
  helperId: id,
  date: day,
  shift: z.enum(SHIFTS),
  status: z.enum(STATUSES),
  arrivalTime: time.nullable(),
  memberCount: z
    .int('badMembers')
    .min(1, 'badMembers')
    .max(LIMITS.members, 'badMembers')
    .nullable(),
  workDone: z.array(text),
  foodPrepared: text.nullable(),
  notes: shortText.nullable(),
  notesLang: z.enum(LANGUAGES),
  updatedAt: instant,
});

/** What is expected of a shift that was still to come. It has no effect on pay. */
export const planSchema = markSchema
  .pick({ id: true, helperId: true, date: true, shift: true })
  .extend({ status: z.enum(STATUSES).exclude(['NOT_MARKED']) });

export const periodSchema = z.strictObject({
  id,
  helperId: id,
  month,
  status: z.enum(PERIOD_STATUSES),
  finalisedAt: instant.nullable(),
  snapshot: snapshotSchema.nullable(),
  /** What was payable each time that the month was reopened, in paise, oldest first. */
  earlierPayables: z.array(z.int().min(0)).default([]),
});

export const paymentSchema = z.strictObject({
  id,
  helperId: id,
  date: day,
  amountPaise: paise,
  method: z.enum(METHODS),
  type: z.enum(PAYMENT_TYPES),
  periodMonth: month.nullable(),
  note: text.nullable(),
  /** What an advance is to be paid back at, each month. */
  instalmentPaise: paise.nullable().default(null),
  /** The month whose settling handed this over, which may differ from the month it pays for. */
  settledWith: month.nullable().default(null),
  /** The extra that was recorded as already handed over. */
  extraId: id.nullable().default(null),
});

export const allocationSchema = z.strictObject({
  id,
  paymentId: id,
  periodMonth: month,
  amountPaise: paise,
});

/** Part of an advance that she paid back herself, or that was forgiven. */
export const repaymentSchema = z.strictObject({
  id,
  paymentId: id,
  date: day,
  amountPaise: paise,
  kind: z.enum(REPAYMENT_KINDS),
});

export const extraSchema = z.strictObject({
  id,
  helperId: id,
  date: day,
  kind: z.enum(EXTRA_KINDS),
  amountPaise: paise,
  description: text,
});

export const settingsSchema = z.strictObject({
  language: z.enum(['device', ...LANGUAGES]),
  theme: z.enum(['device', 'light', 'dark']),
  reminders: z.strictObject({
    amEnabled: z.boolean(),
    amTime: time,
    pmEnabled: z.boolean(),
    pmTime: time,
    reviewEnabled: z.boolean(),
    reviewDay: z.int().min(1).max(28),
    reviewTime: time,
    permissionGranted: z.boolean(),
  }),
});

export type Helper = z.output<typeof helperSchema>;
export type SalaryTerm = z.output<typeof salaryTermSchema>;
export type Schedule = z.output<typeof scheduleSchema>;
export type Mark = z.output<typeof markSchema>;
export type Plan = z.output<typeof planSchema>;
export type Period = z.output<typeof periodSchema>;
export type Payment = z.output<typeof paymentSchema>;
export type Allocation = z.output<typeof allocationSchema>;
export type Repayment = z.output<typeof repaymentSchema>;
export type Extra = z.output<typeof extraSchema>;
export type Settings = z.output<typeof settingsSchema>;

/** Each table's record, under the name that it has in the database schema and in a backup. */
export type Records = {
  helpers: Helper;
  salaryTerms: SalaryTerm;
  schedules: Schedule;
  attendance: Mark;
  plans: Plan;
  periods: Period;
  extras: Extra;
  payments: Payment;
  allocations: Allocation;
  repayments: Repayment;
};
export type TableName = keyof Records;
