// Reads one year only. A finalised month is its snapshot, so only open months' marks are read.
import { and, between, eq, sql, type SQLWrapper } from 'drizzle-orm';
import { monthsOfYear, yearFrom, type Year, type YearRecords } from '../../documents/year';
import { monthOf, yearOf, type Month } from '../../domain/calendar';
import { groupedBy, totalPaise } from '../../domain/lists';
import { paidMonthOf } from '../../domain/statement';
import type { Status } from '../../domain/vocabulary';
import type { Db } from '../../storage/connection';
import { isAmong } from '../../storage/rows';
import { allocations, extras, payments, periods, repayments } from '../../storage/schema';
import { found, type Query } from '../command';
import { loadContracts } from '../load';

/** Each helper's marks in some months, as one row for each status. */
async function loadMarks(db: Db, months: [helperId: string, month: Month][]) {
  // A cross join fixes the order of the loops, so that each month is a range of the index.
  const rows = await db.values<[string, Status, string]>(sql`
    select helper_id, status, group_concat(date || shift)
    from json_each(${JSON.stringify(months)}) as wanted
    cross join attendance on helper_id = wanted.value ->> 0
      and date between (wanted.value ->> 1) || '-01' and (wanted.value ->> 1) || '-31'
    where status <> 'NOT_MARKED' group by helper_id, status`);
  return (helperId: string) =>
    new Map(
      rows
        .filter(([owner]) => owner === helperId)
        .flatMap(([, status, keys]) => keys.split(',').map((key) => [key, status] as const)),
    );
}

async function loadMoney(db: Db, year: number, helperIds: string[]) {
  const inYear = (dayOrMonth: SQLWrapper) => between(dayOrMonth, `${year}-01`, `${year}-12-31`);
  const theirs = isAmong(payments.helperId, helperIds);
  const { helperId } = payments;
  return {
    periods: await db
      .select()
      .from(periods)
      .where(and(isAmong(periods.helperId, helperIds), inYear(periods.month))),
    extras: await db
      .select()
      .from(extras)
      .where(and(isAmong(extras.helperId, helperIds), inYear(extras.date))),
    payments: await db
      .select()
      .from(payments)
      .where(sql`${theirs} and (${inYear(payments.date)} or ${inYear(payments.periodMonth)})`),
    allocations: await db
      .select({ helperId, month: allocations.periodMonth, amountPaise: allocations.amountPaise })
      .from(allocations)
      .innerJoin(payments, eq(payments.id, allocations.paymentId))
      .where(and(theirs, inYear(allocations.periodMonth))),
    repayments: await db
      .select({ helperId, date: repayments.date, amountPaise: repayments.amountPaise })
      .from(repayments)
      .innerJoin(payments, eq(payments.id, repayments.paymentId))
      .where(and(theirs, inYear(repayments.date), eq(repayments.kind, 'REPAID'))),
  };
}

function recordsOf(money: Awaited<ReturnType<typeof loadMoney>>, year: number, helperId: string) {
  const hers = <Row extends { helperId: string }>(rows: Row[]) =>
    rows.filter((row) => row.helperId === helperId);
  const snapshots = hers(money.periods).flatMap(({ snapshot }) => snapshot ?? []);
  const salary = hers(money.payments).filter(({ type }) => type === 'SALARY');
  const paidIn = groupedBy(salary, paidMonthOf);
  const extrasIn = groupedBy(hers(money.extras), ({ date }) => monthOf(date));
  const allocatedIn = groupedBy(hers(money.allocations), ({ month }) => month);
  return {
    snapshots,
    totals: monthsOfYear(year).map((month) => ({
      month,
      frozenPayable: snapshots.find((figures) => figures.month === month)?.payable ?? null,
      extras: totalPaise(extrasIn.get(month) ?? []),
      salaryPaid: totalPaise(paidIn.get(month) ?? []),
      advanceAllocated: totalPaise(allocatedIn.get(month) ?? []),
      // It has no bearing on which months count, or on their figures.
      settledOn: null,
    })),
    payments: hers(money.payments).filter(({ date }) => yearOf(date) === year),
    repayments: hers(money.repayments),
  };
}

/** One helper's year, or the household's. */
export const yearQuery = (year: number, helperId?: string): Query<Year> => ({
  key: ['year', year, helperId],
  fetch: async (db, today) => {
    const all = await loadContracts(db);
    const chosen =
      helperId === undefined ? null : found(all.find((one) => one.helper.id === helperId));
    const contracts = chosen ? [chosen] : all;
    const money = await loadMoney(
      db,
      year,
      contracts.map(({ helper }) => helper.id),
    );
    const unmarked = contracts.map((contract) => ({
      contract,
      ...recordsOf(money, year, contract.helper.id),
    }));
    const marksOf = await loadMarks(
      db,
      unmarked.flatMap(({ contract, totals }) =>
        totals
          .filter(({ frozenPayable }) => frozenPayable === null)
          .map(({ month }): [string, Month] => [contract.helper.id, month]),
      ),
    );
    const records: YearRecords[] = unmarked.map((hers) => ({
      ...hers,
      marks: marksOf(hers.contract.helper.id),
    }));
    const household = all.map(({ helper }) => helper);
    return yearFrom({ year, today, household, helper: chosen?.helper ?? null }, records);
  },
});
