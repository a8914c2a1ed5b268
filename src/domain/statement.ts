import { advancesIn, allocatedTo, totalLeft } from './advances';
import type { Book } from './book';
import { monthOf, type Day, type Month } from './calendar';
import { contractDays, type ContractDay } from './contract';
import { byDate, sumOf, totalPaise } from './lists';
import { canFinalise } from './locks';
import { calculatePay } from './pay';
import type { Mark, Payment, Plan } from './records';
import type { Shift, Status } from './vocabulary';

/** How a shift is drawn and exported. */
export type SlotState = Status | 'DAY_OFF' | 'NOT_EMPLOYED';

/** One shift of one day, scheduled or not. */
export type Slot = {
  date: Day;
  shift: Shift;
  scheduled: boolean;
  state: SlotState;
  mark: Mark | null;
  /** What is planned for it, for as long as it has no mark. */
  planned: Plan['status'] | null;
};

export type StatementDay = ContractDay & Record<Shift, Slot>;
export type Statement = ReturnType<typeof statementOf>;
export type ShiftRef = { date: Day; shift: Shift };

export const shiftKey = ({ date, shift }: ShiftRef) => date + shift;
export const byShift = <T extends ShiftRef>(rows: readonly T[]) =>
  new Map(rows.map((row) => [shiftKey(row), row]));

export const slotsOf = (days: readonly StatementDay[]) => days.flatMap((day) => [day.AM, day.PM]);

/** The month that a salary payment counts in. */
export const paidMonthOf = (payment: Payment): Month =>
  payment.periodMonth ?? monthOf(payment.date);

function daysWithSlots(book: Book, month: Month): StatementDay[] {
  const marks = byShift(book.attendance);
  const plans = byShift(book.plans);
  const slotOf = ({ date, employed, shifts }: ContractDay, shift: Shift): Slot => {
    const scheduled = shifts.includes(shift);
    if (!employed)
      return { date, shift, scheduled, state: 'NOT_EMPLOYED', mark: null, planned: null };
    const key = shiftKey({ date, shift });
    const mark = marks.get(key) ?? null;
    if (mark && mark.status !== 'NOT_MARKED') {
      return { date, shift, scheduled, state: mark.status, mark, planned: null };
    }
    const planned = plans.get(key)?.status ?? null;
    return { date, shift, scheduled, state: scheduled ? 'NOT_MARKED' : 'DAY_OFF', mark, planned };
  };
  return contractDays(book, month).map((day) => ({
    ...day,
    AM: slotOf(day, 'AM'),
    PM: slotOf(day, 'PM'),
  }));
}

/** A month's statement. Every screen, file, slip and reminder reads its figures from here. */
export function statementOf(book: Book, month: Month, today: Day) {
  const days = daysWithSlots(book, month);
  const slots = slotsOf(days);
  const extras = byDate(book.extras.filter((extra) => monthOf(extra.date) === month));
  const period = book.periods.find((candidate) => candidate.month === month);
  const marks = byShift(slots);
  const statusOf = (date: Day, shift: Shift) =>
    marks.get(shiftKey({ date, shift }))?.mark?.status ?? 'NOT_MARKED';
  const figures = period?.snapshot ?? calculatePay(book, month, statusOf, totalPaise(extras));

  const salary = byDate(book.payments.filter((payment) => payment.type === 'SALARY'));
  const payments = salary.filter((payment) => paidMonthOf(payment) === month);
  const advances = advancesIn(book.payments).filter(
    (advance) =>
      advance.left > 0 ||
      allocatedTo(advance, month) > 0 ||
      [advance, ...advance.repayments].some(({ date }) => monthOf(date) === month),
  );
  const salaryPaid = totalPaise(payments);
  const advanceAllocated = sumOf(advances, (advance) => allocatedTo(advance, month));
  const unmarked = slots.filter((slot) => slot.state === 'NOT_MARKED');
  const earlierPayable = period?.earlierPayables
    .filter((paise) => paise !== figures.payable)
    .at(-1);

  return {
    helper: book.helper,
    month,
    days,
    figures,
    finalisedAt: period?.finalisedAt ?? null,
    finalised: period?.status === 'FINALISED',
    canFinalise: period?.status !== 'FINALISED' && canFinalise(book.helper, month, today),
    /** What the month was finalised at before it was reopened, if that differs from now. */
    earlierPayable: earlierPayable ?? null,
    /** How many of the shifts counted as not marked are still to come. */
    upcomingShifts: unmarked.filter((slot) => slot.date > today).length,
    extras,
    /** The salary payments that count in this month. */
    payments,
    /** What was handed over at this month's settling, but counts in another month. */
    paidForOtherMonths: salary.filter(
      (payment) => payment.settledWith === month && paidMonthOf(payment) !== month,
    ),
    /** The advances that were given, used or repaid in this month, or still have something left. */
    advances,
    /** As of now, not as of the month's end. */
    advanceLeft: totalLeft(advances),
    salaryPaid,
    advanceAllocated,
    balance: figures.payable - salaryPaid - advanceAllocated,
  };
}

export const dayIn = (statement: Statement, date: Day) =>
  statement.days.find((day) => day.date === date);
