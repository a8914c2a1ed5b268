// Paid leave is an allowance that marking proposes from. It changes no formula.
import { sumOf } from './lists';
import { shiftKey, type ShiftRef, type StatementDay } from './statement';
import type { Shift } from './vocabulary';

/** Leave is counted in half days: one shift of two is 1, and a day's only shift is 2. */
const halvesPerShift = (day: StatementDay) => 2 / day.shifts.length;

const isOnLeave = (day: StatementDay, shift: Shift) =>
  day[shift].state === 'PAID_LEAVE' || day[shift].planned === 'PAID_LEAVE';

const halvesUsed = (days: StatementDay[], ignored = new Set<string>()) =>
  sumOf(days, (day) =>
    sumOf(day.shifts, (shift) =>
      isOnLeave(day, shift) && !ignored.has(shiftKey(day[shift])) ? halvesPerShift(day) : 0,
    ),
  );

/** The days of paid leave left in a month, by the allowance in force on one of its days. */
export const leaveDaysLeft = (days: StatementDay[], on: StatementDay) =>
  Math.max(0, on.term.paidLeaveDays - halvesUsed(days) / 2);

/** Which of some shifts, all in one month, the allowance covers. The earliest are covered first. */
export function coveredByLeave(days: StatementDay[], shifts: ShiftRef[]): ShiftRef[] {
  const wanted = new Set(shifts.map(shiftKey));
  let used = halvesUsed(days, wanted);
  const covered: ShiftRef[] = [];
  for (const day of days) {
    for (const shift of day.shifts) {
      const fits = used + halvesPerShift(day) <= day.term.paidLeaveDays * 2;
      if (!fits || !wanted.has(shiftKey(day[shift]))) continue;
      used += halvesPerShift(day);
      covered.push({ date: day.date, shift });
    }
  }
  return covered;
}
