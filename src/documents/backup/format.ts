import { z } from 'zod';
import { instant } from '../../domain/fields';
import * as records from '../../domain/records';
import { FORMAT, VERSION } from './writer';

export const RECORD_SCHEMAS = {
  helpers: records.helperSchema,
  salaryTerms: records.salaryTermSchema,
  schedules: records.scheduleSchema,
  attendance: records.markSchema,
  periods: records.periodSchema,
  payments: records.paymentSchema,
  allocations: records.allocationSchema,
  extras: records.extraSchema,
  plans: records.planSchema,
  repayments: records.repaymentSchema,
} satisfies Record<records.TableName, z.ZodType>;

const rows = z.array(z.unknown());

/** The file around its records, which are checked one at a time. */
export const envelopeSchema = z.strictObject({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  exportedAt: instant,
  helpers: rows,
  salaryTerms: rows,
  schedules: rows,
  attendance: rows,
  periods: rows,
  payments: rows,
  allocations: rows,
  extras: rows,
  plans: rows.default([]),
  repayments: rows.default([]),
  settings: records.settingsSchema.optional(),
});

export type Tables = { [Name in records.TableName]: records.Records[Name][] };
export type Backup = Tables & { settings?: records.Settings };
export type BackupFile = Backup & { exportedAt: string };

export type BackupProblem = {
  code:
    | 'tooLarge'
    | 'unreadable'
    | 'encoding'
    | 'notJson'
    | 'format'
    | 'version'
    | 'unknownKey'
    | 'invalid'
    | 'duplicate'
    | 'reference'
    | 'dateOrder'
    | 'noTerms'
    | 'noShift'
    | 'snapshot'
    | 'notAdvance'
    | 'overAllocated';
  /** The key or version that is at fault. */
  name?: string;
  /** Records are numbered from 1. */
  at?: { table: records.TableName; number: number };
  /** Whose record it is and for when, as far as that can be read. */
  about?: { helper?: string; date?: string };
};

export type Summary = { helpers: number; range: { from: string; to: string } | null };

export function summaryOf({ helpers, attendance, payments, extras, repayments }: Tables): Summary {
  let range: Summary['range'] = null;
  for (const dated of [attendance, payments, extras, repayments]) {
    for (const { date } of dated) {
      range ??= { from: date, to: date };
      if (date < range.from) range.from = date;
      if (date > range.to) range.to = date;
    }
  }
  return { helpers: helpers.length, range };
}
