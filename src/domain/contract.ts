import { daysOf, firstDayOf, lengthOf, weekdayOf, type Day, type Month } from './calendar';
import type { Helper, SalaryTerm, Schedule } from './records';
import type { Shift } from './vocabulary';

/** A helper with every version of her salary and schedule, in any order. */
export type Contract = { helper: Helper; salaryTerms: SalaryTerm[]; schedules: Schedule[] };

/** What the contract says about one date. */
export type ContractDay = {
  date: Day;
  weekday: number;
  employed: boolean;
  term: SalaryTerm;
  schedule: Schedule;
  /** The scheduled shifts: none on a day off or outside employment. */
  shifts: readonly Shift[];
};

export const isEmployed = (helper: Helper, date: Day) =>
  date >= helper.joinDate &&
  (helper.endDate === null || date <= helper.endDate) &&
  !helper.gaps.some((gap) => date >= gap.from && date <= gap.to);

/** The version in force on a date. The earliest one reaches back to the joining date. */
export function versionOn<T extends { effectiveFrom: Day }>(versions: readonly T[], date: Day): T {
  let earliest = versions[0];
  if (!earliest) throw new Error('A helper has no salary or no schedule');
  let inForce: T | undefined;
  for (const version of versions) {
    const from = version.effectiveFrom;
    if (from < earliest.effectiveFrom) earliest = version;
    if (from <= date && (!inForce || from > inForce.effectiveFrom)) inForce = version;
  }
  return inForce ?? earliest;
}

export const shiftsOf = ({ morning, evening }: Pick<Schedule, 'morning' | 'evening'>): Shift[] =>
  morning && evening ? ['AM', 'PM'] : morning ? ['AM'] : evening ? ['PM'] : [];

export function contractDay(contract: Contract, date: Day, weekday = weekdayOf(date)): ContractDay {
  const employed = isEmployed(contract.helper, date);
  const schedule = versionOn(contract.schedules, date);
  const shifts = employed && schedule.weekdays.includes(weekday) ? shiftsOf(schedule) : [];
  return { date, weekday, employed, term: versionOn(contract.salaryTerms, date), schedule, shifts };
}

export function contractDays(contract: Contract, month: Month): ContractDay[] {
  const firstWeekday = weekdayOf(firstDayOf(month));
  return daysOf(month).map((date, index) =>
    contractDay(contract, date, ((firstWeekday - 1 + index) % 7) + 1),
  );
}

/** The whole calendar month's shifts under one schedule, whatever the employment dates. */
export function shiftsInMonth(schedule: Schedule, month: Month) {
  const firstWeekday = weekdayOf(firstDayOf(month));
  const daysPastFourWeeks = lengthOf(month) - 28;
  let days = 0;
  for (const weekday of new Set(schedule.weekdays)) {
    days += (weekday - firstWeekday + 7) % 7 < daysPastFourWeeks ? 5 : 4;
  }
  return days * shiftsOf(schedule).length;
}
