// Sets of one month's days, as the bits of a number. Dues span every month that was never
// finalised, and without a JIT there is no time to visit each of their days.
import {
  dayNumberOf,
  firstDayOf,
  lengthOf,
  twoDigits,
  weekdayOf,
  type Day,
  type Month,
} from './calendar';
import type { Shift } from './vocabulary';

/** The 1st is the lowest bit. */
export type DaySet = number;
/** Some of a month's shifts. */
export type ShiftSet = Record<Shift, DaySet>;

export const NO_SHIFTS: Readonly<ShiftSet> = { AM: 0, PM: 0 };

/** The 1st, 8th, 15th, 22nd and 29th. */
const WEEKLY = 0b1_0000001_0000001_0000001_0000001;

export const setOfDay = (date: Day): DaySet => 1 << (dayNumberOf(date) - 1);

/** Both day numbers are included. */
export const setOfRange = (first: number, last: number): DaySet => 2 ** last - 2 ** (first - 1);

export function setOfWeekdays(month: Month, weekdays: readonly number[]): DaySet {
  const firstWeekday = weekdayOf(firstDayOf(month));
  let days = 0;
  for (const weekday of weekdays) days |= WEEKLY << ((weekday - firstWeekday + 7) % 7);
  return days & setOfRange(1, lengthOf(month));
}

export function sizeOf(days: DaySet) {
  let size = 0;
  for (let rest = days; rest !== 0; rest &= rest - 1) size++;
  return size;
}

export function datesIn(month: Month, days: DaySet) {
  const dates: Day[] = [];
  for (let day = 1, rest = days; rest !== 0; day++, rest >>= 1) {
    if (rest & 1) dates.push(`${month}-${twoDigits(day)}`);
  }
  return dates;
}
