import { lastDayOf, monthOf, type Day, type Month } from './calendar';
import { contractDays, type Contract } from './contract';
import type { Helper } from './records';

/** The last day on which a month can still change: its end, or her last day if that is inside it. */
export const closingDayOf = ({ endDate }: Helper, month: Month): Day =>
  endDate !== null && monthOf(endDate) === month ? endDate : lastDayOf(month);

export const canFinalise = (helper: Helper, month: Month, today: Day) =>
  today > closingDayOf(helper, month);

/** Everything in a contract that a month's pay depends on, in a form that compares with `===`. */
const payInputsOf = (contract: Contract, month: Month) =>
  JSON.stringify(
    contractDays(contract, month).map(({ employed, term, schedule }) =>
      employed
        ? [
            term.monthlyAmountPaise,
            term.dayBasis,
            [...new Set(schedule.weekdays)].sort(),
            schedule.morning,
            schedule.evening,
          ]
        : null,
    ),
  );

/** The first of the finalised months that a change of contract would disturb. */
export function firstDisturbedMonth(before: Contract, after: Contract, finalised: Month[]) {
  const startsOf = ({ salaryTerms, schedules }: Contract) =>
    [...salaryTerms, ...schedules].map((version) => version.effectiveFrom + version.id);
  const known = new Set(startsOf(before));
  const newStarts = startsOf(after).filter((start) => !known.has(start));
  return finalised.find(
    (month) =>
      newStarts.some((start) => start.startsWith(month)) ||
      payInputsOf(before, month) !== payInputsOf(after, month),
  );
}
