// The only place where pay is calculated. docs/pay.md gives the rules and their reasons.
import { lengthOf, monthOf, type Day, type Month } from './calendar';
import { shiftsOf, stretchesOf, type Contract, type ContractDay, type Stretch } from './contract';
import { datesIn, NO_SHIFTS, setOfDay, setOfWeekdays, sizeOf, type ShiftSet } from './day-set';
import { dividedBy, fraction, roundHalfUp, roundTogether, sumExactly } from './fraction';
import { groupedBy, sumOf, totalPaise } from './lists';
import type { Paise } from './money';
import type { Figures } from './snapshot';
import { SHIFTS, type Shift, type Status } from './vocabulary';

/** Part of a month's pay: `monthlyPaise × count ÷ divisor`. */
type Shares = { monthlyPaise: Paise; count: number; divisor: number };
/** A stretch, with how many of its shifts make one month's salary. */
type Priced = { stretch: Stretch; divisor: number };
type StatusLookup = (date: Day, shift: Shift) => Status;

const exactPayOf = ({ monthlyPaise, count, divisor }: Shares) =>
  fraction(monthlyPaise * count, divisor);
const keyOf = ({ monthlyPaise, divisor }: Shares) => `${monthlyPaise}/${divisor}`;

/** Equal shares become one line each, rounded so that the lines add up to their rounded sum. */
function linesOf(shares: Shares[]) {
  const some = shares.filter(({ count }) => count > 0);
  const lines = [...groupedBy(some, keyOf).values()].map((group) => ({
    ...(group[0] as Shares),
    count: sumOf(group, ({ count }) => count),
  }));
  const amounts = roundTogether(lines.map(exactPayOf));
  return lines.map((line, index) => ({ ...line, amountPaise: amounts[index] ?? 0 }));
}

/** It counts the whole calendar month, whatever the employment dates. */
function shiftDivisor({ term, schedule }: Pick<Stretch, 'term' | 'schedule'>, month: Month) {
  const shiftsADay = shiftsOf(schedule).length;
  if (term.dayBasis === 'FIXED_30') return 30 * shiftsADay;
  if (term.dayBasis === 'CALENDAR') return lengthOf(month) * shiftsADay;
  return sizeOf(setOfWeekdays(month, schedule.weekdays)) * shiftsADay;
}

const pricedStretches = (contract: Contract, month: Month): Priced[] =>
  stretchesOf(contract, month).map((stretch) => ({
    stretch,
    divisor: shiftDivisor(stretch, month),
  }));

/** A stretch's scheduled shifts, or those of them that are `among` some others. */
const shiftShares = ({ stretch, divisor }: Priced, among = stretch.scheduled): Shares => ({
  monthlyPaise: stretch.term.monthlyAmountPaise,
  count: sizeOf(stretch.scheduled.AM & among.AM) + sizeOf(stretch.scheduled.PM & among.PM),
  divisor,
});

function earnedShares(priced: Priced): Shares {
  const { term, schedule, days } = priced.stretch;
  if (term.dayBasis === 'SCHEDULED') return shiftShares(priced);
  const divisor = priced.divisor / shiftsOf(schedule).length;
  return { monthlyPaise: term.monthlyAmountPaise, count: sizeOf(days), divisor };
}

function baseOf(month: Month, priced: Priced[], earned: Shares[]) {
  const pay = sumExactly(earned.map(exactPayOf));
  const share = sumExactly(earned.map(({ count, divisor }) => fraction(count, divisor)));
  const days = sumOf(priced, ({ stretch }) => sizeOf(stretch.days));
  if (days < lengthOf(month) && share.top <= share.bottom) return roundHalfUp(pay);
  if (share.top > 0n) return roundHalfUp(dividedBy(pay, share));
  // Schedule changes can step round every working day, and the month is still a whole month.
  const salaryDays = sumOf(
    priced,
    ({ stretch }) => stretch.term.monthlyAmountPaise * sizeOf(stretch.days),
  );
  return roundHalfUp(fraction(salaryDays, days));
}

