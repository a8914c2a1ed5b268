import { z } from 'zod';
import { day, month, paise } from './fields';
import { sumOf, totalPaise } from './lists';
import { SHIFTS, STATUSES } from './vocabulary';

const whole = z.int().min(0);

/** `monthlyPaise × count ÷ divisor`, which is how the line is printed. */
const lineSchema = z.strictObject({
  monthlyPaise: paise,
  count: whole,
  divisor: z.int().positive(),
  amountPaise: whole,
});

const figuresSchema = z.strictObject({
  version: z.literal(1),
  month,
  workingDays: whole,
  scheduledShifts: whole,
  counts: z.record(z.enum(STATUSES), whole),
  offScheduleMarks: whole,
  /** The distinct rates, rounded for display, in order of first use. */
  rates: z.array(z.strictObject({ ratePaise: whole, shifts: whole })),
  baseLines: z.array(lineSchema),
  /** Brings the base lines to exactly one month's pay. */
  baseAdjustment: z.int(),
  base: whole,
  deductionLines: z.array(
    lineSchema.extend({ shifts: z.array(z.strictObject({ date: day, shift: z.enum(SHIFTS) })) }),
  ),
  /** Keeps the deduction within the base, and equal to it when every shift is unpaid. */
  deductionAdjustment: z.int(),
  deduction: whole,
  extras: whole,
  payable: whole,
});

/** A month's figures down to what is payable. Finalising stores them as they are. */
export type Figures = z.output<typeof figuresSchema>;

export const snapshotSchema = figuresSchema.refine(
  (figures) =>
    totalPaise(figures.baseLines) + figures.baseAdjustment === figures.base &&
    totalPaise(figures.deductionLines) + figures.deductionAdjustment === figures.deduction &&
    figures.base - figures.deduction + figures.extras === figures.payable &&
    sumOf(STATUSES, (status) => figures.counts[status]) === figures.scheduledShifts,
  'figuresDisagree',
);
