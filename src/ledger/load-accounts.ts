// Balances over all of a helper's months, from sums that SQLite makes. A finalised month costs
// one row, and an open one only its unpaid shifts, so years of marks are never read.
import { sql } from 'drizzle-orm';
import { countedMonths, monthBalances, type Account, type MonthTotals } from '../domain/account';
import { advancesIn } from '../domain/advances';
import type { Day, Month } from '../domain/calendar';
import { groupedBy } from '../domain/lists';
import type { Db } from '../storage/connection';
import { found } from './command';
import { loadContracts, loadOutstandingAdvances } from './load';

async function loadMonthTotals(db: Db, helperId?: string) {
  const hers = helperId === undefined ? sql`true` : sql`helper_id = ${helperId}`;
  const rows = await db.values<
    [string, Month, number | null, number, number, number, Day | null]
  >(sql`
    select helper_id, month, max(frozen), sum(extras), sum(paid), sum(allocated), max(settled) from (
      select helper_id, month, snapshot ->> 'payable' as frozen, 0 as extras, 0 as paid,
          0 as allocated, null as settled
        from periods where ${hers}
      union all select helper_id, substr(date, 1, 7), null, amount_paise, 0, 0, null
        from extras where ${hers}
      union all select helper_id, coalesce(period_month, substr(date, 1, 7)), null, 0, amount_paise, 0, null
        from payments where type = 'SALARY' and ${hers}
      union all select helper_id, allocations.period_month, null, 0, 0, allocations.amount_paise, null
        from allocations join payments on payments.id = payment_id where ${hers}
      union all select helper_id, settled_with, null, 0, 0, 0, date
        from payments where settled_with is not null and ${hers}
    ) group by helper_id, month`);
  const totals = rows.map(
    ([owner, month, frozenPayable, extras, salaryPaid, advanceAllocated, settledOn]) => ({
      owner,
      month,
      frozenPayable,
      extras,
      salaryPaid,
      advanceAllocated,
      settledOn,
    }),
  );
  return groupedBy(totals, ({ owner }) => owner);
}

/** Each helper's contract and sums, with the months that count and are still open. */
export async function loadOpenMonths(db: Db, today: Day, helperId?: string) {
  const contracts = await loadContracts(db, helperId);
  const totalsByHelper = await loadMonthTotals(db, helperId);
  return contracts.map((contract) => {
    const totals: MonthTotals[] = totalsByHelper.get(contract.helper.id) ?? [];
    const frozen = new Set(
      totals.flatMap((sums) => (sums.frozenPayable === null ? [] : sums.month)),
    );
    const counted = countedMonths(contract.helper, totals, today);
    return { contract, totals, openMonths: counted.filter((month) => !frozen.has(month)) };
  });
}

type OpenMonths = Awaited<ReturnType<typeof loadOpenMonths>>;

/** The `shiftKey`s of each helper's unpaid, or marked, shifts in her open months. */
export async function loadShiftKeys(db: Db, helpers: OpenMonths, kind: 'unpaid' | 'marked') {
  const months = helpers.flatMap(({ contract, openMonths }) =>
    openMonths.map((month) => [contract.helper.id, month]),
  );
  const isWanted = kind === 'unpaid' ? sql`status = 'ABSENT_UNPAID'` : sql`status <> 'NOT_MARKED'`;
  // A cross join fixes the order of the loops, so that each month is a range of the index.
  const rows = await db.values<[string, string]>(sql`
    select helper_id, group_concat(date || shift) from json_each(${JSON.stringify(months)}) as wanted
    cross join attendance on helper_id = wanted.value ->> 0
      and date between (wanted.value ->> 1) || '-01' and (wanted.value ->> 1) || '-31'
    where ${isWanted} group by helper_id`);
  const keys = new Map(rows.map(([helperId, joined]) => [helperId, new Set(joined.split(','))]));
  return (helperId: string) => keys.get(helperId) ?? new Set<string>();
}

export async function loadAccounts(db: Db, today: Day, helperId?: string): Promise<Account[]> {
  const helpers = await loadOpenMonths(db, today, helperId);
  const unpaidShiftsOf = await loadShiftKeys(db, helpers, 'unpaid');
  const advances = groupedBy(await loadOutstandingAdvances(db, helperId), (row) => row.helperId);
  return helpers.map(({ contract, totals }) => ({
    helper: contract.helper,
    months: monthBalances(contract, totals, unpaidShiftsOf(contract.helper.id), today),
    advances: advancesIn(advances.get(contract.helper.id) ?? []),
  }));
}

export const loadAccount = async (db: Db, today: Day, helperId: string) =>
  found((await loadAccounts(db, today, helperId))[0]);