function totalsOf(month: Month, priced: Priced[], unpaid: ShiftSet, extras: Paise) {
  const base = baseOf(month, priced, priced.map(earnedShares));
  const cut = priced.map((one) => shiftShares(one, unpaid));
  const unpaidCount = sumOf(cut, ({ count }) => count);
  const scheduledShifts = sumOf(priced, (one) => shiftShares(one).count);
  const deduction =
    unpaidCount > 0 && unpaidCount === scheduledShifts
      ? base
      : Math.min(base, roundHalfUp(sumExactly(cut.map(exactPayOf))));
  return { scheduledShifts, base, deduction, payable: base - deduction + extras };
}

/** What `calculatePay` comes to, without the lines that explain it. */
export const payableOf = (contract: Contract, month: Month, unpaid: ShiftSet, extras: Paise) =>
  totalsOf(month, pricedStretches(contract, month), unpaid, extras).payable;

function attendanceOf(month: Month, priced: Priced[], statusOf: StatusLookup) {
  const counts = {
    PRESENT: 0,
    ABSENT_UNPAID: 0,
    PAID_LEAVE: 0,
    WEEKLY_OFF: 0,
    HOUSEHOLD_CANCELLED: 0,
    NOT_MARKED: 0,
  };
  const unpaid = { ...NO_SHIFTS };
  const absences: { date: Day; shift: Shift; key: string }[] = [];
  let offScheduleMarks = 0;
  for (const one of priced) {
    for (const date of datesIn(month, one.stretch.days)) {
      const day = setOfDay(date);
      for (const shift of SHIFTS) {
        const status = statusOf(date, shift);
        if (!(one.stretch.scheduled[shift] & day)) {
          if (status !== 'NOT_MARKED') offScheduleMarks++;
          continue;
        }
        counts[status]++;
        if (status !== 'ABSENT_UNPAID') continue;
        unpaid[shift] |= day;
        absences.push({ date, shift, key: keyOf(shiftShares(one)) });
      }
    }
  }
  return { counts, offScheduleMarks, unpaid, absences };
}

function ratesOf(priced: Priced[]) {
  const rates = groupedBy(linesOf(priced.map((one) => shiftShares(one))), (line) =>
    roundHalfUp(fraction(line.monthlyPaise, line.divisor)),
  );
  return [...rates].map(([ratePaise, lines]) => ({
    ratePaise,
    shifts: sumOf(lines, ({ count }) => count),
  }));
}

export function calculatePay(
  contract: Contract,
  month: Month,
  statusOf: StatusLookup,
  extras: Paise,
): Figures {
  const priced = pricedStretches(contract, month);
  const { counts, offScheduleMarks, unpaid, absences } = attendanceOf(month, priced, statusOf);
  const { scheduledShifts, base, deduction, payable } = totalsOf(month, priced, unpaid, extras);
  const baseLines = linesOf(priced.map(earnedShares));
  const deductionLines = linesOf(priced.map((one) => shiftShares(one, unpaid))).map((line) => ({
    ...line,
    shifts: absences
      .filter(({ key }) => key === keyOf(line))
      .map(({ date, shift }) => ({ date, shift })),
  }));

  return {
    version: 1,
    month,
    workingDays: sumOf(priced, ({ stretch }) =>
      sizeOf(stretch.scheduled.AM | stretch.scheduled.PM),
    ),
    scheduledShifts,
    counts,
    offScheduleMarks,
    rates: ratesOf(priced),
    baseLines,
    baseAdjustment: base - totalPaise(baseLines),
    base,
    deductionLines,
    deductionAdjustment: deduction - totalPaise(deductionLines),
    deduction,
    extras,
    payable,
  };
}

/**
 * What some of a day's shifts are worth, for display. A day off is priced as a working day under
 * the same terms, so that an extra visit has a figure to start from.
 */
export const worthOfShifts = (day: ContractDay, count: number): Paise =>
  roundHalfUp(fraction(day.term.monthlyAmountPaise * count, shiftDivisor(day, monthOf(day.date))));
