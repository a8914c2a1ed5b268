// What a user may enter. Forms build on these schemas, and commands check them again.
import { z } from 'zod';
import { day, entryPaise, month, shortText } from './fields';
import {
  extraSchema,
  helperSchema,
  markSchema,
  paymentSchema,
  repaymentSchema,
  salaryTermSchema,
  scheduleSchema,
} from './records';
import { Refusal } from './refusal';

export const profileEntry = z.object(
  helperSchema.pick({ name: true, joinDate: true, endDate: true, language: true }).shape,
);

export const termsEntry = z.object({
  ...salaryTermSchema.pick({ effectiveFrom: true, dayBasis: true, paidLeaveDays: true }).shape,
  ...scheduleSchema.pick({ weekdays: true, morning: true, evening: true }).shape,
  monthlyAmountPaise: entryPaise,
});

export const hasAShift = z.refine<{ morning: boolean; evening: boolean }>(
  ({ morning, evening }) => morning || evening,
  { message: 'shiftMissing', path: ['morning'] },
);

export const shiftEntry = z.object({
  ...markSchema.omit({ id: true, helperId: true, updatedAt: true }).shape,
  foodPrepared: shortText.nullable(),
});

export const paymentEntry = z.object({
  ...paymentSchema.pick({ date: true, method: true, type: true }).shape,
  amountPaise: entryPaise,
  /** The month that a salary payment is for, or that a new advance is taken from at once. */
  month: month.nullable(),
  instalmentPaise: entryPaise.nullable().default(null),
  note: shortText.nullable().default(null),
});

export const allocationEntry = z.object({ month, amountPaise: entryPaise });

export const repaymentEntry = z.object({
  date: day,
  amountPaise: entryPaise,
  kind: repaymentSchema.shape.kind,
});

export const extraEntry = z.object({
  date: day,
  kind: extraSchema.shape.kind,
  amountPaise: entryPaise,
  description: shortText,
  /** How it was paid, if it has already been handed over. */
  handedOverBy: paymentSchema.shape.method.nullable().default(null),
});

/** Parses a command's input, and refuses with the first problem. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal({
    code: 'invalid',
    field: issue?.path.join('.') ?? '',
    problem: issue?.message ?? '',
  });
}
