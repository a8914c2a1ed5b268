import { z } from 'zod';
import { blankBook } from '@/domain/book';
import { monthOf, type Day } from '@/domain/calendar';
import { termsEntry } from '@/domain/entries';
import { day, typedAmount } from '@/domain/fields';
import { worthOfShifts } from '@/domain/pay';
import type { Helper } from '@/domain/records';
import { statementOf } from '@/domain/statement';
import { SHIFTS } from '@/domain/vocabulary';
import { versionsOf } from '@/ledger/commands/terms';

/** The fields that adding a helper and changing her terms have in common. */
export const termsForm = z.object({
  effectiveFrom: day,
  salary: typedAmount,
  weekdays: termsEntry.shape.weekdays,
  shifts: z.enum([...SHIFTS, 'BOTH']),
  dayBasis: termsEntry.shape.dayBasis.unwrap(),
  paidLeaveDays: termsEntry.shape.paidLeaveDays.unwrap(),
});

export type TypedTerms = z.input<typeof termsForm>;

export const termsOf = (values: z.output<typeof termsForm>) => ({
  effectiveFrom: values.effectiveFrom,
  monthlyAmountPaise: values.salary,
  dayBasis: values.dayBasis,
  paidLeaveDays: values.paidLeaveDays,
  weekdays: values.weekdays,
  morning: values.shifts !== 'PM',
  evening: values.shifts !== 'AM',
});

/** What the terms typed so far would pay from their date, in the month of `on`. */
export function previewOf(typed: unknown, on: Day, endDate: Day | null = null) {
  const parsed = termsForm.safeParse(typed);
  if (!parsed.success) return null;
  const { term, schedule } = versionsOf('', termsOf(parsed.data));
  const joinDate = term.effectiveFrom;
  const helper: Helper = {
    id: '',
    name: '',
    joinDate,
    endDate,
    createdAt: '',
    archived: false,
    language: null,
    gaps: [],
  };
  const contract = {
    helper,
    salaryTerms: [{ ...term, id: '' }],
    schedules: [{ ...schedule, id: '' }],
  };
  const { month, figures, days } = statementOf(blankBook(contract), monthOf(on), on);
  const shiftsADay = parsed.data.shifts === 'BOTH' ? 2 : 1;
  return {
    month,
    pay: figures.payable,
    dayCosts: days[0] ? worthOfShifts(days[0], shiftsADay) : 0,
  };
}
