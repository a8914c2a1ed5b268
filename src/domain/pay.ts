// The only place where pay is calculated. docs/pay.md gives the rules and their reasons.
import { lengthOf, monthOf, type Day, type Month } from './calendar';
import { shiftsInMonth, shiftsOf, type ContractDay } from './contract';
import { dividedBy, fraction, roundHalfUp, roundTogether, sumExactly, times } from './fraction';
import { groupedBy, sumOf, totalPaise } from './lists';
import type { Paise } from './money';
import type { SalaryTerm, Schedule } from './records';
import type { Figures } from './snapshot';
import { SHIFTS, type Shift, type Status } from './vocabulary';

/** One share of a month: `monthlyPaise ÷ divisor`. */
type Share = { monthlyPaise: Paise; divisor: number };
type StatusLookup = (date: Day, shift: Shift) => Status;
type PricedShift = Share & { date: Day; shift: Shift; status: Status };

/** Equal shares become one line each, rounded so that the lines add up to their rounded sum. */
function linesOf<T extends Share>(shares: T[]) {
  const groups = [
    ...groupedBy(shares, (share) => `${share.monthlyPaise}/${share.divisor}`).values(),
  ];
  const lines = groups.map((group) => {
    const { monthlyPaise, divisor } = group[0] as T;
    const exact = times(fraction(monthlyPaise, divisor), group.length);
    return { line: { monthlyPaise, count: group.length, divisor }, exact, group };
  });
  const amounts = roundTogether(lines.map(({ exact }) => exact));
  return lines.map(({ line, ...rest }, index) => ({
    ...rest,
    line: { ...line, amountPaise: amounts[index] ?? 0 },
  }));
}

/** How many of this schedule's shifts make one month's salary. */
function shiftDivisor({ dayBasis }: SalaryTerm, schedule: Schedule, month: Month) {
  if (dayBasis === 'SCHEDULED') return shiftsInMonth(schedule, month);
  return (dayBasis === 'CALENDAR' ? lengthOf(month) : 30) * shiftsOf(schedule).length;
}

function priceMonth(month: Month, days: ContractDay[], statusOf: StatusLookup) {
  const earning: Share[] = [];
  const shifts: PricedShift[] = [];
  let previous: ContractDay | undefined;
  let divisor = 0;
  for (const day of days.filter(({ employed }) => employed)) {
    const { date, term, schedule } = day;
    if (term !== previous?.term || schedule !== previous.schedule) {
      divisor = shiftDivisor(term, schedule, month);
    }
    previous = day;
    const monthlyPaise = term.monthlyAmountPaise;
    const paidByShift = term.dayBasis === 'SCHEDULED';
    if (!paidByShift) earning.push({ monthlyPaise, divisor: divisor / shiftsOf(schedule).length });
    for (const shift of day.shifts) {
      const priced = { monthlyPaise, divisor, date, shift, status: statusOf(date, shift) };
      shifts.push(priced);
      if (paidByShift) earning.push(priced);
    }
  }
  return { earning, shifts };
}

function baseOf(days: ContractDay[], lines: ReturnType<typeof linesOf>) {
  const pay = sumExactly(lines.map(({ exact }) => exact));
  const share = sumExactly(lines.map(({ line }) => fraction(line.count, line.divisor)));
  const employedThroughout = days.every((day) => day.employed);
  if (!employedThroughout && share.top <= share.bottom) return roundHalfUp(pay);
  if (share.top > 0n) return roundHalfUp(dividedBy(pay, share));
  // Schedule changes can step round every working day, and the month is still a whole month.
  const salaryDays = sumOf(days, (day) => day.term.monthlyAmountPaise);
  return roundHalfUp(fraction(salaryDays, days.length));
}

function ratesOf(shifts: PricedShift[]) {
  const rates = new Map<Paise, number>();
  for (const { line } of linesOf(shifts)) {
    const rate = roundHalfUp(fraction(line.monthlyPaise, line.divisor));
    rates.set(rate, (rates.get(rate) ?? 0) + line.count);
  }
  return [...rates].map(([ratePaise, count]) => ({ ratePaise, shifts: count }));
}

export function calculatePay(
  month: Month,
  days: ContractDay[],
  statusOf: StatusLookup,
  extras: Paise,
): Figures {
  const { earning, shifts } = priceMonth(month, days, statusOf);
  const earningLines = linesOf(earning);
  const baseLines = earningLines.map(({ line }) => line);
  const base = baseOf(days, earningLines);

  const unpaid = shifts.filter(({ status }) => status === 'ABSENT_UNPAID');
  const deductionLines = linesOf(unpaid).map(({ line, group }) => ({
    ...line,
    shifts: group.map(({ date, shift }) => ({ date, shift })),
  }));
  const everyShiftUnpaid = shifts.length > 0 && unpaid.length === shifts.length;
  const deduction = everyShiftUnpaid ? base : Math.min(base, totalPaise(deductionLines));

  const counts = {
    PRESENT: 0,
    ABSENT_UNPAID: 0,
    PAID_LEAVE: 0,
    WEEKLY_OFF: 0,
    HOUSEHOLD_CANCELLED: 0,
    NOT_MARKED: 0,
  };
  for (const { status } of shifts) counts[status]++;
  const marksOffSchedule = ({ date, employed, shifts: scheduled }: ContractDay) =>
    SHIFTS.filter(
      (shift) => employed && !scheduled.includes(shift) && statusOf(date, shift) !== 'NOT_MARKED',
    ).length;

  return {
    version: 1,
    month,
    workingDays: days.filter((day) => day.shifts.length > 0).length,
    scheduledShifts: shifts.length,
    counts,
    offScheduleMarks: sumOf(days, marksOffSchedule),
    rates: ratesOf(shifts),
    baseLines,
    baseAdjustment: base - totalPaise(baseLines),
    base,
    deductionLines,
    deductionAdjustment: deduction - totalPaise(deductionLines),
    deduction,
    extras,
    payable: base - deduction + extras,
  };
}

/**
 * What some of a day's shifts are worth, for display. A day off is priced as a working day under
 * the same terms, so that an extra visit has a figure to start from.
 */
export const worthOfShifts = ({ date, term, schedule }: ContractDay, count: number): Paise =>
  roundHalfUp(
    fraction(term.monthlyAmountPaise * count, shiftDivisor(term, schedule, monthOf(date))),
  );
