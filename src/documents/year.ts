// A year's attendance and pay, for one helper or for the household.
import { countedMonths, type MonthTotals } from '../domain/account';
import { monthOf, monthsFrom, type Day, type Month } from '../domain/calendar';
import type { Contract } from '../domain/contract';
import { groupedBy, sortedBy, sumOf, totalPaise } from '../domain/lists';
import { canFinalise } from '../domain/locks';
import type { Paise } from '../domain/money';
import { calculatePay } from '../domain/pay';
import type { Helper, Payment, Repayment } from '../domain/records';
import type { Figures } from '../domain/snapshot';
import { shiftKey } from '../domain/statement';
import { STATUSES, type Status } from '../domain/vocabulary';

/** One helper's records for one year. */
export type YearRecords = Contract & {
  snapshots: Figures[];
  totals: MonthTotals[];
  /** The status of each marked shift in the open months, by `shiftKey`. */
  marks: Map<string, Status>;
  /** What was handed over in the year, whichever month it was for. */
  payments: Payment[];
  /** What she paid back herself in the year. */
  repayments: Pick<Repayment, 'date' | 'amountPaise'>[];
};

const AMOUNTS = ['payable', 'paid', 'fromAdvance', 'due', 'overpaid'] as const;

/**
 * `payable − paid − fromAdvance = due − overpaid`. The last two stay apart, since paying one month or
 * helper too much settles nothing for another.
 */
export type Tally = Record<(typeof AMOUNTS)[number], Paise> & { counts: Figures['counts'] };

/** A month that isn't `counted`, by `countedMonths`, has its attendance and no pay. */
export type YearMonth = Tally & { month: Month; counted: boolean; over: boolean };
export type HelperYear = ReturnType<typeof helperYearOf>;
export type Year = ReturnType<typeof yearFrom>;

export const monthsOfYear = (year: number) => monthsFrom(`${year}-01`, `${year}-12`);

export const paidAs = (type: Payment['type'], payments: Payment[]) =>
  totalPaise(payments.filter((payment) => payment.type === type));

function tallyOf(parts: Tally[]) {
  const summed = <Key extends string>(keys: readonly Key[], rows: Record<Key, number>[]) =>
    Object.fromEntries(keys.map((key) => [key, sumOf(rows, (row) => row[key])])) as Record<
      Key,
      number
    >;
  return {
    ...summed(AMOUNTS, parts),
    counts: summed(
      STATUSES,
      parts.map(({ counts }) => counts),
    ),
  };
}

function monthsOf(records: YearRecords, year: number, today: Day): YearMonth[] {
  const { helper, snapshots, totals, marks } = records;
  const countedOnes = countedMonths(helper, totals, today);
  const markedOnes = new Set([...marks.keys()].map(monthOf));
  const shown = (month: Month) => countedOnes.includes(month) || markedOnes.has(month);

  return monthsOfYear(year)
    .filter(shown)
    .flatMap((month) => {
      const counted = countedOnes.includes(month);
      const sums = totals.find((candidate) => candidate.month === month);
      const snapshot = snapshots.find((candidate) => candidate.month === month);
      const figures =
        snapshot ??
        calculatePay(
          records,
          month,
          (date, shift) => marks.get(shiftKey({ date, shift })) ?? 'NOT_MARKED',
          sums?.extras ?? 0,
        );
      const payable = counted ? figures.payable : 0;
      const [paid, fromAdvance] = [sums?.salaryPaid ?? 0, sums?.advanceAllocated ?? 0];
      if (figures.scheduledShifts + payable + paid + fromAdvance === 0) return [];
      const balance = payable - paid - fromAdvance;
      return {
        month,
        counted,
        over: snapshot !== undefined || canFinalise(helper, month, today),
        counts: figures.counts,
        payable,
        paid,
        fromAdvance,
        due: Math.max(0, balance),
        overpaid: Math.max(0, -balance),
      };
    });
}

function helperYearOf(records: YearRecords, year: number, today: Day) {
  const { helper, payments, repayments } = records;
  const months = monthsOf(records, year, today);
  return { helper, months, total: tallyOf(months), payments, repayments };
}

/** `household` is every helper, and `records` is one helper's, or everyone's when `helper` is null. */
export function yearFrom(
  scope: { year: number; today: Day; household: Helper[]; helper: Helper | null },
  records: YearRecords[],
) {
  const helpers = records
    .map((hers) => helperYearOf(hers, scope.year, scope.today))
    .filter(
      ({ months, payments, repayments }) => months.length + payments.length + repayments.length > 0,
    );
  const all = sortedBy(
    helpers.flatMap(({ months }) => months),
    ({ month }) => month,
  );
  const months: YearMonth[] = [...groupedBy(all, ({ month }) => month)].map(([month, parts]) => ({
    ...tallyOf(parts),
    month,
    counted: parts.some(({ counted }) => counted),
    over: parts.every(({ over }) => over),
  }));
  const payments = helpers.flatMap((hers) => hers.payments);
  return { ...scope, helpers, months, total: tallyOf(months), payments };
}
