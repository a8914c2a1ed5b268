import {
  addDays,
  dayNumberOf,
  daysOf,
  firstDayOf,
  lengthOf,
  weekdayOf,
  type Day,
  type Month,
} from './calendar';
import { setOfRange, setOfWeekdays, type DaySet, type ShiftSet } from './day-set';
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

export const worksIn = (helper: Helper, month: Month) =>
  daysOf(month).some((date) => isEmployed(helper, date));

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

/** A run of employed days in one month, under one salary and one schedule. */
export type Stretch = Pick<ContractDay, 'term' | 'schedule'> & {
  days: DaySet;
  scheduled: ShiftSet;
};

/** The days of a month on which something in a contract may change, in order, from the 1st. */
function turningDays({ helper, salaryTerms, schedules }: Contract, month: Month) {
  const starts = [helper.joinDate];
  for (const { effectiveFrom } of salaryTerms) starts.push(effectiveFrom);
  for (const { effectiveFrom } of schedules) starts.push(effectiveFrom);
  for (const { from, to } of helper.gaps) starts.push(from, addDays(to, 1));
  if (helper.endDate?.startsWith(month)) starts.push(addDays(helper.endDate, 1));
  return [...new Set([firstDayOf(month), ...starts.filter((day) => day.startsWith(month))])].sort();
}

/** What `contractDays` says of the employed days, a run at a time. Most months are one run. */
export function stretchesOf(contract: Contract, month: Month) {
  const starts = turningDays(contract, month);
  const stretches: Stretch[] = [];
  starts.forEach((start, index) => {
    if (!isEmployed(contract.helper, start)) return;
    const next = starts[index + 1];
    const days = setOfRange(dayNumberOf(start), next ? dayNumberOf(next) - 1 : lengthOf(month));
    const schedule = versionOn(contract.schedules, start);
    const working = days & setOfWeekdays(month, schedule.weekdays);
    stretches.push({
      term: versionOn(contract.salaryTerms, start),
      schedule,
      days,
      scheduled: { AM: schedule.morning ? working : 0, PM: schedule.evening ? working : 0 },
    });
  });
  return stretches;
}
