import { totalLeft, type Advance } from './advances';
import { localDayOf, monthOf, monthsFrom, type Day, type Month } from './calendar';
import type { Contract } from './contract';
import type { ShiftSet } from './day-set';
import { sumOf } from './lists';
import type { Paise } from './money';
import { payableOf } from './pay';
import type { Helper } from './records';

/** A month's stored sums. `frozenPayable` is set when the month is finalised. */
export type MonthTotals = {
  month: Month;
  frozenPayable: Paise | null;
  extras: Paise;
  salaryPaid: Paise;
  advanceAllocated: Paise;
  /** When money was last handed over at this month's settling. */
  settledOn: Day | null;
};

export type MonthBalance = Pick<MonthTotals, 'settledOn'> & {
  month: Month;
  finalised: boolean;
  payable: Paise;
  balance: Paise;
};

/** Where a helper stands over all the months that count, oldest first. */
export type Account = { helper: Helper; months: MonthBalance[]; advances: Advance[] };

/**
 * The month in which she was added to the app. The app writes `createdAt` with its offset, so that
 * the month stays put when the phone changes zone; a time in UTC is read in the device's zone.
 */
export const addedMonthOf = ({ createdAt }: Helper): Month =>
  monthOf(createdAt.endsWith('Z') ? localDayOf(new Date(createdAt)) : createdAt);

/** Dues run from the month she was added. Any other month counts once money or a lock is on it. */
export function countedMonths(helper: Helper, totals: MonthTotals[], today: Day): Month[] {
  const used = totals.filter(
    (sums) => sums.frozenPayable !== null || sums.salaryPaid + sums.advanceAllocated > 0,
  );
  const sinceAdded = monthsFrom(addedMonthOf(helper), monthOf(today));
  return [...new Set([...sinceAdded, ...used.map(({ month }) => month)])].sort();
}

/** `unpaidIn` gives a month's unpaid absences: no other mark affects pay. */
export function monthBalances(
  contract: Contract,
  months: Month[],
  totals: MonthTotals[],
  unpaidIn: (month: Month) => ShiftSet,
): MonthBalance[] {
  const totalsByMonth = new Map(totals.map((sums) => [sums.month, sums]));
  return months.map((month) => {
    const sums = totalsByMonth.get(month);
    const frozen = sums?.frozenPayable ?? null;
    const payable = frozen ?? payableOf(contract, month, unpaidIn(month), sums?.extras ?? 0);
    const balance = payable - (sums?.salaryPaid ?? 0) - (sums?.advanceAllocated ?? 0);
    const settledOn = sums?.settledOn ?? null;
    return { month, finalised: frozen !== null, settledOn, payable, balance };
  });
}

/** The months before `month` that are not square, either way. */
export const unsettledBefore = (account: Account, month: Month) =>
  account.months.filter((entry) => entry.month < month && entry.balance !== 0);

/** The months before `month` for which she is still owed something. */
export const duesBefore = (account: Account, month: Month) =>
  unsettledBefore(account, month).filter(({ balance }) => balance > 0);

/** All dues against all advances. Above zero the household owes her; below it, she owes. */
export const netOf = ({ months, advances }: Account): Paise =>
  sumOf(months, ({ balance }) => balance) - totalLeft(advances);

export const isSquare = ({ months, advances }: Account) =>
  months.every(({ balance }) => balance === 0) && totalLeft(advances) === 0;
