import { z } from 'zod';
import { instant } from '../domain/fields';
import * as records from '../domain/records';

export const FORMAT = 'helper-ledger';
export const VERSION = 1;

export const backupSchema = z.strictObject({
  format: z.literal(FORMAT),
  version: z.literal(VERSION),
  exportedAt: instant,
  helpers: z.array(records.helperSchema),
  salaryTerms: z.array(records.salaryTermSchema),
  schedules: z.array(records.scheduleSchema),
  attendance: z.array(records.markSchema),
  periods: z.array(records.periodSchema),
  payments: z.array(records.paymentSchema),
  allocations: z.array(records.allocationSchema),
  extras: z.array(records.extraSchema),
  plans: z.array(records.planSchema).default([]),
  repayments: z.array(records.repaymentSchema).default([]),
  settings: records.settingsSchema.optional(),
});

export type Tables = { [Name in records.TableName]: records.Records[Name][] };
export type Backup = Tables & { settings?: records.Settings };

export type BackupProblem = {
  code:
    | 'tooLarge'
    | 'unreadable'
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
};

export const writeBackup = (backup: Backup, now: Date) =>
  JSON.stringify({ format: FORMAT, version: VERSION, exportedAt: now.toISOString(), ...backup });

export type Summary = { helpers: number; range: { from: string; to: string } | null };

export function summaryOf({ helpers, attendance, payments, extras, repayments }: Tables): Summary {
  let range: Summary['range'] = null;
  for (const { date } of [attendance, payments, extras, repayments].flat()) {
    range ??= { from: date, to: date };
    if (date < range.from) range.from = date;
    if (date > range.to) range.to = date;
  }
  return { helpers: helpers.length, range };
}
